import { pickJobPlan } from '@/server/src/domain/jobPlans';
import type { Job, JobPlan } from '@/services/api/generated/api.schemas';
import type { Session } from '@/services/session/session';
import { getOperation, hasEntity, type OutboxItem } from '@/services/sync/outboxItem';
import { pickChangedFields } from '@/utils/fieldChanges';
import { generateId } from '@/utils/ids';

/** An edit that the server refused, combined with the later edits that it holds back. */
export interface RefusedJobEdit {
  failedItem: OutboxItem<'jobEdit'>;
  heldItemIds: string[];
  /** The plan of `failedItem` with the changes of each held edit applied in order. */
  plan: JobPlan;
}

export function findRefusedJobEdit(items: OutboxItem[], jobId: string): RefusedJobEdit | undefined {
  const [failedItem, ...heldItems] = items
    .filter((item) => hasEntity(item, 'jobEdit'))
    .filter((item) => item.payload.jobId === jobId);
  if (!failedItem?.failure) return undefined;
  return {
    failedItem,
    heldItemIds: heldItems.map((item) => item.id),
    plan: heldItems.reduce(
      (plan, { payload }) => ({ ...plan, ...pickChangedFields(payload.basePlan, payload.plan) }),
      failedItem.payload.plan,
    ),
  };
}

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

/** Queues `plan` in place of every outbox item of `refusedEdit`. */
export async function replaceRefusedJobEdit(
  session: Session,
  job: Job,
  plan: JobPlan,
  refusedEdit: RefusedJobEdit,
): Promise<void> {
  await queueJobEdit(session, job, plan, refusedEdit.failedItem.id);
  await Promise.all(refusedEdit.heldItemIds.map((id) => session.outbox.remove(id)));
}
