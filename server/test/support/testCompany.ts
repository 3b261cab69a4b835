import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { checklistTemplates, locations, users, vehicles } from '../../src/db/schema/index.ts';
import { insertCompany } from '../../src/modules/companies/insertCompany.ts';

const PASSWORD = 'test-password';
// The lowest argon2 cost keeps sign-in fast in tests.
const passwordHash = await hash(PASSWORD, { memoryCost: 8, timeCost: 1 });

function buildItem(prompt, overrides = {}) {
  return { id: randomUUID(), prompt, kind: 'bool', critical: true, ...overrides };
}

/** Inserts a company with its users and reference data, and returns the records. */
export async function createTestCompany(db, companyOverrides = {}) {
  const id = await insertCompany(db, {
    name: 'Test Haulage',
    timeZone: 'Australia/Sydney',
    licenceExpiry: '2099-12-31',
    ...companyOverrides,
  });

  async function insertRecord(table, values) {
    const [row] = await db
      .insert(table)
      .values({ companyId: id, id: randomUUID(), ...values })
      .returning();
    return row;
  }
  async function insertUser(name, role, isAdmin = false) {
    const email = `${randomUUID()}@example.com`;
    const user = await insertRecord(users, {
      name,
      role,
      isAdmin,
      email,
      passwordHash,
      joinedAt: new Date().toISOString(),
    });
    return { id: user.id, name, email, password: PASSWORD };
  }
  function insertVehicle(rego) {
    const axleGroups = [
      { name: 'Steer', gmlKg: 6500, cmlKg: 6500 },
      { name: 'Drive', gmlKg: 16_500, cmlKg: 17_000 },
      { name: 'Trailer', gmlKg: 20_000, cmlKg: 21_000 },
    ];
    return insertRecord(vehicles, {
      rego,
      configuration: 'Semi tipper',
      gmlKg: 42_500,
      cmlKg: 43_500,
      tareKg: 15_000,
      axleGroups,
    });
  }

  return {
    id,
    timeZone: companyOverrides.timeZone ?? 'Australia/Sydney',
    driver: await insertUser('Driver One', 'driver'),
    otherDriver: await insertUser('Driver Two', 'driver'),
    allocator: await insertUser('Allocator One', 'allocator'),
    admin: await insertUser('Admin One', 'allocator', true),
    vehicle: await insertVehicle('XQ41TR'),
    otherVehicle: await insertVehicle('XN08RG'),
    origin: await insertRecord(locations, {
      name: 'North Quarry',
      address: '120 Quarry Rd',
      lat: -33.7,
      lng: 151.08,
      radiusM: 200,
    }),
    destination: await insertRecord(locations, {
      name: 'Harbour Link',
      address: '8 Wharf St',
      lat: -33.87,
      lng: 151.18,
      radiusM: 200,
    }),
    prestartTemplate: await insertRecord(checklistTemplates, {
      name: 'Pre-start',
      type: 'prestart',
      items: [
        buildItem('Do the brakes work?'),
        buildItem('Are the mirrors clean?', { critical: false }),
      ],
    }),
    restraintTemplate: await insertRecord(checklistTemplates, {
      name: 'Load restraint',
      type: 'load_restraint',
      items: [buildItem('Is the load covered?')],
    }),
  };
}
