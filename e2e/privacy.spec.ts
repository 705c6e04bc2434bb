import { readFile } from 'node:fs/promises';

import { waitForCode } from '@/e2e/support/accounts';
import { createActiveContract } from '@/e2e/support/contracts';
import { getButton, getText } from '@/e2e/support/controls';
import { API_URL } from '@/e2e/support/environment';
import {
  confirmDeletion,
  createPaidContract,
  GRACE_PERIOD,
  requestDeletion,
} from '@/e2e/support/privacy';
import { expect, test } from '@/e2e/support/test';
import { createSession, registerUser, unwrapReply } from '@/e2e/support/users';

test('a user exports their data as JSON', async ({ openApp, t }) => {
  const user = await registerUser('freelancer');
  const page = await openApp(user, '/account');
  await getButton(page, t('privacy.export.title')).click();

  const download = page.waitForEvent('download');
  await getButton(page, t('privacy.export.submit')).click();

  const document = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(document.account).toMatchObject([{ name: user.name, email: user.email }]);
});

test('a deletion waits for a running contract and can be cancelled', async ({
  openApp,
  advanceClock,
  t,
}) => {
  const { freelancer } = await createActiveContract();
  await requestDeletion(freelancer);
  await advanceClock(GRACE_PERIOD);

  const page = await openApp(freelancer);
  await getText(page, t('privacy.deletion.notice.action')).click();
  await expect(getText(page, t('privacy.deletion.blockers.contract'))).toBeVisible();
  await getButton(page, t('privacy.deletion.cancel')).click();

  await expect(getButton(page, t('privacy.deletion.submit'))).toBeVisible();
});

test('a deleted employer is signed out, and the freelancer keeps the contract', async ({
  openApp,
  advanceClock,
  t,
}) => {
  const { employer, freelancer, path } = await createPaidContract();
  const employerPage = await openApp(employer, '/account');
  await getButton(employerPage, t('privacy.deletion.title')).click();
  await confirmDeletion(employerPage, t);
  await expect(getButton(employerPage, t('privacy.deletion.cancel'))).toBeVisible();

  await advanceClock(GRACE_PERIOD);

  await expect(getButton(employerPage, t('privacy.deletion.cancel'))).toBeHidden();
  await expect(createSession(employer.email)).rejects.toThrow('invalid_credentials');
  const freelancerPage = await openApp(freelancer, path);
  await expect(getText(freelancerPage, t('privacy.erased.name'))).toBeVisible();
});

test('the web page requests a deletion with an emailed code', async ({ page }) => {
  const user = await registerUser('freelancer');
  await page.goto(`${API_URL}/delete-account`);

  await page.getByLabel('البريد الإلكتروني أو رقم الجوال').fill(user.email);
  await getButton(page, 'أرسل لي رمزًا').click();
  await page.getByLabel('رمز التحقق').fill(await waitForCode('email', user.email, 'حذف'));
  await getButton(page, 'احذف حسابي').click();

  await expect(page.getByRole('heading', { name: 'استلمنا طلبك' })).toBeVisible();
  expect((await unwrapReply(user.api.GET('/me'))).deletion_requested_at).not.toBeNull();
});
