import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import type { Page } from '@/api/pagination';
import { CACHE_LIFETIME_MS, queryClient } from '@/api/query-client';
import { getSessionUser, subscribeToUserChange } from '@/api/session';

// Android cannot read a stored value over 2 MB, so the cache keeps only what was seen last.
const MAX_QUERY_COUNT = 60;
const MAX_PAGE_COUNT = 2;

/** An item of a persisted list opts out with `isPersisted: false`. */
type ListPage = Page<{ isPersisted?: boolean }>;

function isInfiniteData(data: unknown): data is InfiniteData<ListPage> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function selectPersistedData(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT).map((page) => ({
      ...page,
      results: page.results.filter((item) => item.isPersisted !== false),
    })),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

function serializeRecentQueries(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT)
    // A failed refetch must not hide the data that came before it.
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'query-cache',
  serialize: serializeRecentQueries,
});

function getPersistenceOptions() {
  return {
    queryClient,
    persister,
    maxAge: CACHE_LIFETIME_MS,
    // A cache of another user or app version is discarded.
    buster: `${Constants.expoConfig?.version}:${getSessionUser()?.id ?? 'guest'}`,
    dehydrateOptions: {
      serializeData: selectPersistedData,
      shouldDehydrateQuery: (query: Query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}

/** Restores the session's cache, keeps saving it, and empties it when the user changes. */
export async function startQueryPersistence(): Promise<void> {
  await persistQueryClientRestore({
    ...getPersistenceOptions(),
    hydrateOptions: { defaultOptions: { queries: { gcTime: CACHE_LIFETIME_MS } } },
  });
  // The other side may have acted while the app was closed.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  let stopSaving = persistQueryClientSubscribe(getPersistenceOptions());

  subscribeToUserChange(() => {
    stopSaving();
    queryClient.removeQueries({ type: 'inactive' });
    void queryClient.resetQueries();
    void persister.removeClient();
    stopSaving = persistQueryClientSubscribe(getPersistenceOptions());
  });
}
