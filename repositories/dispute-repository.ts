import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';
import {
  getCaseOptions,
  PRIVATE_CASE_DATA_OPTIONS,
  writeCase,
} from '@/repositories/agent-repository';

export type Dispute = Schemas['Dispute'];
export type DisputeTerms = Schemas['DisputeTerms'];
export type Settlement = Schemas['DisputeSettlement'];
export type CaseFile = Schemas['CaseFile'];
export type DisputeSubject = { kind: 'milestone' | 'week'; id: string };

const CHANGED_RESOURCES = ['disputes', 'contracts', 'weeks', 'timer', 'dashboard'];

export function getDisputeTermsQuery({ kind, id }: DisputeSubject) {
  return queryOptions({
    // Not under a resource that opening refetches: the form must stay until it navigates away.
    queryKey: ['dispute-terms', kind, id],
    queryFn: () =>
      unwrapReply(
        kind === 'week'
          ? api.GET('/weeks/{week_id}/dispute', { params: { path: { week_id: id } } })
          : api.GET('/milestones/{milestone_id}/dispute', {
              params: { path: { milestone_id: id } },
            }),
      ),
    gcTime: 0,
  });
}

export function openDispute({ kind, id }: DisputeSubject, body: Schemas['OpenDisputeRequest']) {
  const reply =
    kind === 'week'
      ? api.POST('/weeks/{week_id}/dispute', { params: { path: { week_id: id } }, body })
      : api.POST('/milestones/{milestone_id}/dispute', {
          params: { path: { milestone_id: id } },
          body,
        });
  return writeResources(CHANGED_RESOURCES, unwrapReply(reply));
}

export function getDisputeQuery(disputeId: string) {
  const params = { path: { dispute_id: disputeId } };
  return queryOptions({
    queryKey: ['disputes', disputeId],
    queryFn: () => unwrapReply(api.GET('/disputes/{dispute_id}', { params })),
    meta: { isPersisted: true },
  });
}

export function addStatement(disputeId: string, body: Schemas['DisputeStatementRequest']) {
  const params = { path: { dispute_id: disputeId } };
  const reply = api.POST('/disputes/{dispute_id}/messages', { params, body });
  return writeResources(CHANGED_RESOURCES, unwrapReply(reply));
}

export function getCaseFileQuery(caseId: string) {
  return queryOptions({
    ...PRIVATE_CASE_DATA_OPTIONS,
    queryKey: ['agent', 'cases', caseId, 'dispute'],
    queryFn: () => unwrapReply(api.GET('/agent/cases/{case_id}/dispute', getCaseOptions(caseId))),
  });
}

export function getCaseChatQuery(caseId: string) {
  const query = createPagedQuery({
    queryKey: ['agent', 'cases', caseId, 'dispute', 'chat'],
    fetchPage: (cursor) => {
      const params = { path: { case_id: caseId }, query: { cursor } };
      return unwrapReply(api.GET('/agent/cases/{case_id}/dispute/chat', { params }));
    },
  });
  return { ...query, ...PRIVATE_CASE_DATA_OPTIONS };
}

export function sendAgentMessage(caseId: string, body: Schemas['DisputeAgentMessageRequest']) {
  const options = { ...getCaseOptions(caseId), body };
  return writeCase(unwrapReply(api.POST('/agent/cases/{case_id}/dispute/messages', options)));
}

export function resolveDispute(
  caseId: string,
  body: Schemas['DisputeDecisionRequest'],
  idempotencyKey: string,
) {
  const params = { path: { case_id: caseId }, header: { 'Idempotency-Key': idempotencyKey } };
  return writeCase(unwrapReply(api.POST('/agent/cases/{case_id}/dispute', { params, body })));
}
