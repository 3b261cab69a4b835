import { compareStrings } from './comparators.ts';
export const ALERT_KINDS = [
  'failed_checklist',
  'quantity_variance',
  'unit_change',
  'duplicate_docket',
  'over_mass',
  'fatigue_breach',
  'reported_problem',
  'sync_conflict',
] as const;

export const ALERT_PRIORITIES = ['high', 'normal', 'low'] as const;

interface InboxAlert {
  priority: (typeof ALERT_PRIORITIES)[number];
  createdAt: string;
  resolvedAt: string | null;
}

/** The most urgent first, then the newest. */
export function listOpenAlerts<Alert extends InboxAlert>(alerts: Alert[]): Alert[] {
  return alerts
    .filter((alert) => !alert.resolvedAt)
    .sort(
      (first, second) =>
        ALERT_PRIORITIES.indexOf(first.priority) - ALERT_PRIORITIES.indexOf(second.priority) ||
        compareStrings(second.createdAt, first.createdAt),
    );
}

/** The most recently resolved first. */
export function listResolvedAlerts<Alert extends InboxAlert>(alerts: Alert[]): Alert[] {
  return alerts
    .filter((alert): alert is Alert & { resolvedAt: string } => alert.resolvedAt !== null)
    .sort((first, second) => compareStrings(second.resolvedAt, first.resolvedAt));
}
