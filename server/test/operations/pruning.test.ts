import { eq, sql } from 'drizzle-orm';
import { expect, inject } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.ts';
import { changes, positions, syncCounters } from '../../src/db/schema/index.ts';
import { getMediaId } from '../../src/domain/media.ts';
import { pruneExpiredData } from '../../src/modules/maintenance/pruning.ts';
import { buildMediaKey } from '../../src/modules/media/disk.ts';
import {
  advanceJob,
  buildProof,
  createJob,
  getWorkingSet,
  uploadPhoto,
} from '../support/apiActions.ts';
import { signInClient } from '../support/apiClient.ts';
import { test as baseTest } from '../support/fixtures.ts';
import { startTestServer } from '../support/testServer.ts';

// Pruning covers every company, so this file has a database of its own.
const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const database = await createTemporaryDatabase(inject('databaseUrl'));
      const server = await startTestServer(database.url);
      await provide(server);
      await server.close();
      await database.drop();
    },
    { scope: 'file' },
  ],
});

function pruneAfterDays(server, dayCount) {
  return pruneExpiredData({
    ...server,
    clock: { now: () => new Date(Date.now() + dayCount * 86_400_000) },
  });
}

test.for([
  [89, 1],
  [91, 0],
])(
  'after %d days keeps %d positions',
  async ([dayCount, expectedCount], { server, company, driver }) => {
    await driver.post('/positions', {
      positions: [{ lat: -33, lng: 151, at: new Date().toISOString() }],
    });
    await pruneAfterDays(server, dayCount);
    expect(await server.db.$count(positions, eq(positions.companyId, company.id))).toBe(
      expectedCount,
    );
  },
);

test.for([
  [29, true],
  [31, false],
])(
  'after %d days an unattached file exists: %s',
  async ([dayCount, expected], { server, company, driver }) => {
    const key = buildMediaKey(company.id, getMediaId(await uploadPhoto(driver)));
    await pruneAfterDays(server, dayCount);
    expect(await server.mediaDisk.exists(key)).toBe(expected);
  },
);

test('deletes change rows more than 100,000 behind on the second run', async ({
  server,
  company,
  allocator,
}) => {
  await createJob(allocator, company);
  await server.db
    .update(syncCounters)
    .set({ sequenceNumber: sql`sequence_number + 99999` })
    .where(eq(syncCounters.companyId, company.id));
  const recentJob = await createJob(allocator, company);

  await pruneAfterDays(server, 0);
  await pruneAfterDays(server, 1);

  expect(
    await server.db.select().from(changes).where(eq(changes.companyId, company.id)),
  ).toMatchObject([{ entityId: recentJob.id }]);
});

test('keeps compliance records and their photos after ten years', async ({
  server,
  company,
  allocator,
  driver,
  shift,
}) => {
  const pod = await buildProof(driver, 'pod');
  await advanceJob(driver, await createJob(allocator, company), shift, 'complete', {
    complete: { proofs: [pod] },
  });
  const expectedRecords = await getWorkingSet(driver);

  await pruneAfterDays(server, 3650);

  const client = await signInClient(server.url, company.driver);
  expect(await getWorkingSet(client)).toEqual(expectedRecords);
  expect((await client.get(pod.photoUrls[0])).status).toBe(200);
});
