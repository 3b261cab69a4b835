import { and, eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { shifts } from '../../db/schema/index.ts';
import { compareNames } from '../../domain/comparators.ts';
import { MINUTES_PER_HOUR } from '../../domain/time.ts';
import { listCalendarWeeks } from './calendar.ts';
import type { ReportContext } from './context.ts';
import { createCsvStream, type CsvColumns, type CsvStream } from './csv.ts';
import type { DateRange } from './schemas.ts';
import { matchShiftsInRange } from './workLog.ts';
import type {
  DriverWork,
  WorkBreach,
  WorkRestFilter,
  WorkTotals,
  WorkWeek,
} from './workRestSchemas.ts';
import { loadWorkWeeks, sumWorkTotals } from './workWeeks.ts';

interface PeriodRow extends WorkTotals, DateRange {
  driverName: string;
  period: 'Day' | 'Week';
  breachDetails: string[];
  correctionReasons: string[];
}

const CSV_COLUMNS: CsvColumns<PeriodRow> = {
  Driver: (row) => row.driverName,
  Period: (row) => row.period,
  From: (row) => ({ date: row.from }),
  To: (row) => ({ date: row.to }),
  'Work (h)': (row) => convertToHours(row.workMinutes),
  'Work (min)': (row) => row.workMinutes,
  'Rest on shift (min)': (row) => row.restMinutes,
  Regos: (row) => row.regos.join('; '),
  Breaches: (row) => row.breachCount,
  'Breach details': (row) => row.breachDetails.join('; '),
  'Times added afterwards': (row) => row.correctionReasons.join('; '),
};

function convertToHours(minutes: number): number {
  return Math.round((minutes / MINUTES_PER_HOUR) * 100) / 100;
}

/** Example: "11:15 to 11:40 over 5.25 h of work in 5.5 h". */
function formatBreach({ cause, limit, startAt, endAt }: WorkBreach, zone: string): string {
  const times = [startAt, endAt].map((at) => DateTime.fromISO(at, { zone }).toFormat('HH:mm'));
  const rule =
    cause === 'max_work'
      ? `over ${convertToHours(limit.maxWorkMinutes)} h of work`
      : `no ${convertToHours(limit.restMinutes)} h rest`;
  return `${times.join(' to ')} ${rule} in ${convertToHours(limit.periodMinutes)} h`;
}

/** Reads one driver at a time, by name, so memory does not grow with the fleet. */
async function* readDrivers(
  context: ReportContext,
  { driverId, ...range }: WorkRestFilter,
): AsyncGenerator<{ id: string; name: string; weeks: WorkWeek[] }> {
  const calendarWeeks = listCalendarWeeks(range, context.caller.timeZone);
  const rows = await context.db
    .selectDistinct({ id: shifts.driverId })
    .from(shifts)
    .where(and(matchShiftsInRange(context), driverId ? eq(shifts.driverId, driverId) : undefined));
  const drivers = rows
    .map(({ id }) => ({ id, name: context.getName(id) }))
    .sort((first, second) => compareNames(first.name, second.name));
  for (const driver of drivers) {
    yield { ...driver, weeks: await loadWorkWeeks(context, driver.id, calendarWeeks) };
  }
}

export async function summariseWorkRest(
  context: ReportContext,
  range: DateRange,
): Promise<DriverWork[]> {
  const drivers: DriverWork[] = [];
  for await (const { id, name, weeks } of readDrivers(context, range)) {
    const days = weeks.flatMap((week) => week.days);
    drivers.push({ id, name, dayCount: days.length, ...sumWorkTotals(days) });
  }
  return drivers;
}

/** Each week's days are followed by that week's total. */
export function exportWorkRest(context: ReportContext, filter: WorkRestFilter): CsvStream {
  const { timeZone } = context.caller;
  async function* readPeriodRows(): AsyncGenerator<PeriodRow[]> {
    for await (const { name: driverName, weeks } of readDrivers(context, filter)) {
      yield weeks.flatMap((week): PeriodRow[] => [
        ...week.days.map((day): PeriodRow => ({
          ...day,
          driverName,
          period: 'Day',
          from: day.date,
          to: day.date,
          breachDetails: day.breaches.map((breach) => formatBreach(breach, timeZone)),
        })),
        { ...week, driverName, period: 'Week', breachDetails: [], correctionReasons: [] },
      ]);
    }
  }
  return createCsvStream(readPeriodRows(), CSV_COLUMNS, timeZone);
}
