import { isDeepStrictEqual } from 'node:util';
import { and, desc, eq, isNull, lte, max } from 'drizzle-orm';
import { matchRecord } from '../../db/companyRecords.ts';
import { jobs, jobVersions, unfinishedJobCondition, users } from '../../db/schema/index.ts';
import { pickJobPlan } from '../../domain/jobPlans.ts';
import {
  VERSIONED_JOB_FIELDS,
  type JobPlan,
  type JobSource,
  type VersionedJobField,
} from '../../domain/jobs.ts';
import { calculateInvoiceTotals } from '../../domain/reports.ts';
import { ApiError } from '../../http/errors.ts';
import type { Mutation } from '../sync/mutation.ts';
import { closeJobWaits } from '../waits/service.ts';
import type { Job } from './schemas.ts';

const FIRST_JOB_NUMBER = 1001;

interface NewJob {
  id: string;
  plan: JobPlan;
  source: JobSource;
  copiedFromJobId: string | null;
}

type JobUpdate = Partial<Pick<Job, VersionedJobField | 'status' | 'withdrawalReason'>>;

async function assertAssignableDriver(
  { db, companyId }: Mutation,
  driverId: string,
): Promise<void> {
  const isActiveDriver = and(eq(users.role, 'driver'), isNull(users.archivedAt));
  if (
    (await db.$count(users, and(matchRecord(users, companyId, driverId), isActiveDriver))) === 0
  ) {
    throw new ApiError('invalid_reference', `driverId ${driverId} is not an active driver`, {
      field: 'driverId',
    });
  }
}

/** Returns the runOrder that puts a job last on the driver's run. */
async function getNextRunOrder(
  { db, companyId }: Mutation,
  driverId: string | null,
): Promise<number> {
  const isOnRun = driverId ? eq(jobs.driverId, driverId) : isNull(jobs.driverId);
  const [last] = await db
    .select({ runOrder: max(jobs.runOrder) })
    .from(jobs)
    .where(and(eq(jobs.companyId, companyId), isOnRun, unfinishedJobCondition));
  return (last?.runOrder ?? 0) + 1;
}

async function getNextJobNumber({ db, companyId }: Mutation): Promise<number> {
  const [last] = await db
    .select({ jobNumber: max(jobs.jobNumber) })
    .from(jobs)
    .where(eq(jobs.companyId, companyId));
  return last?.jobNumber ? last.jobNumber + 1 : FIRST_JOB_NUMBER;
}

async function insertJobVersion(
  mutation: Mutation,
  version: Pick<typeof jobVersions.$inferInsert, 'jobId' | 'version' | 'plan' | 'changedFields'>,
): Promise<void> {
  const { db, companyId, caller, now } = mutation;
  await db.insert(jobVersions).values({
    ...version,
    companyId,
    mutationId: mutation.id,
    authorId: caller.userId,
    createdAt: now,
  });
}

/** Creates version 1 of a job, last on its driver's run. */
export async function createJob(mutation: Mutation, { plan, ...job }: NewJob): Promise<void> {
  if (plan.driverId) await assertAssignableDriver(mutation, plan.driverId);
  await mutation.db.insert(jobs).values({
    ...plan,
    ...job,
    companyId: mutation.companyId,
    jobNumber: await getNextJobNumber(mutation),
    runOrder: await getNextRunOrder(mutation, plan.driverId),
    seenVersion: job.source === 'driver' ? 1 : 0,
    updatedAt: mutation.now,
  });
  await insertJobVersion(mutation, { jobId: job.id, version: 1, plan, changedFields: [] });
  mutation.recordChange('jobs', job.id, [plan.driverId]);
}

/** Stores a change of allocator-owned fields as the job's next version. Captures are untouched. */
export async function updateJob(mutation: Mutation, job: Job, update: JobUpdate): Promise<void> {
  const updatedJob = { ...job, ...update };
  const changedFields = VERSIONED_JOB_FIELDS.filter(
    (field) => !isDeepStrictEqual(job[field], updatedJob[field]),
  );
  if (changedFields.length === 0) return;

  const { driverId } = updatedJob;
  const isReassigned = driverId !== job.driverId;
  if (isReassigned && driverId) await assertAssignableDriver(mutation, driverId);
  const version = job.version + 1;
  const runState = isReassigned
    ? { runOrder: await getNextRunOrder(mutation, driverId), seenVersion: 0, changedFields: [] }
    : { changedFields: [...new Set([...job.changedFields, ...changedFields])] };
  const invoiceTotals = calculateInvoiceTotals(updatedJob);

  await mutation.db
    .update(jobs)
    .set({ ...update, ...runState, version, invoiceTotals, updatedAt: mutation.now })
    .where(matchRecord(jobs, mutation.companyId, job.id));
  await insertJobVersion(mutation, {
    jobId: job.id,
    version,
    plan: pickJobPlan(updatedJob),
    changedFields,
  });
  mutation.recordChange('jobs', job.id, [job.driverId, driverId]);
  // A driver who loses the job can no longer end its wait.
  if (isReassigned || changedFields.includes('withdrawnAt')) await closeJobWaits(mutation, job.id);
}

export async function loadPlanAtVersion(
  { db, companyId }: Mutation,
  job: Job,
  version: number,
): Promise<JobPlan> {
  if (version >= job.version) return job;
  const stored = await db.query.jobVersions.findFirst({
    where: and(
      eq(jobVersions.companyId, companyId),
      eq(jobVersions.jobId, job.id),
      lte(jobVersions.version, version),
    ),
    orderBy: desc(jobVersions.version),
  });
  return stored?.plan ?? job;
}
