import { MS_PER_MINUTE } from './time.ts';

const MAX_CLOCK_LEAD_MS = 5 * MS_PER_MINUTE;

/** A fix dated ahead would hide every correct one that follows it. */
export function isFutureDated(timestamp: string, now: Date): boolean {
  return Date.parse(timestamp) > now.getTime() + MAX_CLOCK_LEAD_MS;
}
