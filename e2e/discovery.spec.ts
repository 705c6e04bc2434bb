import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { getButton, getText } from '@/e2e/support/controls';
import { getSentMessages } from '@/e2e/support/dev-server';
import { postJob } from '@/e2e/support/jobs';
import {
  restartWithPushPermission,
  waitForMessage,
  waitForPushRegistration,
} from '@/e2e/support/push';
import { expect, test } from '@/e2e/support/test';
import { registerUser, unwrapReply } from '@/e2e/support/users';

/** Returns a search term that no other job contains. */
function createKeyword(): string {
  return randomUUID().replaceAll('-', '');
}

async function readSharedLink(page: Page): Promise<string> {
  return page.evaluate(() => localStorage.getItem('dev.sharedLink') ?? '');
}

/** The bookmark changes before the server answers, so only the reply shows that the item is saved. */
async function saveItem(page: Page, bookmark: Locator, itemId: string): Promise<void> {
  await Promise.all([
    page.waitForResponse(
      (response) => response.url().endsWith(itemId) && response.status() === 204,
    ),
    bookmark.click(),
  ]);
}

test('a freelancer saves a job from the feed and removes it from Saved', async ({ openApp, t }) => {
  const job = await postJob(await registerUser('employer'), { title: `شعار ${createKeyword()}` });
  const page = await openApp(await registerUser('freelancer'), '/jobs');
  await getText(page, job.title).waitFor();

  await saveItem(page, getButton(page, t('discovery.jobs.save')).first(), job.id);
  await getButton(page, t('discovery.title')).click();
  await page.getByRole('tab', { name: t('discovery.searches.segment') }).waitFor();
  await expect(getText(page, job.title)).toBeVisible();

  await getButton(page, t('discovery.jobs.remove')).click();
  await expect(getText(page, t('discovery.jobs.emptyTitle'))).toBeVisible();
  await getButton(page, t('discovery.jobs.browse')).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('an employer saves a freelancer and finds them from Account', async ({ openApp, t }) => {
  const freelancer = await registerUser('freelancer');
  const page = await openApp(await registerUser('employer'), `/freelancers/${freelancer.id}`);

  await saveItem(page, getButton(page, t('discovery.freelancers.save')), freelancer.id);
  await page.goto('/account');
  await getText(page, t('discovery.title')).click();

  await expect(getText(page, freelancer.name)).toBeVisible();
});

test('a saved search pushes a matching job, reopens and is deleted', async ({
  openApp,
  advanceClock,
  t,
}) => {
  const keyword = createKeyword();
  const freelancer = await registerUser('freelancer');
  const earlierEmails = await getSentMessages('email', freelancer.email);
  const page = await openApp(freelancer, '/jobs');
  await restartWithPushPermission(page, 'undetermined');
  await page.getByRole('searchbox').fill(keyword);
  await getButton(page, t('discovery.searches.save')).click();
  await getButton(page, t('notifications.push.enable')).click();
  await waitForPushRegistration(page);

  const job = await postJob(await registerUser('employer'), { skills: [keyword] });
  await advanceClock(1);
  expect((await waitForMessage('push', freelancer)).data.link).toBe(`/jobs/${job.id}`);
  expect(await getSentMessages('email', freelancer.email)).toEqual(earlierEmails);

  await page.goto('/saved');
  await page.getByRole('tab', { name: t('discovery.searches.segment') }).click();
  await getText(page, keyword).click();
  await expect(getText(page, job.title)).toBeVisible();

  await getButton(page, t('discovery.searches.delete')).click();
  await getButton(page, t('discovery.searches.confirmDelete')).click();
  await expect(getText(page, t('discovery.searches.emptyTitle'))).toBeVisible();
});

test('"for you" asks for skills, then lists the jobs that need them', async ({ openApp, t }) => {
  const skill = createKeyword();
  const job = await postJob(await registerUser('employer'), { skills: [skill] });
  const freelancer = await registerUser('freelancer');
  const page = await openApp(freelancer, '/jobs');
  const chip = page.getByRole('checkbox', { name: t('discovery.forYou.label') });

  await chip.click();
  await getButton(page, t('discovery.forYou.addSkills')).click();
  await expect(page).toHaveURL('/profile/edit');

  const body = { headline: 'مصممة هويات بصرية', skills: [skill] };
  await unwrapReply(freelancer.api.PUT('/me/profile', { body }));
  await page.goto('/jobs');
  await chip.click();
  await expect(getButton(page, t('discovery.jobs.save'))).toHaveCount(1);
  await expect(getText(page, job.title)).toBeVisible();
});

test('a shared link opens the job on a first launch', async ({ openApp, t }) => {
  const job = await postJob(await registerUser('employer'), { title: 'شعار <b>لمقهى</b> مختص' });
  const senderPage = await openApp(null, `/jobs/${job.id}`);
  await getButton(senderPage, t('common.actions.more')).click();
  await getText(senderPage, t('discovery.share')).click();

  await senderPage.goto(await readSharedLink(senderPage));
  await expect(senderPage.getByRole('heading', { name: job.title })).toBeVisible();
  const appLink = (await senderPage.getByRole('link').getAttribute('href')) ?? '';
  const recipientPage = await openApp(null, appLink.replace('mithaq:/', ''), {
    isFreshInstall: true,
  });
  await getButton(recipientPage, t('discovery.continueToLink')).click();

  await expect(recipientPage.getByRole('heading', { name: job.title })).toBeVisible();
});

test('a shared profile link names the freelancer', async ({ openApp, t }) => {
  const freelancer = await registerUser('freelancer');
  const page = await openApp(null, `/freelancers/${freelancer.id}`);

  await getButton(page, t('common.actions.more')).click();
  await getText(page, t('discovery.share')).click();
  await page.goto(await readSharedLink(page));

  await expect(page.getByRole('heading', { name: freelancer.name })).toBeVisible();
});
