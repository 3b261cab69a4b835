import type { JobPlan, Shift } from '@/services/api/generated/api.schemas';
import { formatJobNumber, formatRoute, type JobRoute } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';
import type { Records } from './records';

export function findOpenShift(records: Records, driverId: string): Shift | undefined {
  return Object.values(records.shifts).find(
    (shift) => shift.driverId === driverId && shift.status === 'open',
  );
}

export function selectJobRoute(
  { locations }: Pick<Records, 'locations'>,
  { originId, destinationId }: Pick<JobPlan, 'originId' | 'destinationId'>,
): JobRoute {
  return {
    origin: originId ? locations[originId] : undefined,
    destination: destinationId ? locations[destinationId] : undefined,
  };
}

/** Example: "J-1043 · North Quarry → Harbour Link". */
export function describeJob(records: Records, jobId: string): string | undefined {
  const job = records.jobs[jobId];
  return job && joinDetails(formatJobNumber(job), formatRoute(selectJobRoute(records, job)));
}
