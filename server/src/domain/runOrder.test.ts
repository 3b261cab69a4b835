import { expect, test } from 'vitest';
import { calculateRunOrderChanges } from './runOrder.ts';

const TODAY = '2027-01-11';

function buildJob(id, runOrder, overrides = {}) {
  const state = { driverId: 'driver', serviceDate: TODAY, status: 'planned', withdrawnAt: null };
  return { id, runOrder, ...state, ...overrides };
}

function getNewRunOrders(jobs, jobIds) {
  const changes = calculateRunOrderChanges(jobs, {
    driverId: 'driver',
    serviceDate: TODAY,
    jobIds,
  });
  return Object.fromEntries(changes.map(({ job, runOrder }) => [job.id, runOrder]));
}

test('changes only the jobs whose index differs, whatever gaps runOrder has', () => {
  const jobs = [buildJob('a', 3), buildJob('b', 7), buildJob('c', 8), buildJob('d', 12)];
  expect(getNewRunOrders(jobs, ['a', 'c', 'b', 'd'])).toEqual({ c: 7, b: 8 });
});

test('puts unlisted jobs last, in their current order', () => {
  const jobs = [buildJob('a', 1), buildJob('b', 2), buildJob('c', 3)];
  expect(getNewRunOrders(jobs, ['c'])).toEqual({ c: 1, a: 2, b: 3 });
});

test('orders a listed job that is carried over from an earlier day', () => {
  const jobs = [buildJob('a', 1, { serviceDate: '2027-01-10' }), buildJob('b', 2)];
  expect(getNewRunOrders(jobs, ['b', 'a'])).toEqual({ b: 1, a: 2 });
});

test.each([
  ['completed', { status: 'completed' }],
  ['reassigned', { driverId: 'other' }],
  ['moved to a later day', { serviceDate: '2027-01-12' }],
])('ignores a listed job that has since been %s', (_description, overrides) => {
  const jobs = [buildJob('a', 1), buildJob('b', 2, overrides), buildJob('c', 3)];
  expect(getNewRunOrders(jobs, ['b', 'c', 'a'])).toEqual({ c: 1, a: 3 });
});
