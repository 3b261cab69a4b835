import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DriverRunHeader } from '@/components/runs/DriverRunHeader';
import { RunScreen } from '@/components/runs/RunScreen';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useBoardDate } from '@/hooks/board/useBoardDate';
import { useAreRecordsLoaded, useRecord } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import { formatDay } from '@/utils/dateFormat';
import { UNASSIGNED_RUN_ID } from '@/utils/runNavigation';

export default function AllocatorRunRoute(): ReactNode {
  const params = useLocalSearchParams<{ driverId: string; date?: string }>();
  const date = useBoardDate(params.date);
  const today = useToday();
  const driver = useRecord('users', params.driverId);
  const isLoaded = useAreRecordsLoaded();

  if (driver) {
    const header = <DriverRunHeader driver={driver} date={date} />;
    return <RunScreen header={header} driverId={driver.id} date={date} />;
  }
  if (isLoaded && params.driverId === UNASSIGNED_RUN_ID) {
    const header = <StackHeader title="Unassigned jobs" subtitle={formatDay(date, today)} />;
    return <RunScreen header={header} driverId={null} date={date} />;
  }
  return (
    <Screen header={<StackHeader title="Run" />}>
      <FirstSyncState>
        <EmptyState
          icon="person-outline"
          title="Driver not found"
          message="Go back and choose a driver on the Board."
        />
      </FirstSyncState>
    </Screen>
  );
}
