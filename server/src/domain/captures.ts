import type { JobStop, LoadLine } from './jobs.ts';
import { CAPTURE_STEP_KINDS, findStep, type JobStep, type StepQuantity } from './jobSteps.ts';
import type { Proof } from './proofs.ts';
import { calculateVariance, type Measurement, type Variance } from './quantities.ts';

/** Replaces either the `quantity` of one load line or the `docketNo` at `stop`. */
export interface Correction {
  stop: JobStop;
  loadLineId: string | null;
  quantity: number | null;
  docketNo: string | null;
}

export interface CapturedValues extends Pick<JobStep, 'kind' | 'quantities'> {
  proofs: Pick<Proof, 'kind' | 'docketNo'>[];
}

export interface JobCaptures {
  steps: CapturedValues[];
  /** Oldest first. */
  corrections: Correction[];
}

export interface LoadLineSummary {
  id: string;
  product: string;
  planned: Measurement | null;
  pickup: StepQuantity | null;
  drop: StepQuantity | null;
  variance: Variance | null;
}

/** Returns the quantities confirmed at `stop`, with corrections applied. */
export function getStopQuantities(job: JobCaptures, stop: JobStop): StepQuantity[] {
  const captured = findStep(job.steps, CAPTURE_STEP_KINDS[stop])?.quantities ?? [];
  return captured.map((line) => {
    const correction = job.corrections.findLast(
      (candidate) => candidate.stop === stop && candidate.loadLineId === line.loadLineId,
    );
    return { ...line, quantity: correction?.quantity ?? line.quantity };
  });
}

/** Returns the docket number recorded at `stop`, with corrections applied. */
export function getStopDocketNo(job: JobCaptures, stop: JobStop): string | null {
  const correction = job.corrections.findLast(
    (candidate) => candidate.stop === stop && candidate.docketNo !== null,
  );
  const proofs = findStep(job.steps, CAPTURE_STEP_KINDS[stop])?.proofs ?? [];
  return correction?.docketNo ?? proofs.find((proof) => proof.kind === 'docket')?.docketNo ?? null;
}

export function getDocketNo(job: JobCaptures): string | null {
  return getStopDocketNo(job, 'pickup') ?? getStopDocketNo(job, 'drop');
}

/** Joins plan and captures per line. A captured line that left the plan is still listed. */
export function summariseLoadLines(
  job: JobCaptures & { loadLines: LoadLine[] },
): LoadLineSummary[] {
  const pickups = getStopQuantities(job, 'pickup');
  const drops = getStopQuantities(job, 'drop');
  const productsByLineId = new Map(job.loadLines.map((line) => [line.id, line.product]));
  for (const line of [...drops, ...pickups]) productsByLineId.set(line.loadLineId, line.product);

  return [...productsByLineId].map(([id, product]) => {
    const plannedLine = job.loadLines.find((line) => line.id === id);
    const pickup = pickups.find((line) => line.loadLineId === id) ?? null;
    const drop = drops.find((line) => line.loadLineId === id) ?? null;
    return {
      id,
      product,
      planned: plannedLine ? { quantity: plannedLine.plannedQty, unit: plannedLine.unit } : null,
      pickup,
      drop,
      variance: pickup && drop ? calculateVariance(pickup, drop) : null,
    };
  });
}
