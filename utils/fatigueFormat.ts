import type { Tone } from '@/constants/theme';
import type { FatigueEvaluation } from '@/server/src/domain/fatigue';
import type { WorkStatus } from '@/server/src/domain/fatigueEvents';
import { findWarningLeadMinutes } from '@/server/src/domain/fatigueWarnings';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/server/src/domain/time';
import { formatDay, formatDuration, formatTime, getLocalDate } from './dateFormat';
import { formatCount } from './textFormat';

export type FatigueTone = Extract<Tone, 'success' | 'warning' | 'danger' | 'info'>;

export function getMinutesBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_MINUTE;
}

/** Rounds up, so that a countdown reads 0 only once `deadline` has come. */
export function getRemainingMinutes(deadline: string, now: string): number {
  return Math.max(0, Math.ceil(getMinutesBetween(now, deadline)));
}

/** Example: "3:41". */
export function formatHoursAndMinutes(totalMinutes: number): string {
  const wholeMinutes = Math.max(0, Math.floor(totalMinutes));
  return `${Math.floor(wholeMinutes / MINUTES_PER_HOUR)}:${String(wholeMinutes % MINUTES_PER_HOUR).padStart(2, '0')}`;
}

/** Examples: "5½ hours", "24 hours", "7 days". */
export function formatPeriod(periodMinutes: number): string {
  if (periodMinutes > MINUTES_PER_DAY && periodMinutes % MINUTES_PER_DAY === 0) {
    return formatCount(periodMinutes / MINUTES_PER_DAY, 'day');
  }
  if (periodMinutes % MINUTES_PER_HOUR === 0)
    return formatCount(periodMinutes / MINUTES_PER_HOUR, 'hour');
  const endsOnHalfHour =
    periodMinutes > MINUTES_PER_HOUR && periodMinutes % MINUTES_PER_HOUR === 30;
  return endsOnHalfHour
    ? `${Math.floor(periodMinutes / MINUTES_PER_HOUR)}½ hours`
    : formatDuration(periodMinutes);
}

/** For use inside a sentence. Examples: "6:00 am", "6:00 am tomorrow", "6:00 am on Mon 4 Jan". */
export function formatTimeAndDay(instant: string, timeZone: string, now: string): string {
  const time = formatTime(instant, timeZone);
  const day = formatDay(getLocalDate(instant, timeZone), getLocalDate(now, timeZone));
  if (day === 'Today') return time;
  const isAdjacentDay = day === 'Tomorrow' || day === 'Yesterday';
  return isAdjacentDay ? `${time} ${day.toLowerCase()}` : `${time} on ${day}`;
}

/** Rounds up to the minute, so that a rest is complete at the time shown. */
export function formatRestEnd(instant: string, timeZone: string, now: string): string {
  const roundedMs = Math.ceil(Date.parse(instant) / MS_PER_MINUTE) * MS_PER_MINUTE;
  return formatTimeAndDay(new Date(roundedMs).toISOString(), timeZone, now);
}

export function getDeadlineTone(restDueAt: string, now: string): FatigueTone {
  const leadMinutes = findWarningLeadMinutes(restDueAt, now);
  if (leadMinutes === null) return 'success';
  return leadMinutes === 0 ? 'danger' : 'warning';
}

/** Example text: "rest in 1 h 34 min". Null for a driver who is off shift and may work. */
export function summariseRest(
  { status, restDueAt, blockedUntil }: FatigueEvaluation,
  now: string,
): { text: string; tone: FatigueTone } | null {
  if (status === 'resting') return { text: 'resting', tone: 'info' };
  if (blockedUntil) return { text: 'must rest', tone: 'danger' };
  if (!restDueAt) return null;
  const remainingMinutes = getRemainingMinutes(restDueAt, now);
  return {
    text: remainingMinutes > 0 ? `rest in ${formatDuration(remainingMinutes)}` : 'rest overdue',
    tone: getDeadlineTone(restDueAt, now),
  };
}

export function formatRestLength(restMinutes: number): string {
  return formatDuration(Math.ceil(restMinutes));
}

export function describeRestWarning(
  { restDueAt, restMinutes }: { restDueAt: string; restMinutes: number },
  now: string,
  timeZone: string,
): { title: string; message: string } {
  const remainingMinutes = getRemainingMinutes(restDueAt, now);
  const restLength = formatRestLength(restMinutes);
  if (remainingMinutes === 0) {
    return { title: 'Rest due now', message: `Stop for ${restLength} as soon as it's safe.` };
  }
  return {
    title: `Rest due in ${formatDuration(remainingMinutes)}`,
    message: `Stop for ${restLength} by ${formatTimeAndDay(restDueAt, timeZone, now)}.`,
  };
}

export function describeBlock(
  { status, blockedUntil }: { status: WorkStatus; blockedUntil: string },
  now: string,
  timeZone: string,
): string {
  const condition = status === 'working' ? ' if you rest from now' : '';
  return `You can work again at ${formatRestEnd(blockedUntil, timeZone, now)}${condition}`;
}

export function describeRestProgress(completeAt: string, now: string, timeZone: string): string {
  if (completeAt <= now) return 'Rest complete';
  return `Rest until ${formatRestEnd(completeAt, timeZone, now)}`;
}
