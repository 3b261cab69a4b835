import { matchRecord } from '../../db/companyRecords.ts';
import { shifts } from '../../db/schema/index.ts';
import type { Mutation } from '../sync/mutation.ts';
import { closeOpenWaits } from '../waits/service.ts';
import type { Shift } from './schemas.ts';

/** Closes an open shift with its waits, or moves the end of a closed one. */
export async function saveShiftEnd(mutation: Mutation, shift: Shift, endAt: string): Promise<void> {
  await mutation.db
    .update(shifts)
    .set({ status: 'closed', endAt })
    .where(matchRecord(shifts, mutation.companyId, shift.id));
  mutation.recordChange('shifts', shift.id, [shift.driverId]);
  if (shift.status === 'open') await closeOpenWaits(mutation, shift.driverId, endAt);
}
