import type { IconName } from '@/constants/icons';
import { JOB_STATUS_BADGES } from '@/constants/jobLabels';
import type { Tone } from '@/constants/theme';
import { isJobInProgress } from '@/server/src/domain/jobs';
import type { Run } from '@/server/src/domain/runs';
import { MS_PER_MINUTE } from '@/server/src/domain/time';
import { calculateWaitMinutes, findOpenWait, type WaitEvent } from '@/server/src/domain/waits';
import type { Job, Position } from '@/services/api/generated/api.schemas';
import type { Records } from '@/services/sync/records';
import { selectJobRoute } from '@/services/sync/selectors';
import { formatDuration } from '@/utils/dateFormat';
import { formatCount } from '@/utils/textFormat';
import type { BoardDriver } from './board';

/** A phone on shift reports every 30 s. */
const SIGNAL_TIMEOUT_MS = 5 * MS_PER_MINUTE;

export interface DriverStatus {
  kind: 'waiting' | 'noSignal' | 'onShift' | 'offShift';
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** Ignores completed jobs, whose fence wait stays open until the truck has left the site. */
export function findDriverWait({ shift, run }: BoardDriver): WaitEvent | undefined {
  return shift && run.unfinishedJobs.flatMap((job) => findOpenWait(job) ?? [])[0];
}

/** A driver who shares no location has no position in this shift, and is never without signal. */
function hasLostSignal(
  { shift, run }: BoardDriver,
  position: Position | undefined,
  now: string,
): boolean {
  if (!shift || !position || position.at < shift.startAt) return false;
  const latestStepAt = run.currentJob?.steps.at(-1)?.receivedAt ?? position.at;
  const lastContactMs = Math.max(Date.parse(position.at), Date.parse(latestStepAt));
  return Date.parse(now) - lastContactMs > SIGNAL_TIMEOUT_MS;
}

export function getDriverStatus(
  driver: BoardDriver,
  position: Position | undefined,
  now: string,
): DriverStatus {
  const { currentJob, completedJobs } = driver.run;
  if (!driver.isAssignable) return { kind: 'offShift', label: 'No longer driving', tone: 'danger' };
  if (!driver.shift) {
    const label = completedJobs.length > 0 ? 'Signed off' : 'Not signed on';
    return { kind: 'offShift', label, tone: 'neutral' };
  }
  const wait = findDriverWait(driver);
  if (wait) {
    const duration = formatDuration(calculateWaitMinutes(wait.enteredAt, now));
    return { kind: 'waiting', label: `Waiting ${duration}`, tone: 'warning' };
  }
  if (hasLostSignal(driver, position, now)) {
    return { kind: 'noSignal', label: 'No signal', tone: 'neutral', icon: 'cloud-offline-outline' };
  }
  if (!currentJob) return { kind: 'onShift', label: 'Available', tone: 'success' };
  return isJobInProgress(currentJob)
    ? { kind: 'onShift', ...JOB_STATUS_BADGES[currentJob.status] }
    : { kind: 'onShift', label: 'On shift', tone: 'success' };
}

/** Examples: "North Quarry", "to Eastern Plant", "next North Quarry". */
export function describeDriverStop(
  records: Pick<Records, 'locations'>,
  { run }: BoardDriver,
): string | undefined {
  if (!run.currentJob) return undefined;
  const { status } = run.currentJob;
  const { origin, destination } = selectJobRoute(records, run.currentJob);
  const location = status === 'enroute_drop' || status === 'at_drop' ? destination : origin;
  if (!location) return undefined;
  if (findOpenWait(run.currentJob)?.locationId === location.id) return location.name;
  if (status === 'planned') return `next ${location.name}`;
  return status === 'enroute_pickup' || status === 'enroute_drop'
    ? `to ${location.name}`
    : location.name;
}

/** Example: "3 jobs to do". */
export function describeWorkload({ unfinishedJobs }: Run<Job>): string {
  const jobCount = unfinishedJobs.length;
  return jobCount > 0 ? `${formatCount(jobCount, 'job')} to do` : 'Nothing to do';
}
