import { infiniteQueryOptions, type QueryKey, type QueryMeta } from '@tanstack/react-query';

export type Page<Item> = { next: string | null; results: Item[] };

type PagedQueryOptions<Item> = {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  meta?: QueryMeta;
};

function getNextCursor(page: Page<unknown>): string | null {
  return page.next && new URL(page.next).searchParams.get('cursor');
}

/** Options for `useInfiniteQuery` whose `data` is the items of all loaded pages. */
export function createPagedQuery<Item>({ queryKey, fetchPage, meta }: PagedQueryOptions<Item>) {
  return infiniteQueryOptions({
    queryKey,
    meta,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: getNextCursor,
    select: (data) => data.pages.flatMap((page) => page.results),
  });
}
