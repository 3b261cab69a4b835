import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/hooks/session/useSession';
import type { Job } from '@/services/api/generated/api.schemas';

/** Tells a driver that the open job was cancelled, withdrawn or given to someone else. */
export function JobRemovedBanner({ job }: { job: Job }): ReactNode {
  const { userId } = useSession();
  const isCancelled = job.status === 'cancelled';
  if (!isCancelled && !job.withdrawnAt && job.driverId === userId) return null;
  return (
    <Banner
      tone="danger"
      icon="close-circle"
      title={isCancelled ? 'This job was cancelled' : 'This job was taken off your run'}
      message={job.withdrawalReason ?? 'Anything you recorded is kept.'}
    />
  );
}
