import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { signInAgent } from '@/e2e/support/agent';
import { getButton, getText } from '@/e2e/support/controls';
import { attachFiles } from '@/e2e/support/files';
import { expect, test } from '@/e2e/support/test';
import { registerUser } from '@/e2e/support/users';
import { ID_IMAGE } from '@/e2e/support/verification';

// A retry finds the case of the first attempt in the queue too.
const NAME = `جمانة الشهري ${randomInt(100_000, 1_000_000)}`;

async function sendPassport(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('verification.documentTypes.passport') }).click();
  await attachFiles(page, t, [ID_IMAGE], getButton(page, t('verification.sides.front')));
  await expect(getText(page, t('verification.replaceImage'))).toBeVisible();
  await getButton(page, t('verification.submit')).click();
  await expect(getText(page, t('verification.pendingTitle'))).toBeVisible();
}

async function decideCase(page: Page, t: TFunction, rejectionReason?: string) {
  await page.goto('/queues');
  await page.getByRole('button', { name: NAME }).click();
  await getButton(page, t('agent.claim')).click();
  await expect(getButton(page, t('verification.review.sides.front'))).toBeVisible();
  const outcome = rejectionReason ? 'rejected' : 'approved';
  await page.getByRole('radio', { name: t(`agent.outcomes.${outcome}`) }).click();
  if (rejectionReason) await page.getByRole('checkbox', { name: rejectionReason }).click();
  await getButton(page, t('agent.submitDecision')).click();
  await getButton(page, t('agent.confirmTitle')).click();
  await expect(getText(page, t('agent.decided'))).toBeVisible();
}

test('an agent rejects a document, then approves its resubmission', async ({ openApp, t }) => {
  const page = await openApp(await registerUser('freelancer', NAME), '/settings/verification');
  const agentPage = await openApp(await signInAgent());
  const reason = t('verification.review.reasons.unreadable');

  await sendPassport(page, t);
  await decideCase(agentPage, t, reason);
  await expect(getText(page, reason)).toBeVisible();

  await sendPassport(page, t);
  await decideCase(agentPage, t);
  await expect(getText(page, t('verification.verifiedTitle'))).toBeVisible();
});
