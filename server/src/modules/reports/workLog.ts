import { and, between, eq, gt, isNull, lt, or, type SQL } from 'drizzle-orm';
import { selectJsonRows } from '../../db/jsonRows.ts';
import { companies, fatigueEvents, shifts } from '../../db/schema/index.ts';
import { findFatigueBreaches } from '../../domain/fatigue.ts';
import { sortFatigueEvents, type ShiftEvent } from '../../domain/fatigueEvents.ts';
import { buildWorkIntervals, formatInstant, type Interval } from '../../domain/fatigueIntervals.ts';
import { MS_PER_DAY } from '../../domain/time.ts';
import type { ReportContext } from './context.ts';
import type { WorkBreach } from './workRestSchemas.ts';

/** Work before the range counts towards its limits, and a breach can end after it. */
const MARGIN_MS = 28 * MS_PER_DAY;

export interface WorkLog {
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

function selectShifts(
  context: ReportContext,
  driverId: string,
): SQL<{ vehicleId: string; startAt: string; endAt: string | null }[]> {
  const { vehicleId, startAt, endAt } = shifts;
  const where = and(matchShiftsInRange(context), eq(shifts.driverId, driverId));
  return selectJsonRows({ vehicleId, startAt, endAt }, { from: shifts, where, orderBy: startAt });
}

function selectEvents(
  { caller, startAt }: ReportContext,
  driverId: string,
  untilAt: string,
): SQL<(ShiftEvent & { reason: string | null })[]> {
  const { shiftId, kind, at, correctionReason: reason } = fatigueEvents;
  const where = and(
    eq(fatigueEvents.companyId, caller.companyId),
    eq(fatigueEvents.driverId, driverId),
    between(at, formatInstant(Date.parse(startAt) - MARGIN_MS), untilAt),
  );
  return selectJsonRows({ shiftId, kind, at, reason }, { from: fatigueEvents, where, orderBy: at });
}

export async function loadWorkLog(context: ReportContext, driverId: string): Promise<WorkLog> {
  const { db, caller, endAt, getName } = context;
  const now = formatInstant(Math.min(Date.parse(context.now), Date.parse(endAt) + MARGIN_MS));
  const [stored] = await db
    .select({
      limits: companies.fatigueLimits,
      events: selectEvents(context, driverId, now),
      shifts: selectShifts(context, driverId),
    })
    .from(companies)
    .where(eq(companies.id, caller.companyId));
  if (!stored) throw new Error(`No company has companyId ${caller.companyId}`);

  const events = sortFatigueEvents(stored.events);
  const shiftEvents = events.filter(({ kind }) => kind === 'work_start' || kind === 'work_end');
  return {
    workIntervals: buildWorkIntervals(events, now),
    shiftIntervals: buildWorkIntervals(shiftEvents, now),
    vehicleUses: stored.shifts.map((shift) => ({
      startMs: Date.parse(shift.startAt),
      endMs: Date.parse(shift.endAt ?? now),
      rego: getName(shift.vehicleId),
    })),
    breaches: findFatigueBreaches({ events, limits: stored.limits, now }),
    corrections: events.flatMap(({ at, reason }) => (reason ? { at, reason } : [])),
  };
}
