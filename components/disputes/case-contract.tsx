import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { MilestoneTerms } from '@/components/contracts/milestone-terms';
import { SubmissionDetails } from '@/components/contracts/submissions';
import { EntryList } from '@/components/timesheets/entry-list';
import { WeekComments } from '@/components/timesheets/week-details';
import { StatusPill } from '@/components/ui/badges';
import { Card, Section } from '@/components/ui/card';
import { Column, Divider } from '@/components/ui/layout';
import { SummaryRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { Text, UserText } from '@/components/ui/text';
import { formatDate, formatDateTime } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/durations';
import { formatPercent } from '@/i18n/money';
import type { CaseFile } from '@/repositories/dispute-repository';

export function CaseContract({ caseFile }: { caseFile: CaseFile }) {
  const { t } = useTranslation();
  const { contract, week, currency } = caseFile;
  return (
    <>
      {week && (
        <>
          <Section title={t('disputes.case.timesheet', { duration: formatMinutes(week.minutes) })}>
            <EntryList week={week} entries={week.entries} />
          </Section>
          <WeekComments week={week} />
        </>
      )}
      {contract.milestones.map((milestone) => (
        <MilestoneCard key={milestone.id} milestone={milestone} caseFile={caseFile} />
      ))}
      <Section title={t('disputes.case.terms')}>
        <Card gap="sm">
          <UserText variant="detail">{contract.job_description}</UserText>
          <Divider />
          {contract.started_at && (
            <SummaryRow label={t('disputes.case.startedAt')}>
              {formatDate(contract.started_at)}
            </SummaryRow>
          )}
          {contract.hourly_rate && (
            <SummaryRow label={t('contracts.totals.hourlyRate')}>
              <Money amount={contract.hourly_rate} currency={currency} />
            </SummaryRow>
          )}
          {contract.weekly_limit_hours !== null && (
            <SummaryRow label={t('contracts.totals.weeklyLimit')}>
              {t('contracts.totals.hours', { count: contract.weekly_limit_hours })}
            </SummaryRow>
          )}
          <SummaryRow label={t('disputes.settlement.commission')}>
            {formatPercent(contract.commission_rate)}
          </SummaryRow>
        </Card>
      </Section>
      {contract.cover_letter ? (
        <Section title={t('disputes.case.proposal')}>
          <Card>
            <UserText variant="detail">{contract.cover_letter}</UserText>
          </Card>
        </Section>
      ) : null}
    </>
  );
}

function MilestoneCard(props: { milestone: Schemas['CaseMilestone']; caseFile: CaseFile }) {
  const { milestone, caseFile } = props;
  const { t } = useTranslation();
  const dueCaption = t('contracts.timeline.due', { date: formatDate(milestone.due_date) });
  return (
    <Card gap="sm">
      <MilestoneTerms milestone={milestone} currency={caseFile.currency} />
      {milestone.id === caseFile.milestone_id && (
        <StatusPill label={t('disputes.case.subject')} tone="danger" />
      )}
      <Text variant="caption" color="secondary">
        {`${t(`disputes.case.milestoneStatuses.${milestone.status}`)} · ${dueCaption}`}
      </Text>
      {milestone.submissions.map((submission, index) => (
        <Column key={submission.id} gap="sm">
          <Divider />
          <Text variant="caption" weight="semibold" color="secondary">
            {t('contracts.submissions.heading', {
              number: index + 1,
              time: formatDateTime(submission.created_at),
            })}
          </Text>
          <SubmissionDetails submission={submission} />
        </Column>
      ))}
    </Card>
  );
}
