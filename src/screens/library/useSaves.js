import { useEffect, useMemo } from 'react';
import { useSavesInfiniteQuery, useTextMatchesInfiniteQuery } from '../../store/queries.js';
import { usePages } from '../items/usePages.js';

const SCREENFUL = 20;

/** The saves in a `view`. A search lists those found by their names, and then those by their text. */
export function useSaves(view) {
  const { search, filter } = view;
  const nameQuery = useSavesInfiniteQuery(view);
  const searchesText =
    search !== '' && nameQuery.currentData !== undefined && !nameQuery.hasNextPage;
  const textQuery = useTextMatchesInfiniteQuery({ search, filter }, { skip: !searchesText });
  const byName = usePages(nameQuery);
  const byText = usePages({ ...textQuery, data: searchesText ? textQuery.currentData : undefined });

  const items = useMemo(() => {
    const listed = new Set(byName.items.map(({ id }) => id));
    return [...byName.items, ...byText.items.filter(({ id }) => !listed.has(id))];
  }, [byName.items, byText.items]);

  // Matches in text come a few at a time, as they are found.
  const { hasNextPage, isFetching, fetchNextPage } = textQuery;
  const wantsMore = searchesText && hasNextPage && !isFetching && items.length < SCREENFUL;
  useEffect(() => {
    if (wantsMore) fetchNextPage();
  }, [wantsMore, fetchNextPage, byText.items]);

  return {
    items,
    loadMore: (searchesText ? byText : byName).loadMore,
    query: searchesText ? textQuery : nameQuery,
  };
}
