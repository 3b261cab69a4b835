import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MessageThread } from '@/components/messages/MessageThread';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useRecord, useRecords } from '@/hooks/sync/useRecords';
import { findOpenShift } from '@/services/sync/selectors';
import { openRun } from '@/utils/runNavigation';
import { joinDetails } from '@/utils/textFormat';

export default function ThreadRoute(): ReactNode {
  const { driverId } = useLocalSearchParams<{ driverId: string }>();
  const driver = useRecord('users', driverId);
  const shift = useRecords((records) => findOpenShift(records, driverId));
  const vehicle = useRecord('vehicles', shift?.vehicleId);

  if (!driver) {
    return (
      <Screen header={<StackHeader title="Messages" />}>
        <FirstSyncState>
          <EmptyState icon="person-outline" title="This driver isn't in your company" />
        </FirstSyncState>
      </Screen>
    );
  }
  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader
          title={driver.name}
          subtitle={joinDetails(shift ? 'On shift' : 'Off shift', vehicle?.rego)}
          trailing={
            <IconButton icon="list-outline" label="Open run" onPress={() => openRun(driverId)} />
          }
        />
      }
    >
      <MessageThread
        key={driverId}
        driver={driver}
        emptyMessage={`Write to ${driver.name}. Every allocator shares this thread.`}
      />
    </Screen>
  );
}
