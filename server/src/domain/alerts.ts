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
