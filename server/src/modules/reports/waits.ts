import { and, count, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { jobs, waitEvents } from '../../db/schema/index.ts';
import { NO_RECORD_ID } from '../../domain/reports.ts';
import { matchIdFilter, matchRange, selectLocalDate, type ReportContext } from './context.ts';
import { createCsvStream, formatJobCell, type CsvColumns, type CsvStream } from './csv.ts';
import { buildKeyset, readBatches, type RowLoader } from './paging.ts';
import type { WaitFilter, WaitRow, WaitSummary } from './schemas.ts';

const CSV_COLUMNS: CsvColumns<WaitRow> = {
  Location: (row) => row.locationName,
  Stop: (row) => (row.stop === 'pickup' ? 'Pickup' : 'Drop'),
  Arrived: (row) => new Date(row.at),
  Left: (row) => new Date(row.leftAt),
  Minutes: (row) => row.minutes,
  Source: (row) => (row.source === 'gps' ? 'GPS' : 'Manual'),
  Job: formatJobCell,
  Customer: (row) => row.customer,
  Driver: (row) => row.driverName,
};

/** A wait counts once it has ended, on the day that it began. */
function matchWaits(context: ReportContext, { locationId }: WaitFilter): SQL | undefined {
  return and(
    matchRange(context, waitEvents, waitEvents.enteredAt),
    isNotNull(waitEvents.leftAt),
    matchIdFilter(waitEvents.locationId, locationId),
  );
}

export async function summariseWaits(
  context: ReportContext,
  filter: WaitFilter,
): Promise<WaitSummary> {
  const { db, getName } = context;
  const totals = {
    waitCount: count(),
    totalMinutes: sql`sum(${waitEvents.minutes})`.mapWith(Number),
  };
  const longestMinutes = sql`max(${waitEvents.minutes})`.mapWith(Number);
  const date = selectLocalDate(context, waitEvents.enteredAt).as('date');

  const locations = await db
    .select({ id: waitEvents.locationId, ...totals, longestMinutes })
    .from(waitEvents)
    .where(matchWaits(context, filter))
    .groupBy(waitEvents.locationId)
    .orderBy(desc(totals.totalMinutes), waitEvents.locationId);
  const days = await db
    .select({ date, ...totals })
    .from(waitEvents)
    .where(matchWaits(context, filter))
    .groupBy(date)
    .orderBy(date);
  return {
    waitCount: days.reduce((sum, day) => sum + day.waitCount, 0),
    totalMinutes: days.reduce((sum, day) => sum + day.totalMinutes, 0),
    days,
    locations: locations.map((location) => ({
      ...location,
      id: location.id ?? NO_RECORD_ID,
      name: getName(location.id),
    })),
  };
}

export function createWaitRowLoader(
  context: ReportContext,
  filter: WaitFilter,
): RowLoader<WaitRow> {
  const { id, enteredAt: at, stop, source, jobId, locationId, driverId } = waitEvents;
  // matchWaits excludes open waits, so neither column is null.
  const leftAt = sql<string>`${waitEvents.leftAt}`.mapWith(waitEvents.leftAt);
  const minutes = sql<number>`${waitEvents.minutes}`;
  const { jobNumber, customer } = jobs;

  return async (page) => {
    const keyset = buildKeyset({ at, id }, page);
    const rows = await context.db
      .select({
        wait: { id, at, leftAt, minutes, stop, source, jobId, jobNumber, customer },
        locationId,
        driverId,
      })
      .from(waitEvents)
      .innerJoin(jobs, and(eq(jobs.companyId, waitEvents.companyId), eq(jobs.id, jobId)))
      .where(and(matchWaits(context, filter), keyset.condition))
      .orderBy(...keyset.orderBy)
      .limit(page.limit);
    return rows.map((row) => ({
      locationName: context.getName(row.locationId),
      driverName: context.getName(row.driverId),
      ...row.wait,
    }));
  };
}

export function exportWaits(context: ReportContext, filter: WaitFilter): CsvStream {
  const batches = readBatches(createWaitRowLoader(context, filter));
  return createCsvStream(batches, CSV_COLUMNS, context.caller.timeZone);
}
