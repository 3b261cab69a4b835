import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { defineBatchedQuery } from '../../db/batchedQuery.ts';
import type { Database } from '../../db/client.ts';
import { definePreparedQuery } from '../../db/preparedQuery.ts';
import { positions, users } from '../../db/schema/index.ts';
import { isFutureDated } from '../../domain/positions.ts';
import type { RequestScope } from '../../http/router.ts';
import type { Position, PositionInput } from './schemas.ts';

// The fixed order keeps two batches that hold the same retried positions from deadlocking.
const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(positions)
    .select(
      sql`select * from json_to_recordset(${sql.placeholder('json')})
          as fix("companyId" uuid, "driverId" uuid, at timestamptz, lat float8, lng float8)
          order by "companyId", "driverId", at`,
    )
    .onConflictDoNothing()
    .prepare('insert_positions'),
);

const insertRows = defineBatchedQuery(
  async (db, rowLists: readonly (typeof positions.$inferInsert)[][]) => {
    await getInsertQuery(db).execute({ json: JSON.stringify(rowLists.flat()) });
    return rowLists;
  },
);

/** Positions bypass the change log, whose lock and NOTIFY would serialise the fleet's commits. */
export async function insertPositions(
  { db, caller, clock }: RequestScope,
  inputs: PositionInput[],
): Promise<void> {
  const now = clock.now();
  const rows = inputs
    .filter(({ at }) => !isFutureDated(at, now))
    .map((input) => ({ ...input, companyId: caller.companyId, driverId: caller.userId }));
  await insertRows(db, rows);
}

export function loadLatestPositions(db: Database, companyId: string): Promise<Position[]> {
  const latest = db
    .select()
    .from(positions)
    .where(and(eq(positions.companyId, users.companyId), eq(positions.driverId, users.id)))
    .orderBy(desc(positions.at))
    .limit(1)
    .as('latest');
  return db
    .select({ driverId: latest.driverId, lat: latest.lat, lng: latest.lng, at: latest.at })
    .from(users)
    .crossJoinLateral(latest)
    .where(and(eq(users.companyId, companyId), isNull(users.archivedAt)));
}
