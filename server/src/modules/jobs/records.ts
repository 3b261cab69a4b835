import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { defineBatchedQuery } from '../../db/batchedQuery.ts';
import type { Database } from '../../db/client.ts';
import { getRecordColumns } from '../../db/companyRecords.ts';
import { selectJsonRows } from '../../db/jsonRows.ts';
import { definePreparedQuery } from '../../db/preparedQuery.ts';
import {
  companies,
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
  restrictDriver,
  type ReadScope,
  type Selection,
} from '../sync/selection.ts';
import type { Job } from './schemas.ts';

const WORKING_SET_DAYS = 2;

export function matchParentJob(table: { companyId: PgColumn; jobId: PgColumn }): SQL | undefined {
  return and(eq(table.companyId, jobs.companyId), eq(table.jobId, jobs.id));
}

const jobFields = {
  ...getRecordColumns(jobs, 'invoiceTotals'),
  steps: selectJsonRows(getRecordColumns(jobSteps, 'jobId', 'receivedOrder', 'docketNo'), {
    from: jobSteps,
    where: matchParentJob(jobSteps),
    orderBy: jobSteps.receivedOrder,
  }),
  waitEvents: selectJsonRows(getRecordColumns(waitEvents, 'jobId', 'driverId'), {
    from: waitEvents,
    where: matchParentJob(waitEvents),
    orderBy: waitEvents.enteredAt,
  }),
  massRecords: selectJsonRows(getRecordColumns(massRecords, 'jobId', 'receivedOrder'), {
    from: massRecords,
    where: matchParentJob(massRecords),
    orderBy: massRecords.receivedOrder,
  }),
  corrections: selectJsonRows(getRecordColumns(corrections, 'jobId', 'receivedOrder'), {
    from: corrections,
    where: matchParentJob(corrections),
    orderBy: corrections.receivedOrder,
  }),
  documents: selectJsonRows(getRecordColumns(documents), {
    from: documents,
    where: and(
      matchParentJob({ companyId: documents.companyId, jobId: documents.ownerId }),
      eq(documents.ownerType, 'job'),
      isNull(documents.archivedAt),
    ),
    orderBy: documents.createdAt,
  }),
};

function selectJobs(condition: SQL | undefined): { jobs: SQL<Job[]> } {
  return { jobs: selectJsonRows(jobFields, { from: jobs, where: condition }) };
}

const getJobsByIdsQuery = definePreparedQuery((db) =>
  db
    .select(
      selectJobs(sql`${jobs.companyId} = request."companyId" and ${jobs.id} = any(request.ids)`),
    )
    .from(sql`json_to_recordset(${sql.placeholder('json')}) request("companyId" uuid, ids uuid[])`)
    .prepare('jobs_by_ids'),
);

const queryJobsByIds = defineBatchedQuery(
  (db, requests: readonly { companyId: string; ids: string[] }[]) =>
    getJobsByIdsQuery(db).execute({ json: JSON.stringify(requests) }),
);

/** Loads whole jobs, in no particular order, without checking who may see them. */
export async function queryJobs(
  db: Database,
  companyId: string,
  condition: SQL | undefined,
): Promise<Job[]> {
  const rows = await db
    .select(selectJobs(and(eq(jobs.companyId, companies.id), condition)))
    .from(companies)
    .where(eq(companies.id, companyId));
  return rows.flatMap((row) => row.jobs);
}

export async function loadJobs({ db, caller }: ReadScope, selection: Selection): Promise<Job[]> {
  const { companyId, userId } = caller;
  if ('ids' in selection) {
    const result = await queryJobsByIds(db, { companyId, ids: selection.ids });
    return result.jobs.filter((job) => caller.role !== 'driver' || job.driverId === userId);
  }
  const isCurrent = or(
    unfinishedJobCondition,
    matchRecentDays(jobs.updatedAt, selection.workingSetAt, WORKING_SET_DAYS),
  );
  return queryJobs(
    db,
    companyId,
    and(isCurrent, restrictDriver(caller, eq(jobs.driverId, userId))),
  );
}
