import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createChat, getStatusMark, getStoredTexts, sendMessage } from '@/e2e/support/chat';
import { createActiveContract } from '@/e2e/support/contracts';
import { getButton, getInput, getSheet, getText } from '@/e2e/support/controls';
import { JOB_TITLE, postJob } from '@/e2e/support/jobs';
import { readDeviceStorage, restartOffline, waitUntilStored } from '@/e2e/support/offline';
import { createFundedHourlyContract } from '@/e2e/support/payments';
import { MILESTONE_TITLES } from '@/e2e/support/proposals';
import { expect, test } from '@/e2e/support/test';
import { registerUser, TEST_PASSWORD } from '@/e2e/support/users';

const SENT_TEXT = 'أرسلت لك ملف الأسعار.';
const QUEUED_TEXT = 'سأتصل بك بعد قليل.';

function getBanner(page: Page, t: TFunction) {
  return getText(page, t('common.states.offlineBanner'));
}

test('the feed opens from the cache after an offline restart', async ({ openApp, t }) => {
  const { title } = await postJob(await registerUser('employer'), {
    title: 'تصميم لوحة إرشادية لمخيم بري',
  });
  const page = await openApp(await registerUser('freelancer'), '/jobs');
  await waitUntilStored(page, title);

  await restartOffline(page, '/jobs');

  await expect(getBanner(page, t)).toBeVisible();
  await expect(getText(page, title)).toBeVisible();
});

test('a contract opens after an offline restart, with submitting disabled', async ({
  openApp,
  t,
}) => {
  const { freelancer } = await createActiveContract();
  const page = await openApp(freelancer, '/contracts');
  await getText(page, JOB_TITLE).click();
  // The list already holds the first milestone; only the contract's own reply has the second.
  await waitUntilStored(page, MILESTONE_TITLES[1]);

  await restartOffline(page, '/contracts');
  await getText(page, JOB_TITLE).click();

  await expect(getBanner(page, t)).toBeVisible();
  await expect(getButton(page, t('contracts.actions.submit'))).toBeDisabled();
  await expect(getText(page, t('common.states.offlineAction'))).toBeVisible();
});

test('Home and an hourly contract open after an offline restart, without the wallet', async ({
  openApp,
  t,
}) => {
  const freelancer = await registerUser('freelancer');
  const contract = await createFundedHourlyContract(await registerUser('employer'), freelancer);
  const contractPath = `/contracts/${contract.id}`;
  const page = await openApp(freelancer, '/');
  await getText(page, t('wallet.available')).waitFor();
  await waitUntilStored(page, 'waiting_items');
  await page.goto(contractPath);
  await waitUntilStored(page, 'timesheet');

  await restartOffline(page, contractPath);

  await expect(getButton(page, t('timesheets.timer.start'))).toBeDisabled();

  await page.goto('/');

  await expect(getBanner(page, t)).toBeVisible();
  await expect(getText(page, t('home.waiting.title'))).toBeVisible();
  await expect(getText(page, t('wallet.available'))).toBeHidden();
});

test('chat history and the outbox survive an offline restart', async ({ openApp, t }) => {
  const { employer, chatId, chatPath } = await createChat();
  const page = await openApp(employer, chatPath);
  await sendMessage(page, t, SENT_TEXT);
  await getStatusMark(page, SENT_TEXT, t('chat.status.sent')).waitFor();
  await waitUntilStored(page, 'sender_id');
  await page.context().setOffline(true);
  await sendMessage(page, t, QUEUED_TEXT);

  await restartOffline(page, chatPath);

  await expect(getBanner(page, t)).toBeVisible();
  await expect(getStatusMark(page, SENT_TEXT, t('chat.status.sent'))).toBeVisible();
  await expect(getStatusMark(page, QUEUED_TEXT, t('chat.status.queued'))).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(() => getStoredTexts(employer, chatId)).toEqual([SENT_TEXT, QUEUED_TEXT]);
});

test('a second account on the phone finds nothing of the first', async ({ openApp, t }) => {
  const { employer, chatId, chatPath } = await createChat();
  const secondUser = await registerUser('employer', 'مخبز الريف');
  const page = await openApp(employer, chatPath);
  await sendMessage(page, t, SENT_TEXT);
  await getStatusMark(page, SENT_TEXT, t('chat.status.sent')).waitFor();
  await waitUntilStored(page, 'sender_id');
  await page.context().setOffline(true);
  await sendMessage(page, t, QUEUED_TEXT);
  await restartOffline(page, '/account');
  const signOutLabel = t('account.signOut.title');

  await getButton(page, signOutLabel).click();
  await expect(getText(page, t('chat.unsentWarning', { count: 1 }))).toBeVisible();
  await getButton(getSheet(page, signOutLabel), signOutLabel).click();
  // Until the sign-out has emptied the outbox, a connection would send the queued message.
  await getButton(page, t('auth.signIn.submit')).waitFor();
  await page.context().setOffline(false);
  await getButton(page, t('auth.signIn.submit')).click();
  await getInput(page, t('auth.fields.email')).fill(secondUser.email);
  await getInput(page, t('auth.fields.password')).fill(TEST_PASSWORD);
  await getButton(page, t('auth.signIn.submit')).click();
  await page.getByRole('tab', { name: t('common.tabs.messages') }).click();

  await expect(getText(page, t('chat.list.emptyTitle'))).toBeVisible();
  const storage = await readDeviceStorage(page);
  expect([SENT_TEXT, QUEUED_TEXT, employer.id].filter((text) => storage.includes(text))).toEqual(
    [],
  );
  expect(await getStoredTexts(employer, chatId)).toEqual([SENT_TEXT]);
});
