import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns';
import { Link } from 'expo-router';

import { queryClient } from '@/api/query-client';
import { QueuesScreen } from '@/components/agent/queues-screen';
import { createAgentCase } from '@/dev/testing/agent';
import { apiServer, createErrorResponse, createPageResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { i18n } from '@/i18n';

const AGENT = createUser({ is_agent: true });
const TAKEN_CASE = createAgentCase({ id: 'case-1', allowed_actions: [] });
const OPEN_CASE = createAgentCase({
  id: 'case-2',
  requester: { ...TAKEN_CASE.requester, name: 'دينا' },
  agent_name: null,
  created_at: subHours(new Date(), 45 * 24).toISOString(),
  allowed_actions: ['claim'],
});
const UNANSWERED_CASE = createAgentCase({
  id: 'case-3',
  queue: 'dispute',
  reply_due_at: '2027-01-15T09:00:00Z',
  allowed_actions: ['claim'],
});

function serveQueues() {
  apiServer.use(
    http.get('/agent/queues', ({ response }) =>
      response(200).json([
        { queue: 'verification', open_count: 0, claimed_count: 0 },
        { queue: 'ticket', open_count: 2, claimed_count: 0 },
        { queue: 'report', open_count: 3, claimed_count: 1 },
      ]),
    ),
    http.get('/agent/cases', ({ query }) =>
      createPageResponse(query.get('queue') === 'ticket' ? [TAKEN_CASE, OPEN_CASE] : []),
    ),
  );
}

beforeEach(serveQueues);

it('opens on the first queue that has a case', async () => {
  renderScreen(<QueuesScreen />, { user: AGENT });

  expect(await screen.findByText(OPEN_CASE.requester.name)).toBeOnTheScreen();
});

it('claims and opens the oldest case that no agent holds', async () => {
  const onClaim = jest.fn();
  apiServer.use(
    http.post('/agent/cases/{case_id}/claim', ({ params, response }) => {
      onClaim(params.case_id);
      return response(200).json({ ...OPEN_CASE, claim_expires_at: null, history: [] });
    }),
  );
  renderScreen(<QueuesScreen />, { user: AGENT });

  await pressButton(i18n.t('agent.claimOldest'));

  await waitFor(() => expect(getCurrentHref()).toBe('/agent/cases/case-2'));
  expect(onClaim).toHaveBeenCalledWith('case-2');
});

it('marks a dispute that awaits a reply', async () => {
  apiServer.use(http.get('/agent/cases', () => createPageResponse([UNANSWERED_CASE])));
  renderScreen(<QueuesScreen />, { user: AGENT });

  expect(await screen.findByText(i18n.t('agent.replyPending'))).toBeOnTheScreen();
});

it('skips a dispute that awaits a reply when it claims the oldest case', async () => {
  apiServer.use(
    http.get('/agent/cases', () => createPageResponse([UNANSWERED_CASE, OPEN_CASE])),
    http.post('/agent/cases/{case_id}/claim', ({ response }) =>
      response(200).json({ ...OPEN_CASE, claim_expires_at: null, history: [] }),
    ),
  );
  renderScreen(<QueuesScreen />, { user: AGENT });

  await pressButton(i18n.t('agent.claimOldest'));

  await waitFor(() => expect(getCurrentHref()).toBe(`/agent/cases/${OPEN_CASE.id}`));
});

it('reloads the queue counts too on a retry', async () => {
  apiServer.use(
    http.get('/agent/queues', () => createErrorResponse(400, 'error')),
    http.get('/agent/cases', () => createErrorResponse(500, 'error')),
  );
  renderScreen(<QueuesScreen />, { user: AGENT });
  await screen.findByText(i18n.t('common.states.errorTitle'));
  serveQueues();

  await pressButton(i18n.t('common.actions.retry'));

  expect(await screen.findByText(`${i18n.t('agent.queues.ticket')} (2)`)).toBeOnTheScreen();
});

it('shows the age of an old case in days', async () => {
  renderScreen(<QueuesScreen />, { user: AGENT });

  expect(await screen.findByText(i18n.t('common.time.daysAgo', { count: 45 }))).toBeOnTheScreen();
});

it("counts the agent's own cases on a queue that is not selected", async () => {
  renderScreen(<QueuesScreen />, { user: AGENT });

  const counts = { name: i18n.t('agent.queues.report'), total: 3, claimed: 1 };
  expect(await screen.findByText(i18n.t('agent.queueLabelWithClaims', counts))).toBeOnTheScreen();
});

it('invalidates the current user when the role was revoked', async () => {
  queryClient.setQueryData(['me'], AGENT);
  apiServer.use(http.get('/agent/cases', () => createErrorResponse(403, 'permission_denied')));

  renderScreen(<QueuesScreen />, { user: AGENT });

  await waitFor(() => expect(queryClient.getQueryState(['me'])?.isInvalidated).toBe(true));
});

it('redirects a user who is not an agent to Home', async () => {
  renderScreen(<Link href="/queues">Home</Link>, { routes: { queues: QueuesScreen } });

  await fireEventAsync.press(await screen.findByText('Home'));

  await waitFor(() => expect(getCurrentHref()).toBe('/'));
  expect(screen.queryByText(i18n.t('common.tabs.queues'))).toBeNull();
});
