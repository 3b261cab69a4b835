import { expect } from '@playwright/test';
import { advanceJob, createJob, startShift } from '@/server/test/support/apiActions';
import { test } from '../support/browser/demoFixtures';

test('fatigue, history and End shift', async ({ openPhone, getDemoUser }) => {
  const phone = await openPhone(getDemoUser('Driver One'));
  await expect(phone.getText('Up next')).toBeVisible();
  await phone.tap('Fatigue');
  await phone.captureScreen('fatigue');
  await phone.tap('All limits');
  await phone.page.getByText(/not an approved/).scrollIntoViewIfNeeded();
  await phone.captureScreen('fatigue-all-limits');
  await phone.tap(/Last 14 days/);
  await phone.captureScreen('fatigue-history');
  await phone.tap(/Yesterday/);
  await phone.captureScreen('fatigue-day');
  await phone.tap('Correct this day');
  await phone.tap('Save correction');
  await phone.captureScreen('fatigue-correction-errors');
  await phone.setOffline(true);
  for (const name of ['Back', 'Back', 'Back', 'Start rest', 'End rest']) await phone.tap(name);
  await phone.captureScreen('fatigue-end-rest-early');
  for (const name of ['Keep resting', 'End shift']) await phone.tap(name);
  await phone.captureScreen('shift-end');
  await phone.tap('End shift now');
  await phone.captureScreen('shift-ended');
});

test("a warning and a block, by the dev panel's clock", async ({ openPhone, server, company }) => {
  const driver = await server.signInThroughApi(company.driver);
  const job = await createJob(await server.signInThroughApi(company.allocator), company);
  await advanceJob(driver, job, await startShift(driver, company), 'load');
  const phone = await openPhone(company.driver);

  async function advanceClock(...steps) {
    for (const name of ['Settings', /Dev panel/, ...steps, 'Close', 'Run']) await phone.tap(name);
  }

  await advanceClock('+5 h');
  await expect(phone.getText('Rest due in 15 min')).toBeVisible();
  await phone.captureScreen('fatigue-warning');
  await advanceClock('+5 h', '+1 h', '+1 h');
  await phone.tap('Depart');
  await expect(phone.getText('You must rest before you drive')).toBeVisible();
  await phone.captureScreen('fatigue-blocked');
  await phone.setOffline(true);
  for (const name of ['Start rest', 'Close']) await phone.tap(name);
  await advanceClock('+5 h');
  await phone.tap('Fatigue');
  await phone.captureScreen('fatigue-resting-offline');
});

test('before the first shift', async ({ openPhone, company }) => {
  const phone = await openPhone(company.driver);
  await phone.tap('Skip for now');
  await phone.tap('Fatigue');
  await phone.captureScreen('fatigue-empty');
  await phone.tap(/Last 14 days/);
  await phone.captureScreen('fatigue-history-empty');
  await phone.page.goto('/driver/vehicle');
  await expect(phone.getText("You're not signed on")).toBeVisible();
  await phone.captureScreen('my-vehicle-empty');
});

test('before the first sync', async ({ openPhone, company }) => {
  const phone = await openPhone();
  await phone.page.route(/\/sync(\?|$)/, (route) => route.abort());
  await phone.page.routeWebSocket(/\/live$/, () => undefined);
  await phone.signIn(company.driver);
  await phone.page.goto('/driver/fatigue');
  await expect(phone.getText('Retry')).toBeVisible();
  await phone.captureScreen('fatigue-error');
});
