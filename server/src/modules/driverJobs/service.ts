import { matchRecord } from '../../db/companyRecords.ts';
import { jobs, locations } from '../../db/schema/index.ts';
import { ApiError } from '../../http/errors.ts';
import { assertValidPlan } from '../jobs/planValidation.ts';
import { createJob } from '../jobs/versions.ts';
import { recordJobStep } from '../jobSteps/service.ts';
import type { Mutation } from '../sync/mutation.ts';
import type { DriverJobInput } from './schemas.ts';

/** The copied job may be a driver's own that never synced, which must not cost the new one. */
async function findStoredJobId(
  { db, companyId }: Mutation,
  jobId: string | null,
): Promise<string | null> {
  return jobId && (await db.$count(jobs, matchRecord(jobs, companyId, jobId))) > 0 ? jobId : null;
}

/**
 * Stores `plan.requires` as sent. The company's defaults may have changed while the phone was
 * offline, and the steps queued behind the job were captured against the ones that it had.
 */
export async function createDriverJob(
  mutation: Mutation,
  jobId: string,
  { plan, copiedFromJobId, newLocations, startStep }: DriverJobInput,
): Promise<void> {
  const { db, companyId, caller } = mutation;
  if (plan.driverId !== caller.userId) {
    throw new ApiError('forbidden', `plan.driverId must be the caller, received ${plan.driverId}`);
  }
  for (const location of newLocations) {
    await db.insert(locations).values({ ...location, companyId, address: '' });
    mutation.recordChange('locations', location.id, 'allDrivers');
  }
  await assertValidPlan(mutation, plan);
  await createJob(mutation, {
    id: jobId,
    plan,
    source: 'driver',
    copiedFromJobId: await findStoredJobId(mutation, copiedFromJobId),
  });

  if (!startStep) return;
  await recordJobStep(mutation, jobId, startStep.id, {
    kind: 'start',
    shiftId: startStep.shiftId,
    occurredAt: startStep.occurredAt,
    jobVersion: 1,
    quantities: [],
    proofs: [],
    checklists: [],
    waitEvents: [],
  });
}
