import { pickJobPlan } from '@/server/src/domain/jobPlans';
import type { Job, JobPlan } from '@/services/api/generated/api.schemas';
import type { Session } from '@/services/session/session';
import { getOperation } from '@/services/sync/outboxItem';
import { generateId } from '@/utils/ids';

/**
 * Queues `plan` as an edit of `job`, which must be the version that the user last saw, with their
 * own queued writes applied. Passing the `id` of a failed edit replaces that edit.
 */
export function queueJobEdit(
  { outbox }: Session,
  job: Job,
  plan: JobPlan,
  id = generateId(),
): Promise<void> {
  const precedingMutationIds = outbox.store
    .getState()
    .items.filter((item) => !item.failure)
    .filter((item) => getOperation(item).getRecordIds(item.payload).writes.includes(job.id))
    .map((item) => item.id);
  return outbox.enqueue('jobEdit', {
    id,
    jobId: job.id,
    baseVersion: job.version,
    precedingMutationIds,
    basePlan: pickJobPlan(job),
    plan,
  });
}
