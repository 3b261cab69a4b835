import type { RequestScope } from '../../http/router.ts';
import { PAGE_SIZE, readChanges, readSyncCounter } from './changeQueries.ts';
import { formatCursor, parseCursor } from './cursor.ts';
import { loadChangedRecords, loadWorkingSet } from './recordLoaders.ts';
import type { SyncPage } from './schemas.ts';

/** Returns the changes after `fromCursor`, or the working set when the cursor is unusable. */
export async function readSyncPage(
  scope: RequestScope,
  fromCursor: string | null,
): Promise<SyncPage> {
  const { caller, clock } = scope;
  // Read the counter first: records read afterwards are at least as new as the returned cursor.
  const counter = await readSyncCounter(scope);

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

  const rows = await readChanges(scope, fromSequenceNumber, counter.sequenceNumber);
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
