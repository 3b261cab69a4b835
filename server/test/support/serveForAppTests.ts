/**
 * Child process for the app's tests: the real server on a temporary database, and a fixture server
 * that writes rows directly. Reports both addresses to its parent, and stops when it disconnects.
 */

import { randomUUID } from 'node:crypto';
import { serve } from '@hono/node-server';
import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import { createTemporaryDatabase } from '../../dev/databases.ts';
import { seedDemoCompany } from '../../dev/demo/seed.ts';
import { loadEnvironment, parseDatabaseUrl } from '../../src/config.ts';
import * as schema from '../../src/db/schema/index.ts';
import { runEntryPoint } from '../../src/entryPoint.ts';
import { runCompanyTransaction } from '../../src/modules/sync/changeLog.ts';
import { createTestCompany } from './testCompany.ts';
import { startTestServer } from './testServer.ts';

async function saveRecord(db, { companyId, entityType, id, values }) {
  const table = schema[entityType];
  let rows;
  await runCompanyTransaction(db, companyId, async (transaction) => {
    rows = id
      ? await transaction.db.update(table).set(values).where(eq(table.id, id)).returning()
      : await transaction.db
          .insert(table)
          .values({ companyId, id: randomUUID(), ...values })
          .returning();
    transaction.recordChange(entityType, rows[0].id, 'allDrivers');
  });
  return rows[0];
}

await runEntryPoint(async () => {
  const database = await createTemporaryDatabase(parseDatabaseUrl(loadEnvironment()));
  const server = await startTestServer(database.url);
  const fixtures = new Hono()
    .post('/companies', async (c) => c.json(await createTestCompany(server.db, await c.req.json())))
    .post('/records', async (c) => c.json(await saveRecord(server.db, await c.req.json())))
    .post('/demo', async (c) => {
      await seedDemoCompany(server);
      return c.json({});
    });

  const fixtureServer = serve(
    {
      fetch: fixtures.fetch,
      port: 0,
      hostname: '127.0.0.1',
      serverOptions: { keepAliveTimeout: 0 },
    },
    ({ port }) => {
      process.send({
        apiUrl: server.url,
        fixtureUrl: `http://127.0.0.1:${port}`,
        databaseUrl: database.url,
      });
    },
  );
  process.once('disconnect', async () => {
    fixtureServer.close();
    await server.close();
    await database.drop();
  });
});
