import { HEARTBEAT_TIMEOUT_MS } from '@/server/src/domain/sync';
import { editJob } from '@/server/test/support/apiActions';
import { installFakeTimers, respondWithServerError } from '@/test/support/networkFaults';
import { queueStep } from '@/test/support/sessionActions';
import { setUpCompany, setUpJob } from '@/test/support/testCompany';
import { createTestDevice } from '@/test/support/testDevice';
import { getRecords, startSignedInRuntime, waitUntilSynced } from '@/test/support/testRuntime';
import { waitUntil } from '@/test/support/waitUntil';

async function setUpDriver() {
  const context = await setUpJob();
  installFakeTimers();
  return { ...context, ...(await startSignedInRuntime(context.company.driver)) };
}

/** Stops the socket from reading, so that it is dead without being closed. */
async function timeOutSocket({ device, session }) {
  const { lastSyncedAt } = session.syncStatusStore.getState();
  device.network.sockets[0].pause();
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS);
  device.network.sockets[0].resume();
  await waitUntil(() => session.syncStatusStore.getState().lastSyncedAt !== lastSyncedAt);
}

function waitForNotes({ session, job }) {
  return waitUntil(() => getRecords(session).jobs[job.id].notes);
}

test('receives an edit through the socket without a request', async () => {
  const context = await setUpDriver();
  await editJob(context.allocator, context.job, { notes: 'Gate 2' });
  await waitForNotes(context);
  expect(context.device.network.requests).toEqual(['GET /sync']);
});

test('reconnects after the heartbeat of a dead socket times out', async () => {
  const context = await setUpDriver();
  await timeOutSocket(context);
  jest.advanceTimersByTime(6250);
  await waitUntil(() => context.session.syncStatusStore.getState().isLive);
  expect(context.device.network.sockets).toHaveLength(2);
});

test('polls every 15 s while the socket is down', async () => {
  const context = await setUpDriver();
  context.device.network.openSocket = () => ({ readyState: 0, OPEN: 1, close: () => undefined });
  await timeOutSocket(context);
  await context.session.syncNow();

  await editJob(context.allocator, context.job, { notes: 'Gate 2' });
  jest.advanceTimersByTime(15_000);

  expect(await waitForNotes(context)).toBe('Gate 2');
});

test("keeps the driver's offline step together with the allocator's edit", async () => {
  const context = await setUpDriver();
  const { session, device, allocator, job } = context;
  device.setOffline(true);
  await queueStep(session, job.id, 'start');
  await editJob(allocator, job, { notes: 'Gate 2' });

  device.setOffline(false);
  await waitUntilSynced(session);

  expect(getRecords(session).jobs[job.id]).toMatchObject({
    notes: 'Gate 2',
    status: 'enroute_pickup',
  });
});

test('pulls once and connects when only the positions request fails', async () => {
  const { company } = await setUpCompany();
  const device = createTestDevice();
  device.network.intercept = (config, send) =>
    config.url === '/positions' ? respondWithServerError(config) : send();

  await startSignedInRuntime(company.allocator, device);

  expect(device.network.requests).toEqual(['GET /sync', 'GET /positions']);
});
