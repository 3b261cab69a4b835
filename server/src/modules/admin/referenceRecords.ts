import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from '../../db/client.ts';
import { matchRecord } from '../../db/companyRecords.ts';
import { checklistTemplates, locations, projects, vehicles } from '../../db/schema/index.ts';
import { findNameConflict, getRecordName, type ReferenceType } from '../../domain/referenceData.ts';
import { ApiError } from '../../http/errors.ts';
import type { Mutation } from '../sync/mutation.ts';
import { mergeDetails, type DetailsSave } from './mergeDetails.ts';
import {
  locationDetailsSchema,
  projectDetailsSchema,
  templateDetailsSchema,
  vehicleDetailsSchema,
  type LocationDetails,
  type ProjectDetails,
  type TemplateDetails,
  type VehicleDetails,
} from './schemas.ts';

export const REFERENCE_TABLES = { vehicles, locations, projects, checklistTemplates };
type ReferenceTable = (typeof REFERENCE_TABLES)[ReferenceType];

interface ReferenceDetails {
  vehicles: VehicleDetails;
  locations: LocationDetails;
  projects: ProjectDetails;
  checklistTemplates: TemplateDetails;
}

const DETAILS_SCHEMAS: { [Type in ReferenceType]: z.ZodType<ReferenceDetails[Type]> } = {
  vehicles: vehicleDetailsSchema,
  locations: locationDetailsSchema,
  projects: projectDetailsSchema,
  checklistTemplates: templateDetailsSchema,
};

/** A vehicle's name is its rego. */
export function loadRecordNames(
  db: Database,
  companyId: string,
  entityType: ReferenceType,
): Promise<{ id: string; name: string; archivedAt: string | null }[]> {
  const table = REFERENCE_TABLES[entityType];
  const name = 'rego' in table ? table.rego : table.name;
  return db
    .select({ id: table.id, name, archivedAt: table.archivedAt })
    .from(table)
    .where(eq(table.companyId, companyId));
}

/** Creates the record or edits its details. `archivedAt` and a vehicle's faults are kept. */
export async function saveReferenceRecord<Type extends ReferenceType>(
  mutation: Mutation,
  entityType: Type,
  id: string,
  save: DetailsSave<ReferenceDetails[Type]>,
): Promise<void> {
  const { db, companyId } = mutation;
  const table: ReferenceTable = REFERENCE_TABLES[entityType];
  const [stored] = await db
    .select()
    .from(table)
    .where(matchRecord(table, companyId, id));
  const details = mergeDetails(DETAILS_SCHEMAS[entityType], stored, save);
  const names = await loadRecordNames(db, companyId, entityType);
  const conflict = findNameConflict(names, id, getRecordName(details));
  if (conflict) {
    const code = entityType === 'vehicles' ? 'duplicate_rego' : 'duplicate_name';
    throw new ApiError(code, `"${conflict.name}" is used by id ${conflict.id} in ${entityType}`);
  }

  const values = { ...details, companyId, id };
  await db
    .insert(table)
    .values(values)
    .onConflictDoUpdate({ target: [table.companyId, table.id], set: values });
  mutation.recordChange(entityType, id, 'allDrivers');
}

export async function updateArchivedAt(
  mutation: Mutation,
  entityType: ReferenceType,
  id: string,
  archivedAt: string | null,
): Promise<void> {
  const table = REFERENCE_TABLES[entityType];
  await mutation.db
    .update(table)
    .set({ archivedAt })
    .where(matchRecord(table, mutation.companyId, id));
  mutation.recordChange(entityType, id, 'allDrivers');
}
