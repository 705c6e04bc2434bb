import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { getAdapters } from '@/adapters/registry';
import { PaymentSheet } from '@/components/payments/payment-sheet';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { serveContract } from '@/dev/testing/contracts';
import { createCheckout, createPayment } from '@/dev/testing/payments';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';
import type { Checkout, Payment } from '@/repositories/payment-repository';

const { t } = i18n;
const HIRE_TARGET = { proposalId: 'proposal-1', proposalVersion: 2 };
const ACTION_URL = 'https://gateway.test/action';
const DECLINED = createPayment({ status: 'failed', failure_reason: 'declined' });
const CONFIRMING = createPayment({ status: 'initiated' });
const ACTION_REQUIRED = createPayment({ status: 'initiated', action_url: ACTION_URL });

function renderHire(checkout: Partial<Checkout> = {}) {
  apiServer.use(
    http.get('/proposals/{id}/checkout', () => HttpResponse.json(createCheckout(checkout))),
  );
  serveContract();
  renderScreen(<PaymentSheet target={HIRE_TARGET} onClose={jest.fn()} />);
}

/** Answers each hire request with the next reply, and returns the requests received. */
function serveHire(...replies: (Payment | Response)[]) {
  const requests: { key: string | null; body: unknown }[] = [];
  apiServer.use(
    http.post('/proposals/{id}/hire', async ({ request, response }) => {
      const reply = replies[requests.length];
      requests.push({ key: request.headers.get('Idempotency-Key'), body: await request.json() });
      return response.untyped(reply instanceof Response ? reply : HttpResponse.json(reply));
    }),
  );
  return requests;
}

function serveStatus(payment: Payment) {
  apiServer.use(http.post('/payments/{id}/check', () => HttpResponse.json(payment)));
}

async function pressIdleButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, busy: false }));
}

async function payByCard() {
  await pressIdleButton(t('payments.actions.enterCard'));
  fireEvent.changeText(screen.getByLabelText(t('payments.card.number')), '٤٢٠١٣٢٠١١١١١١٠١٠');
  fireEvent.changeText(screen.getByLabelText(t('payments.card.expiry')), '1239');
  fireEvent.changeText(screen.getByLabelText(t('payments.card.securityCode')), '١٢٣');
  fireEvent.changeText(screen.getByLabelText(t('payments.card.holderName')), 'Noura');
  await pressIdleButton(t('payments.actions.hire'));
}

describe('checkout', () => {
  it('shows the total', async () => {
    renderHire();

    expect(await screen.findByText(/307\.50/)).toBeOnTheScreen();
  });

  it('shows the auto-release rule', async () => {
    renderHire();

    expect(await screen.findByText(t('payments.fixedRule', { count: 14 }))).toBeOnTheScreen();
  });

  it('describes an hourly hire by its week', async () => {
    renderHire({ milestone_title: null, weekly_limit_hours: 10 });

    expect(await screen.findByText(t('payments.titles.firstWeek'))).toBeOnTheScreen();
    expect(screen.getByText(t('payments.weekHours', { count: 10 }))).toBeOnTheScreen();
  });

  it('offers only the methods that the currency and the phone support', async () => {
    getAdapters().paymentBrowser.supportsApplePay = false;

    renderHire({ currency: 'EGP', methods: ['applepay', 'card'] });

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/Mastercard/);
    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });

  it('disables payment offline and says why', async () => {
    renderHire();
    await screen.findByText(/307\.50/);

    act(() => onlineManager.setOnline(false));

    expect(screen.getByRole('button', { name: t('payments.actions.enterCard') })).toBeDisabled();
    expect(screen.getByText(t('common.states.offlineAction'))).toBeOnTheScreen();
  });

  it('explains a proposal that was edited', async () => {
    apiServer.use(
      http.get('/proposals/{id}/checkout', () => createErrorResponse(409, 'proposal_changed')),
    );

    renderScreen(<PaymentSheet target={HIRE_TARGET} onClose={jest.fn()} />);

    expect(await screen.findByText(t('payments.errors.proposal_changed'))).toBeOnTheScreen();
  });
});

describe('card payment', () => {
  it('sends the card with the total and proposal version that were shown', async () => {
    const requests = serveHire(createPayment());
    renderHire();

    await payByCard();

    await screen.findByText(t('payments.success.hire'));
    const number = '4201\u00a03201\u00a01111\u00a01010';
    expect(requests[0]?.body).toEqual({
      method: 'mada',
      expected_total: '307.50',
      proposal_version: 2,
      card: { number, expiry: '12/39', security_code: '123', holder_name: 'Noura' },
    });
  });

  it('opens the contract from the success state', async () => {
    serveHire(createPayment());
    renderHire();
    await payByCard();

    await pressIdleButton(t('payments.actions.viewContract'));

    expect(getCurrentHref()).toBe('/contracts/contract-1');
  });

  it('requires every card field', async () => {
    renderHire();
    await pressIdleButton(t('payments.actions.enterCard'));

    await pressIdleButton(t('payments.actions.hire'));

    expect(await screen.findAllByText(t('common.validation.required'))).toHaveLength(4);
  });

  it("shows the server's error for a card field", async () => {
    serveHire(createErrorResponse(400, 'card_expired', { attr: 'card.expiry' }));
    renderHire();

    await payByCard();

    expect(await screen.findByText(t('payments.errors.card_expired'))).toBeOnTheScreen();
  });

  it('keeps the card after a decline', async () => {
    serveHire(DECLINED);
    renderHire();

    await payByCard();

    expect(await screen.findByText(t('payments.failures.declined'))).toBeOnTheScreen();
    expect(screen.getByLabelText(t('payments.card.expiry'))).toHaveDisplayValue('12/39');
  });

  it('drops an earlier decline when the next outcome is unknown', async () => {
    serveHire(DECLINED, HttpResponse.error());
    renderHire();
    await payByCard();
    await screen.findByText(t('payments.failures.declined'));

    await pressIdleButton(t('payments.actions.hire'));

    await screen.findByText(t('common.errors.network_unreachable'));
    expect(screen.queryByText(t('payments.failures.declined'))).toBeNull();
  });

  it.each([
    ['reuses', 'a lost reply', HttpResponse.error(), 'common.errors.network_unreachable', 1],
    ['replaces', 'a decline', DECLINED, 'payments.failures.declined', 2],
  ] as const)(
    '%s the Idempotency-Key after %s',
    async (_verb, _cause, reply, message, keyCount) => {
      const requests = serveHire(reply, createPayment({ id: 'payment-2' }));
      renderHire();
      await payByCard();
      await screen.findByText(t(message));

      await pressIdleButton(t('payments.actions.hire'));

      await screen.findByText(t('payments.success.hire'));
      expect(new Set(requests.map(({ key }) => key)).size).toBe(keyCount);
    },
  );
});

describe('pending payment', () => {
  it('confirms a timed-out payment by status check', async () => {
    serveHire(CONFIRMING);
    serveStatus(createPayment());
    renderHire();

    await payByCard();

    expect(await screen.findByText(t('payments.confirming.title'))).toBeOnTheScreen();
    expect(await screen.findByText(t('payments.success.hire'))).toBeOnTheScreen();
  });

  it('opens the Apple Pay page and closes it once the payment settles', async () => {
    serveHire(ACTION_REQUIRED);
    serveStatus(createPayment());
    renderHire();
    fireEvent.press(await screen.findByRole('radio', { name: /Apple Pay/ }));

    await pressIdleButton(t('payments.actions.hire'));

    const { openPage, closePage } = getAdapters().paymentBrowser;
    await waitFor(() => expect(closePage).toHaveBeenCalled());
    expect(openPage).toHaveBeenCalledWith(ACTION_URL);
  });

  it('resumes a payment in flight instead of offering another', async () => {
    serveStatus(CONFIRMING);

    renderHire({ payment_in_flight: CONFIRMING });

    expect(await screen.findByText(t('payments.confirming.title'))).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('names the freelancer of a resumed payment', async () => {
    serveStatus(CONFIRMING);

    renderHire({ payment_in_flight: CONFIRMING });

    expect(await screen.findByText(/سلمى عادل/)).toBeOnTheScreen();
  });

  it('returns to the methods after the required action is cancelled', async () => {
    const cancelled = createPayment({ status: 'failed', failure_reason: 'cancelled' });
    serveStatus(ACTION_REQUIRED);
    apiServer.use(http.post('/payments/{id}/cancel', () => HttpResponse.json(cancelled)));
    renderHire({ payment_in_flight: ACTION_REQUIRED });

    await pressIdleButton(t('payments.actions.cancelPayment'));

    expect(await screen.findByText(t('payments.failures.cancelled'))).toBeOnTheScreen();
    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });
});
