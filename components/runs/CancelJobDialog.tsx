import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useJobRoute } from '@/hooks/jobs/useJobRoute';
import { useSession } from '@/hooks/session/useSession';
import { useSaveAction } from '@/hooks/useSaveAction';
import type { Job } from '@/services/api/generated/api.schemas';
import { generateId } from '@/utils/ids';
import { formatJobNumber, formatRoute } from '@/utils/jobFormat';
import { showToast } from '@/utils/toast';

export function CancelJobDialog({ job, onClose }: { job: Job; onClose: () => void }): ReactNode {
  const { outbox, services } = useSession();
  const route = useJobRoute(job);

  const cancelJob = useSaveAction(async () => {
    const cancelledAt = services.clock.now().toISOString();
    await outbox.enqueue('jobCancellation', { id: generateId(), jobId: job.id, cancelledAt });
    showToast('success', 'Job cancelled');
  });

  return (
    <ConfirmDialog
      title="Cancel this job?"
      message={`${formatJobNumber(job)} for ${job.customer} (${formatRoute(route)}) won't be delivered. This can't be undone.`}
      confirmLabel="Cancel job"
      cancelLabel="Keep job"
      onConfirm={cancelJob}
      onClose={onClose}
    />
  );
}
