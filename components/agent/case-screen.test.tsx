import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { invalidateResources } from '@/api/query-client';
import type { Schemas } from '@/api/types';
import { CaseScreen } from '@/components/agent/case-screen';
import { createAgentCase } from '@/dev/testing/agent';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';

const LEGAL_NAME = 'يوسف محمود الجندي';
const CASE_PATH = '/agent/cases/{case_id}';

function renderCase(
  allowed_actions: Schemas['Case']['allowed_actions'],
  overrides: Partial<Schemas['CaseDetail']> = {},
) {
  const agentCase = {
    ...createAgentCase({ queue: 'verification', allowed_actions }),
    claim_expires_at: null,
    history: [],
    ...overrides,
  };
  const onView = jest.fn();
  const onDecide = jest.fn();
  apiServer.use(
    http.get(CASE_PATH, ({ response }) => response(200).json(agentCase)),
    http.get(`${CASE_PATH}/verification`, ({ response }) => {
      onView();
      return response(200).json({ document_type: 'passport', legal_name: LEGAL_NAME, images: [] });
    }),
    http.post(`${CASE_PATH}/verification`, async ({ request, response }) => {
      onDecide(await request.json());
      return response(200).json(agentCase);
    }),
  );
  renderScreen(<CaseScreen caseId={agentCase.id} />);
  return { onView, onDecide };
}

async function pressText(text: string) {
  await fireEventAsync.press(await screen.findByText(text));
}

it('requests no private data before the case is claimed', async () => {
  const { onView } = renderCase(['claim']);

  await screen.findByText(i18n.t('agent.claim'));

  expect(onView).not.toHaveBeenCalled();
});

it('names the colleague who holds the case', async () => {
  renderCase([]);

  expect(await screen.findByText(i18n.t('agent.takenNotice', { name: 'ماجد' }))).toBeOnTheScreen();
});

it("says when a colleague's case can be taken over", async () => {
  const expiresAt = '2027-01-13T09:00:00Z';

  renderCase([], { claim_expires_at: expiresAt });

  const notice = i18n.t('agent.takeoverNotice', { time: formatDateTime(expiresAt) });
  expect(await screen.findByText(notice)).toBeOnTheScreen();
});

it.each([
  ['', 'agent.cancelledNotice'],
  ['approved', 'agent.closedNotice'],
] as const)('explains a case that closed with outcome "%s"', async (outcome, noticeKey) => {
  renderCase([], { closed_at: '2027-01-11T09:00:00Z', outcome });

  expect(await screen.findByText(i18n.t(noticeKey))).toBeOnTheScreen();
});

it('explains a claim that a colleague won', async () => {
  apiServer.use(
    http.post(`${CASE_PATH}/claim`, () => createErrorResponse(409, 'case_already_claimed')),
  );
  renderCase(['claim']);

  await pressText(i18n.t('agent.claim'));

  expect(await screen.findByText(i18n.t('agent.errors.case_already_claimed'))).toBeOnTheScreen();
});

it('does not repeat an audited view when the console refetches', async () => {
  const { onView } = renderCase(['decide', 'unclaim']);
  await screen.findByText(LEGAL_NAME);

  await act(() => invalidateResources(['agent']));

  expect(onView).toHaveBeenCalledTimes(1);
});

it('requires a reason for a rejection', async () => {
  renderCase(['decide', 'unclaim']);

  await pressText(i18n.t('agent.outcomes.rejected'));
  await pressText(i18n.t('agent.submitDecision'));

  expect(await screen.findByText(i18n.t('common.validation.required'))).toBeOnTheScreen();
});

it('sends a rejection with its suggested reason', async () => {
  const { onDecide } = renderCase(['decide', 'unclaim']);
  const reason = i18n.t('verification.review.reasons.expired');

  await pressText(i18n.t('agent.outcomes.rejected'));
  await pressText(reason);
  await pressText(i18n.t('agent.submitDecision'));
  await fireEventAsync.press(
    await screen.findByRole('button', { name: i18n.t('agent.confirmTitle') }),
  );

  await screen.findByText(i18n.t('agent.decided'));
  expect(onDecide).toHaveBeenCalledWith({ outcome: 'rejected', reason });
});
