import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import {
  advanceJob,
  buildQuantities,
  createJob,
  startShift,
} from '@/server/test/support/apiActions';
import { test } from '../support/browser/fixtures';

const LONG_VEHICLE = {
  configuration: 'Quad-axle truck and five-axle dog, performance-based standards level 2',
  cmlEnrolled: true,
  faults: [
    {
      checklistResultId: randomUUID(),
      prompt: 'Are the windscreen, side windows and mirrors clear and undamaged?',
      critical: false,
      reportedAt: new Date().toISOString(),
    },
  ],
};

test('mass and My vehicle', async ({ openPhone, server, company }) => {
  const driver = await server.signInThroughApi(company.driver);
  const job = await createJob(await server.signInThroughApi(company.allocator), company, {
    requires: { quantities: true, mass: true },
  });
  await advanceJob(driver, job, await startShift(driver, company), 'load', {
    load: { quantities: buildQuantities(job, 27.14) },
  });
  const phone = await openPhone(company.driver);

  await phone.tap(/J-1001/);
  await phone.tap('Depart');
  await phone.captureScreen('mass');
  await phone.tap('Save and depart');
  await phone.captureScreen('mass-errors');
  // Focus moves to the next axle group after each last digit.
  await phone.page.keyboard.type('61201692018000', { delay: 50 });
  await expect(phone.page.getByLabel('Trailer mass')).toHaveValue('18,000');
  await phone.captureScreen('mass-over-limit');
  await phone.tap('Save weights');
  await phone.captureScreen('mass-axle-mismatch');
  await phone.tap("They're right");
  await phone.tap('Back');
  await phone.captureScreen('job-detail-over-mass');

  await server.postFixture('/records', {
    companyId: company.id,
    entityType: 'vehicles',
    id: company.vehicle.id,
    values: LONG_VEHICLE,
  });
  await phone.page.goto('/driver/vehicle');
  await expect(phone.getText('1 open fault')).toBeVisible();
  await phone.captureScreen('my-vehicle');
});
