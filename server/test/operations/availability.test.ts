import { describe, expect, onTestFinished } from 'vitest';
import { runCompanyTransaction } from '../../src/modules/sync/changeLog.ts';
import { createJob, sendNewJob } from '../support/apiActions.ts';
import { createApiClient, signInClient } from '../support/apiClient.ts';
import { waitForBlockedPid } from '../support/databaseLocks.ts';
import { startDatabaseProxy } from '../support/databaseProxy.ts';
import { test } from '../support/fixtures.ts';
import { connectLive } from '../support/liveClient.ts';
import { spawnServer } from '../support/serverProcess.ts';
import { startTestServer } from '../support/testServer.ts';

const WRITER_COUNT = 32;
const JOBS_PER_WRITER = 5;

async function startProxiedServer({ config }) {
  const proxy = await startDatabaseProxy(config.DATABASE_URL);
  const { url, close } = await startTestServer(proxy.url, { LOG_LEVEL: 'silent' });
  onTestFinished(close);
  return { proxy, url };
}

describe('a database outage', () => {
  test('gives 503 while it lasts', async ({ server, driver }) => {
    const { proxy, url } = await startProxiedServer(server);
    proxy.stop();
    expect((await createApiClient(url, driver.accessToken).get('/sync')).status).toBe(503);
  });

  test('gives 503 to a sign-in', async ({ server, company }) => {
    const { proxy, url } = await startProxiedServer(server);
    proxy.stop();
    const { email, password } = company.driver;
    expect((await createApiClient(url).post('/auth/login', { email, password })).status).toBe(503);
  });

  test('gives 503 to the writes in flight', async ({ server, company }) => {
    const { proxy, url } = await startProxiedServer(server);
    const allocator = await signInClient(url, company.allocator);
    const writes = Array.from({ length: WRITER_COUNT }, () => sendNewJob(allocator, company));
    await Promise.any(writes);
    proxy.stop();
    const statuses = (await Promise.all(writes)).map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set([200, 503]));
  });

  test('gives 503 to a write whose connection PostgreSQL terminates', async ({
    server,
    company,
  }) => {
    const allocator = await signInClient((await startProxiedServer(server)).url, company.allocator);
    let write;
    await runCompanyTransaction(server.db, company.id, async ({ db }) => {
      write = sendNewJob(allocator, company);
      await db.execute(`select pg_terminate_backend(${await waitForBlockedPid(db)})`);
    });
    expect((await write).status).toBe(503);
  });

  test('leaves the server able to write after repeatedly cutting writes short', async ({
    server,
    company,
  }) => {
    const { proxy, url } = await startProxiedServer(server);
    const allocator = await signInClient(url, company.allocator);
    for (let outage = 0; outage < 5; outage++) {
      const writes = Array.from({ length: WRITER_COUNT }, () => createJob(allocator, company));
      await Promise.any(writes);
      proxy.stop();
      await Promise.allSettled(writes);
      await proxy.start();
    }
    expect(await createJob(allocator, company)).toMatchObject({ status: 'planned' });
  });

  test('lets an open socket catch up on the change that it missed', async ({
    server,
    company,
    allocator,
    driver,
  }) => {
    const { proxy, url } = await startProxiedServer(server);
    const live = await connectLive(url, driver);
    await createJob(allocator, company);
    await live.waitForMessage('page');
    live.messages.length = 0;

    proxy.stop();
    const job = await createJob(allocator, company);
    await proxy.start();

    expect((await live.waitForMessage('page')).page.records.jobs).toEqual([job]);
  });
});

test(
  'two processes push each other’s changes',
  { timeout: 90_000 },
  async ({ server, company, allocator, driver }) => {
    const otherUrl = await spawnServer(server.config).waitForUrl();
    for (const [writeUrl, socketUrl] of [
      [server.url, otherUrl],
      [otherUrl, server.url],
    ]) {
      const live = await connectLive(socketUrl, driver);
      const job = await createJob(createApiClient(writeUrl, allocator.accessToken), company);
      expect((await live.waitForMessage('page')).page.records.jobs).toEqual([job]);
    }
  },
);

test(
  '/sync skips no record under 32 concurrent writers',
  { timeout: 90_000 },
  async ({ server, company, allocator }) => {
    // The reader has its own server, so that it does not queue behind the writers for a connection.
    const reader = await signInClient((await startProxiedServer(server)).url, company.driver);
    let { cursor } = (await reader.get('/sync')).body;
    const receivedIds = new Set();
    const createdIds = new Set();

    async function pullPage() {
      const { body } = await reader.get(`/sync?since=${cursor}`);
      cursor = body.cursor;
      for (const { id } of body.records.jobs ?? []) receivedIds.add(id);
    }
    async function writeJobs() {
      for (let index = 0; index < JOBS_PER_WRITER; index++)
        createdIds.add((await createJob(allocator, company)).id);
    }
    async function pullUntilWritten() {
      while (createdIds.size < WRITER_COUNT * JOBS_PER_WRITER) await pullPage();
      await pullPage();
    }
    await Promise.all([pullUntilWritten(), ...Array.from({ length: WRITER_COUNT }, writeJobs)]);

    expect(receivedIds).toEqual(createdIds);
  },
);
