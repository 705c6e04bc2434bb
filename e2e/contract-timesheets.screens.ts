// The name sorts before the files that move the clock, which would escalate the seeded queried week.
import { getButton, getInput, getText } from '@/e2e/support/controls';
import { captureDataStates } from '@/e2e/support/states';
import { test } from '@/e2e/support/test';
import { fillManualEntry } from '@/e2e/support/timesheets';
import { signInUser } from '@/e2e/support/users';

const DESIGN_CONTRACT = 'مصمم لمهام أسبوعية متنوعة';
const MAINTENANCE_CONTRACT = 'صيانة تطبيق الولاء للمقهى';

test("freelancer's timesheet", async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/contracts');
  await getText(page, DESIGN_CONTRACT).click();
  await getInput(page, t('timesheets.timer.note')).fill('قائمة رمضان');
  await capture(page, 'timesheet-idle');

  await getButton(page, t('timesheets.timer.start')).click();
  await getButton(page, t('timesheets.timer.stop')).waitFor();
  await capture(page, 'timesheet-running');

  await getButton(page, t('timesheets.entries.add')).click();
  await fillManualEntry(page, t, '٢');
  await capture(page, 'timesheet-add-time');

  await page.goto('/');
  await page.getByRole('timer').waitFor();
  await capture(page, 'timesheet-timer-bar');

  await page.getByRole('timer').click();
  await getButton(page, t('timesheets.timer.stop')).click();
  await getText(page, t('timesheets.weeks.previous')).click();
  await getText(page, t('timesheets.week.statuses.settled')).waitFor();
  await capture(page, 'timesheet-previous-weeks');

  await getText(page, t('timesheets.week.statuses.settled')).click();
  await getText(page, t('timesheets.week.net')).waitFor();
  await capture(page, 'timesheet-paid-week');
  await captureDataStates(page, capture, 'timesheet-week', { showsOneObject: true });
});

test("employer's review", async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('employer@mithaq.test'), '/contracts');
  await getText(page, MAINTENANCE_CONTRACT).click();
  await getText(page, t('timesheets.weeks.unpaid')).waitFor();
  await capture(page, 'timesheet-employer');

  await getButton(page, t('common.actions.more')).click();
  await getButton(page, t('timesheets.end.action')).click();
  await getText(page, t('timesheets.reserved')).waitFor();
  await capture(page, 'timesheet-end');
  await getButton(page, t('contracts.actions.goBack')).click();

  await getText(page, t('timesheets.week.statuses.answered')).click();
  await getText(page, t('timesheets.entries.title')).waitFor();
  await capture(page, 'timesheet-queried-week');

  await getButton(page, t('timesheets.approve.action')).click();
  await capture(page, 'timesheet-approve');
  await getButton(page, t('contracts.actions.goBack')).click();

  await getButton(page, t('timesheets.query.open')).click();
  await getInput(page, t('timesheets.query.label')).waitFor();
  await capture(page, 'timesheet-query');
  await captureDataStates(page, capture, 'timesheet-query', { showsOneObject: true });
});

test('hourly overview', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('employer@mithaq.test'), '/contracts');
  await getText(page, DESIGN_CONTRACT).click();
  await page.getByRole('tab', { name: t('timesheets.tabs.overview') }).click();
  await capture(page, 'timesheet-overview');
});

test('paused contract', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('reem@mithaq.test'), '/contracts');
  await getText(page, 'إدارة رسائل متجر عطور على إنستغرام').click();
  await getButton(page, t('timesheets.resume.action')).waitFor();
  await capture(page, 'timesheet-paused');

  await getText(page, t('timesheets.weeks.previous')).click();
  await captureDataStates(page, capture, 'timesheet-previous-weeks', { showsOneObject: true });
});

test("freelancer's queried week", async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('omar@mithaq.test'), '/contracts');
  await getText(page, MAINTENANCE_CONTRACT).click();
  await getText(page, t('timesheets.week.statuses.answered')).click();
  await getButton(page, t('timesheets.reply.open')).waitFor();
  await capture(page, 'timesheet-queried-week-freelancer');

  await page
    .getByRole('button', { name: t('timesheets.entries.manual') })
    .first()
    .click();
  await getButton(page, t('timesheets.delete.action')).waitFor();
  await capture(page, 'timesheet-edit-entry');

  await getButton(page, t('timesheets.delete.action')).click();
  await capture(page, 'timesheet-delete-entry');

  await page.reload();
  await getButton(page, t('timesheets.delete.action')).waitFor();
  await captureDataStates(page, capture, 'timesheet-edit-entry', { showsOneObject: true });
});

test('reply form', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('omar@mithaq.test'), '/contracts');
  await getText(page, MAINTENANCE_CONTRACT).click();
  await getText(page, t('timesheets.week.statuses.answered')).click();
  await getButton(page, t('timesheets.reply.open')).click();
  await getInput(page, t('timesheets.reply.label')).waitFor();
  await capture(page, 'timesheet-reply');
  await captureDataStates(page, capture, 'timesheet-reply', { showsOneObject: true });
});

test('manual entry form', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/contracts');
  await getText(page, DESIGN_CONTRACT).click();
  await getButton(page, t('timesheets.entries.add')).click();
  await getButton(page, t('timesheets.form.add.action')).click();
  await capture(page, 'timesheet-add-time-invalid');
  await captureDataStates(page, capture, 'timesheet-add-time', { showsOneObject: true });
});
