import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AlertCard } from '@/components/alerts/AlertCard';
import { NotificationNotice } from '@/components/messages/NotificationNotice';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { List, ListToolbar } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useOpenAlertCount } from '@/hooks/alerts/useOpenAlertCount';
import { useRecordList } from '@/hooks/sync/useRecords';
import { listOpenAlerts, listResolvedAlerts } from '@/server/src/domain/alerts';

const FILTER_OPTIONS = [
  { value: false, label: 'Open' },
  { value: true, label: 'Resolved' },
];

export default function AlertsRoute(): ReactNode {
  const [showsResolved, setShowsResolved] = useState(false);
  const openCount = useOpenAlertCount();
  const alerts = useRecordList('alerts');

  return (
    <Screen scrollable={false} header={<TabHeader title="Alerts" subtitle={`${openCount} open`} />}>
      <ListToolbar>
        <SyncBanner />
        <NotificationNotice />
        <ChipGroup
          label="Show"
          options={FILTER_OPTIONS}
          value={showsResolved}
          onChange={setShowsResolved}
        />
      </ListToolbar>
      <List
        data={showsResolved ? listResolvedAlerts(alerts) : listOpenAlerts(alerts)}
        renderItem={({ item }) => (
          <AlertCard alert={item} onPress={() => router.push(`/allocator/alerts/${item.id}`)} />
        )}
        ListEmptyComponent={
          <FirstSyncState>
            <EmptyState
              icon="shield-checkmark-outline"
              tone="success"
              title={showsResolved ? 'Nothing resolved this week' : 'No open alerts'}
              message="Reported problems, failed checks, short loads and breaches appear here as they happen."
            />
          </FirstSyncState>
        }
      />
    </Screen>
  );
}
