import { getChecklistOutcome, getChecklistPhotoUrls } from '@/server/src/domain/checklists';
import { addPrestartFaults } from '@/server/src/domain/vehicles';
import { endShift, startShift, submitChecklistResult } from '@/services/api/generated/api';
import type {
  ChecklistResultInput,
  RecordSet,
  Shift,
  ShiftStart,
} from '@/services/api/generated/api.schemas';
import type { Records } from '../records';
import { findOpenShift } from '../selectors';
import { describePhotos, type OutboxOperation } from './operation';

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

function closeShift(shift: Shift, endAt: string): Shift {
  return { ...shift, status: 'closed', endAt };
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
      shifts: olderShift ? [closeShift(olderShift, startAt), shift] : [shift],
      fatigueEvents: [{ id, driverId, shiftId: id, kind: 'work_start', at: startAt }],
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
    if (shift?.status !== 'open') return {};
    return {
      shifts: [closeShift(shift, endAt)],
      fatigueEvents: [{ id, driverId: shift.driverId, shiftId, kind: 'work_end', at: endAt }],
    };
  },
  getRecordIds: ({ shiftId }) => ({ writes: [shiftId] }),
  describe: () => ({ icon: 'log-out-outline', title: 'Shift ended' }),
};

export const shiftOperations = { checklistResult, shiftStart, shiftEnd };
