import { getButton, getInput, getText, selectOption } from '@/e2e/support/controls';
import { JOB_DESCRIPTION, JOB_TITLE, postJob } from '@/e2e/support/jobs';
import { hireFreelancer } from '@/e2e/support/payments';
import { createProposal } from '@/e2e/support/proposals';
import { captureDataStates } from '@/e2e/support/states';
import { test } from '@/e2e/support/test';
import { registerUser, signInUser } from '@/e2e/support/users';

test('job feed and detail', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/jobs');
  await getText(page, JOB_TITLE).waitFor();
  await capture(page, 'jobs-feed');

  await getButton(page, t('jobs.filters.title')).click();
  await page.getByRole('checkbox', { name: t('jobs.budgetTypes.fixed') }).click();
  await capture(page, 'jobs-filters');
  await getButton(page, t('jobs.filters.apply')).click();

  await page.getByRole('searchbox').fill('زرافة');
  await getText(page, t('jobs.feed.noMatchTitle')).waitFor();
  await capture(page, 'jobs-no-match');

  await page.getByRole('searchbox').fill('العمارة النجدية');
  await getText(page, JOB_TITLE).click();
  await getText(page, t('jobs.detail.budget')).waitFor();
  await capture(page, 'job-detail');
  await getText(page, t('jobs.detail.hireRate')).scrollIntoViewIfNeeded();
  await capture(page, 'job-detail-employer');
  await captureDataStates(page, capture, 'job-detail', { showsOneObject: true });
});

test('job list states', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('employer@mithaq.test'), '/my-jobs');
  await getText(page, JOB_TITLE).waitFor();
  await captureDataStates(page, capture, 'my-jobs');

  const guestPage = await openApp(null, '/jobs');
  await getButton(guestPage, t('jobs.filters.title')).waitFor();
  await captureDataStates(guestPage, capture, 'jobs-feed');
});

test('own jobs', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('employer@mithaq.test'), '/my-jobs');
  await getText(page, JOB_TITLE).waitFor();
  await capture(page, 'my-jobs');

  await getText(page, JOB_TITLE).click();
  await getButton(page, t('jobs.actions.close')).waitFor();
  await capture(page, 'job-detail-owner');
  await getButton(page, t('jobs.actions.close')).click();
  await capture(page, 'job-close');
});

test('a new job and a filled job', async ({ openApp, capture, t }) => {
  const employer = await registerUser('employer');
  const job = await postJob(employer);
  const page = await openApp(employer, `/jobs/${job.id}`);
  await getButton(page, t('jobs.actions.inviteFreelancers')).waitFor();
  await capture(page, 'job-new');

  await getButton(page, t('jobs.actions.inviteFreelancers')).click();
  await getButton(page, t('discovery.freelancers.save')).first().waitFor();
  await capture(page, 'job-directory');

  await hireFreelancer(employer, await createProposal(await registerUser('freelancer'), job.id));
  await page.goBack();
  await getButton(page, t('proposals.actions.openContract')).waitFor();
  await capture(page, 'job-filled');
});

test('job draft', async ({ openApp, capture, t }) => {
  const employer = await registerUser('employer');
  const draft = await postJob(employer, { status: 'draft', budget_min: null, budget_max: null });
  const page = await openApp(employer, `/jobs/${draft.id}`);
  await getText(page, t('jobs.detail.notices.draft')).waitFor();
  await capture(page, 'job-draft');

  await getButton(page, t('jobs.actions.completeDraft')).click();
  await getInput(page, t('jobs.fields.title')).waitFor();
  await capture(page, 'job-edit');
  await captureDataStates(page, capture, 'job-edit', { showsOneObject: true });
});

test('job form', async ({ openApp, capture, t, locale }) => {
  const page = await openApp(await registerUser('employer'), '/my-jobs');
  await getButton(page, t('jobs.actions.post')).waitFor();
  await capture(page, 'my-jobs-empty');

  await getButton(page, t('jobs.actions.post')).click();
  await getInput(page, t('jobs.fields.title')).fill(JOB_TITLE);
  await selectOption(page, t('jobs.fields.category'), locale === 'ar' ? 'الجرافيكي' : 'Graphic');
  await page.getByRole('checkbox', { name: 'Illustrator' }).click();
  await getInput(page, t('jobs.fields.description')).fill(JOB_DESCRIPTION);
  await capture(page, 'job-form');

  await getInput(page, t('jobs.fields.budgetMin')).fill('800');
  await getInput(page, t('jobs.fields.budgetMax')).fill('500');
  await getButton(page, t('jobs.form.publish')).click();
  await getText(page, t('common.form.reviewFields')).waitFor();
  await getText(page, t('jobs.form.free')).scrollIntoViewIfNeeded();
  await capture(page, 'job-form-budget-error');
});
