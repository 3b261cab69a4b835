import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Drafts } from '@/services/storage/drafts';
import type { Outbox } from './outbox';
import { applyOutboxItems } from './outboxItem';
import type { RecordCache } from './recordCache';
import { applyRecordUpdates, listRecordUpdates, type Records } from './records';
import { updateRetainedJobs } from './retainedJobs';

export type LocalRecordsStore = StoreApi<{ records: Records; isLoaded: boolean }>;

interface LocalRecordsSources {
  userId: string;
  recordCache: RecordCache;
  outbox: Outbox;
  drafts: Drafts;
}

/** What screens read: the server's records with the queued writes applied on top. */
export function createLocalRecordsStore({
  userId,
  recordCache,
  outbox,
  drafts,
}: LocalRecordsSources): LocalRecordsStore {
  const store = createStore(() => ({ records: recordCache.getRecords(), isLoaded: false }));
  let previousJobs = recordCache.getRecords().jobs;
  let previousInputs: unknown[] = [];

  function recompute(): void {
    const serverRecords = recordCache.getRecords();
    const { items } = outbox.store.getState();
    const retainedJobs = updateRetainedJobs(drafts, {
      userId,
      serverRecords,
      previousJobs,
      items,
    });
    const inputs = [serverRecords, items, retainedJobs];
    if (shallow(inputs, previousInputs)) return;
    previousInputs = inputs;
    previousJobs = serverRecords.jobs;

    const baseRecords = applyRecordUpdates(
      serverRecords,
      listRecordUpdates({ jobs: retainedJobs }),
    );
    store.setState({
      records: applyOutboxItems(baseRecords, items, userId),
      isLoaded: recordCache.isLoaded(),
    });
  }

  recordCache.subscribe(recompute);
  outbox.store.subscribe(recompute);
  drafts.store.subscribe(recompute);
  recompute();
  return store;
}
