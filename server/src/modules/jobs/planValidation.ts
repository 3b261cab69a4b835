import { matchRecord } from '../../db/companyRecords.ts';
import { locations, projects } from '../../db/schema/index.ts';
import { findPlanViolation } from '../../domain/jobPlans.ts';
import type { JobPlan } from '../../domain/jobs.ts';
import { ApiError } from '../../http/errors.ts';
import { loadChecklistTemplates } from '../referenceData/records.ts';
import type { Mutation } from '../sync/mutation.ts';

const REFERENCED_TABLES = [
  { field: 'projectId', table: projects },
  { field: 'originId', table: locations },
  { field: 'destinationId', table: locations },
] as const;

/** Names the field that it refuses. Archived records pass, since a plan can be made offline. */
export async function assertValidPlan(mutation: Mutation, plan: JobPlan): Promise<void> {
  const templates = await loadChecklistTemplates(mutation, {
    ids: plan.requires.checklistTemplateIds,
  });
  const templateIds = templates.map((template) => template.id);
  const violation = findPlanViolation(plan, templateIds);
  if (violation) {
    throw new ApiError('invalid_request', violation.message, { field: violation.field });
  }

  for (const { field, table } of REFERENCED_TABLES) {
    const id = plan[field];
    if (id && (await mutation.db.$count(table, matchRecord(table, mutation.companyId, id))) === 0) {
      throw new ApiError('invalid_reference', `${field} ${id} does not exist`, { field });
    }
  }
}
