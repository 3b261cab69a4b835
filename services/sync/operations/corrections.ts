import { recordCorrection } from '@/services/api/generated/api';
import type { CorrectionInput } from '@/services/api/generated/api.schemas';
import { describeJob } from '../selectors';
import type { OutboxOperation } from './operation';

const correction: OutboxOperation<{ id: string; jobId: string; input: CorrectionInput }> = {
  kind: 'edit',
  send: ({ id, jobId, input }, api) => recordCorrection(jobId, id, input, api),
  apply({ id, jobId, input: { shiftId, ...fields } }, records, authorId) {
    const job = records.jobs[jobId];
    if (!job || job.corrections.some((stored) => stored.id === id)) return {};
    return { jobs: [{ ...job, corrections: [...job.corrections, { ...fields, id, authorId }] }] };
  },
  getRecordIds: ({ jobId, input }) => ({ writes: [jobId], reads: [input.shiftId] }),
  describe: ({ jobId, input }, records) => ({
    icon: 'pencil-outline',
    title: input.docketNo === null ? 'Quantity corrected' : 'Docket number corrected',
    detail: describeJob(records, jobId) ?? input.reason,
  }),
};

export const correctionOperations = { correction };
