import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { isJobUnfinished } from '@/server/src/domain/jobs';
import type { Job } from '@/services/api/generated/api.schemas';
import { formatJobNumber } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';
import { CancelJobDialog } from './CancelJobDialog';
import { JobActionRow } from './JobActionRow';
import { ReassignJobsList } from './ReassignJobsList';
import { WithdrawJobForm } from './WithdrawJobForm';

interface JobActionsSheetProps {
  job: Job;
  onClose: () => void;
  /** Shown above the actions. */
  children?: ReactNode;
}

/** Each branch returns a Sheet at the root, so React keeps one native modal and swaps its content. */
export function JobActionsSheet({ job, onClose, children }: JobActionsSheetProps): ReactNode {
  const [action, setAction] = useState<'reassign' | 'cancel' | 'withdraw' | null>(null);
  const jobNumber = formatJobNumber(job);

  function openScreen(href: string): void {
    onClose();
    router.push(href);
  }

  if (action === 'cancel') return <CancelJobDialog job={job} onClose={onClose} />;
  if (action === 'reassign') {
    return (
      <Sheet tall title={`Move ${jobNumber} to`} onClose={onClose}>
        <ReassignJobsList jobs={[job]} onDone={onClose} />
      </Sheet>
    );
  }
  if (action === 'withdraw') {
    return (
      <Sheet title={`Withdraw ${jobNumber}`} onClose={onClose}>
        <WithdrawJobForm jobId={job.id} onDone={onClose} />
      </Sheet>
    );
  }

  const isPlanned = job.status === 'planned';
  return (
    <Sheet title={joinDetails(jobNumber, job.customer)} onClose={onClose}>
      <Column gap="xs">
        {children}
        {isJobUnfinished(job) && (
          <JobActionRow
            icon="create-outline"
            label="Edit"
            onPress={() => openScreen(`/allocator/jobs/${job.id}/edit`)}
          />
        )}
        <JobActionRow
          icon="copy-outline"
          label="Duplicate"
          onPress={() => openScreen(`/allocator/jobs/create?copyFrom=${job.id}`)}
        />
        {isJobUnfinished(job) && (
          <>
            <JobActionRow
              icon="swap-horizontal"
              label={job.driverId ? 'Reassign' : 'Assign'}
              onPress={() => setAction('reassign')}
            />
            <JobActionRow
              isDestructive
              icon="close-circle-outline"
              label={isPlanned ? 'Cancel job' : 'Withdraw'}
              onPress={() => setAction(isPlanned ? 'cancel' : 'withdraw')}
            />
          </>
        )}
      </Column>
    </Sheet>
  );
}
