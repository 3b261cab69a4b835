import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { defineBatchedQuery } from '../../db/batchedQuery.ts';
import { definePreparedQuery } from '../../db/preparedQuery.ts';
import { changes, syncCounters } from '../../db/schema/index.ts';
import type { RecordReference } from '../../domain/sync.ts';
import type { SyncCounter } from './cursor.ts';
import type { ReadScope } from './selection.ts';

export const PAGE_SIZE = 500;

const { sequenceNumber, entityType, entityId } = changes;
const changeFields = { sequenceNumber, entityType, entityId };

function matchChanges(audience?: SQL): SQL | undefined {
  return and(
    eq(changes.companyId, sql.placeholder('companyId')),
    gt(sequenceNumber, sql.placeholder('after')),
    lte(sequenceNumber, sql.placeholder('through')),
    audience,
  );
}

const getCountersQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(syncCounters)
    .where(sql`${syncCounters.companyId} = any(${sql.placeholder('companyIds')})`)
    .prepare('sync_counters'),
);

const findCounter = defineBatchedQuery(async (db, companyIds: readonly string[]) => {
  const counters = await getCountersQuery(db).execute({ companyIds });
  return companyIds.map((id) => counters.find((counter) => counter.companyId === id));
});

const getAllocatorChangesQuery = definePreparedQuery((db) =>
  db
    .select(changeFields)
    .from(changes)
    .where(matchChanges())
    .orderBy(sequenceNumber)
    .limit(PAGE_SIZE)
    .prepare('allocator_changes'),
);

// A union reads two small index ranges. With OR, the planner scans the whole company's changes.
const getDriverChangesQuery = definePreparedQuery((db) =>
  db
    .select(changeFields)
    .from(changes)
    .where(matchChanges(eq(changes.driverId, sql.placeholder('userId'))))
    .unionAll(
      db
        .select(changeFields)
        .from(changes)
        .where(matchChanges(sql`${changes.isBroadcast}`)),
    )
    .orderBy(sql`sequence_number`)
    .limit(PAGE_SIZE)
    .prepare('driver_changes'),
);

export async function readSyncCounter({
  db,
  caller: { companyId },
}: ReadScope): Promise<SyncCounter> {
  const counter = await findCounter(db, companyId);
  if (!counter) throw new Error(`No sync counter for companyId ${companyId}`);
  return counter;
}

/** Returns one page of the caller's changes with a sequence number in (`after`, `through`]. */
export async function readChanges(
  { db, caller }: ReadScope,
  after: number,
  through: number,
): Promise<(RecordReference & { sequenceNumber: number })[]> {
  if (after === through) return [];
  const getQuery = caller.role === 'driver' ? getDriverChangesQuery : getAllocatorChangesQuery;
  return getQuery(db).execute({
    companyId: caller.companyId,
    userId: caller.userId,
    after,
    through,
  });
}
