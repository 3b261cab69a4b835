import { DrizzleQueryError } from 'drizzle-orm';

/** Returns text that is safe to log. A DrizzleQueryError's message contains query parameters. */
export function describeError(error: unknown): string {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? (cause.stack ?? cause.message) : String(cause);
}
