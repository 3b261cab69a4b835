import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Returns a list's `onEndReached`. A list reports its end only once, and fetchNextPage would cancel
 * a refetch, so a call made during one takes effect when it has finished.
 */
export function useNextPageLoader(query: UseInfiniteQueryResult): () => void {
  const { isEnabled, isFetching, isFetchingNextPage, hasNextPage, error, fetchNextPage } = query;
  const isRequested = useRef(false);

  function fetchRequestedPage(): void {
    if (!isRequested.current || isFetching) return;
    isRequested.current = false;
    if (isEnabled && hasNextPage && !error) void fetchNextPage();
  }

  const onFetchingChange = useEffectEvent(fetchRequestedPage);
  useEffect(() => onFetchingChange(), [isFetching]);

  return () => {
    isRequested.current = !isFetchingNextPage;
    fetchRequestedPage();
  };
}
