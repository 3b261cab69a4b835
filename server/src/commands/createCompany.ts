import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { StartupError } from '../config.ts';
import type { Database } from '../db/client.ts';
import { checklistTemplates, users } from '../db/schema/index.ts';
import { LINK_LIFETIME_DAYS } from '../domain/accountLinks.ts';
import { CHECKLIST_TYPES } from '../domain/checklists.ts';
import { DEFAULT_JOB_REQUIREMENTS } from '../domain/jobs.ts';
import { STARTER_TEMPLATES } from '../domain/starterTemplates.ts';
import { assertDatabaseMigrated } from '../entryPoint.ts';
import { dateSchema, nameSchema } from '../http/fieldSchemas.ts';
import { assertTimeZoneKnown } from '../modules/admin/companySettings.ts';
import { issueAccountLink } from '../modules/auth/accountLinks.ts';
import { insertCompany } from '../modules/companies/insertCompany.ts';
import { emailSchema } from '../modules/users/schemas.ts';
import { parseOptions } from './support/parseOptions.ts';
import { runCommand } from './support/runCommand.ts';

const USAGE =
  'npm run company:create -- --name NAME --time-zone Australia/Sydney --licence-expiry YYYY-MM-DD --admin-name NAME --admin-email EMAIL';

const optionsSchema = z.object({
  name: nameSchema,
  'time-zone': nameSchema,
  'licence-expiry': dateSchema,
  'admin-name': nameSchema,
  'admin-email': emailSchema,
});

/** Returns the id of a new company that has the starter templates and requires everything. */
async function insertStarterCompany(
  db: Database,
  options: z.output<typeof optionsSchema>,
): Promise<string> {
  const companyId = randomUUID();
  const templates = CHECKLIST_TYPES.map((type) => ({
    companyId,
    id: randomUUID(),
    type,
    name: STARTER_TEMPLATES[type].name,
    items: STARTER_TEMPLATES[type].items.map((item) => ({ ...item, id: randomUUID() })),
  }));
  const checklistTemplateIds = templates
    .filter(({ type }) => type === 'load_restraint' || type === 'risk')
    .map(({ id }) => id);

  await insertCompany(db, {
    id: companyId,
    name: options.name,
    timeZone: options['time-zone'],
    licenceExpiry: options['licence-expiry'],
    defaultRequirements: { ...DEFAULT_JOB_REQUIREMENTS, checklistTemplateIds },
  });
  await db.insert(checklistTemplates).values(templates);
  return companyId;
}

await runCommand(async (pool) => {
  const options = parseOptions(optionsSchema, USAGE);
  const { 'admin-name': name, 'admin-email': email } = options;
  await assertDatabaseMigrated(pool);
  await assertTimeZoneKnown(pool, options['time-zone']);
  if ((await pool.$count(users, eq(users.email, email))) > 0) {
    throw new StartupError(`--admin-email: a user with email ${email} already exists`);
  }

  const userId = randomUUID();
  const companyId = await pool.transaction(async (db) => {
    const id = await insertStarterCompany(db, options);
    await db
      .insert(users)
      .values({ companyId: id, id: userId, name, email, role: 'allocator', isAdmin: true });
    return id;
  });
  const link = await issueAccountLink(pool, { companyId, userId }, new Date());
  return [
    `Created ${options.name} with id ${companyId}.`,
    `Invite link for ${name} (single use, valid for ${LINK_LIFETIME_DAYS} days):`,
    link.url,
  ];
});
