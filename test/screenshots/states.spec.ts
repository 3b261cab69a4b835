import { expect } from '@playwright/test';
import { createJob, startShift } from '@/server/test/support/apiActions';
import { test } from '../support/browser/fixtures';

test('a suspended licence', async ({ server, openPhone }) => {
  const company = await server.postFixture('/companies', { licenceStatus: 'suspended' });
  const phone = await openPhone(company.driver);
  await expect(phone.getText('Licence suspended')).toBeVisible();
  await phone.captureScreen('licence-suspended');
});

test('an unknown link', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.goto('/unknown');
  await expect(phone.getText("That page doesn't exist")).toBeVisible();
  await phone.captureScreen('not-found');
});

test("a driver's first sync", async ({ server, company, openPhone }) => {
  const phone = await openPhone();
  const heldRoutes = [];
  await phone.page.route(`${server.apiUrl}/sync*`, (route) => heldRoutes.push(route));
  await phone.signIn(company.driver);
  await phone.captureScreen('run-loading');

  await phone.page.route(`${server.apiUrl}/sync*`, (route) => route.abort());
  for (const route of heldRoutes) await route.abort();
  await expect(phone.getText('Retry')).toBeVisible();
  await phone.captureScreen('run-error');

  await phone.page.unrouteAll();
  await phone.tap('Skip for now');
  await phone.captureScreen('run-empty');
});

test('a denied camera and a refused photo record', async ({ server, company, openPhone }) => {
  await startShift(await server.signInThroughApi(company.driver), company);
  await createJob(await server.signInThroughApi(company.allocator), company, {
    requires: { quantities: true, docket: true },
  });
  const phone = await openPhone(company.driver);
  for (const name of ['Start job', 'Arrive', 'Settings', /^Dev panel/, 'Deny the camera'])
    await phone.tap(name);
  await phone.captureScreen('dev-panel');
  for (const name of ['Close', 'Run', 'Load', 'Take a photo of the docket']) await phone.tap(name);
  await phone.getText('Open Settings').scrollIntoViewIfNeeded();
  await phone.captureScreen('camera-denied');

  for (const name of ['Back', 'Settings', /^Dev panel/, 'Deny the camera', 'Close', 'Run', 'Load'])
    await phone.tap(name);
  await phone.fill('Road base quantity', '20');
  await phone.fill('Docket number', 'NQ48213');
  for (const name of ['Take a photo of the docket', 'Open photo 1']) await phone.tap(name);
  await phone.captureScreen('photo-viewer');

  await phone.page.route('**/steps/*', (route) => route.continue({ postData: '{}' }));
  for (const name of ['Close', 'Confirm load', /record not accepted/]) await phone.tap(name);
  await expect(phone.getText(/^Not accepted/)).not.toBeInViewport();
  await phone.captureScreen('sync-failed');

  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await expect(phone.getText('Everything is synced')).toBeVisible();
  await phone.captureScreen('sync-empty');
});

test("an admin's More tab", async ({ company, openPhone }) => {
  const phone = await openPhone(company.admin);
  await phone.tap('More');
  await phone.captureScreen('more');
});
