import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { invalidateResources, queryClient, writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';
import type { JobFilters } from '@/repositories/job-repository';

export type SavedSearch = Schemas['SavedSearch'];

const RESOURCES = ['saved-searches'];

export function getSavedSearchesQuery() {
  return queryOptions({
    queryKey: RESOURCES,
    queryFn: () => unwrapReply(api.GET('/saved-searches')),
    meta: { isPersisted: true },
  });
}

export async function saveSearch(body: JobFilters) {
  // Invalidation does not restart a first fetch, whose reply would lack this search.
  await queryClient.cancelQueries(getSavedSearchesQuery());
  return writeResources(RESOURCES, unwrapReply(api.POST('/saved-searches', { body })));
}

export function setSearchAlerts(searchId: string, sendsAlerts: boolean) {
  const reply = api.PUT('/saved-searches/{search_id}', {
    params: { path: { search_id: searchId } },
    body: { sends_alerts: sendsAlerts },
  });
  return writeResources(RESOURCES, unwrapReply(reply));
}

/** Does not wait for the refetch: the search's screen would show "not found" before it closes. */
export async function deleteSavedSearch(searchId: string) {
  const params = { path: { search_id: searchId } };
  await unwrapReply(api.DELETE('/saved-searches/{search_id}', { params }));
  void invalidateResources(RESOURCES);
}
