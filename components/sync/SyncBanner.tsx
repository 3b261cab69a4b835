import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useSyncStatus, useUnsyncedItems } from '@/hooks/sync/useSyncStatus';
import { formatCount, joinDetails } from '@/utils/textFormat';

function openSyncScreen(): void {
  router.push('/sync');
}

/** Appears only when sync needs attention, so a write that goes straight through moves nothing. */
export function SyncBanner(): ReactNode {
  const isServerReachable = useSyncStatus('isServerReachable');
  const items = useUnsyncedItems();
  const failedCount = items.filter((item) => item.failure).length;
  const waitingText = `${formatCount(items.length, 'record')} waiting to sync`;

  if (failedCount > 0) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={`${formatCount(failedCount, 'record')} not accepted`}
        onPress={openSyncScreen}
      />
    );
  }
  if (!isServerReachable) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={joinDetails('Offline', items.length > 0 && waitingText)}
        onPress={openSyncScreen}
      />
    );
  }
  if (items.some((item) => item.attempts > 0)) {
    return <Banner tone="info" icon="sync-outline" title={waitingText} onPress={openSyncScreen} />;
  }
  return null;
}
