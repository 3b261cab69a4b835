import { getChecklistOutcome, getChecklistPhotoUrls } from '@/server/src/domain/checklists';
import { resolveShiftEnd } from '@/server/src/domain/shifts';
import { addPrestartFaults } from '@/server/src/domain/vehicles';
import { endShift, startShift, submitChecklistResult } from '@/services/api/generated/api';
import type {
  ChecklistResultInput,
  FatigueEvent,
  RecordSet,
  Shift,
  ShiftStart,
} from '@/services/api/generated/api.schemas';
import type { Records } from '../records';
import { findOpenShift } from '../selectors';
import { describePhotos, type OutboxOperation } from './operation';
import { closeOpenWaits } from './waits';

function applyChecklistResult(
  input: ChecklistResultInput,
  records: Records,
  driverId: string,
): RecordSet {
  const vehicle = input.type === 'prestart' ? records.vehicles[input.vehicleId] : undefined;
  return {
    checklistResults: [{ ...input, driverId, result: getChecklistOutcome(input.answers) }],
    vehicles: vehicle && [{ ...vehicle, faults: addPrestartFaults(vehicle.faults, input) }],
  };
}

export function buildFatigueEvent(
  shift: Pick<Shift, 'id' | 'driverId'>,
  event: Pick<FatigueEvent, 'id' | 'kind' | 'at'>,
): FatigueEvent {
  const { id: shiftId, driverId } = shift;
  return { ...event, shiftId, driverId, correctionReason: null, correctedAt: null };
}

/** Closes an open shift with its waits, or moves the end of a closed one. */
export function applyShiftEnd(shift: Shift, records: Records, endAt: string): RecordSet {
  return {
    shifts: [{ ...shift, status: 'closed', endAt }],
    jobs: shift.status === 'open' ? closeOpenWaits(records, shift.driverId, endAt) : [],
  };
}

function closeShift(
  shift: Shift,
  records: Records,
  workEnd: { id: string; at: string },
): RecordSet {
  const endAt = resolveShiftEnd(shift, workEnd.at);
  return {
    ...applyShiftEnd(shift, records, endAt),
    fatigueEvents: [buildFatigueEvent(shift, { id: workEnd.id, kind: 'work_end', at: endAt })],
  };
}

const checklistResult: OutboxOperation<ChecklistResultInput> = {
  kind: 'capture',
  send: submitChecklistResult,
  apply: applyChecklistResult,
  getRecordIds: ({ id, shiftId, jobId }) => ({ writes: [id], reads: [shiftId, jobId] }),
  getMedia: (input) => describePhotos(getChecklistPhotoUrls(input)),
  describe: ({ name, vehicleId }, records) => ({
    icon: 'clipboard-outline',
    title: name,
    detail: records.vehicles[vehicleId]?.rego,
  }),
};

const shiftStart: OutboxOperation<ShiftStart & { id: string }> = {
  kind: 'capture',
  send: ({ id, ...body }, api) => startShift(id, body, api),
  apply({ id, vehicleId, prestart }, records, driverId) {
    if (records.shifts[id]) return {};
    const startAt = prestart.startedAt;
    const olderShift = findOpenShift(records, driverId);
    // The server gives this work_end its own id, and it arrives together with the new shift.
    const closure = olderShift
      ? closeShift(olderShift, records, { id: `${olderShift.id}.end`, at: startAt })
      : {};
    const shift: Shift = {
      id,
      driverId,
      vehicleId,
      prestartId: prestart.id,
      status: 'open',
      startAt,
      endAt: null,
    };
    return {
      ...applyChecklistResult(
        { ...prestart, vehicleId, shiftId: id, jobId: null },
        records,
        driverId,
      ),
      jobs: closure.jobs,
      shifts: [...(closure.shifts ?? []), shift],
      fatigueEvents: [
        ...(closure.fatigueEvents ?? []),
        buildFatigueEvent(shift, { id, kind: 'work_start', at: startAt }),
      ],
    };
  },
  getRecordIds: ({ id }) => ({ writes: [id] }),
  getMedia: ({ prestart }) => describePhotos(getChecklistPhotoUrls(prestart)),
  describe: ({ vehicleId }, records) => ({
    icon: 'log-in-outline',
    title: 'Shift started',
    detail: records.vehicles[vehicleId]?.rego,
  }),
};

const shiftEnd: OutboxOperation<{ id: string; shiftId: string; endAt: string }> = {
  kind: 'capture',
  send: ({ id, shiftId, endAt }, api) => endShift(shiftId, { mutationId: id, endAt }, api),
  apply({ id, shiftId, endAt }, records) {
    const shift = records.shifts[shiftId];
    return shift?.status === 'open' ? closeShift(shift, records, { id, at: endAt }) : {};
  },
  getRecordIds: ({ shiftId }) => ({ writes: [shiftId] }),
  describe: () => ({ icon: 'log-out-outline', title: 'Shift ended' }),
};

export const shiftOperations = { checklistResult, shiftStart, shiftEnd };
