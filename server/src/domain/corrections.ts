import {
  getStopDocketNo,
  getStopQuantities,
  type Correction,
  type JobCaptures,
} from './captures.ts';
import { JOB_STOPS, type JobStop } from './jobs.ts';
import { CAPTURE_STEP_KINDS, findStep, type JobStep, type StepQuantity } from './jobSteps.ts';

/** A captured quantity or docket number, with earlier corrections applied. */
export type CorrectableValue =
  | { stop: JobStop; line: StepQuantity; docketNo: null }
  | { stop: JobStop; line: null; docketNo: string };

export function listCorrectableValues(job: JobCaptures): CorrectableValue[] {
  return JOB_STOPS.flatMap((stop): CorrectableValue[] => {
    const quantities = getStopQuantities(job, stop).map((line) => ({ stop, line, docketNo: null }));
    const docketNo = getStopDocketNo(job, stop);
    return docketNo === null ? quantities : [...quantities, { stop, line: null, docketNo }];
  });
}

/** Returns the value that `correction` replaces. A null loadLineId selects the docket number. */
export function findCorrectableValue(
  job: JobCaptures,
  correction: Pick<Correction, 'stop' | 'loadLineId'>,
): CorrectableValue | undefined {
  return listCorrectableValues(job).find(
    ({ stop, line }) =>
      stop === correction.stop && (line?.loadLineId ?? null) === correction.loadLineId,
  );
}

/** As at capture: a drop may be 0, and a pickup may not. */
export function isQuantityAllowedAtStop(quantity: number, stop: JobStop): boolean {
  return stop === 'drop' || quantity > 0;
}

/** A driver corrects their own captures, until the end of the shift that completed the job. */
export function canDriverCorrect(
  steps: (JobStep & { shiftId: string })[],
  stop: JobStop,
  shift: { id: string; driverId: string },
): boolean {
  const isOwnCapture = findStep(steps, CAPTURE_STEP_KINDS[stop])?.driverId === shift.driverId;
  const deliveryStep = findStep(steps, 'complete');
  return isOwnCapture && (!deliveryStep || deliveryStep.shiftId === shift.id);
}
