import { useQuery } from '@tanstack/react-query';
import { getJob } from '@/services/api/generated/api';
import type { Job } from '@/services/api/generated/api.schemas';
import { useSession } from '../session/useSession';
import { useRecord } from '../sync/useRecords';

interface JobQuery {
  data: Job | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Returns the synced job, or fetches one that is too old to be on the phone. */
export function useJobQuery(jobId: string): JobQuery {
  const { api } = useSession();
  const syncedJob = useRecord('jobs', jobId);
  const { data, error, refetch } = useQuery({
    queryKey: ['job', jobId],
    queryFn: () => getJob(jobId, api),
    enabled: !syncedJob,
  });
  return { data: syncedJob ?? data, error, refetch };
}
