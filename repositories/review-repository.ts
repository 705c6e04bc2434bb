import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';

export type Review = Schemas['Review'];
export type ContractReviews = Schemas['ContractReviews'];
/** A user, in the role in which others rated them. */
export type ReviewTarget = { userId: string; role: Schemas['Role'] };

export function getReviewsQuery({ userId, role }: ReviewTarget) {
  return createPagedQuery({
    queryKey: ['reviews', userId, role],
    fetchPage: (cursor) =>
      unwrapReply(api.GET('/reviews', { params: { query: { user_id: userId, role, cursor } } })),
  });
}

export function getContractReviewsQuery(contractId: string) {
  const params = { path: { contract_id: contractId } };
  return queryOptions({
    queryKey: ['contracts', contractId, 'reviews'],
    queryFn: () => unwrapReply(api.GET('/contracts/{contract_id}/reviews', { params })),
    meta: { isPersisted: true },
  });
}

export function submitReview(contractId: string, body: Schemas['ReviewInputRequest']) {
  const params = { path: { contract_id: contractId } };
  const reply = api.POST('/contracts/{contract_id}/reviews', { params, body });
  return writeResources(
    ['contracts', 'dashboard', 'reviews', 'freelancers', 'employers'],
    unwrapReply(reply),
  );
}
