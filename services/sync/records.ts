import { ENTITY_TYPES, type EntityType } from '@/server/src/domain/sync';
import type { ChangeSet, RecordSet } from '@/services/api/generated/api.schemas';

export type SyncedRecord<Type extends EntityType> = Required<RecordSet>[Type][number];

/** Records by type and id. Immutable: a change replaces only the maps that it touches. */
export type Records = { [Type in EntityType]: Record<string, SyncedRecord<Type>> };

export function createEmptyRecords(): Records {
  return Object.fromEntries(ENTITY_TYPES.map((entityType) => [entityType, {}])) as Records;
}

/** One record's new state; `record` is null when it is removed. */
export interface RecordUpdate {
  entityType: EntityType;
  entityId: string;
  record: SyncedRecord<EntityType> | null;
}

export function listRecordUpdates(
  records: RecordSet,
  removed: ChangeSet['removed'] = [],
): RecordUpdate[] {
  return [
    ...ENTITY_TYPES.flatMap((entityType) =>
      (records[entityType] ?? []).map((record) => ({ entityType, entityId: record.id, record })),
    ),
    ...removed.map((reference) => ({ ...reference, record: null })),
  ];
}

export function applyRecordUpdates(records: Records, updates: RecordUpdate[]): Records {
  if (updates.length === 0) return records;
  const changedMaps: Partial<Record<EntityType, Record<string, unknown>>> = {};
  for (const { entityType, entityId, record } of updates) {
    const recordsById = (changedMaps[entityType] ??= { ...records[entityType] });
    if (record) recordsById[entityId] = record;
    else delete recordsById[entityId];
  }
  return { ...records, ...changedMaps } as Records;
}

export function buildRecordKey({ entityType, entityId }: Omit<RecordUpdate, 'record'>): string {
  return `${entityType}.${entityId}`;
}
