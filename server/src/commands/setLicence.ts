import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { StartupError } from '../config.ts';
import type { Database } from '../db/client.ts';
import { companies } from '../db/schema/index.ts';
import { LICENCE_STATUSES } from '../domain/accounts.ts';
import { assertDatabaseMigrated } from '../entryPoint.ts';
import { dateSchema, idSchema, nameSchema } from '../http/fieldSchemas.ts';
import type { Company } from '../modules/companies/schemas.ts';
import { runCompanyTransaction } from '../modules/sync/changeLog.ts';
import { parseOptions } from './support/parseOptions.ts';
import { runCommand } from './support/runCommand.ts';

const USAGE =
  'npm run company:licence -- --company NAME_OR_ID [--status active|suspended] [--expiry YYYY-MM-DD]';

const optionsSchema = z
  .object({
    company: nameSchema,
    status: z.enum(LICENCE_STATUSES).optional(),
    expiry: dateSchema.optional(),
  })
  .refine(({ status, expiry }) => status ?? expiry, '--status or --expiry is required');

async function loadCompany(db: Database, nameOrId: string): Promise<Company> {
  const matches = await db.query.companies.findMany({
    where: idSchema.safeParse(nameOrId).success
      ? eq(companies.id, nameOrId)
      : sql`lower(${companies.name}) = lower(${nameOrId})`,
  });
  const [company] = matches;
  if (!company) throw new StartupError(`--company: no company has the name or id ${nameOrId}`);
  if (matches.length > 1) {
    const ids = matches.map(({ id }) => id).join(', ');
    throw new StartupError(`--company: the name ${nameOrId} is ambiguous. Use one of ${ids}`);
  }
  return company;
}

await runCommand(async (db) => {
  const options = parseOptions(optionsSchema, USAGE);
  await assertDatabaseMigrated(db);
  const company = await loadCompany(db, options.company);
  const licenceStatus = options.status ?? company.licenceStatus;
  const licenceExpiry = options.expiry ?? company.licenceExpiry;

  await runCompanyTransaction(db, company.id, async (transaction) => {
    await transaction.db
      .update(companies)
      .set({ licenceStatus, licenceExpiry })
      .where(eq(companies.id, company.id));
    // Every socket of the company re-checks its access when it receives this change.
    transaction.recordChange('companies', company.id, 'allDrivers');
  });
  return [`${company.name}: licence ${licenceStatus}, last valid day ${licenceExpiry}.`];
});
