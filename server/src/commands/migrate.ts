import { migrateDatabase } from '../db/client.ts';
import { runCommand } from './support/runCommand.ts';

await runCommand(async (db) => {
  await migrateDatabase(db);
  return ['The database is up to date.'];
});
