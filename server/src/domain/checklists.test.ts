import { expect, test } from 'vitest';
import { createChecklistAnswer, getChecklistOutcome } from './checklists.ts';

test.each([
  [{ kind: 'bool' }, 'true', true],
  [{ kind: 'bool', expectedValue: false }, 'true', false],
  [{ kind: 'number', min: 90, max: 120 }, '120', true],
  [{ kind: 'number', min: 90, max: 120 }, '89.9', false],
  [{ kind: 'text', critical: false }, '', true],
  [{ kind: 'photo', critical: true }, '', false],
])('item %j with value "%s" gives passed %s', (item, value, expected) => {
  expect(createChecklistAnswer(item, value).passed).toBe(expected);
});

test.each([
  [true, 'failed'],
  [false, 'passed'],
])('a failed item with critical %s gives outcome %s', (critical, expected) => {
  expect(getChecklistOutcome([{ critical, passed: false }])).toBe(expected);
});
