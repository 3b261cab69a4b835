import { getStopQuantities } from '../../domain/captures.ts';
import type { JobPlan } from '../../domain/jobs.ts';
import {
  CAPTURE_STEP_KINDS,
  findStep,
  getNextStepKind,
  getStepStop,
} from '../../domain/jobSteps.ts';
import { findLatestMassRecord } from '../../domain/mass.ts';
import { findMissingCaptures } from '../../domain/stepRequirements.ts';
import { ApiError } from '../../http/errors.ts';
import type { Job } from '../jobs/schemas.ts';
import { loadChecklistTemplates } from '../referenceData/records.ts';
import type { ReadScope } from '../sync/selection.ts';
import type { JobStep, JobStepInput } from './schemas.ts';

/** Refuses a step that skips a status, or that repeats the driver's own on the current version. */
export function assertStepInOrder(job: Job, input: JobStepInput, driverId: string): void {
  const expectedKind = getNextStepKind(job.steps);
  if (input.kind === expectedKind) return;

  const skipsStatus = !findStep(job.steps, input.kind);
  const repeatsOwnStep = job.steps.some(
    (step) => step.kind === input.kind && step.driverId === driverId,
  );
  if (skipsStatus || (repeatsOwnStep && input.jobVersion >= job.version)) {
    throw new ApiError(
      'step_out_of_order',
      `Expected step kind ${expectedKind ?? 'none'}, received ${input.kind}`,
    );
  }
}

/** Returns the captures that `plan` requires of this step and that it lacks. */
export async function findMissingStepCaptures(
  scope: ReadScope,
  job: Job,
  plan: JobPlan,
  input: JobStepInput,
): Promise<string[]> {
  const stop = getStepStop(input.kind);
  if (input.kind !== CAPTURE_STEP_KINDS[stop]) return [];

  // Judge the drop by the load that this driver knew: their own where two drivers recorded one.
  const ownLoadStep = job.steps.find(
    (step) => step.kind === 'load' && step.driverId === scope.caller.userId,
  );
  const steps = ownLoadStep ? [ownLoadStep] : job.steps;
  const templates = await loadChecklistTemplates(scope, {
    ids: plan.requires.checklistTemplateIds,
  });
  const findMissing = (corrections: Job['corrections']): string[] =>
    findMissingCaptures(
      { stop, plan, templates, pickups: getStopQuantities({ steps, corrections }, 'pickup') },
      input,
    );

  // An offline phone knows only its own corrections, so either view of the load is accepted.
  const ownCorrections = job.corrections.filter(({ authorId }) => authorId === scope.caller.userId);
  return findMissing(ownCorrections).length === 0 ? [] : findMissing(job.corrections);
}

/** True for an unweighed Depart on a job that began to require mass after `seenPlan`. */
export function lacksNewMassRecord(job: Job, seenPlan: JobPlan, step: JobStep): boolean {
  const isNewlyRequired = job.requires.mass && !seenPlan.requires.mass;
  return (
    step.kind === 'depart' &&
    isNewlyRequired &&
    !findLatestMassRecord(job.massRecords, step.vehicleId)
  );
}
