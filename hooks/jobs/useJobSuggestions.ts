import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { compareNewestFirst } from '@/server/src/domain/jobSearch';
import { MS_PER_HOUR } from '@/server/src/domain/time';
import { listJobSuggestions } from '@/services/api/generated/api';
import type { JobSuggestions } from '@/services/api/generated/api.schemas';
import { useSession } from '../session/useSession';
import { useRecordList } from '../sync/useRecords';

/** Returns the customers and products of the phone's jobs, then those of older jobs once online. */
export function useJobSuggestions(): JobSuggestions {
  const { api } = useSession();
  const jobs = useRecordList('jobs');
  const { data } = useQuery({
    queryKey: ['jobSuggestions'],
    queryFn: () => listJobSuggestions(api),
    staleTime: MS_PER_HOUR,
    gcTime: Infinity,
  });

  return useMemo(() => {
    const sortedJobs = [...jobs].sort(compareNewestFirst);
    const customers = sortedJobs.map((job) => job.customer);
    const products = sortedJobs.flatMap((job) => job.loadLines.map((line) => line.product));
    return {
      customers: [...new Set([...customers, ...(data?.customers ?? [])])],
      products: [...new Set([...products, ...(data?.products ?? [])])],
    };
  }, [jobs, data]);
}
