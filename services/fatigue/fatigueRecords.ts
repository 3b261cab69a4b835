import { evaluateFatigue, type FatigueEvaluation } from '@/server/src/domain/fatigue';
import { sortFatigueEvents } from '@/server/src/domain/fatigueEvents';
import type { FatigueEvent } from '@/services/api/generated/api.schemas';
import type { Session } from '@/services/session/session';
import type { Records } from '@/services/sync/records';

/** Returns a driver's events in no particular order. */
export function selectFatigueEvents(records: Records, driverId: string): FatigueEvent[] {
  return records.fatigueEventsByDriverId[driverId] ?? [];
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
