import { MS_PER_DAY, MS_PER_MINUTE } from './time.ts';

const MAX_CLOCK_LEAD_MS = 5 * MS_PER_MINUTE;
export const POSITION_RETENTION_DAYS = 90;

/** A fix dated ahead would hide every correct one that follows it. */
export function isFutureDated(timestamp: string, now: Date): boolean {
  return Date.parse(timestamp) > now.getTime() + MAX_CLOCK_LEAD_MS;
}

export function isPastRetention(timestamp: string, now: Date): boolean {
  return Date.parse(timestamp) < now.getTime() - POSITION_RETENTION_DAYS * MS_PER_DAY;
}
