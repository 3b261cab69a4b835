import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { pino } from 'pino';
import { createDatabasePool, migrateDatabase } from '../src/db/client.ts';
import { createConnectionError } from '../src/entryPoint.ts';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.toString();
}

async function runMaintenanceQuery(databaseUrl: string, text: string): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
    return await client.query(text);
  } catch (error) {
    throw createConnectionError(error);
  } finally {
    await client.end();
  }
}

/** Creates the database of `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const existing = await runMaintenanceQuery(
    databaseUrl,
    `select from pg_database where datname = ${pg.escapeLiteral(name)}`,
  );
  if (existing.rowCount === 0) {
    await runMaintenanceQuery(databaseUrl, `create database ${pg.escapeIdentifier(name)}`);
  }
  const db = createDatabasePool(databaseUrl, pino({ level: 'error' }));
  await migrateDatabase(db);
  await db.$client.end();
}

/** Creates a migrated database on the same server as `databaseUrl`. */
export async function createTemporaryDatabase(databaseUrl: string): Promise<TemporaryDatabase> {
  const name = `tareline_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(databaseUrl, name);
  await prepareDatabase(url);
  return {
    url,
    drop: async () => {
      await runMaintenanceQuery(databaseUrl, `drop database ${name} with (force)`);
    },
  };
}
