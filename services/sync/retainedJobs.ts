import { replaceEqualDeep } from '@tanstack/react-query';
import type { Job } from '@/services/api/generated/api.schemas';
import { listCaptureDrafts } from '@/services/jobs/captureDrafts';
import type { Drafts } from '@/services/storage/drafts';
import { applyOutboxItems, getOperation, type OutboxItem } from './outboxItem';
import type { Records } from './records';

const DRAFT_KEY = 'retainedJobs';
const NO_JOBS: Job[] = [];

interface RetentionInput {
  userId: string;
  serverRecords: Records;
  previousJobs: Records['jobs'];
  items: OutboxItem[];
}

/** The server acknowledges a capture on a retained job without the job, so the copy must hold it. */
function applyCaptures(job: Job, { userId, serverRecords, items }: RetentionInput): Job {
  const captures = items.filter((item) => getOperation(item).kind === 'capture');
  const records = { ...serverRecords, jobs: { [job.id]: job } };
  return applyOutboxItems(records, captures, userId).jobs[job.id] ?? job;
}

/**
 * Returns the jobs that the server has taken out of the user's view while they still have a draft
 * or a queued write. They are kept with the drafts, without a driver, until that work is gone.
 */
export function updateRetainedJobs(drafts: Drafts, input: RetentionInput): Job[] {
  const { serverRecords, previousJobs, items } = input;
  const storedJobs = drafts.read<Job[]>(DRAFT_KEY) ?? NO_JOBS;
  const referencedIds = new Set([
    ...items.flatMap((item) => getOperation(item).getRecordIds(item.payload).writes),
    ...listCaptureDrafts(drafts.store.getState()).map((draft) => draft.jobId),
  ]);
  const retainedJobs = [...referencedIds]
    .filter((id) => !serverRecords.jobs[id])
    .flatMap((id) => {
      const removedJob = previousJobs[id];
      return (
        storedJobs.find((job) => job.id === id) ??
        (removedJob ? { ...removedJob, driverId: null } : [])
      );
    })
    .map((job) => applyCaptures(job, input));

  if (replaceEqualDeep(storedJobs, retainedJobs) === storedJobs) return storedJobs;
  void drafts.save(DRAFT_KEY, retainedJobs);
  return retainedJobs;
}
