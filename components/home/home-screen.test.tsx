import { fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { HomeScreen } from '@/components/home/home-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { createBalance } from '@/dev/testing/wallet';
import { i18n } from '@/i18n';
import type { Dashboard } from '@/repositories/dashboard-repository';
import type { WalletBalance } from '@/repositories/wallet-repository';

const EARNINGS = {
  currency: 'SAR',
  total: '1170.00',
  months: [
    { month: '2026-12-01', amount: '900.00' },
    { month: '2027-01-01', amount: '270.00' },
  ],
};

function serveDashboard(overrides: Partial<Dashboard> = {}) {
  const dashboard = {
    has_started: true,
    waiting_items: [],
    active_contract_count: 3,
    escrow_totals: [],
    pending_approval_count: 0,
    open_job_count: 0,
    sent_proposal_count: 12,
    has_only_rejected_payout_methods: false,
    ...overrides,
  };
  apiServer.use(http.get('/dashboard', () => HttpResponse.json(dashboard)));
}

function serveBalances(...balances: WalletBalance[]) {
  apiServer.use(http.get('/wallet', () => HttpResponse.json({ balances })));
}

beforeEach(() => {
  serveBalances(createBalance({ available: '4320.00' }));
  apiServer.use(
    http.get('/notifications/unread-count', () => HttpResponse.json({ count: 0 })),
    http.get('/dashboard/earnings', () => HttpResponse.json([EARNINGS])),
  );
});

it('shows a new account how to start', async () => {
  serveDashboard({ has_started: false });

  renderScreen(<HomeScreen />);

  expect(await screen.findByText(i18n.t('home.start.freelancer.title'))).toBeOnTheScreen();
});

it('opens the verification of an unverified email', async () => {
  serveDashboard();
  renderScreen(<HomeScreen />, { user: createUser({ has_unverified_email: true }) });

  fireEvent.press(await screen.findByText(i18n.t('account.emailVerification.title')));

  expect(getCurrentHref()).toBe('/verify-email');
});

it.each([
  ['wallet.withdrawShort', '/wallet/withdraw?currency=EGP'],
  ['wallet.title', '/wallet?currency=EGP'],
] as const)('opens %s in the currency that has funds', async (labelKey, expectedHref) => {
  serveDashboard();
  serveBalances(createBalance({ available: '0.00' }), createBalance({ currency: 'EGP' }));
  renderScreen(<HomeScreen />);

  fireEvent.press(await screen.findByText(i18n.t(labelKey)));

  expect(getCurrentHref()).toBe(expectedHref);
});

it.each([
  ['an employer', 'employer', true],
  ['a new account', 'freelancer', false],
] as const)('shows %s only the balances that have funds', async (_, role, hasStarted) => {
  serveDashboard({ has_started: hasStarted });
  serveBalances(createBalance({ available: '0.00' }), createBalance({ currency: 'EGP' }));

  renderScreen(<HomeScreen />, { user: createUser({ active_role: role }) });

  expect(await screen.findAllByText(i18n.t('home.walletBalance'))).toHaveLength(1);
  expect(screen.getByText(/270.*ج\.م/)).toBeOnTheScreen();
});

it('opens a waiting item at its link', async () => {
  const item = {
    kind: 'revise_work',
    link: '/contracts/1',
    subject: 'الشعار',
    person_name: '',
    count: 0,
  };
  serveDashboard({ waiting_items: [item] });
  renderScreen(<HomeScreen />);

  fireEvent.press(await screen.findByText(i18n.t('home.waiting.kinds.revise_work')));

  expect(getCurrentHref()).toBe('/contracts/1');
});

it('links a rejected payout method to the list of methods', async () => {
  serveDashboard({ has_only_rejected_payout_methods: true });
  renderScreen(<HomeScreen />);

  fireEvent.press(await screen.findByText(i18n.t('home.rejectedPayoutMethod')));

  expect(getCurrentHref()).toBe('/wallet/payout-methods');
});

it("shows a month's earnings when its bar is pressed", async () => {
  serveDashboard();
  renderScreen(<HomeScreen />);

  fireEvent.press(await screen.findByRole('button', { name: /ديسمبر: .*900/ }));

  expect(screen.getByText('أرباح ديسمبر')).toBeOnTheScreen();
  expect(screen.getByText(/900/)).toBeOnTheScreen();
});

it("shows an employer's escrow per currency", async () => {
  serveDashboard({
    escrow_totals: [
      { currency: 'SAR', amount: '270.00' },
      { currency: 'EGP', amount: '900.00' },
    ],
  });

  renderScreen(<HomeScreen />, { user: createUser({ active_role: 'employer' }) });

  expect(await screen.findByText(/270.*ر\.س/)).toBeOnTheScreen();
  expect(screen.getByText(/900.*ج\.م/)).toBeOnTheScreen();
});

it('offers a retry when the dashboard fails to load', async () => {
  apiServer.use(http.get('/dashboard', () => createErrorResponse(500, 'error')));

  renderScreen(<HomeScreen />);

  expect(
    await screen.findByRole('button', { name: i18n.t('common.actions.retry') }),
  ).toBeOnTheScreen();
});
