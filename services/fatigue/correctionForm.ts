import { z } from 'zod';
import {
  findForgottenEntryError,
  type ForgottenEntry,
  type ForgottenEntryError,
} from '@/server/src/domain/fatigueCorrections';
import { selectEffectiveEvents, selectEventsUntil } from '@/server/src/domain/fatigueEvents';
import { MIN_REST_MINUTES } from '@/server/src/domain/fatigueIntervals';
import type { FatigueCorrection, FatigueEvent } from '@/services/api/generated/api.schemas';
import type { Clock } from '@/services/device/clock';
import { addDays, parseInZone } from '@/utils/dateFormat';

const ENTRY_ERRORS: Record<ForgottenEntryError, { field: 'time' | 'endTime'; message: string }> = {
  too_short: { field: 'endTime', message: `A rest under ${MIN_REST_MINUTES} min counts as work` },
  in_future: { field: 'time', message: "That hasn't happened yet. Check the day and times." },
  off_shift: { field: 'time', message: "You weren't on shift then. Check the day and time." },
  not_resting: { field: 'time', message: 'Your log has no rest at that time' },
  overlaps_rest: { field: 'time', message: 'Your log already has rest between those times' },
};

const fieldsSchema = z
  .object({
    kind: z.enum(['rest', 'rest_end', 'work_end']),
    date: z.string(),
    time: z.string().min(1, 'Choose a time'),
    endTime: z.string(),
    reason: z.string().trim().min(1, "Say why it wasn't logged"),
  })
  .refine(({ kind, endTime }) => kind !== 'rest' || endTime !== '', {
    path: ['endTime'],
    error: 'Choose a time',
  });

export type CorrectionForm = z.infer<typeof fieldsSchema>;

function buildEntry(values: CorrectionForm, timeZone: string): ForgottenEntry {
  const { kind, date, time, endTime } = values;
  const buildInstant = (day: string, timeOfDay: string): string =>
    parseInZone(`${day}T${timeOfDay}`, timeZone).toJSDate().toISOString();
  const at = buildInstant(date, time);
  if (kind !== 'rest') return { kind, at };
  return { kind, at, endAt: buildInstant(endTime < time ? addDays(date, 1) : date, endTime) };
}

/** Validates the form against the driver's `events`, and finds the shift that it corrects. */
export function createCorrectionSchema(
  events: FatigueEvent[],
  timeZone: string,
  clock: Clock,
): z.ZodType<Pick<FatigueCorrection, 'shiftId' | 'entry' | 'reason'>, CorrectionForm> {
  return fieldsSchema.transform((values, context) => {
    const entry = buildEntry(values, timeZone);
    const error = findForgottenEntryError(entry, events, clock.now().toISOString());
    const shiftId = selectEffectiveEvents(selectEventsUntil(events, entry.at)).at(-1)?.shiftId;
    if (shiftId && !error) return { shiftId, entry, reason: values.reason };

    const { field, message } = ENTRY_ERRORS[error ?? 'off_shift'];
    context.addIssue({ code: 'custom', path: [field], message });
    return z.NEVER;
  });
}
