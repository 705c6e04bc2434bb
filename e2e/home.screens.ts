import { getText } from '@/e2e/support/controls';
import { MINUTE } from '@/e2e/support/dev-server';
import {
  createHireableProposal,
  hireFreelancer,
  refundMilestone,
  TEST_CARDS,
} from '@/e2e/support/payments';
import { captureDataStates } from '@/e2e/support/states';
import { test } from '@/e2e/support/test';
import { registerUser, signInUser } from '@/e2e/support/users';

for (const role of ['freelancer', 'employer'] as const) {
  test(`home of an active ${role}`, async ({ openApp, capture, t }) => {
    const page = await openApp(await signInUser(`${role}@mithaq.test`));
    await getText(page, t('home.waiting.title')).waitFor();
    await capture(page, `home-${role}`);

    const lastLabel = t(role === 'employer' ? 'home.postJob' : 'home.earnings.title');
    await getText(page, lastLabel).evaluate((element) => element.scrollIntoView());
    await capture(page, `home-${role}-end`);
    await captureDataStates(page, capture, `home-${role}`);
  });

  test(`home of a new ${role}`, async ({ openApp, capture, t }) => {
    const page = await openApp(await registerUser(role));
    await getText(page, t('home.start.stepsTitle')).waitFor();
    await capture(page, `home-${role}-new`);
  });
}

test('home of an employer with a refund in the wallet', async ({
  openApp,
  advanceClock,
  capture,
  t,
}) => {
  const { employer, freelancer, proposal } = await createHireableProposal();
  const contract = await hireFreelancer(employer, proposal, TEST_CARDS.refundRefused);
  await refundMilestone(freelancer, contract.milestones[0]?.id ?? '');
  await advanceClock(MINUTE);
  const page = await openApp(employer);
  await getText(page, t('home.walletBalance')).waitFor();
  await capture(page, 'home-employer-refund');

  await getText(page, t('home.walletBalance')).click();
  await getText(page, t('wallet.entryTypes.refund')).first().waitFor();
  await capture(page, 'wallet-employer');
});
