import { eq } from 'drizzle-orm';
import { jobs } from '../../db/schema/index.ts';
import { findStep } from '../../domain/jobSteps.ts';
import { ApiError } from '../../http/errors.ts';
import type { ReadScope } from '../sync/selection.ts';
import { loadJobs, queryJobs } from './records.ts';
import type { Job } from './schemas.ts';

/** Besides the jobs that sync to them, a driver may read one that they delivered after losing it. */
export async function findReadableJob(scope: ReadScope, jobId: string): Promise<Job | undefined> {
  const { companyId, userId } = scope.caller;
  const [syncedJob] = await loadJobs(scope, { ids: [jobId] });
  if (syncedJob) return syncedJob;
  const matches = await queryJobs(scope.db, companyId, eq(jobs.id, jobId));
  return matches.find((job) => findStep(job.steps, 'complete')?.driverId === userId);
}

export async function loadReadableJob(scope: ReadScope, jobId: string): Promise<Job> {
  const job = await findReadableJob(scope, jobId);
  if (!job) throw new ApiError('not_found', `No job has jobId ${jobId}`);
  return job;
}
