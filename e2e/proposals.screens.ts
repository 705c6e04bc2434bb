import { getButton, getInput, getSheet, getText } from '@/e2e/support/controls';
import { openInviteSheet } from '@/e2e/support/invitations';
import { JOB_TITLE, postJob } from '@/e2e/support/jobs';
import { createHireableProposal } from '@/e2e/support/payments';
import { addMilestone, fillMilestone } from '@/e2e/support/proposal-form';
import { COVER_LETTER, createProposal, MILESTONE_TITLES } from '@/e2e/support/proposals';
import { createCompletedContract } from '@/e2e/support/reviews';
import { captureDataStates } from '@/e2e/support/states';
import { expect, test } from '@/e2e/support/test';
import { registerUser, signInUser, unwrapReply } from '@/e2e/support/users';

test('fixed proposal form', async ({ openApp, capture, t }) => {
  const job = await postJob(await registerUser('employer'), {
    title: 'تصميم هوية بصرية لمحمصة بن',
  });
  const page = await openApp(await registerUser('freelancer'), `/jobs/${job.id}/propose`);
  await getButton(page, t('proposals.form.submit')).click();
  await capture(page, 'proposal-form-errors');

  await addMilestone(page, t, { title: MILESTONE_TITLES[0], amount: '300', dueInDays: 10 });
  const sheet = await fillMilestone(page, t, {
    title: MILESTONE_TITLES[1],
    amount: '300',
    dueInDays: 20,
  });
  await capture(page, 'proposal-milestone-sheet');

  await getButton(sheet, t('proposals.form.saveMilestone')).click();
  await sheet.waitFor({ state: 'detached' });
  await getInput(page, t('proposals.form.coverLetter')).fill(COVER_LETTER);
  await expect(page.getByTestId('net-amount')).toContainText('540');
  await capture(page, 'proposal-form');
});

test('hourly proposal form', async ({ openApp, capture, t }) => {
  const job = await postJob(await registerUser('employer'), {
    title: 'مصمم لمنشورات أسبوعية',
    budget_type: 'hourly',
    budget_min: '80',
    budget_max: '120',
  });
  const page = await openApp(await registerUser('freelancer'), `/jobs/${job.id}/propose`);
  await getInput(page, t('proposals.terms.hourlyRate')).fill('100');
  await getInput(page, t('proposals.terms.weeklyLimit')).fill('10');
  await expect(page.getByTestId('net-amount')).toContainText('900');
  await capture(page, 'proposal-form-hourly');
  await captureDataStates(page, capture, 'proposal-form', { showsOneObject: true });
});

test('sent proposal', async ({ openApp, capture, t }) => {
  const { freelancer, proposal } = await createHireableProposal();
  const page = await openApp(freelancer, `/jobs/${proposal.job.id}`);
  await getButton(page, t('proposals.actions.openOwn')).waitFor();
  await capture(page, 'proposal-duplicate');

  await getButton(page, t('proposals.actions.openOwn')).click();
  await getText(page, COVER_LETTER).waitFor();
  await capture(page, 'proposal-detail');

  await getButton(page, t('proposals.actions.withdraw')).click();
  await getSheet(page, t('proposals.detail.withdrawTitle')).waitFor();
  await capture(page, 'proposal-withdraw');
  await getButton(page, t('common.actions.cancel')).click();
  await captureDataStates(page, capture, 'proposal-detail', { showsOneObject: true });
});

test('received proposals and their comparison', async ({ openApp, capture, t }) => {
  const employer = await signInUser('employer@mithaq.test');
  const jobs = await unwrapReply(
    employer.api.GET('/jobs/mine', { params: { query: { status: 'open' } } }),
  );
  const job = jobs.results.find(({ title }) => title === JOB_TITLE);
  const page = await openApp(employer, `/jobs/${job?.id}/proposals`);
  await page.getByRole('tab', { name: t('proposals.received.sort.price') }).click();
  await page.getByTestId('received-proposal').first().waitFor();
  await capture(page, 'proposals-received');

  await page.getByTestId('received-proposal').first().click();
  await getText(page, t('proposals.detail.coverLetter')).waitFor();
  await capture(page, 'proposal-detail-employer');

  await page.goBack();
  await getButton(page, t('proposals.comparison.start')).click();
  await getText(page, t('proposals.comparison.earliest')).waitFor();
  await capture(page, 'proposals-comparison');
  await captureDataStates(page, capture, 'proposals-comparison', { showsOneObject: true });
});

test('selecting proposals to compare', async ({ openApp, capture, t }) => {
  const employer = await registerUser('employer');
  const job = await postJob(employer);
  for (const name of [
    'فهد العتيبي',
    'سلمى عادل',
    'هبة مصطفى',
    'عبد الرحمن بن عبد العزيز القحطاني',
  ]) {
    await createProposal(await registerUser('freelancer', name), job.id);
  }
  const page = await openApp(employer, `/jobs/${job.id}/proposals`);
  await getButton(page, t('proposals.comparison.start')).click();
  await page
    .getByRole('checkbox', { name: t('proposals.comparison.select') })
    .first()
    .click();
  await capture(page, 'proposals-selection');
});

test('editing a proposal', async ({ openApp, capture }) => {
  const { freelancer, proposal } = await createHireableProposal();
  const page = await openApp(freelancer, `/proposals/${proposal.id}/edit`);
  await page.getByTestId('net-amount').waitFor();
  await capture(page, 'proposal-edit');
  await captureDataStates(page, capture, 'proposal-edit', { showsOneObject: true });
});

test('no invitations', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('freelancer'), '/invitations');
  await getText(page, t('proposals.invitations.emptyBody')).waitFor();
  await capture(page, 'invitations-empty');
  await captureDataStates(page, capture, 'invitations');
});

test('no received proposals', async ({ openApp, capture, t }) => {
  const employer = await registerUser('employer');
  const page = await openApp(employer, `/jobs/${(await postJob(employer)).id}/proposals`);
  await getText(page, t('proposals.received.emptyTitle')).waitFor();
  await capture(page, 'proposals-received-empty');
  await captureDataStates(page, capture, 'proposals-received', { showsOneObject: true });
});

test('my proposals and invitations', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/proposals');
  await getText(page, t('proposals.invitations.pending')).waitFor();
  await capture(page, 'proposals-sent');

  await getText(page, t('proposals.invitations.pending')).click();
  await getButton(page, t('proposals.invitations.decline')).first().waitFor();
  await capture(page, 'invitations');
});

test('no proposals', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('freelancer'), '/proposals');
  await getText(page, t('proposals.sent.emptyTitle')).waitFor();
  await capture(page, 'proposals-sent-empty');
  await captureDataStates(page, capture, 'proposals-sent');
});

test('invite sheet', async ({ openApp, capture, t }) => {
  const { employer, path } = await createCompletedContract();
  await postJob(employer, { title: 'تصميم قائمة المشروبات الشتوية' });
  await postJob(employer, { title: 'تصميم لوحة الفرع الجديد' });
  const page = await openApp(employer, path);
  const sheet = await openInviteSheet(page, t);
  await getButton(sheet, t('proposals.invite.send')).waitFor();
  await capture(page, 'invite-sheet');
});
