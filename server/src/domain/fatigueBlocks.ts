import {
  findWorkTotalInstant,
  getPrecedingRestMs,
  sumDurationsMs,
  type Interval,
} from './fatigueIntervals.ts';
import { listPeriods, type FatigueLimit } from './fatiguePeriods.ts';
import { MS_PER_MINUTE } from './time.ts';

/** A full period blocks until it has ended and a long rest, begun after the limit, is complete. */
function listPeriodBlockEnds(intervals: Interval[], limit: FatigueLimit): number[] {
  const restMs = limit.restMinutes * MS_PER_MINUTE;
  return listPeriods(intervals, limit, -Infinity).flatMap(({ endMs, limitReachedMs }) => {
    if (limitReachedMs === null) return [];
    const workBeforeRest = intervals.find(
      (interval, index) =>
        interval.endMs >= limitReachedMs && getPrecedingRestMs(intervals, index + 1) >= restMs,
    );
    return workBeforeRest ? Math.max(endMs, workBeforeRest.endMs + restMs) : [];
  });
}

/** The trailing window blocks until the work above its maximum has left it. */
function findTrailingBlockEnd(intervals: Interval[], limit: FatigueLimit): number {
  const excessMs = sumDurationsMs(intervals) - limit.maxWorkMinutes * MS_PER_MINUTE;
  if (excessMs <= 0) return -Infinity;
  return findWorkTotalInstant(intervals, excessMs) + limit.periodMinutes * MS_PER_MINUTE;
}

/** Returns when the last block lifts if no work follows `intervals`, or -Infinity without one. */
export function findBlockEnd(intervals: Interval[], limits: FatigueLimit[]): number {
  const blockEnds = limits
    .filter((limit) => limit.action === 'block')
    .flatMap((limit) => [
      ...listPeriodBlockEnds(intervals, limit),
      findTrailingBlockEnd(intervals, limit),
    ]);
  return Math.max(...blockEnds);
}
