import { getButton, getInput, getText } from '@/e2e/support/controls';
import { captureDataStates } from '@/e2e/support/states';
import { expect, test } from '@/e2e/support/test';
import { registerUser, signInUser } from '@/e2e/support/users';
import { enterWithdrawalAmount, getBalance } from '@/e2e/support/wallet';

test('wallet with history', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/wallet');
  await page
    .getByRole('button', { name: t('wallet.entryTypes.commission') })
    .first()
    .waitFor();
  await capture(page, 'wallet');
  await captureDataStates(page, capture, 'wallet');
});

test('statement', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/wallet');
  await getButton(page, t('common.actions.more')).click();
  await getButton(page, t('wallet.statement.title')).click();
  await capture(page, 'wallet-statement');

  await page.context().setOffline(true);
  await capture(page, 'wallet-statement-offline');
  await page.context().setOffline(false);

  await page.route('**/wallet/statement?*', (route) => route.abort());
  await getButton(page, t('wallet.statement.export')).click();
  await getText(page, t('common.errors.network_unreachable')).waitFor();
  await capture(page, 'wallet-statement-error');
});

const HISTORY_ROWS = [
  { name: 'wallet-entry', text: 'wallet.entryTypes.commission', capturesStates: true },
  { name: 'withdrawal-paid', text: 'withdrawals.statuses.paid', capturesStates: true },
  { name: 'withdrawal-failed', text: 'withdrawals.statuses.failed', capturesStates: false },
] as const;

for (const { name, text, capturesStates } of HISTORY_ROWS) {
  test(name, async ({ openApp, capture, t }) => {
    const page = await openApp(await signInUser('freelancer@mithaq.test'), '/wallet');
    await page
      .getByRole('button', { name: t(text) })
      .first()
      .click();
    await capture(page, name);
    if (capturesStates) await captureDataStates(page, capture, name, { showsOneObject: true });
  });
}

test('withdrawal form', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/wallet/withdraw');
  await enterWithdrawalAmount(page, t, '20');
  await capture(page, 'withdraw-invalid');
  await getInput(page, t('withdrawals.amount')).fill('1500');
  await capture(page, 'withdraw');
  await getButton(page, t('common.actions.continue')).click();
  await capture(page, 'withdraw-confirmation');
  await captureDataStates(page, capture, 'withdraw');
});

test('wallet of a new user', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('freelancer'), '/wallet');
  await expect(getBalance(page, 'available')).toBeVisible();
  await capture(page, 'wallet-empty');
  await getButton(page, t('wallet.withdraw')).click();
  await capture(page, 'withdraw-blocked');
  await getText(page, t('withdrawals.blockers.no_payout_method.title')).click();
  await getInput(page, t('payoutMethods.numbers.iban')).fill('SA03 8000 0000 6080 1016 7518');
  await getButton(page, t('payoutMethods.submit')).click();
  await capture(page, 'payout-method-new');
  await page.getByRole('tab', { name: t('payoutMethods.kinds.ewallet') }).click();
  await capture(page, 'payout-method-new-ewallet');
  await captureDataStates(page, capture, 'payout-method-new');
});

test('no payout methods', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('freelancer'), '/wallet/payout-methods');
  await getText(page, t('payoutMethods.emptyTitle')).waitFor();
  await capture(page, 'payout-methods-empty');
});

test('payout methods', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/wallet/payout-methods');
  await expect(getText(page, t('payoutMethods.statuses.verified'))).toBeVisible();
  await capture(page, 'payout-methods');
  await page
    .getByRole('button', { name: t('payoutMethods.kinds.iban') })
    .first()
    .click();
  await capture(page, 'payout-method-removal');
  await page.reload();
  await getText(page, t('payoutMethods.statuses.verified')).waitFor();
  await captureDataStates(page, capture, 'payout-methods');
});
