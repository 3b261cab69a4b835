import { and, eq } from 'drizzle-orm';
import { getRecordColumns } from '../../db/companyRecords.ts';
import { checklistResults } from '../../db/schema/index.ts';
import {
  matchRecentDays,
  matchSelection,
  restrictDriver,
  type ReadScope,
  type Selection,
} from '../sync/selection.ts';
import type { ChecklistResult } from './schemas.ts';

const WORKING_SET_DAYS = 2;

/** The working set holds only the caller's own results; allocators read the others on demand. */
export function loadChecklistResults(
  { db, caller }: ReadScope,
  selection: Selection,
): Promise<ChecklistResult[]> {
  const isOwn = eq(checklistResults.driverId, caller.userId);
  const isSelected = matchSelection(checklistResults, caller, selection, (now) =>
    and(isOwn, matchRecentDays(checklistResults.completedAt, now, WORKING_SET_DAYS)),
  );
  return db
    .select(getRecordColumns(checklistResults))
    .from(checklistResults)
    .where(and(isSelected, restrictDriver(caller, isOwn)));
}
