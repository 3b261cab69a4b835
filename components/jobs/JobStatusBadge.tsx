import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { JOB_STATUS_BADGES } from '@/constants/jobLabels';
import type { Job } from '@/services/api/generated/api.schemas';

export function JobStatusBadge({ job }: { job: Job }): ReactNode {
  return job.withdrawnAt ? (
    <Badge tone="danger" label="Withdrawn" />
  ) : (
    <Badge {...JOB_STATUS_BADGES[job.status]} />
  );
}
