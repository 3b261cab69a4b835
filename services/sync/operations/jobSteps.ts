import { JOB_STEP_LABELS } from '@/constants/jobLabels';
import { getChecklistPhotoUrls } from '@/server/src/domain/checklists';
import { applyJobStep, getStepStop, getStopLocationId } from '@/server/src/domain/jobSteps';
import { mergeWaitEvent } from '@/server/src/domain/waits';
import { markJobSeen, recordJobStep } from '@/services/api/generated/api';
import type { JobStepInput } from '@/services/api/generated/api.schemas';
import { describeJob } from '../selectors';
import { describePhotos, type OutboxOperation } from './operation';

const jobStep: OutboxOperation<{
  id: string;
  jobId: string;
  vehicleId: string;
  step: JobStepInput;
}> = {
  kind: 'capture',
  send: ({ id, jobId, step }, api) => recordJobStep(jobId, id, step, api),
  apply({ id, jobId, vehicleId, step }, records, driverId) {
    const job = records.jobs[jobId];
    if (!job) return {};
    const { checklists, waitEvents, ...captured } = step;
    const locationId = getStopLocationId(job, getStepStop(step.kind));
    const steppedJob = applyJobStep(job, {
      ...captured,
      id,
      driverId,
      vehicleId,
      locationId,
      receivedAt: null,
    });
    return {
      jobs: [{ ...steppedJob, waitEvents: waitEvents.reduce(mergeWaitEvent, job.waitEvents) }],
    };
  },
  getRecordIds: ({ jobId, step }) => ({ writes: [jobId], reads: [step.shiftId] }),
  getMedia: ({ step }) => [
    ...describePhotos(step.proofs.flatMap((proof) => proof.photoUrls)),
    ...describePhotos(step.checklists.flatMap(getChecklistPhotoUrls)),
    ...step.proofs.flatMap(({ signatureUrl }) =>
      signatureUrl ? { url: signatureUrl, mime: 'image/png' } : [],
    ),
  ],
  describe({ jobId, step }, records) {
    const { icon, record } = JOB_STEP_LABELS[step.kind];
    return { icon, title: record, detail: describeJob(records, jobId) };
  },
};

const jobReceipt: OutboxOperation<{ id: string; jobId: string; version: number }> = {
  kind: 'receipt',
  send: ({ id, jobId, version }, api) => markJobSeen(jobId, { mutationId: id, version }, api),
  apply({ jobId, version }, records) {
    const job = records.jobs[jobId];
    return job?.version === version
      ? { jobs: [{ ...job, seenVersion: version, changedFields: [] }] }
      : {};
  },
  getRecordIds: () => ({ writes: [] }),
  describe: () => ({ icon: 'eye-outline', title: 'Job opened' }),
};

export const jobStepOperations = { jobStep, jobReceipt };
