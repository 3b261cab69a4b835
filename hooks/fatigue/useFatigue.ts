import { useMemo } from 'react';
import { evaluateFatigue, type FatigueEvaluation } from '@/server/src/domain/fatigue';
import { sortFatigueEvents } from '@/server/src/domain/fatigueEvents';
import { formatInstant } from '@/server/src/domain/fatigueIntervals';
import type { FatigueEvent } from '@/services/api/generated/api.schemas';
import { selectFatigueEvents } from '@/services/fatigue/fatigueRecords';
import { useCompany } from '../session/useAccount';
import { useRecords } from '../sync/useRecords';
import { useNow } from '../useClock';

const CLOCK_RESOLUTION_MS = 5000;

export interface Fatigue extends FatigueEvaluation {
  /** The instant of the evaluation. */
  now: string;
  /** Oldest first. */
  events: FatigueEvent[];
}

/** Returns a driver's events, oldest first. */
export function useFatigueEvents(driverId: string): FatigueEvent[] {
  const events = useRecords((records) => selectFatigueEvents(records, driverId));
  return useMemo(() => sortFatigueEvents(events), [events]);
}

export function useFatigue(driverId: string, resolutionMs = CLOCK_RESOLUTION_MS): Fatigue {
  const events = useFatigueEvents(driverId);
  const limits = useCompany().fatigueLimits;
  const tickAt = useNow(resolutionMs);

  return useMemo(() => {
    // The tick is rounded down, so an event logged since then moves the evaluation forward.
    const nextTickAt = formatInstant(Date.parse(tickAt) + resolutionMs);
    const now = events.findLast(({ at }) => at > tickAt && at < nextTickAt)?.at ?? tickAt;
    return { ...evaluateFatigue({ events, limits, now }), now, events };
  }, [events, limits, tickAt, resolutionMs]);
}
