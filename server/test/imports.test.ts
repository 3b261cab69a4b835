import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { MAX_IMPORT_BYTES } from '../src/domain/limits.ts';
import { getWorkingSet } from './support/apiActions.ts';
import { test as baseTest } from './support/fixtures.ts';

const VEHICLE_FILE =
  'Rego,Configuration,GML\nAB12CD,Semi,42500\nxq-41-tr,Changed,23000\nEF34GH,Semi,42.5\n';

const test = baseTest.extend({
  postCsv: ({ server }, provide) =>
    provide(async ({ accessToken }, path, body) => {
      const response = await fetch(`${server.url}${path}?mutationId=${randomUUID()}`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'text/csv' },
        body,
      });
      return { status: response.status, body: await response.json() };
    }),
});

test("a preview gives each row's result and stores nothing", async ({ admin, postCsv }) => {
  const { body } = await postCsv(admin, '/imports/vehicles/preview', VEHICLE_FILE);
  expect(body.rows.map(({ status }) => status)).toEqual(['new', 'existing', 'invalid']);
  expect((await getWorkingSet(admin)).vehicles).toHaveLength(2);
});

test('a preview marks the row of an archived record', async ({ admin, company, postCsv }) => {
  await admin.put(`/archive/locations/${company.origin.id}`, {
    mutationId: randomUUID(),
    isArchived: true,
  });
  const { body } = await postCsv(admin, '/imports/locations/preview', 'Name\nNORTH QUARRY');
  expect(body.rows).toMatchObject([{ status: 'archived' }]);
});

test('an import adds only the new, valid rows', async ({ admin, driver, postCsv }) => {
  const { cursor } = (await driver.get('/sync')).body;
  await postCsv(admin, '/imports/vehicles', VEHICLE_FILE);
  expect((await driver.get(`/sync?since=${cursor}`)).body.records.vehicles).toMatchObject([
    { rego: 'AB12CD', gmlKg: 42_500 },
  ]);
});

test('importing twice adds nothing, even concurrently', async ({ admin, postCsv }) => {
  const importFile = () => postCsv(admin, '/imports/vehicles', VEHICLE_FILE);
  const responses = await Promise.all([importFile(), importFile()]);
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect((await getWorkingSet(admin)).vehicles).toHaveLength(3);
});

test('imports 5,000 rows in a file above the JSON body limit', async ({ admin, postCsv }) => {
  const rows = Array.from(
    { length: 5000 },
    (_, index) => `Site ${index},-33.86,151.2,${'n'.repeat(200)}`,
  );
  const { body } = await postCsv(
    admin,
    '/imports/locations',
    `Name,Lat,Lng,Notes\n${rows.join('\n')}`,
  );
  expect(body.records.locations).toHaveLength(5000);
});

test('refuses a file above the size limit', async ({ admin, postCsv }) => {
  const response = await postCsv(
    admin,
    '/imports/vehicles/preview',
    Buffer.alloc(MAX_IMPORT_BYTES + 1),
  );
  expect(response.status).toBe(413);
});

test('refuses to import a file that is not UTF-8', async ({ admin, postCsv }) => {
  const { body } = await postCsv(admin, '/imports/locations', Buffer.from('Name\nCafé', 'latin1'));
  expect(body).toMatchObject({
    code: 'invalid_request',
    message: expect.stringContaining('not_utf8'),
  });
});

test.for(['/imports/vehicles/preview', '/imports/vehicles'])(
  '%s refuses a user who is not an admin',
  async (path, { allocator, driver, postCsv }) => {
    expect((await postCsv(allocator, path, VEHICLE_FILE)).status).toBe(403);
    expect((await postCsv(driver, path, VEHICLE_FILE)).status).toBe(403);
  },
);
