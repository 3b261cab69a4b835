import { eq, sql } from 'drizzle-orm';
import { IANAZone } from 'luxon';
import type { Database } from '../../db/client.ts';
import { companies } from '../../db/schema/index.ts';
import { isJobChecklist } from '../../domain/jobPlans.ts';
import { ApiError } from '../../http/errors.ts';
import { loadCompanies } from '../companies/records.ts';
import { loadChecklistTemplates } from '../referenceData/records.ts';
import type { Mutation } from '../sync/mutation.ts';
import { mergeDetails, type DetailsSave } from './mergeDetails.ts';
import { companySettingsSchema, type CompanySettings } from './schemas.ts';

/** Every request's licence check passes the zone to PostgreSQL, so it must know the name too. */
export async function assertTimeZoneKnown(db: Database, timeZone: string): Promise<void> {
  const { rows } = await db.execute(sql`select 1 from pg_timezone_names where name = ${timeZone}`);
  if (rows.length === 0 || !IANAZone.isValidZone(timeZone)) {
    throw new ApiError('invalid_request', `timeZone must be an IANA name, received ${timeZone}`);
  }
}

export async function saveCompanySettings(
  mutation: Mutation,
  save: DetailsSave<CompanySettings>,
): Promise<void> {
  const { db, companyId } = mutation;
  const [stored] = await loadCompanies(mutation);
  const settings = mergeDetails(companySettingsSchema, stored, save);
  const ids = settings.defaultRequirements.checklistTemplateIds;
  const templates = await loadChecklistTemplates(mutation, { ids });
  if (templates.filter(isJobChecklist).length !== ids.length) {
    throw new ApiError(
      'invalid_reference',
      'checklistTemplateIds must be distinct ids of load_restraint or risk templates',
    );
  }
  await db.update(companies).set(settings).where(eq(companies.id, companyId));
  mutation.recordChange('companies', companyId, 'allDrivers');
}
