import { randomUUID } from 'node:crypto';
import type { DateTime } from 'luxon';
import { DEFAULT_JOB_REQUIREMENTS, type JobPlan } from '../../src/domain/jobs.ts';
import { createDriverJob } from '../../src/modules/driverJobs/service.ts';
import { saveJob } from '../../src/modules/jobs/service.ts';
import type { DemoActor } from './actor.ts';
import type { DemoRoute } from './referenceData.ts';

export interface DemoJob {
  id: string;
  route: DemoRoute;
  plan: JobPlan;
}

interface DemoJobOptions {
  route: DemoRoute;
  driverId: string | null;
  serviceDay: DateTime;
  pickupTime: DateTime;
}

export async function planDemoJob(
  allocator: DemoActor,
  { route, driverId, serviceDay, pickupTime }: DemoJobOptions,
): Promise<DemoJob> {
  const { company } = allocator;
  const id = randomUUID();
  const windowStart = pickupTime.startOf('minute').minus({ minutes: pickupTime.minute % 15 });
  const plan: JobPlan = {
    driverId,
    serviceDate: serviceDay.toFormat('yyyy-MM-dd'),
    customer: route.customer,
    projectId: company.getProject(route.project).id,
    originId: company.getLocation(route.origin).id,
    destinationId: company.getLocation(route.destination).id,
    windowStart: windowStart.toJSDate().toISOString(),
    windowEnd: windowStart.plus({ minutes: 45 }).toJSDate().toISOString(),
    notes: route.notes,
    loadLines: [{ id: randomUUID(), product: route.product, plannedQty: 32, unit: 't' }],
    requires: {
      ...DEFAULT_JOB_REQUIREMENTS,
      checklistTemplateIds: [company.getTemplate('load_restraint').id],
    },
  };
  await allocator.mutate((mutation) =>
    saveJob(mutation, id, { mutationId: mutation.id, baseVersion: 0, plan }),
  );
  return { id, route, plan };
}

/** The driver adds another load with the plan of `previous`. */
export async function repeatDemoJob(driver: DemoActor, previous: DemoJob): Promise<DemoJob> {
  const id = randomUUID();
  const loadLines = previous.plan.loadLines.map((line) => ({ ...line, id: randomUUID() }));
  const plan = { ...previous.plan, windowStart: null, windowEnd: null, loadLines };
  await driver.mutate((mutation) =>
    createDriverJob(mutation, id, { plan, copiedFromJobId: previous.id, newLocations: [] }),
  );
  return { ...previous, id, plan };
}

export async function editDemoJob(
  allocator: DemoActor,
  job: DemoJob,
  change: Partial<JobPlan>,
): Promise<void> {
  const plan = { ...job.plan, ...change };
  await allocator.mutate((mutation) =>
    saveJob(mutation, job.id, { mutationId: mutation.id, baseVersion: 1, plan }),
  );
}
