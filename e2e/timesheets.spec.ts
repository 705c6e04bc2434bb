import { getButton, getInput, getSheet, getText } from '@/e2e/support/controls';
import { DAY, HOUR } from '@/e2e/support/dev-server';
import { fillCard, getPaymentResult, TEST_CARDS } from '@/e2e/support/payments';
import { expect, test } from '@/e2e/support/test';
import { createMidweekContract, fillManualEntry, getSecondsUntil } from '@/e2e/support/timesheets';
import { getBalance } from '@/e2e/support/wallet';
import { describeMinutes, formatMinutes } from '@/i18n/durations';
import { formatMoney } from '@/i18n/money';

const MONDAY_MORNING = DAY + 9 * HOUR;

test('acceptance check 9: 1 h on top of 9.5 of 10 is refused with 0.5 h remaining', async ({
  openApp,
  t,
}) => {
  const { freelancer, path } = await createMidweekContract(570);
  const page = await openApp(freelancer, path);
  await getButton(page, t('timesheets.entries.add')).click();
  await fillManualEntry(page, t, '١');

  await getButton(page, t('timesheets.form.add.action')).click();

  const message = t('timesheets.errors.weekly_cap_exceeded', {
    remaining_minutes: describeMinutes(30),
  });
  await expect(getText(page, message)).toBeVisible();
  await expect(getInput(page, t('timesheets.form.hours'))).toHaveValue('١');
});

test('an hourly contract runs from hire to Monday payout to ending', async ({
  openApp,
  advanceClock,
  t,
}) => {
  test.slow();
  const { employer, freelancer, path } = await createMidweekContract(300);
  const freelancerPage = await openApp(freelancer, path);
  const employerPage = await openApp(employer, path);
  await getText(employerPage, t('timesheets.progress.title')).waitFor();

  await test.step('the timer continues after a restart and opens its contract', async () => {
    await getInput(freelancerPage, t('timesheets.timer.note')).fill('شاشة تتبّع الطلب');
    await getButton(freelancerPage, t('timesheets.timer.start')).click();
    await expect(getText(employerPage, t('timesheets.timer.running'))).toBeVisible();
    await advanceClock(HOUR);
    await freelancerPage.goto('/wallet');
    await freelancerPage.getByRole('timer').filter({ hasText: '01:00:' }).click();
    await getButton(freelancerPage, t('timesheets.timer.stop')).click();
    await expect(getText(freelancerPage, t('timesheets.timer.stopped'))).toBeVisible();
    await expect(
      getText(freelancerPage, t('timesheets.progress.remaining', { time: formatMinutes(240) })),
    ).toBeVisible();
  });

  await test.step('the employer queries, the freelancer replies and the employer approves', async () => {
    await advanceClock(await getSecondsUntil(10 * HOUR));
    await employerPage.goto('/');
    await getText(employerPage, t('home.waiting.kinds.review_week')).click();
    await getText(employerPage, t('timesheets.week.statuses.logged')).click();
    await getButton(employerPage, t('timesheets.query.open')).click();
    await getInput(employerPage, t('timesheets.query.label')).fill('ما سبب الساعات الخمس؟');
    await getButton(employerPage, t('timesheets.query.screen.action')).click();
    await expect(getText(employerPage, t('timesheets.query.screen.success'))).toBeVisible();

    await freelancerPage.goto(path);
    await getText(freelancerPage, t('timesheets.week.statuses.queried')).click();
    await getButton(freelancerPage, t('timesheets.reply.open')).click();
    await getInput(freelancerPage, t('timesheets.reply.label')).fill('تغيّرت واجهة الخادم.');
    await getButton(freelancerPage, t('timesheets.reply.screen.action')).click();

    await expect(getText(employerPage, 'تغيّرت واجهة الخادم.')).toBeVisible();
    await getButton(employerPage, t('timesheets.approve.action')).click();
    const sheet = getSheet(employerPage, t('timesheets.approve.title'));
    await getButton(sheet, t('timesheets.approve.action')).click();
    await expect(getText(employerPage, t('timesheets.approve.success'))).toBeVisible();
  });

  await test.step('Monday pays 540, and the employer tops up 600', async () => {
    await advanceClock(await getSecondsUntil(MONDAY_MORNING));
    await freelancerPage.goto('/wallet');
    await expect(getBalance(freelancerPage, 'pending')).toHaveText(formatMoney('540.00', 'SAR'));

    await employerPage.goto(path);
    await expect(getText(employerPage, formatMoney('600.00', 'SAR'))).toBeVisible();
    await getButton(employerPage, t('timesheets.topUp')).click();
    const sheet = getSheet(employerPage, t('payments.titles.top_up'));
    await fillCard(sheet, t, TEST_CARDS.madaApproved);
    await getButton(sheet, t('payments.actions.top_up')).click();
    await expect(getPaymentResult(sheet, t('payments.success.top_up'))).toBeVisible();
    await expect(getButton(employerPage, t('timesheets.topUp'))).toHaveCount(0);
  });

  await test.step('ending with 3 hours logged refunds 700, and Monday completes', async () => {
    await freelancerPage.goto(path);
    await getButton(freelancerPage, t('timesheets.timer.start')).click();
    await expect(getButton(freelancerPage, t('timesheets.timer.stop'))).toBeVisible();
    await advanceClock(3 * HOUR);
    await employerPage.goto(path);
    await getButton(employerPage, t('common.actions.more')).click();
    await getButton(employerPage, t('timesheets.end.action')).click();
    const sheet = getSheet(employerPage, t('timesheets.end.title'));
    await expect(sheet).toContainText(formatMoney('700.00', 'SAR'));
    await getButton(sheet, t('timesheets.end.action')).click();
    await expect(getText(employerPage, t('timesheets.notices.ending'))).toBeVisible();

    await advanceClock(await getSecondsUntil(MONDAY_MORNING));
    await employerPage.goto(path);
    // The hint under the payments contains the same word.
    const completedStatus = new RegExp(`^${t('contracts.statuses.completed')}$`);
    await expect(getText(employerPage, completedStatus)).toBeVisible();
    await freelancerPage.goto('/wallet');
    await expect(getBalance(freelancerPage, 'pending')).toHaveText(formatMoney('270.00', 'SAR'));
  });
});
