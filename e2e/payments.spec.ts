import { randomUUID } from 'node:crypto';

import { getButton, getSheet, getText } from '@/e2e/support/controls';
import { getSentMessages, MINUTE } from '@/e2e/support/dev-server';
import {
  createHireableProposal,
  enterCardNumber,
  fillCard,
  getContract,
  getPaymentResult,
  hireFreelancer,
  openHireSheet,
  payForHire,
  refundMilestone,
  TEST_CARDS,
} from '@/e2e/support/payments';
import { expect, test } from '@/e2e/support/test';
import { unwrapReply, type TestUser } from '@/e2e/support/users';

async function getSentSubjects(channel: 'push' | 'email', user: TestUser) {
  return (await getSentMessages(channel, user.email)).map(({ subject }) => subject);
}

async function listPaymentStatuses(employer: TestUser, contractId: string) {
  const params = { path: { id: contractId } };
  const page = await unwrapReply(employer.api.GET('/contracts/{id}/payments', { params }));
  return page.results.map(({ status }) => status);
}

test('acceptance check 5: a Mada payment starts the contract and notifies the freelancer', async ({
  openApp,
  t,
}) => {
  const { employer, freelancer, path } = await createHireableProposal();
  const device = { token: randomUUID(), platform: 'ios' } as const;
  await unwrapReply(freelancer.api.POST('/devices', { body: device }));
  const page = await openApp(employer, path);
  const sheet = await openHireSheet(page, t);
  await expect(sheet.getByRole('radio', { name: t('payments.methods.mada.title') })).toBeChecked();

  await payForHire(sheet, t, TEST_CARDS.madaApproved);
  await getButton(sheet, t('payments.actions.viewContract')).click();

  await expect(page).toHaveURL(/\/contracts\/[\w-]+$/);
  await expect(getText(page, t('contracts.statuses.active'))).toBeVisible();
  const contract = await getContract(employer, page.url().replace(/.*\//, ''));
  expect(contract.milestones.map(({ status }) => status)).toEqual(['funded', 'pending']);
  await expect.poll(() => getSentSubjects('push', freelancer)).toContain('وقع عليك الاختيار');
  await expect.poll(() => getSentSubjects('email', freelancer)).toContain('وقع عليك الاختيار');
});

test('acceptance check 6: a declined card leaves the milestone pending and records the failure', async ({
  openApp,
  t,
}) => {
  const { employer, path } = await createHireableProposal();
  const page = await openApp(employer, path);
  const sheet = await openHireSheet(page, t);
  const paymentResponse = page.waitForResponse(
    (response) => response.url().endsWith('/hire') && response.status() === 201,
  );

  await payForHire(sheet, t, TEST_CARDS.madaDeclined);

  await expect(getText(sheet, t('payments.failures.declined'))).toBeVisible();
  const payment = await (await paymentResponse).json();
  const contract = await getContract(employer, payment.contract_id);
  expect(contract.status).toBe('awaiting_payment');
  expect(contract.milestones.map(({ status }) => status)).toEqual(['pending', 'pending']);
  expect(await listPaymentStatuses(employer, contract.id)).toEqual(['failed']);
});

test('another card, typed in Arabic digits, succeeds after a decline', async ({ openApp, t }) => {
  const { employer, path } = await createHireableProposal();
  const sheet = await openHireSheet(await openApp(employer, path), t);
  await payForHire(sheet, t, TEST_CARDS.madaDeclined);
  await getText(sheet, t('payments.failures.declined')).waitFor();

  await enterCardNumber(sheet, t, '٤٢٠١ ٣٢٠١ ١١١١ ١٠١٠');
  await getButton(sheet, t('payments.actions.hire')).click();

  await expect(getPaymentResult(sheet, t('payments.success.hire'))).toBeVisible();
});

test('Back from a new contract skips the proposal screens', async ({ openApp, t }) => {
  const { employer } = await createHireableProposal();
  const page = await openApp(employer);
  await getText(page, t('home.waiting.kinds.compare_proposals')).click();
  const sheet = await openHireSheet(page, t);
  await payForHire(sheet, t, TEST_CARDS.madaApproved);
  await getButton(sheet, t('payments.actions.viewContract')).click();
  await page.waitForURL(/\/contracts\//);

  await page.getByLabel(/back$/i).filter({ visible: true }).click();

  await expect(page).toHaveURL('/');
});

test('Pay stays in view after a decline on a small phone', async ({ openApp, t }) => {
  const { employer, path } = await createHireableProposal();
  const page = await openApp(employer, path);
  await page.setViewportSize({ width: 320, height: 640 });
  const sheet = await openHireSheet(page, t);

  await payForHire(sheet, t, TEST_CARDS.madaDeclined);

  await getText(sheet, t('payments.failures.declined')).waitFor();
  await expect(getButton(sheet, t('payments.actions.hire'))).toBeInViewport({ ratio: 1 });
});

for (const [decision, expectedKey] of [
  ['Approve', 'payments.success.hire'],
  ['Fail', 'payments.failures.authentication_failed'],
] as const) {
  test(`3-D Secure: "${decision}" on the bank's page settles the payment`, async ({
    openApp,
    t,
  }) => {
    const { employer, path } = await createHireableProposal();
    const page = await openApp(employer, path);
    const sheet = await openHireSheet(page, t);
    const bankPage = page.waitForEvent('popup');
    await payForHire(sheet, t, TEST_CARDS.requires3dSecure);

    await getButton(await bankPage, decision).click();

    await expect(getPaymentResult(sheet, t(expectedKey))).toBeVisible();
  });
}

test('a timeout shows as confirming until a status check', async ({ openApp, advanceClock, t }) => {
  const { employer, path } = await createHireableProposal();
  const sheet = await openHireSheet(await openApp(employer, path), t);
  await payForHire(sheet, t, TEST_CARDS.timeoutThenSuccess);
  await getText(sheet, t('payments.confirming.title')).waitFor();

  await advanceClock(MINUTE);

  await expect(getPaymentResult(sheet, t('payments.success.hire'))).toBeVisible();
});

test('a success after expiry is refunded with its fee', async ({ openApp, advanceClock, t }) => {
  const { employer, proposal } = await createHireableProposal();
  const contract = await hireFreelancer(employer, proposal, TEST_CARDS.successAfterExpiry);
  await advanceClock(31 * MINUTE);

  await advanceClock(30 * MINUTE);

  const page = await openApp(employer, `/contracts/${contract.id}`);
  await expect(getText(page, t('payments.history.refundStatuses.sent_to_card'))).toBeVisible();
  await expect(getText(page, '+307.50')).toBeVisible();
});

test('the employer funds the next milestone', async ({ openApp, t }) => {
  const { employer, proposal } = await createHireableProposal();
  const { id: contractId } = await hireFreelancer(employer, proposal);
  const page = await openApp(employer, `/contracts/${contractId}`);
  await getButton(page, t('contracts.actions.fundNext')).click();
  const sheet = getSheet(page, t('payments.titles.milestone'));

  await fillCard(sheet, t, TEST_CARDS.madaApproved);
  await getButton(sheet, t('payments.actions.milestone')).click();

  await expect(getPaymentResult(sheet, t('payments.success.milestone'))).toBeVisible();
  expect(await listPaymentStatuses(employer, contractId)).toEqual(['succeeded', 'succeeded']);
});

test('a refund that the bank refuses goes to the wallet', async ({ openApp, advanceClock, t }) => {
  const { employer, freelancer, proposal } = await createHireableProposal();
  const contract = await hireFreelancer(employer, proposal, TEST_CARDS.refundRefused);

  await refundMilestone(freelancer, contract.milestones[0]?.id ?? '');
  await advanceClock(MINUTE);

  const page = await openApp(employer, `/contracts/${contract.id}`);
  await expect(getText(page, t('payments.history.refundStatuses.sent_to_wallet'))).toBeVisible();
});
