import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { invalidateResources } from '@/api/query-client';
import type { Schemas } from '@/api/types';
import { OpenTicketScreen } from '@/components/tickets/open-ticket-screen';
import { TicketListScreen } from '@/components/tickets/ticket-list-screen';
import { TicketReview } from '@/components/tickets/ticket-review';
import { TicketScreen } from '@/components/tickets/ticket-screen';
import { toastStore } from '@/components/ui/toast';
import { createAgentCase } from '@/dev/testing/agent';
import { apiServer, createErrorResponse, createPageResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { serveCaseSanctions } from '@/dev/testing/moderation';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';
import type { Ticket } from '@/repositories/ticket-repository';

const CREATED_AT = '2027-01-10T09:00:00Z';
const CASE_PATH = '/agent/cases/{case_id}/ticket';
const DRAFT = 'شكرًا لكم';
const AGENT_CASE = createAgentCase();
const TRANSACTION = {
  id: 'transaction-1',
  amount: '307.50',
  currency: 'SAR',
  created_at: CREATED_AT,
} as const;

function serveTicket(
  bodies = ['رُفضت بطاقتي'],
  transactions: Partial<Schemas['TicketCase']> = {},
): Ticket {
  const ticket: Ticket = {
    id: 'ticket-1',
    subject: 'مشكلة في الدفع',
    status: 'open',
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    messages: bodies.map((body) => ({
      id: body,
      body,
      is_from_agent: false,
      attachments: [],
      created_at: CREATED_AT,
    })),
    allowed_actions: ['reply', 'close'],
  };
  apiServer.use(
    http.get('/tickets/{ticket_id}', ({ response }) => response(200).json(ticket)),
    http.get(CASE_PATH, ({ response }) =>
      response(200).json({ ...ticket, withdrawals: [], payments: [], ...transactions }),
    ),
  );
  return ticket;
}

async function typeReply() {
  fireEvent.changeText(await screen.findByLabelText(i18n.t('tickets.reply')), DRAFT);
}

it('offers a first ticket on an empty list', async () => {
  apiServer.use(http.get('/tickets', () => createPageResponse([])));
  renderScreen(<TicketListScreen />);

  await screen.findByText(i18n.t('tickets.emptyTitle'));
  await pressButton(i18n.t('tickets.open'));

  expect(getCurrentHref()).toBe('/tickets/new');
});

it('opens a ticket with its prefilled subject', async () => {
  const recordBody = jest.fn();
  apiServer.use(
    http.post('/tickets', async ({ request, response }) => {
      recordBody(await request.json());
      return response(201).json(serveTicket());
    }),
  );
  renderScreen(<OpenTicketScreen initialSubject="اعتراض" />);

  fireEvent.changeText(await screen.findByLabelText(i18n.t('tickets.details')), DRAFT);
  await pressButton(i18n.t('tickets.send'));

  await waitFor(() => expect(getCurrentHref()).toBe('/tickets/ticket-1'));
  expect(recordBody).toHaveBeenCalledWith({ subject: 'اعتراض', body: DRAFT, file_ids: [] });
});

it('empties the form once a reply is sent', async () => {
  const ticket = serveTicket();
  apiServer.use(
    http.post('/tickets/{ticket_id}/replies', ({ response }) => response(200).json(ticket)),
  );
  renderScreen(<TicketScreen ticketId="ticket-1" />);

  await typeReply();
  await pressButton(i18n.t('tickets.sendReply'));

  await screen.findByText(i18n.t('tickets.replySent'));
  expect(screen.getByLabelText(i18n.t('tickets.reply'))).toHaveDisplayValue('');
});

it('keeps a draft when a message arrives', async () => {
  serveTicket();
  renderScreen(<TicketScreen ticketId="ticket-1" />);
  await typeReply();

  serveTicket(['رُفضت بطاقتي', 'رسالة جديدة']);
  await act(() => invalidateResources(['tickets']));

  await screen.findByText('رسالة جديدة');
  expect(screen.getByDisplayValue(DRAFT)).toBeVisible();
});

it('shows the agent a message that arrived meanwhile, and keeps the draft', async () => {
  serveTicket();
  apiServer.use(http.post(CASE_PATH, () => createErrorResponse(409, 'ticket_changed')));
  serveCaseSanctions([]);
  renderScreen(<TicketReview agentCase={AGENT_CASE} />);
  await typeReply();

  serveTicket(['رُفضت بطاقتي', 'نجح الدفع الآن']);
  await pressButton(i18n.t('tickets.sendReply'));

  expect(await screen.findByText('نجح الدفع الآن')).toBeVisible();
  expect(screen.getByDisplayValue(DRAFT)).toBeVisible();
});

it('tells the agent in a toast that a new message stopped the reply', async () => {
  serveTicket();
  apiServer.use(http.post(CASE_PATH, () => createErrorResponse(409, 'ticket_changed')));
  serveCaseSanctions([]);
  renderScreen(<TicketReview agentCase={AGENT_CASE} />);
  await typeReply();

  await pressButton(i18n.t('tickets.sendReply'));

  await waitFor(() =>
    expect(toastStore.getState()?.message).toBe(i18n.t('tickets.errors.ticket_changed')),
  );
});

it('lets the agent close a ticket without a reply', async () => {
  const recordBody = jest.fn();
  serveTicket();
  apiServer.use(
    http.post(CASE_PATH, async ({ request, response }) => {
      recordBody(await request.json());
      return response(200).json({ ...AGENT_CASE, claim_expires_at: null, history: [] });
    }),
  );
  serveCaseSanctions([]);
  renderScreen(<TicketReview agentCase={AGENT_CASE} />);

  fireEvent.press(await screen.findByRole('checkbox'));
  await pressButton(i18n.t('tickets.close'));

  await screen.findByText(i18n.t('tickets.closed'));
  expect(recordBody).toHaveBeenCalledWith(expect.objectContaining({ outcome: 'closed', body: '' }));
});

it("shows the agent the status of the user's withdrawal", async () => {
  serveTicket(undefined, {
    withdrawals: [{ ...TRANSACTION, status: 'processing', failure_reason: null }],
  });
  serveCaseSanctions([]);
  renderScreen(<TicketReview agentCase={AGENT_CASE} />);

  await pressButton(i18n.t('tickets.agent.showTransactions'));

  expect(screen.getByText(i18n.t('withdrawals.statuses.processing'))).toBeVisible();
});

it("shows the agent why the user's payment failed", async () => {
  serveTicket(undefined, {
    payments: [{ ...TRANSACTION, status: 'failed', failure_reason: 'declined' }],
  });
  serveCaseSanctions([]);
  renderScreen(<TicketReview agentCase={AGENT_CASE} />);

  await pressButton(i18n.t('tickets.agent.showTransactions'));

  expect(screen.getByText(i18n.t('payments.failures.declined'), { exact: false })).toBeVisible();
});

it('tells the agent that the user has no transactions', async () => {
  serveTicket();
  serveCaseSanctions([]);
  renderScreen(<TicketReview agentCase={AGENT_CASE} />);

  expect(await screen.findByText(i18n.t('tickets.agent.noTransactions'))).toBeVisible();
});
