import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { DEFAULT_FATIGUE_LIMITS } from '../src/domain/fatigue.ts';
import { DEFAULT_JOB_REQUIREMENTS } from '../src/domain/jobs.ts';
import { buildChecklist, getWorkingSet } from './support/apiActions.ts';
import { test } from './support/fixtures.ts';

const VEHICLE = {
  rego: 'AB12CD',
  configuration: 'Semi tipper',
  gmlKg: 42_500,
  cmlKg: 43_500,
  cmlEnrolled: false,
  tareKg: null,
  axleGroups: [],
};
const LOCATION = { name: 'River Sands', address: '', lat: -33.72, lng: 150.89, radiusM: 250 };
const SETTINGS = {
  name: 'Renamed Haulage',
  timeZone: 'Australia/Perth',
  fatigueLimits: DEFAULT_FATIGUE_LIMITS,
  defaultRequirements: DEFAULT_JOB_REQUIREMENTS,
};

function buildTemplate(type, itemOverrides = {}) {
  const item = {
    id: randomUUID(),
    prompt: 'Air pressure?',
    kind: 'number',
    critical: true,
    ...itemOverrides,
  };
  return { name: 'New checklist', type, items: [item] };
}

function saveDetails(client, path, details, mutationId = randomUUID()) {
  return client.put(path, { mutationId, details });
}

function setArchived(client, entityType, { id }, isArchived) {
  return client.put(`/archive/${entityType}/${id}`, { mutationId: randomUUID(), isArchived });
}

async function listActiveTemplateNames(client, type) {
  const { checklistTemplates } = await getWorkingSet(client);
  return checklistTemplates
    .filter((template) => template.type === type && !template.archivedAt)
    .map(({ name }) => name);
}

test('every admin write refuses an allocator, a driver and an anonymous caller', async ({
  allocator,
  driver,
  anonymous,
  company,
}) => {
  for (const [client, expectedStatus] of [
    [allocator, 403],
    [driver, 403],
    [anonymous, 401],
  ]) {
    const responses = await Promise.all([
      saveDetails(client, `/vehicles/${randomUUID()}`, VEHICLE),
      saveDetails(client, `/locations/${randomUUID()}`, LOCATION),
      saveDetails(client, `/projects/${randomUUID()}`, { name: 'Bypass' }),
      saveDetails(client, `/checklist-templates/${randomUUID()}`, buildTemplate('risk')),
      saveDetails(client, '/company/settings', SETTINGS),
      setArchived(client, 'vehicles', company.vehicle, true),
    ]);
    expect(responses.map(({ status }) => status)).toEqual(responses.map(() => expectedStatus));
  }
});

describe('vehicles', () => {
  test('a new vehicle reaches drivers with its rego normalised', async ({ admin, driver }) => {
    const { cursor } = (await driver.get('/sync')).body;
    await saveDetails(admin, `/vehicles/${randomUUID()}`, { ...VEHICLE, rego: 'ab-12 cd' });
    expect((await driver.get(`/sync?since=${cursor}`)).body.records.vehicles).toMatchObject([
      VEHICLE,
    ]);
  });

  test('refuses the rego of another vehicle, even an archived one', async ({ admin, company }) => {
    await setArchived(admin, 'vehicles', company.vehicle, true);
    const response = await saveDetails(admin, `/vehicles/${randomUUID()}`, {
      ...VEHICLE,
      rego: 'xq 41 tr',
    });
    expect(response.body.code).toBe('duplicate_rego');
  });

  test('stores one of two concurrent vehicles with the same rego', async ({ admin }) => {
    const responses = await Promise.all(
      [randomUUID(), randomUUID()].map((id) => saveDetails(admin, `/vehicles/${id}`, VEHICLE)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('an edit keeps the open faults', async ({ admin, driver, company }) => {
    const vehicleId = company.vehicle.id;
    const prestart = buildChecklist(company.prestartTemplate, ['false']);
    await driver.post('/checklist-results', { ...prestart, vehicleId, shiftId: null, jobId: null });
    const response = await saveDetails(admin, `/vehicles/${vehicleId}`, { ...VEHICLE, faults: [] });
    expect(response.body.records.vehicles).toMatchObject([
      { rego: 'AB12CD', faults: [{ critical: true }] },
    ]);
  });

  test('a replay does not undo a later edit', async ({ admin }) => {
    const path = `/vehicles/${randomUUID()}`;
    const mutationId = randomUUID();
    await saveDetails(admin, path, VEHICLE, mutationId);
    await saveDetails(admin, path, { ...VEHICLE, tareKg: 15_000 });
    const replay = await saveDetails(admin, path, VEHICLE, mutationId);
    expect(replay.body.records.vehicles[0].tareKg).toBe(15_000);
  });

  test.for([
    { cmlKg: 40_000 },
    { gmlKg: 43 },
    { tareKg: 42_500 },
    { rego: '--' },
    { configuration: 'Semi\u0000' },
    { axleGroups: null },
  ])('refuses %j', async (change, { admin }) => {
    const response = await saveDetails(admin, `/vehicles/${randomUUID()}`, {
      ...VEHICLE,
      ...change,
    });
    expect(response.body.code).toBe('invalid_request');
  });
});

describe('locations and projects', () => {
  test.for([{ radiusM: 49 }, { radiusM: 2001 }, { lat: 151.2 }, { lng: null }])(
    'refuses a location with %j',
    async (change, { admin }) => {
      const response = await saveDetails(admin, `/locations/${randomUUID()}`, {
        ...LOCATION,
        ...change,
      });
      expect(response.body.code).toBe('invalid_request');
    },
  );

  test('a location is edited under its own name', async ({ admin, company }) => {
    const response = await saveDetails(admin, `/locations/${company.origin.id}`, {
      ...company.origin,
      radiusM: 2000,
    });
    expect(response.body.records.locations).toMatchObject([
      { name: 'North Quarry', radiusM: 2000 },
    ]);
  });

  test('refuses a project name that differs only in case and spacing', async ({ admin }) => {
    await saveDetails(admin, `/projects/${randomUUID()}`, { name: 'West Bypass' });
    const response = await saveDetails(admin, `/projects/${randomUUID()}`, {
      name: ' west  BYPASS',
    });
    expect(response.body.code).toBe('duplicate_name');
  });
});

describe('archiving', () => {
  test('keeps the record, and restoring reverses it', async ({ admin, company }) => {
    const archived = await setArchived(admin, 'locations', company.origin, true);
    const restored = await setArchived(admin, 'locations', company.origin, false);
    expect(archived.body.records.locations).toMatchObject([{ archivedAt: expect.any(String) }]);
    expect(restored.body.records.locations).toMatchObject([{ archivedAt: null }]);
  });

  test("returns 404 for another company's record", async ({ admin, otherCompany }) => {
    expect((await setArchived(admin, 'vehicles', otherCompany.vehicle, true)).status).toBe(404);
  });
});

describe('checklist templates', () => {
  test('a new pre-start archives the one in use', async ({ admin }) => {
    await saveDetails(admin, `/checklist-templates/${randomUUID()}`, buildTemplate('prestart'));
    expect(await listActiveTemplateNames(admin, 'prestart')).toEqual(['New checklist']);
  });

  test('restoring a pre-start archives the one in use', async ({ admin, company }) => {
    await saveDetails(admin, `/checklist-templates/${randomUUID()}`, buildTemplate('prestart'));
    await setArchived(admin, 'checklistTemplates', company.prestartTemplate, false);
    expect(await listActiveTemplateNames(admin, 'prestart')).toEqual(['Pre-start']);
  });

  test('editing an archived pre-start leaves the one in use', async ({ admin, company }) => {
    await saveDetails(admin, `/checklist-templates/${randomUUID()}`, buildTemplate('prestart'));
    await saveDetails(
      admin,
      `/checklist-templates/${company.prestartTemplate.id}`,
      company.prestartTemplate,
    );
    expect(await listActiveTemplateNames(admin, 'prestart')).toEqual(['New checklist']);
  });

  test('several load restraint templates can be in use', async ({ admin }) => {
    await saveDetails(
      admin,
      `/checklist-templates/${randomUUID()}`,
      buildTemplate('load_restraint'),
    );
    expect(await listActiveTemplateNames(admin, 'load_restraint')).toHaveLength(2);
  });

  test('refuses to archive the pre-start in use', async ({ admin, company }) => {
    const response = await setArchived(admin, 'checklistTemplates', company.prestartTemplate, true);
    expect(response.body.code).toBe('last_prestart');
  });

  test('refuses a change of type', async ({ admin, company }) => {
    const response = await saveDetails(
      admin,
      `/checklist-templates/${company.prestartTemplate.id}`,
      buildTemplate('risk'),
    );
    expect(response.body.message).toBe('type must stay prestart, received risk');
  });

  test('refuses a max below min', async ({ admin }) => {
    const response = await saveDetails(
      admin,
      `/checklist-templates/${randomUUID()}`,
      buildTemplate('risk', { min: 9, max: 1 }),
    );
    expect(response.body.message).toBe('details.items.0.max: max_below_min');
  });

  test('refuses 101 items and names the limit', async ({ admin }) => {
    const items = Array.from({ length: 101 }, () => buildTemplate('risk').items[0]);
    const response = await saveDetails(admin, `/checklist-templates/${randomUUID()}`, {
      ...buildTemplate('risk'),
      items,
    });
    expect(response.body).toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining('100'),
    });
  });
});

describe('company settings', () => {
  function requireTemplate({ id }) {
    return {
      ...SETTINGS,
      defaultRequirements: { ...DEFAULT_JOB_REQUIREMENTS, checklistTemplateIds: [id] },
    };
  }

  test('reach drivers, and cannot change the licence', async ({ admin, driver, company }) => {
    const settings = requireTemplate(company.restraintTemplate);
    await saveDetails(admin, '/company/settings', { ...settings, licenceExpiry: '2200-01-01' });
    expect((await getWorkingSet(driver)).companies).toMatchObject([
      { ...settings, licenceExpiry: '2099-12-31' },
    ]);
  });

  test("refuses a pre-start or another company's template as a job default", async ({
    admin,
    company,
    otherCompany,
  }) => {
    for (const template of [company.prestartTemplate, otherCompany.restraintTemplate]) {
      const response = await saveDetails(admin, '/company/settings', requireTemplate(template));
      expect(response.body.code).toBe('invalid_reference');
    }
  });

  test.for([
    { timeZone: 'Australia/Nowhere' },
    { timeZone: 'AET' },
    { fatigueLimits: [] },
    { fatigueLimits: [{ periodMinutes: 60, maxWorkMinutes: 60, restMinutes: 15, action: 'warn' }] },
    { fatigueLimits: [{ ...DEFAULT_FATIGUE_LIMITS[0], periodMinutes: 15 * 24 * 60 }] },
  ])('refuses %j', async (change, { admin }) => {
    const response = await saveDetails(admin, '/company/settings', { ...SETTINGS, ...change });
    expect(response.body.code).toBe('invalid_request');
  });
});
