import { expect, test } from 'vitest';
import { compareNames, compareStrings } from './comparators.ts';

test('compareNames orders numbers by value and letters regardless of case', () => {
  expect(['Pit 10', 'depot', 'Pit 2'].sort(compareNames)).toEqual(['depot', 'Pit 2', 'Pit 10']);
});

test.each([
  ['2026-12-31T23:59:59.999Z', '2027-01-01T00:00:00.000Z', -1],
  ['2027-01-10', '2027-01-09', 1],
  ['2027-01-09', '2027-01-09', 0],
])('compareStrings(%s, %s) returns %i', (first, second, expectedOrder) => {
  expect(compareStrings(first, second)).toBe(expectedOrder);
});
