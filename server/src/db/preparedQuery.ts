import type { Database } from './client.ts';

/** For hot paths: builds a query once per pool, so neither drizzle nor PostgreSQL repeats the work. */
export function definePreparedQuery<Query>(
  prepareQuery: (db: Database) => Query,
): (db: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    const query = queriesByDatabase.get(db) ?? prepareQuery(db);
    queriesByDatabase.set(db, query);
    return query;
  };
}
