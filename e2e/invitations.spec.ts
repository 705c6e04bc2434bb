import { getButton, getInput, getSheet, getText } from '@/e2e/support/controls';
import { openInviteSheet } from '@/e2e/support/invitations';
import { fillJobForm, postJob } from '@/e2e/support/jobs';
import { createCompletedContract } from '@/e2e/support/reviews';
import { expect, test } from '@/e2e/support/test';
import { registerUser, unwrapReply } from '@/e2e/support/users';

const NEXT_JOB_TITLE = 'تصميم قائمة المشروبات الشتوية';
const MESSAGE = 'سعدنا بعملك السابق ونودّ تكرار التجربة.';

test('an employer invites a past freelancer to an open job', async ({ openApp, t }) => {
  const { employer, freelancer, path } = await createCompletedContract();
  await postJob(employer, { title: NEXT_JOB_TITLE });
  const sheet = await openInviteSheet(await openApp(employer, path), t);

  await getInput(sheet, t('proposals.invite.message')).fill(MESSAGE);
  await getButton(sheet, t('proposals.invite.send')).click();
  await sheet.waitFor({ state: 'detached' });

  const page = await openApp(freelancer, '/invitations');
  await expect(page.getByRole('button', { name: NEXT_JOB_TITLE })).toContainText(MESSAGE);
});

test('an employer without an open job posts one, which sends the invitation', async ({
  openApp,
  t,
}) => {
  const { employer, freelancer, path } = await createCompletedContract();
  const employerPage = await openApp(employer, path);
  const sheet = await openInviteSheet(employerPage, t);

  await getButton(sheet, t('proposals.invite.postJob')).click();
  await fillJobForm(employerPage, NEXT_JOB_TITLE);
  await getButton(employerPage, t('jobs.form.publish')).click();

  await expect(getText(employerPage, t('proposals.invite.sentWithJob'))).toBeVisible();
  await expect(getText(await openApp(freelancer, '/invitations'), NEXT_JOB_TITLE)).toBeVisible();
});

test('a freelancer declines an invitation', async ({ openApp, t }) => {
  const [employer, freelancer] = await Promise.all([
    registerUser('employer'),
    registerUser('freelancer'),
  ]);
  const body = { job_id: (await postJob(employer)).id, freelancer_id: freelancer.id };
  await unwrapReply(employer.api.POST('/invitations', { body }));
  const page = await openApp(freelancer, '/invitations');

  await getButton(page, t('proposals.invitations.decline')).click();
  const sheet = getSheet(page, t('proposals.invitations.declineTitle'));
  await getButton(sheet, t('proposals.invitations.confirmDecline')).click();

  await expect(getText(page, t('proposals.invitations.emptyTitle'))).toBeVisible();
});
