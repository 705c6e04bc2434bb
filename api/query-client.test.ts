import { QueryObserver } from '@tanstack/react-query';

import { invalidateResources, queryClient } from '@/api/query-client';

const QUERY_KEY = ['contracts'];

/** The query's first fetch replies "funded", and every later one "submitted". */
function observeStatus() {
  const queryFn = jest.fn().mockResolvedValueOnce('funded').mockResolvedValue('submitted');
  const observer = new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn });
  observer.subscribe(jest.fn());
  return { observer, queryFn };
}

it('refetches a query that was invalidated during its first fetch', async () => {
  observeStatus();

  await invalidateResources(['contracts']);

  expect(queryClient.getQueryData(QUERY_KEY)).toBe('submitted');
});

it('refetches a loaded query once', async () => {
  const { observer, queryFn } = observeStatus();
  await observer.refetch();

  await invalidateResources(['contracts']);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('does not refetch a loading query of another resource', async () => {
  const { queryFn } = observeStatus();

  await invalidateResources(['wallet']);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
