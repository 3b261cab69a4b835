import { expect } from '@playwright/test';
import { advanceJob, createJob, startShift } from '@/server/test/support/apiActions';
import { test } from '../support/browser/demoFixtures';

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getText('Sign in')).toBeVisible();
  await phone.captureScreen('sign-in');
  await phone.setOffline(true);
  await phone.tap('Driver One');
  await phone.captureScreen('sign-in-offline');
});

test('pre-start', async ({ openPhone, getDemoUser }) => {
  const phone = await openPhone(getDemoUser('Driver Six'));
  await expect(phone.getText('XQ41TR')).toBeVisible();
  await phone.setOffline(true);
  await phone.captureScreen('vehicle-select');
  await phone.fill('Search by rego or type', 'xq 46');
  await phone.tap(/XQ46TR/);
  await phone.fill('Reading', '284310');
  await phone.captureScreen('checklist-number');
  for (const name of ['Next', 'Yes', 'Yes']) await phone.tap(name);
  await phone.captureScreen('checklist-yes-no');
  await phone.tap('No');
  await phone.captureScreen('checklist-confirm-failure');
  await phone.tap('Fail and report');
  await phone.captureScreen('checklist-failed');
});

test('a delivery', async ({ openPhone, getDemoUser }) => {
  const phone = await openPhone(getDemoUser('Driver One'));
  await expect(phone.getText('Up next')).toBeVisible();
  await phone.captureScreen('run');
  await phone.setOffline(true);
  await phone.tap('Arrive');
  await phone.tap(/Job 3/);
  await phone.captureScreen('job-detail');
  await phone.tap('Load');
  await phone.fill('Road base quantity', '31.84');
  await phone.fill('Docket number', 'NQ48213');
  await phone.tap('Confirm load');
  await phone.captureScreen('load-errors');
  for (const name of [
    'Take a photo of the docket',
    'Take a photo of the load',
    'No signer available',
    'Check 3 items',
    'Yes',
    'Yes',
    'Yes',
    'Confirm load',
    'Depart',
    'Weighbridge gives gross only',
    'Save and depart',
    'Arrive',
    'Unload',
  ])
    await phone.tap(name);
  await phone.fill('Road base quantity', '30.60');
  await phone.fill('Received by', 'Site supervisor');
  for (const name of ['Stuck in body', 'Take a photo of the load', 'Get a signature'])
    await phone.tap(name);
  await phone.drawSignature();
  await phone.captureScreen('signature');
  await phone.tap('Save signature');
  await phone.captureScreen('unload-variance');
  await phone.tap('Complete');
  await phone.captureScreen('job-completed');
  await phone.tap(/waiting to sync/);
  await phone.captureScreen('sync-pending');
});

test('a draft, a finished run and a recorded step', async ({ openPhone, server, company }) => {
  const allocator = await server.signInThroughApi(company.allocator);
  const job = await createJob(allocator, company, { requires: { quantities: true, docket: true } });
  const phone = await openPhone(company.driver);
  for (const name of [/XQ41TR/, 'Yes', 'No']) await phone.tap(name);
  await phone.captureScreen('checklist-passed');

  await phone.setOffline(true);
  for (const name of ['Continue', 'Start job', 'Arrive', 'Load']) await phone.tap(name);
  await phone.fill('Road base quantity', '19.5');
  await phone.page.keyboard.press('Enter');
  await expect(phone.page.getByLabel('Docket number')).toBeFocused();
  await phone.fill('Docket number', 'NQ48213');
  for (const name of ['Back', /waiting to sync/]) await phone.tap(name);
  await phone.captureScreen('sync-draft');

  await phone.setOffline(false);
  for (const name of ['Continue', 'Take a photo of the docket', 'Confirm load', 'Back'])
    await phone.tap(name);
  for (const name of ['Depart', 'Arrive', 'Unload', 'Complete', 'Back to your run'])
    await phone.tap(name);
  await phone.captureScreen('run-done');
  await phone.page.goto(`/driver/jobs/${job.id}/load`);
  await expect(phone.getText('Already recorded')).toBeVisible();
  await phone.captureScreen('load-recorded');
});

test('a run of 60 jobs', async ({ openPhone, server, company }) => {
  const allocator = await server.signInThroughApi(company.allocator);
  const driver = await server.signInThroughApi(company.driver);
  const job = await createJob(allocator, company, {
    customer: 'Greater Western Metropolitan Infrastructure Alliance Joint Venture',
    notes: 'Call the spotter on UHF 14 before you reverse. '.repeat(8),
  });
  await advanceJob(driver, job, await startShift(driver, company), 'start');
  for (let index = 1; index < 60; index++) await createJob(allocator, company);
  const phone = await openPhone(company.driver);
  await expect(phone.getText('Up next')).toBeVisible();
  await phone.captureScreen('run-long-text');
  await phone.getText('End shift').scrollIntoViewIfNeeded();
  await phone.captureScreen('run-many-jobs');
});

test('proof review and alerts', async ({ openPhone, getDemoUser }) => {
  const phone = await openPhone(getDemoUser('Allocator One'));
  await phone.tap(/^Alerts, /);
  await phone.tap(/Quantity differs/);
  await phone.captureScreen('alert-detail');
  await phone.tap(/Open the job/);
  await phone.captureScreen('proof-review');
});
