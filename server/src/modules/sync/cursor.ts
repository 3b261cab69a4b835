import type { syncCounters } from '../../db/schema/index.ts';
import type { Caller } from '../access/caller.ts';

export type SyncCounter = typeof syncCounters.$inferSelect;

/** A cursor is valid for one database epoch and one access level, since both decide the view. */
function buildCursorPrefix(counter: SyncCounter, caller: Caller): string {
  return `${counter.syncEpoch}.${caller.isAdmin ? 'admin' : caller.role}.`;
}

export function formatCursor(counter: SyncCounter, caller: Caller, sequenceNumber: number): string {
  return `${buildCursorPrefix(counter, caller)}${sequenceNumber}`;
}

/** Returns the cursor's sequence number, or null when the change log cannot continue from it. */
export function parseCursor(
  counter: SyncCounter,
  caller: Caller,
  cursor: string | null,
): number | null {
  const prefix = buildCursorPrefix(counter, caller);
  if (!cursor?.startsWith(prefix)) return null;
  const sequenceNumber = Number(cursor.slice(prefix.length));
  const isInLog =
    sequenceNumber >= counter.prunedSequenceNumber && sequenceNumber <= counter.sequenceNumber;
  return Number.isInteger(sequenceNumber) && isInLog ? sequenceNumber : null;
}
