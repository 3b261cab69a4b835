import { UnreachableError } from '@/services/api/errors';
import { startChangeFeed } from './changeFeed';
import { startOutboxSender } from './outboxSender';

type SyncEngineOptions = Parameters<typeof startChangeFeed>[0] &
  Parameters<typeof startOutboxSender>[0];

/** Syncs in both directions until `signal` aborts. Returns a function that syncs at once. */
export function startSyncEngine(options: SyncEngineOptions): () => Promise<void> {
  const { services, api, syncStatusStore, signal } = options;
  const flushOutbox = startOutboxSender(options);
  const pullChanges = startChangeFeed(options);

  async function syncNow(): Promise<void> {
    await Promise.all([flushOutbox(), pullChanges()]);
  }

  api.interceptors.response.use(
    (response) => {
      syncStatusStore.setState({ isServerReachable: true });
      return response;
    },
    (error: unknown) => {
      syncStatusStore.setState({ isServerReachable: !(error instanceof UnreachableError) });
      throw error;
    },
  );

  const unsubscribers = [
    services.network.subscribe(() => void syncNow()),
    services.lifecycle.subscribe((isForeground) => {
      if (isForeground) void syncNow();
    }),
    // A poll that succeeds after a failure is a reconnect that the system did not report.
    syncStatusStore.subscribe((status, previous) => {
      if (previous.pullError && !status.pullError) void syncNow();
    }),
  ];
  for (const unsubscribe of unsubscribers) signal.addEventListener('abort', unsubscribe);

  void syncNow();
  return syncNow;
}
