import { and, eq } from 'drizzle-orm';
import { jobs, unfinishedJobCondition } from '../../src/db/schema/index.ts';
import { DEMO_COMPANY_ID, type DemoCompany } from './company.ts';

/** Returns the id of the first unfinished job on a demo driver's run. */
export async function findCurrentJobId(company: DemoCompany, driverId: string): Promise<string> {
  const [job] = await company.dependencies.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(
      and(eq(jobs.companyId, DEMO_COMPANY_ID), eq(jobs.driverId, driverId), unfinishedJobCondition),
    )
    .orderBy(jobs.runOrder)
    .limit(1);
  if (!job) throw new Error(`No unfinished demo job has driverId ${driverId}`);
  return job.id;
}
