// Use these instead of String.localeCompare, which is slow on Hermes.

const nameCollator = new Intl.Collator('en-AU', { numeric: true });

/** Orders text as people read it: "Pit 2" comes before "Pit 10". */
export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

/** Orders by code unit: for ids, yyyy-MM-dd dates and instants from `toISOString`. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
