import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PushPermissionPrompt } from '@/components/notifications/push-permission';
import { PaymentSheet } from '@/components/payments/payment-sheet';
import {
  describeBudget,
  describeWeeklyLimit,
  joinDetails,
} from '@/components/proposals/descriptions';
import { EarningsSummary } from '@/components/proposals/earnings-summary';
import { EndProposalAction } from '@/components/proposals/end-proposal-action';
import { FreelancerHeading } from '@/components/proposals/freelancer-heading';
import { JobLink } from '@/components/proposals/job-heading';
import { MilestoneRow } from '@/components/proposals/milestone-row';
import { ProposalActions } from '@/components/proposals/proposal-actions';
import { ProposalStatusPill } from '@/components/proposals/proposal-status-pill';
import { useHireSheet } from '@/components/proposals/use-hire-sheet';
import { Card, RowGroup, Section } from '@/components/ui/card';
import { DetailSkeleton } from '@/components/ui/detail-skeleton';
import { Divider, Row } from '@/components/ui/layout';
import { SummaryRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { Text, UserText } from '@/components/ui/text';
import { formatTimeAgo } from '@/i18n/dates';
import { getProposalQuery, type Proposal } from '@/repositories/proposal-repository';

export function ProposalDetailScreen({ proposalId }: { proposalId: string }) {
  const query = useQuery(getProposalQuery(proposalId));
  const hireSheet = useHireSheet();
  return (
    <Screen>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(proposal) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <ProposalOverview proposal={proposal} />
              {proposal.allowed_actions.includes('withdraw') && (
                <PushPermissionPrompt reason="proposalSent" />
              )}
              <ProposalContent proposal={proposal} />
              <EndProposalAction proposal={proposal} />
            </ScrollBody>
            <Footer>
              <ProposalActions proposal={proposal} onHire={() => hireSheet.open(proposal)} />
            </Footer>
          </>
        )}
      </QueryView>
      <PaymentSheet {...hireSheet.sheetProps} />
    </Screen>
  );
}

function ProposalOverview({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const { job, decline_reason: declineReason } = proposal;
  return (
    <>
      <Card>
        <Row justify="space-between" wraps>
          <ProposalStatusPill proposal={proposal} />
          <Text variant="caption" color="secondary">
            {joinDetails(
              formatTimeAgo(proposal.created_at),
              proposal.version > 1 && t('proposals.detail.edited'),
            )}
          </Text>
        </Row>
        {!proposal.is_author && <FreelancerHeading freelancer={proposal.freelancer} />}
        {!proposal.is_author && <Divider />}
        <JobLink job={job} caption={describeBudget(job)} />
      </Card>
      {proposal.allowed_actions.includes('withdraw') && (
        <Notice tone="success" message={t('proposals.detail.awaitingDecision')} />
      )}
      {proposal.is_author && declineReason && (
        <Notice tone="neutral" message={t(`proposals.detail.declineReason.${declineReason}`)} />
      )}
    </>
  );
}

function ProposalContent({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const { currency, hourly_rate: hourlyRate } = proposal;
  const grossKey = hourlyRate ? 'proposals.earnings.weeklyGross' : 'proposals.earnings.gross';
  return (
    <>
      <Section title={t('proposals.detail.coverLetter')}>
        <Card>
          <UserText selectable>{proposal.cover_letter}</UserText>
        </Card>
      </Section>
      <Section title={t(hourlyRate ? 'proposals.terms.hourly' : 'proposals.terms.milestones')}>
        {hourlyRate ? (
          <Card gap="sm">
            <SummaryRow label={t('proposals.terms.hourlyRate')}>
              <Money amount={hourlyRate} currency={currency} />
            </SummaryRow>
            <SummaryRow label={t('proposals.terms.weeklyLimit')}>
              {describeWeeklyLimit(proposal)}
            </SummaryRow>
          </Card>
        ) : (
          <RowGroup>
            {proposal.milestones.map((milestone, index) => (
              <MilestoneRow key={index} milestone={milestone} seq={index + 1} currency={currency} />
            ))}
          </RowGroup>
        )}
        <Card>
          {proposal.is_author ? (
            <EarningsSummary earnings={proposal.earnings} job={proposal.job} />
          ) : (
            <SummaryRow label={t(grossKey)} isTotal>
              <Money amount={proposal.earnings.gross} currency={currency} variant="title" />
            </SummaryRow>
          )}
        </Card>
      </Section>
    </>
  );
}
