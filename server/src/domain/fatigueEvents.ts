export const FATIGUE_EVENT_KINDS = ['work_start', 'rest_start', 'rest_end', 'work_end'] as const;
export type FatigueEventKind = (typeof FATIGUE_EVENT_KINDS)[number];

export type WorkStatus = 'working' | 'resting' | 'off_shift';

export interface WorkEvent {
  kind: FatigueEventKind;
  at: string;
}

export interface ShiftEvent extends WorkEvent {
  shiftId: string;
}

/** Orders one shift's simultaneous events, so that two adjoining rests stay one rest. */
const TIE_ORDER: FatigueEventKind[] = ['work_start', 'rest_end', 'rest_start', 'work_end'];

/** A rest event outside a shift changes nothing. */
function getNextWorkStatus(status: WorkStatus, { kind }: WorkEvent): WorkStatus {
  if (kind === 'work_start') return 'working';
  if (kind === 'work_end' || status === 'off_shift') return 'off_shift';
  return kind === 'rest_start' ? 'resting' : 'working';
}

export function getWorkStatus(events: WorkEvent[]): WorkStatus {
  return events.reduce(getNextWorkStatus, 'off_shift');
}

export function selectEventsUntil<Event extends WorkEvent>(events: Event[], at: string): Event[] {
  const untilMs = Date.parse(at);
  return events.filter((event) => Date.parse(event.at) <= untilMs);
}

function compareEvents(first: WorkEvent | undefined, second: WorkEvent | undefined): number {
  if (!first || !second) return 0;
  return (
    Date.parse(first.at) - Date.parse(second.at) ||
    TIE_ORDER.indexOf(first.kind) - TIE_ORDER.indexOf(second.kind)
  );
}

/**
 * Sorts one driver's events oldest first, shift by shift. A shift starts when its pre-start did,
 * which can be at or before the previous shift's `work_end`, so time alone cannot order them.
 */
export function sortFatigueEvents<Event extends ShiftEvent>(events: Event[]): Event[] {
  const eventsByShiftId = new Map<string, Event[]>();
  for (const event of [...events].sort(compareEvents)) {
    eventsByShiftId.set(event.shiftId, [...(eventsByShiftId.get(event.shiftId) ?? []), event]);
  }
  const isOpen = (shiftEvents: Event[]): boolean => getWorkStatus(shiftEvents) !== 'off_shift';
  return [...eventsByShiftId.values()]
    .sort(
      (first, second) =>
        Number(isOpen(first)) - Number(isOpen(second)) || compareEvents(first[0], second[0]),
    )
    .flat();
}

/**
 * Drops the events that leave the status unchanged. A correction is an earlier event of the same
 * kind, so this drops the original that it supersedes.
 */
export function selectEffectiveEvents<Event extends WorkEvent>(events: Event[]): Event[] {
  let status: WorkStatus = 'off_shift';
  return events.filter((event) => {
    const previousStatus = status;
    status = getNextWorkStatus(status, event);
    return status !== previousStatus;
  });
}
