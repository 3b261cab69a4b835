import { summariseLoadLines } from '@/server/src/domain/captures';
import { formatMeasurement } from '@/server/src/domain/quantities';
import type { Job, JobPlan, JobRequirements, Location } from '@/services/api/generated/api.schemas';
import { formatTime, formatTimeRange } from './dateFormat';
import { capitaliseFirstLetter, joinWithAnd } from './textFormat';

export interface JobRoute {
  origin: Location | undefined;
  destination: Location | undefined;
}

export function formatJobNumber({ jobNumber }: Pick<Job, 'jobNumber'>): string {
  return jobNumber === null ? 'New job' : `J-${jobNumber}`;
}

export function formatLocationName(location: Location | undefined): string {
  return location?.name ?? 'To be advised';
}

export function formatRoute({ origin, destination }: JobRoute): string {
  return `${formatLocationName(origin)} → ${formatLocationName(destination)}`;
}

export function formatWindow(
  { windowStart, windowEnd }: Pick<JobPlan, 'windowStart' | 'windowEnd'>,
  timeZone: string,
): string | null {
  if (windowStart && windowEnd) return formatTimeRange(windowStart, windowEnd, timeZone);
  if (windowStart) return `From ${formatTime(windowStart, timeZone)}`;
  return windowEnd && `By ${formatTime(windowEnd, timeZone)}`;
}

/** The latest known quantity of the first line. Example: "32 t Road base + 1 more". */
export function formatLoad(job: Job): string {
  const [first, ...others] = summariseLoadLines(job);
  const measurement = first?.drop ?? first?.pickup ?? first?.planned;
  if (!first || !measurement) return '';
  const text = `${formatMeasurement(measurement)} ${first.product}`;
  return others.length > 0 ? `${text} + ${others.length} more` : text;
}

/** Example: "Docket and signature needed". */
export function formatRequirements(requires: JobRequirements): string {
  const parts = [
    requires.docket && 'docket',
    requires.mass && 'weights',
    (requires.pop || requires.pod) && 'signature',
  ].filter((part) => part !== false);
  return parts.length > 0
    ? capitaliseFirstLetter(`${joinWithAnd(parts)} needed`)
    : 'No paperwork needed';
}
