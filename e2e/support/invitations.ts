import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { approveMilestone, createActiveContract, submitMilestone } from '@/e2e/support/contracts';
import { getButton, getSheet } from '@/e2e/support/controls';

export async function createCompletedContract() {
  const contract = await createActiveContract(['300']);
  await submitMilestone(contract.freelancer, contract.milestoneId);
  await approveMilestone(contract.employer, contract.milestoneId);
  return contract;
}

/** From the employer's screen of a completed contract. */
export async function openInviteSheet(page: Page, t: TFunction) {
  await getButton(page, t('common.actions.more')).click();
  await page.getByRole('button', { name: t('contracts.actions.rehire') }).click();
  return getSheet(page, t('proposals.invite.title'));
}
