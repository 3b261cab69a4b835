import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import * as schema from './schema/index.ts';

/** A connection pool or an open transaction. */
export type Database = NodePgDatabase<typeof schema>;
export type DatabasePool = Database & { $client: pg.Pool };

const CONNECTION_TIMEOUT_MS = 10_000;
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function createDatabasePool(databaseUrl: string, logger: Logger): DatabasePool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners, a connection that PostgreSQL closes would crash the process.
  const logConnectionError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle({ client: pool, schema, casing: 'snake_case' });
}

export async function migrateDatabase(db: Database): Promise<void> {
  await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
}
