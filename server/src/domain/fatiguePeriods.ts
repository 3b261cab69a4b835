import {
  findWorkTotalInstant,
  getPrecedingRestMs,
  sumWorkMinutes,
  type Interval,
} from './fatigueIntervals.ts';
import { MS_PER_MINUTE } from './time.ts';

export interface FatigueLimit {
  periodMinutes: number;
  maxWorkMinutes: number;
  /** Length of the rest whose end starts a period. */
  restMinutes: number;
  action: 'warn' | 'block';
}

export interface Period extends Interval {
  /** When the period's work reached the maximum. Null unless that is before the period's end. */
  limitReachedMs: number | null;
}

export interface PeriodTotal {
  limit: FatigueLimit;
  workMinutes: number;
}

/** Every qualifying rest starts a period. Returns those that end after `afterMs`, oldest first. */
export function listPeriods(intervals: Interval[], limit: FatigueLimit, afterMs: number): Period[] {
  const periods: Period[] = [];
  intervals.forEach(({ startMs }, index) => {
    const endMs = startMs + limit.periodMinutes * MS_PER_MINUTE;
    if (endMs <= afterMs) return;
    if (getPrecedingRestMs(intervals, index) < limit.restMinutes * MS_PER_MINUTE) return;
    const maxWorkMs = limit.maxWorkMinutes * MS_PER_MINUTE;
    const reachedMs = findWorkTotalInstant(intervals.slice(index), maxWorkMs);
    periods.push({ startMs, endMs, limitReachedMs: reachedMs < endMs ? reachedMs : null });
  });
  return periods;
}

/** Totals the oldest open period, which holds the most work, or else the trailing window. */
export function calculatePeriodTotal(
  intervals: Interval[],
  limit: FatigueLimit,
  nowMs: number,
): PeriodTotal {
  const [period] = listPeriods(intervals, limit, nowMs);
  const trailingWindow = { startMs: nowMs - limit.periodMinutes * MS_PER_MINUTE, endMs: nowMs };
  const trailingMinutes = sumWorkMinutes(intervals, trailingWindow);
  const isTrailingBlock = limit.action === 'block' && trailingMinutes > limit.maxWorkMinutes;
  if (!period || isTrailingBlock) return { limit, workMinutes: trailingMinutes };
  return { limit, workMinutes: sumWorkMinutes(intervals, period) };
}
