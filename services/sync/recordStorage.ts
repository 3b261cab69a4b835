import type { KeyValueStore } from '@/services/device/keyValueStore';
import { openUserStorage } from '@/services/storage/userStorage';
import { buildRecordKey, type RecordUpdate } from './records';
import { sortByStoragePriority } from './storagePriority';

/** Android gives AsyncStorage 6 MB in total. The rest is reserved for the outbox and drafts. */
const STORAGE_BUDGET_CHARACTERS = 2_500_000;
/** Eviction frees more than it must, so that the next pages fit without another eviction. */
const EVICTION_TARGET_CHARACTERS = 2_300_000;
/** SQLite stores the key of about 100 characters twice: in the row and in the index. */
const ROW_OVERHEAD_CHARACTERS = 200;
const POSITION_KEY = 'position';

interface SyncPosition {
  /** Null when the records are incomplete, so that the next pull asks for the working set. */
  cursor: string | null;
  sequenceNumber: number;
  workingSetAt: string;
}

/**
 * Persists the record cache, one key per record. The position is written last, so that a crash
 * part-way repeats changes and never skips them. `save` and `replace` never reject.
 */
export interface RecordStorage {
  load: () => Promise<{ updates: RecordUpdate[]; position: SyncPosition | null }>;
  /** A null `position` leaves the stored one as it is. */
  save: (updates: RecordUpdate[], position: SyncPosition | null) => Promise<void>;
  /** Replaces every stored record. The stored cursor is null until the next `save` of a position. */
  replace: (updates: RecordUpdate[]) => Promise<void>;
  clear: () => Promise<void>;
}

type UpdatesByKey = Map<string, RecordUpdate>;

function indexByKey(updates: RecordUpdate[]): UpdatesByKey {
  return new Map(updates.map((update) => [buildRecordKey(update), update]));
}

function measureSize(updates: RecordUpdate[]): number {
  return updates
    .filter((update) => update.record)
    .reduce((size, update) => size + JSON.stringify(update).length + ROW_OVERHEAD_CHARACTERS, 0);
}

/** Returns the longest prefix of `updates` whose size is at most `maxSize`. */
function truncateToSize(updates: RecordUpdate[], maxSize: number): RecordUpdate[] {
  let size = 0;
  for (const [index, update] of updates.entries()) {
    size += measureSize([update]);
    if (size > maxSize) return updates.slice(0, index);
  }
  return updates;
}

export function createRecordStorage(storage: KeyValueStore, userId: string): RecordStorage {
  const recordArea = openUserStorage<RecordUpdate>(storage, userId, 'records');
  const positionArea = openUserStorage<SyncPosition>(storage, userId, 'sync');
  let storedUpdates: UpdatesByKey = new Map();
  let storedSize = 0;
  let isComplete = false;

  function setStoredUpdates(updates: RecordUpdate[]): void {
    storedUpdates = indexByKey(updates);
    storedSize = measureSize(updates);
  }

  async function writePosition(position: SyncPosition | null): Promise<void> {
    if (!position) return;
    const cursor = isComplete ? position.cursor : null;
    await positionArea.write({ [POSITION_KEY]: { ...position, cursor } });
  }

  /** Stores the `updates` with the highest priority, and removes every other record. */
  async function rewriteRecords(updates: RecordUpdate[], hasAllRecords: boolean): Promise<void> {
    isComplete = false;
    await writePosition(await positionArea.read(POSITION_KEY));

    const sortedUpdates = sortByStoragePriority(updates);
    const keptUpdates = truncateToSize(sortedUpdates, EVICTION_TARGET_CHARACTERS);
    const keptByKey = indexByKey(keptUpdates);
    await recordArea.remove((await recordArea.listKeys()).filter((key) => !keptByKey.has(key)));
    const changedEntries = [...keptByKey].filter(
      ([key, update]) => storedUpdates.get(key) !== update,
    );
    await recordArea.write(Object.fromEntries(changedEntries));
    setStoredUpdates(keptUpdates);
    isComplete = hasAllRecords && keptUpdates.length === sortedUpdates.length;
  }

  async function writeUpdates(updates: RecordUpdate[]): Promise<void> {
    const entries = [...indexByKey(updates)];
    const replacedUpdates = entries.flatMap(([key]) => storedUpdates.get(key) ?? []);
    const newSize = storedSize - measureSize(replacedUpdates) + measureSize(updates);
    if (newSize > STORAGE_BUDGET_CHARACTERS) {
      await rewriteRecords([...new Map([...storedUpdates, ...entries]).values()], isComplete);
      return;
    }

    const removedKeys = entries.filter(([, update]) => !update.record).map(([key]) => key);
    const changedEntries = entries.filter(([, update]) => update.record);
    await recordArea.remove(removedKeys);
    await recordArea.write(Object.fromEntries(changedEntries));
    for (const key of removedKeys) storedUpdates.delete(key);
    for (const [key, update] of changedEntries) storedUpdates.set(key, update);
    storedSize = newSize;
  }

  async function commitWrite(write: Promise<void>, position: SyncPosition | null): Promise<void> {
    try {
      await write;
      await writePosition(position);
    } catch {
      // The records are still in memory, and a full disk must not stop the outbox from draining.
      isComplete = false;
    }
  }

  return {
    async load() {
      const updates = Object.values(await recordArea.readAll());
      const position = await positionArea.read(POSITION_KEY);
      setStoredUpdates(updates);
      isComplete = Boolean(position?.cursor);
      return { updates, position };
    },

    save: (updates, position) => commitWrite(writeUpdates(updates), position),
    replace: (updates) => commitWrite(rewriteRecords(updates, true), null),

    async clear() {
      isComplete = false;
      await positionArea.clear();
      await recordArea.clear();
      setStoredUpdates([]);
    },
  };
}
