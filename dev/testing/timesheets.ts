import type { Schemas } from '@/api/types';
import { apiServer, http } from '@/dev/testing/api-server';
import { serveContract } from '@/dev/testing/contracts';
import type { Contract } from '@/repositories/contract-repository';
import type { RunningTimer, Week } from '@/repositories/timesheet-repository';

// Years from the test's own clock, as on a phone whose clock is wrong.
const SERVER_TIME = '2021-03-10T09:15:42Z';

export const RUNNING_TIMER: RunningTimer = {
  contract_id: 'contract-1',
  job_title: 'تطبيق التوصيل',
  note: 'شاشة تتبّع الطلب',
  started_at: '2021-03-10T08:00:00Z',
  unlogged_since: '2021-03-10T08:00:00Z',
  stops_at: '2021-03-10T11:30:00Z',
};

export function createWeek(overrides: Partial<Week> = {}): Week {
  return {
    id: 'week-1',
    contract_id: 'contract-1',
    job_title: 'تطبيق التوصيل',
    role: 'freelancer',
    start_date: '2021-03-07',
    end_date: '2021-03-13',
    payout_date: '2021-03-15',
    has_ended: false,
    is_review_period_over: false,
    status: 'logged',
    minutes: 390,
    currency: 'SAR',
    hourly_rate: '100.00',
    amount: '650.00',
    net_amount: '585.00',
    refunded_amount: '0.00',
    escalates_at: null,
    dispute_id: null,
    settled_at: null,
    entries: [
      {
        id: 'entry-1',
        start: '2021-03-08T06:00:00Z',
        end: '2021-03-08T12:30:00Z',
        minutes: 390,
        note: 'ربط الإشعارات',
        is_manual: true,
      },
    ],
    comments: [],
    allowed_actions: [],
    ...overrides,
  };
}

export function serveWeek(overrides: Partial<Week> = {}): void {
  apiServer.use(
    http.get('/weeks/{week_id}', ({ response }) => response(200).json(createWeek(overrides))),
  );
}

export function serveTimer(timer: RunningTimer | null): void {
  apiServer.use(
    http.get('/timer', ({ response }) => response(200).json({ timer, server_time: SERVER_TIME })),
  );
}

export function serveTimesheet(
  overrides: Partial<Schemas['Timesheet']> = {},
  contract: Partial<Contract> = {},
): void {
  const week = createWeek();
  const timesheet: Schemas['Timesheet'] = {
    timer: null,
    server_time: SERVER_TIME,
    current_week: week,
    entries: week.entries,
    unpaid_weeks: [],
    cap_minutes: 600,
    remaining_minutes: 210,
    reserved_amount: '650.00',
    unreserved_amount: '350.00',
    top_up_amount: '0.00',
    last_payout_date: week.payout_date,
    earliest_entry_start: '2021-03-06T21:00:00Z',
    allowed_actions: ['start_timer', 'add_entry'],
    ...overrides,
  };
  serveContract({
    type: 'hourly',
    role: 'freelancer',
    hourly_rate: '100.00',
    weekly_limit_hours: 10,
    milestones: [],
    next_step: null,
    allowed_actions: ['pause', 'end_hourly'],
    ...contract,
  });
  serveTimer(timesheet.timer);
  apiServer.use(
    http.get('/contracts/{contract_id}/timesheet', ({ response }) => response(200).json(timesheet)),
  );
}
