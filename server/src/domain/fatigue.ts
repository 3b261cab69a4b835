export interface FatigueLimit {
  periodMinutes: number;
  maxWorkMinutes: number;
  /** Length of the rest whose end starts a period. */
  restMinutes: number;
  action: 'warn' | 'block';
}

const HOUR = 60;
const DAY = 24 * HOUR;

/** Solo standard hours of the Heavy Vehicle National Law. */
export const DEFAULT_FATIGUE_LIMITS: FatigueLimit[] = [
  { periodMinutes: 5.5 * HOUR, maxWorkMinutes: 5.25 * HOUR, restMinutes: 15, action: 'warn' },
  { periodMinutes: 8 * HOUR, maxWorkMinutes: 7.5 * HOUR, restMinutes: 15, action: 'warn' },
  { periodMinutes: 11 * HOUR, maxWorkMinutes: 10 * HOUR, restMinutes: 15, action: 'warn' },
  { periodMinutes: DAY, maxWorkMinutes: 12 * HOUR, restMinutes: 7 * HOUR, action: 'block' },
  { periodMinutes: 7 * DAY, maxWorkMinutes: 72 * HOUR, restMinutes: DAY, action: 'warn' },
  { periodMinutes: 14 * DAY, maxWorkMinutes: 144 * HOUR, restMinutes: 7 * HOUR, action: 'warn' },
];

export const FATIGUE_EVENT_KINDS = ['work_start', 'rest_start', 'rest_end', 'work_end'] as const;
