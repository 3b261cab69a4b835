import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { advanceJob, buildQuantities, createJob, editJob, getJob } from './support/apiActions.ts';
import { signInClient } from './support/apiClient.ts';
import { test } from './support/fixtures.ts';
import {
  cancelJob,
  createRun,
  getRunJobNumbers,
  reassignJobs,
  reorderRun,
  withdrawJob,
} from './support/runActions.ts';

describe('PUT /runs/order', () => {
  test('stores the order, with unlisted jobs last', async ({ allocator, driver, company }) => {
    const [first, , third] = await createRun(allocator, company, 3);
    await reorderRun(allocator, [third, first]);
    expect(await getRunJobNumbers(driver, company.driver.id)).toEqual([1003, 1001, 1002]);
  });

  test('raises the version of the moved jobs only', async ({ allocator, company }) => {
    const [first, second, third] = await createRun(allocator, company, 3);
    await reorderRun(allocator, [first, third, second]);
    expect(await getJob(allocator, first)).toMatchObject({ version: 1, changedFields: [] });
    expect(await getJob(allocator, third)).toMatchObject({
      version: 2,
      changedFields: ['runOrder'],
    });
  });

  test("leaves another day's job untouched", async ({ allocator, company }) => {
    const first = await createJob(allocator, company);
    const laterJob = await createJob(allocator, company, { serviceDate: '2099-01-01' });
    const second = await createJob(allocator, company);
    await reorderRun(allocator, [second, first]);
    expect(await getJob(allocator, laterJob)).toEqual(laterJob);
  });

  test('orders the unassigned jobs', async ({ allocator, company }) => {
    const [first, second] = await createRun(allocator, company, 2, { driverId: null });
    await reorderRun(allocator, [second, first]);
    expect(await getRunJobNumbers(allocator, null)).toEqual([1002, 1001]);
  });

  test('does not undo a later order when it is replayed', async ({ allocator, company }) => {
    const [first, second] = await createRun(allocator, company, 2);
    const mutationId = randomUUID();
    await reorderRun(allocator, [second, first], { mutationId });
    await reorderRun(allocator, [first, second]);
    await reorderRun(allocator, [second, first], { mutationId });
    expect(await getRunJobNumbers(allocator, company.driver.id)).toEqual([1001, 1002]);
  });

  test("does not conflict with another allocator's edit", async ({ allocator, admin, company }) => {
    const [first, second] = await createRun(allocator, company, 2);
    await reorderRun(allocator, [second, first]);
    expect((await editJob(admin, first, { notes: 'Gate 2' })).status).toBe(200);
  });

  test('refuses a repeated id', async ({ allocator, company }) => {
    const job = await createJob(allocator, company);
    expect((await reorderRun(allocator, [job, job])).body.code).toBe('invalid_request');
  });
});

describe('PUT /runs/assignment', () => {
  test("appends the jobs to the other driver's run in the given order", async ({
    allocator,
    otherDriver,
    company,
  }) => {
    const [first, second] = await createRun(allocator, company, 2);
    await createJob(allocator, company, { driverId: company.otherDriver.id });
    await reassignJobs(allocator, [second, first], company.otherDriver.id);
    expect(await getRunJobNumbers(otherDriver, company.otherDriver.id)).toEqual([1003, 1002, 1001]);
  });

  test('keeps the status and captures of a started job', async ({
    allocator,
    driver,
    company,
    shift,
  }) => {
    const job = await createJob(allocator, company, { requires: { quantities: true } });
    await advanceJob(driver, job, shift, 'load', {
      load: { quantities: buildQuantities(job, 20) },
    });
    const { steps } = await getJob(allocator, job);
    await reassignJobs(allocator, [job], null);
    expect(await getJob(allocator, job)).toMatchObject({ driverId: null, status: 'loaded', steps });
  });

  test('leaves a job that was completed meanwhile, and moves the rest', async ({
    allocator,
    driver,
    company,
    shift,
  }) => {
    const jobs = await createRun(allocator, company, 2);
    await advanceJob(driver, jobs[0], shift, 'complete');
    await reassignJobs(allocator, jobs, company.otherDriver.id);
    expect((await getJob(allocator, jobs[0])).driverId).toBe(company.driver.id);
    expect((await getJob(allocator, jobs[1])).driverId).toBe(company.otherDriver.id);
  });

  test('refuses when every job is finished', async ({ allocator, company }) => {
    const job = await createJob(allocator, company);
    await cancelJob(allocator, job);
    expect((await reassignJobs(allocator, [job], null)).body.code).toBe('invalid_job_state');
  });

  test('moves nothing when one job is unknown', async ({ allocator, company }) => {
    const job = await createJob(allocator, company);
    expect((await reassignJobs(allocator, [job, { id: randomUUID() }], null)).status).toBe(404);
    expect(await getJob(allocator, job)).toEqual(job);
  });

  test("refuses a driverId that is not one of the company's drivers", async ({
    allocator,
    company,
    otherCompany,
  }) => {
    const job = await createJob(allocator, company);
    for (const { id } of [company.admin, otherCompany.driver]) {
      expect((await reassignJobs(allocator, [job], id)).body.code).toBe('invalid_reference');
    }
  });
});

describe('PUT /jobs/{jobId}/cancellation', () => {
  test('cancels a planned job once when two allocators ask', async ({
    allocator,
    admin,
    company,
  }) => {
    const job = await createJob(allocator, company);
    await cancelJob(allocator, job);
    expect((await cancelJob(admin, job)).status).toBe(200);
    expect(await getJob(allocator, job)).toMatchObject({ status: 'cancelled', version: 2 });
  });

  test('refuses a started job', async ({ allocator, driver, company, shift }) => {
    const job = await createJob(allocator, company);
    await advanceJob(driver, job, shift, 'start');
    expect((await cancelJob(allocator, job)).body.code).toBe('invalid_job_state');
  });
});

describe('PUT /jobs/{jobId}/withdrawal', () => {
  test('takes a started job off the run and keeps its status', async ({
    allocator,
    driver,
    company,
    shift,
  }) => {
    const job = await createJob(allocator, company);
    await advanceJob(driver, job, shift, 'load');
    await withdrawJob(allocator, job, 'Site closed');
    expect(await getRunJobNumbers(driver, company.driver.id)).toEqual([]);
    expect(await getJob(driver, job)).toMatchObject({
      status: 'loaded',
      withdrawalReason: 'Site closed',
    });
  });

  test('refuses a planned job', async ({ allocator, company }) => {
    const job = await createJob(allocator, company);
    expect((await withdrawJob(allocator, job)).body.code).toBe('invalid_job_state');
  });

  test('refuses a blank reason', async ({ allocator, company }) => {
    const job = await createJob(allocator, company);
    expect((await withdrawJob(allocator, job, '  ')).body.code).toBe('invalid_request');
  });
});

describe('access', () => {
  async function sendEveryChange(client, [first, second]) {
    const responses = [
      await reorderRun(client, [second, first]),
      await reassignJobs(client, [first], null),
      await cancelJob(client, first),
      await withdrawJob(client, first),
    ];
    return responses.map(({ status }) => status);
  }

  test('refuses a driver', async ({ allocator, driver, company }) => {
    const jobs = await createRun(allocator, company, 2);
    expect(await sendEveryChange(driver, jobs)).toEqual([403, 403, 403, 403]);
  });

  test("changes nothing for another company's allocator", async ({
    server,
    allocator,
    company,
    otherCompany,
  }) => {
    const jobs = await createRun(allocator, company, 2);
    await sendEveryChange(await signInClient(server.url, otherCompany.allocator), jobs);
    expect(await getJob(allocator, jobs[0])).toEqual(jobs[0]);
  });
});
