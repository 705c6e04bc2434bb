import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getButton, getSheet } from '@/e2e/support/controls';

/** From the employer's screen of a completed contract. */
export async function openInviteSheet(page: Page, t: TFunction) {
  await getButton(page, t('common.actions.more')).click();
  await page.getByRole('button', { name: t('contracts.actions.rehire') }).click();
  return getSheet(page, t('proposals.invite.title'));
}
