import { expect, onTestFinished } from 'vitest';
import { signInClient } from './support/apiClient.ts';
import { test } from './support/fixtures.ts';
import { connectLive } from './support/liveClient.ts';
import { startTestServer } from './support/testServer.ts';

function buildPosition(lat, minutesFromNow = 0) {
  return { lat, lng: 151, at: new Date(Date.now() + minutesFromNow * 60_000).toISOString() };
}

test('shows the correct position that follows one dated next year', async ({
  driver,
  allocator,
}) => {
  await driver.post('/positions', { positions: [buildPosition(-10, 365 * 24 * 60)] });
  await driver.post('/positions', { positions: [buildPosition(-33)] });
  expect((await allocator.get('/positions')).body).toMatchObject([{ lat: -33 }]);
});

test('keeps the newest position when an older batch arrives late', async ({
  driver,
  allocator,
}) => {
  await driver.post('/positions', { positions: [buildPosition(-33)] });
  await driver.post('/positions', {
    positions: [buildPosition(-31, -20), buildPosition(-32, -10)],
  });
  expect((await allocator.get('/positions')).body).toMatchObject([{ lat: -33 }]);
});

test('accepts a replayed batch', async ({ driver }) => {
  const batch = { positions: [buildPosition(-33)] };
  await driver.post('/positions', batch);
  expect((await driver.post('/positions', batch)).status).toBe(204);
});

test("pushes a new position to an allocator's socket", async ({ server, driver, allocator }) => {
  const live = await connectLive(server.url, allocator);
  await driver.post('/positions', { positions: [buildPosition(-33)] });
  expect((await live.waitForMessage('positions')).positions).toMatchObject([
    { driverId: driver.user.id, lat: -33 },
  ]);
});

test("stores one driver's position while another sends one dated year 0", async ({
  driver,
  otherDriver,
  allocator,
}) => {
  await Promise.all([
    otherDriver.post('/positions', {
      positions: [{ lat: -10, lng: 151, at: '0000-01-01T00:00:00Z' }],
    }),
    driver.post('/positions', { positions: [buildPosition(-33)] }),
  ]);
  expect((await allocator.get('/positions')).body).toMatchObject([{ lat: -33 }]);
});

test('accepts concurrent retries that reach the database in opposite order', async ({
  server,
  company,
}) => {
  const otherServer = await startTestServer(server.config.DATABASE_URL);
  onTestFinished(otherServer.close);
  const clients = await Promise.all(
    [server, otherServer].map(({ url }) => signInClient(url, company.driver)),
  );
  for (let round = 1; round <= 20; round++) {
    const positions = Array.from({ length: 500 }, (_, index) =>
      buildPosition(-33, -round * 500 - index),
    );
    const responses = await Promise.all([
      clients[0].post('/positions', { positions }),
      clients[1].post('/positions', { positions: positions.toReversed() }),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  }
});
