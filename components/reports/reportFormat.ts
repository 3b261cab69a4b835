import { formatMeasurement, type Measurement } from '@/server/src/domain/quantities';
import { sumByUnit } from '@/server/src/domain/reports';
import { MINUTES_PER_HOUR } from '@/server/src/domain/time';
import { formatNumber } from '@/utils/textFormat';

/** Example: "12.5 h". */
export function formatDecimalHours(minutes: number): string {
  return `${formatNumber(minutes / MINUTES_PER_HOUR)} h`;
}

/** One line for each unit. */
export function formatTotals(measurements: Measurement[]): string {
  return sumByUnit(measurements).map(formatMeasurement).join('\n');
}
