import { claimCase, signInAgent } from '@/e2e/support/agent';
import { getButton, getText } from '@/e2e/support/controls';
import { createHireableProposal, hireFreelancer, TEST_CARDS } from '@/e2e/support/payments';
import { captureDataStates } from '@/e2e/support/states';
import { test } from '@/e2e/support/test';
import {
  createIdempotencyHeader,
  registerUser,
  signInUser,
  unwrapReply,
} from '@/e2e/support/users';

test("a user's tickets", async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/tickets');
  await getText(page, t('tickets.statuses.answered')).waitFor();
  await capture(page, 'tickets-list');

  await getText(page, t('tickets.statuses.answered')).click();
  await getText(page, t('tickets.support')).waitFor();
  await capture(page, 'ticket-thread');
  await captureDataStates(page, capture, 'ticket-thread', { showsOneObject: true });
});

test('a first ticket', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('employer'), '/tickets');
  await getText(page, t('tickets.emptyTitle')).waitFor();
  await capture(page, 'tickets-list-empty');

  await getButton(page, t('tickets.open')).click();
  await capture(page, 'ticket-new');

  await page.goBack();
  await captureDataStates(page, capture, 'tickets-list');
});

test("an agent's ticket case", async ({ openApp, capture, t }) => {
  const agent = await signInAgent();
  const { params } = await claimCase(agent, 'ticket', await signInUser('dina@mithaq.test'));
  const page = await openApp(agent, `/agent/cases/${params.path.case_id}`);
  await getButton(page, t('tickets.sendReply')).waitFor();
  await capture(page, 'ticket-case');
});

test("the payments of a ticket's user", async ({ openApp, capture, t }) => {
  const { employer, proposal } = await createHireableProposal();
  await hireFreelancer(employer, proposal, TEST_CARDS.madaDeclined);
  await hireFreelancer(employer, proposal);
  const body = { subject: 'رُفضت بطاقتي', body: 'دفعت مرتين. هل خُصم المبلغ مرتين؟' };
  await unwrapReply(
    employer.api.POST('/tickets', { params: { header: createIdempotencyHeader() }, body }),
  );
  const agent = await signInAgent();
  const { params } = await claimCase(agent, 'ticket', employer);
  const page = await openApp(agent, `/agent/cases/${params.path.case_id}`);
  await getButton(page, t('tickets.agent.showTransactions')).click();
  await capture(page, 'ticket-case-payments');
});
