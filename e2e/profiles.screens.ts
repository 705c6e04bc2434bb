import { getButton, getText } from '@/e2e/support/controls';
import { captureDataStates } from '@/e2e/support/states';
import { test } from '@/e2e/support/test';
import { registerUser, signInUser } from '@/e2e/support/users';

test('directory and freelancer profile', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('employer@mithaq.test'), '/my-jobs');
  await page.getByRole('tab', { name: t('jobs.mine.sections.freelancers') }).click();
  await getText(page, t('profiles.figures.perHour')).waitFor();
  await capture(page, 'profiles-directory');

  await getButton(page, t('profiles.filters.title')).click();
  await capture(page, 'profiles-filters');
  await getButton(page, t('profiles.filters.apply')).click();

  await page.getByRole('searchbox').fill('سلمى الحربي');
  await getText(page, 'سلمى الحربي').click();
  await getButton(page, t('profiles.freelancer.invite')).waitFor();
  await capture(page, 'profiles-freelancer');
  await page.getByRole('heading', { name: t('reviews.title') }).scrollIntoViewIfNeeded();
  await capture(page, 'profiles-freelancer-about');

  await getButton(page, 'هوية محمصة «سَمرة»').click();
  await capture(page, 'profiles-portfolio-item');
  await getButton(page, t('profiles.portfolio.viewImage', { number: 1, total: 3 })).click();
  await capture(page, 'profiles-portfolio-viewer');
  await getButton(page, t('common.actions.close')).click();
  await captureDataStates(page, capture, 'profiles-portfolio-item', { showsOneObject: true });
});

test('directory for guests', async ({ openApp, capture }) => {
  const page = await openApp(null, '/freelancers');
  await page.getByRole('searchbox').fill('جدوى');
  await getText(page, 'سلمى الحربي').waitFor({ state: 'hidden' });
  await getText(page, 'السبيعي').waitFor();
  await capture(page, 'profiles-directory-guest');
  await getText(page, 'السبيعي').click();
  await capture(page, 'profiles-freelancer-long-name');
  await captureDataStates(page, capture, 'profiles-freelancer', { showsOneObject: true });
});

test('directory without results', async ({ openApp, capture, t }) => {
  const page = await openApp(null, '/freelancers');
  await page.getByRole('searchbox').fill('غواص');
  await getText(page, t('profiles.directory.noMatchTitle')).waitFor();
  await capture(page, 'profiles-directory-no-match');
  await captureDataStates(page, capture, 'profiles-directory');
});

test('employer profile', async ({ openApp, capture, t }) => {
  const employer = await signInUser('employer@mithaq.test');
  const page = await openApp(null, `/employers/${employer.id}`);
  await getText(page, t('profiles.employer.openJobs')).waitFor();
  await capture(page, 'profiles-employer');
  await captureDataStates(page, capture, 'profiles-employer', { showsOneObject: true });
});

test('profile editor', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/profile/edit');
  await getButton(page, t('profiles.photo.change')).waitFor();
  await capture(page, 'profiles-editor');
  await getText(page, t('profiles.hourlyRate')).scrollIntoViewIfNeeded();
  await capture(page, 'profiles-editor-rate');
  await captureDataStates(page, capture, 'profiles-editor');
});

test('empty own profile', async ({ openApp, capture, t }) => {
  const freelancer = await registerUser('freelancer');
  const page = await openApp(freelancer, `/freelancers/${freelancer.id}`);
  await getText(page, t('profiles.freelancer.unlisted')).waitFor();
  await capture(page, 'profiles-own-empty');
  await getButton(page, t('profiles.portfolio.add')).click();
  await capture(page, 'profiles-portfolio-new');
  await getButton(page, t('common.actions.save')).click();
  await capture(page, 'profiles-portfolio-new-invalid');
});

test('own portfolio item', async ({ openApp, capture, t }) => {
  const freelancer = await signInUser('freelancer@mithaq.test');
  const page = await openApp(freelancer, `/freelancers/${freelancer.id}`);
  await getButton(page, 'ملصقات مهرجان الورد').click();
  await getButton(page, t('profiles.portfolio.moveToFront')).waitFor();
  await capture(page, 'profiles-own-portfolio-item');

  await getButton(page, t('profiles.portfolio.delete')).click();
  await capture(page, 'profiles-portfolio-delete');
  await getButton(page, t('common.actions.close')).click();

  await getButton(page, t('common.actions.edit')).click();
  await getText(page, t('profiles.portfolio.imagesHint')).waitFor();
  await capture(page, 'profiles-portfolio-edit');
  await captureDataStates(page, capture, 'profiles-portfolio-edit', { showsOneObject: true });
});
