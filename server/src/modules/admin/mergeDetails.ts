import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import { ApiError } from '../../http/errors.ts';

export interface DetailsSave<Details> {
  details: Details;
  /** The record as the edit found it. Without it, `details` replaces every stored field. */
  baseDetails?: Details;
}

/**
 * Three-way merge: applies to `stored` only the fields that the edit changed. Throws
 * version_conflict when another edit changed one of them, or when the combination is invalid.
 */
export function mergeDetails<Details extends Record<string, unknown>>(
  schema: z.ZodType<Details>,
  stored: Record<string, unknown> | undefined,
  { details, baseDetails }: DetailsSave<Details>,
): Details {
  if (!stored || !baseDetails) return details;
  const merged = { ...stored };
  for (const [field, value] of Object.entries(details)) {
    const baseValue = baseDetails[field];
    if (isDeepStrictEqual(value, baseValue) || isDeepStrictEqual(value, stored[field])) continue;
    if (!isDeepStrictEqual(stored[field], baseValue)) {
      throw new ApiError('version_conflict', `Another edit has changed ${field}`, { field });
    }
    merged[field] = value;
  }
  const result = schema.safeParse(merged);
  if (result.success) return result.data;
  const paths = result.error.issues.map(({ path }) => path.join('.'));
  throw new ApiError(
    'version_conflict',
    `Merging with another edit invalidates ${paths.join(', ')}`,
  );
}
