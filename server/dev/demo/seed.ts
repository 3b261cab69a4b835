import { eq, max, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { runTransaction, type Database } from '../../src/db/client.ts';
import * as schema from '../../src/db/schema/index.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { seedBoard } from './board.ts';
import { DEMO_COMPANY_ID, insertDemoCompany } from './company.ts';
import { seedCorrections } from './corrections.ts';
import { seedDocuments } from './documents.ts';
import { seedMessages } from './messages.ts';
import { seedProblem } from './problems.ts';
import { seedRuns } from './runs.ts';
import { seedUsers } from './users.ts';

async function wasDemoUsedToday({ db, clock }: Dependencies): Promise<boolean> {
  const { jobs } = schema;
  const [latest] = await db
    .select({ updatedAt: max(jobs.updatedAt) })
    .from(jobs)
    .where(eq(jobs.companyId, DEMO_COMPANY_ID));
  return DateTime.fromISO(latest?.updatedAt ?? '').hasSame(DateTime.fromJSDate(clock.now()), 'day');
}

/** One statement, so that foreign keys are checked only after every table is emptied. */
async function deleteDemoCompany(db: Database): Promise<void> {
  const deletions = Object.values(schema)
    .filter((table) => 'companyId' in table)
    .map(
      (table, index) =>
        sql`${sql.identifier(`deletion_${index}`)} as (delete from ${table} where company_id = ${DEMO_COMPANY_ID})`,
    );
  await db.execute(
    sql`with ${sql.join(deletions, sql`, `)} delete from ${schema.companies} where id = ${DEMO_COMPANY_ID}`,
  );
}

/**
 * Builds the demo company relative to now, unless it has been used today. It is one transaction, so
 * an interrupted run leaves no partial company.
 */
export async function seedDemoCompany(dependencies: Dependencies): Promise<void> {
  if (await wasDemoUsedToday(dependencies)) return;
  console.log('Seeding the demo company…');
  await runTransaction(dependencies.db, async (db) => {
    await deleteDemoCompany(db);
    await dependencies.mediaDisk.deleteAll(DEMO_COMPANY_ID);
    const company = await insertDemoCompany({ ...dependencies, db });
    await seedRuns(company);
    await seedBoard(company);
    await seedDocuments(company);
    await seedMessages(company);
    await seedProblem(company);
    await seedUsers(company);
    await seedCorrections(company);
  });
}
