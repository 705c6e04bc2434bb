import { screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns';

import { QueuesScreen } from '@/components/agent/queues-screen';
import { createAgentCase } from '@/dev/testing/agent';
import { apiServer, createErrorResponse, createPageResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';

const TAKEN_CASE = createAgentCase({ id: 'case-1', allowed_actions: [] });
const OPEN_CASE = createAgentCase({
  id: 'case-2',
  requester: { ...TAKEN_CASE.requester, name: 'دينا' },
  agent_name: null,
  created_at: subHours(new Date(), 45 * 24).toISOString(),
  allowed_actions: ['claim'],
});

function serveQueues() {
  apiServer.use(
    http.get('/agent/queues', ({ response }) =>
      response(200).json([
        { queue: 'verification', open_count: 0 },
        { queue: 'ticket', open_count: 2 },
      ]),
    ),
    http.get('/agent/cases', ({ query }) =>
      createPageResponse(query.get('queue') === 'ticket' ? [TAKEN_CASE, OPEN_CASE] : []),
    ),
  );
}

beforeEach(serveQueues);

it('opens on the first queue that has a case', async () => {
  renderScreen(<QueuesScreen />);

  expect(await screen.findByText(OPEN_CASE.requester.name)).toBeOnTheScreen();
});

it('claims and opens the oldest case that no agent holds', async () => {
  const onClaim = jest.fn();
  apiServer.use(
    http.post('/agent/cases/{case_id}/claim', ({ params, response }) => {
      onClaim(params.case_id);
      return response(200).json({ ...OPEN_CASE, history: [] });
    }),
  );
  renderScreen(<QueuesScreen />);

  await pressButton(i18n.t('agent.claimOldest'));

  await waitFor(() => expect(getCurrentHref()).toBe('/agent/cases/case-2'));
  expect(onClaim).toHaveBeenCalledWith('case-2');
});

it('reloads the queue counts too on a retry', async () => {
  apiServer.use(
    http.get('/agent/queues', () => createErrorResponse(400, 'error')),
    http.get('/agent/cases', () => createErrorResponse(500, 'error')),
  );
  renderScreen(<QueuesScreen />);
  await screen.findByText(i18n.t('common.states.errorTitle'));
  serveQueues();

  await pressButton(i18n.t('common.actions.retry'));

  expect(await screen.findByText(`${i18n.t('agent.queues.ticket')} (2)`)).toBeOnTheScreen();
});

it('shows the age of an old case in days', async () => {
  renderScreen(<QueuesScreen />);

  expect(await screen.findByText(i18n.t('common.time.daysAgo', { count: 45 }))).toBeOnTheScreen();
});
