import { compareStrings } from './comparators.ts';
import { isJobInProgress, isJobUnfinished, type JobStatus } from './jobs.ts';

interface RunJob {
  id: string;
  driverId: string | null;
  serviceDate: string;
  runOrder: number;
  status: JobStatus;
  withdrawnAt: string | null;
  completedAt: string | null;
  steps: { driverId: string; shiftId: string; occurredAt: string }[];
}

interface RunScope {
  /** Null selects the unassigned jobs. */
  driverId: string | null;
  /** Today's date in the company's time zone. */
  today: string;
  openShiftId: string | null;
}

export interface Run<Job> {
  /** In order of completion. */
  completedJobs: Job[];
  /** In run order. */
  unfinishedJobs: Job[];
  /** The job in progress with the latest step, or else the first of the run. */
  currentJob: Job | null;
}

export function compareRunOrder(first: RunJob, second: RunJob): number {
  return first.runOrder - second.runOrder || compareStrings(first.id, second.id);
}

/** Ignores the steps that another driver recorded before a reassignment. */
function compareLatestStep(first: RunJob, second: RunJob): number {
  const getLatestStepAt = (job: RunJob): string =>
    job.steps.findLast((step) => step.driverId === job.driverId)?.occurredAt ?? '';
  return compareStrings(getLatestStepAt(first), getLatestStepAt(second));
}

/**
 * A run is today's jobs, every unfinished earlier job, and the jobs completed in the open shift,
 * so midnight changes nothing for a night shift.
 */
export function selectRun<Job extends RunJob>(jobs: Job[], scope: RunScope): Run<Job> {
  const driverJobs = jobs.filter((job) => job.driverId === scope.driverId);
  const completedJobs = driverJobs
    .filter((job) => job.status === 'completed')
    .filter(
      (job) => job.serviceDate === scope.today || job.steps.at(-1)?.shiftId === scope.openShiftId,
    )
    .sort((first, second) => compareStrings(first.completedAt ?? '', second.completedAt ?? ''));
  const unfinishedJobs = driverJobs
    .filter(
      (job) => isJobInProgress(job) || (isJobUnfinished(job) && job.serviceDate <= scope.today),
    )
    .sort(compareRunOrder);
  const latestStartedJob = unfinishedJobs.filter(isJobInProgress).sort(compareLatestStep).at(-1);
  return {
    completedJobs,
    unfinishedJobs,
    currentJob: latestStartedJob ?? unfinishedJobs[0] ?? null,
  };
}
