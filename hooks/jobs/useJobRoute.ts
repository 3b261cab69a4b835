import type { JobPlan } from '@/services/api/generated/api.schemas';
import { selectJobRoute } from '@/services/sync/selectors';
import type { JobRoute } from '@/utils/jobFormat';
import { useRecords } from '../sync/useRecords';

export function useJobRoute(job: Pick<JobPlan, 'originId' | 'destinationId'>): JobRoute {
  return useRecords((records) => selectJobRoute(records, job));
}
