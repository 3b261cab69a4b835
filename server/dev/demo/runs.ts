import { JOB_STEP_KINDS } from '../../src/domain/jobSteps.ts';
import { markJobSeen } from '../../src/modules/jobs/service.ts';
import { endShift } from '../../src/modules/shifts/service.ts';
import { DemoActor } from './actor.ts';
import type { DemoCompany } from './company.ts';
import { editDemoJob, planDemoJob, repeatDemoJob, type DemoJob } from './jobs.ts';
import { recordDemoSteps } from './jobSteps.ts';
import { DEMO_ROUTES, type DemoRoute } from './referenceData.ts';
import { correctDemoRest, logDemoRest } from './rests.ts';
import { failDemoPrestart, startDemoShift } from './shifts.ts';

interface DemoRun {
  driverName: string;
  rego: string;
  routes: DemoRoute[];
  startedMinutesAgo: number;
  /** Steps recorded across the whole run, six to a job. With 0, the driver has not signed on. */
  stepCount: number;
  shortJobIndex?: number;
  changedJobIndex?: number;
  reweighedJobIndex?: number;
  /** The job that the driver adds, as a repeat of the one before it. */
  repeatedJobIndex?: number;
  /** The job after which the driver rests. */
  restJobIndex?: number;
}

const { roadBase, sand, fill } = DEMO_ROUTES;
const STEPS_PER_JOB = JOB_STEP_KINDS.length;
const MINUTES_PER_JOB = 80;
const HISTORY_DAYS = 7;

const TODAYS_RUNS: DemoRun[] = [
  {
    driverName: 'Driver One',
    rego: 'XQ41TR',
    routes: [roadBase, roadBase, roadBase, sand, roadBase],
    startedMinutesAgo: 185,
    stepCount: 13,
    shortJobIndex: 1,
    changedJobIndex: 3,
  },
  {
    driverName: 'Driver Two',
    rego: 'XQ42TR',
    routes: [sand, sand, sand, sand, sand, sand],
    startedMinutesAgo: 250,
    stepCount: 16,
    reweighedJobIndex: 1,
    restJobIndex: 1,
  },
  {
    driverName: 'Driver Three',
    rego: 'XQ43TR',
    routes: [fill, fill, sand, fill],
    startedMinutesAgo: 125,
    stepCount: 8,
    repeatedJobIndex: 1,
  },
  {
    driverName: 'Driver Four',
    rego: 'XQ44TR',
    routes: [roadBase, fill, fill],
    startedMinutesAgo: 88,
    stepCount: 5,
  },
  {
    driverName: 'Driver Five',
    rego: 'XQ45TR',
    routes: [fill, roadBase, sand],
    startedMinutesAgo: 310,
    stepCount: 18,
    restJobIndex: 1,
  },
  {
    driverName: 'Driver Six',
    rego: 'XQ46TR',
    routes: [roadBase, sand, fill],
    startedMinutesAgo: 0,
    stepCount: 0,
  },
];

async function seedRun(
  company: DemoCompany,
  run: DemoRun,
  daysAgo: number,
  firstSerial: number,
): Promise<void> {
  const serviceDay = company.now.minus({ days: daysAgo });
  const startTime = serviceDay.minus({ minutes: run.startedMinutesAgo });
  const allocator = new DemoActor(company, 'Allocator One', startTime.minus({ hours: 1 }));
  const driver = new DemoActor(company, run.driverName, startTime);
  const shift = run.stepCount > 0 ? await startDemoShift(driver, run.rego) : null;
  const addRest = daysAgo === 1 ? correctDemoRest : logDemoRest;

  let job: DemoJob | undefined;
  for (const [index, route] of run.routes.entries()) {
    const pickupTime = startTime.plus({ minutes: 20 + index * MINUTES_PER_JOB });
    job =
      job && index === run.repeatedJobIndex
        ? await repeatDemoJob(driver, job)
        : await planDemoJob(allocator, { route, driverId: driver.userId, serviceDay, pickupTime });
    const load = {
      ...job,
      serial: firstSerial + index,
      isShort: index === run.shortJobIndex,
      isReweighed: index === run.reweighedJobIndex,
    };
    await driver.mutate((mutation) => markJobSeen(mutation, load.id, 1));
    if (shift)
      await recordDemoSteps(shift, load, Math.max(0, run.stepCount - index * STEPS_PER_JOB));
    if (shift && index === run.restJobIndex) await addRest(shift);
    if (index === run.changedJobIndex)
      await editDemoJob(allocator, job, { notes: 'Bay 3 is closed. Tip in bay 5.' });
  }
  if (shift && run.stepCount === run.routes.length * STEPS_PER_JOB) {
    driver.advanceMinutes(20);
    await driver.mutate((mutation) => endShift(mutation, shift.shiftId, driver.now));
  }
}

function buildPastRuns(daysAgo: number): DemoRun[] {
  return TODAYS_RUNS.slice(0, 3).map(({ driverName, rego, routes }, index) => {
    const jobCount = 1 + ((daysAgo * (index + 1)) % 3);
    return {
      driverName,
      rego,
      routes: routes.slice(0, jobCount),
      startedMinutesAgo: 240,
      stepCount: jobCount * STEPS_PER_JOB,
      restJobIndex: jobCount > 1 ? jobCount - 2 : undefined,
    };
  });
}

/** Seeds a week of finished runs, today's runs in progress, and jobs that await a driver. */
export async function seedRuns(company: DemoCompany): Promise<void> {
  let serial = 100;
  for (let daysAgo = HISTORY_DAYS; daysAgo >= 0; daysAgo--) {
    for (const run of daysAgo === 0 ? TODAYS_RUNS : buildPastRuns(daysAgo)) {
      await seedRun(company, run, daysAgo, serial);
      serial += run.routes.length;
    }
  }

  await failDemoPrestart(
    new DemoActor(company, 'Driver Four', company.now.minus({ minutes: 100 })),
    'XN08RG',
  );
  const allocator = new DemoActor(company, 'Allocator One', company.now);
  for (const route of [roadBase, sand, fill]) {
    await planDemoJob(allocator, {
      route,
      driverId: null,
      serviceDay: company.now,
      pickupTime: company.now.plus({ hours: 2 }),
    });
  }
}
