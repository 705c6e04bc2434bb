import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createActiveContract, submitMilestone } from '@/e2e/support/contracts';
import { getButton, getInput } from '@/e2e/support/controls';
import { createMidweekContract } from '@/e2e/support/timesheets';
import { unwrapReply, type TestUser } from '@/e2e/support/users';

const DESCRIPTION = 'وصلني الشعار دون دليل الألوان، والملفات المصدرية ناقصة.';
export const REPLY = 'سلّمت الشعار بصيغه الثلاث، ولم تصلني الألوان المعتمدة لإكمال الدليل.';
export const RULING = 'اكتمل الشعار ولم يكتمل دليل الألوان، فيُقسم المبلغ مناصفة.';

export async function createSubmittedContract() {
  const contract = await createActiveContract();
  await submitMilestone(contract.freelancer, contract.milestoneId);
  return contract;
}

/** A week of six hours at 100 SAR. */
export async function createUnpaidWeek() {
  const { employer, freelancer, contractId } = await createMidweekContract(360);
  const params = { path: { contract_id: contractId } };
  const timesheet = await unwrapReply(
    freelancer.api.GET('/contracts/{contract_id}/timesheet', { params }),
  );
  return { employer, path: `/weeks/${timesheet.current_week.id}` };
}

export function replyToDispute(user: TestUser, disputeId: string) {
  const options = { params: { path: { dispute_id: disputeId } }, body: { text: REPLY } };
  return unwrapReply(user.api.POST('/disputes/{dispute_id}/messages', options));
}

export async function openDisputeForm(page: Page, t: TFunction) {
  const name = t('contracts.timeline.options', { title: '' });
  await page.getByRole('button', { name }).first().click();
  await page.getByRole('button', { name: t('contracts.actions.dispute') }).click();
}

export async function fillDisputeForm(page: Page, t: TFunction) {
  await page.getByRole('radio', { name: t('disputes.reasons.quality.title') }).click();
  await getInput(page, t('disputes.open.description')).fill(DESCRIPTION);
  await getButton(page, t('disputes.open.action')).click();
}

export async function fillSplitRuling(page: Page, t: TFunction) {
  await page.getByRole('radio', { name: t('disputes.outcomes.split') }).click();
  await getInput(page, t('agent.reason')).fill(RULING);
}
