import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { MilestoneTerms } from '@/components/contracts/milestone-terms';
import { StatusPill } from '@/components/ui/badges';
import { Card } from '@/components/ui/card';
import { Column, Divider, TrailingRow } from '@/components/ui/layout';
import { SummaryRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { Text, UserText } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { Dispute, DisputeTerms } from '@/repositories/dispute-repository';

const STATUS_TONES: Record<Dispute['status'], Tone> = {
  open: 'warning',
  in_review: 'primary',
  resolved: 'success',
};

function getSubjectTitle({ milestone_title, week_start }: Dispute | DisputeTerms): string {
  if (week_start) return i18n.t('disputes.week', { start: formatDate(week_start) });
  return milestone_title ?? '';
}

export function SubjectCard({ subject }: { subject: Dispute | DisputeTerms }) {
  const terms = { title: getSubjectTitle(subject), amount: subject.amount };
  return (
    <Card gap="none">
      <MilestoneTerms milestone={terms} currency={subject.currency} />
      <UserText variant="caption" color="secondary" align="start">
        {subject.job_title}
      </UserText>
    </Card>
  );
}

export function DisputeSummary({ dispute, children }: PropsWithChildren<{ dispute: Dispute }>) {
  const { t } = useTranslation();
  return (
    <Card>
      <TrailingRow
        align="flex-start"
        trailing={
          <StatusPill
            label={t(`disputes.statuses.${dispute.status}`)}
            tone={STATUS_TONES[dispute.status]}
          />
        }
      >
        <UserText variant="heading" align="start">
          {getSubjectTitle(dispute)}
        </UserText>
        <UserText variant="caption" color="secondary" align="start">
          {dispute.job_title}
        </UserText>
      </TrailingRow>
      <Column accessible align="flex-start">
        <Text variant="caption" color="secondary">
          {t(dispute.resolved_at ? 'disputes.disputedAmount' : 'disputes.frozenAmount')}
        </Text>
        <Money
          variant="largeTitle"
          color={dispute.resolved_at ? 'text' : 'primary'}
          amount={dispute.amount}
          currency={dispute.currency}
        />
      </Column>
      <Divider />
      <SummaryRow label={t('disputes.reason')}>
        {t(
          dispute.is_escalated ? 'disputes.escalated' : `disputes.reasons.${dispute.reason}.title`,
        )}
      </SummaryRow>
      {children}
    </Card>
  );
}
