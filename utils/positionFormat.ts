import type { Coordinates } from '@/server/src/domain/geofence';
import { formatDuration } from './dateFormat';

const JUST_NOW_SECONDS = 10;

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Examples: "Just now", "20 s ago", "18 min ago". */
export function formatPositionAge(at: string, now: string): string {
  const ageSeconds = Math.floor((Date.parse(now) - Date.parse(at)) / 1000);
  if (ageSeconds < JUST_NOW_SECONDS) return 'Just now';
  if (ageSeconds < 60) return `${ageSeconds} s ago`;
  return `${formatDuration(Math.floor(ageSeconds / 60))} ago`;
}
