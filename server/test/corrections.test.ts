import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createJob, editJob, getJob, getWorkingSet, startShift } from './support/apiActions.ts';
import { signInClient } from './support/apiClient.ts';
import { deliverJob, sendCorrection } from './support/deliveries.ts';
import { test as baseTest } from './support/fixtures.ts';

const test = baseTest.extend({
  deliver: ({ allocator, driver, company, shift }, provide) =>
    provide((options) => deliverJob({ allocator, driver, company, shift }, options)),
  job: async ({ deliver }, provide) => provide(await deliver({ docketNo: 'NQ1' })),
});

function endShift(client, shift, endAt) {
  return client.put(`/shifts/${shift.id}/end`, { mutationId: randomUUID(), endAt });
}

async function getAlerts(allocator) {
  return (await getWorkingSet(allocator)).alerts ?? [];
}

describe('a correction', () => {
  test('is stored once with its author, and leaves the capture', async ({
    allocator,
    company,
    job,
  }) => {
    const correction = { id: randomUUID(), quantity: 19.9 };
    await sendCorrection(allocator, job, correction);
    await sendCorrection(allocator, job, correction);

    const { corrections, steps } = await getJob(allocator, job);
    expect(corrections).toMatchObject([{ quantity: 19.9, authorId: company.allocator.id }]);
    expect(steps.at(-1).quantities).toMatchObject([{ quantity: 20 }]);
  });

  test('normalises a docket number', async ({ allocator, job }) => {
    await sendCorrection(allocator, job, { docketNo: 'ab-12' });
    expect((await getJob(allocator, job)).corrections).toMatchObject([{ docketNo: 'AB12' }]);
  });

  test.for([
    ['a blank reason', { quantity: 19, reason: ' ' }],
    ['a pickup quantity of 0', { quantity: 0, stop: 'pickup' }],
    ['a negative quantity', { quantity: -1 }],
    ['no value', {}],
    ['both values', { quantity: 19, docketNo: 'A1' }],
    ['an invalid docket number', { docketNo: '#1' }],
  ])('returns 400 for %s', async ([, correction], { allocator, job }) => {
    expect((await sendCorrection(allocator, job, correction)).status).toBe(400);
  });

  test('is refused for a value that was never captured', async ({ allocator, company }) => {
    const response = await sendCorrection(allocator, await createJob(allocator, company), {
      quantity: 19,
    });
    expect(response.body.code).toBe('invalid_job_state');
  });

  test('returns 404 to another company', async ({ server, otherCompany, job }) => {
    const outsider = await signInClient(server.url, otherCompany.allocator);
    expect((await sendCorrection(outsider, job, { quantity: 19 })).status).toBe(404);
  });
});

describe("a driver's correction", () => {
  test('is accepted late when it was made during the shift', async ({
    allocator,
    driver,
    shift,
    job,
  }) => {
    const createdAt = new Date().toISOString();
    await endShift(allocator, shift, createdAt);
    const response = await sendCorrection(driver, job, {
      quantity: 19.9,
      shiftId: shift.id,
      createdAt,
    });
    expect(response.status).toBe(200);
  });

  test('is refused after the shift has ended', async ({ driver, shift, job }) => {
    await endShift(driver, shift, shift.startAt);
    const response = await sendCorrection(driver, job, { quantity: 19.9, shiftId: shift.id });
    expect(response.body.code).toBe('shift_closed');
  });

  test('is refused in a later shift', async ({ driver, company, job }) => {
    const { id: shiftId } = await startShift(driver, company);
    expect((await sendCorrection(driver, job, { quantity: 19.9, shiftId })).status).toBe(403);
  });

  test("returns 404 for another driver's job", async ({ otherDriver, company, job }) => {
    const { id: shiftId } = await startShift(otherDriver, company);
    expect((await sendCorrection(otherDriver, job, { quantity: 19.9, shiftId })).status).toBe(404);
  });

  test('raises a variance alert only above 2%', async ({ allocator, driver, shift, job }) => {
    await sendCorrection(driver, job, { quantity: 19.6, shiftId: shift.id });
    await sendCorrection(driver, job, { quantity: 19, shiftId: shift.id });
    expect(await getAlerts(allocator)).toMatchObject([
      { detail: 'Road base 1 t short (5.0%) after a correction: Misread the docket' },
    ]);
  });
});

describe('duplicate dockets', () => {
  test('a correction to a used number raises an alert about the driver', async ({
    allocator,
    company,
    deliver,
    job,
  }) => {
    await deliver({ docketNo: 'NQ2' });
    await sendCorrection(allocator, job, { docketNo: 'NQ2' });
    expect(await getAlerts(allocator)).toMatchObject([
      { kind: 'duplicate_docket', jobId: job.id, driverId: company.driver.id },
    ]);
  });

  test('a later capture is compared with the corrected number', async ({
    allocator,
    deliver,
    job,
  }) => {
    await sendCorrection(allocator, job, { docketNo: 'NQ2' });
    await deliver({ docketNo: 'NQ1' });
    const duplicate = await deliver({ docketNo: 'NQ2' });
    expect(await getAlerts(allocator)).toMatchObject([
      { kind: 'duplicate_docket', jobId: duplicate.id },
    ]);
  });
});

describe('the timeline', () => {
  test('lists each version with its author', async ({ allocator, admin, company }) => {
    const job = await createJob(allocator, company);
    await editJob(admin, job, { customer: 'Other Civil' });
    expect((await allocator.get(`/jobs/${job.id}/timeline`)).body.versions).toMatchObject([
      { version: 1, authorId: company.allocator.id, plan: { customer: 'Example Civil' } },
      { version: 2, authorId: company.admin.id, changedFields: ['customer'] },
    ]);
  });

  test('is hidden from drivers and other companies', async ({
    server,
    otherCompany,
    driver,
    job,
  }) => {
    const outsider = await signInClient(server.url, otherCompany.allocator);
    expect((await driver.get(`/jobs/${job.id}/timeline`)).status).toBe(403);
    expect((await outsider.get(`/jobs/${job.id}/timeline`)).status).toBe(404);
  });
});
