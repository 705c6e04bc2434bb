import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { getAdapters } from '@/adapters/registry';
import { WithdrawScreen } from '@/components/wallet/withdraw-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { createPayoutMethod, createWithdrawal } from '@/dev/testing/wallet';
import { i18n } from '@/i18n';
import type { WithdrawalOptions } from '@/repositories/withdrawal-repository';

const PROGRESS_HREF = '/wallet/withdrawals/withdrawal-1';

function renderWithdrawScreen(blockers: WithdrawalOptions['blockers'] = []) {
  const requests: { key: string | null; amount: string }[] = [];
  apiServer.use(
    http.get('/withdrawals/options', ({ response }) =>
      response(200).json({
        currency: 'SAR',
        available_amount: '270.00',
        minimum_amount: '50.00',
        remaining_count: 3,
        payout_methods: [createPayoutMethod()],
        blockers,
      }),
    ),
    http.post('/withdrawals', async ({ request, response }) => {
      const { amount } = await request.json();
      requests.push({ key: request.headers.get('Idempotency-Key'), amount });
      return response(201).json(createWithdrawal());
    }),
  );
  renderScreen(<WithdrawScreen currency="SAR" />);
  return requests;
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function enterAmount(amount: string) {
  fireEvent.changeText(await screen.findByLabelText(i18n.t('withdrawals.amount')), amount);
  await pressButton(i18n.t('common.actions.continue'));
}

async function confirmAmount(amount: string) {
  await enterAmount(amount);
  await pressButton(i18n.t('withdrawals.confirm'));
}

function setDeviceResult(result: 'cancelled' | 'unavailable') {
  jest.mocked(getAdapters().deviceAuthentication.authenticateOwner).mockResolvedValue(result);
}

async function enterPassword() {
  fireEvent.changeText(await screen.findByLabelText(i18n.t('auth.fields.password')), 'password');
  await pressButton(i18n.t('auth.code.submit'));
}

it('sends the amount after the phone confirms its owner', async () => {
  const requests = renderWithdrawScreen();

  await confirmAmount('١٠٠');

  await waitFor(() => expect(getCurrentHref()).toBe(PROGRESS_HREF));
  expect(requests).toMatchObject([{ amount: '100.00' }]);
});

it.each([
  ['300', /أكبر من رصيدك المتاح/],
  ['49', /أقل مبلغ يمكن سحبه/],
])('refuses %s before asking for confirmation', async (amount, expectedMessage) => {
  renderWithdrawScreen();

  await enterAmount(amount);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("sends nothing when the phone's prompt is cancelled", async () => {
  const requests = renderWithdrawScreen();
  setDeviceResult('cancelled');

  await confirmAmount('100');

  await waitFor(() => expect(screen.queryByText(i18n.t('withdrawals.confirm'))).toBeNull());
  expect(requests).toEqual([]);
});

it('accepts the password on a phone without a screen lock', async () => {
  renderWithdrawScreen();
  setDeviceResult('unavailable');
  apiServer.use(http.post('/withdrawals/confirmation', ({ response }) => response(204).empty()));

  await confirmAmount('100');
  await enterPassword();

  await waitFor(() => expect(getCurrentHref()).toBe(PROGRESS_HREF));
});

it('sends nothing after a wrong password', async () => {
  const requests = renderWithdrawScreen();
  setDeviceResult('unavailable');
  apiServer.use(
    http.post('/withdrawals/confirmation', () => createErrorResponse(400, 'wrong_password')),
  );

  await confirmAmount('100');
  await enterPassword();

  await screen.findByText(i18n.t('auth.errors.wrong_password'));
  expect(requests).toEqual([]);
});

it('retries a lost request with the same idempotency key', async () => {
  const requests = renderWithdrawScreen();
  let lostKey: string | null = null;
  apiServer.use(
    http.post(
      '/withdrawals',
      ({ request, response }) => {
        lostKey = request.headers.get('Idempotency-Key');
        return response.untyped(HttpResponse.error());
      },
      { once: true },
    ),
  );
  await confirmAmount('100');
  await screen.findByText(i18n.t('common.errors.network_unreachable'));

  await pressButton(i18n.t('withdrawals.confirm'));

  await waitFor(() => expect(getCurrentHref()).toBe(PROGRESS_HREF));
  expect(requests).toMatchObject([{ key: lostKey }]);
});

it('leads an unverified user to verification', async () => {
  renderWithdrawScreen(['identity_unverified']);

  await userEvent.press(
    await screen.findByText(i18n.t('withdrawals.blockers.identity_unverified.title')),
  );

  expect(getCurrentHref()).toBe('/settings/verification');
});

it('leads a user without a payout method directly to its form', async () => {
  renderWithdrawScreen(['no_payout_method']);

  await pressButton(new RegExp(i18n.t('withdrawals.blockers.no_payout_method.title')));

  expect(getCurrentHref()).toBe('/wallet/payout-methods/new');
});
