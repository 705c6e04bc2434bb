import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getButton, getInput, getSheet, getText, pickDate } from '@/e2e/support/controls';
import { getFutureDate } from '@/e2e/support/dev-server';
import { API_URL } from '@/e2e/support/environment';
import { attachFiles, createPdf } from '@/e2e/support/files';
import { fillJobForm, JOB_TITLE, postJob } from '@/e2e/support/jobs';
import { expect, test } from '@/e2e/support/test';
import { registerUser } from '@/e2e/support/users';

/** Other tests post `JOB_TITLE` to the same feed. */
function createUniqueTitle(): string {
  return `${JOB_TITLE} ${randomUUID().slice(0, 8)}`;
}

function getJobCard(page: Page, title: string) {
  return page.getByRole('button', { name: title });
}

/** The unfiltered feed stays until the filters apply, and only a filtered one can be saved. */
async function waitForFilteredFeed(page: Page, t: TFunction): Promise<void> {
  await getButton(page, t('discovery.searches.save')).waitFor();
}

test('acceptance check 2: a posted job is in the feed, open with no proposals', async ({
  openApp,
  t,
}) => {
  const title = createUniqueTitle();
  const employerPage = await openApp(await registerUser('employer'), '/my-jobs');

  await getButton(employerPage, t('jobs.actions.post')).click();
  await fillJobForm(employerPage, title);
  await getButton(employerPage, t('jobs.form.publish')).click();
  await expect(getText(employerPage, t('jobs.form.published'))).toBeVisible();

  const page = await openApp(await registerUser('freelancer'), '/jobs');
  const card = getJobCard(page, title);
  for (const text of ['500 – 800', 'سعر ثابت', 'تصميم شعارات', 'Illustrator', 'لا عروض بعد']) {
    await expect(card).toContainText(text);
  }
  await card.click();
  await expect(getText(page, /^مفتوح$/)).toBeVisible();
});

test('a draft is completed and published with an attachment', async ({ openApp, t }) => {
  const page = await openApp(await registerUser('employer'), '/jobs/new');
  await getInput(page, t('jobs.fields.title')).fill('شعار');
  await getButton(page, t('jobs.form.saveDraft')).click();

  await getButton(page, t('jobs.actions.completeDraft')).click();
  await fillJobForm(page, JOB_TITLE);
  await pickDate(page, t('jobs.fields.deadline'), await getFutureDate(20));
  await attachFiles(page, t, [createPdf('دليل الهوية.pdf')]);
  await expect(getButton(page, t('files.open', { name: 'دليل الهوية.pdf' }))).toBeVisible();
  await getButton(page, t('jobs.form.publish')).click();

  await expect(getButton(page, t('jobs.actions.inviteFreelancers'))).toBeVisible();
  await expect(getText(page, 'دليل الهوية')).toBeVisible();
});

test('a closed job is posted again as a new one', async ({ openApp, t }) => {
  const employer = await registerUser('employer');
  const job = await postJob(employer);
  const page = await openApp(employer, `/jobs/${job.id}`);
  await getButton(page, t('jobs.actions.close')).click();
  await getButton(getSheet(page, t('jobs.actions.closeTitle')), t('jobs.actions.close')).click();

  await getButton(page, t('jobs.actions.repost')).click();
  await getButton(page, t('jobs.form.publish')).click();

  await expect(getText(page, t('jobs.form.published'))).toBeVisible();
  const { data: counts } = await employer.api.GET('/jobs/mine/counts');
  expect(counts).toMatchObject({ open: 1, closed: 1 });
});

test('a deleted draft leaves My jobs', async ({ openApp, t }) => {
  const employer = await registerUser('employer');
  await postJob(employer, { status: 'draft' });
  const page = await openApp(employer, '/my-jobs');
  await page.getByRole('checkbox', { name: t('jobs.mine.tabs.draft') }).click();
  await getJobCard(page, JOB_TITLE).click();

  await getButton(page, t('jobs.actions.delete')).click();
  await getButton(getSheet(page, t('jobs.actions.deleteTitle')), t('jobs.actions.delete')).click();

  await expect(getText(page, t('jobs.mine.emptyBodies.draft'))).toBeVisible();
});

test('a guest finds a job by another spelling of its words', async ({ openApp, t }) => {
  await postJob(await registerUser('employer'));
  const page = await openApp(null, '/jobs');
  await getJobCard(page, JOB_TITLE).first().waitFor();

  await page.getByRole('searchbox').fill('ادارة حساب العطور');
  await waitForFilteredFeed(page, t);

  await expect(getJobCard(page, 'إدارة حسابات التواصل لمتجر عطور')).toBeVisible();
  await expect(getJobCard(page, JOB_TITLE)).toHaveCount(0);
});

test('filters narrow the feed by budget type and range', async ({ openApp, t }) => {
  const page = await openApp(null, '/jobs');
  await getButton(page, t('jobs.filters.title')).click();
  const sheet = getSheet(page, t('jobs.filters.title'));

  await sheet.getByRole('checkbox', { name: t('jobs.budgetTypes.hourly') }).click();
  await sheet.getByRole('checkbox', { name: t('common.currencySymbols.EGP') }).click();
  await getInput(sheet, t('jobs.fields.budgetMin')).fill('٣٠٠');
  await getButton(sheet, t('jobs.filters.apply')).click();
  await waitForFilteredFeed(page, t);

  await expect(getJobCard(page, 'لتطوير نظام مخازن')).toBeVisible();
  await expect(getJobCard(page, t('common.currencySymbols.EGP'))).toHaveCount(1);
});

test('scrolling reaches jobs beyond the first page', async ({ openApp }) => {
  const page = await openApp(null, '/jobs');
  await page.getByRole('button', { name: JOB_TITLE }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await getJobCard(page, 'تصميم عرض تقديمي للمستثمرين').count()).toBe(1);
  }).toPass({ intervals: [150], timeout: 60_000 });
});

test('the feed opens from the cache when the server is unreachable', async ({ openApp }) => {
  const job = await postJob(await registerUser('employer'), { title: createUniqueTitle() });
  const page = await openApp(null, '/jobs');
  await page.waitForFunction((id) => localStorage.getItem('query-cache')?.includes(id), job.id);

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(getJobCard(page, job.title)).toBeVisible();
});
