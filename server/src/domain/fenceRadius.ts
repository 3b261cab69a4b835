import type { ParseResult } from './inputProblems.ts';
import { MAX_FENCE_RADIUS_M, MIN_FENCE_RADIUS_M } from './limits.ts';
import { parseWholeMeasure, type UnitFactors } from './measureParsing.ts';

export const DEFAULT_FENCE_RADIUS_M = 200;

export const DISTANCE_UNIT_FACTORS: UnitFactors = new Map(
  Object.entries({ m: 1, metres: 1, meters: 1, km: 1000 }),
);

export function parseFenceRadiusM(text: string, defaultUnit = 'm'): ParseResult<number> {
  const value = parseWholeMeasure(text, DISTANCE_UNIT_FACTORS, defaultUnit);
  const isInRange = value !== null && value >= MIN_FENCE_RADIUS_M && value <= MAX_FENCE_RADIUS_M;
  return isInRange ? { value } : { problem: 'invalid_radius' };
}
