import type { JobCaptures } from './captures.ts';
import type { ShiftEvent } from './fatigueEvents.ts';
import {
  buildWorkIntervals,
  clipIntervals,
  sumDurationsMs,
  sumWorkMinutes,
} from './fatigueIntervals.ts';
import type { LoadLine } from './jobs.ts';
import type { JobStep } from './jobSteps.ts';
import { sumDeliveredTonnes } from './reports.ts';
import { MS_PER_MINUTE } from './time.ts';

interface ShiftTimes {
  startAt: string;
  endAt: string | null;
}

interface ShiftJob extends JobCaptures {
  loadLines: LoadLine[];
  steps: (JobStep & { shiftId: string })[];
  waitEvents: { enteredAt: string; leftAt: string | null }[];
}

interface ShiftSummaryInput {
  shift: ShiftTimes & { id: string };
  /** The driver's jobs. */
  jobs: ShiftJob[];
  /** The driver's events, oldest first. */
  events: ShiftEvent[];
  now: string;
}

interface ShiftSummary {
  loadCount: number;
  deliveredTonnes: number;
  workMinutes: number;
  restMinutes: number;
  waitMinutes: number;
}

/** Returns the end of `shift` once a `work_end` at `at` is logged. The earliest end stands. */
export function resolveShiftEnd(shift: ShiftTimes, at: string): string {
  if (at < shift.startAt) return shift.startAt;
  return shift.endAt !== null && shift.endAt < at ? shift.endAt : at;
}

export function summariseShift({ shift, jobs, events, now }: ShiftSummaryInput): ShiftSummary {
  const endAt = shift.endAt ?? resolveShiftEnd(shift, now);
  const range = { startMs: Date.parse(shift.startAt), endMs: Date.parse(endAt) };
  const deliveredJobs = jobs.filter(({ steps }) =>
    steps.some(({ kind, shiftId }) => kind === 'complete' && shiftId === shift.id),
  );
  const waits = jobs
    .flatMap((job) => job.waitEvents)
    .map((wait) => ({
      startMs: Date.parse(wait.enteredAt),
      endMs: Date.parse(wait.leftAt ?? endAt),
    }));
  const workMinutes = sumWorkMinutes(buildWorkIntervals(events, endAt), range);
  return {
    loadCount: deliveredJobs.length,
    deliveredTonnes: sumDeliveredTonnes(deliveredJobs),
    workMinutes,
    restMinutes: sumDurationsMs([range]) / MS_PER_MINUTE - workMinutes,
    waitMinutes: sumDurationsMs(clipIntervals(waits, range)) / MS_PER_MINUTE,
  };
}
