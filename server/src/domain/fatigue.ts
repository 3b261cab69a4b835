import { compareStrings } from './comparators.ts';
import { findBlockEnd } from './fatigueBlocks.ts';
import { findMissedDeadline, listRestDeadlines, type RestDeadline } from './fatigueDeadlines.ts';
import {
  getWorkStatus,
  selectEventsUntil,
  type WorkEvent,
  type WorkStatus,
} from './fatigueEvents.ts';
import {
  buildWorkIntervals,
  extendLastInterval,
  formatInstant,
  MIN_REST_MINUTES,
  MIN_REST_MS,
  type Interval,
} from './fatigueIntervals.ts';
import { calculatePeriodTotal, type FatigueLimit, type PeriodTotal } from './fatiguePeriods.ts';
import { FIRST_WARNING_MINUTES } from './fatigueWarnings.ts';
import { MINUTES_PER_DAY as DAY, MINUTES_PER_HOUR as HOUR, MS_PER_MINUTE } from './time.ts';

export type { FatigueLimit };

/** Solo standard hours of the Heavy Vehicle National Law. */
export const DEFAULT_FATIGUE_LIMITS: FatigueLimit[] = [
  { periodMinutes: 5.5 * HOUR, maxWorkMinutes: 5.25 * HOUR, restMinutes: 15, action: 'warn' },
  { periodMinutes: 8 * HOUR, maxWorkMinutes: 7.5 * HOUR, restMinutes: 15, action: 'warn' },
  { periodMinutes: 11 * HOUR, maxWorkMinutes: 10 * HOUR, restMinutes: 15, action: 'warn' },
  { periodMinutes: DAY, maxWorkMinutes: 12 * HOUR, restMinutes: 7 * HOUR, action: 'block' },
  { periodMinutes: 7 * DAY, maxWorkMinutes: 72 * HOUR, restMinutes: DAY, action: 'warn' },
  { periodMinutes: 14 * DAY, maxWorkMinutes: 144 * HOUR, restMinutes: 7 * HOUR, action: 'warn' },
];

interface FatigueInput {
  /** One driver's events, oldest first. Those after `now` are ignored. */
  events: WorkEvent[];
  limits: FatigueLimit[];
  now: string;
}

interface Rest {
  startAt: string;
  /** When the rest is long enough. */
  completeAt: string;
}

export interface FatigueEvaluation {
  status: WorkStatus;
  /** In the past while a rest is overdue. Null off shift, and once a rest has lasted 15 minutes. */
  restDueAt: string | null;
  /** When the block lifts if the driver rests from now. Null when there is no block. */
  blockedUntil: string | null;
  /** The length of the rest that is due at `restDueAt`. */
  restMinutes: number;
  /** Null while working, and before the first event. */
  currentRest: Rest | null;
  /** One per limit, in the order of `limits`. */
  totals: PeriodTotal[];
}

interface FatigueBreach extends Pick<RestDeadline, 'limit' | 'cause'> {
  /** When the rest was due. */
  startAt: string;
  /** When the driver stopped, or `now`. */
  endAt: string;
}

/** An overdue rest keeps the instant at which it first fell due in the current work interval. */
function findNextDeadline(
  intervals: Interval[],
  limits: FatigueLimit[],
  nowMs: number,
): RestDeadline | undefined {
  const [deadline] = listRestDeadlines(intervals, limits, nowMs);
  if (!deadline || deadline.dueMs > nowMs) return deadline;
  const [firstMissed] = listRestDeadlines(intervals, limits, intervals.at(-1)?.startMs ?? nowMs);
  return { ...deadline, dueMs: firstMissed?.dueMs ?? nowMs };
}

/** A rest has to lift any block, and meet every deadline that the driver had been warned of. */
function buildCurrentRest(intervals: Interval[], limits: FatigueLimit[]): Rest | null {
  const startMs = intervals.at(-1)?.endMs;
  if (startMs === undefined) return null;
  const requiredEnds = listRestDeadlines(intervals, limits, startMs)
    .filter(({ dueMs }) => dueMs - startMs <= FIRST_WARNING_MINUTES * MS_PER_MINUTE)
    .map(({ restMinutes }) => startMs + restMinutes * MS_PER_MINUTE);
  const endMs = Math.max(startMs + MIN_REST_MS, findBlockEnd(intervals, limits), ...requiredEnds);
  return { startAt: formatInstant(startMs), completeAt: formatInstant(Math.round(endMs)) };
}

export function evaluateFatigue({ events, limits, now }: FatigueInput): FatigueEvaluation {
  const nowMs = Date.parse(now);
  const status = getWorkStatus(selectEventsUntil(events, now));
  const loggedWork = buildWorkIntervals(events, now);
  const loggedEndMs = loggedWork.at(-1)?.endMs ?? nowMs;

  // A rest in progress is work until it has lasted 15 minutes. Then all of it is rest.
  const isCountingWork = status !== 'off_shift' && nowMs - loggedEndMs < MIN_REST_MS;
  const countedEndMs = isCountingWork ? nowMs : loggedEndMs;
  const countedWork = extendLastInterval(loggedWork, countedEndMs);

  const blockEndMs = Math.max(findBlockEnd(loggedWork, limits), loggedEndMs + MIN_REST_MS);
  const isBlocked = blockEndMs > nowMs && findBlockEnd(countedWork, limits) > countedEndMs;
  const deadline = isCountingWork ? findNextDeadline(countedWork, limits, nowMs) : undefined;

  return {
    status,
    restDueAt: deadline ? formatInstant(deadline.dueMs) : null,
    blockedUntil: isBlocked ? formatInstant(blockEndMs) : null,
    restMinutes: deadline?.restMinutes ?? MIN_REST_MINUTES,
    currentRest: status === 'working' ? null : buildCurrentRest(loggedWork, limits),
    totals: limits.map((limit) => calculatePeriodTotal(countedWork, limit, nowMs)),
  };
}

function findLimitBreaches(intervals: Interval[], limit: FatigueLimit): FatigueBreach[] {
  const periodMs = limit.periodMinutes * MS_PER_MINUTE;
  const recentIntervals: Interval[] = [];
  return intervals.flatMap((interval) => {
    recentIntervals.push(interval);
    // One interval from before the period is kept, because it bounds the rest that follows it.
    while ((recentIntervals[1]?.endMs ?? Infinity) < interval.startMs - periodMs) {
      recentIntervals.shift();
    }
    const deadline = findMissedDeadline(recentIntervals, limit, interval);
    if (!deadline) return [];
    const { cause, dueMs } = deadline;
    return { limit, cause, startAt: formatInstant(dueMs), endAt: formatInstant(interval.endMs) };
  });
}

/** Returns, oldest first, one breach per limit for each work interval that passed its deadline. */
export function findFatigueBreaches({ events, limits, now }: FatigueInput): FatigueBreach[] {
  const intervals = buildWorkIntervals(events, now);
  return limits
    .flatMap((limit) => findLimitBreaches(intervals, limit))
    .sort((first, second) => compareStrings(first.startAt, second.startAt));
}
