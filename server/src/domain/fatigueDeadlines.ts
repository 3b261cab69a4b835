import {
  extendLastInterval,
  getPrecedingRestMs,
  MIN_REST_MINUTES,
  type Interval,
} from './fatigueIntervals.ts';
import { listPeriods, type FatigueLimit, type Period } from './fatiguePeriods.ts';
import { MS_PER_MINUTE } from './time.ts';

export interface RestDeadline {
  limit: FatigueLimit;
  /** `long_rest` means that the limit's own rest would no longer fit in its period. */
  cause: 'max_work' | 'long_rest';
  dueMs: number;
  /** The rest that the limit needs from `dueMs`. */
  restMinutes: number;
}

/** Returns the instant after which endless work overfills the trailing window. */
function findTrailingExcessInstant(intervals: Interval[], limit: FatigueLimit): number {
  // The window is within its maximum for as long as it holds this much rest.
  let requiredRestMs = (limit.periodMinutes - limit.maxWorkMinutes) * MS_PER_MINUTE;
  if (requiredRestMs <= 0) return Infinity;
  let index = intervals.length - 1;
  while (index > 0 && getPrecedingRestMs(intervals, index) < requiredRestMs) {
    requiredRestMs -= getPrecedingRestMs(intervals, index);
    index -= 1;
  }
  const startMs = intervals[index]?.startMs ?? Infinity;
  return startMs - requiredRestMs + limit.periodMinutes * MS_PER_MINUTE;
}

function findPeriodDeadline(period: Period, limit: FatigueLimit, fromMs: number): RestDeadline {
  const dueMs = Math.max(fromMs, period.limitReachedMs ?? Infinity);
  const restMinutes = Math.max(
    (period.endMs - dueMs) / MS_PER_MINUTE,
    limit.action === 'block' ? limit.restMinutes : MIN_REST_MINUTES,
  );
  return { limit, cause: 'max_work', dueMs, restMinutes };
}

function listLimitDeadlines(
  intervals: Interval[],
  limit: FatigueLimit,
  fromMs: number,
): RestDeadline[] {
  const { restMinutes } = limit;
  const openPeriods = listPeriods(intervals, limit, fromMs);
  const latestPeriod = openPeriods.at(-1);
  const deadlines = openPeriods.map((period) => findPeriodDeadline(period, limit, fromMs));

  // A blocking limit's trailing window always applies; any other only once no period is open.
  const trailingFromMs = limit.action === 'warn' && latestPeriod ? latestPeriod.endMs : fromMs;
  const trailingDueMs = Math.max(trailingFromMs, findTrailingExcessInstant(intervals, limit));
  deadlines.push({ limit, cause: 'max_work', dueMs: trailingDueMs, restMinutes });

  // Every earlier open period already holds the rest that started the latest one.
  if (limit.action === 'block' && latestPeriod) {
    const dueMs = Math.max(fromMs, latestPeriod.endMs - restMinutes * MS_PER_MINUTE);
    deadlines.push({ limit, cause: 'long_rest', dueMs, restMinutes });
  }
  return deadlines;
}

function compareDeadlines(first: RestDeadline, second: RestDeadline): number {
  return first.dueMs - second.dueMs || second.restMinutes - first.restMinutes;
}

/**
 * Returns when each rule requires a rest if the last of `intervals` continues, earliest first. A
 * rule that already requires one at `fromMs` is due then. Of simultaneous rests, the longest leads.
 */
export function listRestDeadlines(
  intervals: Interval[],
  limits: FatigueLimit[],
  fromMs: number,
): RestDeadline[] {
  const endlessWork = extendLastInterval(intervals, Infinity);
  return limits
    .flatMap((limit) => listLimitDeadlines(endlessWork, limit, fromMs))
    .filter(({ dueMs }) => dueMs < Infinity)
    .sort(compareDeadlines);
}

/** Returns the first deadline of `limit` that `interval`, the last of `intervals`, worked past. */
export function findMissedDeadline(
  intervals: Interval[],
  limit: FatigueLimit,
  interval: Interval,
): RestDeadline | undefined {
  return listLimitDeadlines(extendLastInterval(intervals, Infinity), limit, interval.startMs)
    .filter(({ dueMs }) => dueMs < interval.endMs)
    .sort(compareDeadlines)[0];
}
