import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { approveMilestone, createActiveContract, submitMilestone } from '@/e2e/support/contracts';
import { getButton, getSheet } from '@/e2e/support/controls';
import { DAY } from '@/e2e/support/dev-server';
import { TEST_PASSWORD, unwrapReply, type TestUser } from '@/e2e/support/users';

export const GRACE_PERIOD = 7 * DAY;

export function requestDeletion(user: TestUser) {
  return unwrapReply(user.api.POST('/me/deletion', { body: { password: TEST_PASSWORD } }));
}

export async function confirmDeletion(page: Page, t: TFunction): Promise<void> {
  await getButton(page, t('privacy.deletion.submit')).click();
  const sheet = getSheet(page, t('auth.identity.title'));
  await sheet.getByLabel(t('auth.fields.password'), { exact: true }).fill(TEST_PASSWORD);
  await getButton(sheet, t('auth.code.submit')).click();
}

/** A completed contract, after which the employer has nothing left to settle. */
export async function createPaidContract() {
  const contract = await createActiveContract(['300']);
  await submitMilestone(contract.freelancer, contract.milestoneId);
  await approveMilestone(contract.employer, contract.milestoneId);
  return contract;
}
