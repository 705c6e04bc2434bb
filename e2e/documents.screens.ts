import { getButton, getInput, getText } from '@/e2e/support/controls';
import { captureDataStates } from '@/e2e/support/states';
import { expect, test } from '@/e2e/support/test';
import { registerUser, signInUser } from '@/e2e/support/users';

for (const [handle, name, number] of [
  ['freelancer', 'invoice', /INV-\d+/],
  ['employer', 'receipt', /RCT-\d+/],
] as const) {
  test(`documents of the ${handle}`, async ({ openApp, capture, t }) => {
    const page = await openApp(await signInUser(`${handle}@mithaq.test`), '/documents');
    await expect(getText(page, number)).toBeVisible();
    await capture(page, `documents-${handle}`);
    await getText(page, number).click();
    await expect(getButton(page, t('documents.share'))).toBeVisible();
    await capture(page, `document-${name}`);
    await getText(page, t('documents.seller')).hover();
    await page.mouse.wheel(0, 2000);
    await capture(page, `document-${name}-end`);
    await captureDataStates(page, capture, `document-${name}`, { showsOneObject: true });
  });
}

test('documents of a new user', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('employer'), '/documents');
  await expect(getText(page, t('documents.emptyTitle'))).toBeVisible();
  await capture(page, 'documents-empty');
  await captureDataStates(page, capture, 'documents');
});

test('billing details', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('employer'), '/settings/billing');
  await getInput(page, t('documents.billing.companyName')).fill('مؤسسة نجد للتجارة');
  await getInput(page, t('documents.vatNumber')).fill('31012239');
  await getButton(page, t('common.actions.save')).click();
  await expect(getText(page, t('documents.errors.invalid_saudi_vat_number'))).toBeVisible();
  await capture(page, 'documents-billing');
  await captureDataStates(page, capture, 'documents-billing');
});
