import { findAdminFormHref } from '@/services/admin/refusedSaves';
import { findStepFormHref } from '@/services/jobs/captureDrafts';
import { hasEntity, type OutboxItem } from '@/services/sync/outboxItem';

/** Returns the form that fills itself from a refused item, or null when the write has no form. */
export function findFixHref(item: OutboxItem): string | null {
  if (hasEntity(item, 'jobStep'))
    return findStepFormHref(item.payload.jobId, item.payload.step.kind);
  if (hasEntity(item, 'jobEdit')) return `/allocator/jobs/${item.payload.jobId}/edit`;
  if (hasEntity(item, 'jobBatch')) return `/allocator/jobs/create?failedItemId=${item.id}`;
  return findAdminFormHref(item);
}
