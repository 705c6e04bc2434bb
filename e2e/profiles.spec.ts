import { randomInt } from 'node:crypto';

import { createActiveContract } from '@/e2e/support/contracts';
import { getButton, getInput, getSheet, getText, selectOption } from '@/e2e/support/controls';
import { attachFiles, createPng } from '@/e2e/support/files';
import { swipeHorizontally } from '@/e2e/support/gestures';
import { JOB_TITLE, postJob } from '@/e2e/support/jobs';
import { createListedFreelancer, HEADLINE } from '@/e2e/support/profiles';
import { expect, test } from '@/e2e/support/test';
import { registerUser, signInUser } from '@/e2e/support/users';

test('a new freelancer completes the profile from Home', async ({ openApp, t }) => {
  const freelancer = await registerUser('freelancer');
  const page = await openApp(freelancer);

  await getText(page, t('home.waiting.kinds.complete_profile')).click();
  await getInput(page, t('profiles.editor.headline')).fill(HEADLINE);
  await page.getByRole('checkbox', { name: 'تصميم شعارات' }).click();
  await getInput(page, t('profiles.hourlyRate')).fill('٩٥');
  await getButton(page, t('common.actions.save')).click();

  await expect(getText(page, t('profiles.editor.saved'))).toBeVisible();
  await expect(getText(page, t('home.start.freelancer.title'))).toBeVisible();
  await expect(getText(page, t('home.waiting.kinds.complete_profile'))).toBeHidden();
  const guestPage = await openApp(null, `/freelancers/${freelancer.id}`);
  for (const text of [HEADLINE, 'تصميم شعارات', '95']) {
    await expect(getText(guestPage, text)).toBeVisible();
  }
});

test('a freelancer sets a photo', async ({ openApp, t }) => {
  const page = await openApp(await registerUser('freelancer'), '/account');
  await getText(page, t('profiles.own.title')).click();
  const photoButton = getButton(page, t('profiles.photo.change'));

  await attachFiles(page, t, [createPng('me.png')], photoButton);

  await expect(photoButton.locator('img[src*="/avatars/"]')).toHaveJSProperty('naturalWidth', 384);
});

test('a freelancer adds, edits and deletes a portfolio item', async ({ openApp, t }) => {
  const freelancer = await registerUser('freelancer');
  const page = await openApp(freelancer, `/freelancers/${freelancer.id}`);
  const titleInput = getInput(page, t('profiles.portfolio.fields.title'));

  await getButton(page, t('profiles.portfolio.add')).click();
  await titleInput.fill('دعوة زفاف');
  await attachFiles(page, t, [createPng('work.png')], getButton(page, t('files.addImage')));
  await getButton(page, t('files.open', { name: 'work.png' })).waitFor();
  await getButton(page, t('common.actions.save')).click();

  await getButton(page, 'دعوة زفاف').click();
  await getButton(page, t('common.actions.edit')).click();
  await titleInput.fill('دعوة تخرّج');
  await getButton(page, t('common.actions.save')).click();
  await expect(page.getByRole('heading', { name: 'دعوة تخرّج' })).toBeVisible();

  await getButton(page, t('profiles.portfolio.delete')).click();
  await getButton(page, t('profiles.portfolio.confirmDelete')).click();
  await expect(getText(page, t('profiles.portfolio.empty'))).toBeVisible();
});

test('a guest filters the directory and loads an original only in the viewer', async ({
  openApp,
  t,
}) => {
  const page = await openApp(null, '/freelancers');
  const originalUrls: string[] = [];
  page.on('request', (request) => {
    if (/\/images\/[\w-]+$/.test(request.url())) originalUrls.push(request.url());
  });

  await page.getByRole('checkbox', { name: 'تصميم شعارات' }).click();
  await getButton(
    page,
    t('common.filters.active', { title: t('profiles.filters.title'), total: 1 }),
  ).click();
  await selectOption(page, t('profiles.filters.country'), t('common.countries.SA'));
  await getInput(page, t('jobs.fields.budgetMin')).fill('130');
  await getInput(page, t('jobs.fields.budgetMax')).fill('150');
  await getText(page, 'نورة الشمري').waitFor();
  await getButton(page, t('profiles.filters.apply')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getText(page, 'سلمى الحربي')).toBeVisible();
  await expect(getText(page, 'نورة الشمري')).toBeHidden();
  await getText(page, 'سلمى الحربي').click();
  await getButton(page, 'شعار تمور «نُخيل»').click();
  const imageButton = getButton(page, t('profiles.portfolio.viewImage', { number: 1, total: 1 }));
  await imageButton.locator('img').first().waitFor();
  expect(originalUrls).toEqual([]);
  await imageButton.click();

  await expect.poll(() => new Set(originalUrls).size).toBe(1);
});

test('an employer finds a freelancer by name and invites them', async ({ openApp, t }) => {
  // A retry finds the freelancer of the first attempt in the directory too.
  const suffix = randomInt(100_000, 1_000_000);
  const freelancer = await createListedFreelancer(`جُمانة الأنصاري ${suffix}`);
  const employer = await registerUser('employer');
  await postJob(employer);
  const page = await openApp(employer, '/my-jobs');

  await page.getByRole('tab', { name: t('jobs.mine.sections.freelancers') }).click();
  await getText(page, 'سلمى الحربي').waitFor();
  await page.getByRole('searchbox').fill(`جمانه انصاري ${suffix}`);
  await expect(getText(page, 'سلمى الحربي')).toBeHidden();
  await expect(getText(page, freelancer.name)).toBeVisible();
  // The first check also passes on the skeleton.
  await expect(getText(page, 'سلمى الحربي')).toBeHidden();
  await getText(page, freelancer.name).click();
  await getButton(page, t('profiles.freelancer.invite')).click();
  const sheet = getSheet(page, t('proposals.invite.title'));
  await sheet.getByRole('radio', { name: JOB_TITLE }).click();
  await getButton(sheet, t('proposals.invite.send')).click();
  await sheet.waitFor({ state: 'detached' });

  await expect(getText(await openApp(freelancer, '/invitations'), JOB_TITLE)).toBeVisible();
});

test("a contract leads to the employer's hire rate", async ({ openApp, t }) => {
  const { employer, freelancer, path } = await createActiveContract();
  const page = await openApp(freelancer, path);

  await page.getByRole('link', { name: employer.name }).click();

  await expect(page).toHaveURL(new RegExp(`/employers/${employer.id}`));
  await expect(getText(page, '100%')).toBeVisible();
  await expect(getText(page, t('profiles.employer.noOpenJobs'))).toBeVisible();
});

test('a guest swipes through a portfolio item', async ({ openApp, t }) => {
  const { id } = await signInUser('freelancer@mithaq.test');
  const page = await openApp(null, `/freelancers/${id}`);
  await getButton(page, 'هوية محمصة «سَمرة»').click();
  await getButton(page, t('profiles.portfolio.viewImage', { number: 1, total: 3 })).click();
  await getButton(page, t('files.share')).click({ trial: true });

  await swipeHorizontally(page, { fromX: 80, toX: 300, y: 400 });

  const name = t('files.imagePosition', { number: 2, total: 3 });
  await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
});
