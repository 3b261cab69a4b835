import { and, count, eq, isNotNull, isNull } from 'drizzle-orm';
import { alerts, checklistResults, jobs } from '../../db/schema/index.ts';
import { countWhere, matchRange, type ReportContext } from './context.ts';
import { createCsvStream, formatJobCell, type CsvColumns, type CsvStream } from './csv.ts';
import { buildKeyset, readBatches, type RowLoader } from './paging.ts';
import type { ChecklistRow, ChecklistSummary, RegisterFilter } from './schemas.ts';

const CSV_COLUMNS: CsvColumns<ChecklistRow> = {
  Completed: (row) => new Date(row.at),
  Checklist: (row) => row.name,
  Driver: (row) => row.driverName,
  Rego: (row) => row.rego,
  Job: formatJobCell,
  Result: (row) => (row.result === 'passed' ? 'Passed' : 'Failed'),
  'Failed items': (row) => row.failedPrompts.join('; '),
  'Cleared by': (row) => row.clearedByName,
  Cleared: (row) => row.clearedAt && new Date(row.clearedAt),
  'Clearance note': (row) => row.clearanceNote,
};

/** A result with a failed item has exactly one such alert, and resolving it clears the failure. */
const isFailureAlert = and(
  eq(alerts.companyId, checklistResults.companyId),
  eq(alerts.checklistResultId, checklistResults.id),
  eq(alerts.kind, 'failed_checklist'),
);

export async function summariseChecklists(context: ReportContext): Promise<ChecklistSummary> {
  const [summary] = await context.db
    .select({
      resultCount: count(),
      faultCount: count(alerts.id),
      unclearedCount: countWhere(and(isNotNull(alerts.id), isNull(alerts.resolvedAt))),
    })
    .from(checklistResults)
    .leftJoin(alerts, isFailureAlert)
    .where(matchRange(context, checklistResults, checklistResults.completedAt));
  return summary ?? { resultCount: 0, faultCount: 0, unclearedCount: 0 };
}

export function createChecklistRowLoader(
  context: ReportContext,
  { show }: RegisterFilter,
): RowLoader<ChecklistRow> {
  const { db, getName } = context;
  const { companyId, id, completedAt: at, name, result, answers, jobId } = checklistResults;
  const condition = and(
    matchRange(context, checklistResults, at),
    show === 'exceptions' ? isNotNull(alerts.id) : undefined,
  );

  return async (page) => {
    const keyset = buildKeyset({ at, id }, page);
    const rows = await db
      .select({
        checklist: { id, at, name, result },
        answers,
        driverId: checklistResults.driverId,
        vehicleId: checklistResults.vehicleId,
        jobNumber: jobs.jobNumber,
        resolvedAt: alerts.resolvedAt,
        resolvedById: alerts.resolvedById,
        resolutionNote: alerts.resolutionNote,
      })
      .from(checklistResults)
      .leftJoin(alerts, isFailureAlert)
      .leftJoin(jobs, and(eq(jobs.companyId, companyId), eq(jobs.id, jobId)))
      .where(and(condition, keyset.condition))
      .orderBy(...keyset.orderBy)
      .limit(page.limit);
    return rows.map((row) => ({
      failedPrompts: row.answers.filter(({ passed }) => !passed).map(({ prompt }) => prompt),
      driverName: getName(row.driverId),
      rego: getName(row.vehicleId),
      jobNumber: row.jobNumber,
      clearedAt: row.resolvedAt,
      clearedByName: getName(row.resolvedById),
      clearanceNote: row.resolutionNote,
      ...row.checklist,
    }));
  };
}

export function exportChecklists(context: ReportContext, filter: RegisterFilter): CsvStream {
  const batches = readBatches(createChecklistRowLoader(context, filter));
  return createCsvStream(batches, CSV_COLUMNS, context.caller.timeZone);
}
