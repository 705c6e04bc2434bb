import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentSheet } from '@/components/payments/payment-sheet';
import {
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
  toggleComparedId,
} from '@/components/proposals/comparison';
import { JobProposalsHeader } from '@/components/proposals/job-proposals-header';
import { ProposalActions } from '@/components/proposals/proposal-actions';
import { ReceivedProposalCard } from '@/components/proposals/received-proposal-card';
import { useHireSheet } from '@/components/proposals/use-hire-sheet';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/choices';
import { PagedList } from '@/components/ui/paged-list';
import { Footer, Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import {
  getJobProposalsQuery,
  getJobProposalsSummaryQuery,
  type JobProposalsFilter,
  type Proposal,
} from '@/repositories/proposal-repository';

function openComparison(proposalIds: string[]) {
  router.push(`/proposals/compare?ids=${proposalIds.join(',')}`);
}

export function JobProposalsScreen({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<JobProposalsFilter>({ sort: 'newest', group: 'active' });
  const { data: summary, refetch: refetchSummary } = useQuery(getJobProposalsSummaryQuery(jobId));
  const proposals = useInfiniteQuery(getJobProposalsQuery(jobId, filter));
  const hireSheet = useHireSheet();
  // Null outside the mode that selects proposals to compare.
  const [selection, setSelection] = useState<string[] | null>(null);
  const listedIds = proposals.data?.map(({ id }) => id) ?? [];
  const canCompare = summary?.job.status === 'open' && listedIds.length >= MIN_COMPARED_COUNT;
  const selectedIds = canCompare ? selection : null;

  function toggleComparison() {
    if (selectedIds) setSelection(null);
    else if (listedIds.length > MAX_COMPARED_COUNT) setSelection([]);
    else openComparison(listedIds);
  }

  function renderControls(proposal: Proposal) {
    if (!selectedIds) {
      return (
        <ProposalActions proposal={proposal} isCompact onHire={() => hireSheet.open(proposal)} />
      );
    }
    return (
      <Checkbox
        label={t('proposals.comparison.select')}
        value={selectedIds.includes(proposal.id)}
        onChange={() => setSelection(toggleComparedId(selectedIds, proposal.id))}
      />
    );
  }

  function renderCompareToggle() {
    return (
      <Button
        label={t(selectedIds ? 'common.actions.cancel' : 'proposals.comparison.start')}
        variant="plain"
        isCompact
        onPress={toggleComparison}
      />
    );
  }

  const empty =
    filter.group === 'active' ? (
      <NoProposalsState isJobOpen={summary?.job.status !== 'closed'} />
    ) : (
      <StateMessage
        icon="funnel-outline"
        tone="neutral"
        title={t('proposals.received.emptyGroupTitle')}
        action={{
          label: t('proposals.actions.showAll'),
          variant: 'secondary',
          onPress: () => setFilter({ ...filter, group: 'active' }),
        }}
      />
    );

  return (
    <Screen>
      <Stack.Screen options={{ headerRight: canCompare ? renderCompareToggle : undefined }} />
      <PagedList
        query={proposals}
        onRefresh={() => Promise.all([refetchSummary(), proposals.refetch()])}
        header={
          summary && <JobProposalsHeader summary={summary} filter={filter} onChange={setFilter} />
        }
        renderItem={(proposal) => (
          <ReceivedProposalCard proposal={proposal}>
            {renderControls(proposal)}
          </ReceivedProposalCard>
        )}
        empty={empty}
      />
      {selectedIds && <ComparisonFooter proposalIds={selectedIds} />}
      <PaymentSheet {...hireSheet.sheetProps} />
    </Screen>
  );
}

function NoProposalsState({ isJobOpen }: { isJobOpen: boolean }) {
  const { t } = useTranslation();
  const inviteAction = {
    label: t('jobs.actions.inviteFreelancers'),
    onPress: () => router.push('/directory'),
  };
  return (
    <StateMessage
      icon="documents-outline"
      title={t('proposals.received.emptyTitle')}
      message={t(isJobOpen ? 'proposals.received.emptyBody' : 'proposals.received.closedBody')}
      action={isJobOpen ? inviteAction : undefined}
    />
  );
}

function ComparisonFooter({ proposalIds }: { proposalIds: string[] }) {
  const { t } = useTranslation();
  const isFull = proposalIds.length === MAX_COMPARED_COUNT;
  return (
    <Footer>
      <Text variant="caption" color="secondary" align="center" aria-live="polite">
        {t(isFull ? 'proposals.comparison.limit' : 'proposals.comparison.hint')}
      </Text>
      <Button
        label={t('proposals.comparison.open', { total: proposalIds.length })}
        isDisabled={proposalIds.length < MIN_COMPARED_COUNT}
        onPress={() => openComparison(proposalIds)}
      />
    </Footer>
  );
}
