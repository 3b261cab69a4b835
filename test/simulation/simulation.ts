import { JOB_STATUSES } from '@/server/src/domain/jobs';
import { createJob, startShift } from '@/server/test/support/apiActions';
import { requireSuccess } from '@/server/test/support/apiClient';
import { setUpCompany, signInThroughApi } from '@/test/support/testCompany';
import { createTestDevice } from '@/test/support/testDevice';
import { getRecords } from '@/test/support/testRuntime';
import { waitUntil } from '@/test/support/waitUntil';
import { createAppProcess } from './appProcess';
import { installFaultyNetwork } from './faultyNetwork';

/** Returns a function that appends to `regressions` each job whose status is before its last one. */
function createStatusMonitor(source, regressions) {
  const statusesByJobId = new Map();
  return (jobs) => {
    for (const { id, status } of Object.values(jobs)) {
      const previousStatus = statusesByJobId.get(id);
      if (JOB_STATUSES.indexOf(status) < JOB_STATUSES.indexOf(previousStatus)) {
        regressions.push({ source, jobId: id, previousStatus, status });
      }
      statusesByJobId.set(id, status);
    }
  };
}

function attachSession(client) {
  const { session } = client.appProcess.sessions.store.getState();
  // A refused cancellation correctly reverts on the allocator's screen, so their cache is monitored.
  const getJobs = () =>
    client.name === 'allocator' ? session.recordCache.getRecords().jobs : getRecords(session).jobs;
  client.session = session;
  client.observeJobs(getJobs());
  session.recordsStore.subscribe(() => client.observeJobs(getJobs()));
}

async function startClient(name, api, faultNames, regressions) {
  const device = createTestDevice();
  const observeJobs = createStatusMonitor(name, regressions);
  const client = { name, api, device, observeJobs, appProcess: createAppProcess(device) };
  await client.appProcess.sessions.begin(api);
  attachSession(client);
  await waitUntil(() => client.session.syncStatusStore.getState().isLive);
  client.network = installFaultyNetwork(device, faultNames);
  return client;
}

/** Starts the app again on a client whose process has been killed. */
export async function relaunchClient(client) {
  client.appProcess = createAppProcess(client.device);
  await client.appProcess.sessions.restore();
  attachSession(client);
}

function createServerMonitor(allocator, regressions) {
  const observeJobs = createStatusMonitor('server', regressions);
  let cursor = '';
  return async () => {
    const page = requireSuccess(await allocator.get(`/sync?since=${cursor}`));
    cursor = page.cursor;
    observeJobs(page.records.jobs ?? []);
  };
}

/** Creates a company with an allocator and two drivers, each on shift with two jobs. */
export async function startSimulation(faultNamesByClient) {
  const { company, allocator, driver } = await setUpCompany();
  const otherDriver = await signInThroughApi(company.otherDriver);
  await startShift(driver, company);
  await startShift(otherDriver, company, { vehicle: company.otherVehicle });
  const jobIds = [];
  for (const { user } of [driver, otherDriver, driver, otherDriver]) {
    jobIds.push((await createJob(allocator, company, { driverId: user.id })).id);
  }

  const regressions = [];
  const clients = await Promise.all(
    Object.entries({ allocator, driver, otherDriver }).map(([name, api]) =>
      startClient(name, api, faultNamesByClient[name], regressions),
    ),
  );
  return {
    company,
    clients,
    regressions,
    observeServer: createServerMonitor(allocator, regressions),
    /** What the users have queued, in order. */
    queued: { jobIds, captureIds: [], mediaUrls: [], edits: [] },
    refusedItems: [],
  };
}

export function stopSimulation({ clients }) {
  for (const { appProcess, device } of clients) {
    appProcess.kill();
    for (const socket of device.network.sockets) socket.terminate();
  }
}
