import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmployerLine } from '@/components/proposals/employer-line';
import { ProposalStatusPill } from '@/components/proposals/proposal-status-pill';
import { TermsPanel } from '@/components/proposals/terms-panel';
import { Card, RowGroup } from '@/components/ui/card';
import { Chip, ChipBar } from '@/components/ui/choices';
import { TrailingRow } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen, Toolbar } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { UserText } from '@/components/ui/text';
import { getInvitationsQuery } from '@/repositories/invitation-repository';
import { getSentProposalsQuery, type Proposal } from '@/repositories/proposal-repository';

const STATUSES = ['submitted', 'hired', 'declined', 'withdrawn'] as const;

export function SentProposalsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Proposal['status']>();
  const proposals = useInfiniteQuery(getSentProposalsQuery(status));
  const { data: invitations, hasNextPage: hasMoreInvitations } =
    useInfiniteQuery(getInvitationsQuery());

  const header = invitations?.length ? (
    <RowGroup>
      <ListRow
        icon="mail-unread-outline"
        title={t('proposals.invitations.pending')}
        trailing={`${invitations.length}${hasMoreInvitations ? '+' : ''}`}
        onPress={() => router.push('/invitations')}
      />
    </RowGroup>
  ) : undefined;

  const empty = status ? (
    <StateMessage
      icon="funnel-outline"
      tone="neutral"
      title={t('proposals.sent.noMatchTitle')}
      action={{
        label: t('proposals.actions.showAll'),
        variant: 'secondary',
        onPress: () => setStatus(undefined),
      }}
    />
  ) : (
    <StateMessage
      icon="paper-plane-outline"
      title={t('proposals.sent.emptyTitle')}
      message={t('proposals.sent.emptyBody')}
      action={{ label: t('proposals.actions.browseJobs'), onPress: () => router.navigate('/jobs') }}
    />
  );

  return (
    <Screen>
      <Toolbar>
        <ChipBar>
          <Chip
            label={t('proposals.sent.all')}
            isSelected={status === undefined}
            onPress={() => setStatus(undefined)}
          />
          {STATUSES.map((option) => (
            <Chip
              key={option}
              label={t(`proposals.status.${option}`)}
              isSelected={status === option}
              onPress={() => setStatus(option)}
            />
          ))}
        </ChipBar>
      </Toolbar>
      <PagedList
        query={proposals}
        header={header}
        renderItem={(proposal) => <SentProposalCard proposal={proposal} />}
        empty={empty}
      />
    </Screen>
  );
}

function SentProposalCard({ proposal }: { proposal: Proposal }) {
  return (
    <Card onPress={() => router.push(`/proposals/${proposal.id}`)}>
      <TrailingRow align="flex-start" trailing={<ProposalStatusPill proposal={proposal} />}>
        <UserText weight="semibold" align="start" numberOfLines={2}>
          {proposal.job.title}
        </UserText>
      </TrailingRow>
      <TermsPanel proposal={proposal} />
      <EmployerLine job={proposal.job} time={proposal.created_at} />
    </Card>
  );
}
