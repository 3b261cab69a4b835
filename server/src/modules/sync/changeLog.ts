import { eq, sql } from 'drizzle-orm';
import { runTransaction, type Database, type DatabasePool } from '../../db/client.ts';
import { definePreparedQuery } from '../../db/preparedQuery.ts';
import { changes, syncCounters } from '../../db/schema/index.ts';
import type { EntityType } from '../../domain/sync.ts';
import { notifyChanges } from '../live/changeNotifications.ts';

/** The drivers who receive a change. Allocators receive every change. */
type Audience = (string | null)[] | 'allDrivers';

export type Change = Omit<typeof changes.$inferSelect, 'companyId' | 'sequenceNumber'>;

export interface CompanyTransaction {
  db: Database;
  companyId: string;
  recordChange: (entityType: EntityType, entityId: string, audience: Audience) => void;
  /** The changes recorded so far. */
  changes: readonly Change[];
}

const isCompanyCounter = eq(syncCounters.companyId, sql.placeholder('companyId'));

const getLockCounterQuery = definePreparedQuery((db) =>
  db
    .select({ sequenceNumber: syncCounters.sequenceNumber })
    .from(syncCounters)
    .where(isCompanyCounter)
    .for('update')
    .prepare('lock_counter'),
);

const getAppendChangesQuery = definePreparedQuery((db) =>
  db
    .with(
      db.$with('advanced').as(
        db
          .update(syncCounters)
          .set({ sequenceNumber: sql`${sql.placeholder('sequenceNumber')}` })
          .where(isCompanyCounter),
      ),
    )
    .insert(changes)
    .select(
      sql`select * from json_to_recordset(${sql.placeholder('json')})
          as change("companyId" uuid, "sequenceNumber" bigint, "entityType" text,
                    "entityId" uuid, "driverId" uuid, "isBroadcast" boolean)`,
    )
    .prepare('append_changes'),
);

function buildChanges(entityType: EntityType, entityId: string, audience: Audience): Change[] {
  const isBroadcast = audience === 'allDrivers';
  const driverIds = isBroadcast ? [] : [...new Set(audience)].filter((id) => id !== null);
  if (driverIds.length === 0) return [{ entityType, entityId, driverId: null, isBroadcast }];
  return driverIds.map((driverId) => ({ entityType, entityId, driverId, isBroadcast }));
}

async function appendChanges(
  transaction: CompanyTransaction,
  lastSequenceNumber: number,
): Promise<number> {
  const { db, companyId } = transaction;
  const rows = transaction.changes.map((change, index) => ({
    ...change,
    companyId,
    sequenceNumber: lastSequenceNumber + index + 1,
  }));
  if (rows.length === 0) return lastSequenceNumber;

  const sequenceNumber = lastSequenceNumber + rows.length;
  await getAppendChangesQuery(db).execute({
    companyId,
    sequenceNumber,
    json: JSON.stringify(rows),
  });
  await notifyChanges(db, companyId, rows);
  return sequenceNumber;
}

/**
 * Runs `write` in a transaction that holds the company's counter lock, and returns the company's
 * sequence number after it. The lock makes sequence numbers follow commit order, so a cursor never
 * skips a change. It also serialises the company's writes: do no hashing or file I/O in `write`.
 */
export function runCompanyTransaction(
  pool: DatabasePool,
  companyId: string,
  write: (transaction: CompanyTransaction) => Promise<void>,
): Promise<number> {
  return runTransaction(pool, async (db) => {
    const [counter] = await getLockCounterQuery(db).execute({ companyId });
    if (!counter) throw new Error(`No sync counter for companyId ${companyId}`);

    const recordedChanges: Change[] = [];
    const transaction: CompanyTransaction = {
      db,
      companyId,
      changes: recordedChanges,
      recordChange: (entityType, entityId, audience) => {
        recordedChanges.push(...buildChanges(entityType, entityId, audience));
      },
    };
    await write(transaction);
    return appendChanges(transaction, counter.sequenceNumber);
  });
}
