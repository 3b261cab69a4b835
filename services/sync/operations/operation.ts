import type { AxiosInstance } from 'axios';
import type { IconName } from '@/constants/icons';
import type { ChangeSet, RecordSet } from '@/services/api/generated/api.schemas';
import type { QueuedMedia } from '@/services/storage/mediaStore';
import type { Records } from '../records';

export interface OutboxItemDescription {
  icon: IconName;
  title: string;
  detail?: string;
}

/** One kind of write. `payload.id` is its client-generated idempotency key. */
export interface OutboxOperation<Payload extends { id: string }> {
  /**
   * Decides what happens when the server refuses the write:
   * - `capture` is marked failed and stays visible in the records;
   * - `edit` is marked failed and the server's values show again;
   * - `receipt` is dropped, and never counts as pending.
   */
  kind: 'capture' | 'edit' | 'receipt';
  send: (payload: Payload, api: AxiosInstance) => Promise<ChangeSet>;
  /**
   * Returns the records as the write will leave them. Must be pure and idempotent: the socket can
   * deliver the stored result before the item leaves the outbox.
   */
  apply: (payload: Payload, records: Records, userId: string) => RecordSet;
  /** While an item is held back, so is every later item that writes or reads one of its `writes`. */
  getRecordIds: (payload: Payload) => { writes: string[]; reads?: (string | null)[] };
  /** The files to upload before `send`. */
  getMedia?: (payload: Payload) => QueuedMedia[];
  /** Names the item on the sync screen. */
  describe: (payload: Payload, records: Records) => OutboxItemDescription;
}

export function describePhotos(photoUrls: string[]): QueuedMedia[] {
  return photoUrls.map((url) => ({ url, mime: 'image/jpeg' }));
}
