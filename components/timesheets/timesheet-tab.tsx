import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { invalidateResources } from '@/api/query-client';
import { EntryList } from '@/components/timesheets/entry-list';
import { TimerCard } from '@/components/timesheets/timer-card';
import { TimesheetNotice } from '@/components/timesheets/timesheet-notice';
import { TimesheetSkeleton } from '@/components/timesheets/timesheet-skeletons';
import type { HourlyActions } from '@/components/timesheets/use-hourly-actions';
import { WeekActionNotice } from '@/components/timesheets/week-action-notice';
import { WeekNotice } from '@/components/timesheets/week-notice';
import { WeekRow } from '@/components/timesheets/week-row';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/screen';
import { formatDate } from '@/i18n/dates';
import { isContractClosed, type Contract } from '@/repositories/contract-repository';
import {
  getTimesheetQuery,
  type Timesheet,
  type WeekSummary,
} from '@/repositories/timesheet-repository';

type TimesheetTabProps = { contract: Contract; actions: HourlyActions };

export function TimesheetTab({ contract, actions }: TimesheetTabProps) {
  const query = useQuery(getTimesheetQuery(contract.id));

  return (
    <QueryView query={query} skeleton={<TimesheetSkeleton />}>
      {(timesheet) => (
        <ScrollBody onRefresh={() => invalidateResources(['contracts', 'timer'])}>
          <WeekActionNotice contract={contract} timesheet={timesheet} />
          {!contract.ended_at && <TimerCard timesheet={timesheet} />}
          {!isContractClosed(contract) && (
            <>
              <TimesheetNotice contract={contract} timesheet={timesheet} actions={actions} />
              <UnpaidWeeks weeks={timesheet.unpaid_weeks} />
            </>
          )}
          {(!contract.ended_at || timesheet.entries.length > 0) && (
            <CurrentWeek timesheet={timesheet} />
          )}
          <WeekLinks week={timesheet.current_week} />
        </ScrollBody>
      )}
    </QueryView>
  );
}

function UnpaidWeeks({ weeks }: { weeks: WeekSummary[] }) {
  const { t } = useTranslation();
  if (weeks.length === 0) return null;

  return (
    <Section title={t('timesheets.weeks.unpaid')}>
      <RowGroup>
        {weeks.map((week) => (
          <WeekRow key={week.id} week={week} />
        ))}
      </RowGroup>
    </Section>
  );
}

function CurrentWeek({ timesheet }: { timesheet: Timesheet }) {
  const { t } = useTranslation();
  const week = timesheet.current_week;
  const addButton = timesheet.allowed_actions.includes('add_entry') && (
    <Button
      isCompact
      variant="plain"
      label={t('timesheets.entries.add')}
      onPress={() => router.push(`/contracts/${week.contract_id}/add-time`)}
    />
  );

  return (
    <>
      <Section title={t('timesheets.thisWeek')} action={addButton}>
        <EntryList week={week} entries={timesheet.entries} />
      </Section>
      {week.status === 'logged' ? (
        <Notice message={t('timesheets.notices.payout', { date: formatDate(week.payout_date) })} />
      ) : (
        <WeekNotice week={week} />
      )}
    </>
  );
}

function WeekLinks({ week }: { week: WeekSummary }) {
  const { t } = useTranslation();
  const titleKey = week.allowed_actions.includes('approve') ? 'review' : 'details';

  return (
    <RowGroup>
      {week.minutes > 0 && <WeekRow week={week} title={t(`timesheets.weeks.${titleKey}`)} />}
      <ListRow
        icon="albums-outline"
        tone="neutral"
        title={t('timesheets.weeks.previous')}
        onPress={() => router.push(`/contracts/${week.contract_id}/weeks`)}
      />
    </RowGroup>
  );
}
