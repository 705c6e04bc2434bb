import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { ContractScreen } from '@/components/contracts/contract-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import {
  createAmendment,
  createContract,
  createMilestone,
  serveContract,
} from '@/dev/testing/contracts';
import { pressButton } from '@/dev/testing/controls';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import type { Contract } from '@/repositories/contract-repository';

const IN_REVIEW: Partial<Contract> = {
  role: 'employer',
  milestones: [
    createMilestone({ status: 'submitted', allowed_actions: ['approve', 'request_changes'] }),
  ],
};

function renderContract(overrides: Partial<Contract> = {}) {
  serveContract(overrides);
  renderScreen(<ContractScreen contractId="contract-1" />);
}

it('offers no action that the server does not allow', async () => {
  renderContract();

  await screen.findByText('المراحل');

  expect(screen.queryByRole('button', { name: /تسليم العمل|اعتماد ودفع|خيارات مرحلة/ })).toBeNull();
});

it('states the amount and the consequence before approval', async () => {
  renderContract(IN_REVIEW);

  await pressButton('اعتماد ودفع');

  expect(screen.getByText(/300.*من الضمان إلى سلمى عادل.*لا يمكنك/)).toBeVisible();
});

it('retries an unanswered approval with the same idempotency key', async () => {
  const keys: (string | null)[] = [];
  apiServer.use(
    http.post('/milestones/{milestone_id}/approve', ({ request, response }) => {
      keys.push(request.headers.get('Idempotency-Key'));
      return keys.length === 1
        ? response.untyped(HttpResponse.error())
        : response(200).json(createContract());
    }),
  );
  renderContract(IN_REVIEW);
  await pressButton('اعتماد ودفع');
  await pressButton(/^ادفع/);
  await screen.findByText(/تعذّر الاتصال/);

  await pressButton(/^ادفع/);

  await screen.findByText('اعتُمد العمل ودُفعت المرحلة');
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('shows the new state after a conflict with a concurrent action', async () => {
  apiServer.use(
    http.post('/milestones/{milestone_id}/approve', () => {
      serveContract({ role: 'employer', milestones: [createMilestone({ is_frozen: true })] });
      return createErrorResponse(409, 'action_not_allowed');
    }),
  );
  renderContract(IN_REVIEW);
  await pressButton('اعتماد ودفع');

  await pressButton(/^ادفع/);

  expect(await screen.findByText(/المبلغ مجمّد/)).toBeVisible();
});

it('disables approval offline', async () => {
  renderContract(IN_REVIEW);
  const button = await screen.findByRole('button', { name: 'اعتماد ودفع' });

  act(() => onlineManager.setOnline(false));

  expect(button).toBeDisabled();
});

it('opens the submission form for the funded milestone', async () => {
  renderContract({ milestones: [createMilestone({ allowed_actions: ['submit'] })] });

  await pressButton('تسليم العمل');

  expect(getCurrentHref()).toMatch(/^\/contracts\/.+\/submit\?.*milestoneId=milestone-1/);
});

it('leads from an unpaid contract to its proposal', async () => {
  renderContract({ role: 'employer', status: 'awaiting_payment' });

  await pressButton('افتح العرض');

  expect(getCurrentHref()).toBe('/proposals/proposal-1');
});

it('asks for the refund confirmation when a cancellation is accepted', async () => {
  const amendment = createAmendment({
    kind: 'cancel_milestone',
    allowed_actions: ['refund', 'decline'],
  });
  renderContract({ amendments: [amendment] });

  await pressButton('موافقة');

  expect(screen.getByText(/300.*ولن تتقاضى شيئًا/)).toBeVisible();
});

it.each([
  ['decline', 'رفض', 'رُفض الطلب'],
  ['retract', 'سحب الطلب', 'سُحب الطلب'],
] as const)('sends %s for an amendment', async (action, label, expectedToast) => {
  apiServer.use(
    http.post(`/amendments/{amendment_id}/${action}`, () => HttpResponse.json(createContract())),
  );
  renderContract({ amendments: [createAmendment({ allowed_actions: [action] })] });

  await pressButton(label);

  expect(await screen.findByText(expectedToast)).toBeVisible();
});

it("shows the not-found state for another user's contract", async () => {
  apiServer.use(http.get('/contracts/{contract_id}', () => createErrorResponse(404, 'not_found')));

  renderScreen(<ContractScreen contractId="contract-1" />);

  expect(await screen.findByRole('button', { name: 'رجوع' })).toBeVisible();
});
