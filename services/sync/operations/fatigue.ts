import { FATIGUE_EVENT_LABELS } from '@/constants/fatigueLabels';
import { buildCorrectionEvents } from '@/server/src/domain/fatigueCorrections';
import { resolveShiftEnd } from '@/server/src/domain/shifts';
import { correctFatigueLog, recordRestEvent } from '@/services/api/generated/api';
import type { FatigueCorrection, RestEvent } from '@/services/api/generated/api.schemas';
import type { OutboxOperation } from './operation';
import { applyShiftEnd, buildFatigueEvent } from './shifts';

const restEvent: OutboxOperation<RestEvent & { id: string }> = {
  kind: 'capture',
  send: ({ id, ...body }, api) => recordRestEvent(id, body, api),
  apply: ({ shiftId, ...event }, _records, driverId) => ({
    fatigueEvents: [buildFatigueEvent({ id: shiftId, driverId }, event)],
  }),
  getRecordIds: ({ id, shiftId }) => ({ writes: [id], reads: [shiftId] }),
  describe: ({ kind }) => FATIGUE_EVENT_LABELS[kind],
};

const fatigueCorrection: OutboxOperation<FatigueCorrection> = {
  kind: 'capture',
  send: correctFatigueLog,
  apply(correction, records, driverId) {
    const { kind, at } = correction.entry;
    const shift = kind === 'work_end' ? records.shifts[correction.shiftId] : undefined;
    return {
      ...(shift && applyShiftEnd(shift, records, resolveShiftEnd(shift, at))),
      fatigueEvents: buildCorrectionEvents(correction).map((event) => ({ ...event, driverId })),
    };
  },
  getRecordIds: ({ id, shiftId }) => ({ writes: [id], reads: [shiftId] }),
  describe: ({ reason }) => ({ icon: 'create-outline', title: 'Hours corrected', detail: reason }),
};

export const fatigueOperations = { restEvent, fatigueCorrection };
