import { selectEffectiveEvents, selectEventsUntil, type WorkEvent } from './fatigueEvents.ts';
import { MS_PER_MINUTE } from './time.ts';

/** A shorter pause is work. */
export const MIN_REST_MINUTES = 15;
export const MIN_REST_MS = MIN_REST_MINUTES * MS_PER_MINUTE;

/** Half-open, in epoch milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}

function listLoggedIntervals(events: WorkEvent[], now: string): Interval[] {
  const effectiveEvents = selectEffectiveEvents(selectEventsUntil(events, now));
  return effectiveEvents
    .flatMap(({ kind, at }, index) => {
      if (kind !== 'work_start' && kind !== 'rest_end') return [];
      return { startMs: Date.parse(at), endMs: Date.parse(effectiveEvents[index + 1]?.at ?? now) };
    })
    .sort((first, second) => first.startMs - second.startMs);
}

/** Returns the work up to `now`, oldest first, joined across every pause under 15 minutes. */
export function buildWorkIntervals(events: WorkEvent[], now: string): Interval[] {
  const intervals: Interval[] = [];
  for (const interval of listLoggedIntervals(events, now)) {
    const previous = intervals.at(-1);
    if (previous && interval.startMs - previous.endMs < MIN_REST_MS) {
      previous.endMs = Math.max(previous.endMs, interval.endMs);
    } else {
      intervals.push(interval);
    }
  }
  return intervals;
}

/** Returns `intervals` as if the last one had continued until `endMs`. */
export function extendLastInterval(intervals: Interval[], endMs: number): Interval[] {
  const last = intervals.at(-1);
  return last ? [...intervals.slice(0, -1), { startMs: last.startMs, endMs }] : [];
}

export function clipIntervals(intervals: Interval[], range: Interval): Interval[] {
  return intervals
    .filter(({ startMs, endMs }) => endMs > range.startMs && startMs < range.endMs)
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, range.startMs),
      endMs: Math.min(endMs, range.endMs),
    }));
}

export function sumDurationsMs(intervals: Interval[]): number {
  return intervals.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
}

export function sumWorkMinutes(intervals: Interval[], range: Interval): number {
  return sumDurationsMs(clipIntervals(intervals, range)) / MS_PER_MINUTE;
}

/** The first interval follows a rest of unlimited length. */
export function getPrecedingRestMs(intervals: Interval[], index: number): number {
  if (index === 0) return Infinity;
  return (intervals[index]?.startMs ?? Infinity) - (intervals[index - 1]?.endMs ?? -Infinity);
}

/** Returns the instant at which the work in `intervals` totals `workMs`, or Infinity. */
export function findWorkTotalInstant(intervals: Interval[], workMs: number): number {
  let remainingMs = workMs;
  for (const { startMs, endMs } of intervals) {
    if (endMs - startMs >= remainingMs) return startMs + remainingMs;
    remainingMs -= endMs - startMs;
  }
  return Infinity;
}

export function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
