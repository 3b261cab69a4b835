import { parseTypedNumber } from './numberParsing.ts';

const NUMBER_AND_UNIT = /^\+?([\d.,\s'’]+)([a-z]*)$/;
const DOT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;

/** Maps each spelling of a unit to its size in the base unit: 1 or 1000. */
export type UnitFactors = ReadonlyMap<string, number>;

/**
 * Three digits after a separator are thousands of the base unit or decimals of the larger one, so
 * "42.500" and "42,500" are 42500 kg whether the writer meant kilograms or tonnes.
 */
function normaliseSeparators(digits: string, factor: number): string {
  if (factor > 1) return digits.replace(',', '.');
  return digits.replace(DOT_GROUPED.test(digits) ? /\./g : /['’]/g, ' ');
}

/** Parses a number with an optional unit into whole base units. Returns null for anything else. */
export function parseWholeMeasure(
  text: string,
  unitFactors: UnitFactors,
  defaultUnit: string,
): number | null {
  const [, digits, unit] = NUMBER_AND_UNIT.exec(text.trim().toLowerCase()) ?? [];
  const factor = unitFactors.get(unit || defaultUnit);
  if (!digits || !factor) return null;
  const result = parseTypedNumber(normaliseSeparators(digits.trim(), factor));
  if (result.error) return null;
  const value = (Math.round(result.value * 1000) * factor) / 1000;
  return Number.isInteger(value) ? value : null;
}
