import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { SubjectCard } from '@/components/disputes/dispute-summary';
import { MAX_MESSAGE_LENGTH, StatementFields } from '@/components/disputes/statement-fields';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { showSuccessToast } from '@/components/ui/toast';
import { createTextRule } from '@/i18n/validation';
import { addStatement, getDisputeQuery } from '@/repositories/dispute-repository';
import type { Attachment } from '@/repositories/file-repository';
import { navigateBack } from '@/utils/navigation';

type StatementValues = { text: string; files: Attachment[] };

const INITIAL_VALUES: StatementValues = { text: '', files: [] };
const STATEMENT_SCHEMA = object({ text: createTextRule({ max: MAX_MESSAGE_LENGTH }) });

export function StatementScreen({ disputeId }: { disputeId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getDisputeQuery(disputeId));

  async function sendStatement({ text, files }: StatementValues) {
    await addStatement(disputeId, { text, file_ids: files.map((file) => file.id) });
    showSuccessToast(t('disputes.statement.sent'));
    navigateBack();
  }

  return (
    <Screen>
      <Stack.Screen options={{ title: t('disputes.statement.title') }} />
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(dispute) => (
          <Form
            initialValues={INITIAL_VALUES}
            validationSchema={STATEMENT_SCHEMA}
            onSubmit={sendStatement}
          >
            <DiscardGuard />
            <ScrollBody>
              <SubjectCard subject={dispute} />
              <StatementFields name="text" label={t('disputes.statement.text')} />
            </ScrollBody>
            <Footer>
              <SubmitButton label={t('disputes.statement.send')} />
            </Footer>
          </Form>
        )}
      </QueryView>
    </Screen>
  );
}
