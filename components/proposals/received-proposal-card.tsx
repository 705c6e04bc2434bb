import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { FreelancerHeading } from '@/components/proposals/freelancer-heading';
import { ProposalStatusPill } from '@/components/proposals/proposal-status-pill';
import { TermsPanel } from '@/components/proposals/terms-panel';
import { StatusPill } from '@/components/ui/badges';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { UserText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Proposal } from '@/repositories/proposal-repository';

/** `children` are the card's controls. */
export function ReceivedProposalCard({
  proposal,
  children,
}: PropsWithChildren<{ proposal: Proposal }>) {
  const { t } = useTranslation();
  const isDecided = proposal.status !== 'submitted';
  return (
    <Card>
      <FreelancerHeading freelancer={proposal.freelancer} />
      <Touchable
        testID="received-proposal"
        onPress={() => router.push(`/proposals/${proposal.id}`)}
      >
        <Column gap="sm">
          {(isDecided || proposal.is_invited) && (
            <Row>
              {isDecided && <ProposalStatusPill proposal={proposal} />}
              {proposal.is_invited && <StatusPill label={t('proposals.invited')} tone="primary" />}
            </Row>
          )}
          <UserText variant="detail" color="secondary" numberOfLines={2}>
            {proposal.cover_letter}
          </UserText>
          <TermsPanel proposal={proposal} />
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}
