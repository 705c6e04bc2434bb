import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { approveMilestone, createActiveContract, submitMilestone } from '@/e2e/support/contracts';
import { getButton, getInput, getText } from '@/e2e/support/controls';
import { MINUTE } from '@/e2e/support/dev-server';
import { createFundedContract, refundMilestone } from '@/e2e/support/payments';
import { expect, test } from '@/e2e/support/test';
import { registerUser } from '@/e2e/support/users';

/** Returns a page that shows what the phone would print. */
async function openSharedDocument(page: Page, t: TFunction): Promise<Page> {
  const download = page.waitForEvent('download');
  await getButton(page, t('documents.share')).click();
  const printedPage = await page.context().newPage();
  await printedPage.setContent(await readFile(await (await download).path(), 'utf8'));
  return printedPage;
}

test("an employer's billing details appear as text on the next receipt", async ({ openApp, t }) => {
  const companyName = '<b>مؤسسة نجد</b>';
  const employer = await registerUser('employer');
  const page = await openApp(employer, '/account');
  await getText(page, t('documents.billing.title')).click();
  await getInput(page, t('documents.billing.companyName')).fill(companyName);
  await getInput(page, t('documents.vatNumber')).fill('٣١٠١ ٢٢٣٩ ٣٥٠٠ ٠٠٣');
  await getButton(page, t('common.actions.save')).click();
  await expect(getText(page, t('documents.billing.saved'))).toBeVisible();
  const contract = await createFundedContract(employer, await registerUser('freelancer'));

  await page.goto(`/contracts/${contract.id}`);
  await page.getByRole('button', { name: '307.50' }).click();
  const receipt = await openSharedDocument(page, t);

  for (const text of [companyName, '310122393500003', '307.50 SAR']) {
    await expect(getText(receipt, text)).toBeVisible();
  }
});

test('a freelancer shares the tax invoice of a commission', async ({ openApp, t }) => {
  const { employer, freelancer, milestoneId } = await createActiveContract();
  await submitMilestone(freelancer, milestoneId);
  await approveMilestone(employer, milestoneId);
  const page = await openApp(freelancer, '/wallet');

  await getText(page, t('wallet.entryTypes.commission')).click();
  await getButton(page, t('documents.openInvoice')).click();
  await expect(getText(page, /INV-\d{6}/)).toBeVisible();
  const invoice = await openSharedDocument(page, t);

  await expect(getText(invoice, '3.91 SAR')).toBeVisible();
  await expect(invoice.locator('svg')).toBeVisible();
});

test("a refund's receipt appears in the list", async ({ openApp, advanceClock, t }) => {
  const { employer, freelancer, milestoneId } = await createActiveContract();
  await refundMilestone(freelancer, milestoneId);
  const page = await openApp(employer, '/account');
  await getText(page, t('documents.title')).click();
  await getText(page, t('documents.emptyTitle')).waitFor();

  // The refund and its receipt are two periodic tasks, in no fixed order.
  await advanceClock(MINUTE);
  await advanceClock(MINUTE);
  await getText(page, /RFD-\d{6}/).click();

  await expect(getText(page, t('documents.originalReceipt'))).toBeVisible();
});
