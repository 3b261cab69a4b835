import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ItemRowProps } from '@/components/ui/ItemRow';
import { LinkCard } from '@/components/ui/LinkCard';
import { useSyncStatus, useUnsyncedItems } from '@/hooks/sync/useSyncStatus';
import type { OutboxItem } from '@/services/sync/outboxItem';
import { formatCount, joinDetails } from '@/utils/textFormat';

function describeSyncStatus(
  items: OutboxItem[],
  isServerReachable: boolean,
): Pick<ItemRowProps, 'icon' | 'tone' | 'detail'> {
  const failedCount = items.filter((item) => item.failure).length;
  if (failedCount > 0) {
    const detail = `${formatCount(failedCount, 'record')} not accepted`;
    return { icon: 'alert-circle-outline', tone: 'danger', detail };
  }
  const pendingText = items.length > 0 && `${formatCount(items.length, 'record')} waiting`;
  if (!isServerReachable) {
    const detail = joinDetails('Offline', pendingText);
    return { icon: 'cloud-offline-outline', tone: 'warning', detail };
  }
  if (pendingText) return { icon: 'sync-outline', tone: 'info', detail: pendingText };
  return { icon: 'cloud-done-outline', tone: 'success', detail: 'Everything is synced' };
}

export function SyncStatusCard(): ReactNode {
  const status = describeSyncStatus(useUnsyncedItems(), useSyncStatus('isServerReachable'));
  return <LinkCard title="Sync" {...status} onPress={() => router.push('/sync')} />;
}
