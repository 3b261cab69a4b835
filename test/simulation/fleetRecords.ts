import { randomUUID } from 'node:crypto';
import { JOB_STEP_KINDS, applyJobStep } from '@/server/src/domain/jobSteps';
import { buildMediaUrl } from '@/server/src/domain/media';
import { buildJobPlan, buildQuantities } from '@/server/test/support/apiActions';

const DRIVER_COUNT = 200;
const FATIGUE_DAY_COUNT = 28;
const MS_PER_HOUR = 3_600_000;
/** Each driver has seven completed jobs, one in progress and two planned. */
const STEP_COUNTS = [6, 6, 6, 6, 6, 6, 6, 3, 0, 0];
const REST_KINDS = ['rest_start', 'rest_end'];
const DAILY_EVENT_KINDS = ['work_start', ...REST_KINDS, ...REST_KINDS, ...REST_KINDS, 'work_end'];
const PROOF_KINDS = { load: ['docket', 'pop'], complete: ['pod'] };

function getPastInstant(ageHours) {
  return new Date(Date.now() - ageHours * MS_PER_HOUR).toISOString();
}

function buildProof(kind, capturedAt) {
  return {
    id: randomUUID(),
    kind,
    photoUrls: [buildMediaUrl(randomUUID())],
    signatureUrl: buildMediaUrl(randomUUID()),
    signerName: 'Site supervisor',
    noSignerAvailable: false,
    docketNo: 'NQ48213',
    capturedAt,
    lat: -33.870452,
    lng: 151.180731,
  };
}

function buildStep(job, kind) {
  const proofKinds = PROOF_KINDS[kind] ?? [];
  return {
    id: randomUUID(),
    kind,
    shiftId: randomUUID(),
    jobVersion: job.version,
    occurredAt: job.updatedAt,
    receivedAt: job.updatedAt,
    quantities: proofKinds.length > 0 ? buildQuantities(job, 20) : [],
    proofs: proofKinds.map((proofKind) => buildProof(proofKind, job.updatedAt)),
    driverId: job.driverId,
    vehicleId: randomUUID(),
    locationId: job.originId,
  };
}

/** Returns `job` with the steps after its own, up to a total of `stepCount`. */
export function addSteps(job, stepCount) {
  return JOB_STEP_KINDS.slice(job.steps.length, stepCount)
    .map((kind) => buildStep(job, kind))
    .reduce(applyJobStep, job);
}

export function buildJob(overrides = {}) {
  const reference = { id: randomUUID() };
  return {
    ...buildJobPlan({ driver: reference, origin: reference, destination: reference }),
    id: randomUUID(),
    jobNumber: 1001,
    source: 'allocator',
    copiedFromJobId: null,
    status: 'planned',
    runOrder: 1,
    version: 1,
    seenVersion: 1,
    changedFields: [],
    completedAt: null,
    cancelledAt: null,
    withdrawnAt: null,
    withdrawalReason: null,
    updatedAt: getPastInstant(0),
    steps: [],
    waitEvents: [],
    massRecords: [],
    corrections: [],
    documents: [],
    ...overrides,
  };
}

function buildFatigueEvents({ id: shiftId, driverId }) {
  return Array.from({ length: FATIGUE_DAY_COUNT }).flatMap((_, ageDays) =>
    DAILY_EVENT_KINDS.map((kind, index) => ({
      id: randomUUID(),
      driverId,
      shiftId,
      kind,
      at: getPastInstant(ageDays * 24 + DAILY_EVENT_KINDS.length - index),
      correctionReason: null,
      correctedAt: null,
    })),
  );
}

function buildDriver(index) {
  return {
    id: randomUUID(),
    name: `Driver ${index}`,
    email: `driver${index}@example.com`,
    role: 'driver',
    isAdmin: false,
    navPref: 'waze',
    voiceOn: true,
    joinedAt: getPastInstant(1000),
    archivedAt: null,
  };
}

function buildOpenShift({ id: driverId }) {
  return {
    id: randomUUID(),
    driverId,
    vehicleId: randomUUID(),
    prestartId: randomUUID(),
    status: 'open',
    startAt: getPastInstant(10),
    endAt: null,
  };
}

/** An allocator's records for 200 drivers: 2,000 jobs today and 44,800 fatigue events. */
export function buildFleetRecords() {
  const users = Array.from({ length: DRIVER_COUNT }, (_, index) => buildDriver(index));
  const shifts = users.map(buildOpenShift);
  const jobs = users.flatMap(({ id: driverId }) =>
    STEP_COUNTS.map((stepCount, runOrder) => {
      const updatedAt = getPastInstant(STEP_COUNTS.length - runOrder);
      return addSteps(buildJob({ driverId, runOrder, updatedAt }), stepCount);
    }),
  );
  return { users, shifts, jobs, fatigueEvents: shifts.flatMap(buildFatigueEvents) };
}

/** A null `fromCursor` gives a working set. */
export function buildPage(fromCursor, sequenceNumber, records) {
  return {
    fromCursor,
    cursor: `cursor.${sequenceNumber}`,
    sequenceNumber,
    isWorkingSet: fromCursor === null,
    hasMore: false,
    records,
    removed: [],
  };
}
