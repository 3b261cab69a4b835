import { formatInstant } from './fatigueIntervals.ts';
import { MS_PER_MINUTE } from './time.ts';

export const FIRST_WARNING_MINUTES = 30;
export const WARNING_LEAD_MINUTES = [FIRST_WARNING_MINUTES, 15, 0];

export function getWarningInstant(restDueAt: string, leadMinutes: number): string {
  return formatInstant(Date.parse(restDueAt) - leadMinutes * MS_PER_MINUTE);
}

/** Returns the lead time of the latest warning that has fallen due, or null before the first. */
export function findWarningLeadMinutes(restDueAt: string, now: string): number | null {
  const remainingMinutes = (Date.parse(restDueAt) - Date.parse(now)) / MS_PER_MINUTE;
  return WARNING_LEAD_MINUTES.findLast((leadMinutes) => remainingMinutes <= leadMinutes) ?? null;
}
