import { DateTime } from 'luxon';
import { MINUTES_PER_HOUR } from '@/server/src/domain/time';

/** For en-US luxon uses its own month and day names; Hermes on iOS returns none through Intl. */
export function parseInZone(iso: string, timeZone: string): DateTime {
  return DateTime.fromISO(iso, { zone: timeZone, locale: 'en-US' });
}

/** Returns the calendar date of `instant` in `timeZone`, as yyyy-MM-dd. */
export function getLocalDate(instant: string, timeZone: string): string {
  return parseInZone(instant, timeZone).toFormat('yyyy-MM-dd');
}

export function addDays(date: string, dayCount: number): string {
  return parseInZone(date, 'utc').plus({ days: dayCount }).toFormat('yyyy-MM-dd');
}

/** Example: "9:30 am". */
export function formatTime(instant: string, timeZone: string): string {
  return parseInZone(instant, timeZone).toFormat('h:mm a').toLowerCase();
}

/** Examples: "9:30–10:15 am", "11:30 am–12:15 pm". */
export function formatTimeRange(start: string, end: string, timeZone: string): string {
  const startText = formatTime(start, timeZone);
  const endText = formatTime(end, timeZone);
  const endMeridiem = endText.slice(-' am'.length);
  return `${startText.replace(endMeridiem, '')}–${endText}`;
}

/** Examples: "Today", "Yesterday", "Mon 4 Jan", "Thu 31 Dec 2026". */
export function formatDay(date: string, today: string): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  if (date === addDays(today, 1)) return 'Tomorrow';
  const day = parseInZone(date, 'utc');
  return day.toFormat(
    day.hasSame(parseInZone(today, 'utc'), 'year') ? 'ccc d LLL' : 'ccc d LLL yyyy',
  );
}

/** Examples: "9:30 am" today, otherwise "Yesterday, 9:30 am". */
export function formatDayAndTime(instant: string, timeZone: string, today: string): string {
  const date = getLocalDate(instant, timeZone);
  const time = formatTime(instant, timeZone);
  return date === today ? time : `${formatDay(date, today)}, ${time}`;
}

/** Examples: "25 min", "2 h", "1 h 34 min". */
export function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.max(0, Math.round(totalMinutes));
  const hours = Math.floor(roundedMinutes / MINUTES_PER_HOUR);
  const minutes = roundedMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
