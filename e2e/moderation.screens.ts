import { signInAgent, signInSecondAgent } from '@/e2e/support/agent';
import { createChat, sendMessage } from '@/e2e/support/chat';
import { createActiveContract } from '@/e2e/support/contracts';
import { getButton, getText } from '@/e2e/support/controls';
import { postJob } from '@/e2e/support/jobs';
import {
  claimCasePath,
  decideReport,
  reportJob,
  SANCTION_REASON,
  selectMenuItem,
} from '@/e2e/support/moderation';
import { captureDataStates } from '@/e2e/support/states';
import { test } from '@/e2e/support/test';
import { registerUser, signInUser, unwrapReply } from '@/e2e/support/users';

test('report and block from a chat', async ({ openApp, capture, t }) => {
  const { employer, freelancer, chatPath } = await createChat();
  const page = await openApp(freelancer, chatPath);
  await sendMessage(page, t, 'السلام عليكم، يسعدني البدء هذا الأسبوع.');
  const peerText = 'أرسل رقم حسابك وأحوّل لك مباشرة بعيدًا عن المنصة.';
  await sendMessage(await openApp(employer, chatPath), t, peerText);
  await getText(page, peerText).waitFor();

  await getButton(page, t('common.actions.more')).click();
  await capture(page, 'moderation-menu');
  await getButton(page, t('moderation.report.titles.message')).click();
  await capture(page, 'moderation-select-message');
  await getButton(page, t('moderation.report.reportMessage')).click();
  await page.getByRole('radio', { name: t('moderation.reasons.off_platform') }).click();
  await capture(page, 'moderation-report');
  await getButton(page, t('moderation.report.submit')).click();
  await getText(page, t('moderation.report.sentTitle')).waitFor();
  await capture(page, 'moderation-report-sent');
  await getButton(page, t('common.actions.done')).click();

  await decideReport(employer, 'taken_down');
  await selectMenuItem(page, t, t('moderation.block.action'));
  await getButton(page, t('moderation.block.confirm')).click();
  await getText(page, t('moderation.closedChat.blocked')).waitFor();
  await page.reload();
  await getText(page, t('moderation.closedChat.blocked')).waitFor();
  await capture(page, 'moderation-closed-chat');
  await page.goto('/settings/blocked');
  await getText(page, employer.name).waitFor();
  await capture(page, 'moderation-blocked');
  await captureDataStates(page, capture, 'moderation-blocked');
});

test('block during a contract', async ({ openApp, capture, t }) => {
  const { employer, freelancer } = await createActiveContract();
  const page = await openApp(employer, `/freelancers/${freelancer.id}`);
  await selectMenuItem(page, t, t('moderation.block.action'));
  await capture(page, 'moderation-block');
});

test('suspension and appeal', async ({ openApp, capture, t }) => {
  const employer = await registerUser('employer');
  const job = await postJob(employer);
  await reportJob(job.id);
  const agent = await signInAgent();
  const agentPage = await openApp(agent, await claimCasePath(agent, 'report', employer));
  await getText(agentPage, t('moderation.review.content')).waitFor();
  await capture(agentPage, 'moderation-case');
  await decideReport(employer, 'suspended');

  const page = await openApp(employer, `/jobs/${job.id}`);
  await getText(page, t('moderation.sanctions.removedJob')).waitFor();
  await capture(page, 'moderation-removed-job');
  await getButton(page, t('moderation.sanctions.open')).click();
  await getText(page, SANCTION_REASON).waitFor();
  await capture(page, 'moderation-decisions');
  await getText(page, SANCTION_REASON).click();
  await getButton(page, t('moderation.sanctions.appeal')).waitFor();
  await capture(page, 'moderation-decision');
  const decisionUrl = page.url();
  await getButton(page, t('moderation.sanctions.appeal')).click();
  await page.locator('textarea').fill('لم أطلب الدفع خارج المنصة.');
  await getButton(page, t('tickets.send')).click();
  await getText(page, t('tickets.sent')).waitFor();
  await page.goto('/account');
  await getText(page, t('account.suspension.title')).waitFor();
  await capture(page, 'moderation-suspended');

  const secondAgent = await signInSecondAgent();
  const appealPage = await openApp(
    secondAgent,
    await claimCasePath(secondAgent, 'ticket', employer),
  );
  await getButton(
    appealPage,
    t('moderation.appeal.actions.restore_content'),
  ).scrollIntoViewIfNeeded();
  await capture(appealPage, 'moderation-appeal');

  await page.goto(decisionUrl);
  await getButton(page, t('moderation.sanctions.viewAppeal')).waitFor();
  await captureDataStates(page, capture, 'moderation-decision', { showsOneObject: true });
});

test('a user without decisions or blocks', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('employer'), '/settings/blocked');
  await getText(page, t('moderation.blocked.emptyTitle')).waitFor();
  await capture(page, 'moderation-blocked-empty');
  await page.goto('/decisions');
  await getText(page, t('moderation.sanctions.emptyTitle')).waitFor();
  await capture(page, 'moderation-decisions-empty');
  await captureDataStates(page, capture, 'moderation-decisions');
});

test('renaming a verified account', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/settings/details');
  await page.getByRole('textbox').first().fill('سلمى محمود');
  await getButton(page, t('common.actions.save')).click();
  await getText(page, t('moderation.rename.title')).waitFor();
  await capture(page, 'moderation-rename');
});

test('removed profile', async ({ openApp, capture, t }) => {
  const [owner, reporter] = await Promise.all([
    registerUser('freelancer'),
    registerUser('employer'),
  ]);
  const body = { kind: 'profile', object_id: owner.id, reason: 'spam' } as const;
  await unwrapReply(reporter.api.POST('/reports', { body }));
  await decideReport(owner, 'taken_down');
  const page = await openApp(reporter, `/freelancers/${owner.id}`);
  await getButton(page, t('common.actions.more')).waitFor();
  await capture(page, 'moderation-removed-profile');

  const ownerPage = await openApp(owner, '/profile/edit');
  await getText(ownerPage, t('profiles.photo.title')).waitFor();
  await capture(ownerPage, 'moderation-removed-profile-editor');
});
