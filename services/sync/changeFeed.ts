import { getLatestPositions, getSyncPage } from '@/services/api/generated/api';
import type { LiveServerMessage, SyncPage } from '@/services/api/generated/api.schemas';
import type { SessionClient } from '@/services/api/sessionClient';
import type { AppServices } from '@/services/device/appServices';
import type { AccountStore } from '@/store/accountStore';
import { mergePositions, type PositionsStore } from '@/store/positionsStore';
import type { SyncStatusStore } from '@/store/syncStatusStore';
import { coalesceCalls } from '@/utils/coalesceCalls';
import { calculateRetryDelay } from './backoff';
import { openLiveSocket, type LiveSocket } from './liveSocket';
import type { RecordCache } from './recordCache';

const POLL_INTERVAL_MS = 15_000;

interface ChangeFeedOptions extends SessionClient {
  services: AppServices;
  recordCache: RecordCache;
  syncStatusStore: SyncStatusStore;
  accountStore: AccountStore;
  positionsStore: PositionsStore;
  signal: AbortSignal;
}

/**
 * Keeps the record cache current through the live socket, and by polling while the socket is down.
 * Returns a function that pulls and reconnects at once. It never rejects.
 */
export function startChangeFeed(options: ChangeFeedOptions): () => Promise<void> {
  const { services, api, recordCache, syncStatusStore, signal } = options;
  let socket: LiveSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let connectionFailureCount = 0;

  async function applyChanges(page: SyncPage): Promise<boolean> {
    const isApplied = await recordCache.applyPage(page);
    if (isApplied)
      syncStatusStore.setState({
        lastSyncedAt: services.clock.now().toISOString(),
        pullError: null,
      });
    return isApplied;
  }

  /** A failure is no `pullError`: the records are current, and each position shows its own age. */
  async function pullPositions(): Promise<void> {
    const positions = await getLatestPositions(api).catch(() => null);
    if (positions) mergePositions(options.positionsStore, positions);
  }

  const pull = coalesceCalls(async () => {
    try {
      let isCurrent = false;
      while (!isCurrent) {
        const page = await getSyncPage({ since: recordCache.getCursor() ?? undefined }, api);
        isCurrent = (await applyChanges(page)) && !page.hasMore;
      }
      socket?.send({ type: 'resume', cursor: recordCache.getCursor() });
      if (options.accountStore.getState().user.role === 'allocator') await pullPositions();
    } catch (pullError) {
      syncStatusStore.setState({ pullError });
    }
  });

  async function handleMessage(message: LiveServerMessage): Promise<void> {
    syncStatusStore.setState({ isLive: true, isServerReachable: true });
    // A socket counts as stable once it has lasted for a heartbeat.
    if (message.type === 'pong') connectionFailureCount = 0;
    if (message.type === 'positions') mergePositions(options.positionsStore, message.positions);
    if (message.type === 'page' && !(await applyChanges(message.page))) await pull();
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    connectionFailureCount += 1;
    reconnectTimer = setTimeout(
      () => void pullAndConnect(),
      calculateRetryDelay(connectionFailureCount),
    );
  }

  function connect(): void {
    clearTimeout(reconnectTimer);
    socket = openLiveSocket(services, {
      onOpen: () =>
        socket?.send({
          type: 'authenticate',
          accessToken: options.getAccessToken(),
          cursor: recordCache.getCursor(),
        }),
      onMessage: (message) => void handleMessage(message).catch(pull),
      onLost() {
        socket = null;
        syncStatusStore.setState({ isLive: false });
        scheduleReconnect();
        // Finds the cause: no signal, a suspended licence, an ended session or a new role.
        void pull();
      },
    });
  }

  /** Pulls first, which refreshes an expired access token before the socket presents it. */
  async function pullAndConnect(): Promise<void> {
    await pull();
    if (socket || signal.aborted) return;
    if (syncStatusStore.getState().pullError) scheduleReconnect();
    else connect();
  }

  const pollTimer = setInterval(() => {
    const { isLive, pullError } = syncStatusStore.getState();
    if (!isLive || pullError) void pull();
  }, POLL_INTERVAL_MS);

  signal.addEventListener('abort', () => {
    clearInterval(pollTimer);
    clearTimeout(reconnectTimer);
    socket?.close();
  });
  return pullAndConnect;
}
