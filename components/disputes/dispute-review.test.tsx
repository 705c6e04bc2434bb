import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DisputeReview } from '@/components/disputes/dispute-review';
import { createAgentCase } from '@/dev/testing/agent';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { createDispute, createSettlement } from '@/dev/testing/disputes';
import { renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';
import type { CaseFile, Dispute } from '@/repositories/dispute-repository';

const PATH = '/agent/cases/{case_id}/dispute';

function renderReview(allowed_actions: Dispute['allowed_actions'] = ['add_message', 'rule']) {
  const caseFile: CaseFile = {
    ...createDispute({ allowed_actions }),
    week: null,
    previews: Array.from({ length: 101 }, (_, percent) => createSettlement(percent)),
    contract: {
      started_at: null,
      commission_rate: '0.1000',
      hourly_rate: null,
      weekly_limit_hours: null,
      job_description: 'هوية بصرية لمقهى.',
      cover_letter: '',
      milestones: [],
    },
  };
  const agentCase = createAgentCase({ queue: 'dispute' });
  const onPost = jest.fn();
  apiServer.use(
    http.get(PATH, ({ response }) => response(200).json(caseFile)),
    http.post(PATH, async ({ request, response }) => {
      onPost(await request.json(), request.headers.has('Idempotency-Key'));
      return response(200).json({ ...agentCase, history: [] });
    }),
    http.post(`${PATH}/messages`, async ({ request, response }) => {
      onPost(await request.json());
      return response(204).empty();
    }),
  );
  renderScreen(<DisputeReview agentCase={agentCase} />);
  return onPost;
}

async function selectOutcome(outcome: 'release' | 'refund' | 'split') {
  fireEvent.press(await screen.findByText(i18n.t(`disputes.outcomes.${outcome}`)));
}

async function writeRuling() {
  await selectOutcome('refund');
  fireEvent.changeText(await screen.findByLabelText(i18n.t('agent.reason')), 'حسب الأدلة');
}

async function writeMessage() {
  await pressButton(i18n.t('disputes.case.writeMessage'));
  fireEvent.changeText(screen.getByLabelText(i18n.t('disputes.case.message')), 'أرفقا الملفات');
}

async function cancelRulingConfirmation() {
  await writeRuling();
  await pressButton(i18n.t('agent.submitDecision'));
  await pressButton(i18n.t('common.actions.cancel'));
}

async function writeRulingAndMessage() {
  await writeRuling();
  await writeMessage();
}

it('offers no ruling while the reply is pending', async () => {
  renderReview(['add_message']);

  await screen.findByText(i18n.t('disputes.case.writeMessage'));

  expect(screen.queryByText(i18n.t('agent.submitDecision'))).toBeNull();
});

it('previews the amounts of the selected share', async () => {
  renderReview();
  await selectOutcome('split');

  await pressButton(i18n.t('disputes.case.increase'));

  expect(screen.getByTestId('settlement-net')).toHaveTextContent(/137\.70/);
});

it.each([
  ['release', 100],
  ['refund', 0],
  ['split', 50],
] as const)('sends %s as %d percent with an idempotency key', async (outcome, percent) => {
  const onPost = renderReview();
  await selectOutcome(outcome);
  fireEvent.changeText(await screen.findByLabelText(i18n.t('agent.reason')), 'حسب الأدلة');

  await pressButton(i18n.t('agent.submitDecision'));
  await pressButton(i18n.t('agent.confirmTitle'));

  await screen.findByText(i18n.t('agent.decided'));
  expect(onPost).toHaveBeenCalledWith(
    { percent_to_freelancer: percent, ruling: 'حسب الأدلة', expected_message_count: 1 },
    true,
  );
});

it('reloads the case file when a statement arrived before the ruling', async () => {
  renderReview();
  await writeRuling();
  const onReload = jest.fn(() => undefined);
  apiServer.use(
    http.get(PATH, onReload),
    http.post(PATH, () => createErrorResponse(409, 'dispute_changed')),
  );

  await pressButton(i18n.t('agent.submitDecision'));
  await pressButton(i18n.t('agent.confirmTitle'));

  await screen.findByText(i18n.t('disputes.errors.dispute_changed'));
  expect(onReload).toHaveBeenCalledTimes(1);
});

it('sends a message to both parties', async () => {
  const onPost = renderReview();
  await writeMessage();

  await pressButton(i18n.t('disputes.case.sendMessage'));

  await screen.findByText(i18n.t('disputes.case.messageSent'));
  expect(onPost).toHaveBeenCalledWith({ text: 'أرفقا الملفات' });
});

it.each([
  ['a message', writeMessage],
  ['a ruling whose confirmation was cancelled', cancelRulingConfirmation],
  ['a ruling and a message', writeRulingAndMessage],
])('asks once before discarding %s', async (_, writeDraft) => {
  renderReview();
  await writeDraft();

  await act(async () => router.replace('/queues'));

  expect(await screen.findAllByText(i18n.t('common.form.discardBody'))).toHaveLength(1);
});
