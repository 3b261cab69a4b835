import { ENTITY_TYPES, type EntityType, type RecordReference } from '../../domain/sync.ts';
import { ApiError } from '../../http/errors.ts';
import { RawJson, stringifyJson } from '../../http/rawJson.ts';
import { loadAlerts } from '../alerts/records.ts';
import { loadChecklistResults } from '../checklistResults/records.ts';
import { loadCompanies } from '../companies/records.ts';
import { loadDocuments } from '../documents/records.ts';
import { loadFatigueEvents } from '../fatigue/records.ts';
import { loadJobs, loadRawJobs } from '../jobs/records.ts';
import { loadMessages } from '../messages/records.ts';
import {
  loadChecklistTemplates,
  loadLocations,
  loadProjects,
  loadVehicles,
} from '../referenceData/records.ts';
import { loadShifts } from '../shifts/records.ts';
import { loadUsers } from '../users/records.ts';
import type { RecordSet, SyncedRecord } from './schemas.ts';
import type { RawRecords, ReadScope, Selection } from './selection.ts';

type RawRecordSet = Partial<Record<EntityType, RawJson<unknown>>>;

type RecordLoaders = {
  [Type in EntityType]: (scope: ReadScope, selection: Selection) => Promise<SyncedRecord<Type>[]>;
};

/** Each loader returns only what the caller may see; visibility is defined nowhere else. */
const RECORD_LOADERS: RecordLoaders = {
  companies: loadCompanies,
  users: loadUsers,
  vehicles: loadVehicles,
  locations: loadLocations,
  projects: loadProjects,
  checklistTemplates: loadChecklistTemplates,
  shifts: loadShifts,
  checklistResults: loadChecklistResults,
  fatigueEvents: loadFatigueEvents,
  jobs: loadJobs,
  alerts: loadAlerts,
  messages: loadMessages,
  documents: loadDocuments,
};

/** Throws not_found for a record that does not exist or that the caller may not see. */
export async function loadVisibleRecord<Type extends EntityType>(
  scope: ReadScope,
  entityType: Type,
  id: string,
): Promise<SyncedRecord<Type>> {
  const [record] = await RECORD_LOADERS[entityType](scope, { ids: [id] });
  if (!record) throw new ApiError('not_found', `No record in ${entityType} has id ${id}`);
  return record;
}

/** Jobs are most of what syncs, so their JSON goes from PostgreSQL to the client unparsed. */
async function loadRawRecords(
  scope: ReadScope,
  entityType: EntityType,
  selection: Selection,
): Promise<RawRecords<SyncedRecord<EntityType>>> {
  if (entityType === 'jobs') return loadRawJobs(scope, selection);
  const records = await RECORD_LOADERS[entityType](scope, selection);
  return { ids: records.map(({ id }) => id), records: new RawJson(JSON.stringify(records)) };
}

export async function loadWorkingSet(scope: ReadScope, now: Date): Promise<RawJson<RecordSet>> {
  const recordSet: RawRecordSet = {};
  for (const entityType of ENTITY_TYPES) {
    const { records } = await loadRawRecords(scope, entityType, { workingSetAt: now });
    recordSet[entityType] = records;
  }
  return new RawJson(stringifyJson(recordSet));
}

/** Loads the current state of `references`. Those that the caller may not see are `removed`. */
export async function loadChangedRecords(
  scope: ReadScope,
  references: RecordReference[],
): Promise<{ records: RawJson<RecordSet>; removed: RecordReference[] }> {
  const recordSet: RawRecordSet = {};
  const removed: RecordReference[] = [];
  for (const entityType of new Set(references.map((reference) => reference.entityType))) {
    const ids = new Set(
      references
        .filter((reference) => reference.entityType === entityType)
        .map(({ entityId }) => entityId),
    );
    const visible = await loadRawRecords(scope, entityType, { ids: [...ids] });
    recordSet[entityType] = visible.records;
    for (const id of visible.ids) ids.delete(id);
    for (const entityId of ids) removed.push({ entityType, entityId });
  }
  return { records: new RawJson(stringifyJson(recordSet)), removed };
}
