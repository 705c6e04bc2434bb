import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getButton, getInput, getSheet, pickDate } from '@/e2e/support/controls';
import { getFutureDate } from '@/e2e/support/dev-server';

type MilestoneInput = { title: string; amount: string; dueInDays: number };

/** Opens the sheet of a new milestone and fills it, without saving. */
export async function fillMilestone(page: Page, t: TFunction, milestone: MilestoneInput) {
  await getButton(page, t('proposals.form.addMilestone')).click();
  const sheet = getSheet(page, t('proposals.form.addMilestone'));
  await getInput(sheet, t('proposals.form.milestoneTitle')).fill(milestone.title);
  await getInput(sheet, t('proposals.form.milestoneAmount')).fill(milestone.amount);
  await pickDate(
    sheet,
    t('proposals.form.milestoneDueDate'),
    await getFutureDate(milestone.dueInDays),
  );
  return sheet;
}

export async function addMilestone(page: Page, t: TFunction, milestone: MilestoneInput) {
  const sheet = await fillMilestone(page, t, milestone);
  await getButton(sheet, t('proposals.form.saveMilestone')).click();
  await sheet.waitFor({ state: 'detached' });
}
