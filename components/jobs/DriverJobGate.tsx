import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';
import { useRecord } from '@/hooks/sync/useRecords';
import type { Job, Shift } from '@/services/api/generated/api.schemas';
import { returnToRun } from '@/utils/navigation';

export interface DriverJobProps {
  job: Job;
  shift: Shift;
}

interface DriverJobGateProps {
  /** Replaces the open shift. It may be a closed one. */
  shiftId?: string;
  children: (props: DriverJobProps) => ReactNode;
}

/**
 * Renders the job of the route's `id`. Without a shift, an unfinished job asks for the pre-start
 * first, and a completed one opens its receipt.
 */
export function DriverJobGate({ shiftId, children }: DriverJobGateProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const job = useRecord('jobs', id);
  const activeShift = useActiveShift();
  const shift = useRecord('shifts', shiftId) ?? activeShift;

  if (!job) {
    return (
      <Screen
        header={<StackHeader title="Job" />}
        footer={<Button label="Back to your run" onPress={returnToRun} />}
      >
        <FirstSyncState>
          <EmptyState
            icon="swap-horizontal-outline"
            title="This job is no longer on your run"
            message="Your allocator has moved it."
          />
        </FirstSyncState>
      </Screen>
    );
  }
  if (shift) return children({ job, shift });
  if (job.status === 'completed') return <Redirect href={`/driver/history/${id}`} />;
  return <Redirect href={{ pathname: '/driver/shift/vehicle', params: { jobId: id } }} />;
}
