/** Returns the index of the first invalid entry in a field array's errors, or null. */
export function findFirstInvalidIndex(arrayErrors: unknown): number | null {
  return Array.isArray(arrayErrors) ? arrayErrors.findIndex(Boolean) : null;
}
