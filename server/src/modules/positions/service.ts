import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { positions, users } from '../../db/schema/index.ts';
import { isFutureDated } from '../../domain/positions.ts';
import type { RequestScope } from '../../http/router.ts';
import type { Position, PositionInput } from './schemas.ts';
import { definePreparedQuery } from '../../db/preparedQuery.ts';

const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(positions)
    .select(
      sql`select ${sql.placeholder('companyId')}::uuid, ${sql.placeholder('driverId')}::uuid, at, lat, lng
          from json_to_recordset(${sql.placeholder('json')}) as fix(at timestamptz, lat float8, lng float8)`,
    )
    .onConflictDoNothing()
    .prepare('insert_positions'),
);

/** Positions bypass the change log, whose lock and NOTIFY would serialise the fleet's commits. */
export async function insertPositions(
  { db, caller, clock }: RequestScope,
  inputs: PositionInput[],
): Promise<void> {
  const now = clock.now();
  const json = JSON.stringify(inputs.filter((input) => !isFutureDated(input.at, now)));
  await getInsertQuery(db).execute({ companyId: caller.companyId, driverId: caller.userId, json });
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
