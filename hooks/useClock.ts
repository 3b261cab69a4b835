import { useMemo, useSyncExternalStore } from 'react';
import { MS_PER_MINUTE } from '@/server/src/domain/time';
import { getLocalDate } from '@/utils/dateFormat';
import { useTimeZone } from './session/useAccount';
import { useServices } from './useRuntime';

const TICK_INTERVAL_MS = 1000;
/** Every time zone's midnight falls on a quarter hour. */
const DATE_RESOLUTION_MS = 15 * MS_PER_MINUTE;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the current instant, rounded down to `resolutionMs`, and re-renders when it changes. */
export function useNow(resolutionMs = 5000): string {
  const { clock } = useServices();
  const tickCount = useSyncExternalStore(subscribeToTicks, () =>
    Math.floor(clock.now().getTime() / resolutionMs),
  );
  return new Date(tickCount * resolutionMs).toISOString();
}

/** Returns today's date in the company's time zone, as yyyy-MM-dd. */
export function useToday(): string {
  const now = useNow(DATE_RESOLUTION_MS);
  const timeZone = useTimeZone();
  return useMemo(() => getLocalDate(now, timeZone), [now, timeZone]);
}
