import type { ReactNode } from 'react';
import { StartShiftButton } from '@/components/shifts/StartShiftButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';
import type { Run } from '@/server/src/domain/runs';
import type { Job } from '@/services/api/generated/api.schemas';
import { CurrentJobCard } from './CurrentJobCard';
import { RunActions } from './RunActions';
import { getSequenceNumber, RunJobList } from './RunJobList';

function NoCurrentJob({ hasCompletedJobs }: { hasCompletedJobs: boolean }): ReactNode {
  const shift = useActiveShift();
  return (
    <>
      {hasCompletedJobs ? (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="Your run is done"
          message="Any new job will appear here."
        />
      ) : (
        <EmptyState
          icon="list-outline"
          title="No jobs on your run"
          message="Jobs appear here as soon as your allocator plans them."
        />
      )}
      {!shift && <StartShiftButton />}
    </>
  );
}

/** The actions follow the jobs that remain, so completed jobs never push them out of view. */
export function RunJobs({ run }: { run: Run<Job> }): ReactNode {
  const { currentJob, unfinishedJobs, completedJobs } = run;
  const hasNextJobs = unfinishedJobs.length > 1;

  return (
    <>
      {currentJob ? (
        <CurrentJobCard job={currentJob} sequenceNumber={getSequenceNumber(run, currentJob)} />
      ) : (
        <NoCurrentJob hasCompletedJobs={completedJobs.length > 0} />
      )}
      {hasNextJobs && <RunJobList run={run} />}
      <RunActions />
      {!hasNextJobs && <RunJobList run={run} />}
    </>
  );
}
