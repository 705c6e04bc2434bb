import { getButton, getText } from '@/e2e/support/controls';
import { API_URL } from '@/e2e/support/environment';
import { captureDataStates } from '@/e2e/support/states';
import { expect, test } from '@/e2e/support/test';
import { signInUser } from '@/e2e/support/users';

test('legal pages', async ({ openApp, capture, locale, t }) => {
  const page = await openApp(null, '/account');
  for (const slug of ['terms', 'privacy', 'fees', 'operator'] as const) {
    await getButton(page, t(`legal.pages.${slug}`)).click();
    await expect(getText(page, /\d{4}-\d{2}/)).toBeVisible();
    await capture(page, `legal-${slug}`);
    await page.goBack();
  }

  await page.goto(`${API_URL}/legal/${locale}/fees`);
  await capture(page, 'legal-web');
});

test('legal page states', async ({ openApp, capture }) => {
  const page = await openApp(null, '/legal/terms');
  await getText(page, /\d{4}-\d{2}/).waitFor();
  await captureDataStates(page, capture, 'legal-page', { showsOneObject: true });
});

test('newer terms', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('returning@mithaq.test'), '/account');
  await expect(getButton(page, t('legal.update.later'))).toBeVisible();
  await capture(page, 'legal-update');
  await getButton(page, t('legal.update.read')).click();
  await expect(getText(page, t('legal.acceptances'))).toBeVisible();
  await capture(page, 'legal-overview');
  await captureDataStates(page, capture, 'legal-overview');
});
