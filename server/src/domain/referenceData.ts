/** The records that an admin maintains. They are archived, never deleted. */
export const REFERENCE_TYPES = ['vehicles', 'locations', 'projects', 'checklistTemplates'] as const;
export type ReferenceType = (typeof REFERENCE_TYPES)[number];

export type NamedRecord = { rego: string } | { name: string };

export function getRecordName(record: NamedRecord): string {
  return 'rego' in record ? record.rego : record.name;
}

/** Names that differ only in letter case, spacing or the style of an apostrophe are the same. */
export function normaliseName(name: string): string {
  return name.normalize().trim().toLowerCase().replace(/\s+/g, ' ').replace(/[‘’]/g, "'");
}

/**
 * Returns another record, archived or not, that already has `name`. A record may keep its own
 * name, because two offline drivers can each have typed the same location.
 */
export function findNameConflict<Item extends NamedRecord & { id: string }>(
  records: Item[],
  recordId: string | undefined,
  name: string,
): Item | undefined {
  const key = normaliseName(name);
  const matches = records.filter((record) => normaliseName(getRecordName(record)) === key);
  return matches.some(({ id }) => id === recordId) ? undefined : matches[0];
}
