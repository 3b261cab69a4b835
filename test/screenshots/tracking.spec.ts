import { expect } from '@playwright/test';
import { advanceJob, createJob, startShift } from '@/server/test/support/apiActions';
import { test as baseTest } from '../support/browser/fixtures';

const test = baseTest.extend({
  /** The phone of a driver who is on the way to a pickup, with the dev panel open. */
  phone: async ({ server, company, openPhone }, provide) => {
    const driver = await server.signInThroughApi(company.driver);
    const job = await createJob(await server.signInThroughApi(company.allocator), company);
    await advanceJob(driver, job, await startShift(driver, company), 'start');
    const phone = await openPhone(company.driver);
    for (const name of ['Settings', /Dev panel/]) await phone.tap(name);
    await provide(phone);
  },
});

test('waiting time', async ({ phone }) => {
  for (const name of ['To the pickup', '+1 min', '+30 min', 'Drive away', '+15 min'])
    await phone.tap(name);
  await expect(phone.getText('Saved: 30 min')).toBeVisible();
  await phone.captureScreen('dev-panel-location');

  for (const name of ['To the pickup', '+1 min', '+15 min', 'Close', 'Run']) await phone.tap(name);
  await expect(phone.getText('Waiting 15 min')).toBeVisible();
  await phone.captureScreen('run-waiting');
  await phone.tap('Arrive');
  await phone.tap(/J-1001/);
  await phone.captureScreen('job-waiting');
});

test('location permission', async ({ phone }) => {
  for (const name of ['Not asked', 'Close', 'Run']) await phone.tap(name);
  await phone.captureScreen('run-location-notice');
  await phone.tap(/Turn on location/);
  await phone.captureScreen('location-explanation');
  await phone.tap('Continue');
  await expect(phone.getText('Sharing your location')).toBeVisible();
  await phone.captureScreen('location-sharing');

  for (const name of ['Done', 'Settings', /Dev panel/, 'While in use', 'Close', 'Run'])
    await phone.tap(name);
  await phone.tap(/Background location is off/);
  await phone.captureScreen('location-denied');
});

test('an offline wait at a long-named location without coordinates', async ({
  phone,
  server,
  company,
}) => {
  const name = 'Upper Hunter Valley Aggregates and Recycled Materials, Northern Weighbridge';
  await server.postFixture('/records', {
    companyId: company.id,
    entityType: 'locations',
    id: company.origin.id,
    values: { name, lat: null, lng: null },
  });
  for (const control of ['Close', 'Run']) await phone.tap(control);
  await expect(phone.getText(name)).toBeVisible();
  await phone.setOffline(true);
  for (const control of ['Arrive', /J-1001/, 'Navigate to the pickup']) await phone.tap(control);
  await phone.captureScreen('job-navigate-unavailable');
});
