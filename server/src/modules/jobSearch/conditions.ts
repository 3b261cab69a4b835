/** The SQL form of matchesJobSearch. */

import { and, between, eq, inArray, like, sql, type SQL } from 'drizzle-orm';
import {
  buildDocketSerial,
  corrections,
  jobs,
  jobSteps,
  unfinishedJobCondition,
  users,
  vehicles,
} from '../../db/schema/index.ts';
import {
  containsQuery,
  getDocketSerial,
  parseDocketNo,
  parseJobNumber,
  type JobSearch,
  type JobStatusFilter,
} from '../../domain/jobSearch.ts';
import type { ReadScope } from '../sync/selection.ts';

export const STATUS_CONDITIONS: Record<JobStatusFilter, SQL> = {
  unassigned: sql`(${unfinishedJobCondition} and ${jobs.driverId} is null)`,
  planned: sql`(${unfinishedJobCondition} and ${jobs.status} = 'planned')`,
  in_progress: sql`(${unfinishedJobCondition} and ${jobs.status} <> 'planned')`,
  completed: sql`${jobs.status} = 'completed'`,
  cancelled: sql`(${jobs.status} = 'cancelled' or ${jobs.withdrawnAt} is not null)`,
};

/** Skips through the customer index, one probe per name. SELECT DISTINCT would read every job. */
async function listCustomers({ db, caller }: ReadScope): Promise<string[]> {
  const isInCompany = eq(jobs.companyId, caller.companyId);
  const { rows } = await db.execute<{ name: string }>(sql`
    with recursive customers(name) as (
      select min(${jobs.customer}) from ${jobs} where ${isInCompany}
      union all
      select (select min(${jobs.customer}) from ${jobs} where ${isInCompany} and ${jobs.customer} > name)
      from customers where name is not null
    )
    select name from customers where name is not null`);
  return rows.map((row) => row.name);
}

async function listNameConditions(scope: ReadScope, query: string): Promise<SQL[]> {
  const { db } = scope;
  const { companyId } = scope.caller;
  const selectMatchingIds = (rows: { id: string; name: string }[]): string[] =>
    rows.filter(({ name }) => containsQuery(name, query)).map(({ id }) => id);

  const customers = (await listCustomers(scope)).filter((name) => containsQuery(name, query));
  const driverIds = selectMatchingIds(
    await db
      .select({ id: users.id, name: users.name })
      .from(users)
      .where(eq(users.companyId, companyId)),
  );
  const vehicleIds = selectMatchingIds(
    await db
      .select({ id: vehicles.id, name: vehicles.rego })
      .from(vehicles)
      .where(eq(vehicles.companyId, companyId)),
  );
  const carriedJobIds = db
    .select({ jobId: jobSteps.jobId })
    .from(jobSteps)
    .where(and(eq(jobSteps.companyId, companyId), inArray(jobSteps.vehicleId, vehicleIds)));

  return [
    customers.length > 0 && inArray(jobs.customer, customers),
    driverIds.length > 0 && inArray(jobs.driverId, driverIds),
    vehicleIds.length > 0 && inArray(jobs.id, carriedJobIds),
  ].filter((condition) => condition !== false);
}

function listDocketConditions({ db, caller }: ReadScope, query: string): SQL[] {
  const docketNo = parseDocketNo(query);
  if (!docketNo) return [];
  return [jobSteps, corrections].map((table) => {
    const hasDocketNo = and(
      eq(table.companyId, caller.companyId),
      eq(buildDocketSerial(table.docketNo), getDocketSerial(docketNo)),
      // docketNo is alphanumeric, so it holds no LIKE wildcard.
      like(table.docketNo, `%${docketNo}`),
    );
    return inArray(jobs.id, db.select({ jobId: table.jobId }).from(table).where(hasDocketNo));
  });
}

/** Returns alternatives: a job matches the dates and query of the search when it meets any one. */
export async function listSearchConditions(
  scope: ReadScope,
  { from, to, query }: JobSearch,
): Promise<SQL[]> {
  const isInRange = between(jobs.serviceDate, from, to);
  if (query === '') return [isInRange];
  const jobNumber = parseJobNumber(query);
  const nameConditions = await listNameConditions(scope, query);
  return [
    ...(jobNumber === null ? [] : [eq(jobs.jobNumber, jobNumber)]),
    ...listDocketConditions(scope, query),
    ...nameConditions.map((condition) => sql`(${isInRange} and ${condition})`),
  ];
}
