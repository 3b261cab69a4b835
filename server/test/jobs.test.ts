import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { advanceJob, createJob, editJob, getJob } from './support/apiActions.ts';
import { test } from './support/fixtures.ts';

describe('PUT /jobs/{jobId}', () => {
  test('assigns consecutive job numbers', async ({ allocator, company }) => {
    const jobs = await Promise.all([createJob(allocator, company), createJob(allocator, company)]);
    expect(jobs.map(({ jobNumber }) => jobNumber).sort()).toEqual([1001, 1002]);
  });

  test("returns 409 with the server's job when baseVersion is stale", async ({
    allocator,
    admin,
    company,
  }) => {
    const job = await createJob(allocator, company);
    await editJob(admin, job, { notes: 'First edit' });
    expect(await editJob(allocator, job, { notes: 'Second edit' })).toMatchObject({
      status: 409,
      body: { code: 'version_conflict', job: { version: 2, notes: 'First edit' } },
    });
  });

  test('recognises a replay before it compares baseVersion', async ({ allocator, company }) => {
    const job = await createJob(allocator, company);
    const mutationId = randomUUID();
    const first = await editJob(allocator, job, { notes: 'Gate 2' }, { mutationId });
    const replay = await editJob(allocator, job, { notes: 'Gate 2' }, { mutationId });
    expect(replay).toMatchObject({ status: 200, body: first.body });
  });

  test("accepts an edit queued behind the caller's own", async ({ allocator, company }) => {
    const job = await createJob(allocator, company);
    const mutationId = randomUUID();
    await editJob(allocator, job, { notes: 'Gate 2' }, { mutationId });
    await editJob(allocator, job, { notes: 'Gate 3' }, { precedingMutationIds: [mutationId] });
    expect(await getJob(allocator, job)).toMatchObject({ notes: 'Gate 3', version: 3 });
  });

  test("does not conflict with the driver's progress", async ({
    allocator,
    driver,
    company,
    shift,
  }) => {
    const job = await createJob(allocator, company);
    await advanceJob(driver, job, shift, 'load');
    await editJob(allocator, job, { notes: 'Gate 2' });
    expect(await getJob(allocator, job)).toMatchObject({ notes: 'Gate 2', status: 'loaded' });
  });

  test("refuses another company's location", async ({ allocator, company, otherCompany }) => {
    const job = await createJob(allocator, company);
    const response = await editJob(allocator, job, { originId: otherCompany.origin.id });
    expect(response.body.code).toBe('invalid_reference');
  });
});

describe('unseen changes', () => {
  test('lists the fields that an edit changed', async ({ allocator, driver, company }) => {
    const job = await createJob(allocator, company);
    await editJob(allocator, job, { notes: 'Gate 2' });
    expect((await getJob(driver, job)).changedFields).toEqual(['notes']);
  });

  test('clears them when the driver opens the current version', async ({
    allocator,
    driver,
    company,
  }) => {
    const job = await createJob(allocator, company);
    await editJob(allocator, job, { notes: 'Gate 2' });
    await driver.put(`/jobs/${job.id}/receipt`, { mutationId: randomUUID(), version: 2 });
    expect(await getJob(allocator, job)).toMatchObject({ seenVersion: 2, changedFields: [] });
  });
});
