import { sumWorkMinutes, type Interval } from '../../domain/fatigueIntervals.ts';
import type { CalendarDay, CalendarWeek } from './calendar.ts';
import type { ReportContext } from './context.ts';
import { loadWorkLog, type WorkLog } from './workLog.ts';
import type { WorkDay, WorkTotals, WorkWeek } from './workRestSchemas.ts';

function filterWorkLog(log: WorkLog, { startMs, endMs }: Interval): WorkLog {
  const overlapsRange = (interval: Interval): boolean =>
    interval.startMs < endMs && interval.endMs > startMs;
  const isInRange = (instant: string): boolean =>
    Date.parse(instant) >= startMs && Date.parse(instant) < endMs;
  return {
    workIntervals: log.workIntervals.filter(overlapsRange),
    shiftIntervals: log.shiftIntervals.filter(overlapsRange),
    vehicleUses: log.vehicleUses.filter(overlapsRange),
    breaches: log.breaches.filter((breach) => isInRange(breach.startAt)),
    corrections: log.corrections.filter((correction) => isInRange(correction.at)),
  };
}

function summariseDay(weekLog: WorkLog, day: CalendarDay): WorkDay {
  const log = filterWorkLog(weekLog, day);
  const workMinutes = sumWorkMinutes(log.workIntervals, day);
  return {
    date: day.date,
    workMinutes: Math.round(workMinutes),
    restMinutes: Math.round(sumWorkMinutes(log.shiftIntervals, day) - workMinutes),
    regos: [...new Set(log.vehicleUses.map((use) => use.rego))],
    breachCount: log.breaches.length,
    breaches: log.breaches,
    correctionReasons: [...new Set(log.corrections.map((correction) => correction.reason))],
  };
}

export function sumWorkTotals(periods: WorkTotals[]): WorkTotals {
  const sumField = (field: 'workMinutes' | 'restMinutes' | 'breachCount'): number =>
    periods.reduce((sum, period) => sum + period[field], 0);
  return {
    workMinutes: sumField('workMinutes'),
    restMinutes: sumField('restMinutes'),
    breachCount: sumField('breachCount'),
    regos: [...new Set(periods.flatMap((period) => period.regos))],
  };
}

/** Returns the weeks and days with a shift, oldest first. A night shift is split at midnight. */
export async function loadWorkWeeks(
  context: ReportContext,
  driverId: string,
  calendarWeeks: CalendarWeek[],
): Promise<WorkWeek[]> {
  const log = await loadWorkLog(context, driverId);
  return calendarWeeks.flatMap((week) => {
    const weekLog = filterWorkLog(log, week);
    const days = week.days
      .map((day) => summariseDay(weekLog, day))
      .filter((day) => day.regos.length > 0);
    return days.length > 0 ? { from: week.from, to: week.to, days, ...sumWorkTotals(days) } : [];
  });
}
