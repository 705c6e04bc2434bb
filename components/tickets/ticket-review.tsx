import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { hasErrorCode } from '@/api/errors';
import { AppealReview } from '@/components/moderation/appeal-review';
import {
  createBodyRule,
  createMessageInput,
  EMPTY_MESSAGE,
  MessageFields,
  type MessageValues,
} from '@/components/tickets/message-fields';
import { TicketThread } from '@/components/tickets/ticket-thread';
import { TicketTransactions } from '@/components/tickets/ticket-transactions';
import { Checkbox } from '@/components/ui/choices';
import { DiscardGuard, Form, SubmitButton, useFormField } from '@/components/ui/form';
import { QueryFallback } from '@/components/ui/query-view';
import { showErrorToast, showSuccessToast } from '@/components/ui/toast';
import type { AgentCase } from '@/repositories/agent-repository';
import { answerTicket, getTicketCaseQuery } from '@/repositories/ticket-repository';
import { navigateBack } from '@/utils/navigation';

type AnswerValues = MessageValues & { closesTicket: boolean };

const INITIAL_VALUES: AnswerValues = { ...EMPTY_MESSAGE, closesTicket: false };

const ANSWER_SCHEMA = object({
  body: string().when('closesTicket', ([isOptional]) => createBodyRule({ isOptional })),
});

export function TicketReview({ agentCase }: { agentCase: AgentCase }) {
  const { t } = useTranslation();
  const query = useQuery(getTicketCaseQuery(agentCase.id));
  const ticket = query.data;
  if (!ticket) return <QueryFallback query={query} />;
  const messageCount = ticket.messages.length;

  async function sendAnswer(values: AnswerValues) {
    try {
      await answerTicket(agentCase.id, {
        ...createMessageInput(values),
        outcome: values.closesTicket ? 'closed' : 'answered',
        message_count: messageCount,
      });
    } catch (error) {
      if (hasErrorCode(error, 'ticket_changed')) {
        await query.refetch();
        // The new message can push the form's own error off the screen.
        showErrorToast(error);
      }
      throw error;
    }
    showSuccessToast(t(values.closesTicket ? 'tickets.closed' : 'tickets.replySent'));
    navigateBack();
  }

  return (
    <Form initialValues={INITIAL_VALUES} validationSchema={ANSWER_SCHEMA} onSubmit={sendAnswer}>
      <DiscardGuard />
      <TicketThread ticket={ticket} userName={agentCase.requester.name} />
      <TicketTransactions ticket={ticket} />
      <AppealReview agentCase={agentCase} />
      <MessageFields label={t('tickets.reply')} hint={t('tickets.agent.hint')} />
      <AnswerControls />
    </Form>
  );
}

function AnswerControls() {
  const { t } = useTranslation();
  const closesTicket = useFormField<boolean>('closesTicket');
  const hasBody = useFormField<string>('body').value.trim() !== '';
  const closingLabel = t(hasBody ? 'tickets.agent.sendAndClose' : 'tickets.close');
  return (
    <>
      <Checkbox
        label={t('tickets.agent.closesTicket')}
        value={closesTicket.value}
        onChange={closesTicket.onChange}
      />
      <SubmitButton label={closesTicket.value ? closingLabel : t('tickets.sendReply')} />
    </>
  );
}
