import type { FieldProblem, ParseResult } from './inputProblems.ts';
import { parseWholeMeasure, type UnitFactors } from './measureParsing.ts';
import { normaliseName } from './referenceData.ts';
import type { AxleGroup } from './vehicles.ts';

export const MAX_REGO_LENGTH = 10;
export const MAX_AXLE_GROUPS = 10;
/** Not legal limits: these bounds catch a mass that was entered in the wrong unit. */
export const MIN_VEHICLE_MASS_KG = 500;
export const MAX_VEHICLE_MASS_KG = 300_000;

export const REGO_PATTERN = new RegExp(`^[A-Z0-9]{1,${MAX_REGO_LENGTH}}$`);

export const MASS_UNIT_FACTORS: UnitFactors = new Map(
  Object.entries({ kg: 1, kgs: 1, kilograms: 1, t: 1000, tonne: 1000, tonnes: 1000 }),
);

interface VehicleMasses {
  gmlKg: number;
  cmlKg: number;
  tareKg: number | null;
  axleGroups: AxleGroup[];
}

/** Upper case without separators: "xq-41 tr" becomes "XQ41TR". */
export function normaliseRego(rego: string): string {
  return rego.toUpperCase().replace(/[\s.·•\u2010-\u2015-]/g, '');
}

export function parseRego(text: string): ParseResult<string> {
  const value = normaliseRego(text);
  return REGO_PATTERN.test(value) ? { value } : { problem: 'invalid_rego' };
}

/** Parses "42500", "42,500 kg" or "42.5 t". `defaultUnit` applies when the text names none. */
export function parseVehicleMassKg(text: string, defaultUnit = 'kg'): ParseResult<number> {
  const value = parseWholeMeasure(text, MASS_UNIT_FACTORS, defaultUnit);
  if (value === null) {
    const valueAsTonnes = parseWholeMeasure(text, MASS_UNIT_FACTORS, 't');
    const isLikelyTonnes = valueAsTonnes !== null && valueAsTonnes <= MAX_VEHICLE_MASS_KG;
    return { problem: isLikelyTonnes ? 'mass_too_small' : 'invalid_mass' };
  }
  if (value < MIN_VEHICLE_MASS_KG) return { problem: 'mass_too_small' };
  return value > MAX_VEHICLE_MASS_KG ? { problem: 'mass_too_large' } : { value };
}

export function findVehicleProblems(vehicle: VehicleMasses): FieldProblem[] {
  const { gmlKg, cmlKg, tareKg, axleGroups } = vehicle;
  const problems: FieldProblem[] = [];
  if (cmlKg < gmlKg) problems.push({ path: ['cmlKg'], problem: 'cml_below_gml' });
  if (tareKg !== null && tareKg >= gmlKg) {
    problems.push({ path: ['tareKg'], problem: 'tare_not_below_gml' });
  }
  const names = axleGroups.map(({ name }) => normaliseName(name));
  axleGroups.forEach((group, index) => {
    if (names.indexOf(normaliseName(group.name)) < index) {
      problems.push({ path: ['axleGroups', index, 'name'], problem: 'repeated_value' });
    }
    if (group.cmlKg < group.gmlKg) {
      problems.push({ path: ['axleGroups', index, 'cmlKg'], problem: 'cml_below_gml' });
    }
  });
  return problems;
}
