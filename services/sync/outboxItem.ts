import type { ErrorBody } from '@/services/api/generated/api.schemas';
import { OUTBOX_OPERATIONS, type OutboxEntity, type OutboxPayloads } from './operations';
import type { OutboxOperation } from './operations/operation';
import { applyRecordUpdates, listRecordUpdates, type Records } from './records';

export interface OutboxItem<Entity extends OutboxEntity = OutboxEntity> {
  id: string;
  entity: Entity;
  payload: OutboxPayloads[Entity];
  /** Orders the queue. `createdAt` cannot, because the phone's clock can go back. */
  queueIndex: number;
  createdAt: string;
  attempts: number;
  serverErrorCount: number;
  /** The server's refusal. A failed item is not sent again until the user acts on it. */
  failure: ErrorBody | null;
}

export function getOperation<Entity extends OutboxEntity>(
  item: OutboxItem<Entity>,
): OutboxOperation<OutboxPayloads[Entity]> {
  return OUTBOX_OPERATIONS[item.entity];
}

export function hasEntity<Entity extends OutboxEntity>(
  item: OutboxItem,
  entity: Entity,
): item is OutboxItem<Entity> {
  return item.entity === entity;
}

export function isReceipt(item: OutboxItem): boolean {
  return getOperation(item).kind === 'receipt';
}

/** This is how the server's fields win while the driver's captures are kept. */
export function applyOutboxItems(
  serverRecords: Records,
  items: OutboxItem[],
  userId: string,
): Records {
  return items.reduce((records, item) => {
    const operation = getOperation(item);
    if (item.failure && operation.kind !== 'capture') return records;
    const updates = listRecordUpdates(operation.apply(item.payload, records, userId));
    return applyRecordUpdates(records, updates, serverRecords);
  }, serverRecords);
}

/** Returns, in order, the items that are neither failed, nor deferred, nor dependent on one that is. */
export function selectSendableItems(
  items: OutboxItem[],
  deferredIds: ReadonlySet<string> = new Set(),
): OutboxItem[] {
  const heldRecordIds = new Set<string | null>();
  const sendableItems: OutboxItem[] = [];
  for (const item of items) {
    const { writes, reads = [] } = getOperation(item).getRecordIds(item.payload);
    const isDependent = [...writes, ...reads].some((id) => heldRecordIds.has(id));
    if (item.failure || deferredIds.has(item.id) || isDependent) {
      for (const id of writes) heldRecordIds.add(id);
    } else {
      sendableItems.push(item);
    }
  }
  return sendableItems;
}
