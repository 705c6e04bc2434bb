import { claimCase, signInAgent, signInSecondAgent } from '@/e2e/support/agent';
import { getButton, getText } from '@/e2e/support/controls';
import { createSubmittedContract } from '@/e2e/support/disputes';
import { captureDataStates } from '@/e2e/support/states';
import { expect, test } from '@/e2e/support/test';
import { registerUser, unwrapReply } from '@/e2e/support/users';
import { submitPassport } from '@/e2e/support/verification';

const CASES = [
  { queue: 'verification', requester: 'يوسف الجندي' },
  { queue: 'payout_method', requester: 'هبة مصطفى' },
] as const;

for (const { queue, requester } of CASES) {
  test(`agent case ${queue}`, async ({ openApp, capture, t }) => {
    const page = await openApp(await signInAgent(), '/queues');
    await page.getByRole('checkbox', { name: t(`agent.queues.${queue}`) }).click();
    await capture(page, `agent-${queue}-queue`);
    await page.getByRole('button', { name: requester }).click();
    await capture(page, `agent-${queue}-unclaimed`);
    await getButton(page, t('agent.claim')).click();
    await expect(getButton(page, t('agent.submitDecision'))).toBeVisible();
    await capture(page, `agent-${queue}-claimed`);
    await page.getByRole('radio', { name: t('agent.outcomes.rejected') }).click();
    await getButton(page, t('agent.unclaim')).scrollIntoViewIfNeeded();
    await capture(page, `agent-${queue}-decision`);

    await getButton(page, t('agent.unclaim')).click();
    await getButton(page, t('agent.confirmUnclaim')).click();
    await expect(getButton(page, t('agent.claim'))).toBeVisible();
  });
}

test("a colleague's case", async ({ openApp, capture, t }) => {
  const user = await registerUser('freelancer');
  await submitPassport(user);
  const { params } = await claimCase(await signInSecondAgent(), 'verification', user);
  const page = await openApp(await signInAgent(), `/agent/cases/${params.path.case_id}`);
  await getText(page, t('agent.states.taken')).waitFor();
  await capture(page, 'agent-case-taken');
});

test('a dispute that awaits a reply', async ({ openApp, capture, t }) => {
  const { employer, milestoneId } = await createSubmittedContract();
  await unwrapReply(
    employer.api.POST('/milestones/{milestone_id}/dispute', {
      params: { path: { milestone_id: milestoneId } },
      body: { reason: 'quality', description: 'وصلني الشعار دون دليل الألوان.' },
    }),
  );
  const page = await openApp(await signInAgent(), '/queues');
  await page.getByRole('checkbox', { name: t('agent.queues.dispute') }).click();
  await getText(page, t('agent.replyPending')).first().waitFor();
  await capture(page, 'agent-dispute-queue');
});

test('the data states of the queues', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInAgent(), '/queues');
  await getButton(page, t('agent.claimOldest')).waitFor();
  await captureDataStates(page, capture, 'agent-queues');
});
