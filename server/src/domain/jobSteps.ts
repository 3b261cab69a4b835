import type { JobStatus, JobStop } from './jobs.ts';
import type { Proof } from './proofs.ts';
import type { Measurement } from './quantities.ts';

/** In the order that a driver performs them. */
export const JOB_STEP_KINDS = [
  'start',
  'arrive_pickup',
  'load',
  'depart',
  'arrive_drop',
  'complete',
] as const;
export type JobStepKind = (typeof JOB_STEP_KINDS)[number];

const STATUS_AFTER_STEP: Record<JobStepKind, JobStatus> = {
  start: 'enroute_pickup',
  arrive_pickup: 'at_pickup',
  load: 'loaded',
  depart: 'enroute_drop',
  arrive_drop: 'at_drop',
  complete: 'completed',
};

/** The step that carries the quantities and proofs of each stop. */
export const CAPTURE_STEP_KINDS = { pickup: 'load', drop: 'complete' } as const;

/** Carries its own product and unit, so it outlives an edit of the planned line. */
export interface StepQuantity extends Measurement {
  loadLineId: string;
  product: string;
  varianceReason: string | null;
}

export interface JobStep {
  id: string;
  kind: JobStepKind;
  driverId: string;
  occurredAt: string;
  quantities: StepQuantity[];
  proofs: Proof[];
}

interface JobProgress {
  status: JobStatus;
  completedAt: string | null;
  /** In the order received. */
  steps: JobStep[];
}

/** When two drivers recorded the same step, the first one received counts. */
export function findStep<Step extends Pick<JobStep, 'kind'>>(
  steps: Step[],
  kind: JobStepKind,
): Step | undefined {
  return steps.find((step) => step.kind === kind);
}

/** Returns null once every step is recorded. */
export function getNextStepKind(steps: JobStep[]): JobStepKind | null {
  return JOB_STEP_KINDS.find((kind) => !findStep(steps, kind)) ?? null;
}

export function getStepStop(kind: JobStepKind): JobStop {
  return kind === 'arrive_drop' || kind === 'complete' ? 'drop' : 'pickup';
}

export function getStopLocationId(
  job: { originId: string | null; destinationId: string | null },
  stop: JobStop,
): string | null {
  return stop === 'pickup' ? job.originId : job.destinationId;
}

/** Appends `step`. The status is the furthest reached, and a cancelled job stays cancelled. */
export function applyJobStep<Job extends JobProgress>(job: Job, step: Job['steps'][number]): Job {
  if (job.steps.some(({ id }) => id === step.id)) return job;
  const steps = [...job.steps, step];
  if (job.status === 'cancelled' || step.kind !== getNextStepKind(job.steps)) {
    return { ...job, steps };
  }
  const completedAt = step.kind === 'complete' ? step.occurredAt : null;
  return { ...job, steps, status: STATUS_AFTER_STEP[step.kind], completedAt };
}
