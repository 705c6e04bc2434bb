import type { Page } from '@playwright/test';

import { createActiveContract, submitMilestone } from '@/e2e/support/contracts';
import { getButton, getText } from '@/e2e/support/controls';
import { createHireableProposal, hireFreelancer, TEST_CARDS } from '@/e2e/support/payments';
import { MILESTONE_TITLES } from '@/e2e/support/proposals';
import { captureDataStates } from '@/e2e/support/states';
import { test } from '@/e2e/support/test';
import { registerUser, signInUser } from '@/e2e/support/users';

async function openContract(page: Page, title: string, timelineTitle: string) {
  await getText(page, title).click();
  await getText(page, timelineTitle).waitFor();
}

test("employer's contracts", async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('employer@mithaq.test'), '/contracts');
  await getText(page, t('contracts.totals.in_escrow')).waitFor();
  await capture(page, 'contracts-list');

  await openContract(page, 'متجر إلكتروني للعطور', t('contracts.timeline.title'));
  await capture(page, 'contract-in-review');

  await getButton(page, t('contracts.actions.approve')).click();
  await capture(page, 'contract-approve');
  await getButton(page, t('contracts.actions.goBack')).click();

  await getButton(page, t('common.actions.more')).click();
  await capture(page, 'contract-menu');

  await getButton(page, t('contracts.actions.add_milestone')).click();
  await capture(page, 'contract-propose-milestone');
  await captureDataStates(page, capture, 'contract-propose-milestone', { showsOneObject: true });
});

const MILESTONE_FORMS = [
  { route: 'request-changes', label: 'contracts.requestChanges.reason' },
  { route: 'request-cancellation', label: 'contracts.requestCancellation.reason' },
  { route: 'propose-due-date', label: 'contracts.proposeDueDate.date' },
] as const;

for (const { route, label } of MILESTONE_FORMS) {
  test(`${route} form`, async ({ openApp, capture, t }) => {
    const { employer, milestoneId, path } = await createActiveContract();
    const page = await openApp(employer, `${path}/${route}?milestoneId=${milestoneId}`);
    await getText(page, t(label)).waitFor();
    await capture(page, `contract-${route}`);
    await captureDataStates(page, capture, `contract-${route}`, { showsOneObject: true });
  });
}

test('amendment', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('employer@mithaq.test'), '/contracts');
  await openContract(page, 'مقالات لمدونة محمصة قهوة', t('contracts.timeline.title'));
  await capture(page, 'contract-amendment');
  await captureDataStates(page, capture, 'contract', { showsOneObject: true });
});

test('cancelled contract', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('employer@mithaq.test'), '/contracts');
  await page.getByRole('tab', { name: t('contracts.list.filters.cancelled') }).click();
  await openContract(page, 'استبيان رضا لعملاء المقهى', t('contracts.timeline.title'));
  await capture(page, 'contract-cancelled');
});

test('requested changes', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/contracts');
  await openContract(page, 'رسوم معلوماتية لتقرير مدرسي', t('contracts.timeline.title'));
  await capture(page, 'contract-changes-requested');

  await getButton(page, t('contracts.actions.submit')).click();
  await capture(page, 'contract-submit');
  await captureDataStates(page, capture, 'contract-submit', { showsOneObject: true });
});

test('milestone menu and its sheets', async ({ openApp, capture, t }) => {
  const { freelancer, milestoneId, path } = await createActiveContract();
  await submitMilestone(freelancer, milestoneId);
  const page = await openApp(freelancer, path);
  const menuButton = getButton(
    page,
    t('contracts.timeline.options', { title: MILESTONE_TITLES[0] }),
  );
  await menuButton.click();
  await capture(page, 'contract-milestone-menu');

  await getButton(page, t('contracts.submissions.history')).click();
  await capture(page, 'contract-submissions');

  await page.reload();
  await menuButton.click();
  await getButton(page, t('contracts.actions.refund')).click();
  await capture(page, 'contract-refund');
});

test('completed contracts', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/contracts');
  await page.getByRole('tab', { name: t('contracts.list.filters.completed') }).click();
  await capture(page, 'contracts-completed');

  await openContract(page, 'إخراج كتالوج عطور', t('contracts.timeline.title'));
  await capture(page, 'contract-completed');
});

test('unpaid contract', async ({ openApp, capture, t }) => {
  const { employer, proposal } = await createHireableProposal();
  const contract = await hireFreelancer(employer, proposal, TEST_CARDS.madaDeclined);
  const page = await openApp(employer, `/contracts/${contract.id}`);
  await getText(page, t('contracts.notices.awaitPayment')).waitFor();
  await capture(page, 'contract-unpaid');
});

test('no contracts', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('freelancer'), '/contracts');
  await getText(page, t('contracts.list.empty.ongoing')).waitFor();
  await capture(page, 'contracts-empty');
  await captureDataStates(page, capture, 'contracts');
});
