import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useNextPageLoader } from '../useNextPageLoader';

export interface RowSource<Row> {
  /** Undefined until the first page has arrived. */
  rows: Row[] | undefined;
  error: unknown;
  retry: () => unknown;
  /** Absent after the last page. */
  loadNextPage?: () => void;
}

interface PagedQuery<Row> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<{ rows: Row[]; nextCursor: string | null }>;
  enabled?: boolean;
}

export function usePagedRows<Row>({
  queryKey,
  fetchPage,
  enabled,
}: PagedQuery<Row>): RowSource<Row> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    enabled,
    // A cached list would refetch every one of its pages when the screen opens again.
    gcTime: 0,
  });
  const loadNextPage = useNextPageLoader(query);

  return {
    rows: query.data?.pages.flatMap((page) => page.rows),
    error: query.isFetching ? null : query.error,
    retry: query.isFetchNextPageError ? query.fetchNextPage : query.refetch,
    loadNextPage: query.hasNextPage ? loadNextPage : undefined,
  };
}
