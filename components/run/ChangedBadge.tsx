import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { hasUnseenChanges } from '@/server/src/domain/jobs';
import type { Job } from '@/services/api/generated/api.schemas';

/** Shown until the driver opens the job. A job that they have started from the run is not new. */
export function ChangedBadge({ job }: { job: Job }): ReactNode {
  if (!hasUnseenChanges(job)) return null;
  if (job.changedFields.length > 0) return <Badge tone="warning" label="Changed" />;
  const isStarted = job.steps.some((step) => step.driverId === job.driverId);
  return !isStarted && <Badge tone="success" label="New" />;
}
