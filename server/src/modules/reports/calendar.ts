import { DateTime } from 'luxon';
import type { Interval } from '../../domain/fatigueIntervals.ts';
import { countRangeDays } from '../../domain/reports.ts';
import type { DateRange } from './schemas.ts';

/** A local day: 23 or 25 hours long when daylight saving changes. */
export interface CalendarDay extends Interval {
  date: string;
}

export interface CalendarWeek extends DateRange, Interval {
  days: CalendarDay[];
}

const MONDAY = 1;

/** Splits `range` into weeks from Monday to Sunday. The first and the last may be partial. */
export function listCalendarWeeks(range: DateRange, timeZone: string): CalendarWeek[] {
  const firstDay = DateTime.fromISO(range.from, { zone: timeZone });
  const weeks: CalendarWeek[] = [];
  for (let dayIndex = 0; dayIndex < countRangeDays(range); dayIndex++) {
    const start = firstDay.plus({ days: dayIndex }).startOf('day');
    const date = start.toFormat('yyyy-MM-dd');
    const day = { date, startMs: start.toMillis(), endMs: start.endOf('day').toMillis() + 1 };
    const week = weeks.at(-1);
    if (week && start.weekday !== MONDAY) {
      week.to = date;
      week.endMs = day.endMs;
      week.days.push(day);
    } else {
      weeks.push({ from: date, to: date, startMs: day.startMs, endMs: day.endMs, days: [day] });
    }
  }
  return weeks;
}
