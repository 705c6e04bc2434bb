import { signInAgent, signInSecondAgent } from '@/e2e/support/agent';
import { createChat, getComposer, sendMessage } from '@/e2e/support/chat';
import { createActiveContract } from '@/e2e/support/contracts';
import { getButton, getInput, getText } from '@/e2e/support/controls';
import { postJob } from '@/e2e/support/jobs';
import {
  claimCasePath,
  decideReport,
  reportJob,
  SANCTION_REASON,
  selectMenuItem,
  sendReport,
} from '@/e2e/support/moderation';
import { createCompletedContract, submitReview } from '@/e2e/support/reviews';
import { expect, test } from '@/e2e/support/test';
import { registerUser } from '@/e2e/support/users';
import { verifyIdentity } from '@/e2e/support/verification';

test('a reported job is taken down, and both sides are told', async ({ openApp, t }) => {
  const employer = await registerUser('employer');
  const jobPath = `/jobs/${(await postJob(employer)).id}`;
  const reporterPage = await openApp(await registerUser('freelancer'), jobPath);
  await selectMenuItem(reporterPage, t, t('moderation.report.titles.job'));
  await sendReport(reporterPage, t);

  const agent = await signInAgent();
  const agentPage = await openApp(agent, await claimCasePath(agent, 'report', employer));
  await agentPage
    .getByRole('radio', { name: t('moderation.review.consequences.taken_down') })
    .click();
  await getInput(agentPage, t('agent.reason')).fill(SANCTION_REASON);
  await getButton(agentPage, t('agent.submitDecision')).click();
  await getButton(agentPage, t('agent.confirmTitle')).click();
  await expect(getText(agentPage, t('agent.decided'))).toBeVisible();

  await reporterPage.goto('/notifications');
  await expect(getText(reporterPage, 'اتخذنا إجراءً بشأن بلاغك')).toBeVisible();
  const employerPage = await openApp(employer, '/notifications');
  await getText(employerPage, 'أزلنا محتوى لك').click();
  await expect(getButton(employerPage, t('moderation.sanctions.appeal'))).toBeVisible();
  const guestPage = await openApp(null, jobPath);
  await expect(getText(guestPage, t('common.states.notFoundTitle'))).toBeVisible();
});

test('a reported message turns into a removed one in the open thread', async ({ openApp, t }) => {
  const { employer, freelancer, chatPath } = await createChat();
  const page = await openApp(freelancer, chatPath);
  await sendMessage(await openApp(employer, chatPath), t, 'أرسل رقم حسابك البنكي');
  await getText(page, 'أرسل رقم حسابك البنكي').waitFor();

  await selectMenuItem(page, t, t('moderation.report.titles.message'));
  await getButton(page, t('moderation.report.reportMessage')).click();
  await sendReport(page, t);
  await decideReport(employer, 'taken_down');

  await expect(getText(page, t('chat.thread.removedContent'))).toBeVisible();
});

test('a reported review leaves the profile', async ({ openApp, t }) => {
  const { employer, freelancer, contractId } = await createCompletedContract();
  await submitReview(employer, contractId, 'تعليق مسيء');
  await submitReview(freelancer, contractId, 'شكرًا لكم');
  const page = await openApp(freelancer, `/freelancers/${freelancer.id}`);

  await getButton(page, t('moderation.report.titles.review')).click();
  await sendReport(page, t);
  await expect(getText(page, 'تعليق مسيء')).toBeVisible();
  await decideReport(employer, 'taken_down');

  await expect(getText(page, 'تعليق مسيء')).toBeHidden();
});

test('a report of a profile is dismissed', async ({ openApp, t }) => {
  const employer = await registerUser('employer');
  const page = await openApp(await registerUser('freelancer'), `/employers/${employer.id}`);

  await selectMenuItem(page, t, t('moderation.report.titles.profile'));
  await sendReport(page, t);
  await decideReport(employer, 'dismissed');

  await page.goto('/notifications');
  await expect(getText(page, 'راجعنا بلاغك')).toBeVisible();
});

test('a block closes the chat for both until it is removed', async ({ openApp, t }) => {
  const { employer, freelancer, chatPath } = await createChat();
  const peerPage = await openApp(employer, chatPath);
  const page = await openApp(freelancer, chatPath);
  await getComposer(peerPage, t).waitFor();

  await selectMenuItem(page, t, t('moderation.block.action'));
  await getButton(page, t('moderation.block.confirm')).click();
  await expect(getText(page, t('moderation.closedChat.blocked'))).toBeVisible();
  await expect(getText(peerPage, t('chat.thread.closed'))).toBeVisible();

  await page.goto('/account');
  await getButton(page, t('moderation.blocked.title')).click();
  await getButton(page, t('moderation.unblock.action')).click();
  await getButton(page.getByRole('dialog'), t('moderation.unblock.action')).click();
  await expect(getText(page, t('moderation.blocked.emptyTitle'))).toBeVisible();
  await expect(getComposer(peerPage, t)).toBeVisible();
});

test("a block leaves a running contract's chat open", async ({ openApp, t }) => {
  const { employer, freelancer } = await createActiveContract();
  const page = await openApp(employer, `/freelancers/${freelancer.id}`);

  await selectMenuItem(page, t, t('moderation.block.action'));
  await expect(getText(page, t('moderation.block.runningContract'))).toBeVisible();
  await getButton(page, t('moderation.block.confirm')).click();
  await expect(getText(page, t('moderation.block.done'))).toBeVisible();

  await page.goto('/messages');
  await getText(page, freelancer.name).click();
  await expect(getComposer(page, t)).toBeVisible();
});

test('a suspended user appeals, and another agent lifts the suspension', async ({ openApp, t }) => {
  const employer = await registerUser('employer');
  await reportJob((await postJob(employer)).id);
  await decideReport(employer, 'suspended');
  const page = await openApp(employer, '/account');

  await getButton(page, t('moderation.sanctions.open')).click();
  await page.getByRole('button', { name: SANCTION_REASON }).click();
  await getButton(page, t('moderation.sanctions.appeal')).click();
  await page.locator('textarea').fill('لم أطلب الدفع خارج المنصة، وأرجو مراجعة القرار.');
  await getButton(page, t('tickets.send')).click();
  await page.waitForURL(/tickets\/[\da-f-]{36}/);

  const agent = await signInSecondAgent();
  const agentPage = await openApp(agent, await claimCasePath(agent, 'ticket', employer));
  const liftLabel = t('moderation.appeal.actions.lift_suspension');
  await getButton(agentPage, liftLabel).click();
  await getButton(agentPage.getByRole('dialog'), liftLabel).click();
  await expect(getText(agentPage, t('moderation.sanctions.states.partlyReversed'))).toBeVisible();

  await page.goto('/account');
  await expect(getButton(page, t('moderation.blocked.title'))).toBeVisible();
  await expect(getText(page, t('account.suspension.title'))).toBeHidden();
});

test('a verified user who changes their name loses the badge', async ({ openApp, t }) => {
  const user = await registerUser('freelancer');
  await verifyIdentity(user);
  const page = await openApp(user, '/settings/details');

  await page.getByRole('textbox').first().fill('سلمى محمود');
  await getButton(page, t('common.actions.save')).click();
  await getButton(page, t('moderation.rename.confirm')).click();

  await expect(getText(page, t('verification.statuses.none'))).toBeVisible();
});
