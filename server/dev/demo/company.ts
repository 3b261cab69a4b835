import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { DateTime } from 'luxon';
import type { Database } from '../../src/db/client.ts';
import {
  checklistTemplates,
  locations,
  projects,
  users,
  vehicles,
} from '../../src/db/schema/index.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { CHECKLIST_TYPES } from '../../src/domain/checklists.ts';
import { STARTER_TEMPLATES } from '../../src/domain/starterTemplates.ts';
import { insertCompany } from '../../src/modules/companies/insertCompany.ts';
import { buildDemoEmail, DEMO_PASSWORD } from '../logins.ts';
import { DEMO_LOCATIONS, DEMO_ROUTES, DEMO_VEHICLES } from './referenceData.ts';

export const DEMO_COMPANY_ID = '00000000-0000-4000-8000-000000000001';

const DEMO_USERS = [
  ...['One', 'Two', 'Three', 'Four', 'Five', 'Six'].map((number) => ({
    name: `Driver ${number}`,
    role: 'driver' as const,
  })),
  { name: 'Allocator One', role: 'allocator' as const },
  { name: 'Admin One', role: 'allocator' as const, isAdmin: true },
];

type Lookup<Table extends { $inferSelect: unknown }> = (key: string) => Table['$inferSelect'];

export interface DemoDependencies extends Pick<Dependencies, 'clock' | 'mediaDisk'> {
  db: Database;
}

export interface DemoCompany {
  dependencies: DemoDependencies;
  timeZone: string;
  now: DateTime;
  getUser: Lookup<typeof users>;
  getVehicle: Lookup<typeof vehicles>;
  getLocation: Lookup<typeof locations>;
  getProject: Lookup<typeof projects>;
  getTemplate: Lookup<typeof checklistTemplates>;
}

function createLookup<Row>(rows: Row[], field: keyof Row): (key: string) => Row {
  return (key) => {
    const row = rows.find((candidate) => candidate[field] === key);
    if (!row) throw new Error(`No demo record has ${String(field)} ${key}`);
    return row;
  };
}

function addIds<Row>(rows: Row[]): (Row & { companyId: string; id: string })[] {
  return rows.map((row) => ({ ...row, companyId: DEMO_COMPANY_ID, id: randomUUID() }));
}

/** The company uses this computer's time zone, so that its day matches the developer's. */
export async function insertDemoCompany(dependencies: DemoDependencies): Promise<DemoCompany> {
  const { db, clock } = dependencies;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const now = DateTime.fromJSDate(clock.now());
  const licenceExpiry = now.plus({ years: 1 }).toFormat('yyyy-MM-dd');
  await insertCompany(db, {
    id: DEMO_COMPANY_ID,
    name: 'Example Haulage',
    timeZone,
    licenceExpiry,
  });

  const account = {
    passwordHash: await hash(DEMO_PASSWORD),
    joinedAt: now.minus({ months: 3 }).toISO(),
  };
  const userRows = DEMO_USERS.map((user) => ({
    ...user,
    ...account,
    email: buildDemoEmail(user.name),
  }));
  const projectRows = Object.values(DEMO_ROUTES).map((route) => ({ name: route.project }));
  const templateRows = CHECKLIST_TYPES.map((type) => {
    const { name, items } = STARTER_TEMPLATES[type];
    return { type, name, items: items.map((item) => ({ ...item, id: randomUUID() })) };
  });

  return {
    dependencies,
    timeZone,
    now,
    getUser: createLookup(await db.insert(users).values(addIds(userRows)).returning(), 'name'),
    getVehicle: createLookup(
      await db.insert(vehicles).values(addIds(DEMO_VEHICLES)).returning(),
      'rego',
    ),
    getLocation: createLookup(
      await db.insert(locations).values(addIds(DEMO_LOCATIONS)).returning(),
      'name',
    ),
    getProject: createLookup(
      await db.insert(projects).values(addIds(projectRows)).returning(),
      'name',
    ),
    getTemplate: createLookup(
      await db.insert(checklistTemplates).values(addIds(templateRows)).returning(),
      'type',
    ),
  };
}
