import { getButton, getInput, getSheet, getText } from '@/e2e/support/controls';
import { postJob } from '@/e2e/support/jobs';
import { createHireableProposal } from '@/e2e/support/payments';
import { addMilestone } from '@/e2e/support/proposal-form';
import { COVER_LETTER, createProposal, MILESTONE_TITLES } from '@/e2e/support/proposals';
import { expect, test } from '@/e2e/support/test';
import { registerUser } from '@/e2e/support/users';

async function createJobWithThreeProposals() {
  const employer = await registerUser('employer');
  const job = await postJob(employer);
  await createProposal(await registerUser('freelancer', 'فهد العتيبي'), job.id, ['700']);
  await createProposal(await registerUser('freelancer', 'سلمى عادل'), job.id, ['300', '300']);
  await createProposal(await registerUser('freelancer', 'هبة مصطفى'), job.id, ['400', '250']);
  return { employer, path: `/jobs/${job.id}/proposals` };
}

test('acceptance check 3: proposing 600 as two milestones of 300 shows a net of 540', async ({
  openApp,
  t,
}) => {
  const job = await postJob(await registerUser('employer'));
  const page = await openApp(await registerUser('freelancer'), `/jobs/${job.id}`);

  await getButton(page, t('proposals.actions.propose')).click();
  await addMilestone(page, t, { title: MILESTONE_TITLES[0], amount: '300', dueInDays: 10 });
  await addMilestone(page, t, { title: MILESTONE_TITLES[1], amount: '٣٠٠', dueInDays: 20 });

  await expect(page.getByTestId('net-amount')).toHaveText(/^\D*540\D*$/);
  await getInput(page, t('proposals.form.coverLetter')).fill(COVER_LETTER);
  await getButton(page, t('proposals.form.submit')).click();
  await expect(getText(page, t('proposals.detail.awaitingDecision'))).toBeVisible();
});

test('acceptance check 4: a second proposal is blocked with a message', async ({ openApp, t }) => {
  const { freelancer, proposal } = await createHireableProposal();

  const page = await openApp(freelancer, `/jobs/${proposal.job.id}/propose`);

  await expect(getText(page, t('proposals.errors.duplicate_proposal'))).toBeVisible();
  await expect(getButton(page, t('proposals.form.submit'))).toBeHidden();
  await expect(createProposal(freelancer, proposal.job.id)).rejects.toThrow('duplicate_proposal');
});

test('a job links its freelancer to the proposal already sent', async ({ openApp, t }) => {
  const { freelancer, proposal } = await createHireableProposal();
  const page = await openApp(freelancer, `/jobs/${proposal.job.id}`);

  await getButton(page, t('proposals.actions.openOwn')).click();

  await expect(getText(page, COVER_LETTER)).toBeVisible();
});

test('an hourly proposal previews the net of a full week', async ({ openApp, t }) => {
  const job = await postJob(await registerUser('employer'), { budget_type: 'hourly' });
  const page = await openApp(await registerUser('freelancer'), `/jobs/${job.id}/propose`);

  await getInput(page, t('proposals.terms.hourlyRate')).fill('١٠٠');
  await getInput(page, t('proposals.terms.weeklyLimit')).fill('10');

  await expect(page.getByTestId('net-amount')).toHaveText(/^\D*900\D*$/);
});

test('a freelancer adds a milestone to a sent proposal', async ({ openApp, t }) => {
  const { freelancer, proposal } = await createHireableProposal();
  const page = await openApp(freelancer, `/proposals/${proposal.id}`);

  await getButton(page, t('proposals.actions.edit')).click();
  await addMilestone(page, t, { title: MILESTONE_TITLES[2], amount: '100', dueInDays: 30 });
  await getButton(page, t('proposals.form.save')).click();

  await expect(page.getByTestId('net-amount')).toHaveText([/^\D*630\D*$/]);
});

test('a freelancer withdraws a proposal', async ({ openApp, t }) => {
  const { freelancer, proposal } = await createHireableProposal();
  const page = await openApp(freelancer, `/proposals/${proposal.id}`);

  await getButton(page, t('proposals.actions.withdraw')).click();
  await getButton(
    getSheet(page, t('proposals.detail.withdrawTitle')),
    t('proposals.actions.withdraw'),
  ).click();

  await expect(getText(page, t('proposals.status.withdrawn'))).toBeVisible();
});

test("a decline reaches the freelancer's open screen", async ({ openApp, t }) => {
  const { employer, freelancer, proposal } = await createHireableProposal();
  const freelancerPage = await openApp(freelancer, `/proposals/${proposal.id}`);
  const page = await openApp(employer, `/proposals/${proposal.id}`);
  await getText(freelancerPage, t('proposals.detail.awaitingDecision')).waitFor();

  await getButton(page, t('proposals.actions.decline')).click();
  await getButton(
    getSheet(page, t('proposals.detail.declineTitle')),
    t('proposals.actions.decline'),
  ).click();

  await expect(
    getText(freelancerPage, t('proposals.detail.declineReason.employer_decision')),
  ).toBeVisible();
});

test('an employer sorts proposals by price', async ({ openApp, t }) => {
  const { employer, path } = await createJobWithThreeProposals();
  const page = await openApp(employer, path);

  await page.getByRole('tab', { name: t('proposals.received.sort.price') }).click();

  await expect(page.getByTestId('received-proposal')).toHaveText([/600/, /650/, /700/]);
});

test('an employer compares three proposals side by side', async ({ openApp, t }) => {
  const { employer, path } = await createJobWithThreeProposals();
  const page = await openApp(employer, path);

  await getButton(page, t('proposals.comparison.start')).click();

  await expect(getText(page, t('proposals.comparison.earliest'))).toBeVisible();
  await expect(
    getButton(page, t('proposals.comparison.hire', { name: 'هبة مصطفى' })),
  ).toBeVisible();
});
