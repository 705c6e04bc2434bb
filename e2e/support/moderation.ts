import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Schemas } from '@/api/types';
import { claimCase, signInAgent } from '@/e2e/support/agent';
import { getButton, getText } from '@/e2e/support/controls';
import { registerUser, unwrapReply, type TestUser } from '@/e2e/support/users';

export const SANCTION_REASON = 'طلب الدفع خارج ميثاق، وهذا مخالف لشروط الاستخدام.';

export async function selectMenuItem(page: Page, t: TFunction, title: string): Promise<void> {
  await getButton(page, t('common.actions.more')).click();
  await getButton(page, title).click();
}

/** Fills and sends the open report form, and returns to the screen beneath. */
export async function sendReport(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('radio', { name: t('moderation.reasons.off_platform') }).click();
  await getButton(page, t('moderation.report.submit')).click();
  await getText(page, t('moderation.report.sentTitle')).waitFor();
  await getButton(page, t('common.actions.done')).click();
}

export async function reportJob(jobId: string): Promise<void> {
  const reporter = await registerUser('freelancer');
  const note = 'طلب مني رقم حسابي ليحوّل المبلغ مباشرة.';
  const body = { kind: 'job', object_id: jobId, reason: 'off_platform', note } as const;
  await unwrapReply(reporter.api.POST('/reports', { body }));
}

export async function decideReport(owner: TestUser, outcome: Schemas['ReportOutcome']) {
  const agent = await signInAgent();
  const options = await claimCase(agent, 'report', owner);
  const body = { outcome, reason: SANCTION_REASON };
  await unwrapReply(agent.api.POST('/agent/cases/{case_id}/report', { ...options, body }));
}

/** Claims the user's open case, and returns the app's route to it. */
export async function claimCasePath(agent: TestUser, queue: 'report' | 'ticket', user: TestUser) {
  return `/agent/cases/${(await claimCase(agent, queue, user)).params.path.case_id}`;
}
