import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { JobSearch } from '@/server/src/domain/jobSearch';
import { searchJobs } from '@/services/api/generated/api';
import type { Job } from '@/services/api/generated/api.schemas';
import { mergeSearchResults } from '@/services/jobs/searchResults';
import { useSession } from '../session/useSession';
import { useRecords } from '../sync/useRecords';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useDebouncedValue } from '../useDebouncedValue';
import { useNextPageLoader } from '../useNextPageLoader';

const TYPING_DELAY_MS = 250;

interface JobSearchResult {
  jobs: Job[];
  /** True while the server has matches to send that `jobs` may lack. */
  isLoading: boolean;
  isOffline: boolean;
  error: unknown;
  loadNextPage: () => void;
  retry: () => void;
}

/** Searches the phone's jobs at once, and the server's history page by page while online. */
export function useJobSearch({ from, to, status, query: typedQuery }: JobSearch): JobSearchResult {
  const { api } = useSession();
  const isOnline = useSyncStatus('isServerReachable');
  const records = useRecords(({ jobs, users, vehicles }) => ({ jobs, users, vehicles }));
  const query = useDebouncedValue(typedQuery.trim(), TYPING_DELAY_MS);
  const search = useMemo(() => ({ from, to, status, query }), [from, to, status, query]);

  const serverQuery = useInfiniteQuery({
    queryKey: ['jobSearch', search],
    queryFn: ({ pageParam }) => searchJobs({ ...search, cursor: pageParam || undefined }, api),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    enabled: isOnline,
  });
  const { data, error, isFetching, refetch } = serverQuery;
  const loadNextPage = useNextPageLoader(serverQuery);
  const jobs = useMemo(
    () => mergeSearchResults(search, isOnline && data ? data.pages : [], records),
    [search, isOnline, data, records],
  );

  return {
    jobs,
    isLoading: isFetching,
    isOffline: !isOnline,
    error: isFetching ? null : error,
    loadNextPage,
    retry: () => void refetch(),
  };
}
