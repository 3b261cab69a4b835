import { createTemporaryDatabase } from '../../dev/databases.ts';
import { loadEnvironment, parseDatabaseUrl } from '../../src/config.ts';

/** All test files share one database. Each test creates its own company in it. */
export default async function setUpDatabase(project) {
  const database = await createTemporaryDatabase(parseDatabaseUrl(loadEnvironment()));
  project.provide('databaseUrl', database.url);
  return database.drop;
}
