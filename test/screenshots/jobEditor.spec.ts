import { expect } from '@playwright/test';
import {
  advanceJob,
  createJob,
  editJob,
  getJob,
  startShift,
} from '@/server/test/support/apiActions';
import { test } from '../support/browser/demoFixtures';

const SEARCH_LABEL = 'Job, docket, customer, rego, driver';
const LONG_NAME = 'Greater Western Sydney Motorway Upgrade Joint Venture (Stage 2 Earthworks)';

function scrollToText(phone, text) {
  return phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('Jobs tab and a new job', async ({ openPhone, getDemoUser }) => {
  const phone = await openPhone(getDemoUser('Allocator One'));
  await phone.tap('Jobs');
  await phone.captureScreen('jobs');
  await phone.fill(SEARCH_LABEL, 'zzz');
  await expect(phone.getText('No matching jobs')).toBeVisible();
  await phone.captureScreen('jobs-no-match');
  for (const name of ['Clear search', 'Dates: Today', 'Last 7 days']) await phone.tap(name);
  let nextPage;
  void phone.page.waitForResponse(/\/jobs\?.*cursor=/).then(async (response) => {
    nextPage = await response.json();
  });
  await phone.page.mouse.move(180, 450);
  // The list grows as its rows are measured, so one long scroll does not reach the end.
  await expect(async () => {
    await phone.page.mouse.wheel(0, 600);
    const firstRow = phone.getText(new RegExp(`^J-${nextPage.jobs[0].jobNumber} `));
    await expect(firstRow).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [200], timeout: 30_000 });
  await phone.captureScreen('jobs-second-page');

  await phone.setOffline(true);
  await phone.tap('Add job');
  await phone.captureScreen('job-create');
  await phone.tap('Create job');
  await phone.captureScreen('job-create-errors');
  for (const name of ['Example Civil', 'Road base', 'More loads', 'More loads'])
    await phone.tap(name);
  await phone.fill('Quantity', '32');
  await scrollToText(phone, 'One job each');
  await phone.captureScreen('job-create-loads');
  await scrollToText(phone, 'Proof of delivery');
  await phone.captureScreen('job-create-requirements');
  await phone.tap('Create 3 loads');
  await phone.captureScreen('jobs-offline');
});

test('an empty, loading and failed list, then an edit conflict', async ({
  openPhone,
  company,
  server,
}) => {
  const phone = await openPhone(company.admin);
  await phone.tap('Jobs');
  await expect(phone.getText('No jobs on these dates')).toBeVisible();
  await phone.captureScreen('jobs-empty');

  const pendingRoute = new Promise(
    (resolve) => void phone.page.route(/\/jobs\?/, resolve, { times: 1 }),
  );
  await phone.tap('Planned');
  await phone.captureScreen('jobs-loading');
  const route = await pendingRoute;
  const json = { code: 'internal_error', message: 'Injected fault' };
  await route.fulfill({ response: await route.fetch(), status: 500, json });
  await phone.captureScreen('jobs-error');

  const allocator = await server.signInThroughApi(company.allocator);
  const job = await createJob(allocator, company, { customer: LONG_NAME });
  await phone.page.goto(`/allocator/jobs/${job.id}/edit`);
  await phone.fill('Notes', 'Use gate 2');
  await editJob(allocator, job, { notes: `Report to the ${LONG_NAME} office`, driverId: null });
  await scrollToText(phone, 'Someone else changed this job');
  await expect(phone.page.getByText('This job has changed')).toBeInViewport();
  await expect(phone.page.getByText('This job has changed')).not.toBeInViewport();
  await phone.captureScreen('job-edit-conflict');

  await phone.setOffline(true);
  await phone.tap('Save changes');
  await editJob(allocator, await getJob(allocator, job), { customer: 'Metro Paving' });
  await phone.setOffline(false);
  for (const name of [/1 record not accepted/, 'Fix']) await phone.tap(name);
  await expect(phone.getText('Not saved yet')).toBeVisible();
  await expect(phone.page.getByText('This job has changed')).not.toBeInViewport();
  await phone.captureScreen('job-edit-refused');
});

test('Add load and Repeat last job', async ({ openPhone, company, server }) => {
  const driver = await server.signInThroughApi(company.driver);
  const job = await createJob(await server.signInThroughApi(company.allocator), company);
  await advanceJob(driver, job, await startShift(driver, company), 'complete');
  const phone = await openPhone(company.driver);

  await phone.tap('Repeat last job');
  await phone.captureScreen('repeat-last-job');
  for (const name of ['Back', 'Add load', 'Add to my run']) await phone.tap(name);
  await phone.captureScreen('add-load-errors');
  await phone.tap('Pickup');
  await phone.fill('Search, or type a new place', 'North');
  await phone.captureScreen('add-load-location');

  await phone.page.goto(`/driver/jobs/${job.id}/completed`);
  await expect(phone.getText('Same again')).toBeVisible();
  await phone.captureScreen('same-again');
});
