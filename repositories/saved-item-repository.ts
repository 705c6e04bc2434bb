import { mutationOptions, queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { invalidateResources, queryClient } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';

export type SavedKind = keyof Schemas['SavedIds'];

type SavedState = { kind: SavedKind; itemId: string; isSaved: boolean };

// Every card observes the ids, so a short stale time would refetch them while a list scrolls.
const IDS_STALE_TIME_MS = 5 * 60 * 1000;
const MUTATION_KEY = ['saved'];

export function getSavedIdsQuery() {
  return queryOptions({
    queryKey: ['saved', 'ids'],
    queryFn: () => unwrapReply(api.GET('/saved/ids')),
    staleTime: IDS_STALE_TIME_MS,
    meta: { isPersisted: true },
  });
}

export function getSavedJobsQuery() {
  return createPagedQuery({
    queryKey: ['saved', 'jobs'],
    fetchPage: (cursor) => unwrapReply(api.GET('/saved/jobs', { params: { query: { cursor } } })),
    meta: { isPersisted: true },
  });
}

export function getSavedFreelancersQuery() {
  return createPagedQuery({
    queryKey: ['saved', 'freelancers'],
    fetchPage: (cursor) =>
      unwrapReply(api.GET('/saved/freelancers', { params: { query: { cursor } } })),
    meta: { isPersisted: true },
  });
}

function cacheSavedState({ kind, itemId, isSaved }: SavedState): void {
  queryClient.setQueryData(getSavedIdsQuery().queryKey, (ids = { jobs: [], freelancers: [] }) => {
    const otherIds = ids[kind].filter((id) => id !== itemId);
    return { ...ids, [kind]: isSaved ? [itemId, ...otherIds] : otherIds };
  });
}

/** Changes the cached ids at once, and restores them if the request fails. */
export function getSavedStateMutation() {
  return mutationOptions({
    mutationKey: MUTATION_KEY,
    // Quick taps reach the server in their order.
    scope: { id: 'saved' },
    mutationFn: async ({ kind, itemId, isSaved }: SavedState) => {
      const path = `/saved/${kind}/{item_id}` as const;
      const options = { params: { path: { item_id: itemId } } };
      await unwrapReply(isSaved ? api.PUT(path, options) : api.DELETE(path, options));
    },
    onMutate: async (state) => {
      await queryClient.cancelQueries(getSavedIdsQuery());
      cacheSavedState(state);
    },
    onSettled: (_data, error, state) => {
      if (error) cacheSavedState({ ...state, isSaved: !state.isSaved });
      // An earlier refetch would undo the taps that are still queued.
      const isLast = queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1;
      if (isLast) void invalidateResources(['saved']);
    },
  });
}
