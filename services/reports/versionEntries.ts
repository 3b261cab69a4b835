import type { VersionedJobField } from '@/server/src/domain/jobs';
import { formatMeasurement } from '@/server/src/domain/quantities';
import type { Job, JobPlan, JobVersion } from '@/services/api/generated/api.schemas';
import { selectJobRoute } from '@/services/sync/selectors';
import { parseInZone } from '@/utils/dateFormat';
import { formatLocationName, formatWindow } from '@/utils/jobFormat';
import { formatCount, joinWithAnd } from '@/utils/textFormat';
import type { TimelineContext, TimelineEntry } from './timelineEntry';

const NONE = 'none';

function formatRequiredSteps({ requires }: JobPlan): string {
  const checklistCount = requires.checklistTemplateIds.length;
  const steps = [
    requires.quantities && 'quantities',
    requires.docket && `${requires.docketStop} docket`,
    requires.pop && 'proof of pickup',
    requires.pod && 'proof of delivery',
    requires.mass && 'mass',
    checklistCount > 0 && formatCount(checklistCount, 'checklist'),
  ];
  return joinWithAnd(steps.filter((step) => step !== false)) || NONE;
}

function describePlanFields(
  plan: JobPlan,
  { records, timeZone }: TimelineContext,
): Partial<Record<VersionedJobField, [label: string, value: string]>> {
  const { origin, destination } = selectJobRoute(records, plan);
  const window = formatWindow(plan, timeZone) ?? NONE;
  const lines = plan.loadLines.map(
    ({ plannedQty, unit, product }) =>
      `${formatMeasurement({ quantity: plannedQty, unit })} ${product}`,
  );
  return {
    driverId: ['Driver', records.users[plan.driverId ?? '']?.name ?? 'unassigned'],
    serviceDate: ['Day', parseInZone(plan.serviceDate, timeZone).toFormat('ccc d LLL')],
    customer: ['Customer', plan.customer],
    projectId: ['Project', records.projects[plan.projectId ?? '']?.name ?? NONE],
    originId: ['Pickup', formatLocationName(origin)],
    destinationId: ['Drop', formatLocationName(destination)],
    windowStart: ['Time', window],
    windowEnd: ['Time', window],
    notes: ['Notes', plan.notes || NONE],
    loadLines: ['Load', joinWithAnd(lines)],
    requires: ['Required', formatRequiredSteps(plan)],
  };
}

function describeEdit(
  previous: JobVersion,
  version: JobVersion,
  context: TimelineContext,
): string[] {
  const previousFields = describePlanFields(previous.plan, context);
  const fields = describePlanFields(version.plan, context);
  const changes = version.changedFields.flatMap((field) => {
    const [label, value] = fields[field] ?? [];
    const [, previousValue] = previousFields[field] ?? [];
    return label ? `${label}: ${previousValue} → ${value}` : [];
  });
  return [...new Set(changes)];
}

function getHeading({
  version,
  changedFields,
}: JobVersion): Pick<TimelineEntry, 'icon' | 'tone' | 'title'> {
  if (version === 1) return { icon: 'add', tone: 'neutral', title: 'Created' };
  if (changedFields.includes('cancelledAt'))
    return { icon: 'close', tone: 'danger', title: 'Job cancelled' };
  if (changedFields.includes('withdrawnAt'))
    return { icon: 'close', tone: 'danger', title: 'Job withdrawn' };
  if (changedFields.includes('driverId'))
    return { icon: 'swap-horizontal', tone: 'neutral', title: 'Driver changed' };
  if (changedFields.includes('runOrder'))
    return { icon: 'swap-vertical', tone: 'neutral', title: 'Moved in the run' };
  return { icon: 'create-outline', tone: 'neutral', title: 'Edited' };
}

/** `versions` are oldest first. */
export function listVersionEntries(
  job: Job,
  versions: JobVersion[],
  context: TimelineContext,
): TimelineEntry[] {
  return versions.map((version, index) => {
    const previous = versions[index - 1];
    const isWithdrawal = version.changedFields.includes('withdrawnAt');
    return {
      ...getHeading(version),
      id: `version.${version.version}`,
      at: version.createdAt,
      authorId: version.authorId,
      details: [
        ...(previous ? describeEdit(previous, version, context) : []),
        isWithdrawal ? job.withdrawalReason : null,
      ],
    };
  });
}
