import type { ReactNode } from 'react';
import { JobStatusBadge } from '@/components/jobs/JobStatusBadge';
import { Badge } from '@/components/ui/Badge';
import { hasUnseenChanges, isJobInProgress } from '@/server/src/domain/jobs';
import type { Job } from '@/services/api/generated/api.schemas';

/** The progress of an unfinished job, and whether its driver has seen the latest change. */
export function RunJobBadges({ job }: { job: Job }): ReactNode {
  const isStarted = isJobInProgress(job);
  // A queued change has not raised `version` yet, but it is listed in changedFields.
  const isSeen = !hasUnseenChanges(job) && job.changedFields.length === 0;
  const hasDriver = job.driverId !== null;
  return (
    <>
      {isStarted && <JobStatusBadge job={job} />}
      {hasDriver && !isSeen && <Badge tone="neutral" label="Not seen yet" />}
      {hasDriver && isSeen && !isStarted && (
        <Badge tone="success" icon="checkmark-done" label="Seen" />
      )}
    </>
  );
}
