import { MS_PER_MINUTE } from '@/server/src/domain/time';
import { deliverLocations } from '@/test/support/fakes/locationSystem';
import { queuePod } from '@/test/support/sessionActions';
import { signInThroughApi } from '@/test/support/testCompany';
import { getOutboxItems, startRuntime } from '@/test/support/testRuntime';
import { killProcess, ROAD_POSITION, startTrackedJob } from '@/test/support/trackedDevice';
import { waitUntil } from '@/test/support/waitUntil';

const HOUR_MS = 60 * MS_PER_MINUTE;

/** Returns an array that collects the position batches which the server accepts. */
function recordSentBatches(device) {
  const batches = [];
  device.network.intercept = async (config, send) => {
    const response = await send();
    if (config.url === '/positions' && response.status === 204)
      batches.push(JSON.parse(config.data).positions);
    return response;
  };
  return batches;
}

function listBatchKeys(device) {
  return [...device.services.storage.entries.keys()].filter((key) => key.includes('.positions.'));
}

test('sends one position per 30 s when fixes arrive every second', async () => {
  const { device } = await startTrackedJob();
  const batches = recordSentBatches(device);
  await device.reportPosition(ROAD_POSITION, 3 * MS_PER_MINUTE, 1000);

  const [newestMs, ...olderMs] = batches.flat().map(({ at }) => Date.parse(at));
  const agesInSeconds = olderMs.slice(0, 4).map((timeMs) => (newestMs - timeMs) / 1000);
  expect(agesInSeconds).toEqual([30, 60, 90, 120]);
});

test('sends a POD and the newest position before eight hours of buffered positions', async () => {
  const { device, session, job } = await startTrackedJob({ lastStepKind: 'arrive_drop' });
  device.setOffline(true);
  await device.reportPosition(ROAD_POSITION, 8 * HOUR_MS);
  await queuePod(session, job.id);
  expect(getOutboxItems(session)).toHaveLength(1);

  const batches = recordSentBatches(device);
  device.setOffline(false);
  await waitUntil(() => listBatchKeys(device).length === 0);

  const { requests } = device.network;
  const requestsBeforePod = requests.slice(
    0,
    requests.findIndex((request) => request.includes('/steps/')),
  );
  expect(
    requestsBeforePod.filter((request) => request === 'POST /positions').length,
  ).toBeLessThanOrEqual(1);
  expect(batches[0][0].at).toBe(session.tracker.getRecentFix().timestamp);
  expect(batches.flat()).toHaveLength(960);
});

test('keeps the newest 24 hourly batches', async () => {
  const { device, session } = await startTrackedJob();
  device.setOffline(true);
  await device.reportPosition(ROAD_POSITION, 30 * HOUR_MS, HOUR_MS);
  expect(listBatchKeys(device)).toHaveLength(24);
  expect(device.services.storage.entries.get(listBatchKeys(device).at(-1))).toContain(
    session.tracker.getRecentFix().timestamp,
  );
});

test('sends the buffered positions after a restart', async () => {
  const started = await startTrackedJob();
  const { device, allocator } = started;
  device.setOffline(true);
  await device.reportPosition(ROAD_POSITION, MS_PER_MINUTE);
  await killProcess(started);

  device.setOffline(false);
  await startRuntime(device);
  await waitUntil(() => listBatchKeys(device).length === 0);
  expect((await allocator.get('/positions')).body).toMatchObject([ROAD_POSITION]);
});

test("does not send one driver's positions as the next user's", async () => {
  const { device, runtime, company } = await startTrackedJob();
  device.setOffline(true);
  await device.reportPosition(ROAD_POSITION, MS_PER_MINUTE);
  await runtime.sessions.begin(await signInThroughApi(company.otherDriver));

  device.setOffline(false);
  await waitUntil(
    () => runtime.sessions.store.getState().session.syncStatusStore.getState().isLive,
  );
  expect(device.network.requests).not.toContain('POST /positions');
});

test('shows the correct position that follows a fix dated next year', async () => {
  const { device, allocator } = await startTrackedJob();
  const timestamp = Date.now() + 365 * 24 * HOUR_MS;
  await deliverLocations([{ coords: { latitude: -10, longitude: 140, accuracy: 5 }, timestamp }]);
  await device.reportPosition(ROAD_POSITION, 30_000);
  expect((await allocator.get('/positions')).body).toMatchObject([ROAD_POSITION]);
});

test("resumes sending positions after the phone's clock is set back", async () => {
  const { device, allocator, company } = await startTrackedJob();
  await device.reportPosition(company.destination, 2 * HOUR_MS, 2 * HOUR_MS);
  device.advanceClock(-2 * HOUR_MS);
  await device.reportPosition(ROAD_POSITION, 30_000);
  expect((await allocator.get('/positions')).body).toMatchObject([ROAD_POSITION]);
});
