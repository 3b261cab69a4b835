import { randomUUID } from 'node:crypto';
import { getMassLimits } from '@/server/src/domain/mass';
import { PNG_BASE64 } from '@/server/test/support/apiActions';
import { submitJobStep } from '@/services/jobs/submitJobStep';
import { findOpenShift } from '@/services/sync/selectors';
import { getRecords } from './testRuntime';

/** Queues a step as the screens do, on the job and shift that the session shows. */
export function queueStep(session, jobId, kind, captures) {
  const records = getRecords(session);
  return submitJobStep(session, {
    job: records.jobs[jobId],
    shift: findOpenShift(records, session.userId),
    kind,
    captures,
  });
}

export async function buildPodCaptures({ media, services }) {
  const proof = {
    kind: 'pod',
    photoUrls: [await media.queueFile(services.camera.createPhoto().uri)],
    signatureUrl: await media.queueBase64(PNG_BASE64),
    signerName: 'Site supervisor',
    noSignerAvailable: false,
    docketNo: null,
  };
  return { stepId: randomUUID(), quantities: [], proofs: [proof], checklists: [] };
}

export async function queuePod(session, jobId) {
  await queueStep(session, jobId, 'complete', await buildPodCaptures(session));
}

/** Queues a weighing in the open shift, and returns its id. */
export async function queueMassRecord(session, jobId) {
  const records = getRecords(session);
  const { id: shiftId, vehicleId } = findOpenShift(records, session.userId);
  const id = randomUUID();
  await session.outbox.enqueue('massRecord', {
    id,
    jobId,
    shiftId,
    vehicleId,
    grossKg: 35_000,
    axleKg: [6000, 14_000, 15_000],
    limits: getMassLimits(records.vehicles[vehicleId]),
    recordedAt: session.services.clock.now().toISOString(),
  });
  return id;
}

/** Queues a rest_start or rest_end in the open shift, and returns its id. */
export async function queueRestEvent(session, kind) {
  const id = randomUUID();
  await session.outbox.enqueue('restEvent', {
    id,
    kind,
    shiftId: findOpenShift(getRecords(session), session.userId).id,
    at: session.services.clock.now().toISOString(),
  });
  return id;
}
