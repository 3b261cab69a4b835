import { massRecords } from '../../db/schema/index.ts';
import { findOverloads, formatOverload, isOverLimit } from '../../domain/mass.ts';
import { raiseAlert } from '../alerts/service.ts';
import { loadJobForCapture } from '../jobs/captureAccess.ts';
import { loadOwnShift } from '../shifts/records.ts';
import type { Mutation } from '../sync/mutation.ts';
import type { MassRecordInput } from './schemas.ts';

/** Stores a weighing, judged against the limits that the driver's phone showed. */
export async function recordMass(
  mutation: Mutation,
  jobId: string,
  recordId: string,
  { shiftId, ...weighing }: MassRecordInput,
): Promise<void> {
  const { db, companyId } = mutation;
  const job = await loadJobForCapture(mutation, jobId);
  const { driverId, vehicleId } = await loadOwnShift(mutation, shiftId);
  const overLimit = isOverLimit(weighing, weighing.limits);
  await db
    .insert(massRecords)
    .values({ ...weighing, companyId, id: recordId, jobId, driverId, vehicleId, overLimit });
  mutation.recordChange('jobs', jobId, [job.driverId]);
  if (!overLimit) return;

  const detail = findOverloads(weighing, weighing.limits).map(formatOverload).join(' · ');
  await raiseAlert(mutation, { kind: 'over_mass', priority: 'normal', detail, jobId, vehicleId });
}
