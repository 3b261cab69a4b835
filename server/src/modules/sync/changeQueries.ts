import { sql, type SQL } from 'drizzle-orm';
import { defineBatchedQuery } from '../../db/batchedQuery.ts';
import { definePreparedQuery } from '../../db/preparedQuery.ts';
import { changes, syncCounters } from '../../db/schema/index.ts';
import type { RecordReference } from '../../domain/sync.ts';
import type { SyncCounter } from './cursor.ts';
import type { ReadScope } from './selection.ts';

export const PAGE_SIZE = 500;

type LoggedChange = RecordReference & { sequenceNumber: number };

interface ChangeRequest {
  companyId: string;
  /** Null for an allocator, who receives every change. */
  driverId: string | null;
  after: number;
  through: number;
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

function selectChangePage(audience: SQL): SQL {
  return sql`(
    select sequence_number as "sequenceNumber", entity_type as "entityType", entity_id as "entityId"
    from ${changes}
    where company_id = request."companyId" and ${audience}
      and sequence_number > request.after and sequence_number <= request.through
    order by sequence_number limit ${PAGE_SIZE})`;
}

// A union reads one small index range per audience. With OR, the planner scans the whole company.
const requestedChanges = sql<LoggedChange[]>`to_json(array(
  select change from (
    ${selectChangePage(sql`request."driverId" is null`)}
    union all ${selectChangePage(sql`driver_id = request."driverId"`)}
    union all ${selectChangePage(sql`is_broadcast and request."driverId" is not null`)}
  ) change order by "sequenceNumber" limit ${PAGE_SIZE}))`;

const getChangesQuery = definePreparedQuery((db) =>
  db
    .select({ changes: requestedChanges })
    .from(
      sql`json_to_recordset(${sql.placeholder('json')})
          request("companyId" uuid, "driverId" uuid, after bigint, through bigint)`,
    )
    .prepare('changes'),
);

const queryChanges = defineBatchedQuery((db, requests: readonly ChangeRequest[]) =>
  getChangesQuery(db).execute({ json: JSON.stringify(requests) }),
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
): Promise<LoggedChange[]> {
  if (after === through) return [];
  const driverId = caller.role === 'driver' ? caller.userId : null;
  const result = await queryChanges(db, { companyId: caller.companyId, driverId, after, through });
  return result.changes;
}
