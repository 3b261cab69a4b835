import type { JobStatus, JobStop } from './jobs.ts';
import { findStep, type JobStep, type JobStepKind } from './jobSteps.ts';
import { MS_PER_MINUTE } from './time.ts';

export const WAIT_SOURCES = ['gps', 'manual'] as const;

/** A longer interval between two fixes means that tracking was interrupted. */
const MAX_FIX_GAP_MS = 5 * MS_PER_MINUTE;

export interface WaitEventInput {
  id: string;
  stop: JobStop;
  locationId: string | null;
  source: (typeof WAIT_SOURCES)[number];
  enteredAt: string;
  leftAt: string | null;
}

export interface WaitEvent extends WaitEventInput {
  minutes: number | null;
}

export function calculateWaitMinutes(enteredAt: string, leftAt: string): number {
  return Math.max(0, Math.round((Date.parse(leftAt) - Date.parse(enteredAt)) / MS_PER_MINUTE));
}

export function buildWaitEvent(input: WaitEventInput): WaitEvent {
  const minutes = input.leftAt ? calculateWaitMinutes(input.enteredAt, input.leftAt) : null;
  return { ...input, minutes };
}

/** Returns the wait whose timer is running. */
export function findOpenWait(job: { waitEvents: WaitEvent[] }): WaitEvent | undefined {
  return job.waitEvents.filter((wait) => wait.leftAt === null).at(-1);
}

/**
 * Returns the stop at which a geofence entry starts the job's next wait, or null while the driver
 * waits at a stop that they have not departed from.
 */
export function getMonitoredStop(job: {
  status: JobStatus;
  waitEvents: WaitEvent[];
}): JobStop | null {
  const waitingStop = findOpenWait(job)?.stop;
  if (job.status === 'enroute_drop' || job.status === 'at_drop') {
    return waitingStop === 'drop' ? null : 'drop';
  }
  if (waitingStop) return null;
  // A loaded truck that has left the pickup is heading for the drop, even without a Depart step.
  return job.status === 'loaded' ? 'drop' : 'pickup';
}

/** A `leftAt` before the wait began, as after a clock change, gives a wait of 0 minutes. */
export function closeWait(wait: WaitEventInput, leftAt: string): WaitEventInput {
  const { id, stop, locationId, source, enteredAt } = wait;
  return {
    id,
    stop,
    locationId,
    source,
    enteredAt,
    leftAt: leftAt > enteredAt ? leftAt : enteredAt,
  };
}

/**
 * Closes a wait whose exit was not observed, and so lies between `earliestAt` and `latestAt`.
 * The driver's Depart or Complete at that stop is the best evidence; without one, `latestAt` is used.
 */
export function closeUnobservedWait(
  job: { steps: JobStep[] },
  wait: WaitEventInput,
  { earliestAt = wait.enteredAt, latestAt }: { earliestAt?: string; latestAt: string },
): WaitEventInput {
  const departedAt = findStep(
    job.steps,
    wait.stop === 'pickup' ? 'depart' : 'complete',
  )?.occurredAt;
  if (!departedAt || departedAt > latestAt) return closeWait(wait, latestAt);
  return closeWait(wait, departedAt > earliestAt ? departedAt : earliestAt);
}

/** Closes a wait at the geofence exit, unless the truck left during a gap in the fixes. */
export function closeWaitOnExit(
  job: { steps: JobStep[] },
  wait: WaitEventInput,
  { lastInsideAt, exitedAt }: { lastInsideAt: string; exitedAt: string },
): WaitEventInput {
  return Date.parse(exitedAt) - Date.parse(lastInsideAt) > MAX_FIX_GAP_MS
    ? closeUnobservedWait(job, wait, { earliestAt: lastInsideAt, latestAt: exitedAt })
    : closeWait(wait, exitedAt);
}

/** Opens or closes a wait. A closed wait never changes. */
export function mergeWaitEvent(waitEvents: WaitEvent[], input: WaitEventInput): WaitEvent[] {
  if (!waitEvents.some((wait) => wait.id === input.id)) {
    return [...waitEvents, buildWaitEvent(input)];
  }
  return waitEvents.map((wait) =>
    wait.id === input.id && wait.leftAt === null
      ? buildWaitEvent({ ...wait, leftAt: input.leftAt })
      : wait,
  );
}

interface StepAtStop extends Pick<WaitEventInput, 'id' | 'stop' | 'locationId'> {
  kind: JobStepKind;
  occurredAt: string;
  /** True while location fixes are arriving, so that the geofence can observe the exit. */
  isTracking?: boolean;
}

/**
 * Arrive starts a manual wait if no fence has started one; Depart or Complete ends it.
 * They also end a GPS wait whose fixes have stopped.
 */
export function buildStepWaitEvents(waitEvents: WaitEvent[], step: StepAtStop): WaitEventInput[] {
  const { id, kind, stop, locationId, occurredAt, isTracking } = step;
  const openWaits = waitEvents.filter((wait) => wait.stop === stop && wait.leftAt === null);
  if (kind === 'depart' || kind === 'complete') {
    return openWaits
      .filter((wait) => wait.source === 'manual' || !isTracking)
      .map((wait) => closeWait(wait, occurredAt));
  }
  const isArrival = kind === 'arrive_pickup' || kind === 'arrive_drop';
  if (!isArrival || openWaits.length > 0) return [];
  return [{ id, stop, locationId, source: 'manual', enteredAt: occurredAt, leftAt: null }];
}
