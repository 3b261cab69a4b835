import type { RawJson } from '../../http/rawJson.ts';
import type { RequestScope } from '../../http/router.ts';
import { PAGE_SIZE, readChangeLog } from './changeQueries.ts';
import { formatCursor, isCursorUsable, parseSequenceNumber } from './cursor.ts';
import { loadChangedRecords, loadWorkingSet } from './recordLoaders.ts';
import type { RecordSet, SyncPage } from './schemas.ts';

type RawSyncPage = Omit<SyncPage, 'records'> & { records: RawJson<RecordSet> };

/** Returns the changes after `fromCursor`, or the working set when the cursor is unusable. */
export async function readSyncPage(
  scope: RequestScope,
  fromCursor: string | null,
): Promise<RawSyncPage> {
  const { caller, clock } = scope;
  // Read the log first: records read afterwards are at least as new as the returned cursor.
  const { counter, changes } = await readChangeLog(scope, parseSequenceNumber(fromCursor));

  if (!isCursorUsable(counter, caller, fromCursor)) {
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

  const sequenceNumber = changes[PAGE_SIZE - 1]?.sequenceNumber ?? counter.sequenceNumber;
  return {
    fromCursor,
    cursor: formatCursor(counter, caller, sequenceNumber),
    sequenceNumber,
    isWorkingSet: false,
    hasMore: sequenceNumber < counter.sequenceNumber,
    ...(await loadChangedRecords(scope, changes)),
  };
}
