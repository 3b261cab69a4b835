import { isJobUnfinished } from '@/server/src/domain/jobs';
import { applyJobStep } from '@/server/src/domain/jobSteps';
import { createDriverJob, createJobs, saveJob } from '@/services/api/generated/api';
import type {
  DriverJobInput,
  Job,
  JobBatch,
  JobPlan,
  JobStep,
} from '@/services/api/generated/api.schemas';
import { pickChangedFields } from '@/utils/fieldChanges';
import { formatRoute } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';
import type { Records } from '../records';
import { describeJob, selectJobRoute } from '../selectors';
import type { OutboxOperation } from './operation';

interface DriverJobPayload extends DriverJobInput {
  /** The id of the new job. */
  id: string;
  createdAt: string;
  startStep?: Pick<JobStep, 'id' | 'shiftId' | 'vehicleId' | 'occurredAt'>;
}

/** Returns the runOrder that puts a job last on the driver's run. */
export function getNextRunOrder(records: Records, driverId: string | null): number {
  const runOrders = Object.values(records.jobs)
    .filter((job) => job.driverId === driverId && isJobUnfinished(job))
    .map((job) => job.runOrder);
  return Math.max(0, ...runOrders) + 1;
}

function buildNewJob(
  plan: JobPlan,
  fields: Pick<Job, 'id' | 'source' | 'copiedFromJobId' | 'runOrder' | 'updatedAt'>,
): Job {
  return {
    ...plan,
    ...fields,
    jobNumber: null,
    status: 'planned',
    version: 1,
    seenVersion: fields.source === 'driver' ? 1 : 0,
    changedFields: [],
    completedAt: null,
    cancelledAt: null,
    withdrawnAt: null,
    withdrawalReason: null,
    steps: [],
    waitEvents: [],
    massRecords: [],
    corrections: [],
    documents: [],
  };
}

function buildDriverJob(payload: DriverJobPayload, records: Records, driverId: string): Job {
  const { id, plan, copiedFromJobId, createdAt, startStep } = payload;
  const job = buildNewJob(plan, {
    id,
    source: 'driver',
    copiedFromJobId,
    runOrder: getNextRunOrder(records, driverId),
    updatedAt: createdAt,
  });
  if (!startStep) return job;
  return applyJobStep(job, {
    ...startStep,
    kind: 'start',
    driverId,
    jobVersion: job.version,
    locationId: job.originId,
    quantities: [],
    proofs: [],
    receivedAt: null,
  });
}

function describePlan(records: Records, plan: JobPlan): string {
  return joinDetails(plan.customer, formatRoute(selectJobRoute(records, plan)));
}

const jobBatch: OutboxOperation<JobBatch & { id: string; createdAt: string }> = {
  kind: 'edit',
  send: ({ id, jobIds, plan, copiedFromJobId }, api) =>
    createJobs(id, { jobIds, plan, copiedFromJobId }, api),
  apply({ jobIds, plan, copiedFromJobId, createdAt }, records) {
    const firstRunOrder = getNextRunOrder(records, plan.driverId);
    const jobs = jobIds
      .filter((id) => !records.jobs[id])
      .map((id, index) =>
        buildNewJob(plan, {
          id,
          source: 'allocator',
          copiedFromJobId,
          runOrder: firstRunOrder + index,
          updatedAt: createdAt,
        }),
      );
    return { jobs };
  },
  getRecordIds: ({ jobIds, plan, copiedFromJobId }) => ({
    writes: jobIds,
    reads: [copiedFromJobId, plan.driverId, plan.projectId, plan.originId, plan.destinationId],
  }),
  describe: ({ jobIds, plan }, records) => ({
    icon: 'add-circle-outline',
    title: jobIds.length === 1 ? 'New job' : `${jobIds.length} new loads`,
    detail: describePlan(records, plan),
  }),
};

const jobEdit: OutboxOperation<{
  id: string;
  jobId: string;
  baseVersion: number;
  precedingMutationIds: string[];
  /** The plan before the edit, which tells the edited fields from the others. */
  basePlan: JobPlan;
  plan: JobPlan;
}> = {
  kind: 'edit',
  send: ({ id, jobId, baseVersion, precedingMutationIds, plan }, api) =>
    saveJob(jobId, { mutationId: id, baseVersion, precedingMutationIds, plan }, api),
  // `version` stays the server's, because the next edit sends it as its baseVersion.
  apply({ jobId, basePlan, plan }, records) {
    const job = records.jobs[jobId];
    if (!job) return {};
    const editedJob = { ...job, ...pickChangedFields(basePlan, plan) };
    if (editedJob.driverId === job.driverId) return { jobs: [editedJob] };
    const runOrder = getNextRunOrder(records, editedJob.driverId);
    return { jobs: [{ ...editedJob, runOrder, seenVersion: 0 }] };
  },
  getRecordIds: ({ jobId, plan }) => ({
    writes: [jobId],
    reads: [plan.driverId, plan.projectId, plan.originId, plan.destinationId],
  }),
  describe: ({ jobId, plan }, records) => ({
    icon: 'create-outline',
    title: 'Job edited',
    detail: describeJob(records, jobId) ?? describePlan(records, plan),
  }),
};

const driverJob: OutboxOperation<DriverJobPayload> = {
  kind: 'capture',
  send: ({ id, plan, copiedFromJobId, newLocations, startStep }, api) =>
    createDriverJob(id, { plan, copiedFromJobId, newLocations, startStep }, api),
  apply: (payload, records, driverId) => ({
    locations: payload.newLocations
      .filter(({ id }) => !records.locations[id])
      .map((location) => ({ ...location, address: '', archivedAt: null })),
    jobs: records.jobs[payload.id] ? [] : [buildDriverJob(payload, records, driverId)],
  }),
  getRecordIds: ({ id, plan, newLocations, startStep }) => ({
    writes: [id, ...newLocations.map((location) => location.id)],
    reads: [plan.originId, plan.destinationId, startStep?.shiftId ?? null],
  }),
  describe: ({ plan }, records) => ({
    icon: 'add-circle-outline',
    title: 'Load added',
    detail: describePlan(records, plan),
  }),
};

export const jobPlanOperations = { jobBatch, jobEdit, driverJob };
