import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getInput, pickDate } from '@/e2e/support/controls';
import { advanceServerClock, DAY, getServerTime, HOUR } from '@/e2e/support/dev-server';
import { createFundedHourlyContract } from '@/e2e/support/payments';
import { createIdempotencyHeader, registerUser, unwrapReply } from '@/e2e/support/users';

const WEEK = 7 * DAY;
const FIRST_SUNDAY = Date.parse('1970-01-04T00:00:00+03:00');

/** The seconds until the next `secondOfWeek`, counted from Sunday 00:00 in Riyadh. */
export async function getSecondsUntil(secondOfWeek: number): Promise<number> {
  const elapsedSeconds = Math.floor(((await getServerTime()).getTime() - FIRST_SUNDAY) / 1000);
  return (secondOfWeek - (elapsedSeconds % WEEK) + WEEK) % WEEK;
}

/** 10 hours a week at 100 SAR, hired on a Sunday. It leaves the clock on Wednesday at noon. */
export async function createMidweekContract(loggedMinutes: number) {
  await advanceServerClock(await getSecondsUntil(12 * HOUR));
  const [employer, freelancer] = await Promise.all([
    registerUser('employer'),
    registerUser('freelancer'),
  ]);
  const contract = await createFundedHourlyContract(employer, freelancer);
  const start = (await getServerTime()).toISOString();
  await advanceServerClock(3 * DAY);
  await unwrapReply(
    freelancer.api.POST('/contracts/{contract_id}/time-entries', {
      params: { path: { contract_id: contract.id }, header: createIdempotencyHeader() },
      body: { start, minutes: loggedMinutes, note: 'ربط الإشعارات' },
    }),
  );
  return { employer, freelancer, contractId: contract.id, path: `/contracts/${contract.id}` };
}

export async function fillManualEntry(page: Page, t: TFunction, hours: string) {
  await pickDate(page, t('timesheets.form.startTime'), '07:00');
  await getInput(page, t('timesheets.form.hours')).fill(hours);
  await getInput(page, t('timesheets.form.note')).fill('اجتماع مراجعة');
}
