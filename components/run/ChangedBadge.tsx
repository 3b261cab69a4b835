import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { hasUnseenChanges } from '@/server/src/domain/jobs';
import type { Job } from '@/services/api/generated/api.schemas';

/** Shown until the driver opens the job. */
export function ChangedBadge({ job }: { job: Job }): ReactNode {
  if (!hasUnseenChanges(job)) return null;
  return job.changedFields.length > 0 ? (
    <Badge tone="warning" label="Changed" />
  ) : (
    <Badge tone="success" label="New" />
  );
}
