import { randomUUID } from 'node:crypto';
import { QueryClient } from '@tanstack/react-query';
import { isJobUnfinished } from '@/server/src/domain/jobs';
import { openUserStorage } from '@/services/storage/userStorage';
import { addSteps, buildFleetRecords, buildJob, buildPage } from '@/test/simulation/fleetRecords';
import { createFakeKeyValueStore } from '@/test/support/fakes/keyValueStore';
import { loadOutbox } from './outbox';
import { loadRecordCache } from './recordCache';
import { createRecordStorage } from './recordStorage';

const USER_ID = randomUUID();
const ANDROID_LIMIT_BYTES = 6 * 1024 * 1024;
const clock = { now: () => new Date() };

function loadCache(storage) {
  return loadRecordCache(createRecordStorage(storage, USER_ID), new QueryClient(), clock);
}

async function setUpCache(records) {
  const storage = createFakeKeyValueStore();
  const cache = await loadCache(storage);
  await cache.applyPage(buildPage(null, 1, records));
  return { storage, cache };
}

function listMissingIds(expectedRecords, recordsById) {
  return expectedRecords.map(({ id }) => id).filter((id) => !recordsById[id]);
}

describe('change sets that arrive out of order', () => {
  const plannedJob = buildJob();
  const startedJob = addSteps(plannedJob, 1);
  const getJob = (cache) => cache.getRecords().jobs[plannedJob.id];
  const buildResult = (sequenceNumber, job) => ({
    sequenceNumber,
    records: { jobs: [job] },
    removed: [],
  });

  test('an older page does not revert a write response', async () => {
    const unseenJob = { ...plannedJob, seenVersion: 0 };
    const { cache } = await setUpCache({ jobs: [unseenJob] });
    await cache.applyWriteResult(buildResult(3, plannedJob));
    await cache.applyPage(buildPage('cursor.1', 2, { jobs: [unseenJob] }));
    expect(getJob(cache)).toEqual(plannedJob);
  });

  test('an older working set does not revert a write response', async () => {
    const cache = await loadCache(createFakeKeyValueStore());
    await cache.applyWriteResult(buildResult(3, startedJob));
    expect(await cache.applyPage(buildPage(null, 2, { jobs: [plannedJob] }))).toBe(false);
    expect(getJob(cache)).toEqual(startedJob);
  });

  test('a page does not revert a write response that was read after it', async () => {
    const { cache } = await setUpCache({ jobs: [plannedJob] });
    await cache.applyWriteResult(buildResult(2, startedJob));
    await cache.applyPage(buildPage('cursor.1', 2, { jobs: [plannedJob] }));
    expect(getJob(cache)).toEqual(startedJob);
  });

  test.each([2, 4])(
    'write response %d does not revert a later read in page 3',
    async (sequenceNumber) => {
      const { cache } = await setUpCache({ jobs: [plannedJob] });
      await cache.applyPage(buildPage('cursor.1', 3, { jobs: [startedJob] }));
      await cache.applyWriteResult(buildResult(sequenceNumber, plannedJob));
      expect(getJob(cache)).toEqual(startedJob);
    },
  );

  test('a page behind the cursor needs no refetch, and one after a gap does', async () => {
    const { cache } = await setUpCache({});
    await cache.applyPage(buildPage('cursor.1', 3, {}));
    expect(await cache.applyPage(buildPage('cursor.1', 2, {}))).toBe(true);
    expect(await cache.applyPage(buildPage('cursor.4', 5, {}))).toBe(false);
    expect(cache.getCursor()).toBe('cursor.3');
  });

  test("a restored server's working set replaces newer jobs", async () => {
    const { cache } = await setUpCache({ jobs: [startedJob] });
    await cache.applyPage({
      ...buildPage('cursor.1', 0, { jobs: [plannedJob] }),
      isWorkingSet: true,
    });
    expect(getJob(cache)).toEqual(plannedJob);
  });
});

test.each([
  ['page', false],
  ['working set', true],
])(
  'a listener runs after a %s has stored its jobs, and before it removes any',
  async (_name, isWorkingSet) => {
    const [removedJob, addedJob] = [buildJob(), buildJob()];
    const { storage, cache } = await setUpCache({ jobs: [removedJob] });
    const listStoredJobs = () =>
      [removedJob, addedJob].filter(({ id }) =>
        storage.entries.has(`user.${USER_ID}.records.jobs.${id}`),
      );
    let observedJobs;
    cache.subscribe(() => (observedJobs = listStoredJobs()));

    const removed = isWorkingSet ? [] : [{ entityType: 'jobs', entityId: removedJob.id }];
    await cache.applyPage({
      ...buildPage('cursor.1', 2, { jobs: [addedJob] }),
      isWorkingSet,
      removed,
    });

    expect(observedJobs).toEqual([removedJob, addedJob]);
    expect(listStoredJobs()).toEqual([addedJob]);
  },
);

describe('the cursor after a restart', () => {
  test('resumes a complete cache', async () => {
    const { storage } = await setUpCache({ jobs: [buildJob()] });
    await (await loadCache(storage)).applyPage(buildPage('cursor.1', 2, {}));
    expect((await loadCache(storage)).getCursor()).toBe('cursor.2');
  });

  test('is null once a page could not be stored', async () => {
    const { storage, cache } = await setUpCache({});
    storage.isFull = true;
    await cache.applyPage(buildPage('cursor.1', 2, { jobs: [buildJob()] }));
    storage.isFull = false;
    await cache.applyPage(buildPage('cursor.2', 3, {}));
    expect((await loadCache(storage)).getCursor()).toBeNull();
  });

  test('is null when a page is applied after sign-out has cleared the cache', async () => {
    const { storage, cache } = await setUpCache({ jobs: [buildJob()] });
    await cache.clear();
    await cache.applyPage(buildPage('cursor.1', 2, {}));
    expect((await loadCache(storage)).getCursor()).toBeNull();
  });

  test('is null, and the run is kept, when storing a new working set is interrupted', async () => {
    const job = buildJob();
    const { storage, cache } = await setUpCache({ jobs: [job] });
    const { multiSet } = storage;
    storage.multiSet = async (pairs) => {
      if (pairs[0][0].includes('.records.')) throw new Error('Injected write failure');
      await multiSet(pairs);
    };
    await cache.applyPage({ ...buildPage('cursor.1', 2, { jobs: [job] }), isWorkingSet: true });

    const restartedCache = await loadCache(storage);
    expect(restartedCache.getCursor()).toBeNull();
    expect(restartedCache.isLoaded()).toBe(true);
    expect(restartedCache.getRecords().jobs).toEqual({ [job.id]: job });
  });
});

describe("an allocator's cache with 200 drivers, 2,000 jobs and 28 days of fatigue events", () => {
  const fleet = buildFleetRecords();
  const unfinishedJobs = fleet.jobs.filter(isJobUnfinished);

  function measureStoredBytes({ entries }) {
    return [...entries].reduce((total, [key, value]) => total + Buffer.byteLength(key + value), 0);
  }

  test("uses less than half of Android's storage limit, and is whole in memory", async () => {
    const { storage, cache } = await setUpCache(fleet);
    expect(measureStoredBytes(storage)).toBeLessThan(ANDROID_LIMIT_BYTES / 2);
    expect(Object.keys(cache.getRecords().jobs)).toHaveLength(2000);
  });

  test('leaves the outbox room for 500 edits', async () => {
    const { storage } = await setUpCache(fleet);
    const outboxArea = openUserStorage(storage, USER_ID, 'outbox');
    const outbox = await loadOutbox(outboxArea, clock);
    for (const { id: jobId } of unfinishedJobs.slice(0, 500)) {
      const plan = buildJob();
      await outbox.enqueue('jobEdit', { id: randomUUID(), jobId, basePlan: plan, plan });
    }
    expect(Object.keys(await outboxArea.readAll())).toHaveLength(500);
  });

  test('has every driver, open shift and unfinished job after an offline restart', async () => {
    const { storage } = await setUpCache(fleet);
    const { users, shifts, jobs } = (await loadCache(storage)).getRecords();
    expect(listMissingIds(fleet.users, users)).toHaveLength(0);
    expect(listMissingIds(fleet.shifts, shifts)).toHaveLength(0);
    expect(listMissingIds(unfinishedJobs, jobs)).toHaveLength(0);
  });

  test('evicts history for the jobs that later pages add', async () => {
    const { storage, cache } = await setUpCache(fleet);
    const newJobs = Array.from({ length: 300 }, () => buildJob());
    for (const [index, job] of newJobs.entries()) {
      await cache.applyPage(buildPage(cache.getCursor(), index + 2, { jobs: [job] }));
    }
    const { jobs } = (await loadCache(storage)).getRecords();
    expect(listMissingIds([...unfinishedJobs, ...newJobs], jobs)).toHaveLength(0);
    expect(measureStoredBytes(storage)).toBeLessThan(ANDROID_LIMIT_BYTES / 2);
  });

  test('is never resumed from a cursor, because the stored records are incomplete', async () => {
    const { storage, cache } = await setUpCache(fleet);
    await cache.applyPage(buildPage('cursor.1', 2, {}));
    const restartedCache = await loadCache(storage);
    expect(restartedCache.isLoaded()).toBe(true);
    expect(restartedCache.getCursor()).toBeNull();
  });

  test('is resumed again after a working set that fits', async () => {
    const { storage } = await setUpCache(fleet);
    await (await loadCache(storage)).applyPage(buildPage(null, 2, { users: fleet.users }));
    const restartedCache = await loadCache(storage);
    expect(restartedCache.getCursor()).toBe('cursor.2');
    expect(restartedCache.getRecords().jobs).toEqual({});
  });
});
