import { JOB_STOP_LABELS, PROOF_LABELS } from '@/constants/jobLabels';
import { UNIT_SYMBOLS } from '@/server/src/domain/quantities';
import type { JobPlan, JobRequirements } from '@/services/api/generated/api.schemas';
import type { Records } from '@/services/sync/records';
import { selectJobRoute } from '@/services/sync/selectors';
import { formatDay, formatTime } from '@/utils/dateFormat';
import { formatLocationName } from '@/utils/jobFormat';
import { joinDetails, joinWithAnd } from '@/utils/textFormat';
import type { JobForm } from './jobForm';

function formatRequiredSteps(requires: JobRequirements, records: Records): string {
  return joinDetails(
    requires.quantities && 'Quantities',
    requires.docket && `${JOB_STOP_LABELS[requires.docketStop]} docket`,
    requires.pop && PROOF_LABELS.pop,
    requires.mass && 'Mass',
    requires.pod && PROOF_LABELS.pod,
    ...requires.checklistTemplateIds.map((id) => records.checklistTemplates[id]?.name),
  );
}

/** Returns each plan field of `values` in the user's words. */
export function formatPlanFields(
  values: JobForm,
  records: Records,
  today: string,
): Record<keyof JobPlan, string> {
  const { origin, destination } = selectJobRoute(records, values);
  const formatLocalTime = (time: string | null): string =>
    time ? formatTime(time, 'utc') : 'Any time';
  return {
    driverId: records.users[values.driverId ?? '']?.name ?? 'Unassigned',
    serviceDate: formatDay(values.serviceDate, today),
    customer: values.customer,
    projectId: records.projects[values.projectId ?? '']?.name ?? 'None',
    originId: formatLocationName(origin),
    destinationId: formatLocationName(destination),
    windowStart: formatLocalTime(values.windowStart),
    windowEnd: formatLocalTime(values.windowEnd),
    notes: values.notes || 'None',
    loadLines: joinWithAnd(
      values.loadLines.map(
        ({ plannedQty, unit, product }) => `${plannedQty} ${UNIT_SYMBOLS[unit]} ${product}`,
      ),
    ),
    requires: formatRequiredSteps(values.requires, records) || 'None',
  };
}
