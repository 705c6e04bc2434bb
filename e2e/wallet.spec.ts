import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { findCase, signInAgent } from '@/e2e/support/agent';
import { getButton, getInput, getSheet, getText } from '@/e2e/support/controls';
import { HOUR } from '@/e2e/support/dev-server';
import { expect, test } from '@/e2e/support/test';
import { registerUser, TEST_PASSWORD } from '@/e2e/support/users';
import {
  createPaidFreelancer,
  enterWithdrawalAmount,
  FAILING_EWALLET,
  getBalance,
  requestWithdrawal,
} from '@/e2e/support/wallet';
import { formatMoney } from '@/i18n/money';

async function confirmWithPassword(page: Page, t: TFunction) {
  const sheet = getSheet(page, t('auth.identity.title'));
  await sheet.getByLabel(t('auth.fields.password'), { exact: true }).fill(TEST_PASSWORD);
  await getButton(sheet, t('auth.code.submit')).click();
}

test('acceptance check 8: 300 of 270 is rejected, and 100 leaves 170', async ({ openApp, t }) => {
  const { freelancer, methodId } = await createPaidFreelancer();
  const page = await openApp(freelancer);
  await expect(getBalance(page, 'available')).toHaveText(formatMoney('270.00', 'SAR'));
  await getButton(page, t('wallet.withdrawShort')).click();

  await enterWithdrawalAmount(page, t, '300');
  const available_amount = formatMoney('270.00', 'SAR');
  await expect(
    getText(page, t('wallet.errors.insufficient_balance', { available_amount })),
  ).toBeVisible();
  await expect(requestWithdrawal(freelancer, methodId, '300')).rejects.toThrow(
    'insufficient_balance',
  );

  await enterWithdrawalAmount(page, t, '100');
  await getButton(page, t('withdrawals.confirm')).click();
  await getButton(page, t('withdrawals.backToWallet')).click();
  await expect(getBalance(page, 'available')).toHaveText(formatMoney('170.00', 'SAR'));
});

test('a phone without a screen lock withdraws with the password', async ({ openApp, t }) => {
  const { freelancer } = await createPaidFreelancer();
  const page = await openApp(freelancer, '/wallet/withdraw');
  await page.evaluate(() => localStorage.setItem('dev.screenLock', 'none'));

  await enterWithdrawalAmount(page, t, '٢٧٠');
  await getButton(page, t('withdrawals.confirm')).click();
  await confirmWithPassword(page, t);

  await getButton(page, t('withdrawals.backToWallet')).click();
  await expect(getBalance(page, 'withdrawn')).toHaveText(formatMoney('270.00', 'SAR'));
});

test('a failed transfer returns the money', async ({ openApp, advanceClock, t }) => {
  const { freelancer, methodId } = await createPaidFreelancer(FAILING_EWALLET);
  const withdrawal = await requestWithdrawal(freelancer, methodId, '100');
  const page = await openApp(freelancer, `/wallet/withdrawals/${withdrawal.id}`);
  await getButton(page, t('withdrawals.backToWallet')).waitFor();

  await advanceClock(HOUR);

  await expect(getText(page, t('withdrawals.returned'))).toBeVisible();
  await getButton(page, t('withdrawals.backToWallet')).click();
  await expect(getBalance(page, 'available')).toHaveText(formatMoney('270.00', 'SAR'));
});

test('the statement downloads as UTF-8 with a byte order mark', async ({ openApp, t }) => {
  const { freelancer } = await createPaidFreelancer();
  const page = await openApp(freelancer, '/wallet');
  await getButton(page, t('common.actions.more')).click();
  await getButton(page, t('wallet.statement.title')).click();
  const download = page.waitForEvent('download');

  await getButton(page, t('wallet.statement.export')).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toMatch(/^\ufeffالتاريخ.*الشعار ودليل الألوان,300\.00/s);
});

test('an agent approves a bank account that its owner added', async ({ openApp, t }) => {
  const freelancer = await registerUser('freelancer');
  const page = await openApp(freelancer, '/wallet/payout-methods');
  await getButton(page, t('payoutMethods.add')).click();
  await getInput(page, t('payoutMethods.numbers.iban')).fill('sa٠٣ 8000 0000 6080 1016 7519');
  await getButton(page, t('payoutMethods.submit')).click();
  await confirmWithPassword(page, t);
  await expect(getText(page, t('payoutMethods.statuses.pending'))).toBeVisible();

  const agent = await signInAgent();
  const { id } = await findCase(agent, 'payout_method', freelancer);
  const agentPage = await openApp(agent, `/agent/cases/${id}`);
  await getButton(agentPage, t('agent.claim')).click();
  await expect(getText(agentPage, 'SA03 8000 0000 6080 1016 7519')).toBeVisible();
  await agentPage.getByRole('radio', { name: t('agent.outcomes.approved') }).click();
  await getButton(agentPage, t('agent.submitDecision')).click();
  await getButton(agentPage, t('agent.confirmTitle')).click();

  await expect(getText(page, t('payoutMethods.statuses.verified'))).toBeVisible();
});
