import { useQuery } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { OpenChatButton } from '@/components/chat/open-chat-button';
import { SubjectCard } from '@/components/disputes/dispute-summary';
import { MAX_MESSAGE_LENGTH, StatementFields } from '@/components/disputes/statement-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DiscardGuard, Form, FormError } from '@/components/ui/form';
import { FormChoiceField } from '@/components/ui/form-fields';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { showSuccessToast } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { i18n } from '@/i18n';
import { formatMoney } from '@/i18n/money';
import { createTextRule } from '@/i18n/validation';
import {
  getDisputeTermsQuery,
  openDispute,
  type Dispute,
  type DisputeSubject,
  type DisputeTerms,
} from '@/repositories/dispute-repository';
import type { Attachment } from '@/repositories/file-repository';
import { navigateBack } from '@/utils/navigation';

type OpeningValues = { reason: Dispute['reason'] | ''; description: string; files: Attachment[] };

const INITIAL_VALUES: OpeningValues = { reason: '', description: '', files: [] };
const OPENING_SCHEMA = object({
  reason: string().required(() => i18n.t('disputes.open.chooseReason')),
  description: createTextRule({ max: MAX_MESSAGE_LENGTH }),
});

export function OpenDisputeScreen({ subject }: { subject: DisputeSubject }) {
  const { t } = useTranslation();
  const query = useQuery(getDisputeTermsQuery(subject));
  return (
    <Screen>
      <Stack.Screen options={{ title: t('disputes.open.title') }} />
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(terms) =>
          terms.can_open ? (
            <OpeningForm subject={subject} terms={terms} />
          ) : (
            <StateMessage
              icon="shield-half-outline"
              title={t('disputes.open.unavailableTitle')}
              message={t('disputes.open.unavailableBody')}
              action={{
                label: t('common.actions.back'),
                variant: 'secondary',
                onPress: navigateBack,
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function OpeningForm({ subject, terms }: { subject: DisputeSubject; terms: DisputeTerms }) {
  const { t } = useTranslation();

  async function sendDispute({ reason, description, files }: OpeningValues) {
    if (!reason) return;
    const fileIds = files.map((file) => file.id);
    const { id } = await openDispute(subject, { reason, description, file_ids: fileIds });
    showSuccessToast(t('disputes.open.opened'));
    router.replace({ pathname: '/disputes/[id]', params: { id } });
  }

  return (
    <Form initialValues={INITIAL_VALUES} validationSchema={OPENING_SCHEMA} onSubmit={sendDispute}>
      <DiscardGuard />
      <ScrollBody>
        <SubjectCard subject={terms} />
        <Card>
          <Column>
            <Text weight="semibold">{t('disputes.open.chatTitle')}</Text>
            <Text variant="detail" color="secondary">
              {t('disputes.open.chatBody')}
            </Text>
          </Column>
          <OpenChatButton isCompact proposalId={terms.proposal_id} />
        </Card>
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          title={t('disputes.open.consequenceTitle')}
          message={t('disputes.open.consequence', {
            amount: formatMoney(terms.amount, terms.currency),
            when: t('contracts.timeline.inDays', { count: terms.reply_days }),
          })}
        />
        <FormChoiceField
          name="reason"
          label={t('disputes.reason')}
          options={terms.reasons.map((reason) => ({
            value: reason,
            label: t(`disputes.reasons.${reason}.title`),
            description: t(`disputes.reasons.${reason}.description`),
          }))}
        />
        <StatementFields name="description" label={t('disputes.open.description')} />
      </ScrollBody>
      <OpeningFooter terms={terms} />
    </Form>
  );
}

function OpeningFooter({ terms }: { terms: DisputeTerms }) {
  const { t } = useTranslation();
  const { validateForm, submitForm } = useFormikContext();
  const confirmation = useDisclosure();

  async function requestConfirmation() {
    const errors = await validateForm();
    // Submitting an invalid form sends nothing and shows its errors.
    if (Object.keys(errors).length > 0) await submitForm();
    else confirmation.open();
  }

  return (
    <Footer>
      <FormError />
      <Button requiresNetwork label={t('disputes.open.action')} onPress={requestConfirmation} />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        isDestructive
        title={t('disputes.open.confirmTitle')}
        message={t('disputes.open.confirmBody')}
        confirmLabel={t('disputes.open.confirm')}
        onConfirm={submitForm}
      >
        <SubjectCard subject={terms} />
      </ConfirmSheet>
    </Footer>
  );
}
