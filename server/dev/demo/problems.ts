import { randomUUID } from 'node:crypto';
import { reportProblem } from '../../src/modules/alerts/problems.ts';
import type { ProblemReport } from '../../src/modules/alerts/schemas.ts';
import { DemoActor } from './actor.ts';
import type { DemoCompany } from './company.ts';
import { findCurrentJobId } from './currentJob.ts';
import { drawStockpile } from './images.ts';

export async function seedProblem(company: DemoCompany): Promise<void> {
  const driver = new DemoActor(company, 'Driver Four', company.now.minus({ minutes: 4 }));
  const report: ProblemReport = {
    reason: 'load_refused',
    note: "The east pad is full. The foreman won't take this load until the dozer clears it.",
    photoUrls: [await driver.uploadImage(drawStockpile(2), 'jpeg')],
    jobId: await findCurrentJobId(company, driver.userId),
    vehicleId: company.getVehicle('XQ44TR').id,
    reportedAt: driver.now,
  };
  await driver.mutate((mutation) => reportProblem(mutation, randomUUID(), report));
}
