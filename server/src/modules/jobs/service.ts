import { and, eq, gt, notInArray } from 'drizzle-orm';
import { matchRecord } from '../../db/companyRecords.ts';
import { jobs, jobVersions } from '../../db/schema/index.ts';
import { canSetDriver } from '../../domain/jobPlans.ts';
import { ApiError } from '../../http/errors.ts';
import type { Mutation } from '../sync/mutation.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';
import { assertValidPlan } from './planValidation.ts';
import { loadJobs } from './records.ts';
import type { Job, JobBatch, JobEdit } from './schemas.ts';
import { createJob, updateJob } from './versions.ts';

/** A reorder is no conflict, because an edit does not carry runOrder. */
async function hasConflictingVersion(
  { db, companyId }: Mutation,
  job: Job,
  edit: JobEdit,
): Promise<boolean> {
  if (edit.baseVersion >= job.version) return edit.baseVersion > job.version;
  const unseenVersions = await db
    .select({ changedFields: jobVersions.changedFields })
    .from(jobVersions)
    .where(
      and(
        eq(jobVersions.companyId, companyId),
        eq(jobVersions.jobId, job.id),
        gt(jobVersions.version, edit.baseVersion),
        notInArray(jobVersions.mutationId, edit.precedingMutationIds ?? []),
      ),
    );
  return unseenVersions.some(
    ({ changedFields }) => changedFields.length !== 1 || changedFields[0] !== 'runOrder',
  );
}

export async function createJobs(
  mutation: Mutation,
  { jobIds, plan, copiedFromJobId }: JobBatch,
): Promise<void> {
  await assertValidPlan(mutation, plan);
  for (const id of jobIds) {
    await createJob(mutation, { id, plan, source: 'allocator', copiedFromJobId });
  }
}

export async function saveJob(mutation: Mutation, jobId: string, edit: JobEdit): Promise<void> {
  const [job] = await loadJobs(mutation, { ids: [jobId] });
  if (!job) {
    if (edit.baseVersion !== 0) throw new ApiError('not_found', `No job has jobId ${jobId}`);
    await createJobs(mutation, { jobIds: [jobId], plan: edit.plan, copiedFromJobId: null });
    return;
  }
  if (await hasConflictingVersion(mutation, job, edit)) {
    const message = `baseVersion is ${edit.baseVersion}, but the job is at version ${job.version}`;
    throw new ApiError('version_conflict', message, { job });
  }
  if (!canSetDriver(job, edit.plan.driverId)) {
    const message = `driverId cannot become ${edit.plan.driverId} on a finished job`;
    throw new ApiError('invalid_job_state', message, { field: 'driverId' });
  }
  await assertValidPlan(mutation, edit.plan);
  await updateJob(mutation, job, edit.plan);
}

export async function markJobSeen(
  mutation: Mutation,
  jobId: string,
  version: number,
): Promise<void> {
  const job = await loadVisibleRecord(mutation, 'jobs', jobId);
  const seenVersion = Math.min(version, job.version);
  if (seenVersion <= job.seenVersion) return;
  await mutation.db
    .update(jobs)
    .set({ seenVersion, changedFields: seenVersion === job.version ? [] : job.changedFields })
    .where(matchRecord(jobs, mutation.companyId, jobId));
  mutation.recordChange('jobs', jobId, [job.driverId]);
}
