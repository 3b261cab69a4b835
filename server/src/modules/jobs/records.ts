import { and, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/client.ts';
import { getRecordColumns } from '../../db/companyRecords.ts';
import {
  corrections,
  documents,
  jobs,
  jobSteps,
  massRecords,
  unfinishedJobCondition,
  waitEvents,
} from '../../db/schema/index.ts';
import {
  matchRecentDays,
  matchSelection,
  restrictDriver,
  type ReadScope,
  type Selection,
} from '../sync/selection.ts';
import type { Job } from './schemas.ts';

const WORKING_SET_DAYS = 2;

function groupByJobId<Row extends { jobId: string }>(
  rows: Row[],
): Map<string, Omit<Row, 'jobId'>[]> {
  const groups = new Map<string, Omit<Row, 'jobId'>[]>();
  for (const { jobId, ...row } of rows) groups.set(jobId, [...(groups.get(jobId) ?? []), row]);
  return groups;
}

/** Loads whole jobs, in no particular order, without checking who may see them. */
export async function queryJobs(
  db: Database,
  companyId: string,
  condition: SQL | undefined,
): Promise<Job[]> {
  const rows = await db
    .select(getRecordColumns(jobs))
    .from(jobs)
    .where(and(eq(jobs.companyId, companyId), condition));
  if (rows.length === 0) return [];

  const jobIds = rows.map((row) => row.id);
  const matchJobs = (table: { companyId: PgColumn; jobId: PgColumn }): SQL | undefined =>
    and(eq(table.companyId, companyId), inArray(table.jobId, jobIds));
  const columns = { companyId: false, receivedOrder: false } as const;

  const stepsByJobId = groupByJobId(
    await db.query.jobSteps.findMany({
      columns: { ...columns, docketNo: false },
      where: matchJobs(jobSteps),
      orderBy: jobSteps.receivedOrder,
    }),
  );
  const waitsByJobId = groupByJobId(
    await db.query.waitEvents.findMany({
      columns: { companyId: false, driverId: false },
      where: matchJobs(waitEvents),
      orderBy: waitEvents.enteredAt,
    }),
  );
  const massRecordsByJobId = groupByJobId(
    await db.query.massRecords.findMany({
      columns,
      where: matchJobs(massRecords),
      orderBy: massRecords.receivedOrder,
    }),
  );
  const correctionsByJobId = groupByJobId(
    await db.query.corrections.findMany({
      columns,
      where: matchJobs(corrections),
      orderBy: corrections.receivedOrder,
    }),
  );
  const documentsByJobId = groupByJobId(
    await db
      .select({ ...getRecordColumns(documents), jobId: documents.ownerId })
      .from(documents)
      .where(
        and(
          matchJobs({ companyId: documents.companyId, jobId: documents.ownerId }),
          eq(documents.ownerType, 'job'),
          isNull(documents.archivedAt),
        ),
      )
      .orderBy(documents.createdAt),
  );

  return rows.map((row) => ({
    ...row,
    steps: stepsByJobId.get(row.id) ?? [],
    waitEvents: waitsByJobId.get(row.id) ?? [],
    massRecords: massRecordsByJobId.get(row.id) ?? [],
    corrections: correctionsByJobId.get(row.id) ?? [],
    documents: documentsByJobId.get(row.id) ?? [],
  }));
}

export function loadJobs({ db, caller }: ReadScope, selection: Selection): Promise<Job[]> {
  const isSelected = matchSelection(jobs, caller, selection, (now) =>
    or(unfinishedJobCondition, matchRecentDays(jobs.updatedAt, now, WORKING_SET_DAYS)),
  );
  return queryJobs(
    db,
    caller.companyId,
    and(isSelected, restrictDriver(caller, eq(jobs.driverId, caller.userId))),
  );
}
