import { expect } from '@playwright/test';
import { MS_PER_MINUTE } from '@/server/src/domain/time';
import { startShift } from '@/server/test/support/apiActions';
import { createRun } from '@/server/test/support/runActions';
import { test } from '../support/browser/demoFixtures';
import { dragRunRow } from '../support/browser/runDrag';

test('the Board and a run', async ({ openPhone, getDemoUser }) => {
  const phone = await openPhone(getDemoUser('Allocator One'));
  await expect(phone.getText('Live')).toBeVisible();
  await phone.captureScreen('board');
  await phone.page.mouse.move(200, 500);
  await phone.page.mouse.wheel(0, 2000);
  await phone.captureScreen('board-scrolled');
  await phone.tap('Search drivers');
  await phone.fill('Search by driver or rego', 'xq4');
  await phone.captureScreen('board-search');
  await phone.tap('Cancel');
  await phone.tap('Full screen');
  await phone.tap(/Map marker: Driver Three/);
  await phone.captureScreen('board-map');
  await phone.tap('List');
  await phone.captureScreen('board-map-list');
  await phone.tap('Back');
  await phone.tap('Tomorrow');
  await phone.captureScreen('board-tomorrow');
  await phone.tap('Today');
  await phone.tap(/XQ41TR/);
  await dragRunRow(phone.page, 2, 1);
  await phone.page.screenshot({
    path: `screenshots/${test.info().project.name.replace('screenshots-', '')}/board-run-drag.png`,
  });
  await phone.setOffline(true);
  await phone.page.mouse.up();
  await expect(phone.getText('Offline · 1 record waiting to sync')).toBeVisible();
  await phone.captureScreen('board-run-pending');
  await phone.tap(/To pickup/);
  await phone.captureScreen('board-job-actions');
  await phone.tap('Withdraw');
  await phone.tap('Withdraw job');
  await phone.captureScreen('board-withdraw-error');
  for (const name of ['Close', 'Move jobs', 'The rest of the run']) await phone.tap(name);
  await phone.captureScreen('board-move-jobs');
  await phone.tap('Choose a driver');
  await phone.captureScreen('board-move-driver');
  for (const name of ['Close', /Not seen yet/, 'Cancel job']) await phone.tap(name);
  await phone.captureScreen('board-cancel-job');
  for (const name of ['Keep job', 'Back']) await phone.tap(name);
  await phone.captureScreen('board-offline');
});

test('the Board loading, failed, empty and with long text', async ({
  server,
  company,
  openPhone,
}) => {
  const phone = await openPhone();
  const heldRoutes = [];
  await phone.page.route(`${server.apiUrl}/sync*`, (route) => heldRoutes.push(route));
  await phone.signIn(company.allocator);
  await phone.captureScreen('board-loading');
  await phone.page.route(`${server.apiUrl}/sync*`, (route) => route.abort());
  for (const route of heldRoutes) await route.abort();
  await expect(phone.getText('Retry')).toBeVisible();
  await phone.captureScreen('board-error');
  await phone.page.unrouteAll();
  await expect(phone.getText('Driver One')).toBeVisible();
  await phone.captureScreen('board-empty');

  const renameRecord = (entityType, id, name) =>
    server.postFixture('/records', { companyId: company.id, entityType, id, values: { name } });
  await renameRecord('users', company.driver.id, 'Konstantinos Papadopoulos-Fitzgerald Junior');
  await renameRecord(
    'locations',
    company.origin.id,
    'Western Sydney Aerotropolis Northern Access Stockpile, Gate 14',
  );
  const driver = await server.signInThroughApi(company.driver);
  const getMinutesAgo = (minutes) => new Date(Date.now() - minutes * MS_PER_MINUTE).toISOString();
  await startShift(driver, company, { startAt: getMinutesAgo(60) });
  await driver.post('/positions', {
    positions: [{ lat: -33.8, lng: 151.1, at: getMinutesAgo(18) }],
  });
  await createRun(await server.signInThroughApi(company.allocator), company, 2);
  await expect(phone.getText('No signal')).toBeVisible();
  await phone.captureScreen('board-long-text');
  await phone.tap(/Konstantinos/);
  await phone.captureScreen('board-run-long-text');
  await phone.tap('Back');
  await phone.tap(/Driver Two/);
  await phone.captureScreen('board-run-empty');
});
