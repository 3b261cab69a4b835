import { isJobInProgress, isJobUnfinished } from '@/server/src/domain/jobs';
import { calculateRunOrderChanges, type RunOrder } from '@/server/src/domain/runOrder';
import { cancelJob, reassignJobs, reorderRun, withdrawJob } from '@/services/api/generated/api';
import { formatCount } from '@/utils/textFormat';
import type { Records } from '../records';
import { describeJob } from '../selectors';
import { getNextRunOrder } from './jobPlans';
import type { OutboxOperation } from './operation';

// No `apply` here raises `version`, because the job editor sends it as baseVersion.

function getRunName(records: Records, driverId: string | null): string {
  return driverId ? (records.users[driverId]?.name ?? 'Driver') : 'Unassigned';
}

const runOrder: OutboxOperation<RunOrder & { id: string }> = {
  kind: 'edit',
  send: ({ id, ...order }, api) => reorderRun({ mutationId: id, ...order }, api),
  apply: (order, records) => ({
    jobs: calculateRunOrderChanges(Object.values(records.jobs), order).map((change) => ({
      ...change.job,
      runOrder: change.runOrder,
      changedFields: [...new Set([...change.job.changedFields, 'runOrder' as const])],
    })),
  }),
  getRecordIds: ({ jobIds }) => ({ writes: jobIds }),
  describe: ({ driverId }, records) => ({
    icon: 'swap-vertical',
    title: 'Run reordered',
    detail: getRunName(records, driverId),
  }),
};

const jobReassignment: OutboxOperation<{ id: string; jobIds: string[]; driverId: string | null }> =
  {
    kind: 'edit',
    send: ({ id, jobIds, driverId }, api) =>
      reassignJobs({ mutationId: id, jobIds, driverId }, api),
    apply({ jobIds, driverId }, records) {
      const firstRunOrder = getNextRunOrder(records, driverId);
      const movedJobs = jobIds
        .flatMap((jobId) => records.jobs[jobId] ?? [])
        .filter((job) => job.driverId !== driverId && isJobUnfinished(job));
      return {
        jobs: movedJobs.map((job, index) => ({
          ...job,
          driverId,
          runOrder: firstRunOrder + index,
          seenVersion: 0,
          changedFields: [],
        })),
      };
    },
    getRecordIds: ({ jobIds, driverId }) => ({ writes: jobIds, reads: [driverId] }),
    describe: ({ jobIds, driverId }, records) => ({
      icon: 'swap-horizontal',
      title: `${formatCount(jobIds.length, 'job')} moved`,
      detail: `To ${getRunName(records, driverId)}`,
    }),
  };

const jobCancellation: OutboxOperation<{ id: string; jobId: string; cancelledAt: string }> = {
  kind: 'edit',
  send: ({ id, jobId }, api) => cancelJob(jobId, { mutationId: id }, api),
  apply({ jobId, cancelledAt }, records) {
    const job = records.jobs[jobId];
    return job?.status === 'planned'
      ? { jobs: [{ ...job, status: 'cancelled', cancelledAt }] }
      : {};
  },
  getRecordIds: ({ jobId }) => ({ writes: [jobId] }),
  describe: ({ jobId }, records) => ({
    icon: 'close-circle-outline',
    title: 'Job cancelled',
    detail: describeJob(records, jobId),
  }),
};

const jobWithdrawal: OutboxOperation<{
  id: string;
  jobId: string;
  reason: string;
  withdrawnAt: string;
}> = {
  kind: 'edit',
  send: ({ id, jobId, reason }, api) => withdrawJob(jobId, { mutationId: id, reason }, api),
  apply({ jobId, reason, withdrawnAt }, records) {
    const job = records.jobs[jobId];
    return job && isJobInProgress(job)
      ? { jobs: [{ ...job, withdrawnAt, withdrawalReason: reason }] }
      : {};
  },
  getRecordIds: ({ jobId }) => ({ writes: [jobId] }),
  describe: ({ jobId }, records) => ({
    icon: 'remove-circle-outline',
    title: 'Job withdrawn',
    detail: describeJob(records, jobId),
  }),
};

export const runOperations = { runOrder, jobReassignment, jobCancellation, jobWithdrawal };
