import {
  getWorkStatus,
  selectEffectiveEvents,
  selectEventsUntil,
  type ShiftEvent,
  type WorkEvent,
} from './fatigueEvents.ts';
import { MIN_REST_MS } from './fatigueIntervals.ts';

/** What the driver forgot to log: a whole rest, the end of a rest, or the end of a shift. */
export type ForgottenEntry =
  { kind: 'rest'; at: string; endAt: string } | { kind: 'rest_end' | 'work_end'; at: string };

export interface FatigueCorrection {
  id: string;
  restStartId: string;
  shiftId: string;
  entry: ForgottenEntry;
  reason: string;
  correctedAt: string;
}

interface CorrectionEvent extends ShiftEvent {
  id: string;
  correctionReason: string;
  correctedAt: string;
}

export type ForgottenEntryError =
  'too_short' | 'in_future' | 'off_shift' | 'not_resting' | 'overlaps_rest';

export function isRestLongEnough({ at, endAt }: { at: string; endAt: string }): boolean {
  return Date.parse(endAt) - Date.parse(at) >= MIN_REST_MS;
}

/** A correction only adds events, so the original entries stay in the log. */
export function buildCorrectionEvents(correction: FatigueCorrection): CorrectionEvent[] {
  const { id, restStartId, shiftId, entry, reason, correctedAt } = correction;
  const sharedFields = { shiftId, correctionReason: reason, correctedAt };
  if (entry.kind !== 'rest') return [{ ...sharedFields, id, kind: entry.kind, at: entry.at }];
  return [
    { ...sharedFields, id: restStartId, kind: 'rest_start', at: entry.at },
    { ...sharedFields, id, kind: 'rest_end', at: entry.endAt },
  ];
}

/** Returns why `entry` does not fit into `events`, which are oldest first, or null when it does. */
export function findForgottenEntryError(
  entry: ForgottenEntry,
  events: WorkEvent[],
  now: string,
): ForgottenEntryError | null {
  const endMs = Date.parse(entry.kind === 'rest' ? entry.endAt : entry.at);
  if (entry.kind === 'rest' && !isRestLongEnough(entry)) return 'too_short';
  if (endMs > Date.parse(now)) return 'in_future';

  const status = getWorkStatus(selectEventsUntil(events, entry.at));
  if (status === 'off_shift') return 'off_shift';
  if (entry.kind === 'work_end') return null;
  if (entry.kind === 'rest_end') return status === 'resting' ? null : 'not_resting';

  const isInterrupted = selectEffectiveEvents(events).some(
    ({ at }) => Date.parse(at) > Date.parse(entry.at) && Date.parse(at) < endMs,
  );
  return status === 'resting' || isInterrupted ? 'overlaps_rest' : null;
}
