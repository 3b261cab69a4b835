import { replaceEqualDeep } from '@tanstack/react-query';

export function isDeepEqual(first: unknown, second: unknown): boolean {
  return replaceEqualDeep(first, second) === first;
}

export function listChangedFields<Values extends object>(
  base: Values,
  values: Values,
): (keyof Values)[] {
  const fields = Object.keys(base) as (keyof Values)[];
  return fields.filter((field) => !isDeepEqual(base[field], values[field]));
}

/** Spreading the result over a newer version of `base` is a three-way merge in which `values` wins. */
export function pickChangedFields<Values extends object>(
  base: Values,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field of listChangedFields(base, values)) changes[field] = values[field];
  return changes;
}
