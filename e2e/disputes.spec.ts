import { findCase, signInAgent } from '@/e2e/support/agent';
import { getButton, getInput, getSheet, getText } from '@/e2e/support/controls';
import {
  createSubmittedContract,
  createUnpaidWeek,
  fillDisputeForm,
  fillSplitRuling,
  openDisputeForm,
  REPLY,
  RULING,
} from '@/e2e/support/disputes';
import { attachFiles, createPdf } from '@/e2e/support/files';
import { expect, test } from '@/e2e/support/test';
import { getBalance } from '@/e2e/support/wallet';

test('acceptance check 10: a 50% split nets the freelancer 135 and refunds 150', async ({
  openApp,
  t,
}) => {
  test.slow();
  const { employer, freelancer, path } = await createSubmittedContract();
  const employerPage = await openApp(employer, path);
  await openDisputeForm(employerPage, t);
  await fillDisputeForm(employerPage, t);
  await getButton(employerPage, t('disputes.open.confirm')).click();
  await expect(getText(employerPage, t('disputes.notices.waiting'))).toBeVisible();

  const freelancerPage = await openApp(freelancer);
  await getText(freelancerPage, t('home.waiting.kinds.answer_dispute')).click();
  await getButton(freelancerPage, t('disputes.statement.reply')).click();
  await getInput(freelancerPage, t('disputes.statement.text')).fill(REPLY);
  await attachFiles(freelancerPage, t, [createPdf('مراسلات.pdf')]);
  await expect(getButton(freelancerPage, t('files.open', { name: 'مراسلات.pdf' }))).toBeVisible();
  await getButton(freelancerPage, t('disputes.statement.send')).click();
  await expect(getText(freelancerPage, t('disputes.notices.inReview'))).toBeVisible();

  const agent = await signInAgent();
  const agentCase = await findCase(agent, 'dispute', employer);
  const agentPage = await openApp(agent, `/agent/cases/${agentCase.id}`);
  await getButton(agentPage, t('agent.claim')).click();
  await expect(getText(agentPage, 'مراسلات')).toBeVisible();
  await fillSplitRuling(agentPage, t);
  await getButton(agentPage, t('agent.submitDecision')).click();
  const confirmation = getSheet(agentPage, t('agent.confirmTitle'));
  await expect(confirmation.getByTestId('settlement-net')).toContainText('135.00');
  await getButton(confirmation, t('agent.confirmTitle')).click();

  await expect(getText(employerPage, RULING)).toBeVisible();
  await expect(employerPage.getByTestId('settlement-refund')).toContainText('150.00');
  await freelancerPage.goto('/wallet');
  await expect(getBalance(freelancerPage, 'pending')).toContainText('135');
});

test('the timesheet of a disputed week reaches the agent', async ({ openApp, t }) => {
  const { employer, path } = await createUnpaidWeek();
  const page = await openApp(employer, path);
  await getButton(page, t('disputes.open.title')).click();
  await fillDisputeForm(page, t);
  await getButton(page, t('disputes.open.confirm')).click();
  await expect(getText(page, t('disputes.notices.waiting'))).toBeVisible();

  const agent = await signInAgent();
  const agentCase = await findCase(agent, 'dispute', employer);
  const agentPage = await openApp(agent, `/agent/cases/${agentCase.id}`);
  await getButton(agentPage, t('agent.claim')).click();
  await agentPage.getByText(t('disputes.case.tabs.work'), { exact: true }).click();

  await expect(getText(agentPage, 'ربط الإشعارات')).toBeVisible();
});
