import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isReceipt, type OutboxItem } from '@/services/sync/outboxItem';
import type { SyncStatus } from '@/store/syncStatusStore';
import { useSession } from '../session/useSession';

export function useSyncStatus<Field extends keyof SyncStatus>(field: Field): SyncStatus[Field] {
  return useStore(useSession().syncStatusStore, (status) => status[field]);
}

/** Returns the waiting and failed writes, in queue order. Receipts do not count. */
export function useUnsyncedItems(): OutboxItem[] {
  return useStore(
    useSession().outbox.store,
    useShallow(({ items }) => items.filter((item) => !isReceipt(item))),
  );
}
