import { DemoActor } from './actor.ts';
import type { DemoCompany } from './company.ts';
import { planDemoJob } from './jobs.ts';
import { insertDemoPositions } from './positions.ts';
import { DEMO_ROUTES } from './referenceData.ts';

const { roadBase, sand, fill } = DEMO_ROUTES;
const TOMORROWS_RUNS = [
  { driverName: 'Driver One', routes: [roadBase, roadBase, sand] },
  { driverName: 'Driver Two', routes: [sand, sand] },
  { driverName: null, routes: [fill, fill] },
];

/** Seeds the trucks' positions, and a tomorrow that is partly planned. */
export async function seedBoard(company: DemoCompany): Promise<void> {
  const allocator = new DemoActor(company, 'Allocator One', company.now);
  const serviceDay = company.now.plus({ days: 1 }).startOf('day');
  for (const { driverName, routes } of TOMORROWS_RUNS) {
    const driverId = driverName && company.getUser(driverName).id;
    for (const [index, route] of routes.entries()) {
      const pickupTime = serviceDay.set({ hour: 6 + 2 * index });
      await planDemoJob(allocator, { route, driverId, serviceDay, pickupTime });
    }
  }
  await insertDemoPositions(company.dependencies);
}
