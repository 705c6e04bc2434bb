import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { invalidateQueries, writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { QueryParameters, Schemas } from '@/api/types';

export type Job = Schemas['Job'];
export type JobSummary = Schemas['JobCard'];
export type JobStatus = Schemas['JobStatus'];
export type JobInput = Schemas['JobInputRequest'];
export type JobFilters = Omit<QueryParameters<'/jobs'>, 'cursor' | 'page_size'>;

const CATEGORY_STALE_TIME_MS = 60 * 60 * 1000;
const CHANGED_RESOURCES = ['jobs', 'dashboard'];

export function getCategoriesQuery() {
  return queryOptions({
    queryKey: ['categories'],
    queryFn: () => unwrapReply(api.GET('/categories')),
    staleTime: CATEGORY_STALE_TIME_MS,
    meta: { isPersisted: true },
  });
}

export function getJobFeedQuery(filters: JobFilters) {
  return createPagedQuery({
    queryKey: ['jobs', 'feed', filters],
    fetchPage: (cursor) =>
      unwrapReply(api.GET('/jobs', { params: { query: { ...filters, cursor } } })),
    // Each debounced search is a query, and these would evict others from the persisted cache.
    meta: { isPersisted: !filters.search },
  });
}

export function getJobQuery(jobId: string) {
  return queryOptions({
    queryKey: ['jobs', jobId],
    queryFn: () => unwrapReply(api.GET('/jobs/{job_id}', { params: { path: { job_id: jobId } } })),
    meta: { isPersisted: true },
  });
}

export function getOwnJobsQuery(status: JobStatus) {
  return createPagedQuery({
    queryKey: ['jobs', 'mine', status],
    fetchPage: (cursor) =>
      unwrapReply(api.GET('/jobs/mine', { params: { query: { status, cursor } } })),
    meta: { isPersisted: true },
  });
}

export function getOwnJobCountsQuery() {
  return queryOptions({
    queryKey: ['jobs', 'mine', 'counts'],
    queryFn: () => unwrapReply(api.GET('/jobs/mine/counts')),
    meta: { isPersisted: true },
  });
}

export function createJob(body: JobInput, idempotencyKey: string) {
  const params = { header: { 'Idempotency-Key': idempotencyKey } };
  return writeResources(CHANGED_RESOURCES, unwrapReply(api.POST('/jobs', { params, body })));
}

export function updateJob(jobId: string, body: JobInput) {
  const reply = api.PUT('/jobs/{job_id}', { params: { path: { job_id: jobId } }, body });
  return writeResources(CHANGED_RESOURCES, unwrapReply(reply));
}

export function closeJob(jobId: string) {
  const reply = api.POST('/jobs/{job_id}/close', { params: { path: { job_id: jobId } } });
  return writeResources(CHANGED_RESOURCES, unwrapReply(reply));
}

/** Refetches the lists only: the draft's own screen would show "not found" while it closes. */
export async function deleteDraft(jobId: string) {
  await unwrapReply(api.DELETE('/jobs/{job_id}', { params: { path: { job_id: jobId } } }));
  void invalidateQueries({ queryKey: ['jobs', 'mine'] });
}
