import { evaluateFatigue, type FatigueEvaluation } from '@/server/src/domain/fatigue';
import { sortFatigueEvents } from '@/server/src/domain/fatigueEvents';
import type { FatigueEvent } from '@/services/api/generated/api.schemas';
import type { Session } from '@/services/session/session';
import type { Records } from '@/services/sync/records';

type EventIndex = Map<string, FatigueEvent[]>;

/** The Board selects every driver's events, so each version of the records is indexed once. */
const indexCache = new WeakMap<Records['fatigueEvents'], EventIndex>();

function indexByDriverId(events: FatigueEvent[]): EventIndex {
  const index: EventIndex = new Map();
  for (const event of events) {
    const driverEvents = index.get(event.driverId) ?? [];
    driverEvents.push(event);
    index.set(event.driverId, driverEvents);
  }
  return index;
}

/** Returns a driver's events in no particular order. */
export function selectFatigueEvents({ fatigueEvents }: Records, driverId: string): FatigueEvent[] {
  const index = indexCache.get(fatigueEvents) ?? indexByDriverId(Object.values(fatigueEvents));
  indexCache.set(fatigueEvents, index);
  return index.get(driverId) ?? [];
}

/** Evaluates the signed-in driver at this instant. */
export function evaluateOwnFatigue(session: Session): FatigueEvaluation {
  const { recordsStore, accountStore, services, userId } = session;
  return evaluateFatigue({
    events: sortFatigueEvents(selectFatigueEvents(recordsStore.getState().records, userId)),
    limits: accountStore.getState().company.fatigueLimits,
    now: services.clock.now().toISOString(),
  });
}
