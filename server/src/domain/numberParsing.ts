export type NumberParseError = 'empty' | 'invalid' | 'ambiguous' | 'too_precise';
export type NumberParseResult = { value: number; error?: never } | { error: NumberParseError };

const MAX_DECIMAL_PLACES = 3;
const PLAIN_DECIMAL = /^(\d+\.?\d*|\.\d+)$/;
const DECIMAL_COMMA = /^\d*,\d*$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const SPACE_GROUPED = /^[1-9]\d{0,2}(\s\d{3})+([.,]\d*)?$/;

/** Units whose loads are measured to three decimals, where "19,500" could be 19.5 or 19500. */
const FRACTIONAL_UNITS = ['t', 'm3'];

function parsePlainDecimal(text: string): NumberParseResult {
  if (!PLAIN_DECIMAL.test(text)) return { error: 'invalid' };
  const value = Number(text);
  return Number(value.toFixed(MAX_DECIMAL_PLACES)) === value ? { value } : { error: 'too_precise' };
}

/** Parses a non-negative number as people type it: "19.5", "19,5", "42,500", "42 500". */
export function parseTypedNumber(input: string, unit?: string): NumberParseResult {
  const text = input.trim();
  if (text === '') return { error: 'empty' };
  if (SPACE_GROUPED.test(text)) return parsePlainDecimal(text.replace(/\s/g, '').replace(',', '.'));
  if (!COMMA_GROUPED.test(text)) return parsePlainDecimal(text.replace(',', '.'));
  if (DECIMAL_COMMA.test(text) && unit && FRACTIONAL_UNITS.includes(unit)) {
    return { error: 'ambiguous' };
  }
  return parsePlainDecimal(text.replace(/,/g, ''));
}
