const numberFormat = new Intl.NumberFormat('en-AU', { maximumFractionDigits: 1 });

/** Adds thousands separators and rounds to one decimal. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Examples: "1 record", "3 records". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Example: "docket, weights and signature". */
export function joinWithAnd(parts: string[]): string {
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

export function capitaliseFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Example: "JS" for "Jo Smith". */
export function formatInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstLetter]) => firstLetter)
    .join('')
    .toUpperCase();
}
