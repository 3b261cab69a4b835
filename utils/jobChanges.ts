import { formatMeasurement } from '@/server/src/domain/quantities';
import type { Job, VersionedJobField } from '@/services/api/generated/api.schemas';
import { formatDay } from './dateFormat';
import { formatLocationName, formatRequirements, formatWindow, type JobRoute } from './jobFormat';
import { joinWithAnd } from './textFormat';

interface ChangeContext extends JobRoute {
  timeZone: string;
  today: string;
}

/** Says what the allocator changed since the driver last opened the job. */
export function describeJobChanges(job: Job, context: ChangeContext): string[] {
  const window = formatWindow(job, context.timeZone);
  const windowText = window ? `Time: ${window}` : 'No set time any more';
  const lines = job.loadLines.map(
    ({ plannedQty, unit, product }) =>
      `${formatMeasurement({ quantity: plannedQty, unit })} ${product}`,
  );
  const descriptions: Record<VersionedJobField, string> = {
    driverId: 'Added to your run',
    runOrder: 'Moved in your run',
    serviceDate: `Day: ${formatDay(job.serviceDate, context.today)}`,
    customer: `Customer: ${job.customer}`,
    projectId: 'Different project',
    originId: `Pickup: ${formatLocationName(context.origin)}`,
    destinationId: `Drop: ${formatLocationName(context.destination)}`,
    windowStart: windowText,
    windowEnd: windowText,
    notes: job.notes ? `Notes: ${job.notes}` : 'Notes removed',
    loadLines: `Load: ${joinWithAnd(lines)}`,
    requires: `Steps: ${formatRequirements(job.requires)}`,
    cancelledAt: 'Cancelled',
    withdrawnAt: 'Taken off your run',
  };
  return [...new Set(job.changedFields.map((field) => descriptions[field]))];
}
