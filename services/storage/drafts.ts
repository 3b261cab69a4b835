import { createStore, type StoreApi } from 'zustand';
import { showSaveFailure } from '@/utils/toast';
import type { StorageArea } from './userStorage';

/** Unfinished input. It survives a restart and sign-out, and is never evicted. */
export interface Drafts {
  store: StoreApi<Record<string, unknown>>;
  /** The caller names the type that it saved under `key`. */
  read: <Value>(key: string) => Value | undefined;
  /** Takes effect in memory at once. A failed write is shown to the user, and never rejects. */
  save: (key: string, value: unknown) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export async function loadDrafts(storage: StorageArea<unknown>): Promise<Drafts> {
  const storedDrafts = await storage.readAll();
  const store = createStore(() => storedDrafts);
  return {
    store,
    read: <Value>(key: string) => store.getState()[key] as Value | undefined,
    async save(key, value) {
      store.setState({ [key]: value });
      await storage.write({ [key]: value }).catch(showSaveFailure);
    },
    async remove(key) {
      const { [key]: removedDraft, ...remainingDrafts } = store.getState();
      store.setState(remainingDrafts, true);
      await storage.remove([key]).catch(showSaveFailure);
    },
  };
}
