import { screen, userEvent } from '@testing-library/react-native';

import { DeleteAccountScreen } from '@/components/privacy/delete-account-screen';
import { DeletionNotice } from '@/components/privacy/deletion-notice';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { i18n } from '@/i18n';
import type { DeletionBlocker, DeletionStatus } from '@/repositories/privacy-repository';

const DUE_AT = '2027-01-17T12:00:00Z';
const BALANCE: DeletionBlocker = {
  kind: 'balance',
  link: '/wallet/withdraw?currency=SAR',
  currency: 'SAR',
  amount: '270.00',
  job_title: '',
  clears_at: null,
};

function renderDeletion(overrides: Partial<DeletionStatus> = {}) {
  const status: DeletionStatus = { grace_period_days: 7, due_at: null, blockers: [], ...overrides };
  apiServer.use(
    http.get('/me/deletion', ({ response }) => response(200).json(status)),
    http.post('/me/deletion', ({ response }) => {
      status.due_at = DUE_AT;
      return response(200).json(status);
    }),
    http.delete('/me/deletion', ({ response }) => {
      status.due_at = null;
      return response(200).json(status);
    }),
  );
  renderScreen(<DeleteAccountScreen />);
}

async function submitRequest() {
  await pressButton(i18n.t('privacy.deletion.submit'));
  await userEvent.paste(await screen.findByLabelText('كلمة المرور'), 'secret-2027');
  await pressButton(i18n.t('auth.code.submit'));
}

it('states the consequence and the grace period before the request', async () => {
  renderDeletion();

  expect(await screen.findByText(/نحذف حسابك بعد 7 أيام/)).toBeOnTheScreen();
});

it('shows the date once the password confirms the request', async () => {
  renderDeletion();

  await submitRequest();

  expect(await screen.findByText(/سيُحذف حسابك في 17 يناير/)).toBeOnTheScreen();
});

it('shows why a request was refused', async () => {
  renderDeletion();
  apiServer.use(http.post('/me/deletion', () => createErrorResponse(429, 'throttled')));

  await submitRequest();

  expect(await screen.findByText(i18n.t('common.errors.throttled'))).toBeOnTheScreen();
});

it('shows no deletion date while a blocker exists', async () => {
  renderDeletion({ due_at: DUE_AT, blockers: [BALANCE] });

  expect(await screen.findByText(i18n.t('privacy.deletion.waitingTitle'))).toBeOnTheScreen();
});

it('opens the screen that settles a blocker', async () => {
  renderDeletion({ due_at: DUE_AT, blockers: [BALANCE] });

  await pressButton(/رصيد لم يُسحب/);

  expect(getCurrentHref()).toBe(BALANCE.link);
});

it('offers the request again after a cancellation', async () => {
  renderDeletion({ due_at: DUE_AT });

  await pressButton(i18n.t('privacy.deletion.cancel'));

  expect(await screen.findByText(i18n.t('privacy.deletion.submit'))).toBeOnTheScreen();
});

describe('DeletionNotice', () => {
  it('leads to the pending request', async () => {
    renderScreen(<DeletionNotice />, { user: createUser({ deletion_requested_at: DUE_AT }) });

    await pressButton(/طلبت حذف حسابك/);

    expect(getCurrentHref()).toBe('/settings/delete-account');
  });

  it('is absent without a request', () => {
    renderScreen(<DeletionNotice />);

    expect(screen.queryByText(i18n.t('privacy.deletion.notice.title'))).toBeNull();
  });
});
