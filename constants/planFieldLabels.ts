import type { JobPlan } from '@/server/src/domain/jobs';

export const PLAN_FIELD_LABELS: Record<keyof JobPlan, string> = {
  driverId: 'Driver',
  serviceDate: 'Day',
  customer: 'Customer',
  projectId: 'Project',
  originId: 'Pickup',
  destinationId: 'Drop',
  windowStart: 'From',
  windowEnd: 'Until',
  notes: 'Notes',
  loadLines: 'Load',
  requires: 'Required steps',
};

export function isPlanField(field: string | undefined): field is keyof JobPlan {
  return field !== undefined && field in PLAN_FIELD_LABELS;
}
