import { expect, test } from 'vitest';
import { selectRun } from './runs.ts';

const SCOPE = { driverId: 'driver', today: '2027-03-02', openShiftId: 'night-shift' };

function buildJob(id, overrides) {
  return {
    id,
    driverId: 'driver',
    serviceDate: SCOPE.today,
    runOrder: 1,
    status: 'planned',
    withdrawnAt: null,
    steps: [],
    ...overrides,
  };
}

test("includes yesterday's unfinished job", () => {
  const job = buildJob('a', { serviceDate: '2027-03-01' });
  expect(selectRun([job], SCOPE).unfinishedJobs).toEqual([job]);
});

test.each([
  { serviceDate: '2027-03-03' },
  { status: 'cancelled' },
  { withdrawnAt: '2027-03-02T00:00:00.000Z' },
  { driverId: 'other' },
])('excludes a job with %j', (overrides) => {
  expect(selectRun([buildJob('a', overrides)], SCOPE).unfinishedJobs).toEqual([]);
});

test('keeps a job completed before midnight in the open shift', () => {
  const job = buildJob('a', {
    serviceDate: '2027-03-01',
    status: 'completed',
    steps: [{ shiftId: 'night-shift' }],
  });
  expect(selectRun([job], SCOPE).completedJobs).toEqual([job]);
});

test('selects the job with the latest step as current', () => {
  const earlier = buildJob('a', {
    status: 'loaded',
    steps: [{ driverId: 'driver', occurredAt: '2027-03-02T01:00:00.000Z' }],
  });
  const later = buildJob('b', {
    runOrder: 2,
    status: 'at_pickup',
    steps: [{ driverId: 'driver', occurredAt: '2027-03-02T02:00:00.000Z' }],
  });
  expect(selectRun([later, earlier], SCOPE).currentJob).toBe(later);
});

test("keeps the driver's own job current when a started job is reassigned to them", () => {
  const ownJob = buildJob('a', {
    status: 'loaded',
    steps: [{ driverId: 'driver', occurredAt: '2027-03-02T01:00:00.000Z' }],
  });
  const reassignedJob = buildJob('b', {
    status: 'loaded',
    steps: [{ driverId: 'other', occurredAt: '2027-03-02T02:00:00.000Z' }],
  });
  expect(selectRun([ownJob, reassignedJob], SCOPE).currentJob).toBe(ownJob);
});
