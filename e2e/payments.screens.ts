import { getButton, getSheet, getText } from '@/e2e/support/controls';
import { MINUTE } from '@/e2e/support/dev-server';
import { postJob } from '@/e2e/support/jobs';
import {
  createHireableProposal,
  enterCardNumber,
  fillCard,
  getPaymentResult,
  hireFreelancer,
  openHireSheet,
  payForHire,
  refundMilestone,
  TEST_CARDS,
} from '@/e2e/support/payments';
import { createHourlyProposal } from '@/e2e/support/proposals';
import { answerWithError } from '@/e2e/support/states';
import { test } from '@/e2e/support/test';
import { registerUser } from '@/e2e/support/users';

test('payment sheet', async ({ openApp, capture, t }) => {
  const { employer, path } = await createHireableProposal();
  const page = await openApp(employer, path);
  const sheet = await openHireSheet(page, t);

  async function captureResult(cardNumber: string, expectedText: string, name: string) {
    await enterCardNumber(sheet, t, cardNumber);
    await getButton(sheet, t('payments.actions.hire')).click();
    await getPaymentResult(sheet, expectedText).waitFor();
    await capture(page, name);
  }

  await sheet.waitFor();
  await capture(page, 'payment-methods');
  await fillCard(sheet, t, TEST_CARDS.madaApproved);
  await capture(page, 'payment-card');
  await page.context().setOffline(true);
  await capture(page, 'payment-offline');
  await page.context().setOffline(false);
  await captureResult('4201', t('payments.errors.invalid_card_number'), 'payment-card-error');
  await captureResult(TEST_CARDS.madaDeclined, t('payments.failureTitle'), 'payment-declined');
  await captureResult(
    TEST_CARDS.requires3dSecure,
    t('payments.actionRequired.title'),
    'payment-action-required',
  );
  await getButton(sheet, t('payments.actions.cancelPayment')).click();
  await captureResult(TEST_CARDS.madaApproved, t('payments.success.hire'), 'payment-success');
});

test('refused checkout', async ({ openApp, capture, t }) => {
  const { employer, path } = await createHireableProposal();
  const page = await openApp(employer, path);
  await page.route('**/checkout?*', answerWithError(409, 'proposal_changed'));
  await openHireSheet(page, t);
  await getText(page, t('payments.unavailableTitle')).waitFor();
  await capture(page, 'payment-unavailable');
});

test('confirming payment', async ({ openApp, capture, t }) => {
  const { employer, path } = await createHireableProposal();
  const page = await openApp(employer, path);
  await payForHire(await openHireSheet(page, t), t, TEST_CARDS.successAfterExpiry);
  await getText(page, t('payments.confirming.title')).waitFor();
  await capture(page, 'payment-confirming');
});

test('hourly hire in Egyptian pounds', async ({ openApp, capture, t }) => {
  const employer = await registerUser('employer');
  const job = await postJob(employer, { budget_type: 'hourly', currency: 'EGP' });
  await createHourlyProposal(await registerUser('freelancer'), job.id);
  const page = await openApp(employer, `/jobs/${job.id}/proposals`);
  await openHireSheet(page, t);
  await getSheet(page, t('payments.titles.firstWeek')).waitFor();
  await capture(page, 'payment-hourly');
});

test('payment history', async ({ openApp, advanceClock, capture, t }) => {
  const { employer, freelancer, proposal } = await createHireableProposal();
  await hireFreelancer(employer, proposal, TEST_CARDS.madaDeclined);
  const contract = await hireFreelancer(employer, proposal);
  await refundMilestone(freelancer, contract.milestones[0]?.id ?? '');
  await advanceClock(MINUTE);
  const page = await openApp(employer, `/contracts/${contract.id}`);
  await getText(page, t('payments.history.statuses.failed')).scrollIntoViewIfNeeded();
  await capture(page, 'payment-history');
});
