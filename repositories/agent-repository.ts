import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';

export type AgentCase = Schemas['Case'];
export type CaseQueue = AgentCase['queue'];
export type ApprovalDecision = Schemas['ApprovalDecisionRequest'];

const QUEUE_POLL_INTERVAL_MS = 30_000;

/** The server audits each read of a case's private data: read it once, and drop it on leaving. */
export const PRIVATE_CASE_DATA_OPTIONS = { staleTime: 'static', gcTime: 0 } as const;

export function getCaseOptions(caseId: string) {
  return { params: { path: { case_id: caseId } } };
}

export function writeCase<Data>(pendingWrite: Promise<Data>): Promise<Data> {
  return writeResources(['agent'], pendingWrite);
}

export function getQueuesQuery() {
  return queryOptions({
    queryKey: ['agent', 'queues'],
    queryFn: () => unwrapReply(api.GET('/agent/queues')),
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
  });
}

export function getCasesQuery(queue: CaseQueue) {
  const query = createPagedQuery({
    queryKey: ['agent', 'queues', queue],
    fetchPage: (cursor) =>
      unwrapReply(api.GET('/agent/cases', { params: { query: { queue, cursor } } })),
  });
  return { ...query, refetchInterval: QUEUE_POLL_INTERVAL_MS };
}

export function getCaseQuery(caseId: string) {
  return queryOptions({
    queryKey: ['agent', 'cases', caseId],
    queryFn: () => unwrapReply(api.GET('/agent/cases/{case_id}', getCaseOptions(caseId))),
  });
}

export function claimCase(caseId: string) {
  return writeCase(unwrapReply(api.POST('/agent/cases/{case_id}/claim', getCaseOptions(caseId))));
}

export function unclaimCase(caseId: string) {
  return writeCase(unwrapReply(api.POST('/agent/cases/{case_id}/unclaim', getCaseOptions(caseId))));
}

export function getVerificationCaseQuery(caseId: string) {
  return queryOptions({
    ...PRIVATE_CASE_DATA_OPTIONS,
    queryKey: ['agent', 'cases', caseId, 'verification'],
    queryFn: () =>
      unwrapReply(api.GET('/agent/cases/{case_id}/verification', getCaseOptions(caseId))),
  });
}

export function decideVerification(caseId: string, body: ApprovalDecision) {
  const options = { ...getCaseOptions(caseId), body };
  return writeCase(unwrapReply(api.POST('/agent/cases/{case_id}/verification', options)));
}

export function getPayoutMethodCaseQuery(caseId: string) {
  return queryOptions({
    ...PRIVATE_CASE_DATA_OPTIONS,
    queryKey: ['agent', 'cases', caseId, 'payout-method'],
    queryFn: () =>
      unwrapReply(api.GET('/agent/cases/{case_id}/payout-method', getCaseOptions(caseId))),
  });
}

export function decidePayoutMethod(caseId: string, body: ApprovalDecision) {
  const options = { ...getCaseOptions(caseId), body };
  return writeCase(unwrapReply(api.POST('/agent/cases/{case_id}/payout-method', options)));
}
