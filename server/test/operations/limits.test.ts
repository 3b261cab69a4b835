import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildChecklist, buildJobPlan, uploadMedia } from '../support/apiActions.ts';
import { test } from '../support/fixtures.ts';
import { connectLive } from '../support/liveClient.ts';

const MB = 1024 * 1024;

function buildRefusal(status, limit) {
  return { status, body: { message: expect.stringContaining(String(limit)) } };
}

test('refuses a JSON body above 1 MB', async ({ anonymous }) => {
  expect(await anonymous.post('/auth/login', { email: 'a'.repeat(MB) })).toMatchObject(
    buildRefusal(413, MB),
  );
});

test('refuses a chunked JSON body above 1 MB', async ({ server }) => {
  const body = new Blob(['a'.repeat(MB + 1)]).stream();
  expect(
    (await fetch(`${server.url}/auth/login`, { method: 'POST', body, duplex: 'half' })).status,
  ).toBe(413);
});

test.for([
  ['photo', 10],
  ['document', 25],
])('refuses a %s above %d MB', async ([purpose, limitMb], { allocator }) => {
  expect(await uploadMedia(allocator, Buffer.alloc(limitMb * MB + 1), { purpose })).toMatchObject(
    buildRefusal(413, limitMb * MB),
  );
});

test('refuses a job with 51 load lines', async ({ allocator, company }) => {
  const loadLines = Array.from({ length: 51 }, () => buildJobPlan(company).loadLines[0]);
  const body = {
    mutationId: randomUUID(),
    baseVersion: 0,
    plan: buildJobPlan(company, { loadLines }),
  };
  expect(await allocator.put(`/jobs/${randomUUID()}`, body)).toMatchObject(buildRefusal(400, 50));
});

test('refuses a checklist with 101 items', async ({ driver, company }) => {
  const { prestartTemplate, vehicle } = company;
  const prestart = buildChecklist({
    ...prestartTemplate,
    items: Array(101).fill(prestartTemplate.items[0]),
  });
  expect(
    await driver.put(`/shifts/${randomUUID()}`, { vehicleId: vehicle.id, prestart }),
  ).toMatchObject(buildRefusal(400, 100));
});

test('refuses 501 positions', async ({ driver }) => {
  const positions = Array(501).fill({ lat: -33, lng: 151, at: new Date().toISOString() });
  expect(await driver.post('/positions', { positions })).toMatchObject(buildRefusal(400, 500));
});

test('closes a socket with code 1009 after a frame above 4 KB', async ({ server, driver }) => {
  const live = await connectLive(server.url, driver);
  live.send({ type: 'resume', cursor: 'a'.repeat(4096) });
  expect((await live.closed).code).toBe(1009);
});
