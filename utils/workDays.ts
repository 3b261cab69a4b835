import { clipIntervals, sumWorkMinutes, type Interval } from '@/server/src/domain/fatigueIntervals';
import { MS_PER_MINUTE } from '@/server/src/domain/time';
import { parseInZone } from './dateFormat';

/** One calendar day in the company's time zone. */
export interface WorkDay extends Interval {
  /** The date, as yyyy-MM-dd. */
  id: string;
  /** The end of the part of the day that has passed. */
  elapsedEndMs: number;
  workIntervals: Interval[];
  workMinutes: number;
  restMinutes: number;
}

export function buildWorkDay(
  intervals: Interval[],
  date: string,
  timeZone: string,
  now: string,
): WorkDay {
  const midnight = parseInZone(date, timeZone);
  const range = { startMs: midnight.toMillis(), endMs: midnight.plus({ days: 1 }).toMillis() };
  const elapsedEndMs = Math.max(range.startMs, Math.min(range.endMs, Date.parse(now)));
  const workMinutes = Math.floor(sumWorkMinutes(intervals, range));
  return {
    ...range,
    id: date,
    elapsedEndMs,
    workIntervals: clipIntervals(intervals, range),
    workMinutes,
    restMinutes: Math.floor((elapsedEndMs - range.startMs) / MS_PER_MINUTE) - workMinutes,
  };
}
