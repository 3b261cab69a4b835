import { Mutex } from 'async-mutex';
import { MAX_POSITIONS_PER_REQUEST } from '@/server/src/domain/limits';
import { hasErrorCode } from '@/services/api/errors';
import { sendPositions } from '@/services/api/generated/api';
import type { PositionInput } from '@/services/api/generated/api.schemas';
import { openUserStorage } from '@/services/storage/userStorage';
import { selectSendableItems } from '@/services/sync/outboxItem';
import { coalesceCalls } from '@/utils/coalesceCalls';
import type { TrackingSession } from './trackedShift';

/** A batch holds one hour of positions, about 10 KB. Beyond this count the oldest is dropped. */
const MAX_BATCH_COUNT = 24;

/** Unsent positions. They stay out of the outbox, so they neither delay it nor count as pending. */
export interface PositionBuffer {
  append: (position: PositionInput) => Promise<void>;
  /** Sends the newest batch, and then older ones while the outbox is idle. Never rejects. */
  flush: () => Promise<void>;
}

function getBatchKey({ at }: PositionInput): string {
  return at.slice(0, 'yyyy-MM-ddTHH'.length);
}

export async function loadPositionBuffer(session: TrackingSession): Promise<PositionBuffer> {
  const { services, userId, api, outbox, syncStatusStore } = session;
  const storage = openUserStorage<PositionInput[]>(services.storage, userId, 'positions');
  const batches = new Map(Object.entries(await storage.readAll()));
  const mutex = new Mutex();
  const listKeysNewestFirst = (): string[] => [...batches.keys()].sort().reverse();
  const isOutboxIdle = (): boolean =>
    selectSendableItems(outbox.store.getState().items).length === 0;
  let [newestKey] = listKeysNewestFirst();

  function updateBatch(
    key: string,
    update: (batch: PositionInput[]) => PositionInput[],
  ): Promise<void> {
    return mutex.runExclusive(() => {
      const batch = update(batches.get(key) ?? []);
      if (batch.length === 0) {
        batches.delete(key);
        return storage.remove([key]);
      }
      batches.set(key, batch);
      return storage.write({ [key]: batch });
    });
  }

  async function append(position: PositionInput): Promise<void> {
    newestKey = getBatchKey(position);
    await updateBatch(newestKey, (batch) =>
      [position, ...batch].slice(0, MAX_POSITIONS_PER_REQUEST),
    );
    for (const key of listKeysNewestFirst().slice(MAX_BATCH_COUNT))
      await updateBatch(key, () => []);
  }

  async function sendBatch(key: string): Promise<void> {
    const positions = batches.get(key);
    if (!positions) return;
    await sendPositions({ positions }, api).catch((error: unknown) => {
      // An invalid batch would be refused on every attempt, so it is dropped.
      if (!hasErrorCode(error, 'invalid_request')) throw error;
    });
    await updateBatch(key, (batch) => batch.filter((position) => !positions.includes(position)));
  }

  const sendBatches = coalesceCalls(async () => {
    for (const key of listKeysNewestFirst()) {
      if (key === newestKey || isOutboxIdle()) await sendBatch(key);
    }
  });
  // After a failure the batches stay in the buffer, and the next successful sync retries them.
  const flush = (): Promise<void> => sendBatches().catch(() => undefined);

  syncStatusStore.subscribe((status, previous) => {
    if (status.lastSyncedAt !== previous.lastSyncedAt) void flush();
  });
  outbox.store.subscribe(() => {
    if (batches.size > 0 && isOutboxIdle()) void flush();
  });
  return { append, flush };
}
