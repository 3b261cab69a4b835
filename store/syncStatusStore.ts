import { createStore, type StoreApi } from 'zustand';

export interface SyncStatus {
  /** Decided by the last request or socket message; the system's network state can be wrong. */
  isServerReachable: boolean;
  isLive: boolean;
  lastSyncedAt: string | null;
  /** Why the last pull failed, or null after a successful one. */
  pullError: unknown;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export function createSyncStatusStore(): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    isServerReachable: true,
    isLive: false,
    lastSyncedAt: null,
    pullError: null,
  }));
}
