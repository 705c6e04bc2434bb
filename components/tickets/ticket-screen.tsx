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
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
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
  const sendWithKey = useIdempotencyKey();
  // It keys the Form, so that a sent reply empties it and an incoming answer does not.
  const [sentCount, setSentCount] = useState(0);

  async function sendReply(values: MessageValues) {
    await sendWithKey((key) => replyToTicket(ticketId, createMessageInput(values), key));
    showSuccessToast(t('tickets.replySent'));
    setSentCount(sentCount + 1);
  }

  return (
    <Screen>
      <QueryView query={query} skeleton={<RowsSkeleton count={3} />}>
        {(ticket) => (
          <Form
            key={sentCount}
            initialValues={EMPTY_MESSAGE}
            validationSchema={REPLY_SCHEMA}
            onSubmit={sendReply}
          >
            <DiscardGuard />
            <TicketContent ticket={ticket} onRefresh={query.refetch} />
          </Form>
        )}
      </QueryView>
    </Screen>
  );
}

type TicketContentProps = { ticket: Ticket; onRefresh: () => Promise<unknown> };

function TicketContent({ ticket, onRefresh }: TicketContentProps) {
  const { t } = useTranslation();
  const canReply = ticket.allowed_actions.includes('reply');
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <TicketThread ticket={ticket} userName={t('tickets.you')} />
        <Notice message={t(canReply ? `tickets.statusNotes.${ticket.status}` : 'tickets.full')} />
        {ticket.allowed_actions.includes('close') && <CloseButton ticketId={ticket.id} />}
        {canReply && <MessageFields label={t('tickets.reply')} />}
      </ScrollBody>
      {canReply && (
        <Footer>
          <SubmitButton label={t('tickets.sendReply')} />
        </Footer>
      )}
    </>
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
      icon="checkmark"
      isCompact
      label={t('tickets.close')}
      requiresNetwork
      isLoading={closing.isPending}
      onPress={closing.mutate}
    />
  );
}
