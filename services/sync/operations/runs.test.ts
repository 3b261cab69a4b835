import { randomUUID } from 'node:crypto';
import { JOB_STEP_KINDS } from '@/server/src/domain/jobSteps';
import { buildQuantities, editJob, getJob, getWorkingSet } from '@/server/test/support/apiActions';
import { requireSuccess } from '@/server/test/support/apiClient';
import { cancelJob, reassignJobs } from '@/server/test/support/runActions';
import { dropRequest, installFakeTimers } from '@/test/support/networkFaults';
import { getSessionJobNumbers } from '@/test/support/runScreens';
import { buildPodCaptures, queueStep } from '@/test/support/sessionActions';
import { setUpJob, signInThroughApi } from '@/test/support/testCompany';
import { createTestDevice } from '@/test/support/testDevice';
import { startRuntime, startSignedInRuntime, waitUntilSynced } from '@/test/support/testRuntime';
import { waitUntil } from '@/test/support/waitUntil';

const POLL_INTERVAL_MS = 15_000;

const CHANGES = {
  edited: ({ allocator, job }) =>
    editJob(allocator, job, {
      loadLines: [{ id: randomUUID(), product: 'Sand', plannedQty: 12, unit: 't' }],
    }),
  reassigned: ({ allocator, job, company }) =>
    reassignJobs(allocator, [job], company.otherDriver.id),
  cancelled: ({ allocator, job }) => cancelJob(allocator, job),
};

describe.each(['cancelled', 'reassigned'])(
  "a %s job leaves the previous driver's run",
  (change) => {
    test('by socket only', async () => {
      const fixtures = await setUpJob();
      const { device, session } = await startSignedInRuntime(fixtures.company.driver);
      expect(getSessionJobNumbers(session)).toEqual([1001]);
      device.network.intercept = dropRequest;

      requireSuccess(await CHANGES[change](fixtures));

      await expect(waitUntil(() => getSessionJobNumbers(session).length === 0)).resolves.toBe(true);
    });

    test('by polling only', async () => {
      const fixtures = await setUpJob();
      const signIn = await signInThroughApi(fixtures.company.driver);
      const device = createTestDevice();
      device.network.openSocket = jest.fn(() => ({ readyState: 0, OPEN: 1, close: jest.fn() }));
      installFakeTimers();
      const { runtime } = await startRuntime(device);
      await runtime.sessions.begin(signIn);
      const { session } = runtime.sessions.store.getState();
      await waitUntil(() => device.network.openSocket.mock.calls.length > 0);

      requireSuccess(await CHANGES[change](fixtures));
      expect(getSessionJobNumbers(session)).toEqual([1001]);
      jest.advanceTimersByTime(POLL_INTERVAL_MS);

      await waitUntil(() => getSessionJobNumbers(session).length === 0);
      expect(session.syncStatusStore.getState().isLive).toBe(false);
    });
  },
);

test.each([
  ['edited', { status: 'completed', loadLines: [{ product: 'Sand' }] }],
  ['reassigned', { status: 'completed' }],
  ['cancelled', { status: 'cancelled' }],
])(
  'a job %s while its driver completes it offline keeps every capture',
  async (change, expectedJob) => {
    const fixtures = await setUpJob({ plan: { requires: { quantities: true, pod: true } } });
    const { company, allocator, job } = fixtures;
    const { device, session } = await startSignedInRuntime(company.driver);
    device.setOffline(true);
    const captures = {
      load: { quantities: buildQuantities(job, 20) },
      complete: { ...(await buildPodCaptures(session)), quantities: buildQuantities(job, 19.9) },
    };

    requireSuccess(await CHANGES[change](fixtures));
    for (const kind of JOB_STEP_KINDS) await queueStep(session, job.id, kind, captures[kind]);
    device.setOffline(false);
    await waitUntilSynced(session);

    const storedJob = await getJob(allocator, job);
    expect(storedJob).toMatchObject(expectedJob);
    expect(storedJob.steps).toMatchObject(
      JOB_STEP_KINDS.map((kind) => ({
        kind,
        driverId: company.driver.id,
        quantities: captures[kind]?.quantities ?? [],
        proofs: captures[kind]?.proofs ?? [],
      })),
    );
    expect(storedJob.waitEvents).toHaveLength(2);
    const [{ photoUrls, signatureUrl }] = captures.complete.proofs;
    for (const url of [...photoUrls, signatureUrl])
      expect((await allocator.get(url)).status).toBe(200);
    const { alerts } = await getWorkingSet(allocator);
    expect(alerts.map(({ kind }) => kind)).toEqual(['sync_conflict']);
  },
);
