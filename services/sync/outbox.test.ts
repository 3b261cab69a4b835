import { getJob, PNG_BASE64 } from '@/server/test/support/apiActions';
import { buildPodCaptures, queuePod, queueStep } from '@/test/support/sessionActions';
import { setUpJob, signInThroughApi } from '@/test/support/testCompany';
import {
  getOutboxItems,
  restartRuntime,
  startSignedInRuntime,
  waitUntilSynced,
} from '@/test/support/testRuntime';
import { waitUntil } from '@/test/support/waitUntil';

/** The outbox write, two uploads, the step, the cache write, the outbox removal and two file moves. */
const POD_EFFECT_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

async function setUpDriverAtDrop() {
  const context = await setUpJob({
    plan: { requires: { pod: true } },
    lastStepKind: 'arrive_drop',
  });
  return { ...context, ...(await startSignedInRuntime(context.company.driver)) };
}

/** Lets `effectCount` writes and requests take effect. The last and all later ones never return. */
function crashAfterEffects({ services, network }, effectCount) {
  const crash = { hasHappened: false };
  let startedCount = 0;
  const effects = [
    [services.storage, 'multiSet'],
    [services.storage, 'multiRemove'],
    [services.cacheFiles, 'copyFromUri'],
    [services.documentFiles, 'deleteFile'],
    [network, 'intercept'],
  ];
  const spies = effects.map(([target, method]) => {
    const runEffect = target[method];
    return jest.spyOn(target, method).mockImplementation(async (...args) => {
      const effectNumber = ++startedCount;
      if (effectNumber < effectCount) return runEffect(...args);
      if (effectNumber === effectCount) {
        await runEffect(...args);
        crash.hasHappened = true;
      }
      return new Promise(() => undefined);
    });
  });
  return waitUntil(() => crash.hasHappened).then(() => spies.forEach((spy) => spy.mockRestore()));
}

test.each(POD_EFFECT_NUMBERS)(
  'stores one proof when the process dies after effect %d of a POD',
  async (effectCount) => {
    const started = await setUpDriverAtDrop();
    const captures = await buildPodCaptures(started.session);
    const crashed = crashAfterEffects(started.device, effectCount);
    void queueStep(started.session, started.job.id, 'complete', captures);
    await crashed;

    await waitUntilSynced((await restartRuntime(started)).session);

    const { steps } = await getJob(started.allocator, started.job);
    expect(steps.flatMap(({ proofs }) => proofs)).toHaveLength(1);
  },
);

describe('with 100 signed PODs queued', () => {
  async function queuePods() {
    const started = await setUpDriverAtDrop();
    started.device.setOffline(true);
    for (let index = 0; index < 100; index++) await queuePod(started.session, started.job.id);
    return started;
  }

  test('loads all of them, in order, after a restart', async () => {
    const started = await queuePods();
    const { session } = await restartRuntime(started);
    expect(getOutboxItems(session).map(({ queueIndex }) => queueIndex)).toEqual(
      Array.from({ length: 100 }, (_, index) => index + 1),
    );
  });

  test('keeps image data out of key-value storage', async () => {
    const { device } = await queuePods();
    expect([...device.services.storage.entries.values()].join()).not.toContain(PNG_BASE64);
  });
});

test("uploads a user's unsynced records at their next sign-in", async () => {
  const { runtime, session, device, company, allocator, job } = await setUpDriverAtDrop();
  device.setOffline(true);
  await queuePod(session, job.id);
  await runtime.sessions.signOut();
  device.setOffline(false);

  await runtime.sessions.begin(await signInThroughApi(company.driver));
  await waitUntilSynced(runtime.sessions.store.getState().session);

  expect((await getJob(allocator, job)).status).toBe('completed');
});
