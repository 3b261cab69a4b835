import { and, eq, isNull } from 'drizzle-orm';
import { jobs, unfinishedJobCondition } from '../../db/schema/index.ts';
import { isJobInProgress, isJobUnfinished } from '../../domain/jobs.ts';
import { calculateRunOrderChanges, type RunOrder } from '../../domain/runOrder.ts';
import { ApiError } from '../../http/errors.ts';
import { loadJobs, queryJobs } from '../jobs/records.ts';
import type { Job } from '../jobs/schemas.ts';
import { updateJob } from '../jobs/versions.ts';
import type { Mutation } from '../sync/mutation.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';

export async function reorderRun(mutation: Mutation, order: RunOrder): Promise<void> {
  const isOnRun = order.driverId ? eq(jobs.driverId, order.driverId) : isNull(jobs.driverId);
  const runJobs = await queryJobs(
    mutation.db,
    mutation.companyId,
    and(isOnRun, unfinishedJobCondition),
  );
  for (const { job, runOrder } of calculateRunOrderChanges(runJobs, order)) {
    await updateJob(mutation, job, { runOrder });
  }
}

async function loadJobsInOrder(mutation: Mutation, jobIds: string[]): Promise<Job[]> {
  const loadedJobs = await loadJobs(mutation, { ids: jobIds });
  const jobsById = new Map(loadedJobs.map((job) => [job.id, job]));
  return jobIds.map((jobId) => {
    const job = jobsById.get(jobId);
    if (!job) throw new ApiError('not_found', `No job has jobId ${jobId}`);
    return job;
  });
}

/** A job that finished before the request arrived stays with its driver, and the others move. */
export async function reassignJobs(
  mutation: Mutation,
  jobIds: string[],
  driverId: string | null,
): Promise<void> {
  const unfinishedJobs = (await loadJobsInOrder(mutation, jobIds)).filter(isJobUnfinished);
  if (unfinishedJobs.length === 0) {
    throw new ApiError('invalid_job_state', 'Every job in jobIds is already finished');
  }
  for (const job of unfinishedJobs) await updateJob(mutation, job, { driverId });
}

export async function cancelJob(mutation: Mutation, jobId: string): Promise<void> {
  const job = await loadVisibleRecord(mutation, 'jobs', jobId);
  if (job.status === 'cancelled') return;
  if (job.status !== 'planned') {
    throw new ApiError(
      'invalid_job_state',
      `Only a planned job can be cancelled; status is ${job.status}`,
    );
  }
  await updateJob(mutation, job, { status: 'cancelled', cancelledAt: mutation.now });
}

export async function withdrawJob(
  mutation: Mutation,
  jobId: string,
  reason: string,
): Promise<void> {
  const job = await loadVisibleRecord(mutation, 'jobs', jobId);
  if (job.withdrawnAt) return;
  if (!isJobInProgress(job)) {
    throw new ApiError(
      'invalid_job_state',
      `Only a job in progress can be withdrawn; status is ${job.status}`,
    );
  }
  await updateJob(mutation, job, { withdrawnAt: mutation.now, withdrawalReason: reason });
}
