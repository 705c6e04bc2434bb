import { getButton, getInput, getSheet, getText } from '@/e2e/support/controls';
import { API_URL } from '@/e2e/support/environment';
import { expect, test } from '@/e2e/support/test';
import { signInUser } from '@/e2e/support/users';

test("a guest reads the operator's details", async ({ openApp, t }) => {
  const page = await openApp(null, '/account');

  await getButton(page, t('legal.pages.operator')).click();

  await expect(getText(page, '300000000000003')).toBeVisible();
});

test('reading the terms keeps the registration form', async ({ openApp, t }) => {
  const page = await openApp(null, '/register');
  await getInput(page, t('auth.fields.name')).fill('ريم الدوسري');

  await getButton(page, t('legal.pages.terms')).click();
  await expect(getText(page, 'خلال 14 يومًا من التسليم')).toBeVisible();
  await page.goBack();

  await expect(getInput(page, t('auth.fields.name'))).toHaveValue('ريم الدوسري');
});

test('the privacy policy is a web page in both languages', async ({ page }) => {
  await page.goto(`${API_URL}/legal/ar/privacy`);
  await expect(page.getByRole('heading', { name: 'سياسة الخصوصية' })).toBeVisible();

  await page.getByRole('link', { name: 'English' }).click();

  await expect(page.getByRole('heading', { name: 'Privacy Policy' })).toBeVisible();
});

test('a returning user reads and accepts the newer terms', async ({ openApp, t }) => {
  const page = await openApp(await signInUser('returning@mithaq.test'), '/account');
  const sheet = getSheet(page, t('legal.update.title'));

  await getButton(sheet, t('legal.update.read')).click();
  await expect(sheet).toBeHidden();
  await getButton(page, t('legal.update.accept')).click();

  await expect(getText(page, '2026-06')).toBeVisible();
  await expect(getText(page, '2027-01')).toBeVisible();
});
