import { fileURLToPath } from 'node:url';
import { DrizzleQueryError } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import * as schema from './schema/index.ts';

/** A connection pool or an open transaction. */
export type Database = NodePgDatabase<typeof schema>;
export type DatabasePool = Database & { $client: pg.Pool };

/** Without these, a connection that drops silently would hang, or hold a company's lock, for hours. */
export const CONNECTION_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  idle_in_transaction_session_timeout: 30_000,
};

const DRIZZLE_OPTIONS = { schema, casing: 'snake_case' } as const;
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function createDatabasePool(databaseUrl: string, logger: Logger): DatabasePool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    ...CONNECTION_OPTIONS,
    // Compiling a query with many subqueries takes far longer than running it.
    options: '-c jit=off',
  });
  // Without these listeners, a connection that PostgreSQL closes would crash the process.
  const logConnectionError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle({ client: pool, ...DRIZZLE_OPTIONS });
}

/** Gives the error of a direct call to the pool the form that drizzle gives a query's error. */
export function rethrowAsQueryError(cause: Error): never {
  throw new DrizzleQueryError('', [], cause);
}

const databasesByClient = new WeakMap<pg.PoolClient, Database>();

/** drizzle's own pool transaction leaks its connection when BEGIN fails, as it does in an outage. */
export async function runTransaction<Result>(
  pool: DatabasePool,
  run: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.$client.connect().catch(rethrowAsQueryError);
  const db = databasesByClient.get(client) ?? drizzle({ client, ...DRIZZLE_OPTIONS });
  databasesByClient.set(client, db);
  try {
    return await db.transaction(() => run(db));
  } finally {
    client.release();
  }
}

export async function migrateDatabase(db: Database): Promise<void> {
  await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
}

export async function hasPendingMigrations(db: Database): Promise<boolean> {
  const journal = await db.execute(
    "select from pg_tables where tablename = '__drizzle_migrations'",
  );
  if (journal.rows.length === 0) return true;
  const applied = await db.execute('select from drizzle.__drizzle_migrations');
  return (
    applied.rows.length < readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length
  );
}
