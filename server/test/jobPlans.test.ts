import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  advanceJob,
  buildJobPlan,
  createJob,
  editJob,
  getWorkingSet,
  sendStep,
} from './support/apiActions.ts';
import { test } from './support/fixtures.ts';

function buildBatch(plan, jobCount) {
  return {
    plan,
    jobIds: Array.from({ length: jobCount }, () => randomUUID()),
    copiedFromJobId: null,
  };
}

function addDriverJob(driver, input, jobId = randomUUID()) {
  return driver.put(`/driver-jobs/${jobId}`, { copiedFromJobId: null, newLocations: [], ...input });
}

describe('plan rules', () => {
  const line = { id: randomUUID(), product: 'Sand', plannedQty: 20, unit: 't' };
  const instant = '2027-01-09T01:00:00Z';

  test.for([
    ['windowEnd', { windowStart: instant, windowEnd: instant }, 400],
    ['loadLines', { loadLines: [line, line] }, 400],
    ['driverId', { driverId: randomUUID() }, 422],
    ['projectId', { projectId: randomUUID() }, 422],
    ['originId', { originId: randomUUID() }, 422],
    ['destinationId', { destinationId: randomUUID() }, 422],
  ])('names %s when it is invalid', async ([field, change, status], { allocator, company }) => {
    const job = await createJob(allocator, company);
    expect(await editJob(allocator, job, change)).toMatchObject({ status, body: { field } });
  });

  test("refuses another company's checklist", async ({ allocator, company, otherCompany }) => {
    const job = await createJob(allocator, company);
    const requires = { ...job.requires, checklistTemplateIds: [otherCompany.restraintTemplate.id] };
    expect(await editJob(allocator, job, { requires })).toMatchObject({
      status: 400,
      body: { field: 'requires' },
    });
  });

  test('unassigns a loaded job', async ({ allocator, driver, company, shift }) => {
    const job = await createJob(allocator, company);
    await advanceJob(driver, job, shift, 'load');
    const { body } = await editJob(allocator, job, { driverId: null });
    expect(body.records.jobs).toMatchObject([{ driverId: null, status: 'loaded' }]);
  });

  test('keeps the driver of a completed job', async ({ allocator, driver, company, shift }) => {
    const job = await createJob(allocator, company);
    await advanceJob(driver, job, shift, 'complete');
    expect(await editJob(allocator, job, { driverId: company.otherDriver.id })).toMatchObject({
      status: 422,
      body: { code: 'invalid_job_state', field: 'driverId' },
    });
  });
});

describe('PUT /job-batches/{batchId}', () => {
  test('creates the jobs in run order, once despite a replay', async ({ allocator, company }) => {
    const batch = buildBatch(buildJobPlan(company), 9);
    const path = `/job-batches/${randomUUID()}`;
    await allocator.put(path, batch);
    expect((await allocator.put(path, batch)).status).toBe(200);

    const { jobs } = await getWorkingSet(allocator);
    jobs.sort((first, second) => first.runOrder - second.runOrder);
    expect(jobs.map(({ id }) => id)).toEqual(batch.jobIds);
  });

  test('creates no job when one of them is refused', async ({ allocator, company }) => {
    const existingJob = await createJob(allocator, company);
    const batch = buildBatch(buildJobPlan(company), 2);
    batch.jobIds.push(existingJob.id);
    expect((await allocator.put(`/job-batches/${randomUUID()}`, batch)).status).toBe(409);
    expect((await getWorkingSet(allocator)).jobs).toHaveLength(1);
  });

  test('returns 403 to a driver', async ({ driver, company }) => {
    const batch = buildBatch(buildJobPlan(company), 1);
    expect((await driver.put(`/job-batches/${randomUUID()}`, batch)).status).toBe(403);
  });
});

describe('PUT /driver-jobs/{jobId}', () => {
  test('shows the job and its typed location to allocators', async ({
    driver,
    allocator,
    company,
  }) => {
    const location = { id: randomUUID(), name: 'Back paddock', lat: null, lng: null, radiusM: 200 };
    const plan = buildJobPlan(company, { destinationId: location.id });
    await addDriverJob(driver, { plan, newLocations: [location] });

    const { jobs, locations } = await getWorkingSet(allocator);
    expect(jobs).toMatchObject([{ source: 'driver', destinationId: location.id, seenVersion: 1 }]);
    expect(locations).toContainEqual(expect.objectContaining(location));
  });

  test('creates and starts the job once despite a replay', async ({ driver, company, shift }) => {
    const startStep = { id: randomUUID(), shiftId: shift.id, occurredAt: new Date().toISOString() };
    const input = { plan: buildJobPlan(company), startStep };
    const jobId = randomUUID();
    await addDriverJob(driver, input, jobId);
    expect((await addDriverJob(driver, input, jobId)).body.records.jobs).toMatchObject([
      { status: 'enroute_pickup', steps: [{ id: startStep.id }] },
    ]);
  });

  test("judges steps by the phone's requirements", async ({ driver, company, shift }) => {
    const plan = buildJobPlan(company, { requires: { pod: true } });
    const [job] = (await addDriverJob(driver, { plan })).body.records.jobs;
    await advanceJob(driver, job, shift, 'arrive_drop');
    expect((await sendStep(driver, job, shift, 'complete')).body).toEqual({
      code: 'step_incomplete',
      message: 'Missing or invalid: proofs.pod',
    });
  });

  test('accepts a copy of a job that never synced', async ({ driver, company }) => {
    const input = { plan: buildJobPlan(company), copiedFromJobId: randomUUID() };
    expect((await addDriverJob(driver, input)).body.records.jobs).toMatchObject([
      { copiedFromJobId: null },
    ]);
  });

  test("returns 403 for another driver's run", async ({ otherDriver, company }) => {
    expect((await addDriverJob(otherDriver, { plan: buildJobPlan(company) })).status).toBe(403);
  });
});
