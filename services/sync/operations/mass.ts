import { formatKg, isOverLimit } from '@/server/src/domain/mass';
import { recordMass } from '@/services/api/generated/api';
import type { MassRecordInput } from '@/services/api/generated/api.schemas';
import { describeJob } from '../selectors';
import type { OutboxOperation } from './operation';

const massRecord: OutboxOperation<
  MassRecordInput & { id: string; jobId: string; vehicleId: string }
> = {
  kind: 'capture',
  send: ({ id, jobId, vehicleId, ...body }, api) => recordMass(jobId, id, body, api),
  apply({ jobId, shiftId, ...weighing }, records, driverId) {
    const job = records.jobs[jobId];
    if (!job || job.massRecords.some(({ id }) => id === weighing.id)) return {};
    const record = { ...weighing, driverId, overLimit: isOverLimit(weighing, weighing.limits) };
    return { jobs: [{ ...job, massRecords: [...job.massRecords, record] }] };
  },
  getRecordIds: ({ jobId, shiftId }) => ({ writes: [jobId], reads: [shiftId] }),
  describe: ({ jobId, grossKg }, records) => ({
    icon: 'speedometer-outline',
    title: `Weighed at ${formatKg(grossKg)}`,
    detail: describeJob(records, jobId),
  }),
};

export const massOperations = { massRecord };
