import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { defineBatchedSelect } from '../../db/batchedSelect.ts';
import type { Database } from '../../db/client.ts';
import { getRecordColumns } from '../../db/companyRecords.ts';
import { selectJsonRows, selectRows } from '../../db/jsonRows.ts';
import {
  corrections,
  documents,
  jobs,
  jobSteps,
  massRecords,
  unfinishedJobCondition,
  waitEvents,
} from '../../db/schema/index.ts';
import { RawJson } from '../../http/rawJson.ts';
import {
  matchRecentDays,
  restrictDriver,
  type RawRecords,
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

/** A subquery of one row: the matching jobs as JSON text, and their ids. */
function aggregateJobs(condition: SQL | undefined): SQL {
  return sql`(
    select coalesce(json_agg(job.id), '[]') as ids, coalesce(json_agg(job), '[]')::text as json
    from ${selectRows(jobFields, { from: jobs, where: condition })} job
  ) aggregated`;
}

const aggregatedFields = {
  ids: sql<string[]>`aggregated.ids`,
  records: sql`aggregated.json`.mapWith((text: string) => new RawJson<Job[]>(text)),
};

const isRequestedJob = sql`${jobs.companyId} = request."companyId" and ${jobs.id} = any(request.ids)
  and (request."driverId" is null or ${jobs.driverId} = request."driverId")`;

// driverId is null for an allocator, who sees every job.
const queryJobsByIds = defineBatchedSelect({
  name: 'jobs_by_ids',
  requestColumns: { companyId: 'uuid', driverId: 'uuid', ids: 'uuid[]' },
  fields: aggregatedFields,
  lateral: aggregateJobs(isRequestedJob),
});

async function queryRawJobs(
  db: Database,
  companyId: string,
  condition: SQL | undefined,
): Promise<RawRecords<Job>> {
  const [row] = await db
    .select(aggregatedFields)
    .from(aggregateJobs(and(eq(jobs.companyId, companyId), condition)));
  if (!row) throw new Error('The aggregate of jobs returned no row');
  return row;
}

/** Loads whole jobs, in no particular order, without checking who may see them. */
export async function queryJobs(
  db: Database,
  companyId: string,
  condition: SQL | undefined,
): Promise<Job[]> {
  return (await queryRawJobs(db, companyId, condition)).records.parse();
}

export function loadRawJobs(
  { db, caller }: ReadScope,
  selection: Selection,
): Promise<RawRecords<Job>> {
  const { companyId, userId } = caller;
  if ('ids' in selection) {
    const driverId = caller.role === 'driver' ? userId : null;
    return queryJobsByIds(db, { companyId, driverId, ids: selection.ids });
  }
  const isCurrent = or(
    unfinishedJobCondition,
    matchRecentDays(jobs.updatedAt, selection.workingSetAt, WORKING_SET_DAYS),
  );
  return queryRawJobs(
    db,
    companyId,
    and(isCurrent, restrictDriver(caller, eq(jobs.driverId, userId))),
  );
}

export async function loadJobs(scope: ReadScope, selection: Selection): Promise<Job[]> {
  return (await loadRawJobs(scope, selection)).records.parse();
}
