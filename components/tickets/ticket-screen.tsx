import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  createBodyRule,
  createMessageInput,
  EMPTY_MESSAGE,
  MessageFields,
  type MessageValues,
} from '@/components/tickets/message-fields';
import { TicketThread } from '@/components/tickets/ticket-thread';
import { Button } from '@/components/ui/button';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import {
  closeTicket,
  getTicketQuery,
  replyToTicket,
  type Ticket,
} from '@/repositories/ticket-repository';

const REPLY_SCHEMA = object({ body: createBodyRule() });

export function TicketScreen({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getTicketQuery(ticketId));
  return (
    <Screen>
      <QueryView query={query}>
        {(ticket) => (
          <ScrollBody onRefresh={query.refetch}>
            <TicketThread ticket={ticket} userName={t('tickets.you')} />
            {ticket.allowed_actions.includes('reply') ? (
              <ReplyForm ticket={ticket} />
            ) : (
              <Notice tone="warning" message={t('tickets.full')} />
            )}
            {ticket.allowed_actions.includes('close') && <CloseButton ticketId={ticket.id} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function ReplyForm({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const sendWithKey = useIdempotencyKey();
  // It keys the Form, so that a sent reply empties it and an incoming answer does not.
  const [sentCount, setSentCount] = useState(0);

  async function sendReply(values: MessageValues) {
    await sendWithKey((key) => replyToTicket(ticket.id, createMessageInput(values), key));
    showSuccessToast(t('tickets.replySent'));
    setSentCount(sentCount + 1);
  }

  return (
    <Form
      key={sentCount}
      initialValues={EMPTY_MESSAGE}
      validationSchema={REPLY_SCHEMA}
      onSubmit={sendReply}
    >
      <DiscardGuard />
      <Notice message={t(`tickets.statusNotes.${ticket.status}`)} />
      <MessageFields label={t('tickets.reply')} />
      <SubmitButton label={t('tickets.sendReply')} />
    </Form>
  );
}

function CloseButton({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation();
  const closing = useAction(async () => {
    await closeTicket(ticketId);
    showSuccessToast(t('tickets.closed'));
  });
  return (
    <Button
      variant="plain"
      label={t('tickets.close')}
      requiresNetwork
      isLoading={closing.isPending}
      onPress={closing.mutate}
    />
  );
}
