import { expect, test } from 'vitest';
import { calculateVariance, formatVariance, isFarFromPlan } from './quantities.ts';

const buildTonnes = (quantity) => ({ quantity, unit: 't' });

test.each([
  [30, 29.4, false],
  [30, 30.6, false],
  [30, 29.399, true],
  [30, 30.601, true],
  [20, 0, true],
])('pickup %d t and drop %d t gives needsReason %s', (pickup, drop, expected) => {
  expect(calculateVariance(buildTonnes(pickup), buildTonnes(drop)).needsReason).toBe(expected);
});

test("converts a drop in kg to the pickup's unit", () => {
  const variance = calculateVariance(buildTonnes(31.84), { quantity: 30_600, unit: 'kg' });
  expect(formatVariance(variance)).toBe('1.24 t short (3.9%)');
});

test('returns no variance for units that do not convert', () => {
  expect(calculateVariance(buildTonnes(20), { quantity: 12, unit: 'm3' })).toBeNull();
});

test.each([
  [30, false],
  [30.001, true],
  [9.999, true],
])('pickup %d t against a plan of 20 t gives isFarFromPlan %s', (pickup, expected) => {
  expect(isFarFromPlan(buildTonnes(20), buildTonnes(pickup))).toBe(expected);
});
