import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { matchRecord } from '../src/db/companyRecords.ts';
import { corrections, jobs } from '../src/db/schema/index.ts';
import { JOB_STATUS_FILTERS, matchesJobSearch } from '../src/domain/jobSearch.ts';
import {
  advanceJob,
  buildJobPlan,
  buildProof,
  createJob,
  getJob,
  getWorkingSet,
} from './support/apiActions.ts';
import { requireSuccess, signInClient } from './support/apiClient.ts';
import { test as baseTest } from './support/fixtures.ts';

const MARCH = { from: '2025-03-01', to: '2025-03-31' };
const APRIL = { from: '2025-04-01', to: '2025-04-30' };
const serviceDate = '2025-03-10';

const test = baseTest.extend({
  /** J-1001, loaded in March with docket NQ48213, beside a job that matches no query. */
  loadedJob: async ({ allocator, driver, company, shift }, provide) => {
    const job = await createJob(allocator, company, { serviceDate, customer: "O'Hara 100% Civil" });
    await createJob(allocator, company, { serviceDate, customer: 'Zed', driverId: null });
    const load = { proofs: [await buildProof(driver, 'docket')] };
    await advanceJob(driver, job, shift, 'load', { load });
    await provide(await getJob(allocator, job));
  },
});

function requestPage(client, params) {
  return client.get(`/jobs?${new URLSearchParams(params)}`);
}

async function findJobNumbers(client, params) {
  return requireSuccess(await requestPage(client, params)).jobs.map((job) => job.jobNumber);
}

describe('GET /jobs', () => {
  test.for([
    ['J-1001', APRIL, true],
    ['1001', APRIL, true],
    ['nq-482 13', APRIL, true],
    ['48213', APRIL, true],
    ['RS48213', MARCH, false],
    ["o'hara", MARCH, true],
    ["o'hara", APRIL, false],
    ['%', MARCH, true],
    ['_', MARCH, false],
    ['xq 41', MARCH, true],
    ['XN08RG', MARCH, false],
    ['driver one', MARCH, true],
    ['99999999999999999999', MARCH, false],
  ])(
    'query %s in %o matches on the server and the phone: %s',
    async ([query, range, isMatch], { allocator, loadedJob }) => {
      const search = { ...range, query };
      expect(await findJobNumbers(allocator, search)).toEqual(isMatch ? [1001] : []);
      expect(matchesJobSearch(loadedJob, ['Driver One', 'XQ41TR'], search)).toBe(isMatch);
    },
  );

  test('finds a corrected docket number', async ({ server, allocator, company, loadedJob }) => {
    await server.db.insert(corrections).values({
      companyId: company.id,
      id: randomUUID(),
      jobId: loadedJob.id,
      stop: 'pickup',
      docketNo: 'NQ48231',
      reason: 'Digits swapped',
      authorId: company.allocator.id,
      createdAt: new Date().toISOString(),
    });
    expect(await findJobNumbers(allocator, { ...APRIL, query: 'nq48231' })).toEqual([1001]);
  });

  test('filters by status as the phone does', async ({ server, allocator, company, loadedJob }) => {
    for (const state of [
      {},
      { status: 'completed' },
      { status: 'cancelled' },
      { status: 'loaded', withdrawnAt: loadedJob.updatedAt },
      { status: 'loaded', driverId: null },
    ]) {
      const { id } = await createJob(allocator, company, { serviceDate });
      await server.db
        .update(jobs)
        .set({ serviceDate, ...state })
        .where(matchRecord(jobs, company.id, id));
    }
    const expectedNumbers = {
      unassigned: [1002, 1007],
      planned: [1002, 1003],
      in_progress: [1001, 1007],
      completed: [1004],
      cancelled: [1005, 1006],
    };
    const syncedJobs = (await getWorkingSet(allocator)).jobs;
    for (const status of JOB_STATUS_FILTERS) {
      const search = { ...MARCH, query: '', status };
      const localMatches = syncedJobs.filter((job) => matchesJobSearch(job, [], search));
      expect((await findJobNumbers(allocator, search)).sort()).toEqual(expectedNumbers[status]);
      expect(localMatches.map((job) => job.jobNumber).sort()).toEqual(expectedNumbers[status]);
    }
  });

  test('returns each job once when one is added between pages', async ({ allocator, company }) => {
    const jobIds = Array.from({ length: 40 }, () => randomUUID());
    const plan = buildJobPlan(company, { serviceDate, customer: 'Driver Training Co' });
    await allocator.put(`/job-batches/${randomUUID()}`, { jobIds, plan, copiedFromJobId: null });
    const search = { ...MARCH, query: 'driver' };

    const firstPage = (await requestPage(allocator, search)).body;
    await createJob(allocator, company, { serviceDate });
    const lastPage = (await requestPage(allocator, { ...search, cursor: firstPage.nextCursor }))
      .body;

    expect([...firstPage.jobs, ...lastPage.jobs].map(({ id }) => id)).toEqual(jobIds.reverse());
    expect(lastPage.nextCursor).toBeNull();
  });

  test("leaves out other companies' jobs", async ({ server, otherCompany, loadedJob }) => {
    const outsider = await signInClient(server.url, otherCompany.allocator);
    for (const query of ['', String(loadedJob.jobNumber), 'NQ48213', 'XQ41TR']) {
      expect(await findJobNumbers(outsider, { ...MARCH, query })).toEqual([]);
    }
  });

  test.for([{ from: 'March' }, { cursor: 'next' }, { cursor: '2025-99-99_1' }, { status: 'lost' }])(
    'returns 400 for %o',
    async (params, { allocator }) => {
      expect((await requestPage(allocator, { ...MARCH, ...params })).status).toBe(400);
    },
  );

  test('returns 403 to a driver', async ({ driver }) => {
    expect((await requestPage(driver, MARCH)).status).toBe(403);
  });
});

describe('GET /job-suggestions', () => {
  test('lists each value once, latest first', async ({ allocator, loadedJob }) => {
    expect((await allocator.get('/job-suggestions')).body).toEqual({
      customers: ['Zed', loadedJob.customer],
      products: ['Road base'],
    });
  });

  test("uses only a driver's own jobs", async ({ driver, loadedJob }) => {
    expect((await driver.get('/job-suggestions')).body.customers).toEqual([loadedJob.customer]);
  });
});
