/** Ignores case, spaces, hyphens and slashes, so "xq 41" finds XQ41TR. */
function normaliseSearchText(text: string): string {
  return text.toLowerCase().replace(/[\s\-/]/g, '');
}

export function matchesSearch(query: string, fields: (string | null | undefined)[]): boolean {
  const normalisedQuery = normaliseSearchText(query);
  return fields.some((field) => normaliseSearchText(field ?? '').includes(normalisedQuery));
}
