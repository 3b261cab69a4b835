import { randomUUID } from 'node:crypto';
import { buildChecklist, buildQuantities } from '../../support/apiActions.ts';
import {
  ACCEPTED,
  ALLOCATOR_ONLY,
  DRIVER_CAPTURE,
  DRIVER_ONLY,
  DRIVER_RECORD,
} from '../policies.ts';
import { buildMassRecord } from '../scenario.ts';

function buildPickupWait({ company, shift, now }) {
  return {
    stop: 'pickup',
    locationId: company.origin.id,
    source: 'gps',
    enteredAt: shift.startAt,
    leftAt: now,
  };
}

function buildPickupProof({ unattachedPhotoUrl, now }) {
  return {
    id: randomUUID(),
    kind: 'pop',
    photoUrls: [unattachedPhotoUrl],
    signatureUrl: unattachedPhotoUrl,
    signerName: 'Loader operator',
    noSignerAvailable: false,
    docketNo: null,
    capturedAt: now,
    lat: -33.7,
    lng: 151.08,
  };
}

export const captureRows = {
  startShift: {
    ...DRIVER_CAPTURE,
    otherDriver: ACCEPTED,
    buildRequest: ({ company }) => ({
      params: { shiftId: randomUUID() },
      json: {
        vehicleId: company.otherVehicle.id,
        prestart: buildChecklist(company.prestartTemplate),
      },
    }),
  },
  endShift: {
    ...DRIVER_RECORD,
    suspended: ACCEPTED,
    buildRequest: ({ shift, now }) => ({
      params: { shiftId: shift.id },
      json: { mutationId: randomUUID(), endAt: now },
    }),
  },
  submitChecklistResult: {
    ...DRIVER_CAPTURE,
    otherDriver: 422,
    buildRequest: ({ company, shift, startedJob }) => ({
      json: {
        ...buildChecklist(company.restraintTemplate, ['false']),
        vehicleId: shift.vehicleId,
        shiftId: shift.id,
        jobId: startedJob.id,
      },
    }),
  },
  getChecklistResult: {
    ...DRIVER_RECORD,
    buildRequest: ({ shift }) => ({ params: { resultId: shift.prestartId } }),
  },
  recordJobStep: {
    ...DRIVER_CAPTURE,
    buildRequest: (scenario) => ({
      params: { jobId: scenario.startedJob.id, stepId: randomUUID() },
      json: {
        kind: 'load',
        shiftId: scenario.shift.id,
        jobVersion: 1,
        occurredAt: scenario.now,
        quantities: buildQuantities(scenario.startedJob, 20),
        proofs: [buildPickupProof(scenario)],
        checklists: [buildChecklist(scenario.company.restraintTemplate)],
        waitEvents: [{ id: randomUUID(), ...buildPickupWait(scenario) }],
      },
    }),
  },
  saveWaitEvent: {
    ...DRIVER_CAPTURE,
    buildRequest: (scenario) => ({
      params: { jobId: scenario.startedJob.id, waitId: randomUUID() },
      json: { mutationId: randomUUID(), ...buildPickupWait(scenario) },
    }),
  },
  recordMass: {
    ...DRIVER_CAPTURE,
    buildRequest: (scenario) => ({
      params: { jobId: scenario.startedJob.id, recordId: randomUUID() },
      json: buildMassRecord(scenario),
    }),
  },
  recordCorrection: {
    ...DRIVER_RECORD,
    suspended: ACCEPTED,
    buildRequest: ({ completedJob, shift, now }) => ({
      params: { jobId: completedJob.id, correctionId: randomUUID() },
      json: {
        stop: 'drop',
        loadLineId: completedJob.loadLines[0].id,
        quantity: 19,
        docketNo: null,
        reason: 'Misread the docket',
        shiftId: shift.id,
        createdAt: now,
      },
    }),
  },
  recordRestEvent: {
    ...DRIVER_CAPTURE,
    otherDriver: 422,
    buildRequest: ({ shift, now }) => ({
      params: { eventId: randomUUID() },
      json: { shiftId: shift.id, kind: 'rest_start', at: now },
    }),
  },
  correctFatigueLog: {
    ...DRIVER_CAPTURE,
    otherDriver: 422,
    buildRequest: ({ shift, now }) => ({
      json: {
        id: randomUUID(),
        restStartId: randomUUID(),
        shiftId: shift.id,
        entry: { kind: 'rest', at: shift.startAt, endAt: now },
        reason: 'Forgot to log it',
        correctedAt: now,
      },
    }),
  },
  sendPositions: {
    ...DRIVER_ONLY,
    buildRequest: ({ now }) => ({ json: { positions: [{ lat: -33.7, lng: 151.08, at: now }] } }),
  },
  getLatestPositions: { ...ALLOCATOR_ONLY, buildRequest: () => ({}) },
};
