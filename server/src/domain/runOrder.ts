import { isJobInProgress, isJobUnfinished, type JobStatus } from './jobs.ts';

export const MAX_JOBS_PER_RUN_CHANGE = 5000;

interface OrderedJob {
  id: string;
  driverId: string | null;
  serviceDate: string;
  runOrder: number;
  status: JobStatus;
  withdrawnAt: string | null;
}

export interface RunOrder {
  /** Null orders the unassigned jobs. */
  driverId: string | null;
  serviceDate: string;
  jobIds: string[];
}

/**
 * Returns the jobs that `order` puts at another index, each with its new runOrder. The day's
 * unlisted jobs go last, and ids that have left the run are ignored. The jobs exchange the runOrder
 * values that they already hold, so the jobs of other days keep theirs.
 */
export function calculateRunOrderChanges<Job extends OrderedJob>(
  jobs: Job[],
  { driverId, serviceDate, jobIds }: RunOrder,
): { job: Job; runOrder: number }[] {
  const indexesById = new Map(jobIds.map((id, index) => [id, index]));
  const getRequestedIndex = (job: Job): number => indexesById.get(job.id) ?? jobIds.length;
  const isCarriedOver = (job: Job): boolean =>
    indexesById.has(job.id) && (job.serviceDate < serviceDate || isJobInProgress(job));

  const currentJobs = jobs
    .filter((job) => job.driverId === driverId && isJobUnfinished(job))
    .filter((job) => job.serviceDate === serviceDate || isCarriedOver(job))
    .sort((first, second) => first.runOrder - second.runOrder);

  return [...currentJobs]
    .sort((first, second) => getRequestedIndex(first) - getRequestedIndex(second))
    .map((job, index) => ({ job, runOrder: currentJobs[index]?.runOrder ?? job.runOrder }))
    .filter(({ job, runOrder }) => runOrder !== job.runOrder);
}
