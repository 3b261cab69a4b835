import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { CaptureDraftCard } from '@/components/sync/CaptureDraftCard';
import { OutboxItemCard } from '@/components/sync/OutboxItemCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Column } from '@/components/ui/Layout';
import { ListToolbar, List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useRecords } from '@/hooks/sync/useRecords';
import { useSyncStatus, useUnsyncedItems } from '@/hooks/sync/useSyncStatus';
import { useToday } from '@/hooks/useClock';
import { useSaveAction } from '@/hooks/useSaveAction';
import { listCaptureDrafts } from '@/services/jobs/captureDrafts';
import { findCaptureStep } from '@/services/jobs/captureSteps';
import { selectSendableItems } from '@/services/sync/outboxItem';
import { formatTimeAndDay } from '@/utils/fatigueFormat';

export default function SyncRoute(): ReactNode {
  const { outbox, drafts, syncNow, userId } = useSession();
  const items = useUnsyncedItems();
  const sendableItems = selectSendableItems(items);
  const jobsById = useRecords((records) => records.jobs);
  // The draft of a refused step is reached through that step's Fix button.
  const captureDrafts = listCaptureDrafts(useStore(drafts.store)).filter(
    ({ jobId, stop }) => !findCaptureStep(jobsById[jobId], stop, userId),
  );
  const isServerReachable = useSyncStatus('isServerReachable');
  const lastSyncedAt = useSyncStatus('lastSyncedAt');
  const timeZone = useTimeZone();
  const today = useToday();
  const sync = useMutation({ mutationFn: syncNow });
  const discardItem = useSaveAction(outbox.remove);
  const [discardingId, setDiscardingId] = useState<string | null>(null);

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader
          title="Sync"
          subtitle={
            lastSyncedAt
              ? `Last update ${formatTimeAndDay(lastSyncedAt, timeZone, today)}`
              : undefined
          }
        />
      }
      footer={
        <Button
          icon="sync-outline"
          label="Sync now"
          isBusy={sync.isPending}
          onPress={sync.mutate}
        />
      }
    >
      {!isServerReachable && (
        <ListToolbar>
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            title="You're offline"
            message="Keep working. Everything is saved on this phone and sent when the signal is back."
          />
        </ListToolbar>
      )}
      <List
        data={items}
        renderItem={({ item }) => (
          <OutboxItemCard
            item={item}
            isSendable={sendableItems.includes(item)}
            onDiscard={() => setDiscardingId(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Everything is synced"
            message="The office has all of your finished records."
          />
        }
        ListFooterComponent={
          <Column style={styles.drafts}>
            {captureDrafts.map((draft) => (
              <CaptureDraftCard key={draft.stepId} draft={draft} />
            ))}
          </Column>
        }
      />
      {discardingId !== null && (
        <ConfirmDialog
          title="Discard this record?"
          message="It will be deleted from this phone with its photos, and the office won't receive it."
          confirmLabel="Discard record"
          onConfirm={() => discardItem(discardingId)}
          onClose={() => setDiscardingId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ drafts: { paddingTop: spacing.md } });
