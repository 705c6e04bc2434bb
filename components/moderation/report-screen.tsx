import { Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import type { ReportSubject } from '@/components/moderation/open-report';
import { Button } from '@/components/ui/button';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { FormChoiceField, FormTextField } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { NotFoundState, StateMessage } from '@/components/ui/state-message';
import { i18n } from '@/i18n';
import { createTextRule } from '@/i18n/validation';
import { submitReport, type ReportInput } from '@/repositories/moderation-repository';
import { playSuccessHaptic } from '@/utils/haptics';
import { navigateBack } from '@/utils/navigation';

const MAX_NOTE_LENGTH = 500;
const KINDS: ReportInput['kind'][] = ['job', 'profile', 'review', 'message'];
const REASONS: ReportInput['reason'][] = [
  'fraud',
  'off_platform',
  'abuse',
  'prohibited',
  'impersonation',
  'spam',
  'other',
];

type ReportValues = { reason: ReportInput['reason'] | ''; note: string };

const INITIAL_VALUES: ReportValues = { reason: '', note: '' };

const REPORT_SCHEMA = object({
  reason: string().required(() => i18n.t('moderation.report.chooseReason')),
  note: createTextRule({ max: MAX_NOTE_LENGTH, isOptional: true }),
});

/** The parameters come from a link, so either can be missing or unknown. */
export function ReportScreen(params: { kind?: string; id?: string }) {
  const { t } = useTranslation();
  const kind = KINDS.find((candidate) => candidate === params.kind);
  return (
    <Screen>
      <Stack.Screen options={{ title: kind ? t(`moderation.report.titles.${kind}`) : '' }} />
      {kind && params.id ? <ReportForm kind={kind} id={params.id} /> : <NotFoundState />}
    </Screen>
  );
}

function ReportForm({ kind, id }: ReportSubject) {
  const { t } = useTranslation();
  const [isSent, setIsSent] = useState(false);

  async function sendReport({ reason, note }: ReportValues) {
    if (reason === '') return;
    await submitReport({ kind, object_id: id, reason, note });
    playSuccessHaptic();
    setIsSent(true);
  }

  if (isSent) {
    return (
      <>
        <StateMessage
          icon="shield-checkmark"
          tone="success"
          title={t('moderation.report.sentTitle')}
          message={t('moderation.report.sentBody')}
        />
        <Footer>
          <Button label={t('common.actions.done')} onPress={navigateBack} />
        </Footer>
      </>
    );
  }

  return (
    <Form initialValues={INITIAL_VALUES} validationSchema={REPORT_SCHEMA} onSubmit={sendReport}>
      <DiscardGuard />
      <ScrollBody>
        <Notice icon="lock-closed-outline" message={t('moderation.report.anonymity')} />
        <FormChoiceField
          name="reason"
          label={t('moderation.report.question')}
          options={REASONS.map((value) => ({ value, label: t(`moderation.reasons.${value}`) }))}
        />
        <FormTextField
          name="note"
          kind="textArea"
          isOptional
          label={t('moderation.report.note')}
          characterLimit={MAX_NOTE_LENGTH}
        />
      </ScrollBody>
      <Footer>
        <SubmitButton label={t('moderation.report.submit')} />
      </Footer>
    </Form>
  );
}
