import type { JobStatus, JobStop } from '@/server/src/domain/jobs';

const ARRIVAL_ACTIONS: Record<JobStop, Partial<Record<JobStatus, string>>> = {
  pickup: {
    planned: 'Tap Start job, then Arrive.',
    enroute_pickup: "Tap Arrive once you've stopped.",
  },
  drop: {
    loaded: 'Tap Depart, then Arrive.',
    enroute_drop: "Tap Arrive once you've stopped.",
  },
};

/** Returns what the driver must tap to arrive at `stop`, unless they already have. */
export function describeArrivalAction(
  job: { status: JobStatus },
  stop: JobStop,
): string | undefined {
  return ARRIVAL_ACTIONS[stop][job.status];
}
