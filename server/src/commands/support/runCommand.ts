import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino } from 'pino';
import { loadEnvironment, parseDatabaseUrl, StartupError } from '../../config.ts';
import { createDatabasePool, type DatabasePool } from '../../db/client.ts';
import { assertDatabaseReachable, runEntryPoint } from '../../entryPoint.ts';
import { ApiError } from '../../http/errors.ts';

const UNDEFINED_TABLE = '42P01';

function isUndefinedTableError(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError && cause.code === UNDEFINED_TABLE;
}

/** Runs an operator command against DATABASE_URL, and prints the lines that it returns. */
export function runCommand(command: (db: DatabasePool) => Promise<string[]>): Promise<void> {
  return runEntryPoint(async () => {
    const db = createDatabasePool(parseDatabaseUrl(loadEnvironment()), pino());
    try {
      await assertDatabaseReachable(db);
      console.log((await command(db)).join('\n'));
    } catch (error) {
      if (error instanceof ApiError) throw new StartupError(error.message);
      if (!isUndefinedTableError(error)) throw error;
      throw new StartupError('The database is not migrated. Run npm run migrate first');
    } finally {
      await db.$client.end();
    }
  });
}
