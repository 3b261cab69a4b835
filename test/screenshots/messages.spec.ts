import { expect } from '@playwright/test';
import { test } from '../support/browser/demoFixtures';

test("a driver's thread", async ({ openPhone, getDemoUser }) => {
  const phone = await openPhone(getDemoUser('Driver One'));
  await expect(phone.page.getByRole('tab', { name: 'Messages, 1 new' })).toBeVisible();
  await phone.setOffline(true);
  await phone.tap(/^Messages/);
  await phone.tap('Send: On my way');
  await phone.captureScreen('thread-offline');
  await phone.fill('Message', 'The haul road is flooded past the second gate. '.repeat(23));
  await phone.tap('Send');
  await phone.captureScreen('thread-too-long');

  await phone.tap('Run');
  await phone.tap(/^Report a problem/);
  await phone.tap('Send report');
  await phone.captureScreen('problem-errors');
  await phone.tap('Accident or spill');
  await phone.fill('Note', 'Diesel on the weighbridge deck');
  await phone.tap('Take a photo');
  await phone.captureScreen('problem');
});

test('an empty thread, a refused message and the tray', async ({ openPhone, company }) => {
  const phone = await openPhone(company.driver);
  await phone.tap('Skip for now');
  await phone.tap('Messages');
  await phone.captureScreen('thread-empty');

  await phone.tap('Settings');
  await phone.tap(/^Dev panel/);
  await phone.tap('Push a message');
  await phone.tap(/^Scripted message/);
  await expect(phone.getText('No messages yet')).toBeVisible();

  await phone.tap('Settings');
  await phone.tap(/^Dev panel/);
  await phone.tap('Deny notifications');
  await phone.tap('Close');
  await phone.tap('Messages');
  await phone.page.route('**/messages/*', (route) => route.continue({ postData: '{}' }));
  await phone.tap('Send: OK');
  await phone.captureScreen('thread-failed');
});

test("an allocator's threads and alerts", async ({ openPhone, getDemoUser }) => {
  const phone = await openPhone(getDemoUser('Admin One'));
  await phone.tap(/^Messages, /);
  await phone.captureScreen('threads');
  await phone.tap(/Driver Two.*on your run/);
  await phone.captureScreen('allocator-thread');
  await phone.tap('Back');
  await phone.tap(/^Alerts, /);
  await phone.captureScreen('alerts');
  await phone.tap(/Problem reported/);
  await phone.captureScreen('alert-problem');
  for (const name of ['Back', /Failed checklist.*Urgent/, /to service$/]) await phone.tap(name);
  await phone.captureScreen('alert-checklist-error');
});
