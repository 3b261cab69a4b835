import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { syncCounters } from '../src/db/schema/index.ts';
import { runCompanyTransaction } from '../src/modules/sync/changeLog.ts';
import { createJob, editJob, getWorkingSet } from './support/apiActions.ts';
import { test } from './support/fixtures.ts';
import { connectLive, openLiveSocket } from './support/liveClient.ts';

async function getCursor(client) {
  return (await client.get('/sync')).body.cursor;
}

async function getPage(client, cursor) {
  return (await client.get(`/sync?since=${cursor}`)).body;
}

describe('GET /sync', () => {
  test('gives a driver only their own jobs', async ({ allocator, driver, company }) => {
    const ownJob = await createJob(allocator, company);
    await createJob(allocator, company, { driverId: company.otherDriver.id });
    expect((await getWorkingSet(driver)).jobs).toEqual([ownJob]);
  });

  test('returns only the records changed since the cursor', async ({
    allocator,
    driver,
    company,
  }) => {
    await createJob(allocator, company);
    const cursor = await getCursor(driver);
    const job = await createJob(allocator, company);
    expect((await getPage(driver, cursor)).records).toEqual({ jobs: [job] });
  });

  test('lists a reassigned job as removed for its previous driver', async ({
    allocator,
    driver,
    company,
  }) => {
    const job = await createJob(allocator, company);
    const cursor = await getCursor(driver);
    await editJob(allocator, job, { driverId: company.otherDriver.id });
    expect((await getPage(driver, cursor)).removed).toEqual([
      { entityType: 'jobs', entityId: job.id },
    ]);
  });

  test('preserves quotes, escapes and emoji in notes', async ({ allocator, driver, company }) => {
    const notes = 'Gate "B" \\ O’Neil 🚚\n]},{\u2028</script>';
    const cursor = await getCursor(driver);
    await createJob(allocator, company, { notes });
    expect((await getPage(driver, cursor)).records.jobs).toMatchObject([{ notes }]);
  });

  test('gives each of two concurrent drivers only their own jobs', async ({
    allocator,
    driver,
    otherDriver,
    company,
  }) => {
    const cursor = await getCursor(driver);
    const job = await createJob(allocator, company);
    const movedJob = (await editJob(allocator, job, { driverId: company.otherDriver.id })).body;
    const pages = await Promise.all([getPage(driver, cursor), getPage(otherDriver, cursor)]);
    expect(pages.map((page) => page.records.jobs)).toEqual([[], movedJob.records.jobs]);
  });

  test.for(['', 'x', '-1', '1.5', '1e30', '9007199254740991'])(
    'returns the working set for a cursor whose sequence number is %j',
    async (sequenceNumber, { driver }) => {
      const cursor = (await getCursor(driver)).replace(/\d+$/, sequenceNumber);
      expect((await getPage(driver, cursor)).isWorkingSet).toBe(true);
    },
  );

  test('continues on a second page after 500 changes', async ({ server, allocator, company }) => {
    const cursor = await getCursor(allocator);
    await runCompanyTransaction(server.db, company.id, async ({ recordChange }) => {
      for (let index = 0; index < 500; index++) recordChange('vehicles', company.vehicle.id, []);
    });
    const job = await createJob(allocator, company);
    const firstPage = await getPage(allocator, cursor);
    expect(firstPage.hasMore).toBe(true);
    expect((await getPage(allocator, firstPage.cursor)).records).toEqual({ jobs: [job] });
  });

  test.for([
    ['another syncEpoch', { syncEpoch: randomUUID() }],
    ['pruned changes', { sequenceNumber: 5, prunedSequenceNumber: 5 }],
  ])(
    'returns the working set for a cursor from %s',
    async ([, values], { server, driver, company }) => {
      const cursor = await getCursor(driver);
      await server.db
        .update(syncCounters)
        .set(values)
        .where(eq(syncCounters.companyId, company.id));
      expect((await getPage(driver, cursor)).isWorkingSet).toBe(true);
    },
  );
});

describe('/live', () => {
  test('pushes the same page as GET /sync', async ({ server, allocator, driver, company }) => {
    const live = await connectLive(server.url, driver);
    await createJob(allocator, company);
    expect((await live.waitForMessage('page')).page).toEqual(await getPage(driver, live.cursor));
  });

  test('answers a ping', async ({ server, driver }) => {
    const live = await connectLive(server.url, driver);
    live.send({ type: 'ping' });
    expect(await live.waitForMessage('pong')).toEqual({ type: 'pong' });
  });

  test('closes a socket whose first message is not authenticate', async ({ server }) => {
    const live = await openLiveSocket(server.url);
    live.send({ type: 'ping' });
    expect(await live.closed).toEqual({ code: 1008, reason: 'invalid_token' });
  });
});
