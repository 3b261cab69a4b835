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

/** Renders the job of the route's `id`. Without an open shift, it asks for the pre-start first. */
export function DriverJobGate({
  children,
}: {
  children: (props: DriverJobProps) => ReactNode;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const job = useRecord('jobs', id);
  const shift = useActiveShift();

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
  if (!shift)
    return <Redirect href={{ pathname: '/driver/shift/vehicle', params: { jobId: id } }} />;
  return children({ job, shift });
}
