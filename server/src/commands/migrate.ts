import { pino } from 'pino';
import { loadEnvironment, parseDatabaseUrl } from '../config.ts';
import { createDatabasePool, migrateDatabase } from '../db/client.ts';
import { assertDatabaseReachable, runEntryPoint } from '../entryPoint.ts';

await runEntryPoint(async () => {
  const db = createDatabasePool(parseDatabaseUrl(loadEnvironment()), pino());
  await assertDatabaseReachable(db);
  await migrateDatabase(db);
  await db.$client.end();
  console.log('The database is up to date.');
});
