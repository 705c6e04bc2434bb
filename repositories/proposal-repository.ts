import { keepPreviousData, queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { QueryParameters, Schemas } from '@/api/types';

export type Proposal = Schemas['Proposal'];
export type ProposalJob = Schemas['ProposalJob'];
export type ProposalTerms = Schemas['ProposalTermsRequest'];
export type JobProposalsFilter = Required<
  Pick<QueryParameters<'/jobs/{job_id}/proposals'>, 'sort' | 'group'>
>;

const CHANGED_RESOURCES = ['proposals', 'jobs', 'invitations', 'dashboard'];

export function getProposalQuery(proposalId: string) {
  const params = { path: { proposal_id: proposalId } };
  return queryOptions({
    queryKey: ['proposals', 'detail', proposalId],
    queryFn: () => unwrapReply(api.GET('/proposals/{proposal_id}', { params })),
    meta: { isPersisted: true },
  });
}

export function getSentProposalsQuery(status: Proposal['status'] | undefined) {
  return createPagedQuery({
    queryKey: ['proposals', 'sent', { status }],
    fetchPage: (cursor) =>
      unwrapReply(api.GET('/proposals', { params: { query: { status, cursor } } })),
    meta: { isPersisted: true },
  });
}

export function getJobProposalsQuery(jobId: string, filter: JobProposalsFilter) {
  const path = { job_id: jobId };
  return createPagedQuery({
    queryKey: ['jobs', jobId, 'proposals', filter],
    fetchPage: (cursor) =>
      unwrapReply(
        api.GET('/jobs/{job_id}/proposals', { params: { path, query: { ...filter, cursor } } }),
      ),
    meta: { isPersisted: true },
  });
}

export function getJobProposalsSummaryQuery(jobId: string) {
  const params = { path: { job_id: jobId } };
  return queryOptions({
    queryKey: ['jobs', jobId, 'proposals', 'summary'],
    queryFn: () => unwrapReply(api.GET('/jobs/{job_id}/proposals/summary', { params })),
    meta: { isPersisted: true },
  });
}

export function getEligibilityQuery(jobId: string) {
  const params = { path: { job_id: jobId } };
  return queryOptions({
    queryKey: ['jobs', jobId, 'proposals', 'eligibility'],
    queryFn: () => unwrapReply(api.GET('/jobs/{job_id}/proposals/eligibility', { params })),
  });
}

export function getEarningsPreviewQuery(body: Schemas['EarningsPreviewRequest']) {
  return queryOptions({
    queryKey: ['proposals', 'preview', body],
    queryFn: () => unwrapReply(api.POST('/proposals/preview', { body })),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function submitProposal(jobId: string, body: ProposalTerms) {
  const params = { path: { job_id: jobId } };
  return writeResources(
    CHANGED_RESOURCES,
    unwrapReply(api.POST('/jobs/{job_id}/proposals', { params, body })),
  );
}

export function editProposal(proposalId: string, body: ProposalTerms) {
  const params = { path: { proposal_id: proposalId } };
  return writeResources(
    CHANGED_RESOURCES,
    unwrapReply(api.PUT('/proposals/{proposal_id}', { params, body })),
  );
}

export function sendProposalAction(
  proposalId: string,
  action: Exclude<Schemas['ProposalAction'], 'edit' | 'hire'>,
) {
  const params = { path: { proposal_id: proposalId } };
  return writeResources(
    CHANGED_RESOURCES,
    unwrapReply(api.POST(`/proposals/{proposal_id}/${action}`, { params })),
  );
}
