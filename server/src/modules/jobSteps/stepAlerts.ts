import { and, eq, isNull } from 'drizzle-orm';
import { alerts } from '../../db/schema/index.ts';
import { summariseLoadLines } from '../../domain/captures.ts';
import { findStep, type StepQuantity } from '../../domain/jobSteps.ts';
import {
  areUnitsConvertible,
  calculateVariance,
  formatMeasurement,
  formatVariance,
} from '../../domain/quantities.ts';
import { raiseAlert, type NewAlert } from '../alerts/service.ts';
import { findDuplicateDocketAlert } from '../corrections/dockets.ts';
import type { Job } from '../jobs/schemas.ts';
import type { Mutation } from '../sync/mutation.ts';
import type { JobStep } from './schemas.ts';

interface ReceivedStep {
  /** The job before the step was applied. */
  job: Job;
  step: JobStep;
  missesNewRequirement: boolean;
}

function findQuantityAlert({ job, step }: ReceivedStep, captured: StepQuantity): NewAlert | null {
  const line = summariseLoadLines(job).find(({ id }) => id === captured.loadLineId);
  const pickup = step.kind === 'complete' ? line?.pickup : null;
  const expected = pickup ?? line?.planned;
  if (expected && !areUnitsConvertible(expected.unit, captured.unit)) {
    const [before, after] = pickup ? ['loaded', 'delivered'] : ['planned', 'recorded'];
    const detail = `${captured.product}: ${before} ${formatMeasurement(expected)}, ${after} ${formatMeasurement(captured)}`;
    return { kind: 'unit_change', priority: 'normal', detail };
  }
  const variance = pickup ? calculateVariance(pickup, captured) : null;
  if (!variance?.needsReason) return null;
  const detail = `${captured.product} ${formatVariance(variance)}: ${captured.varianceReason ?? 'no reason given'}`;
  return { kind: 'quantity_variance', priority: 'normal', detail };
}

function describeConflict({ job, step, missesNewRequirement }: ReceivedStep): string | null {
  if (job.status === 'cancelled') return 'Worked on this job after it was cancelled';
  if (job.withdrawnAt) return 'Worked on this job after it was withdrawn';
  if (job.driverId !== step.driverId) return 'Worked on this job after it was taken off their run';
  if (findStep(job.steps, step.kind))
    return 'Repeated a step that was already recorded on this job';
  if (missesNewRequirement) return 'Finished a step before a new requirement reached their phone';
  return null;
}

/** Returns null while the same conflict is unresolved, so that a queue of steps raises one alert. */
async function findConflictAlert(
  { db, companyId }: Mutation,
  received: ReceivedStep,
): Promise<NewAlert | null> {
  const detail = describeConflict(received);
  if (!detail) return null;
  const unresolvedCount = await db.$count(
    alerts,
    and(
      eq(alerts.companyId, companyId),
      eq(alerts.jobId, received.job.id),
      eq(alerts.driverId, received.step.driverId),
      eq(alerts.detail, detail),
      isNull(alerts.resolvedAt),
    ),
  );
  return unresolvedCount === 0 ? { kind: 'sync_conflict', priority: 'normal', detail } : null;
}

export async function raiseStepAlerts(mutation: Mutation, received: ReceivedStep): Promise<void> {
  const { job, step } = received;
  const { locationId } = step;
  const docketNo = step.proofs.find((proof) => proof.kind === 'docket')?.docketNo;
  const stepAlerts = [
    ...step.quantities.map((captured) => findQuantityAlert(received, captured)),
    docketNo && locationId
      ? await findDuplicateDocketAlert(mutation, { jobId: job.id, docketNo, locationId })
      : null,
    await findConflictAlert(mutation, received),
  ];
  for (const alert of stepAlerts) {
    if (alert) await raiseAlert(mutation, { ...alert, jobId: job.id, vehicleId: step.vehicleId });
  }
}
