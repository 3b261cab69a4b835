import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { jobs } from '../../db/schema/index.ts';
import { compareNewestFirst } from '../../domain/jobSearch.ts';
import { queryJobs } from '../jobs/records.ts';
import { restrictDriver, type ReadScope } from '../sync/selection.ts';
import { listSearchConditions, STATUS_CONDITIONS } from './conditions.ts';
import type { JobSearchPage, JobSearchRequest, JobSuggestions } from './schemas.ts';

const PAGE_SIZE = 30;
const SUGGESTION_JOB_COUNT = 2000;
const NEWEST_FIRST = [desc(jobs.serviceDate), desc(jobs.jobNumber)];

function matchAfterCursor(cursor: string): SQL {
  const [serviceDate, jobNumber] = cursor.split('_');
  return sql`(${jobs.serviceDate}, ${jobs.jobNumber}) < (${serviceDate}, ${jobNumber})`;
}

export async function searchJobs(
  scope: ReadScope,
  { cursor, ...search }: JobSearchRequest,
): Promise<JobSearchPage> {
  const { db, caller } = scope;
  const filter = and(
    eq(jobs.companyId, caller.companyId),
    search.status && STATUS_CONDITIONS[search.status],
    cursor ? matchAfterCursor(cursor) : undefined,
  );

  // One query per condition, so that each uses its own index. Joined by OR they scan every job.
  const keysByJobNumber = new Map<number, { serviceDate: string; jobNumber: number }>();
  for (const condition of await listSearchConditions(scope, search)) {
    const keys = await db
      .select({ serviceDate: jobs.serviceDate, jobNumber: jobs.jobNumber })
      .from(jobs)
      .where(and(filter, condition))
      .orderBy(...NEWEST_FIRST)
      .limit(PAGE_SIZE + 1);
    for (const key of keys) keysByJobNumber.set(key.jobNumber, key);
  }

  const pageKeys = [...keysByJobNumber.values()].sort(compareNewestFirst).slice(0, PAGE_SIZE);
  const jobNumbers = pageKeys.map((key) => key.jobNumber);
  const pageJobs = await queryJobs(db, caller.companyId, inArray(jobs.jobNumber, jobNumbers));
  const lastKey = keysByJobNumber.size > PAGE_SIZE ? pageKeys.at(-1) : undefined;
  return {
    jobs: pageJobs.sort(compareNewestFirst),
    nextCursor: lastKey ? `${lastKey.serviceDate}_${lastKey.jobNumber}` : null,
  };
}

/** Returns the customers and products of the latest jobs that the caller may see, latest first. */
export async function listJobSuggestions({ db, caller }: ReadScope): Promise<JobSuggestions> {
  const rows = await db
    .select({ customer: jobs.customer, loadLines: jobs.loadLines })
    .from(jobs)
    .where(
      and(
        eq(jobs.companyId, caller.companyId),
        restrictDriver(caller, eq(jobs.driverId, caller.userId)),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(SUGGESTION_JOB_COUNT);
  return {
    customers: [...new Set(rows.map((row) => row.customer))],
    products: [...new Set(rows.flatMap((row) => row.loadLines.map((line) => line.product)))],
  };
}
