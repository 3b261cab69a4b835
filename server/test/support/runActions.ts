/** An allocator's changes to runs, shared by the server's and the app's tests. */

import { randomUUID } from 'node:crypto';
import { isJobUnfinished } from '../../src/domain/jobs.ts';
import { compareRunOrder } from '../../src/domain/runs.ts';
import { createJob, getWorkingSet } from './apiActions.ts';
import { requireSuccess } from './apiClient.ts';

/** Creates `jobCount` jobs one after another, so that job numbers follow run order. */
export async function createRun(allocator, company, jobCount, overrides = {}) {
  const jobs = [];
  while (jobs.length < jobCount) jobs.push(await createJob(allocator, company, overrides));
  return jobs;
}

export async function markJobsSeen(driver, jobs) {
  for (const { id, version } of jobs) {
    requireSuccess(await driver.put(`/jobs/${id}/receipt`, { mutationId: randomUUID(), version }));
  }
}

export function reorderRun(allocator, jobs, overrides = {}) {
  const [{ driverId, serviceDate }] = jobs;
  const jobIds = jobs.map((job) => job.id);
  return allocator.put('/runs/order', {
    mutationId: randomUUID(),
    driverId,
    serviceDate,
    jobIds,
    ...overrides,
  });
}

export function reassignJobs(allocator, jobs, driverId) {
  const jobIds = jobs.map((job) => job.id);
  return allocator.put('/runs/assignment', { mutationId: randomUUID(), driverId, jobIds });
}

export function cancelJob(allocator, job) {
  return allocator.put(`/jobs/${job.id}/cancellation`, { mutationId: randomUUID() });
}

export function withdrawJob(allocator, job, reason = 'Site closed') {
  return allocator.put(`/jobs/${job.id}/withdrawal`, { mutationId: randomUUID(), reason });
}

/** Returns the job numbers of the unfinished jobs of `driverId`, in run order. */
export async function getRunJobNumbers(client, driverId) {
  const { jobs } = await getWorkingSet(client);
  return jobs
    .filter((job) => job.driverId === driverId && isJobUnfinished(job))
    .sort(compareRunOrder)
    .map((job) => job.jobNumber);
}
