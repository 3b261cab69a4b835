import type { JobStop } from './jobs.ts';
import type { JobStepKind } from './jobSteps.ts';

export const WAIT_SOURCES = ['gps', 'manual'] as const;

export interface WaitEventInput {
  id: string;
  stop: JobStop;
  locationId: string | null;
  source: (typeof WAIT_SOURCES)[number];
  enteredAt: string;
  leftAt: string | null;
}

export interface WaitEvent extends WaitEventInput {
  minutes: number | null;
}

export function calculateWaitMinutes(enteredAt: string, leftAt: string): number {
  return Math.max(0, Math.round((Date.parse(leftAt) - Date.parse(enteredAt)) / 60_000));
}

export function buildWaitEvent(input: WaitEventInput): WaitEvent {
  const minutes = input.leftAt ? calculateWaitMinutes(input.enteredAt, input.leftAt) : null;
  return { ...input, minutes };
}

/** Opens or closes a wait. A closed wait never changes. */
export function mergeWaitEvent(waitEvents: WaitEvent[], input: WaitEventInput): WaitEvent[] {
  if (!waitEvents.some((wait) => wait.id === input.id)) {
    return [...waitEvents, buildWaitEvent(input)];
  }
  return waitEvents.map((wait) =>
    wait.id === input.id && wait.leftAt === null
      ? buildWaitEvent({ ...wait, leftAt: input.leftAt })
      : wait,
  );
}

interface StepAtStop extends Pick<WaitEventInput, 'id' | 'stop' | 'locationId'> {
  kind: JobStepKind;
  occurredAt: string;
}

/** Arrive starts a manual wait if no fence has started one; Depart or Complete ends it. */
export function buildStepWaitEvents(waitEvents: WaitEvent[], step: StepAtStop): WaitEventInput[] {
  const { id, kind, stop, locationId, occurredAt } = step;
  const openWaits = waitEvents.filter((wait) => wait.stop === stop && wait.leftAt === null);
  if (kind === 'depart' || kind === 'complete') {
    return openWaits
      .filter((wait) => wait.source === 'manual')
      .map(({ minutes, ...wait }) => ({ ...wait, leftAt: occurredAt }));
  }
  const isArrival = kind === 'arrive_pickup' || kind === 'arrive_drop';
  if (!isArrival || openWaits.length > 0) return [];
  return [{ id, stop, locationId, source: 'manual', enteredAt: occurredAt, leftAt: null }];
}
