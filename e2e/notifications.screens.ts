import { getButton, getText } from '@/e2e/support/controls';
import { postJob } from '@/e2e/support/jobs';
import { createProposal } from '@/e2e/support/proposals';
import { restartWithPushPermission, waitForMessage } from '@/e2e/support/push';
import { captureDataStates } from '@/e2e/support/states';
import { test } from '@/e2e/support/test';
import { registerUser, signInUser, unwrapReply, type TestUser } from '@/e2e/support/users';
import { getLocale } from '@/i18n';

function adoptProjectLocale(user: TestUser) {
  return unwrapReply(user.api.PATCH('/me', { body: { locale: getLocale() } }));
}

test('list', async ({ openApp, capture, t }) => {
  const freelancer = await signInUser('freelancer@mithaq.test');
  await adoptProjectLocale(freelancer);
  const page = await openApp(freelancer, '/notifications');
  await getButton(page, t('notifications.markAllRead')).waitFor();
  await page
    .getByRole('button', { name: t('notifications.unread') })
    .first()
    .waitFor();
  await capture(page, 'notifications-list');
  await captureDataStates(page, capture, 'notifications');
});

test('empty list with the permission prompt', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('freelancer'), '/notifications');
  await restartWithPushPermission(page, 'undetermined');
  await getText(page, t('notifications.emptyTitle')).waitFor();
  await capture(page, 'notifications-empty');
});

test('settings with a denied permission', async ({ openApp, capture, t }) => {
  const freelancer = await signInUser('freelancer@mithaq.test');
  const page = await openApp(freelancer, '/settings/notifications');
  await restartWithPushPermission(page, 'denied');
  await getText(page, t('notifications.push.deniedTitle')).waitFor();
  await capture(page, 'notifications-settings');
  await captureDataStates(page, capture, 'notifications-settings');
});

test('email', async ({ page, capture }) => {
  const employer = await registerUser('employer');
  await adoptProjectLocale(employer);
  const job = await postJob(employer, { title: 'React Native مطوّر لتطبيق توصيل' });
  await createProposal(await registerUser('freelancer'), job.id);

  await page.setContent((await waitForMessage('email', employer, 'React Native')).html);
  await capture(page, 'notifications-email');
});
