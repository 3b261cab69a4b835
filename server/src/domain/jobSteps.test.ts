import { expect, test } from 'vitest';
import { applyJobStep } from './jobSteps.ts';

function applySteps(status, kinds) {
  return kinds.reduce((job, kind, index) => applyJobStep(job, { id: String(index), kind }), {
    status,
    completedAt: null,
    steps: [],
  });
}

test('keeps the furthest status when an earlier step is repeated', () => {
  expect(applySteps('planned', ['start', 'arrive_pickup', 'start']).status).toBe('at_pickup');
});

test('keeps a cancelled job cancelled', () => {
  expect(applySteps('cancelled', ['start'])).toMatchObject({
    status: 'cancelled',
    steps: [{ kind: 'start' }],
  });
});

test('ignores a step whose id is already applied', () => {
  const job = applySteps('planned', ['start']);
  expect(applyJobStep(job, job.steps[0])).toBe(job);
});
