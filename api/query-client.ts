import { QueryClient, type QueryFilters } from '@tanstack/react-query';

import { isRetryableError } from '@/api/errors';

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const STALE_TIME_MS = 10_000;
const MAX_REFETCH_WAIT_MS = 1500;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Only such a query is written to the phone's storage. */
      isPersisted?: boolean;
      /** Other resources whose changes make this query stale. */
      dependsOn?: readonly string[];
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) => failureCount < 1 && isRetryableError(error),
    },
    // A write fails at once when offline; it never waits in a queue.
    mutations: { networkMode: 'always' },
  },
});

/**
 * TanStack Query does not restart a query's first fetch, whose reply can predate the change. Such a
 * query is therefore invalidated again once that fetch has settled.
 */
export async function invalidateQueries(filters: QueryFilters = {}): Promise<void> {
  const repeatedInvalidations = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined)
    .map(async ({ promise, queryKey }) => {
      await promise?.catch(() => undefined);
      await queryClient.invalidateQueries({ queryKey, exact: true });
    });
  await Promise.all([queryClient.invalidateQueries(filters), ...repeatedInvalidations]);
}

/** A query's key starts with its resource: the first segment of its API path. */
export async function invalidateResources(resources: readonly string[]): Promise<void> {
  await invalidateQueries({
    predicate: ({ queryKey, meta }) =>
      resources.some((resource) => resource === queryKey[0] || meta?.dependsOn?.includes(resource)),
  });
}

/**
 * Awaits a write, then refetches `resources`. A refusal refetches too, since a conflict means that
 * the screen is out of date. The wait lets the caller's screen show the new state at once.
 */
export async function writeResources<Data>(
  resources: readonly string[],
  pendingWrite: Promise<Data>,
): Promise<Data> {
  try {
    return await pendingWrite;
  } finally {
    await new Promise<void>((resolve) => {
      const timeout = setTimeout(resolve, MAX_REFETCH_WAIT_MS);
      void invalidateResources(resources).then(() => {
        clearTimeout(timeout);
        resolve();
      });
    });
  }
}
