import { useQuery } from '@tanstack/react-query';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  countMinutes,
  DURATION_RULES,
  EntryFields,
  MAX_NOTE_LENGTH,
} from '@/components/timesheets/entry-fields';
import { getServerTime } from '@/components/timesheets/use-elapsed-time';
import { WeekProgress } from '@/components/timesheets/week-progress';
import { Card } from '@/components/ui/card';
import { FormDateField } from '@/components/ui/form-fields';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ScreenForm } from '@/components/ui/screen-form';
import { Text } from '@/components/ui/text';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { formatIsoDate } from '@/i18n/dates';
import { createRequiredRule, createTextRule } from '@/i18n/validation';
import {
  addManualEntry,
  getTimesheetQuery,
  type Timesheet,
} from '@/repositories/timesheet-repository';

const ENTRY_SCHEMA = object({
  ...DURATION_RULES,
  day: createRequiredRule(),
  time: createRequiredRule(),
  note: createTextRule({ max: MAX_NOTE_LENGTH }),
});

export function AddTimeScreen({ contractId }: { contractId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getTimesheetQuery(contractId));

  return (
    <Screen>
      <Stack.Screen options={{ title: t('timesheets.form.add.title') }} />
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(timesheet) => <AddTimeForm timesheet={timesheet} />}
      </QueryView>
    </Screen>
  );
}

function AddTimeForm({ timesheet }: { timesheet: Timesheet }) {
  const { t } = useTranslation();
  const sendWithKey = useIdempotencyKey();
  // A cached timesheet's `server_time` can be days old.
  const today = new Date(getServerTime(timesheet.clockOffsetMs));
  const initialValues = {
    day: formatIsoDate(today),
    time: '',
    hours: '',
    extraMinutes: '',
    note: '',
  };

  function submitEntry(values: typeof initialValues) {
    const body = {
      // The day and time are in the phone's time zone, like every time that the app shows.
      start: parseISO(`${values.day}T${values.time}`).toISOString(),
      minutes: countMinutes(values),
      note: values.note,
    };
    return sendWithKey((key) => addManualEntry(timesheet.current_week.contract_id, body, key));
  }

  return (
    <ScreenForm
      strings={t('timesheets.form.add', { returnObjects: true })}
      initialValues={initialValues}
      validationSchema={ENTRY_SCHEMA}
      onSubmit={submitEntry}
    >
      <Card>
        <Text weight="medium">{t('timesheets.progress.title')}</Text>
        <WeekProgress timesheet={timesheet} />
      </Card>
      <FormDateField
        name="day"
        label={t('timesheets.form.day')}
        minimumDate={startOfDay(parseISO(timesheet.earliest_entry_start))}
        maximumDate={today}
      />
      <FormDateField name="time" mode="time" label={t('timesheets.form.startTime')} />
      <EntryFields />
      <Notice message={t('timesheets.form.manualNotice')} />
    </ScreenForm>
  );
}
