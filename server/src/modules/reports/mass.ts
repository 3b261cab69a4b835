import { and, count, eq } from 'drizzle-orm';
import { jobs, massRecords } from '../../db/schema/index.ts';
import { countWhere, matchRange, type ReportContext } from './context.ts';
import { createCsvStream, formatJobCell, type CsvColumns, type CsvStream } from './csv.ts';
import { buildKeyset, readBatches, type RowLoader } from './paging.ts';
import type { MassRow, MassSummary, RegisterFilter } from './schemas.ts';

function formatAxleMasses({ axleKg, limits }: MassRow): string {
  if (axleKg.length === 0) return 'Gross only';
  return limits.axleGroups
    .map(({ name, limitKg }, index) => `${name} ${axleKg[index]} (limit ${limitKg})`)
    .join('; ');
}

const CSV_COLUMNS: CsvColumns<MassRow> = {
  Weighed: (row) => new Date(row.at),
  Rego: (row) => row.rego,
  Driver: (row) => row.driverName,
  Job: formatJobCell,
  Pickup: (row) => row.originName,
  Drop: (row) => row.destinationName,
  Scheme: (row) => row.limits.scheme.toUpperCase(),
  'Gross (kg)': (row) => row.grossKg,
  'Gross limit (kg)': (row) => row.limits.grossKg,
  'Axle groups (kg)': formatAxleMasses,
  'Over a limit': (row) => row.overLimit,
};

export async function summariseMassRecords(context: ReportContext): Promise<MassSummary> {
  const [summary] = await context.db
    .select({ recordCount: count(), overLimitCount: countWhere(massRecords.overLimit) })
    .from(massRecords)
    .where(matchRange(context, massRecords, massRecords.recordedAt));
  return summary ?? { recordCount: 0, overLimitCount: 0 };
}

/** Every weighing is listed, including one that a reweigh replaced. */
export function createMassRowLoader(
  context: ReportContext,
  { show }: RegisterFilter,
): RowLoader<MassRow> {
  const { db, getName } = context;
  const { id, recordedAt: at, grossKg, axleKg, limits, overLimit, jobId } = massRecords;
  const { jobNumber, originId, destinationId } = jobs;
  const condition = and(
    matchRange(context, massRecords, at),
    show === 'exceptions' ? eq(overLimit, true) : undefined,
  );

  return async (page) => {
    const keyset = buildKeyset({ at, id }, page);
    const rows = await db
      .select({
        record: { id, at, grossKg, axleKg, limits, overLimit, jobId, jobNumber },
        vehicleId: massRecords.vehicleId,
        driverId: massRecords.driverId,
        originId,
        destinationId,
      })
      .from(massRecords)
      .innerJoin(jobs, and(eq(jobs.companyId, massRecords.companyId), eq(jobs.id, jobId)))
      .where(and(condition, keyset.condition))
      .orderBy(...keyset.orderBy)
      .limit(page.limit);
    return rows.map((row) => ({
      rego: getName(row.vehicleId),
      driverName: getName(row.driverId),
      originName: getName(row.originId),
      destinationName: getName(row.destinationId),
      ...row.record,
    }));
  };
}

export function exportMassRecords(context: ReportContext, filter: RegisterFilter): CsvStream {
  const batches = readBatches(createMassRowLoader(context, filter));
  return createCsvStream(batches, CSV_COLUMNS, context.caller.timeZone);
}
