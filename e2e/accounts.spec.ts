import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createPhoneNumber, enterCode, waitForCode } from '@/e2e/support/accounts';
import { getButton, getInput, getSheet, getText, selectOption } from '@/e2e/support/controls';
import { expect, test } from '@/e2e/support/test';
import { guestApi, registerUser, TEST_PASSWORD, unwrapReply } from '@/e2e/support/users';

const NEW_PASSWORD = 'new-secret-2027';

function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name });
}

function getBackButton(page: Page): Locator {
  return page.getByLabel(/back$/i).filter({ visible: true });
}

async function getCenterX(locator: Locator): Promise<number> {
  return locator.evaluate((element) => {
    const { x, width } = element.getBoundingClientRect();
    return x + width / 2;
  });
}

/** React Navigation's arrow points left, unless it or an ancestor is flipped. */
async function isArrowFlipped(backButton: Locator): Promise<boolean> {
  return backButton.locator('img').evaluate((image) => {
    let scale = 1;
    for (let element: Element | null = image; element; element = element.parentElement) {
      scale *= new DOMMatrix(getComputedStyle(element).transform).a;
    }
    return scale < 0;
  });
}

async function signInByEmail(page: Page, email: string) {
  await getInput(page, 'البريد الإلكتروني').fill(email);
  await getInput(page, 'كلمة المرور').fill(TEST_PASSWORD);
  await getButton(page, 'تسجيل الدخول').click();
}

async function confirmByPassword(page: Page) {
  const sheet = getSheet(page, 'أكّد أنك صاحب الحساب');
  await getInput(sheet, 'كلمة المرور').fill(TEST_PASSWORD);
  await getButton(sheet, 'تأكيد').click();
}

test('acceptance check 1: choosing Arabic makes the app right-to-left, with back arrows pointing right', async ({
  openApp,
}) => {
  const user = await registerUser('freelancer');
  const page = await openApp(null, '/', { isFreshInstall: true });

  await page.getByRole('radio', { name: 'العربية' }).click();
  await getButton(page, 'ابدأ الآن').click();

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  expect(await getCenterX(getBackButton(page))).toBeGreaterThan(300);
  expect(await isArrowFlipped(getBackButton(page))).toBe(true);
  await signInByEmail(page, user.email);
  expect(await getCenterX(getTab(page, 'الرئيسية'))).toBeGreaterThan(
    await getCenterX(getTab(page, 'حسابي')),
  );
});

test('choosing English makes the app left-to-right, with back arrows pointing left', async ({
  openApp,
}) => {
  const page = await openApp(null, '/', { isFreshInstall: true });

  await page.getByRole('radio', { name: 'English' }).click();
  await getButton(page, 'Get started').click();

  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  expect(await getCenterX(getBackButton(page))).toBeLessThan(90);
  expect(await isArrowFlipped(getBackButton(page))).toBe(false);
});

for (const route of ['/sign-in', '/account']) {
  test(`the reload after a change of direction resumes on ${route}`, async ({ openApp }) => {
    const page = await openApp(null, '/welcome');
    await getButton(page, 'ابدأ الآن').waitFor();
    await page.evaluate(
      (href) => localStorage.setItem('locale.resumeRoute', JSON.stringify(href)),
      route,
    );

    await page.goto('/');

    await expect(getButton(page, 'تسجيل الدخول')).toBeVisible();
    await page.waitForLoadState('networkidle');
    await expect(page).toHaveURL(route);
  });
}

test('a guest browses jobs from the welcome screen', async ({ openApp }) => {
  const page = await openApp(null, '/', { isFreshInstall: true });

  await getButton(page, 'تصفّح المشاريع أولًا').click();

  await expect(getTab(page, 'المشاريع')).toHaveAttribute('aria-selected', 'true');
});

test('a guest returns to the job, then to the feed, after signing in', async ({ openApp, t }) => {
  const user = await registerUser('freelancer');
  const [job] = (await unwrapReply(guestApi.GET('/jobs'))).results;
  if (!job) throw new Error('GET /jobs returned no results.');
  const page = await openApp(null, '/jobs');
  await getText(page, job.title).click();

  await getButton(page, t('proposals.actions.signInToPropose')).click();
  await signInByEmail(page, user.email);

  await expect(page).toHaveURL(`/jobs/${job.id}`);
  await expect(getText(page, t('auth.signIn.title'))).toBeHidden();
  await getBackButton(page).click();
  await expect(page).toHaveURL('/jobs');
  await expect(getText(page, job.title)).toBeVisible();
});

test('registering by email leads through the role choice and the emailed code to that role’s tabs', async ({
  openApp,
}) => {
  const email = `dina-${randomUUID()}@example.com`;
  const page = await openApp(null, '/register');

  await getInput(page, 'الاسم الكامل').fill('دينا الشاذلي');
  await getInput(page, 'البريد الإلكتروني').fill(` ${email.toUpperCase()} `);
  await getInput(page, 'كلمة المرور').fill(TEST_PASSWORD);
  await selectOption(page, 'الدولة', 'مصر');
  await page.getByRole('checkbox').click();
  await getButton(page, 'إنشاء الحساب').click();
  await page.getByRole('radio', { name: 'أريد توظيف مستقل' }).click();
  await getButton(page, 'متابعة').click();
  await enterCode(page, await waitForCode('email', email));

  await expect(getTab(page, 'مشاريعي')).toBeVisible();
});

test('a new number registers with its code typed in Arabic digits', async ({ openApp }) => {
  const phone = createPhoneNumber();
  const page = await openApp(null, '/sign-in');

  await getTab(page, 'رقم الجوال').click();
  await getInput(page, 'رقم الجوال').fill(phone.local);
  await getButton(page, 'إرسال الرمز').click();
  const code = await waitForCode('sms', phone.international);
  await enterCode(
    page,
    code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit))),
  );
  await getInput(page, 'الاسم الكامل').fill('عمر الغامدي');
  await page.getByRole('checkbox').click();
  await getButton(page, 'إنشاء الحساب').click();
  await getButton(page, 'متابعة').click();
  await getTab(page, 'حسابي').click();

  await expect(getText(page, phone.international)).toBeVisible();
});

test('an emailed code resets the password and signs in', async ({ openApp }) => {
  const user = await registerUser('freelancer');
  const page = await openApp(null, '/sign-in');

  await getInput(page, 'البريد الإلكتروني').fill(user.email);
  await getButton(page, 'نسيت كلمة المرور؟').click();
  await getButton(page, 'إرسال الرمز').click();
  await enterCode(page, await waitForCode('email', user.email, 'كلمة المرور'));
  await getInput(page, 'كلمة المرور الجديدة').fill(NEW_PASSWORD);
  await getButton(page, 'حفظ كلمة المرور').click();

  await expect(getTab(page, 'الرئيسية')).toHaveAttribute('aria-selected', 'true');
});

test('switching the role changes the tabs', async ({ openApp }) => {
  const page = await openApp(await registerUser('freelancer'), '/account');

  await getTab(page, 'صاحب مشروع').click();

  await expect(getTab(page, 'مشاريعي')).toBeVisible();
});

test('the chosen language is saved to the account', async ({ openApp }) => {
  const user = await registerUser('freelancer');
  const page = await openApp(user, '/account');

  await page.getByRole('button', { name: 'اللغة' }).click();
  await page.getByRole('radio', { name: 'English' }).click();

  await expect(getText(page, 'Account and security')).toBeVisible();
  await expect.poll(async () => (await unwrapReply(user.api.GET('/me'))).locale).toBe('en');
});

test('a phone number is added by password and code', async ({ openApp }) => {
  const phone = createPhoneNumber();
  const page = await openApp(await registerUser('freelancer'), '/account');

  await page.getByRole('button', { name: 'رقم الجوال' }).click();
  await getInput(page, 'رقم الجوال').fill(phone.local);
  await getButton(page, 'متابعة').click();
  await confirmByPassword(page);
  await enterCode(page, await waitForCode('sms', phone.international));

  await expect(page.getByRole('button', { name: phone.international })).toBeVisible();
});

test('a changed password signs in', async ({ openApp }) => {
  const user = await registerUser('freelancer');
  const page = await openApp(user, '/settings/password');

  await getInput(page, 'كلمة المرور الجديدة').fill(NEW_PASSWORD);
  await getButton(page, 'حفظ كلمة المرور').click();
  await confirmByPassword(page);

  await expect(page).toHaveURL('/account');
  const reply = await guestApi.POST('/auth/login', {
    body: { email: user.email, password: NEW_PASSWORD },
  });
  expect(reply.response.status).toBe(200);
});

test('signing out everywhere returns another phone to Sign in', async ({ openApp }) => {
  const user = await registerUser('freelancer');
  const otherPage = await openApp(user, '/settings/details');
  const page = await openApp(user, '/account');

  await getButton(page, 'الخروج من كل الأجهزة').click();
  await getButton(getSheet(page, 'الخروج من كل الأجهزة'), 'الخروج من كل الأجهزة').click();
  await expect(getText(page, 'ابدأ مع ميثاق')).toBeVisible();
  await otherPage.reload();

  await expect(otherPage).toHaveURL('/sign-in');
});
