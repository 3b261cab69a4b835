import type { AxiosInstance } from 'axios';
import { ApiError } from '@/services/api/errors';
import type { MediaStore } from '@/services/storage/mediaStore';
import { coalesceCalls } from '@/utils/coalesceCalls';
import { calculateRetryDelay } from './backoff';
import type { Outbox } from './outbox';
import { getOperation, isReceipt, selectSendableItems, type OutboxItem } from './outboxItem';
import type { RecordCache } from './recordCache';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
/** After this many 5xx responses, an item stops holding back the items that do not depend on it. */
const MAX_BLOCKING_SERVER_ERRORS = 5;

interface OutboxSenderOptions {
  api: AxiosInstance;
  outbox: Outbox;
  media: MediaStore;
  recordCache: RecordCache;
  signal: AbortSignal;
}

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** Sends the outbox in order, one request at a time. Returns a function that sends at once. */
export function startOutboxSender({
  api,
  outbox,
  media,
  recordCache,
  signal,
}: OutboxSenderOptions): () => Promise<void> {
  /** Spares a weak connection from sending an item's earlier files again on every retry. */
  const uploadedUrls = new Set<string>();
  const deferredIds = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isBackingOff = false;

  async function sendItem(item: OutboxItem): Promise<void> {
    const operation = getOperation(item);
    const files = operation.getMedia?.(item.payload) ?? [];
    for (const file of files.filter(({ url }) => !uploadedUrls.has(url))) {
      await media.upload(file);
      uploadedUrls.add(file.url);
    }
    await recordCache.applyWriteResult(await operation.send(item.payload, api));
    await outbox.remove(item.id);
    uploadedUrls.clear();
    // A file that cannot be moved is unreferenced now, so the next start deletes it.
    await Promise.allSettled(files.map((file) => media.release(file.url)));
  }

  async function recordRefusal(item: OutboxItem, error: ApiError): Promise<void> {
    uploadedUrls.clear();
    if (isReceipt(item)) await outbox.remove(item.id);
    else await outbox.update(item.id, { failure: error.body });
  }

  async function scheduleRetry(item: OutboxItem, error: unknown): Promise<void> {
    const isServerError = error instanceof ApiError && error.status >= 500;
    const attempts = item.attempts + 1;
    const serverErrorCount = item.serverErrorCount + (isServerError ? 1 : 0);
    if (isServerError && serverErrorCount >= MAX_BLOCKING_SERVER_ERRORS) deferredIds.add(item.id);
    else isBackingOff = true;

    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => void flush(), calculateRetryDelay(attempts));
    // The counters only pace the retries, so failing to store them loses nothing.
    await outbox.update(item.id, { attempts, serverErrorCount }).catch(() => undefined);
  }

  const drain = coalesceCalls(async () => {
    while (!signal.aborted && !isBackingOff) {
      const [item] = selectSendableItems(outbox.store.getState().items, deferredIds);
      if (!item) return;
      try {
        await sendItem(item).catch((error: unknown) => {
          if (!isRefusal(error)) throw error;
          return recordRefusal(item, error);
        });
      } catch (error) {
        if (!signal.aborted) await scheduleRetry(item, error);
      }
    }
  });

  /** Lets the request in flight settle first, so that its failure cannot cancel this attempt. */
  async function flush(): Promise<void> {
    if (!isBackingOff) await drain();
    isBackingOff = false;
    deferredIds.clear();
    await drain();
  }

  outbox.store.subscribe(() => void drain());
  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return flush;
}
