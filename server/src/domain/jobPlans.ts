import type { ChecklistType } from './checklists.ts';
import { isJobUnfinished, type JobPlan, type JobStatus } from './jobs.ts';

/** The most jobs that one "Create N loads" makes. */
export const MAX_BATCH_JOBS = 50;

export function isJobChecklist({ type }: { type: ChecklistType }): boolean {
  return type === 'load_restraint' || type === 'risk';
}

/** Returns only the plan of a job: no status and no capture. */
export function pickJobPlan(job: JobPlan): JobPlan {
  const { driverId, serviceDate, customer, projectId, originId, destinationId } = job;
  const { windowStart, windowEnd, notes, loadLines, requires } = job;
  return {
    driverId,
    serviceDate,
    customer,
    projectId,
    originId,
    destinationId,
    windowStart,
    windowEnd,
    notes,
    loadLines,
    requires,
  };
}

/** The plan for carrying the load of `job` once more. Its time window applied only to that trip. */
export function buildTurnaroundPlan(job: JobPlan, driverId: string, serviceDate: string): JobPlan {
  return { ...pickJobPlan(job), driverId, serviceDate, windowStart: null, windowEnd: null };
}

export function isWindowValid({
  windowStart,
  windowEnd,
}: Pick<JobPlan, 'windowStart' | 'windowEnd'>): boolean {
  return !windowStart || !windowEnd || Date.parse(windowEnd) > Date.parse(windowStart);
}

/** Returns the first rule that `plan` breaks. `templateIds` are the company's checklist templates. */
export function findPlanViolation(
  plan: JobPlan,
  templateIds: string[],
): { field: keyof JobPlan; message: string } | null {
  if (!isWindowValid(plan)) {
    return { field: 'windowEnd', message: 'windowEnd must be after windowStart' };
  }
  if (new Set(plan.loadLines.map((line) => line.id)).size < plan.loadLines.length) {
    return { field: 'loadLines', message: 'loadLines must have unique ids' };
  }
  const unknownId = plan.requires.checklistTemplateIds.find((id) => !templateIds.includes(id));
  return unknownId
    ? { field: 'requires', message: `No checklist template has id ${unknownId}` }
    : null;
}

/** A finished job keeps its driver. Any other job can move to another driver, or to none. */
export function canSetDriver(
  job: { driverId: string | null; status: JobStatus; withdrawnAt: string | null },
  driverId: string | null,
): boolean {
  return driverId === job.driverId || isJobUnfinished(job);
}
