import { pino } from 'pino';
import { loadEnvironment, parseDatabaseUrl, StartupError } from '../../config.ts';
import { createDatabasePool, type DatabasePool } from '../../db/client.ts';
import { assertDatabaseReachable, runEntryPoint } from '../../entryPoint.ts';
import { ApiError } from '../../http/errors.ts';

/** Runs an operator command against DATABASE_URL, and prints the lines that it returns. */
export function runCommand(command: (db: DatabasePool) => Promise<string[]>): Promise<void> {
  return runEntryPoint(async () => {
    const db = createDatabasePool(parseDatabaseUrl(loadEnvironment()), pino());
    try {
      await assertDatabaseReachable(db);
      console.log((await command(db)).join('\n'));
    } catch (error) {
      throw error instanceof ApiError ? new StartupError(error.message) : error;
    } finally {
      await db.$client.end();
    }
  });
}
