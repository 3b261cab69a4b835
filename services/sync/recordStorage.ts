import type { KeyValueStore } from '@/services/device/keyValueStore';
import { openUserStorage } from '@/services/storage/userStorage';
import { buildRecordKey, type RecordUpdate } from './records';

/** Android gives AsyncStorage 6 MB in total. The rest is reserved for the outbox and drafts. */
const STORAGE_BUDGET_CHARACTERS = 2_500_000;
const POSITION_KEY = 'position';

export interface SyncPosition {
  /** Null when the records are incomplete, so that the next pull asks for the working set. */
  cursor: string | null;
  sequenceNumber: number;
  workingSetAt: string;
}

/** Persists the record cache, one key per record. */
export interface RecordStorage {
  load: () => Promise<{ updates: RecordUpdate[]; position: SyncPosition | null }>;
  /** Saves the position last, so that a crash part-way repeats changes and never skips them. */
  save: (updates: RecordUpdate[], position: SyncPosition | null) => Promise<void>;
  clear: () => Promise<void>;
}

export function createRecordStorage(storage: KeyValueStore, userId: string): RecordStorage {
  const recordArea = openUserStorage<RecordUpdate>(storage, userId, 'records');
  const positionArea = openUserStorage<SyncPosition>(storage, userId, 'sync');
  const sizesByKey = new Map<string, number>();
  let totalSize = 0;
  let isComplete = true;

  function setSize(key: string, size: number): void {
    totalSize += size - (sizesByKey.get(key) ?? 0);
    sizesByKey.set(key, size);
  }

  async function writeUpdates(updates: RecordUpdate[]): Promise<void> {
    const entries: Record<string, RecordUpdate> = {};
    const removedKeys: string[] = [];
    for (const update of updates) {
      const key = buildRecordKey(update);
      setSize(key, JSON.stringify(update).length);
      if (update.record && totalSize <= STORAGE_BUDGET_CHARACTERS) {
        entries[key] = update;
        continue;
      }
      if (update.record) isComplete = false;
      setSize(key, 0);
      removedKeys.push(key);
    }
    await recordArea.remove(removedKeys);
    await recordArea.write(entries);
  }

  return {
    async load() {
      const entries = await recordArea.readAll();
      for (const [key, update] of Object.entries(entries))
        setSize(key, JSON.stringify(update).length);
      return { updates: Object.values(entries), position: await positionArea.read(POSITION_KEY) };
    },

    async save(updates, position) {
      try {
        await writeUpdates(updates);
        if (position)
          await positionArea.write({
            [POSITION_KEY]: isComplete ? position : { ...position, cursor: null },
          });
      } catch {
        // The records are still in memory, and a full disk must not stop the outbox from draining.
        isComplete = false;
      }
    },

    async clear() {
      await positionArea.clear();
      await recordArea.clear();
      sizesByKey.clear();
      totalSize = 0;
      isComplete = true;
    },
  };
}
