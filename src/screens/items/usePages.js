import { useMemo } from 'react';

/** The items that a paged query has loaded so far, and the function that loads more. */
export function usePages({ data, hasNextPage, fetchNextPage }) {
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  return { items, loadMore: () => hasNextPage && fetchNextPage() };
}
