import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createJob, editJob, getWorkingSet, uploadPhoto } from './support/apiActions.ts';
import { test } from './support/fixtures.ts';
import { reportProblem } from './support/messageActions.ts';

function resolveAlert(client, alertId, note) {
  return client.put(`/alerts/${alertId}/resolution`, { mutationId: randomUUID(), note });
}

describe('PUT /alerts/{alertId}', () => {
  test('raises an alert whose photo an allocator can read', async ({
    driver,
    allocator,
    company,
  }) => {
    const photoUrls = [await uploadPhoto(driver)];
    await reportProblem(driver, { note: 'Flat tyre', photoUrls });
    expect((await getWorkingSet(allocator)).alerts).toMatchObject([
      { priority: 'high', detail: 'Breakdown: Flat tyre', driverId: company.driver.id, photoUrls },
    ]);
    expect((await allocator.get(photoUrls[0])).status).toBe(200);
  });

  test('stores a replayed report once', async ({ driver, allocator }) => {
    const id = randomUUID();
    await reportProblem(driver, { id });
    expect((await reportProblem(driver, { id })).status).toBe(200);
    expect((await getWorkingSet(allocator)).alerts).toHaveLength(1);
  });

  test('accepts a job that has since been reassigned', async ({ driver, allocator, company }) => {
    const job = await createJob(allocator, company);
    await editJob(allocator, job, { driverId: company.otherDriver.id });
    expect((await reportProblem(driver, { jobId: job.id })).status).toBe(200);
  });

  test('refuses a job that the driver never had', async ({ otherDriver, allocator, company }) => {
    const job = await createJob(allocator, company);
    expect((await reportProblem(otherDriver, { jobId: job.id })).status).toBe(404);
  });

  test('requires a note for reason other', async ({ driver }) => {
    expect((await reportProblem(driver, { reason: 'other', note: ' ' })).status).toBe(400);
  });
});

describe('PUT /alerts/{alertId}/resolution', () => {
  test('keeps the first resolution', async ({ driver, allocator, admin, company }) => {
    const id = randomUUID();
    await reportProblem(driver, { id });
    await resolveAlert(allocator, id, 'Sent the fitter');
    expect((await resolveAlert(admin, id, 'Called a tow')).body.records.alerts).toMatchObject([
      { resolutionNote: 'Sent the fitter', resolvedById: company.allocator.id },
    ]);
  });

  test('refuses a driver', async ({ driver }) => {
    const id = randomUUID();
    await reportProblem(driver, { id });
    expect((await resolveAlert(driver, id, 'Fixed')).status).toBe(403);
  });
});
