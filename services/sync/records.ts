import { ENTITY_TYPES, type EntityType } from '@/server/src/domain/sync';
import type { ChangeSet, FatigueEvent, RecordSet } from '@/services/api/generated/api.schemas';

export type SyncedRecord<Type extends EntityType> = Required<RecordSet>[Type][number];

/** The types whose records are looked up by id. */
export type KeyedEntityType = Exclude<EntityType, 'fatigueEvents'>;

/** Records by type and id. Immutable: a change replaces only the maps that it touches. */
export type Records = { [Type in KeyedEntityType]: Record<string, SyncedRecord<Type>> } & {
  /** A large fleet has too many events to copy and regroup in one map on every change. */
  fatigueEventsByDriverId: Record<string, FatigueEvent[]>;
};

export function createEmptyRecords(): Records {
  const { fatigueEvents, ...keyedRecords } = Object.fromEntries(
    ENTITY_TYPES.map((entityType) => [entityType, {}]),
  );
  return { ...keyedRecords, fatigueEventsByDriverId: {} } as Records;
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

function applyFatigueUpdates(
  eventsByDriverId: Records['fatigueEventsByDriverId'],
  updates: RecordUpdate[],
): Records['fatigueEventsByDriverId'] {
  if (updates.length === 0) return eventsByDriverId;
  const updatedIds = new Set(updates.map((update) => update.entityId));
  const events = updates.flatMap((update) => update.record ?? []) as FatigueEvent[];
  const changedDriverIds = new Set([
    ...events.map((event) => event.driverId),
    // A removal has no driverId, so it may concern any driver.
    ...(events.length < updates.length ? Object.keys(eventsByDriverId) : []),
  ]);

  const result = { ...eventsByDriverId };
  for (const driverId of changedDriverIds) {
    result[driverId] = (result[driverId] ?? []).filter((event) => !updatedIds.has(event.id));
  }
  for (const event of events) result[event.driverId]?.push(event);
  return result;
}

/**
 * Copies each changed map that `records` shares with `baseRecords`, and changes the others in place.
 * A series of calls with the same `baseRecords` therefore copies each map once.
 */
export function applyRecordUpdates(
  records: Records,
  updates: RecordUpdate[],
  baseRecords = records,
): Records {
  if (updates.length === 0) return records;
  const maps: Record<KeyedEntityType, Record<string, unknown>> = { ...records };
  for (const { entityType, entityId, record } of updates) {
    if (entityType === 'fatigueEvents') continue;
    if (maps[entityType] === baseRecords[entityType]) maps[entityType] = { ...maps[entityType] };
    if (record) maps[entityType][entityId] = record;
    else delete maps[entityType][entityId];
  }
  const fatigueEventsByDriverId = applyFatigueUpdates(
    records.fatigueEventsByDriverId,
    updates.filter((update) => update.entityType === 'fatigueEvents'),
  );
  return { ...maps, fatigueEventsByDriverId } as Records;
}

export function buildRecordKey({ entityType, entityId }: Omit<RecordUpdate, 'record'>): string {
  return `${entityType}.${entityId}`;
}
