import { and, eq } from 'drizzle-orm';
import { checklistResults, jobVersions } from '../../db/schema/index.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';
import type { ReadScope } from '../sync/selection.ts';
import type { JobTimeline } from './schemas.ts';

/** Loads the history that a job record lacks. The record has its steps, masses and corrections. */
export async function loadJobTimeline(scope: ReadScope, jobId: string): Promise<JobTimeline> {
  const { db } = scope;
  const { companyId } = scope.caller;
  await loadVisibleRecord(scope, 'jobs', jobId);
  return {
    versions: await db.query.jobVersions.findMany({
      columns: { version: true, plan: true, changedFields: true, authorId: true, createdAt: true },
      where: and(eq(jobVersions.companyId, companyId), eq(jobVersions.jobId, jobId)),
      orderBy: jobVersions.version,
    }),
    checklistResults: await db.query.checklistResults.findMany({
      columns: { companyId: false },
      where: and(eq(checklistResults.companyId, companyId), eq(checklistResults.jobId, jobId)),
      orderBy: checklistResults.completedAt,
    }),
  };
}
