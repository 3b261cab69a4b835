import { randomUUID } from 'node:crypto';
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
