import { and, eq, inArray, ne } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { corrections, jobs, jobSteps } from '../../db/schema/index.ts';
import { getStopDocketNo } from '../../domain/captures.ts';
import { JOB_STOPS } from '../../domain/jobs.ts';
import { CAPTURE_STEP_KINDS, findStep } from '../../domain/jobSteps.ts';
import type { NewAlert } from '../alerts/service.ts';
import { queryJobs } from '../jobs/records.ts';
import type { Mutation } from '../sync/mutation.ts';

interface DocketUse {
  jobId: string;
  docketNo: string;
  locationId: string;
}

/** Bounds the work when drivers reuse a placeholder number, such as "0". */
const MAX_CANDIDATE_JOBS = 20;

/** Returns an alert when another job has this docket number at this location, after corrections. */
export async function findDuplicateDocketAlert(
  { db, companyId }: Mutation,
  { jobId, docketNo, locationId }: DocketUse,
): Promise<NewAlert | null> {
  const [isCaptured, isCorrected] = [jobSteps, corrections].map((table) =>
    and(eq(table.companyId, companyId), eq(table.docketNo, docketNo), ne(table.jobId, jobId)),
  );
  const candidates = await union(
    db
      .select({ jobId: jobSteps.jobId })
      .from(jobSteps)
      .where(and(isCaptured, eq(jobSteps.locationId, locationId))),
    db.select({ jobId: corrections.jobId }).from(corrections).where(isCorrected),
  ).limit(MAX_CANDIDATE_JOBS);
  if (candidates.length === 0) return null;

  const candidateIds = candidates.map((candidate) => candidate.jobId);
  const otherJobs = await queryJobs(db, companyId, inArray(jobs.id, candidateIds));
  const isDuplicate = otherJobs.some((job) =>
    JOB_STOPS.some(
      (stop) =>
        getStopDocketNo(job, stop) === docketNo &&
        findStep(job.steps, CAPTURE_STEP_KINDS[stop])?.locationId === locationId,
    ),
  );
  const detail = `Docket ${docketNo} was already used at this location`;
  return isDuplicate ? { kind: 'duplicate_docket', priority: 'normal', detail } : null;
}
