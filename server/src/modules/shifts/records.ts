import { and, eq, isNull, or } from 'drizzle-orm';
import { getRecordColumns } from '../../db/companyRecords.ts';
import { shifts } from '../../db/schema/index.ts';
import { ApiError } from '../../http/errors.ts';
import {
  matchRecentDays,
  matchSelection,
  restrictDriver,
  type ReadScope,
  type Selection,
} from '../sync/selection.ts';
import type { Shift } from './schemas.ts';

const WORKING_SET_DAYS = { driver: 28, allocator: 2 };

export function loadShifts({ db, caller }: ReadScope, selection: Selection): Promise<Shift[]> {
  const isSelected = matchSelection(shifts, caller, selection, (now) =>
    or(isNull(shifts.endAt), matchRecentDays(shifts.endAt, now, WORKING_SET_DAYS[caller.role])),
  );
  return db
    .select(getRecordColumns(shifts))
    .from(shifts)
    .where(and(isSelected, restrictDriver(caller, eq(shifts.driverId, caller.userId))));
}

/** Every shift has a passed pre-start, and a closed one still accepts late captures. */
export async function loadOwnShift(scope: ReadScope, shiftId: string): Promise<Shift> {
  const [shift] = await loadShifts(scope, { ids: [shiftId] });
  if (shift?.driverId !== scope.caller.userId) {
    throw new ApiError('prestart_required', `The caller has no shift with shiftId ${shiftId}`);
  }
  return shift;
}
