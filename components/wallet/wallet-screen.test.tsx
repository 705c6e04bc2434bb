import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { WalletScreen } from '@/components/wallet/wallet-screen';
import { apiServer, createErrorResponse, createPageResponse, http } from '@/dev/testing/api-server';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { createBalance, createWalletEntry, createWithdrawal } from '@/dev/testing/wallet';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { formatMoney } from '@/i18n/money';

function renderWallet({ balances = [createBalance()], entries = [createWalletEntry()] } = {}) {
  apiServer.use(
    http.get('/wallet', ({ response }) => response(200).json({ balances })),
    http.get('/wallet/entries', () => createPageResponse(entries)),
  );
  renderScreen(<WalletScreen />);
}

it('shows the date on which a pending entry clears', async () => {
  renderWallet();

  const date = formatDate(createWalletEntry().available_at);
  expect(await screen.findByText(i18n.t('wallet.entry.pendingUntil', { date }))).toBeOnTheScreen();
});

it('shows the balance of the selected currency', async () => {
  const egyptianBalance = createBalance({ currency: 'EGP', available: '900.00' });
  renderWallet({ balances: [createBalance(), egyptianBalance] });

  fireEvent.press(await screen.findByText(i18n.t('common.currencyNames.EGP')));

  expect(screen.getByTestId('available-balance')).toHaveTextContent(formatMoney('900.00', 'EGP'));
});

it("opens a withdrawal's progress from its row", async () => {
  const entry = createWalletEntry({ type: 'withdrawal', withdrawal: createWithdrawal() });
  renderWallet({ entries: [entry] });

  fireEvent.press(await screen.findByText(/7519/));

  expect(getCurrentHref()).toBe('/wallet/withdrawals/withdrawal-1');
});

it('explains an empty history', async () => {
  renderWallet({ entries: [] });

  expect(await screen.findByText(i18n.t('wallet.emptyTitle'))).toBeOnTheScreen();
});

it('offers a retry when the balances fail to load', async () => {
  apiServer.use(http.get('/wallet', () => createErrorResponse(500, 'error')));

  renderScreen(<WalletScreen />);

  expect(await screen.findByText(i18n.t('common.actions.retry'))).toBeOnTheScreen();
});

it('explains that it cannot load offline', async () => {
  onlineManager.setOnline(false);

  renderWallet();

  expect(await screen.findByText(i18n.t('common.states.offlineBody'))).toBeOnTheScreen();
});

it('marks no query for persistence', async () => {
  renderWallet();

  await screen.findByText('الشعار');

  const queries = queryClient.getQueryCache().getAll();
  expect(queries.map((query) => query.meta?.isPersisted)).toEqual([undefined, undefined]);
});
