import { and, between, eq, gt, isNull, lt, or, type SQL } from 'drizzle-orm';
import { fatigueEvents, shifts } from '../../db/schema/index.ts';
import { findFatigueBreaches } from '../../domain/fatigue.ts';
import { sortFatigueEvents } from '../../domain/fatigueEvents.ts';
import {
  buildWorkIntervals,
  formatInstant,
  sumWorkMinutes,
  type Interval,
} from '../../domain/fatigueIntervals.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';
import type { CalendarDay, CalendarWeek } from './calendar.ts';
import type { ReportContext } from './context.ts';
import type { WorkBreach, WorkDay, WorkTotals, WorkWeek } from './workRestSchemas.ts';

/** Work before the range counts towards its limits, and a breach can end after it. */
const MARGIN_MS = 28 * 86_400_000;

interface WorkLog {
  workIntervals: Interval[];
  /** Time on shift, rests included. */
  shiftIntervals: Interval[];
  vehicleUses: (Interval & { rego: string })[];
  breaches: WorkBreach[];
  corrections: { at: string; reason: string }[];
}

export function matchShiftsInRange({ caller, startAt, endAt }: ReportContext): SQL | undefined {
  return and(
    eq(shifts.companyId, caller.companyId),
    lt(shifts.startAt, endAt),
    or(isNull(shifts.endAt), gt(shifts.endAt, startAt)),
  );
}

async function loadVehicleUses(
  context: ReportContext,
  driverId: string,
): Promise<WorkLog['vehicleUses']> {
  const { db, now, getName } = context;
  const rows = await db.query.shifts.findMany({
    where: and(matchShiftsInRange(context), eq(shifts.driverId, driverId)),
    orderBy: shifts.startAt,
  });
  return rows.map((shift) => ({
    startMs: Date.parse(shift.startAt),
    endMs: Date.parse(shift.endAt ?? now),
    rego: getName(shift.vehicleId),
  }));
}

async function loadWorkLog(context: ReportContext, driverId: string): Promise<WorkLog> {
  const { db, caller, startAt, endAt } = context;
  const company = await loadVisibleRecord(context, 'companies', caller.companyId);
  const now = formatInstant(Math.min(Date.parse(context.now), Date.parse(endAt) + MARGIN_MS));
  const events = sortFatigueEvents(
    await db.query.fatigueEvents.findMany({
      columns: { shiftId: true, kind: true, at: true, correctionReason: true },
      where: and(
        eq(fatigueEvents.companyId, caller.companyId),
        eq(fatigueEvents.driverId, driverId),
        between(fatigueEvents.at, formatInstant(Date.parse(startAt) - MARGIN_MS), now),
      ),
    }),
  );
  const shiftEvents = events.filter(({ kind }) => kind === 'work_start' || kind === 'work_end');
  return {
    workIntervals: buildWorkIntervals(events, now),
    shiftIntervals: buildWorkIntervals(shiftEvents, now),
    vehicleUses: await loadVehicleUses(context, driverId),
    breaches: findFatigueBreaches({ events, limits: company.fatigueLimits, now }),
    corrections: events.flatMap(({ at, correctionReason: reason }) =>
      reason ? { at, reason } : [],
    ),
  };
}

function summariseDay(log: WorkLog, day: CalendarDay): WorkDay {
  const isInDay = (instant: string): boolean =>
    Date.parse(instant) >= day.startMs && Date.parse(instant) < day.endMs;
  const workMinutes = sumWorkMinutes(log.workIntervals, day);
  const uses = log.vehicleUses.filter((use) => use.startMs < day.endMs && use.endMs > day.startMs);
  const breaches = log.breaches.filter((breach) => isInDay(breach.startAt));
  const corrections = log.corrections.filter((correction) => isInDay(correction.at));
  return {
    date: day.date,
    workMinutes: Math.round(workMinutes),
    restMinutes: Math.round(sumWorkMinutes(log.shiftIntervals, day) - workMinutes),
    regos: [...new Set(uses.map((use) => use.rego))],
    breachCount: breaches.length,
    breaches,
    correctionReasons: [...new Set(corrections.map((correction) => correction.reason))],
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
    const days = week.days
      .map((day) => summariseDay(log, day))
      .filter((day) => day.regos.length > 0);
    return days.length > 0 ? { ...week, ...sumWorkTotals(days), days } : [];
  });
}
