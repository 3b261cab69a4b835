import { closeWait, findOpenWait, mergeWaitEvent } from '@/server/src/domain/waits';
import { saveWaitEvent } from '@/services/api/generated/api';
import type { Job, WaitEventInput } from '@/services/api/generated/api.schemas';
import type { Records } from '../records';
import { describeJob } from '../selectors';
import type { OutboxOperation } from './operation';

/** Returns the driver's jobs that have an open wait, as the end of a shift leaves them. */
export function closeOpenWaits(records: Records, driverId: string, leftAt: string): Job[] {
  return Object.values(records.jobs)
    .filter((job) => job.driverId === driverId && findOpenWait(job))
    .map((job) => ({
      ...job,
      waitEvents: job.waitEvents
        .map((wait) => closeWait(wait, leftAt))
        .reduce(mergeWaitEvent, job.waitEvents),
    }));
}

const waitEvent: OutboxOperation<{ id: string; jobId: string; wait: WaitEventInput }> = {
  kind: 'capture',
  send: ({ id, jobId, wait: { id: waitId, ...fields } }, api) =>
    saveWaitEvent(jobId, waitId, { mutationId: id, ...fields }, api),
  apply({ jobId, wait }, records) {
    const job = records.jobs[jobId];
    return job ? { jobs: [{ ...job, waitEvents: mergeWaitEvent(job.waitEvents, wait) }] } : {};
  },
  // The job is only read, so that a refused wait never holds back the job's steps and proofs.
  getRecordIds: ({ jobId, wait }) => ({ writes: [wait.id], reads: [jobId, wait.locationId] }),
  describe: ({ jobId, wait }, records) => ({
    icon: 'hourglass-outline',
    title: wait.leftAt ? 'Waiting time ended' : 'Waiting time started',
    detail: describeJob(records, jobId),
  }),
};

export const waitOperations = { waitEvent };
