import { findCase, signInAgent } from '@/e2e/support/agent';
import { getButton, getInput, getSheet, getText } from '@/e2e/support/controls';
import {
  createSubmittedContract,
  createUnpaidWeek,
  fillDisputeForm,
  fillSplitRuling,
  openDisputeForm,
  replyToDispute,
} from '@/e2e/support/disputes';
import { captureDataStates } from '@/e2e/support/states';
import { expect, test } from '@/e2e/support/test';
import { signInUser } from '@/e2e/support/users';

test('a dispute from opening to ruling', async ({ openApp, capture, t }) => {
  test.slow();
  const { employer, freelancer, path } = await createSubmittedContract();
  const page = await openApp(employer, path);
  await openDisputeForm(page, t);
  await expect(getText(page, t('disputes.open.chatTitle'))).toBeVisible();
  await capture(page, 'dispute-form');
  await fillDisputeForm(page, t);
  await capture(page, 'dispute-confirmation');
  await getButton(page, t('disputes.open.confirm')).click();
  await getButton(page, t('disputes.viewContract')).click();
  await capture(page, 'dispute-contract-frozen');

  const agent = await signInAgent();
  const agentCase = await findCase(agent, 'dispute', employer);
  await replyToDispute(freelancer, agentCase.subject_id);
  const agentPage = await openApp(agent, `/agent/cases/${agentCase.id}`);
  await getButton(agentPage, t('agent.claim')).click();
  await fillSplitRuling(agentPage, t);
  await getInput(agentPage, t('agent.reason')).scrollIntoViewIfNeeded();
  await capture(agentPage, 'dispute-case-ruling');
  await getButton(agentPage, t('agent.submitDecision')).click();
  await capture(agentPage, 'dispute-case-confirmation');
  await getButton(getSheet(agentPage, t('agent.confirmTitle')), t('agent.confirmTitle')).click();

  await expect(getText(page, t('contracts.timeline.frozen'))).toBeHidden();
  await capture(page, 'dispute-contract-split');
  await getButton(page, t('disputes.view')).click();
  await expect(getText(page, t('disputes.outcomes.split'))).toBeVisible();
  await capture(page, 'dispute-resolved');
  await captureDataStates(page, capture, 'dispute', { showsOneObject: true });
});

test('the data states of the dispute form', async ({ openApp, capture, t }) => {
  const { employer, path } = await createSubmittedContract();
  const page = await openApp(employer, path);
  await openDisputeForm(page, t);
  await getButton(page, t('disputes.open.action')).click();
  await getText(page, t('disputes.open.chooseReason')).scrollIntoViewIfNeeded();
  await capture(page, 'dispute-form-errors');
  await captureDataStates(page, capture, 'dispute-form', { showsOneObject: true });
});

test('the respondent', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'));
  await getText(page, t('home.waiting.kinds.answer_dispute')).click();
  await expect(getButton(page, t('disputes.statement.reply'))).toBeVisible();
  await capture(page, 'dispute-open');
  await getButton(page, t('disputes.statement.reply')).click();
  await capture(page, 'dispute-statement');
  await captureDataStates(page, capture, 'dispute-statement', { showsOneObject: true });
});

test('the case file', async ({ openApp, capture, t }) => {
  const agent = await signInAgent();
  const agentCase = await findCase(agent, 'dispute', await signInUser('employer@mithaq.test'));
  const page = await openApp(agent, `/agent/cases/${agentCase.id}`);
  await expect(getButton(page, t('disputes.case.refresh'))).toBeAttached();
  await capture(page, 'dispute-case');
  for (const tab of ['work', 'chat', 'statements'] as const) {
    const control = page.getByText(t(`disputes.case.tabs.${tab}`), { exact: true });
    await control.click();
    await control.evaluate((element) => element.scrollIntoView());
    await capture(page, `dispute-case-${tab}`);
  }
  await getButton(page, t('disputes.case.writeMessage')).click();
  await getButton(page, t('agent.unclaim')).scrollIntoViewIfNeeded();
  await capture(page, 'dispute-case-message');
  await getButton(page, t('agent.unclaim')).click();
  await capture(page, 'dispute-case-unclaim');
  await getButton(getSheet(page, t('agent.unclaim')), t('common.actions.cancel')).click();
  await captureDataStates(page, capture, 'dispute-case', { showsOneObject: true });
});

test('a disputed week', async ({ openApp, capture, t }) => {
  const { employer, path } = await createUnpaidWeek();
  const page = await openApp(employer, path);
  await getButton(page, t('disputes.open.title')).click();
  await fillDisputeForm(page, t);
  await getButton(page, t('disputes.open.confirm')).click();
  await expect(getText(page, t('disputes.notices.waiting'))).toBeVisible();
  await page.goBack();
  await expect(getButton(page, t('disputes.view'))).toBeVisible();
  await capture(page, 'dispute-week');

  const agent = await signInAgent();
  const agentCase = await findCase(agent, 'dispute', employer);
  const agentPage = await openApp(agent, `/agent/cases/${agentCase.id}`);
  await getButton(agentPage, t('agent.claim')).click();
  await agentPage.getByText(t('disputes.case.tabs.work'), { exact: true }).click();
  await capture(agentPage, 'dispute-case-week');
});
