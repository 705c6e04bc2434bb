import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';

export type Contract = Schemas['ContractDetail'];
export type ContractSummary = Schemas['ContractSummary'];
export type Milestone = Schemas['Milestone'];
export type Amendment = Schemas['Amendment'];

const CHANGED_RESOURCES = ['contracts', 'dashboard', 'wallet'];

/** An hourly contract has `ended_at` earlier, while its last week awaits payment. */
export function isContractClosed({ status }: ContractSummary): boolean {
  return status === 'completed' || status === 'cancelled';
}

export function getContractsQuery(filters: {
  role: Schemas['Role'];
  status: Schemas['ContractStatus'][];
}) {
  return createPagedQuery({
    queryKey: ['contracts', 'list', filters],
    fetchPage: (cursor) =>
      unwrapReply(api.GET('/contracts', { params: { query: { ...filters, cursor } } })),
    meta: { isPersisted: true },
  });
}

export function getContractQuery(contractId: string) {
  return queryOptions({
    queryKey: ['contracts', 'detail', contractId],
    queryFn: () =>
      unwrapReply(
        api.GET('/contracts/{contract_id}', { params: { path: { contract_id: contractId } } }),
      ),
    meta: { isPersisted: true },
  });
}

function writeContract(pendingReply: Parameters<typeof unwrapReply<Contract>>[0]) {
  return writeResources(CHANGED_RESOURCES, unwrapReply(pendingReply));
}

export function endContract(contractId: string) {
  const params = { path: { contract_id: contractId } };
  return writeContract(api.POST('/contracts/{contract_id}/end', { params }));
}

export function proposeMilestone(contractId: string, body: Schemas['ProposeMilestoneRequest']) {
  const params = { path: { contract_id: contractId } };
  return writeContract(api.POST('/contracts/{contract_id}/propose-milestone', { params, body }));
}

export function submitWork(milestoneId: string, body: Schemas['SubmitWorkRequest']) {
  const params = { path: { milestone_id: milestoneId } };
  return writeContract(api.POST('/milestones/{milestone_id}/submit', { params, body }));
}

export function requestChanges(milestoneId: string, body: Schemas['MilestoneReasonRequest']) {
  const params = { path: { milestone_id: milestoneId } };
  return writeContract(api.POST('/milestones/{milestone_id}/request-changes', { params, body }));
}

export function requestCancellation(milestoneId: string, body: Schemas['MilestoneReasonRequest']) {
  const params = { path: { milestone_id: milestoneId } };
  return writeContract(
    api.POST('/milestones/{milestone_id}/request-cancellation', { params, body }),
  );
}

export function proposeDueDate(milestoneId: string, body: Schemas['ProposeDueDateRequest']) {
  const params = { path: { milestone_id: milestoneId } };
  return writeContract(api.POST('/milestones/{milestone_id}/propose-due-date', { params, body }));
}

export function dropMilestone(milestoneId: string) {
  const params = { path: { milestone_id: milestoneId } };
  return writeContract(api.POST('/milestones/{milestone_id}/drop', { params }));
}

export function approveMilestone(milestoneId: string, idempotencyKey: string) {
  const params = {
    path: { milestone_id: milestoneId },
    header: { 'Idempotency-Key': idempotencyKey },
  };
  return writeContract(api.POST('/milestones/{milestone_id}/approve', { params }));
}

export function refundMilestone(milestoneId: string, idempotencyKey: string) {
  const params = {
    path: { milestone_id: milestoneId },
    header: { 'Idempotency-Key': idempotencyKey },
  };
  return writeContract(api.POST('/milestones/{milestone_id}/refund', { params }));
}

export function answerAmendment(amendmentId: string, answer: 'accept' | 'decline' | 'retract') {
  const params = { path: { amendment_id: amendmentId } };
  return writeContract(api.POST(`/amendments/{amendment_id}/${answer}`, { params }));
}
