import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { saveUser } from './support/accountActions.ts';
import { test } from './support/fixtures.ts';

/** Sends each of `changes` as an edit of the same `baseDetails`, and returns the last response. */
async function sendEdits(admin, path, baseDetails, changes) {
  let response;
  for (const change of changes) {
    const details = { ...baseDetails, ...change };
    response = await admin.put(path, { mutationId: randomUUID(), baseDetails, details });
  }
  return response.body;
}

function sendVehicleEdits(admin, { vehicle }, changes) {
  return sendEdits(admin, `/vehicles/${vehicle.id}`, vehicle, changes);
}

test('keeps edits of different fields of a vehicle', async ({ admin, company }) => {
  const body = await sendVehicleEdits(admin, company, [{ gmlKg: 41_000 }, { tareKg: null }]);
  expect(body.records.vehicles).toMatchObject([{ gmlKg: 41_000, tareKg: null }]);
});

test('keeps edits of different company settings', async ({ admin }) => {
  const changes = [{ timeZone: 'Australia/Perth' }, { name: 'West Haulage' }];
  const body = await sendEdits(admin, '/company/settings', admin.company, changes);
  expect(body.records.companies).toMatchObject([
    { timeZone: 'Australia/Perth', name: 'West Haulage' },
  ]);
});

test('accepts two edits that set the same value', async ({ admin, company }) => {
  const body = await sendVehicleEdits(admin, company, [{ gmlKg: 41_000 }, { gmlKg: 41_000 }]);
  expect(body.records.vehicles).toMatchObject([{ gmlKg: 41_000 }]);
});

test('returns version_conflict for a second value of one field', async ({ admin, company }) => {
  const body = await sendVehicleEdits(admin, company, [{ gmlKg: 41_000 }, { gmlKg: 40_000 }]);
  expect(body).toMatchObject({ code: 'version_conflict', field: 'gmlKg' });
});

test('returns version_conflict when the merged cmlKg is below gmlKg', async ({
  admin,
  company,
}) => {
  const body = await sendVehicleEdits(admin, company, [{ gmlKg: 43_500 }, { cmlKg: 43_000 }]);
  expect(body.code).toBe('version_conflict');
});

test('a stale rename does not restore a revoked admin flag', async ({ admin, allocator }) => {
  const { id } = allocator.user;
  const baseProfile = { ...allocator.user, isAdmin: true };
  await saveUser(admin, id, baseProfile);
  await saveUser(admin, id, { ...baseProfile, isAdmin: false });

  const profile = { ...baseProfile, name: 'Jo Smith' };
  const { body } = await admin.put(`/users/${id}`, {
    mutationId: randomUUID(),
    baseProfile,
    profile,
  });

  expect(body.records.users).toMatchObject([{ name: 'Jo Smith', isAdmin: false }]);
});
