import { ENTITY_TYPES, type EntityType, type RecordReference } from '../../domain/sync.ts';
import { ApiError } from '../../http/errors.ts';
import { loadAlerts } from '../alerts/records.ts';
import { loadChecklistResults } from '../checklistResults/records.ts';
import { loadCompanies } from '../companies/records.ts';
import { loadDocuments } from '../documents/records.ts';
import { loadFatigueEvents } from '../fatigue/records.ts';
import { loadJobs } from '../jobs/records.ts';
import { loadMessages } from '../messages/records.ts';
import {
  loadChecklistTemplates,
  loadLocations,
  loadProjects,
  loadVehicles,
} from '../referenceData/records.ts';
import { loadShifts } from '../shifts/records.ts';
import { loadUsers } from '../users/records.ts';
import type { ChangeSet, RecordSet, SyncedRecord } from './schemas.ts';
import type { ReadScope, Selection } from './selection.ts';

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

export async function loadWorkingSet(scope: ReadScope, now: Date): Promise<RecordSet> {
  const records: RecordSet = {};
  for (const entityType of ENTITY_TYPES) {
    Object.assign(records, {
      [entityType]: await RECORD_LOADERS[entityType](scope, { workingSetAt: now }),
    });
  }
  return records;
}

/** Loads the current state of `references`. Those that the caller may not see are `removed`. */
export async function loadChangedRecords(
  scope: ReadScope,
  references: RecordReference[],
): Promise<Pick<ChangeSet, 'records' | 'removed'>> {
  const records: RecordSet = {};
  const removed: RecordReference[] = [];
  for (const entityType of new Set(references.map((reference) => reference.entityType))) {
    const ids = new Set(
      references
        .filter((reference) => reference.entityType === entityType)
        .map(({ entityId }) => entityId),
    );
    const visibleRecords = await RECORD_LOADERS[entityType](scope, { ids: [...ids] });
    Object.assign(records, { [entityType]: visibleRecords });
    for (const record of visibleRecords) ids.delete(record.id);
    for (const entityId of ids) removed.push({ entityType, entityId });
  }
  return { records, removed };
}
