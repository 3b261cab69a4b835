import { and, eq, sql } from 'drizzle-orm';
import { jobs, jobVersions } from '../../db/schema/index.ts';
import { ApiError } from '../../http/errors.ts';
import type { ReadScope } from '../sync/selection.ts';
import { queryJobs } from './records.ts';
import type { Job } from './schemas.ts';

async function wasAssignedToCaller({ db, caller }: ReadScope, jobId: string): Promise<boolean> {
  const versionCount = await db.$count(
    jobVersions,
    and(
      eq(jobVersions.companyId, caller.companyId),
      eq(jobVersions.jobId, jobId),
      sql`${jobVersions.plan}->>'driverId' = ${caller.userId}`,
    ),
  );
  return versionCount > 0;
}

/** Loads a job that the calling driver has or once had, since offline captures arrive late. */
export async function loadJobForCapture(scope: ReadScope, jobId: string): Promise<Job> {
  const { companyId, userId } = scope.caller;
  const [job] = await queryJobs(scope.db, companyId, eq(jobs.id, jobId));
  if (job && (job.driverId === userId || (await wasAssignedToCaller(scope, jobId)))) return job;
  throw new ApiError('not_found', `The caller never had a job with jobId ${jobId}`);
}
