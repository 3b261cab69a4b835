import { matchRecord } from '../../db/companyRecords.ts';
import { jobs, jobSteps } from '../../db/schema/index.ts';
import { applyJobStep, getStepStop, getStopLocationId } from '../../domain/jobSteps.ts';
import { calculateInvoiceTotals } from '../../domain/reports.ts';
import { ApiError } from '../../http/errors.ts';
import { insertChecklistResult } from '../checklistResults/service.ts';
import { reportFatigueBreach } from '../fatigue/breaches.ts';
import { loadJobForCapture } from '../jobs/captureAccess.ts';
import type { Job } from '../jobs/schemas.ts';
import { loadPlanAtVersion } from '../jobs/versions.ts';
import { reportMassBreach } from '../mass/breaches.ts';
import { attachMedia } from '../media/service.ts';
import { loadOwnShift } from '../shifts/records.ts';
import type { Mutation } from '../sync/mutation.ts';
import { saveWaitEvent } from '../waits/service.ts';
import type { JobStep, JobStepInput } from './schemas.ts';
import { raiseStepAlerts } from './stepAlerts.ts';
import { assertStepInOrder, findMissingStepCaptures, lacksNewMassRecord } from './validation.ts';

async function insertStep(mutation: Mutation, job: Job, step: JobStep): Promise<void> {
  const { db, companyId, now } = mutation;
  const docketNo = step.proofs.find((proof) => proof.kind === 'docket')?.docketNo;
  await db
    .insert(jobSteps)
    .values({ ...step, companyId, jobId: job.id, docketNo, receivedAt: now });

  const mediaUrls = step.proofs.flatMap(({ photoUrls, signatureUrl }) =>
    signatureUrl ? [...photoUrls, signatureUrl] : photoUrls,
  );
  await attachMedia(mutation, mediaUrls, 'jobs', job.id);

  const updatedJob = applyJobStep(job, step);
  const { status, completedAt } = updatedJob;
  await db
    .update(jobs)
    .set({ status, completedAt, invoiceTotals: calculateInvoiceTotals(updatedJob), updatedAt: now })
    .where(matchRecord(jobs, companyId, job.id));
  mutation.recordChange('jobs', job.id, [job.driverId]);
}

/** Stores a step, judged against the version of the plan that the driver saw. */
export async function recordJobStep(
  mutation: Mutation,
  jobId: string,
  stepId: string,
  input: JobStepInput,
): Promise<void> {
  const job = await loadJobForCapture(mutation, jobId);
  const { id: shiftId, driverId, vehicleId } = await loadOwnShift(mutation, input.shiftId);
  assertStepInOrder(job, input, driverId);

  const seenPlan = await loadPlanAtVersion(mutation, job, input.jobVersion);
  const missingCaptures = await findMissingStepCaptures(mutation, job, seenPlan, input);
  if (missingCaptures.length > 0) {
    throw new ApiError('step_incomplete', `Missing or invalid: ${missingCaptures.join(', ')}`);
  }

  const { checklists, waitEvents, ...captured } = input;
  const locationId = getStopLocationId(seenPlan, getStepStop(input.kind));
  const step: JobStep = {
    ...captured,
    id: stepId,
    driverId,
    vehicleId,
    locationId,
    receivedAt: mutation.now,
  };
  await insertStep(mutation, job, step);
  for (const checklist of checklists) {
    await insertChecklistResult(mutation, { ...checklist, vehicleId, shiftId, jobId });
  }
  for (const waitEvent of waitEvents) await saveWaitEvent(mutation, job, waitEvent);

  const missesNewRequirement =
    input.jobVersion < job.version &&
    (lacksNewMassRecord(job, seenPlan, step) ||
      (await findMissingStepCaptures(mutation, job, job, input)).length > 0);
  await raiseStepAlerts(mutation, { job, step, missesNewRequirement });
  if (step.kind === 'depart') {
    await reportMassBreach(mutation, { ...job, requires: seenPlan.requires }, step);
    await reportFatigueBreach(mutation, jobId, step);
  }
}
