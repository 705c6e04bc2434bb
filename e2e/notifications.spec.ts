import { getButton, getSheet, getText } from '@/e2e/support/controls';
import { getSentMessages } from '@/e2e/support/dev-server';
import { JOB_TITLE, postJob } from '@/e2e/support/jobs';
import { createProposal } from '@/e2e/support/proposals';
import {
  restartWithPushPermission,
  waitForMessage,
  waitForPushRegistration,
} from '@/e2e/support/push';
import { expect, test } from '@/e2e/support/test';
import { registerUser, unwrapReply, type TestUser } from '@/e2e/support/users';

const LATER_JOB_TITLE = 'تصميم قائمة المشروبات الشتوية';

async function receiveProposal(employer: TestUser, title = JOB_TITLE) {
  const [job, freelancer] = await Promise.all([
    postJob(employer, { title }),
    registerUser('freelancer'),
  ]);
  return createProposal(freelancer, job.id);
}

test('a notification appears live, opens its item and becomes read', async ({ openApp, t }) => {
  const employer = await registerUser('employer');
  const page = await openApp(employer, '/notifications');
  await expect(getText(page, t('notifications.emptyTitle'))).toBeVisible();

  const proposal = await receiveProposal(employer);
  await page.getByRole('button', { name: t('notifications.unread') }).click();

  await expect(page).toHaveURL(`/proposals/${proposal.id}`);
  await page.goBack();
  await expect(page.getByRole('heading', { name: t('notifications.title') })).toBeVisible();
  await expect(getText(page, JOB_TITLE)).toBeVisible();
  await expect(page.getByRole('button', { name: t('notifications.unread') })).toHaveCount(0);
});

test('a tapped push opens its item from a cold start', async ({ openApp }) => {
  const employer = await registerUser('employer');
  const page = await openApp(employer);
  await waitForPushRegistration(page);
  const proposal = await receiveProposal(employer);
  const push = await waitForMessage('push', employer);

  await page.evaluate(
    (data) => localStorage.setItem('dev.launchPush', JSON.stringify(data)),
    push.data,
  );
  await page.reload();

  await expect(page).toHaveURL(`/proposals/${proposal.id}`);
  await expect(getText(page, JOB_TITLE)).toBeVisible();
});

test('switching email off leaves push on', async ({ openApp, t }) => {
  const employer = await registerUser('employer');
  const earlierEmails = await getSentMessages('email', employer.email);
  const page = await openApp(employer, '/account');
  await waitForPushRegistration(page);
  await page.getByRole('button', { name: t('notifications.settings.title') }).click();

  const saved = page.waitForResponse(
    (response) =>
      response.url().endsWith('/notification-settings') && response.request().method() === 'PATCH',
  );
  await page.getByRole('switch', { name: t('notifications.settings.names.email') }).click();
  await saved;
  await receiveProposal(employer);

  expect((await waitForMessage('push', employer)).body).toContain(JOB_TITLE);
  // An email follows its push, so only a later email shows that none is still being sent.
  await unwrapReply(employer.api.PATCH('/notification-settings', { body: { email: true } }));
  await receiveProposal(employer, LATER_JOB_TITLE);
  const laterEmail = await waitForMessage('email', employer, LATER_JOB_TITLE);
  expect(await getSentMessages('email', employer.email)).toEqual([laterEmail, ...earlierEmails]);
});

test('a signed-out phone gets no push', async ({ openApp, t }) => {
  const employer = await registerUser('employer');
  const page = await openApp(employer, '/account');
  await waitForPushRegistration(page);
  const signOut = t('account.signOut.title');

  await getButton(page, signOut).click();
  const unregistered = page.waitForResponse('**/devices/unregister');
  await getButton(getSheet(page, signOut), signOut).click();
  await unregistered;
  await receiveProposal(employer);

  // The worker sends a notification's push before its email.
  await waitForMessage('email', employer, JOB_TITLE);
  expect(await getSentMessages('push', employer.email)).toEqual([]);
});

test('the permission is asked for on a posted job', async ({ openApp, t }) => {
  const employer = await registerUser('employer');
  const page = await openApp(employer, `/jobs/${(await postJob(employer)).id}`);
  await restartWithPushPermission(page, 'undetermined');

  await getButton(page, t('notifications.push.enable')).click();

  await expect(getText(page, t('notifications.push.enabled'))).toBeVisible();
  await expect(getButton(page, t('notifications.push.enable'))).toBeHidden();
});
