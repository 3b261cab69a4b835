import { expect, test } from 'vitest';
import { parseFenceRadiusM } from './fenceRadius.ts';

test.each([
  ['50', 50],
  ['2,000 m', 2000],
  ['1.500', 1500],
  ['0.3 km', 300],
])('parseFenceRadiusM reads %j as %i', (text, value) => {
  expect(parseFenceRadiusM(text)).toEqual({ value });
});

test.each(['', '49', '2001', '200.5', '200 ft'])('parseFenceRadiusM refuses %j', (text) => {
  expect(parseFenceRadiusM(text)).toEqual({ problem: 'invalid_radius' });
});
