import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { shifts } from '../../db/schema/index.ts';
import { getChecklistOutcome } from '../../domain/checklists.ts';
import { resolveShiftEnd } from '../../domain/shifts.ts';
import { isVehicleOutOfService } from '../../domain/vehicles.ts';
import { ApiError } from '../../http/errors.ts';
import { raiseAlert } from '../alerts/service.ts';
import { insertChecklistResult } from '../checklistResults/service.ts';
import { insertFatigueEvent } from '../fatigue/service.ts';
import type { Mutation } from '../sync/mutation.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';
import type { Shift, ShiftStart } from './schemas.ts';
import { saveShiftEnd } from './shiftEnd.ts';

async function closeShift(
  mutation: Mutation,
  shift: Shift,
  workEnd: { id: string; at: string },
): Promise<void> {
  const { id: shiftId, driverId } = shift;
  const endAt = resolveShiftEnd(shift, workEnd.at);
  await saveShiftEnd(mutation, shift, endAt);
  await insertFatigueEvent(mutation, {
    id: workEnd.id,
    driverId,
    shiftId,
    kind: 'work_end',
    at: endAt,
  });
}

/** Opens a shift from a passed pre-start, and closes the driver's older one. */
export async function startShift(
  mutation: Mutation,
  shiftId: string,
  { vehicleId, prestart }: ShiftStart,
): Promise<void> {
  const { db, companyId } = mutation;
  const driverId = mutation.caller.userId;
  const startAt = prestart.startedAt;
  if (prestart.type !== 'prestart' || getChecklistOutcome(prestart.answers) !== 'passed') {
    throw new ApiError('prestart_required', 'prestart must be a passed checklist of type prestart');
  }
  const vehicle = await loadVisibleRecord(mutation, 'vehicles', vehicleId);

  const olderShift = await db.query.shifts.findFirst({
    where: and(
      eq(shifts.companyId, companyId),
      eq(shifts.driverId, driverId),
      isNull(shifts.endAt),
    ),
  });
  if (olderShift) await closeShift(mutation, olderShift, { id: randomUUID(), at: startAt });

  await db.insert(shifts).values({
    companyId,
    id: shiftId,
    driverId,
    vehicleId,
    prestartId: prestart.id,
    status: 'open',
    startAt,
  });
  mutation.recordChange('shifts', shiftId, [driverId]);
  // The event reuses the shift's id, so the phone can show it before the server has stored it.
  await insertFatigueEvent(mutation, {
    id: shiftId,
    driverId,
    shiftId,
    kind: 'work_start',
    at: startAt,
  });
  await insertChecklistResult(mutation, { ...prestart, vehicleId, shiftId, jobId: null });

  if (vehicle.archivedAt || isVehicleOutOfService(vehicle)) {
    const state = vehicle.archivedAt ? 'archived' : 'out of service';
    const detail = `Started a shift in ${vehicle.rego}, which is ${state}`;
    await raiseAlert(mutation, { kind: 'sync_conflict', priority: 'high', detail, vehicleId });
  }
}

/** Ends the caller's own shift, or any shift for an allocator. The first end stands. */
export async function endShift(mutation: Mutation, shiftId: string, endAt: string): Promise<void> {
  const shift = await loadVisibleRecord(mutation, 'shifts', shiftId);
  if (shift.status === 'open') await closeShift(mutation, shift, { id: mutation.id, at: endAt });
}
