import { expect } from '@playwright/test';
import { startShift } from '@/server/test/support/apiActions';
import { deliverJob } from '@/server/test/support/deliveries';
import { test } from '../support/browser/demoFixtures';

const LONG_NAME = 'Northern Beaches Civil, Drainage and Earthmoving Contractors Joint Venture';

async function openReports(phone) {
  await phone.tap(/^More/);
  await phone.tap(/^Reports/);
}

async function tapAndCapture(phone, controlName, screenName) {
  await phone.tap(controlName);
  await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).not.toBeInViewport();
  await phone.captureScreen(screenName);
}

test('the five reports', async ({ openPhone, getDemoUser }) => {
  const phone = await openPhone(getDemoUser('Allocator One'));
  await openReports(phone);
  await phone.captureScreen('reports');

  await tapAndCapture(phone, /Loads for invoicing/, 'report-loads');
  await tapAndCapture(phone, /\d+ loads/, 'report-loads-customer');
  for (const name of ['Back', 'Back']) await phone.tap(name);
  await tapAndCapture(phone, /^Waiting time/, 'report-waits');
  await tapAndCapture(phone, /\d+ waits/, 'report-waits-location');
  for (const name of ['Back', 'Back']) await phone.tap(name);
  await tapAndCapture(phone, /Work and rest/, 'report-work-rest');
  await tapAndCapture(phone, /Driver One/, 'report-work-rest-driver');
  for (const name of ['Back', 'Back']) await phone.tap(name);
  await tapAndCapture(phone, /Mass register/, 'report-mass');
  await phone.tap('Back');
  await tapAndCapture(phone, /Checklist register/, 'report-checklists');
  await tapAndCapture(phone, 'Faults only', 'report-checklists-faults');
  await tapAndCapture(phone, /Failed/, 'report-checklist-answers');
});

test('report states', async ({ openPhone, server, company }) => {
  const phone = await openPhone(company.allocator);
  await openReports(phone);
  await tapAndCapture(phone, /Mass register/, 'report-empty');
  await phone.tap('Back');

  const allocator = await server.signInThroughApi(company.allocator);
  const driver = await server.signInThroughApi(company.driver);
  const startAt = new Date(Date.now() - 6 * 3_600_000).toISOString();
  const shift = await startShift(driver, company, { startAt });
  const lines = [{ drop: 1231.84 }, { product: 'Mulch', unit: 'm3', drop: 12.5 }];
  await deliverJob({ company, allocator, driver, shift }, { customer: LONG_NAME, lines });
  for (const name of [/Loads for invoicing/, /^Dates/]) await phone.tap(name);
  await tapAndCapture(phone, 'This month', 'report-loads-mixed-units');
  await tapAndCapture(phone, /1 load/, 'report-loads-long-text');
  for (const name of ['Back', 'Back', /Work and rest/]) await phone.tap(name);
  await tapAndCapture(phone, /1 breach/, 'report-work-rest-breach');
  for (const name of ['Back', 'Back']) await phone.tap(name);

  await phone.page.route(`${server.apiUrl}/reports/waits*`, () => undefined);
  await phone.tap(/^Waiting time/);
  await phone.captureScreen('report-loading');
  await phone.setOffline(true);
  for (const name of ['Back', /Checklist register/]) await phone.tap(name);
  await tapAndCapture(phone, 'Export CSV', 'report-offline');
});

test('driver history', async ({ openPhone, getDemoUser }) => {
  const phone = await openPhone(getDemoUser('Driver Two'));
  await phone.tap(/^Settings/);
  await tapAndCapture(phone, /history/i, 'history');
  await tapAndCapture(phone, /→/, 'history-receipt');
});

test('driver history, empty and then paged', async ({ openPhone, server, company }) => {
  const phone = await openPhone(company.driver);
  await phone.page.goto('/driver/history');
  await expect(phone.getText('No shifts yet')).toBeVisible();
  await phone.captureScreen('history-empty');

  const driver = await server.signInThroughApi(company.driver);
  await startShift(driver, company, { vehicle: company.otherVehicle });
  for (let index = 0; index < 30; index++) await startShift(driver, company);
  await phone.page.reload();
  await phone.getText('0 loads').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.getText('Today · XN08RG')).toBeVisible({ timeout: 500 });
  }).toPass();
});
