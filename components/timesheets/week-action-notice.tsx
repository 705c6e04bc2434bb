import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatWeekRange } from '@/components/timesheets/week-row';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { Contract } from '@/repositories/contract-repository';
import type { Timesheet, WeekSummary } from '@/repositories/timesheet-repository';

const WEEK_STATUSES_BY_STEP: Record<'answer_query' | 'review_week', WeekSummary['status'][]> = {
  answer_query: ['queried'],
  review_week: ['logged', 'answered'],
};

type WeekActionNoticeProps = { contract: Contract; timesheet: Timesheet };

/** Opens the week of the contract's next step, whose row can be outside the viewport. */
export function WeekActionNotice({ contract, timesheet }: WeekActionNoticeProps) {
  const { t } = useTranslation();
  const kind = contract.next_step?.kind;
  if (kind !== 'answer_query' && kind !== 'review_week') return null;
  const week = [...timesheet.unpaid_weeks, timesheet.current_week].find(({ status }) =>
    WEEK_STATUSES_BY_STEP[kind].includes(status),
  );
  if (!week) return null;

  return (
    <Notice tone="warning" title={t(`contracts.nextSteps.${kind}`)} message={formatWeekRange(week)}>
      <Button
        isCompact
        label={t('timesheets.weeks.open')}
        onPress={() => router.push(`/weeks/${week.id}`)}
      />
    </Notice>
  );
}
