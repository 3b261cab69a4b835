import type { Job } from '@/services/api/generated/api.schemas';
import { listCaptureDrafts } from '@/services/jobs/captureDrafts';
import type { Drafts } from '@/services/storage/drafts';
import { getOperation, type OutboxItem } from './outboxItem';
import type { Records } from './records';

const DRAFT_KEY = 'retainedJobs';
const NO_JOBS: Job[] = [];

interface RetentionInput {
  jobs: Records['jobs'];
  previousJobs: Records['jobs'];
  items: OutboxItem[];
}

/**
 * Returns the jobs that the server has taken out of the user's view while they still have a draft
 * or a queued write. They are kept with the drafts, without a driver, until that work is gone.
 */
export function updateRetainedJobs(
  drafts: Drafts,
  { jobs, previousJobs, items }: RetentionInput,
): Job[] {
  const storedJobs = drafts.read<Job[]>(DRAFT_KEY) ?? NO_JOBS;
  const referencedIds = new Set([
    ...items.flatMap((item) => getOperation(item).getRecordIds(item.payload).writes),
    ...listCaptureDrafts(drafts.store.getState()).map((draft) => draft.jobId),
  ]);
  const retainedJobs = [...referencedIds]
    .filter((id) => !jobs[id])
    .flatMap((id) => {
      const removedJob = previousJobs[id];
      return (
        storedJobs.find((job) => job.id === id) ??
        (removedJob ? { ...removedJob, driverId: null } : [])
      );
    });

  const isUnchanged =
    retainedJobs.length === storedJobs.length &&
    retainedJobs.every((job) => storedJobs.includes(job));
  if (isUnchanged) return storedJobs;
  void drafts.save(DRAFT_KEY, retainedJobs);
  return retainedJobs;
}
