import { and, eq, gt, lte, or } from 'drizzle-orm';
import { changes, syncCounters } from '../../db/schema/index.ts';
import type { RequestScope } from '../../http/router.ts';
import { formatCursor, parseCursor } from './cursor.ts';
import { loadChangedRecords, loadWorkingSet } from './recordLoaders.ts';
import type { SyncPage } from './schemas.ts';
import { restrictDriver } from './selection.ts';

const PAGE_SIZE = 500;

/** Returns the changes after `fromCursor`, or the working set when the cursor is unusable. */
export async function readSyncPage(
  scope: RequestScope,
  fromCursor: string | null,
): Promise<SyncPage> {
  const { db, caller, clock } = scope;
  // Read the counter first: records read afterwards are at least as new as the returned cursor.
  const [counter] = await db
    .select()
    .from(syncCounters)
    .where(eq(syncCounters.companyId, caller.companyId));
  if (!counter) throw new Error(`No sync counter for companyId ${caller.companyId}`);

  const fromSequenceNumber = parseCursor(counter, caller, fromCursor);
  if (fromSequenceNumber === null) {
    return {
      fromCursor,
      cursor: formatCursor(counter, caller, counter.sequenceNumber),
      sequenceNumber: counter.sequenceNumber,
      isWorkingSet: true,
      hasMore: false,
      records: await loadWorkingSet(scope, clock.now()),
      removed: [],
    };
  }

  const rows = await db
    .select({
      sequenceNumber: changes.sequenceNumber,
      entityType: changes.entityType,
      entityId: changes.entityId,
    })
    .from(changes)
    .where(
      and(
        eq(changes.companyId, caller.companyId),
        gt(changes.sequenceNumber, fromSequenceNumber),
        lte(changes.sequenceNumber, counter.sequenceNumber),
        restrictDriver(
          caller,
          or(eq(changes.driverId, caller.userId), eq(changes.isBroadcast, true)),
        ),
      ),
    )
    .orderBy(changes.sequenceNumber)
    .limit(PAGE_SIZE);
  const sequenceNumber = rows[PAGE_SIZE - 1]?.sequenceNumber ?? counter.sequenceNumber;
  return {
    fromCursor,
    cursor: formatCursor(counter, caller, sequenceNumber),
    sequenceNumber,
    isWorkingSet: false,
    hasMore: sequenceNumber < counter.sequenceNumber,
    ...(await loadChangedRecords(scope, rows)),
  };
}
