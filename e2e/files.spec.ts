import { readFile } from 'node:fs/promises';

import { getButton, getText } from '@/e2e/support/controls';
import { HOUR } from '@/e2e/support/dev-server';
import { attachFiles, createPdf, createPng } from '@/e2e/support/files';
import { postJob } from '@/e2e/support/jobs';
import { expect, test } from '@/e2e/support/test';
import { registerUser } from '@/e2e/support/users';

const ARABIC_NAME = 'عقد العمل (نسخة ٢).pdf';

test('the recipient downloads an attachment under its Arabic name', async ({ openApp, t }) => {
  const employer = await registerUser('employer');
  const job = await postJob(employer);
  const employerPage = await openApp(employer, `/jobs/${job.id}/edit`);
  const openLabel = t('files.open', { name: ARABIC_NAME });
  await attachFiles(employerPage, t, [createPdf(ARABIC_NAME)]);
  await getButton(employerPage, openLabel).waitFor();
  await getButton(employerPage, t('jobs.form.saveChanges')).click();
  await expect(employerPage).not.toHaveURL(/edit$/);

  const page = await openApp(await registerUser('freelancer'), `/jobs/${job.id}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, openLabel).click(),
  ]);

  expect(download.suggestedFilename()).toBe(ARABIC_NAME);
  expect(await readFile(await download.path())).toEqual(createPdf(ARABIC_NAME).buffer);
});

test('an uploaded image opens in the viewer', async ({ openApp, t }) => {
  const page = await openApp(await registerUser('employer'), '/jobs/new');
  await attachFiles(page, t, [createPng('شعار.png')]);

  await getButton(page, t('files.open', { name: 'شعار.png' })).click();

  await expect(page.getByRole('img', { name: 'شعار.png' })).toHaveJSProperty('naturalWidth', 1024);
});

test('a truncated image is refused with its cause', async ({ openApp, t }) => {
  const page = await openApp(await registerUser('employer'), '/jobs/new');
  const image = createPng('شعار.png');

  await attachFiles(page, t, [{ ...image, buffer: image.buffer.subarray(0, 2000) }]);

  await expect(getText(page, t('files.errors.invalid_image'))).toBeVisible();
});

test('an upload that lost the network succeeds on retry', async ({ openApp, t }) => {
  const page = await openApp(await registerUser('employer'), '/jobs/new');
  await page.route('**/files', (route) => route.abort(), { times: 1 });
  await attachFiles(page, t, [createPdf(ARABIC_NAME)]);

  await getButton(page, t('common.actions.retry')).click();

  await expect(getButton(page, t('files.open', { name: ARABIC_NAME }))).toBeVisible();
});

test('an upload renews an expired access token', async ({ openApp, advanceClock, t }) => {
  const page = await openApp(await registerUser('employer'), '/jobs/new');
  await getButton(page, t('files.addFile')).waitFor();
  await advanceClock(HOUR);

  await attachFiles(page, t, [createPdf(ARABIC_NAME)]);

  await expect(getButton(page, t('files.open', { name: ARABIC_NAME }))).toBeVisible();
});
