import { StartupError } from './config.ts';
import { hasPendingMigrations, type DatabasePool } from './db/client.ts';

/** Runs an entry point, and reports a StartupError as one line with exit code 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

export function createConnectionError(cause: unknown): StartupError {
  // Node reports a host that refuses on both IPv4 and IPv6 as an AggregateError with no message.
  const error: unknown = cause instanceof AggregateError ? cause.errors[0] : cause;
  const reason = error instanceof Error ? error.message : String(error);
  return new StartupError(
    `Cannot use PostgreSQL (${reason}). Start it, or correct DATABASE_URL in the environment or server/.env`,
  );
}

export async function assertDatabaseReachable(db: DatabasePool): Promise<void> {
  try {
    await db.$client.query('select 1');
  } catch (error) {
    throw createConnectionError(error);
  }
}

export async function assertDatabaseMigrated(db: DatabasePool): Promise<void> {
  if (await hasPendingMigrations(db)) {
    throw new StartupError('The database has pending migrations. Run npm run migrate');
  }
}
