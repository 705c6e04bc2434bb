import { getButton, getInput, getText } from '@/e2e/support/controls';
import { expect, test } from '@/e2e/support/test';
import { registerUser, signInUser } from '@/e2e/support/users';
import { enterWithdrawalAmount, getBalance } from '@/e2e/support/wallet';

test('wallet with history', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/wallet');
  const getRow = (text: string) => page.getByRole('button', { name: text }).first();
  await expect(getRow(t('wallet.entryTypes.commission'))).toBeVisible();
  await capture(page, 'wallet');

  const rows = {
    'wallet-entry': t('wallet.entryTypes.commission'),
    'withdrawal-paid': t('withdrawals.statuses.paid'),
    'withdrawal-failed': t('withdrawals.statuses.failed'),
  };
  for (const [name, text] of Object.entries(rows)) {
    await getRow(text).click();
    await capture(page, name);
    await page.goBack();
  }

  await getButton(page, t('common.actions.more')).click();
  await getButton(page, t('wallet.statement.title')).click();
  await capture(page, 'wallet-statement');
});

test('withdrawal form', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/wallet/withdraw');
  await enterWithdrawalAmount(page, t, '20');
  await capture(page, 'withdraw-error');
  await getInput(page, t('withdrawals.amount')).fill('1500');
  await capture(page, 'withdraw');
  await getButton(page, t('common.actions.continue')).click();
  await capture(page, 'withdraw-confirmation');
});

test('wallet of a new user', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('freelancer'), '/wallet');
  await expect(getBalance(page, 'available')).toBeVisible();
  await capture(page, 'wallet-empty');
  await getButton(page, t('wallet.withdraw')).click();
  await capture(page, 'withdraw-blocked');
  await getText(page, t('withdrawals.blockers.no_payout_method.title')).click();
  await capture(page, 'payout-methods-empty');
  await getButton(page, t('payoutMethods.add')).click();
  await getInput(page, t('payoutMethods.numbers.iban')).fill('SA03 8000 0000 6080 1016 7518');
  await getButton(page, t('payoutMethods.submit')).click();
  await capture(page, 'payout-method-new');
});

test('payout methods', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/wallet/payout-methods');
  await expect(getText(page, t('payoutMethods.statuses.verified'))).toBeVisible();
  await capture(page, 'payout-methods');
});
