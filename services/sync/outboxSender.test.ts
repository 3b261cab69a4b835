import { once } from 'node:events';
import { createServer } from 'node:http';
import { createJob, getJob } from '@/server/test/support/apiActions';
import { addCleanup } from '@/test/support/cleanups';
import {
  buildErrorResponse,
  dropRequest,
  expireAccessToken,
  installFakeTimers,
  loseResponse,
  passRequest,
} from '@/test/support/networkFaults';
import { buildPodCaptures, queuePod, queueStep } from '@/test/support/sessionActions';
import { setUpJob } from '@/test/support/testCompany';
import {
  getOutboxItems,
  getRecords,
  startSignedInRuntime,
  waitUntilSynced,
} from '@/test/support/testRuntime';
import { waitUntil } from '@/test/support/waitUntil';

const FIRST_RETRY_DEADLINE_MS = 6250;

async function setUpDriver(options) {
  const context = await setUpJob(options);
  const otherJob = await createJob(context.allocator, context.company);
  return { ...context, otherJob, ...(await startSignedInRuntime(context.company.driver)) };
}

async function getStepKinds(allocator, job) {
  return (await getJob(allocator, job)).steps.map(({ kind }) => kind);
}

function waitForFirstFailure(session) {
  return waitUntil(() => getOutboxItems(session)[0].attempts > 0);
}

async function startUnresponsiveServer() {
  const server = createServer().listen(0, '127.0.0.1');
  addCleanup(() => server.close());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

test('stores each item once, in order, after a lost response and an expired token', async () => {
  const { session, device, allocator, job } = await setUpDriver();
  device.network.intercept = loseResponse;
  for (const kind of ['start', 'arrive_pickup', 'load']) await queueStep(session, job.id, kind);
  await waitForFirstFailure(session);

  device.network.intercept = await expireAccessToken(device);
  await session.syncNow();

  expect(await getStepKinds(allocator, job)).toEqual(['start', 'arrive_pickup', 'load']);
  expect(getOutboxItems(session)).toEqual([]);
});

describe('a step that gets 422', () => {
  async function refuseFirstStep() {
    const context = await setUpDriver();
    const { session, device, job, otherJob } = context;
    const captures = await buildPodCaptures(session);
    device.network.intercept = (config, send) =>
      config.url.endsWith(captures.stepId)
        ? buildErrorResponse(config, 422, 'step_incomplete')
        : send();
    await queueStep(session, job.id, 'start', captures);
    await queueStep(session, job.id, 'arrive_pickup');
    await queueStep(session, otherJob.id, 'start');
    await session.syncNow();
    return context;
  }

  test('is marked failed and holds back the next step of its job', async () => {
    const { session } = await refuseFirstStep();
    expect(getOutboxItems(session)).toMatchObject([
      { failure: { code: 'step_incomplete' } },
      { failure: null, attempts: 0 },
    ]);
  });

  test('keeps its files', async () => {
    const { device, session } = await refuseFirstStep();
    expect(
      await device.services.documentFiles.listFileNames(`${session.userId}/media`),
    ).toHaveLength(2);
  });

  test('does not hold back another job', async () => {
    const { allocator, otherJob } = await refuseFirstStep();
    expect(await getStepKinds(allocator, otherJob)).toEqual(['start']);
  });
});

test('sends other jobs only after an item has had five 5xx responses', async () => {
  const { session, device, job, otherJob } = await setUpDriver();
  device.network.intercept = (config, send) =>
    config.url.includes(job.id) ? buildErrorResponse(config, 500, 'internal_error') : send();
  await queueStep(session, job.id, 'start');
  await queueStep(session, otherJob.id, 'start');

  for (let attempt = 0; attempt < 5; attempt++) await session.syncNow();

  const stepRequests = device.network.requests.filter((request) => request.includes('/steps/'));
  expect(stepRequests.findIndex((request) => request.includes(otherJob.id))).toBe(5);
});

test('times out a hanging request and retries with no network event', async () => {
  const { session, device, allocator, job } = await setUpDriver();
  const baseURL = await startUnresponsiveServer();
  installFakeTimers();
  // The client's own timeout applies, scaled down; without one the request would hang for good.
  device.network.intercept = (config, send) => send({ baseURL, timeout: config.timeout / 100 });
  await queueStep(session, job.id, 'start');
  await waitUntil(() => {
    jest.advanceTimersByTime(20);
    return getOutboxItems(session)[0].attempts > 0;
  });

  device.network.intercept = passRequest;
  jest.advanceTimersByTime(FIRST_RETRY_DEADLINE_MS);
  await waitUntilSynced(session);

  expect(await getStepKinds(allocator, job)).toEqual(['start']);
});

test('drains and reports the server reachable while the system never reports a reconnect', async () => {
  const { session, device, job } = await setUpDriver();
  installFakeTimers();
  device.network.intercept = dropRequest;
  await queueStep(session, job.id, 'start');
  await waitUntil(() => !session.syncStatusStore.getState().isServerReachable);

  device.network.intercept = passRequest;
  jest.advanceTimersByTime(FIRST_RETRY_DEADLINE_MS);
  await waitUntilSynced(session);

  expect(session.syncStatusStore.getState().isServerReachable).toBe(true);
});

test.each([200, 403])('keeps an item pending when a captive portal answers %d', async (status) => {
  const { session, device, job } = await setUpDriver();
  device.network.intercept = (config) => ({
    config,
    status,
    headers: { 'content-type': 'text/html' },
    data: '<html></html>',
  });
  await queueStep(session, job.id, 'start');
  await waitForFirstFailure(session);
  expect(getOutboxItems(session)).toMatchObject([{ entity: 'jobStep', failure: null }]);
});

test('uploads queued photos after the system purges the cache directory', async () => {
  const { session, device, job } = await setUpDriver({ lastStepKind: 'arrive_drop' });
  device.setOffline(true);
  await queuePod(session, job.id);
  for (const uri of device.disk.keys())
    if (uri.startsWith('file:///cache')) device.disk.delete(uri);

  device.setOffline(false);
  await waitUntilSynced(session);

  expect(getRecords(session).jobs[job.id].status).toBe('completed');
});
