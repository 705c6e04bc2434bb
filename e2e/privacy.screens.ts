import { waitForCode } from '@/e2e/support/accounts';
import { approveMilestone, createActiveContract, submitMilestone } from '@/e2e/support/contracts';
import { getButton, getText } from '@/e2e/support/controls';
import { API_URL } from '@/e2e/support/environment';
import {
  confirmDeletion,
  createPaidContract,
  GRACE_PERIOD,
  requestDeletion,
} from '@/e2e/support/privacy';
import { captureDataStates } from '@/e2e/support/states';
import { expect, test } from '@/e2e/support/test';
import { registerUser } from '@/e2e/support/users';
import { getBalance } from '@/e2e/support/wallet';

test('my data', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('freelancer'), '/settings/my-data');
  await expect(getButton(page, t('privacy.export.submit'))).toBeVisible();
  await capture(page, 'privacy-my-data');
  await page.context().setOffline(true);
  await capture(page, 'privacy-my-data-offline');
});

test('deletion request', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('employer'), '/settings/delete-account');
  await expect(getButton(page, t('privacy.deletion.submit'))).toBeVisible();
  await capture(page, 'privacy-deletion');
  await confirmDeletion(page, t);
  await expect(getButton(page, t('privacy.deletion.cancel'))).toBeVisible();
  await capture(page, 'privacy-deletion-scheduled');
});

test('waiting deletion', async ({ openApp, capture, t }) => {
  const { employer, freelancer, milestoneId } = await createActiveContract();
  await submitMilestone(freelancer, milestoneId);
  await approveMilestone(employer, milestoneId);
  await requestDeletion(freelancer);
  const page = await openApp(freelancer);
  const noticeAction = getText(page, t('privacy.deletion.notice.action'));
  await expect(noticeAction).toBeVisible();
  await capture(page, 'privacy-home-notice');
  await noticeAction.click();
  await expect(getText(page, t('privacy.deletion.waitingTitle'))).toBeVisible();
  await capture(page, 'privacy-deletion-waiting');
  await captureDataStates(page, capture, 'privacy-deletion');
});

test('deleted party', async ({ openApp, advanceClock, capture, t }) => {
  const { employer, freelancer, path } = await createPaidContract();
  await requestDeletion(employer);
  await advanceClock(GRACE_PERIOD);
  const page = await openApp(freelancer, '/wallet');
  await expect(getBalance(page, 'available')).toBeVisible();
  await capture(page, 'privacy-deleted-party-wallet');
  await page.goto(path);
  await expect(getText(page, t('privacy.erased.name'))).toBeVisible();
  await capture(page, 'privacy-deleted-party-contract');
  await page.goto('/messages');
  await getText(page, t('privacy.erased.name')).click();
  await capture(page, 'privacy-deleted-party-chat');
});

test('deletion web page', async ({ page, locale, capture }) => {
  const { freelancer } = await createActiveContract();
  await page.goto(`${API_URL}/delete-account?lang=${locale}`);
  await capture(page, 'privacy-web-address');
  await page.getByRole('textbox').fill(freelancer.email);
  await page.getByRole('button').click();
  await page.getByRole('textbox').fill('12');
  await page.getByRole('button').click();
  await capture(page, 'privacy-web-code');
  // The email is in the page's language.
  const subject = locale === 'ar' ? 'حذف' : 'delete';
  await page.getByRole('textbox').fill(await waitForCode('email', freelancer.email, subject));
  await page.getByRole('button').click();
  await capture(page, 'privacy-web-requested');
});
