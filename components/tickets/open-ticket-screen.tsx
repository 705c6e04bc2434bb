import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  createBodyRule,
  createMessageInput,
  EMPTY_MESSAGE,
  MessageFields,
  type MessageValues,
} from '@/components/tickets/message-fields';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { SummaryCard } from '@/components/ui/summary-card';
import { showSuccessToast } from '@/components/ui/toast';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { createTextRule } from '@/i18n/validation';
import { openTicket } from '@/repositories/ticket-repository';

const MAX_SUBJECT_LENGTH = 120;

const TICKET_SCHEMA = object({
  subject: createTextRule({ max: MAX_SUBJECT_LENGTH }),
  body: createBodyRule(),
});

type OpenTicketScreenProps = { initialSubject?: string; appealedItemId?: string };

export function OpenTicketScreen({ initialSubject = '', appealedItemId }: OpenTicketScreenProps) {
  const { t } = useTranslation();
  const sendWithKey = useIdempotencyKey();

  async function sendTicket(values: MessageValues & { subject: string }) {
    const input = {
      subject: values.subject,
      appealed_item_id: appealedItemId,
      ...createMessageInput(values),
    };
    const ticket = await sendWithKey((key) => openTicket(input, key));
    showSuccessToast(t('tickets.sent'));
    router.replace(`/tickets/${ticket.id}`);
  }

  return (
    <Screen>
      <Form
        initialValues={{ ...EMPTY_MESSAGE, subject: initialSubject }}
        validationSchema={TICKET_SCHEMA}
        onSubmit={sendTicket}
      >
        <DiscardGuard />
        <ScrollBody>
          <SummaryCard
            icon="headset-outline"
            tone="primary"
            title={t('tickets.introTitle')}
            message={t('tickets.intro')}
          />
          <FormTextField
            name="subject"
            label={t('tickets.subject')}
            placeholder={t('tickets.subjectPlaceholder')}
            characterLimit={MAX_SUBJECT_LENGTH}
          />
          <MessageFields
            label={t('tickets.details')}
            placeholder={t('tickets.detailsPlaceholder')}
          />
          <Notice icon="lock-closed-outline" message={t('tickets.secretsNotice')} />
        </ScrollBody>
        <Footer>
          <SubmitButton label={t('tickets.send')} />
        </Footer>
      </Form>
    </Screen>
  );
}
