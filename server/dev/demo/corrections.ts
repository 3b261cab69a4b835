import { and, eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { jobs } from '../../src/db/schema/index.ts';
import { getStopQuantities } from '../../src/domain/captures.ts';
import { recordCorrection } from '../../src/modules/corrections/service.ts';
import { queryJobs } from '../../src/modules/jobs/records.ts';
import { DemoActor } from './actor.ts';
import type { DemoCompany } from './company.ts';

const WEIGHBRIDGE_DIFFERENCE_KG = 180;

/** An allocator corrects the delivered quantity of Driver Two's latest load. */
export async function seedCorrections(company: DemoCompany): Promise<void> {
  const driver = company.getUser('Driver Two');
  const completedJobs = await queryJobs(
    company.dependencies.db,
    driver.companyId,
    and(eq(jobs.driverId, driver.id), eq(jobs.status, 'completed')),
  );
  const job = completedJobs
    .sort((first, second) => first.updatedAt.localeCompare(second.updatedAt))
    .at(-1);
  const line = job && getStopQuantities(job, 'drop')[0];
  if (!job || !line) throw new Error('Driver Two has no completed demo job with a drop quantity');

  const allocator = new DemoActor(company, 'Allocator One', DateTime.fromISO(job.updatedAt));
  allocator.advanceMinutes(10);
  await allocator.mutate((mutation) =>
    recordCorrection(mutation, job.id, {
      stop: 'drop',
      loadLineId: line.loadLineId,
      quantity: (Math.round(line.quantity * 1000) - WEIGHBRIDGE_DIFFERENCE_KG) / 1000,
      docketNo: null,
      reason: "Matched to the customer's weighbridge",
      shiftId: null,
      createdAt: allocator.now,
    }),
  );
}
