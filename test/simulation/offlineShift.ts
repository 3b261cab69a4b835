import { randomUUID } from 'node:crypto';
import { DEFAULT_JOB_REQUIREMENTS } from '@/server/src/domain/jobs';
import { JOB_STEP_KINDS } from '@/server/src/domain/jobSteps';
import {
  PNG_BASE64,
  buildChecklist,
  buildQuantities,
  createJob,
} from '@/server/test/support/apiActions';
import { queueMassRecord, queueRestEvent, queueStep } from '@/test/support/sessionActions';
import { setUpCompany } from '@/test/support/testCompany';
import { createTestDevice } from '@/test/support/testDevice';
import { startSignedInRuntime } from '@/test/support/testRuntime';

const JOB_COUNT = 9;
const JOBS_PER_REST = 3;
const SHIFT_DURATION_MS = 12 * 3_600_000;
const STEP_DURATION_MS = 12 * 60_000;
const REST_DURATION_MS = 36 * 60_000;
const PROOF_KINDS = { load: ['docket', 'pop'], complete: ['pod'] };

async function buildProof({ media }, kind, photoBase64) {
  const isDocket = kind === 'docket';
  return {
    kind,
    photoUrls: [await media.queueBase64(photoBase64)],
    signatureUrl: isDocket ? null : await media.queueBase64(PNG_BASE64),
    signerName: isDocket ? null : 'Site supervisor',
    noSignerAvailable: false,
    docketNo: isDocket ? randomUUID().slice(0, 8) : null,
  };
}

async function queueTurnaround({ session, device }, job, photoBase64) {
  for (const kind of JOB_STEP_KINDS) {
    const proofs = await Promise.all(
      (PROOF_KINDS[kind] ?? []).map((proofKind) => buildProof(session, proofKind, photoBase64)),
    );
    const quantities = proofs.length > 0 ? buildQuantities(job, 20) : [];
    await queueStep(session, job.id, kind, { quantities, proofs });
    if (kind === 'load') await queueMassRecord(session, job.id);
    device.advanceClock(STEP_DURATION_MS);
  }
}

/** Returns a driver who is still offline after a 12-hour shift of nine turnarounds and two rests. */
export async function setUpOfflineShift(photoBase64 = PNG_BASE64) {
  const { company, allocator } = await setUpCompany();
  const jobs = [];
  for (let index = 0; index < JOB_COUNT; index++) {
    jobs.push(await createJob(allocator, company, { requires: DEFAULT_JOB_REQUIREMENTS }));
  }
  const device = createTestDevice();
  device.advanceClock(-SHIFT_DURATION_MS);
  const context = await startSignedInRuntime(company.driver, device);
  const { session } = context;
  const getNow = () => device.services.clock.now().toISOString();
  device.setOffline(true);

  const prestart = buildChecklist(company.prestartTemplate, [], getNow());
  const shiftId = prestart.id;
  await session.outbox.enqueue('shiftStart', {
    id: shiftId,
    vehicleId: company.vehicle.id,
    prestart,
  });
  for (const [index, job] of jobs.entries()) {
    if (index > 0 && index % JOBS_PER_REST === 0) {
      await queueRestEvent(session, 'rest_start');
      device.advanceClock(REST_DURATION_MS);
      await queueRestEvent(session, 'rest_end');
    }
    await queueTurnaround(context, job, photoBase64);
  }
  await session.outbox.enqueue('shiftEnd', { id: randomUUID(), shiftId, endAt: getNow() });
  return { ...context, allocator };
}
