import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns';

import { QueuesScreen } from '@/components/agent/queues-screen';
import { apiServer, createPageResponse, http } from '@/dev/testing/api-server';
import { renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';
import type { AgentCase } from '@/repositories/agent-repository';

const TICKET_CASE: AgentCase = {
  id: 'case-1',
  queue: 'ticket',
  subject_id: 'ticket-1',
  requester: { id: 'user-2', name: 'يوسف', country: 'EG', avatar_url: '', is_verified: false },
  counterparty: null,
  agent_name: null,
  created_at: subHours(new Date(), 45 * 24).toISOString(),
  closed_at: null,
  outcome: '',
  allowed_actions: ['claim'],
};

beforeEach(() => {
  apiServer.use(
    http.get('/agent/queues', ({ response }) =>
      response(200).json([
        { queue: 'verification', open_count: 0 },
        { queue: 'ticket', open_count: 1 },
      ]),
    ),
    http.get('/agent/cases', ({ query }) =>
      createPageResponse(query.get('queue') === 'ticket' ? [TICKET_CASE] : []),
    ),
  );
});

it('opens on the first queue that has a case', async () => {
  renderScreen(<QueuesScreen />);

  expect(await screen.findByText(TICKET_CASE.requester.name)).toBeOnTheScreen();
});

it('shows the age of an old case in days', async () => {
  renderScreen(<QueuesScreen />);

  expect(await screen.findByText(i18n.t('common.time.daysAgo', { count: 45 }))).toBeOnTheScreen();
});
