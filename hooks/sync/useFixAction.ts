import { router } from 'expo-router';
import { CAPTURE_STEP_KINDS } from '@/server/src/domain/jobSteps';
import { findAdminFormHref } from '@/services/admin/refusedSaves';
import { buildCaptureDraftKey, buildCaptureHref } from '@/services/jobs/captureDrafts';
import { convertStepToForm } from '@/services/jobs/captureForm';
import { hasEntity, type OutboxItem } from '@/services/sync/outboxItem';
import { useSession } from '../session/useSession';

/** These forms fill themselves from the refused item. */
function findFormHref(item: OutboxItem): string | null {
  if (hasEntity(item, 'jobEdit')) return `/allocator/jobs/${item.payload.jobId}/edit`;
  if (hasEntity(item, 'jobBatch')) return `/allocator/jobs/create?failedItemId=${item.id}`;
  if (hasEntity(item, 'userProfile')) return `/admin/users/${item.payload.userId}/edit`;
  return findAdminFormHref(item);
}

/** Returns a handler that reopens a refused write in its form, or null when it has no form. */
export function useFixAction(item: OutboxItem): (() => void) | null {
  const { drafts } = useSession();

  if (hasEntity(item, 'jobStep')) {
    const form = convertStepToForm(item.payload);
    if (item.payload.step.kind !== CAPTURE_STEP_KINDS[form.stop]) return null;
    return () => {
      const draftKey = buildCaptureDraftKey(form.jobId, form.stop);
      if (!drafts.read(draftKey)) void drafts.save(draftKey, form);
      router.push(buildCaptureHref(form.jobId, form.stop));
    };
  }
  const href = findFormHref(item);
  return href ? () => router.push(href) : null;
}
