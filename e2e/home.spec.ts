import { approveMilestone, createActiveContract, submitMilestone } from '@/e2e/support/contracts';
import { getText } from '@/e2e/support/controls';
import { expect, test } from '@/e2e/support/test';
import { getBalance } from '@/e2e/support/wallet';
import { formatMoney } from '@/i18n/money';

test('Home follows a milestone from escrow to the wallet without a reload', async ({
  openApp,
  t,
}) => {
  const { employer, freelancer, milestoneId } = await createActiveContract();
  const employerPage = await openApp(employer);
  const freelancerPage = await openApp(freelancer);
  const netAmount = formatMoney('270.00', 'SAR');
  await expect(getText(employerPage, formatMoney('300.00', 'SAR'))).toBeVisible();
  await expect(getText(freelancerPage, t('home.waiting.kinds.submit_work'))).toBeVisible();

  await submitMilestone(freelancer, milestoneId);
  await expect(getText(employerPage, t('home.waiting.kinds.review_submission'))).toBeVisible();

  await approveMilestone(employer, milestoneId);
  await expect(getText(employerPage, t('home.escrow.emptyNote'))).toBeVisible();
  await expect(getText(freelancerPage, t('home.earnings.title'))).toBeVisible();
  await expect(getText(freelancerPage, netAmount)).toBeVisible();

  await getText(freelancerPage, t('wallet.title')).click();
  await expect(getBalance(freelancerPage, 'pending')).toHaveText(netAmount);
});
