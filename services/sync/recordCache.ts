import { QueryObserver, skipToken, type QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import type { ChangeSet, SyncPage } from '@/services/api/generated/api.schemas';
import type { Clock } from '@/services/device/clock';
import {
  applyRecordUpdates,
  buildRecordKey,
  createEmptyRecords,
  listRecordUpdates,
  type Records,
  type RecordUpdate,
} from './records';
import type { RecordStorage } from './recordStorage';

const RECORDS_QUERY_KEY = ['records'];
/** Pages only ever add to the cache. A fresh working set drops what is no longer recent. */
const WORKING_SET_MAX_AGE_MS = 24 * 3_600_000;

/** The server's records, as last received. */
export interface RecordCache {
  getRecords: () => Records;
  /** False until the first working set has arrived. */
  isLoaded: () => boolean;
  /** Returns null when the next pull should fetch the working set. */
  getCursor: () => string | null;
  subscribe: (listener: () => void) => () => void;
  /** Returns false, and changes nothing, when the page does not follow the cache's cursor. */
  applyPage: (page: SyncPage) => Promise<boolean>;
  applyWriteResult: (result: ChangeSet) => Promise<void>;
  clear: () => Promise<void>;
}

export async function loadRecordCache(
  storage: RecordStorage,
  queryClient: QueryClient,
  clock: Clock,
): Promise<RecordCache> {
  const stored = await storage.load();
  const storedRecords = applyRecordUpdates(createEmptyRecords(), stored.updates);
  const observer = new QueryObserver<Records>(queryClient, {
    queryKey: RECORDS_QUERY_KEY,
    queryFn: skipToken,
    gcTime: Infinity,
    structuralSharing: false,
  });
  const mutex = new Mutex();
  /** Records that a write response delivered ahead of the cursor. Older pages must not revert them. */
  const aheadSequenceNumbers = new Map<string, number>();
  let { position } = stored;

  function getRecords(): Records {
    return queryClient.getQueryData<Records>(RECORDS_QUERY_KEY) ?? storedRecords;
  }

  function getCursor(): string | null {
    if (!position) return null;
    const ageMs = clock.now().getTime() - Date.parse(position.workingSetAt);
    return ageMs < WORKING_SET_MAX_AGE_MS ? position.cursor : null;
  }

  async function commitUpdates(baseRecords: Records, updates: RecordUpdate[]): Promise<void> {
    queryClient.setQueryData(RECORDS_QUERY_KEY, applyRecordUpdates(baseRecords, updates));
    await storage.save(updates, position);
  }

  async function applyPage(page: SyncPage): Promise<boolean> {
    if (page.fromCursor !== getCursor()) return false;
    const { cursor, sequenceNumber } = page;
    for (const [key, aheadSequenceNumber] of aheadSequenceNumbers) {
      if (aheadSequenceNumber <= sequenceNumber) aheadSequenceNumbers.delete(key);
    }
    const updates = listRecordUpdates(page.records, page.removed);

    if (position && !page.isWorkingSet) {
      position = { ...position, cursor, sequenceNumber };
      await commitUpdates(
        getRecords(),
        updates.filter((update) => !aheadSequenceNumbers.has(buildRecordKey(update))),
      );
      return true;
    }
    if (aheadSequenceNumbers.size > 0) {
      // This working set predates an acknowledged write, so the caller must fetch another.
      aheadSequenceNumbers.clear();
      return false;
    }
    await storage.clear();
    position = { cursor, sequenceNumber, workingSetAt: clock.now().toISOString() };
    await commitUpdates(createEmptyRecords(), updates);
    return true;
  }

  async function applyWriteResult({ sequenceNumber, records, removed }: ChangeSet): Promise<void> {
    if (position && position.sequenceNumber >= sequenceNumber) return;
    const updates = listRecordUpdates(records, removed);
    for (const update of updates) aheadSequenceNumbers.set(buildRecordKey(update), sequenceNumber);
    await commitUpdates(getRecords(), updates);
  }

  return {
    getRecords,
    getCursor,
    isLoaded: () => position !== null,
    subscribe: (listener) => observer.subscribe(listener),
    applyPage: (page) => mutex.runExclusive(() => applyPage(page)),
    applyWriteResult: (result) => mutex.runExclusive(() => applyWriteResult(result)),
    clear: () => mutex.runExclusive(storage.clear),
  };
}
