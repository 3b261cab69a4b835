import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { defineBatchedSelect } from '../../db/batchedSelect.ts';
import { selectJsonRows } from '../../db/jsonRows.ts';
import { changes, syncCounters } from '../../db/schema/index.ts';
import type { RecordReference } from '../../domain/sync.ts';
import type { SyncCounter } from './cursor.ts';
import type { ReadScope } from './selection.ts';

export const PAGE_SIZE = 500;

type LoggedChange = RecordReference & { sequenceNumber: number };

interface ChangeLogPage {
  counter: SyncCounter;
  changes: LoggedChange[];
}

function selectChangePage(audience: SQL): SQL {
  return sql`(
    select sequence_number as "sequenceNumber", entity_type as "entityType", entity_id as "entityId"
    from ${changes}
    where company_id = request."companyId" and ${audience} and sequence_number > request.after
    order by sequence_number limit ${PAGE_SIZE})`;
}

// A union reads one small index range per audience. With OR, the planner scans the whole company.
const requestedChanges = sql<LoggedChange[]>`to_json(array(
  select change from (
    ${selectChangePage(sql`request."driverId" is null`)}
    union all ${selectChangePage(sql`driver_id = request."driverId"`)}
    union all ${selectChangePage(sql`is_broadcast and request."driverId" is not null`)}
  ) change order by "sequenceNumber" limit ${PAGE_SIZE}))`;

const requestedCounters = selectJsonRows(getTableColumns(syncCounters), {
  from: syncCounters,
  where: eq(syncCounters.companyId, sql`request."companyId"`),
});

// driverId is null for an allocator, who receives every change.
const queryChanges = defineBatchedSelect({
  name: 'changes',
  requestColumns: { companyId: 'uuid', driverId: 'uuid', after: 'bigint' },
  fields: { counters: requestedCounters, changes: requestedChanges },
});

/**
 * Reads the company's counter and, from the same snapshot, one page of the caller's changes with
 * a sequence number above `after`. A null `after` matches no changes.
 */
export async function readChangeLog(
  { db, caller }: ReadScope,
  after: number | null,
): Promise<ChangeLogPage> {
  const { companyId } = caller;
  const driverId = caller.role === 'driver' ? caller.userId : null;
  const result = await queryChanges(db, { companyId, driverId, after });
  const [counter] = result.counters;
  if (!counter) throw new Error(`No sync counter for companyId ${companyId}`);
  return { counter, changes: result.changes };
}
