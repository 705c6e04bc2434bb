import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  countMinutes,
  DURATION_RULES,
  EntryFields,
  MAX_NOTE_LENGTH,
} from '@/components/timesheets/entry-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { SummaryRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ScreenForm } from '@/components/ui/screen-form';
import { NotFoundState } from '@/components/ui/state-message';
import { showSuccessToast } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatDateTime } from '@/i18n/dates';
import { describeMinutes } from '@/i18n/durations';
import { createTextRule } from '@/i18n/validation';
import {
  deleteEntry,
  getWeekQuery,
  reduceEntry,
  type WeekEntry,
} from '@/repositories/timesheet-repository';
import { navigateBack } from '@/utils/navigation';

const ENTRY_SCHEMA = object({
  ...DURATION_RULES,
  note: createTextRule({ max: MAX_NOTE_LENGTH, isOptional: true }),
});

export function EditEntryScreen({ weekId, entryId }: { weekId: string; entryId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getWeekQuery(weekId));

  return (
    <Screen>
      <Stack.Screen options={{ title: t('timesheets.form.edit.title') }} />
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(week) => <EditEntryForm storedEntry={week.entries.find(({ id }) => id === entryId)} />}
      </QueryView>
    </Screen>
  );
}

function EditEntryForm({ storedEntry }: { storedEntry: WeekEntry | undefined }) {
  const { t } = useTranslation();
  // A deleted entry stays on screen while the screen closes.
  const [openedEntry] = useState(storedEntry);
  const entry = storedEntry ?? openedEntry;
  if (!entry) return <NotFoundState />;

  return (
    <ScreenForm
      strings={t('timesheets.form.edit', { returnObjects: true })}
      initialValues={{
        hours: String(Math.floor(entry.minutes / 60)),
        extraMinutes: String(entry.minutes % 60),
        note: entry.note,
      }}
      validationSchema={ENTRY_SCHEMA}
      onSubmit={(values) =>
        reduceEntry(entry.id, { minutes: countMinutes(values), note: values.note })
      }
    >
      <Card>
        <SummaryRow label={t('timesheets.form.startTime')}>
          {formatDateTime(entry.start)}
        </SummaryRow>
      </Card>
      <EntryFields isNoteOptional />
      <Notice message={t('timesheets.form.reduceOnly')} />
      <DeleteEntryButton entry={entry} />
    </ScreenForm>
  );
}

function DeleteEntryButton({ entry }: { entry: WeekEntry }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  async function confirmDeletion() {
    await deleteEntry(entry.id);
    showSuccessToast(t('timesheets.delete.success'));
    navigateBack();
  }

  return (
    <>
      <Button
        requiresNetwork
        variant="danger"
        icon="trash-outline"
        label={t('timesheets.delete.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('timesheets.delete.title')}
        message={t('timesheets.delete.message', { time: describeMinutes(entry.minutes) })}
        confirmLabel={t('timesheets.delete.action')}
        isDestructive
        onConfirm={confirmDeletion}
      />
    </>
  );
}
