import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';

/** The server's time minus the phone's, measured when the reply arrived. */
type ClockOffset = { clockOffsetMs: number };

export type Timesheet = Schemas['Timesheet'] & ClockOffset;
export type RunningTimer = Schemas['RunningTimer'];
export type WeekSummary = Schemas['WeekSummary'];
export type Week = Schemas['WeekDetail'];
export type WeekEntry = Schemas['WeekEntry'];

const CHANGED_RESOURCES = ['contracts', 'weeks', 'timer', 'dashboard', 'wallet'];

function addClockOffset<Reply extends { server_time: string }>(reply: Reply): Reply & ClockOffset {
  return { ...reply, clockOffsetMs: Date.parse(reply.server_time) - Date.now() };
}

export function getTimerQuery() {
  return queryOptions({
    queryKey: ['timer'],
    queryFn: async () => addClockOffset(await unwrapReply(api.GET('/timer'))),
    meta: { isPersisted: true },
  });
}

export function getTimesheetQuery(contractId: string) {
  const params = { path: { contract_id: contractId } };
  return queryOptions({
    queryKey: ['contracts', 'timesheet', contractId],
    queryFn: async () =>
      addClockOffset(await unwrapReply(api.GET('/contracts/{contract_id}/timesheet', { params }))),
    meta: { isPersisted: true },
  });
}

export function getPreviousWeeksQuery(contractId: string) {
  const path = { contract_id: contractId };
  return createPagedQuery({
    queryKey: ['contracts', 'weeks', contractId],
    fetchPage: (cursor) =>
      unwrapReply(
        api.GET('/contracts/{contract_id}/weeks', { params: { path, query: { cursor } } }),
      ),
    meta: { isPersisted: true },
  });
}

export function getWeekQuery(weekId: string) {
  const params = { path: { week_id: weekId } };
  return queryOptions({
    queryKey: ['weeks', weekId],
    queryFn: () => unwrapReply(api.GET('/weeks/{week_id}', { params })),
    meta: { isPersisted: true },
  });
}

function writeTimesheet(pendingReply: Parameters<typeof unwrapReply<unknown>>[0]) {
  return writeResources(CHANGED_RESOURCES, unwrapReply(pendingReply));
}

export function startTimer(contractId: string, body: Schemas['StartTimerRequest']) {
  const params = { path: { contract_id: contractId } };
  return writeTimesheet(api.POST('/contracts/{contract_id}/start-timer', { params, body }));
}

export function stopTimer(contractId: string) {
  const params = { path: { contract_id: contractId } };
  return writeTimesheet(api.POST('/contracts/{contract_id}/stop-timer', { params }));
}

export function addManualEntry(
  contractId: string,
  body: Schemas['ManualEntryRequest'],
  idempotencyKey: string,
) {
  const params = {
    path: { contract_id: contractId },
    header: { 'Idempotency-Key': idempotencyKey },
  };
  return writeTimesheet(api.POST('/contracts/{contract_id}/time-entries', { params, body }));
}

export function reduceEntry(entryId: string, body: Schemas['ReduceEntryRequest']) {
  const params = { path: { entry_id: entryId } };
  return writeTimesheet(api.PUT('/time-entries/{entry_id}', { params, body }));
}

export function deleteEntry(entryId: string) {
  const params = { path: { entry_id: entryId } };
  return writeTimesheet(api.DELETE('/time-entries/{entry_id}', { params }));
}

export function approveWeek(week: WeekSummary, idempotencyKey: string) {
  const params = { path: { week_id: week.id }, header: { 'Idempotency-Key': idempotencyKey } };
  const body = { expected_minutes: week.minutes };
  return writeTimesheet(api.POST('/weeks/{week_id}/approve', { params, body }));
}

export function commentOnWeek(
  weekId: string,
  kind: 'query' | 'reply',
  body: Schemas['WeekTextRequest'],
) {
  const params = { path: { week_id: weekId } };
  return writeTimesheet(api.POST(`/weeks/{week_id}/${kind}`, { params, body }));
}

export function pauseContract(contractId: string) {
  const params = { path: { contract_id: contractId } };
  return writeTimesheet(api.POST('/contracts/{contract_id}/pause', { params }));
}

export function resumeContract(contractId: string) {
  const params = { path: { contract_id: contractId } };
  return writeTimesheet(api.POST('/contracts/{contract_id}/resume', { params }));
}

export function endHourlyContract(contractId: string, idempotencyKey: string) {
  const params = {
    path: { contract_id: contractId },
    header: { 'Idempotency-Key': idempotencyKey },
  };
  return writeTimesheet(api.POST('/contracts/{contract_id}/end-hourly', { params }));
}
