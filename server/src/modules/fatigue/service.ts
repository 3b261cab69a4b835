import { fatigueEvents } from '../../db/schema/index.ts';
import { buildCorrectionEvents, type FatigueCorrection } from '../../domain/fatigueCorrections.ts';
import { resolveShiftEnd } from '../../domain/shifts.ts';
import { ApiError } from '../../http/errors.ts';
import { loadOwnShift } from '../shifts/records.ts';
import { saveShiftEnd } from '../shifts/shiftEnd.ts';
import type { Mutation } from '../sync/mutation.ts';
import type { RestEvent } from './schemas.ts';

export async function insertFatigueEvent(
  mutation: Mutation,
  event: Omit<typeof fatigueEvents.$inferInsert, 'companyId'>,
): Promise<void> {
  await mutation.db.insert(fatigueEvents).values({ ...event, companyId: mutation.companyId });
  mutation.recordChange('fatigueEvents', event.id, [event.driverId]);
}

/** A closed shift still accepts a rest that was logged offline. */
export async function recordRestEvent(
  mutation: Mutation,
  eventId: string,
  event: RestEvent,
): Promise<void> {
  const { driverId } = await loadOwnShift(mutation, event.shiftId);
  await insertFatigueEvent(mutation, { ...event, id: eventId, driverId });
}

/** Adds the events that the driver forgot to log. No stored event is changed. */
export async function correctFatigueLog(
  mutation: Mutation,
  correction: FatigueCorrection,
): Promise<void> {
  const { kind, at } = correction.entry;
  const shift = await loadOwnShift(mutation, correction.shiftId);
  if (at < shift.startAt) {
    throw new ApiError(
      'invalid_request',
      `entry.at must not precede the shift's startAt ${shift.startAt}, received ${at}`,
    );
  }
  for (const event of buildCorrectionEvents(correction)) {
    await insertFatigueEvent(mutation, { ...event, driverId: shift.driverId });
  }
  if (kind === 'work_end') await saveShiftEnd(mutation, shift, resolveShiftEnd(shift, at));
}
