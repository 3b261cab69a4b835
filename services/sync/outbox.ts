import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';
import type { Clock } from '@/services/device/clock';
import type { StorageArea } from '@/services/storage/userStorage';
import type { OutboxEntity, OutboxPayloads } from './operations';
import type { OutboxItem } from './outboxItem';

const UNSENT_STATE = { attempts: 0, serverErrorCount: 0, failure: null };

/** The durable queue of writes. Every change reaches storage before it reaches `store`. */
export interface Outbox {
  store: StoreApi<{ items: OutboxItem[] }>;
  /**
   * Rejects when the item cannot be stored. Repeating a queued `payload.id` does nothing, unless
   * that item has failed: then the new payload takes its position in the queue.
   */
  enqueue: <Entity extends OutboxEntity>(
    entity: Entity,
    payload: OutboxPayloads[Entity],
  ) => Promise<void>;
  update: (id: string, change: Partial<OutboxItem>) => Promise<void>;
  retry: (id: string) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

function sortByQueueIndex(items: OutboxItem[]): OutboxItem[] {
  return items.sort((first, second) => first.queueIndex - second.queueIndex);
}

export async function loadOutbox(storage: StorageArea<OutboxItem>, clock: Clock): Promise<Outbox> {
  const storedItems = sortByQueueIndex(Object.values(await storage.readAll()));
  const store = createStore(() => ({ items: storedItems }));
  const mutex = new Mutex();

  const findItem = (id: string): OutboxItem | undefined =>
    store.getState().items.find((item) => item.id === id);
  const listOtherItems = (id: string): OutboxItem[] =>
    store.getState().items.filter((item) => item.id !== id);

  async function saveItem(item: OutboxItem): Promise<void> {
    await storage.write({ [item.id]: item });
    store.setState({ items: sortByQueueIndex([...listOtherItems(item.id), item]) });
  }

  async function enqueueItem(entity: OutboxEntity, payload: OutboxItem['payload']): Promise<void> {
    const existing = findItem(payload.id);
    if (existing && !existing.failure) return;
    const queueIndex = existing?.queueIndex ?? (store.getState().items.at(-1)?.queueIndex ?? 0) + 1;
    await saveItem({
      id: payload.id,
      entity,
      payload,
      queueIndex,
      createdAt: clock.now().toISOString(),
      ...UNSENT_STATE,
    });
  }

  async function updateItem(id: string, change: Partial<OutboxItem>): Promise<void> {
    const item = findItem(id);
    if (item) await saveItem({ ...item, ...change });
  }

  async function removeItem(id: string): Promise<void> {
    await storage.remove([id]);
    store.setState({ items: listOtherItems(id) });
  }

  return {
    store,
    enqueue: (entity, payload) => mutex.runExclusive(() => enqueueItem(entity, payload)),
    update: (id, change) => mutex.runExclusive(() => updateItem(id, change)),
    retry: (id) => mutex.runExclusive(() => updateItem(id, UNSENT_STATE)),
    remove: (id) => mutex.runExclusive(() => removeItem(id)),
  };
}
