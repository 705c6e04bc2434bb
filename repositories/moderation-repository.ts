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

export type ReportInput = Schemas['ReportInputRequest'];
export type ReportedKind = ReportInput['kind'];
export type CaseReport = Schemas['CaseReport'];
export type Sanction = Schemas['Sanction'];
export type SanctionReversal = Sanction['reversals'][number];

const BLOCK_RESOURCES = [
  'blocks',
  'chats',
  'jobs',
  'saved',
  'freelancers',
  'proposals',
  'invitations',
];

export function submitReport(body: ReportInput) {
  return unwrapReply(api.POST('/reports', { body }));
}

function getBlockOptions(userId: string) {
  return { params: { path: { user_id: userId } } };
}

export function getBlocksQuery() {
  return createPagedQuery({
    queryKey: ['blocks', 'list'],
    fetchPage: (cursor) => unwrapReply(api.GET('/blocks', { params: { query: { cursor } } })),
  });
}

export function getBlockStateQuery(userId: string) {
  return queryOptions({
    queryKey: ['blocks', userId],
    queryFn: () => unwrapReply(api.GET('/blocks/{user_id}', getBlockOptions(userId))),
    meta: { dependsOn: ['contracts'] },
  });
}

export function blockUser(userId: string) {
  const reply = unwrapReply(api.PUT('/blocks/{user_id}', getBlockOptions(userId)));
  return writeResources(BLOCK_RESOURCES, reply);
}

export function unblockUser(userId: string) {
  const reply = unwrapReply(api.DELETE('/blocks/{user_id}', getBlockOptions(userId)));
  return writeResources(BLOCK_RESOURCES, reply);
}

export function getSanctionsQuery() {
  return createPagedQuery({
    queryKey: ['sanctions', 'list'],
    fetchPage: (cursor) => unwrapReply(api.GET('/sanctions', { params: { query: { cursor } } })),
  });
}

export function getSanctionQuery(id: string) {
  const options = { params: { path: { sanction_id: id } } };
  return queryOptions({
    queryKey: ['sanctions', id],
    queryFn: () => unwrapReply(api.GET('/sanctions/{sanction_id}', options)),
    meta: { dependsOn: ['tickets'] },
  });
}

export function getReportCaseQuery(caseId: string) {
  return queryOptions({
    ...PRIVATE_CASE_DATA_OPTIONS,
    queryKey: ['agent', 'cases', caseId, 'report'],
    queryFn: () => unwrapReply(api.GET('/agent/cases/{case_id}/report', getCaseOptions(caseId))),
  });
}

export function decideReport(caseId: string, body: Schemas['ReportDecisionRequest']) {
  const options = { ...getCaseOptions(caseId), body };
  return writeCase(unwrapReply(api.POST('/agent/cases/{case_id}/report', options)));
}

export function getCaseSanctionsQuery(caseId: string) {
  return queryOptions({
    ...PRIVATE_CASE_DATA_OPTIONS,
    queryKey: ['agent', 'cases', caseId, 'sanctions'],
    queryFn: () => unwrapReply(api.GET('/agent/cases/{case_id}/sanctions', getCaseOptions(caseId))),
  });
}

export function reverseSanction(caseId: string, sanctionId: string, action: SanctionReversal) {
  const reply = api.POST('/agent/cases/{case_id}/sanctions/{sanction_id}/reverse', {
    params: { path: { case_id: caseId, sanction_id: sanctionId } },
    body: { action },
  });
  return writeCase(unwrapReply(reply));
}
