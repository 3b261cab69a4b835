import { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createSessionClient } from '@/services/api/sessionClient';
import type { AppServices } from '@/services/device/appServices';
import { loadDrafts, type Drafts } from '@/services/storage/drafts';
import { createMediaStore, type MediaStore } from '@/services/storage/mediaStore';
import { openUserStorage } from '@/services/storage/userStorage';
import { createLocalRecordsStore, type LocalRecordsStore } from '@/services/sync/localRecords';
import { loadOutbox, type Outbox } from '@/services/sync/outbox';
import { loadRecordCache, type RecordCache } from '@/services/sync/recordCache';
import { createRecordStorage } from '@/services/sync/recordStorage';
import { startSyncEngine } from '@/services/sync/syncEngine';
import { startTracker, type Tracker } from '@/services/tracking/tracker';
import { createAccountStore, type AccountStore } from '@/store/accountStore';
import { createOpenThreadStore, type OpenThreadStore } from '@/store/openThreadStore';
import { createPositionsStore, type PositionsStore } from '@/store/positionsStore';
import { createSyncStatusStore, type SyncStatusStore } from '@/store/syncStatusStore';
import { saveTokens, type SignIn } from './storedSignIn';

/** Everything that belongs to one signed-in user. */
export interface Session {
  services: AppServices;
  userId: string;
  /** True when the app started already signed in. */
  isRestored: boolean;
  /** Aborts when the session ends, which cancels its requests, timers and subscriptions. */
  signal: AbortSignal;
  api: AxiosInstance;
  queryClient: QueryClient;
  accountStore: AccountStore;
  syncStatusStore: SyncStatusStore;
  positionsStore: PositionsStore;
  openThreadStore: OpenThreadStore;
  tracker: Tracker;
  recordCache: RecordCache;
  recordsStore: LocalRecordsStore;
  outbox: Outbox;
  drafts: Drafts;
  media: MediaStore;
  /** Sends the outbox and pulls changes. Resolves when both have finished or failed. */
  syncNow: () => Promise<void>;
}

interface SessionOptions extends Pick<Session, 'services' | 'isRestored' | 'signal'> {
  signIn: SignIn;
  onRefreshRefused: () => void;
}

export async function openSession({
  services,
  signIn,
  isRestored,
  signal,
  onRefreshRefused,
}: SessionOptions): Promise<Session> {
  const { storage, clock } = services;
  const userId = signIn.user.id;
  const { api, getAccessToken } = createSessionClient({
    services,
    tokens: signIn,
    signal,
    onRefreshed: (tokens) => saveTokens(services, tokens),
    onRefreshRefused,
  });
  // Queries fail at once when offline, so that a screen can show the cause and Retry.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  signal.addEventListener('abort', () => queryClient.clear());

  const [recordCache, outbox, drafts] = await Promise.all([
    loadRecordCache(createRecordStorage(storage, userId), queryClient, clock),
    loadOutbox(openUserStorage(storage, userId, 'outbox'), clock),
    loadDrafts(openUserStorage(storage, userId, 'drafts')),
  ]);

  const media = createMediaStore(services, userId, api);
  // Removed photos and discarded records leave files behind that nothing refers to.
  const unsyncedJson = JSON.stringify([outbox.store.getState(), drafts.store.getState()]);
  await media.deleteQueuedFiles((url) => !unsyncedJson.includes(url));

  const parts = {
    services,
    userId,
    signal,
    api,
    recordCache,
    outbox,
    drafts,
    media,
    accountStore: createAccountStore(signIn),
    syncStatusStore: createSyncStatusStore(),
    positionsStore: createPositionsStore(),
  };
  const session = {
    ...parts,
    isRestored,
    queryClient,
    openThreadStore: createOpenThreadStore(),
    recordsStore: createLocalRecordsStore(parts),
    syncNow: startSyncEngine({ ...parts, getAccessToken }),
  };
  return { ...session, tracker: await startTracker(session) };
}
