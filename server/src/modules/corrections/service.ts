import { matchRecord } from '../../db/companyRecords.ts';
import { corrections, jobs } from '../../db/schema/index.ts';
import { summariseLoadLines } from '../../domain/captures.ts';
import { canDriverCorrect, findCorrectableValue } from '../../domain/corrections.ts';
import { CAPTURE_STEP_KINDS, findStep } from '../../domain/jobSteps.ts';
import { formatVariance } from '../../domain/quantities.ts';
import { calculateInvoiceTotals } from '../../domain/reports.ts';
import { ApiError } from '../../http/errors.ts';
import { assertLicenceActive } from '../access/requireAccess.ts';
import { raiseAlert, type NewAlert } from '../alerts/service.ts';
import { loadJobForCapture } from '../jobs/captureAccess.ts';
import type { Job } from '../jobs/schemas.ts';
import { loadOwnShift } from '../shifts/records.ts';
import type { Mutation } from '../sync/mutation.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';
import { findDuplicateDocketAlert } from './dockets.ts';
import type { CorrectionInput } from './schemas.ts';

/** A closed shift still accepts a correction that was made before its end and synced late. */
async function loadJobForDriver(
  mutation: Mutation,
  jobId: string,
  { shiftId, stop, createdAt }: CorrectionInput,
): Promise<Job> {
  const job = await loadJobForCapture(mutation, jobId);
  if (!shiftId) throw new ApiError('invalid_request', 'shiftId is required from a driver');
  const shift = await loadOwnShift(mutation, shiftId);
  if (shift.endAt && shift.endAt < createdAt) {
    throw new ApiError('shift_closed', `createdAt ${createdAt} is after endAt ${shift.endAt}`);
  }
  if (!canDriverCorrect(job.steps, stop, shift)) {
    throw new ApiError(
      'forbidden',
      `shiftId ${shiftId} cannot correct the capture at stop ${stop}`,
    );
  }
  return job;
}

function findVarianceAlert(correctedJob: Job, input: CorrectionInput): NewAlert | null {
  const line = summariseLoadLines(correctedJob).find(({ id }) => id === input.loadLineId);
  if (!line?.variance?.needsReason) return null;
  const detail = `${line.product} ${formatVariance(line.variance)} after a correction: ${input.reason}`;
  return { kind: 'quantity_variance', priority: 'normal', detail };
}

/** Appends a correction. The captured step is never changed. */
export async function recordCorrection(
  mutation: Mutation,
  jobId: string,
  input: CorrectionInput,
): Promise<void> {
  const { id, db, companyId, caller, now } = mutation;
  const isDriver = caller.role === 'driver';
  if (!isDriver) assertLicenceActive(caller);
  const job = isDriver
    ? await loadJobForDriver(mutation, jobId, input)
    : await loadVisibleRecord(mutation, 'jobs', jobId);
  const { shiftId, ...fields } = input;
  const correction = { ...fields, id, authorId: caller.userId };
  const { stop, loadLineId, docketNo } = correction;
  const step = findStep(job.steps, CAPTURE_STEP_KINDS[stop]);
  if (!step || !findCorrectableValue(job, correction)) {
    const field = loadLineId ? `quantity for loadLineId ${loadLineId}` : 'docketNo';
    throw new ApiError('invalid_job_state', `No ${field} was captured at stop ${stop}`);
  }

  const correctedJob = { ...job, corrections: [...job.corrections, correction] };
  await db.insert(corrections).values({ ...correction, companyId, jobId });
  await db
    .update(jobs)
    .set({ invoiceTotals: calculateInvoiceTotals(correctedJob), updatedAt: now })
    .where(matchRecord(jobs, companyId, jobId));
  mutation.recordChange('jobs', jobId, [job.driverId]);

  const { driverId, vehicleId, locationId } = step;
  const correctionAlerts = [
    // An allocator sees the resulting variance in the form, so it needs no alert.
    isDriver ? findVarianceAlert(correctedJob, input) : null,
    docketNo && locationId
      ? await findDuplicateDocketAlert(mutation, { jobId, docketNo, locationId })
      : null,
  ];
  for (const alert of correctionAlerts) {
    if (alert) await raiseAlert(mutation, { ...alert, jobId, driverId, vehicleId });
  }
}
