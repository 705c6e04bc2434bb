import type { Page } from '@playwright/test';

import { approveMilestone, createActiveContract, submitMilestone } from '@/e2e/support/contracts';
import { getButton, getInput, getText, pickDate } from '@/e2e/support/controls';
import { DAY, getFutureDate, getSentMessages } from '@/e2e/support/dev-server';
import { attachFiles, createPdf } from '@/e2e/support/files';
import { MILESTONE_TITLES } from '@/e2e/support/proposals';
import { expect, test } from '@/e2e/support/test';
import { unwrapReply, type TestUser } from '@/e2e/support/users';
import { getBalance } from '@/e2e/support/wallet';
import { formatDatePattern } from '@/i18n/dates';

async function fetchBalance(user: TestUser) {
  return (await unwrapReply(user.api.GET('/wallet'))).balances[0];
}

async function selectMenuItem(page: Page, name: string) {
  await getButton(page, 'خيارات أخرى').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function confirmSheet(page: Page, name: RegExp) {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function submitNote(page: Page, note: string) {
  await getButton(page, 'تسليم العمل').click();
  await getInput(page, 'ملاحظة التسليم').fill(note);
  await getButton(page, 'أرسل للمراجعة').click();
  await expect(getText(page, 'قيد المراجعة')).toBeVisible();
}

test('acceptance check 7: approved work is 270 pending, then available after 3 days', async ({
  openApp,
  advanceClock,
}) => {
  const { employer, freelancer, path } = await createActiveContract();
  const freelancerPage = await openApp(freelancer, path);
  await submitNote(freelancerPage, 'أنهيت الشعار ودليل الألوان.');
  const employerPage = await openApp(employer, path);

  await getButton(employerPage, 'اعتماد ودفع').click();
  await confirmSheet(employerPage, /^ادفع.*300/);
  await expect(getText(employerPage, 'دُفعت في')).toBeVisible();

  await freelancerPage.goto('/wallet');
  const availableBalance = getBalance(freelancerPage, 'available');
  await expect(getBalance(freelancerPage, 'pending')).toContainText('270');
  await expect(availableBalance).not.toContainText('270');
  await advanceClock(3 * DAY);
  await freelancerPage.reload();
  await expect(availableBalance).toContainText('270');
  expect(await fetchBalance(freelancer)).toMatchObject({ available: '270.00', pending: '0.00' });
});

test('the employer downloads a submitted file under its own name', async ({ openApp, t }) => {
  const { employer, freelancer, path } = await createActiveContract();
  const name = 'عقد العمل (نسخة ٢).pdf';
  const freelancerPage = await openApp(freelancer, path);
  await getButton(freelancerPage, 'تسليم العمل').click();
  await attachFiles(freelancerPage, t, [createPdf(name)]);
  await getButton(freelancerPage, t('files.open', { name })).waitFor();
  await getButton(freelancerPage, 'أرسل للمراجعة').click();
  await getText(freelancerPage, 'قيد المراجعة').waitFor();
  const employerPage = await openApp(employer, path);

  const download = employerPage.waitForEvent('download');
  await getButton(employerPage, t('files.open', { name })).click();

  expect((await download).suggestedFilename()).toBe(name);
});

test('the freelancer reads requested changes and resubmits', async ({ openApp }) => {
  const { employer, freelancer, milestoneId, path } = await createActiveContract();
  await submitMilestone(freelancer, milestoneId);
  const employerPage = await openApp(employer, path);

  await getButton(employerPage, 'طلب تعديلات').click();
  await getInput(employerPage, 'ما الذي يحتاج إلى تعديل؟').fill('كبّر اسم المقهى.');
  await getButton(employerPage, 'أرسل طلب التعديلات').click();
  await expect(getText(employerPage, 'بانتظار التعديلات')).toBeVisible();
  const freelancerPage = await openApp(freelancer, path);
  await expect(getText(freelancerPage, 'كبّر اسم المقهى.')).toBeVisible();
  await submitNote(freelancerPage, 'كبّرت الاسم.');

  await expect(getText(employerPage, 'كبّرت الاسم.')).toBeVisible();
});

test('unreviewed work is paid after 14 days and two reminders', async ({
  openApp,
  advanceClock,
}) => {
  const { employer, freelancer, milestoneId, path } = await createActiveContract(['300']);
  await submitMilestone(freelancer, milestoneId);

  for (const dayCount of [7, 6, 1]) await advanceClock(dayCount * DAY);

  const page = await openApp(freelancer, path);
  await expect(getText(page, 'دُفعت تلقائيًا').locator('..')).toContainText('270');
  await expect(getText(page, 'اكتمل العقد في')).toBeVisible();
  await expect
    .poll(async () => {
      const emails = await getSentMessages('email', employer.email);
      return emails.filter(({ subject }) => subject.includes('تذكير بمراجعة التسليم'));
    })
    .toHaveLength(2);
});

test('a proposed milestone joins the contract once accepted', async ({ openApp }) => {
  const { employer, freelancer, path } = await createActiveContract(['300']);
  const freelancerPage = await openApp(freelancer, path);
  await selectMenuItem(freelancerPage, 'اقتراح مرحلة جديدة');
  await getInput(freelancerPage, 'عنوان المرحلة').fill('بطاقات العمل');
  await getInput(freelancerPage, 'المبلغ').fill('١٥٠');
  await pickDate(freelancerPage, 'موعد التسليم', await getFutureDate(30));
  await getButton(freelancerPage, 'أرسل الاقتراح').click();
  await getText(freelancerPage, 'بانتظار الطرف الآخر').waitFor();
  const employerPage = await openApp(employer, path);

  await getButton(employerPage, 'موافقة').click();
  await confirmSheet(employerPage, /أوافق على التعديل/);

  await expect(getText(employerPage, 'متبقٍ').locator('..')).toContainText('150');
});

test('a due date moves once accepted', async ({ openApp }) => {
  const { employer, freelancer, path } = await createActiveContract(['300']);
  const dueDate = await getFutureDate(20);
  const freelancerPage = await openApp(freelancer, path);
  await selectMenuItem(freelancerPage, 'اقتراح موعد جديد');
  await pickDate(freelancerPage, 'الموعد الجديد', dueDate);
  await getButton(freelancerPage, 'أرسل الاقتراح').click();
  await getText(freelancerPage, 'بانتظار الطرف الآخر').waitFor();
  const employerPage = await openApp(employer, path);

  await getButton(employerPage, 'موافقة').click();
  await confirmSheet(employerPage, /أوافق على التعديل/);

  await expect(
    getText(employerPage, `التسليم ${formatDatePattern(dueDate, 'd MMMM')}`),
  ).toBeVisible();
  await expect(employerPage.getByRole('dialog')).toHaveCount(0);
});

test('an unfunded milestone is removed from its own menu', async ({ openApp }) => {
  const { freelancer, path } = await createActiveContract();
  const page = await openApp(freelancer, path);

  await getButton(page, `خيارات مرحلة ${MILESTONE_TITLES[1]}`).click();
  await getButton(page, 'حذف المرحلة').click();
  await confirmSheet(page, /احذف المرحلة/);

  await expect(getText(page, 'حُذفت قبل تمويلها')).toBeVisible();
});

test("the freelancer's consent refunds the only milestone and cancels the contract", async ({
  openApp,
}) => {
  const { employer, freelancer, path } = await createActiveContract(['300']);
  const employerPage = await openApp(employer, path);
  await selectMenuItem(employerPage, 'طلب إلغاء المرحلة');
  await getInput(employerPage, 'سبب الإلغاء').fill('تأجّل افتتاح المقهى.');
  await getButton(employerPage, 'أرسل طلب الإلغاء').click();
  await getText(employerPage, 'بانتظار الطرف الآخر').waitFor();
  const freelancerPage = await openApp(freelancer, path);

  await getButton(freelancerPage, 'موافقة').click();
  await confirmSheet(freelancerPage, /^أعِد.*300/);

  await expect(getText(freelancerPage, 'أُلغي العقد في')).toBeVisible();
  await expect(getText(freelancerPage, 'مسترد').locator('..')).toContainText('300');
});

test('ending after a paid milestone completes the contract', async ({ openApp }) => {
  const { employer, freelancer, milestoneId, path } = await createActiveContract();
  await submitMilestone(freelancer, milestoneId);
  await approveMilestone(employer, milestoneId);
  const page = await openApp(employer, path);

  await selectMenuItem(page, 'إنهاء العقد');
  await page
    .getByRole('dialog', { name: 'إنهاء العقد الآن؟' })
    .getByRole('button', { name: 'إنهاء العقد' })
    .click();

  await expect(getText(page, 'اكتمل العقد في')).toBeVisible();
  await expect(getText(page, 'حُذفت قبل تمويلها')).toBeVisible();
});
