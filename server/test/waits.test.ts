import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createJob, editJob, getJob } from './support/apiActions.ts';
import { test as baseTest } from './support/fixtures.ts';

const test = baseTest.extend({
  job: async ({ allocator, company }, provide) => provide(await createJob(allocator, company)),
  wait: ({ company }, provide) =>
    provide({
      id: randomUUID(),
      stop: 'pickup',
      locationId: company.origin.id,
      source: 'gps',
      enteredAt: new Date().toISOString(),
      leftAt: null,
    }),
});

function addMinutes(instant, minutes) {
  return new Date(Date.parse(instant) + minutes * 60_000).toISOString();
}

function sendWait(client, job, { id, ...wait }, minutes = null) {
  const leftAt = minutes === null ? null : addMinutes(wait.enteredAt, minutes);
  return client.put(`/jobs/${job.id}/waits/${id}`, { mutationId: randomUUID(), ...wait, leftAt });
}

test('opens a wait and then closes it with its minutes', async ({
  driver,
  allocator,
  job,
  wait,
}) => {
  await sendWait(driver, job, wait);
  expect((await getJob(allocator, job)).waitEvents).toEqual([{ ...wait, minutes: null }]);
  await sendWait(driver, job, wait, 30);
  expect((await getJob(allocator, job)).waitEvents).toMatchObject([{ id: wait.id, minutes: 30 }]);
});

test('never changes or reopens a closed wait', async ({ driver, allocator, job, wait }) => {
  for (const minutes of [30, 45, null]) await sendWait(driver, job, wait, minutes);
  expect((await getJob(allocator, job)).waitEvents).toMatchObject([{ minutes: 30 }]);
});

test('returns 404 for a driver who never had the job', async ({ otherDriver, job, wait }) => {
  expect((await sendWait(otherDriver, job, wait)).status).toBe(404);
});

test("returns 422 for another company's location", async ({ driver, otherCompany, job, wait }) => {
  const response = await sendWait(driver, job, { ...wait, locationId: otherCompany.origin.id });
  expect(response.status).toBe(422);
});

test('stores a late wait on a reassigned job', async ({
  driver,
  allocator,
  company,
  job,
  wait,
}) => {
  await editJob(allocator, job, { driverId: company.otherDriver.id });
  await sendWait(driver, job, wait, 12);
  expect((await getJob(allocator, job)).waitEvents).toMatchObject([{ minutes: 12 }]);
});

test('closes the open wait when the job is reassigned', async ({
  driver,
  allocator,
  company,
  job,
  wait,
}) => {
  await sendWait(driver, job, { ...wait, enteredAt: addMinutes(wait.enteredAt, -20) });
  await editJob(allocator, job, { driverId: company.otherDriver.id });
  expect((await getJob(allocator, job)).waitEvents).toMatchObject([{ minutes: 20 }]);
});

test('closes the open wait when the shift ends', async ({
  driver,
  allocator,
  shift,
  job,
  wait,
}) => {
  await sendWait(driver, job, wait);
  const endAt = addMinutes(wait.enteredAt, 3);
  await driver.put(`/shifts/${shift.id}/end`, { mutationId: randomUUID(), endAt });
  expect((await getJob(allocator, job)).waitEvents).toMatchObject([{ leftAt: endAt, minutes: 3 }]);
});
