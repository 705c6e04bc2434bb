import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isNotFoundError } from '@/api/errors';
import { ScrollBody } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { ErrorState, OfflineState } from '@/components/ui/state-message';

type QueryStatus = Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => unknown };

/** What to show in place of a query's missing data: its error, offline or loading state. */
export function QueryFallback({ query, skeleton }: { query: QueryStatus; skeleton?: ReactNode }) {
  if (query.isPaused) return <OfflineState />;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <CardsSkeleton />;
}

type QueryViewProps<Data> = {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** The body of a screen that shows one query. Cached data stays while a refetch fails. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data !== undefined && !isNotFoundError(query.error)) return children(query.data);
  return (
    <ScrollBody>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollBody>
  );
}
