import type { syncCounters } from '../../db/schema/index.ts';
import type { Caller } from '../access/caller.ts';

export type SyncCounter = typeof syncCounters.$inferSelect;

/** A cursor is valid for one database epoch and one access level, since both decide the view. */
export function formatCursor(counter: SyncCounter, caller: Caller, sequenceNumber: number): string {
  return `${counter.syncEpoch}.${caller.isAdmin ? 'admin' : caller.role}.${sequenceNumber}`;
}

/** Returns null for a missing or malformed cursor. */
export function parseSequenceNumber(cursor: string | null): number | null {
  const sequenceNumber = Number(cursor?.split('.').at(-1));
  return Number.isSafeInteger(sequenceNumber) ? sequenceNumber : null;
}

/** Whether the change log can continue from `cursor`. */
export function isCursorUsable(
  counter: SyncCounter,
  caller: Caller,
  cursor: string | null,
): boolean {
  const sequenceNumber = parseSequenceNumber(cursor);
  return (
    sequenceNumber !== null &&
    cursor === formatCursor(counter, caller, sequenceNumber) &&
    sequenceNumber >= counter.prunedSequenceNumber &&
    sequenceNumber <= counter.sequenceNumber
  );
}
