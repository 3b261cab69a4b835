import { QueryObserver, skipToken, type QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import type { ChangeSet, Job, SyncPage } from '@/services/api/generated/api.schemas';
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
  /** Returns false, and changes nothing, when the page has changes that cannot be applied. */
  applyPage: (page: SyncPage) => Promise<boolean>;
  applyWriteResult: (result: ChangeSet) => Promise<void>;
  clear: () => Promise<void>;
}

/** A job's version and its steps only ever grow. */
function isJobOlder(job: Job, cachedJob: Job | undefined): boolean {
  if (!cachedJob) return false;
  return job.version < cachedJob.version || job.steps.length < cachedJob.steps.length;
}

/**
 * Omits the jobs that are older than the cached ones. Sequence numbers alone cannot tell: the server
 * reads a change set's records after its `sequenceNumber`, so they may include later changes.
 */
function listNewerUpdates({ records, removed }: ChangeSet, cached: Records): RecordUpdate[] {
  const jobs = records.jobs?.filter((job) => !isJobOlder(job, cached.jobs[job.id]));
  return listRecordUpdates({ ...records, jobs }, removed);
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

  /**
   * A record is stored before it is shown, so that a crash cannot revert it. A removal is stored
   * afterwards, so that a listener can first retain a job that has unsynced work.
   */
  async function commitUpdates(updates: RecordUpdate[]): Promise<void> {
    const upserts = updates.filter((update) => update.record);
    const removals = updates.filter((update) => !update.record);
    await storage.save(upserts, null);
    queryClient.setQueryData(RECORDS_QUERY_KEY, applyRecordUpdates(getRecords(), updates));
    await storage.save(removals, position);
  }

  function hasReached(sequenceNumber: number): boolean {
    return position !== null && position.sequenceNumber >= sequenceNumber;
  }

  async function applyWorkingSet({ records, cursor, sequenceNumber }: SyncPage): Promise<boolean> {
    if (aheadSequenceNumbers.size > 0) {
      // This working set predates an acknowledged write, so the caller must fetch another.
      aheadSequenceNumbers.clear();
      return false;
    }
    const updates = listRecordUpdates(records);
    const newRecords = applyRecordUpdates(createEmptyRecords(), updates);
    const omittedJobs = listRecordUpdates({
      jobs: Object.values(getRecords().jobs).filter(({ id }) => !newRecords.jobs[id]),
    });
    const removals = omittedJobs.map((update) => ({ ...update, record: null }));
    // The writes have the same order as in commitUpdates.
    await storage.replace([...updates, ...omittedJobs]);
    position = { cursor, sequenceNumber, workingSetAt: clock.now().toISOString() };
    queryClient.setQueryData(RECORDS_QUERY_KEY, newRecords);
    await storage.save(removals, position);
    return true;
  }

  async function applyPage(page: SyncPage): Promise<boolean> {
    const { fromCursor, cursor, sequenceNumber, isWorkingSet } = page;
    if (fromCursor !== getCursor()) {
      // A pull and the socket often deliver the same changes, and the second copy needs no refetch.
      return !isWorkingSet && getCursor() !== null && hasReached(sequenceNumber);
    }
    for (const [key, aheadSequenceNumber] of aheadSequenceNumbers) {
      if (aheadSequenceNumber <= sequenceNumber) aheadSequenceNumbers.delete(key);
    }
    if (isWorkingSet || !position) return applyWorkingSet(page);

    const updates = listNewerUpdates(page, getRecords()).filter(
      (update) => !aheadSequenceNumbers.has(buildRecordKey(update)),
    );
    position = { ...position, cursor, sequenceNumber };
    await commitUpdates(updates);
    return true;
  }

  async function applyWriteResult(result: ChangeSet): Promise<void> {
    const { sequenceNumber } = result;
    if (hasReached(sequenceNumber)) return;
    const updates = listNewerUpdates(result, getRecords());
    for (const update of updates) aheadSequenceNumbers.set(buildRecordKey(update), sequenceNumber);
    await commitUpdates(updates);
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
