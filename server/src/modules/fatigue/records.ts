import { and, eq } from 'drizzle-orm';
import { getRecordColumns } from '../../db/companyRecords.ts';
import { fatigueEvents } from '../../db/schema/index.ts';
import {
  matchRecentDays,
  matchSelection,
  restrictDriver,
  type ReadScope,
  type Selection,
} from '../sync/selection.ts';
import type { FatigueEvent } from './schemas.ts';

const WORKING_SET_DAYS = 28;

export function loadFatigueEvents(
  { db, caller }: ReadScope,
  selection: Selection,
): Promise<FatigueEvent[]> {
  const isSelected = matchSelection(fatigueEvents, caller, selection, (now) =>
    matchRecentDays(fatigueEvents.at, now, WORKING_SET_DAYS),
  );
  return db
    .select(getRecordColumns(fatigueEvents))
    .from(fatigueEvents)
    .where(and(isSelected, restrictDriver(caller, eq(fatigueEvents.driverId, caller.userId))));
}
