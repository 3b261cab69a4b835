/** Reference data is visible to the whole company, archived records included: history names them. */

import { getRecordColumns } from '../../db/companyRecords.ts';
import { checklistTemplates, locations, projects, vehicles } from '../../db/schema/index.ts';
import { matchSelection, type ReadScope, type Selection } from '../sync/selection.ts';
import type { ChecklistTemplate, Location, Project, Vehicle } from './schemas.ts';

export function loadVehicles({ db, caller }: ReadScope, selection: Selection): Promise<Vehicle[]> {
  return db
    .select(getRecordColumns(vehicles))
    .from(vehicles)
    .where(matchSelection(vehicles, caller, selection));
}

export function loadLocations(
  { db, caller }: ReadScope,
  selection: Selection,
): Promise<Location[]> {
  return db
    .select(getRecordColumns(locations))
    .from(locations)
    .where(matchSelection(locations, caller, selection));
}

export function loadProjects({ db, caller }: ReadScope, selection: Selection): Promise<Project[]> {
  return db
    .select(getRecordColumns(projects))
    .from(projects)
    .where(matchSelection(projects, caller, selection));
}

export function loadChecklistTemplates(
  { db, caller }: ReadScope,
  selection: Selection,
): Promise<ChecklistTemplate[]> {
  return db
    .select(getRecordColumns(checklistTemplates))
    .from(checklistTemplates)
    .where(matchSelection(checklistTemplates, caller, selection));
}
