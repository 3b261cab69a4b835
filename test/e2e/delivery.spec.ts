import { expect } from '@playwright/test';
import { createJob } from '@/server/test/support/apiActions';
import { test } from '../support/browser/fixtures';

test('a delivery completed offline reaches an open Proof review', async ({
  server,
  company,
  openPhone,
}) => {
  const requires = { quantities: true, docket: true, pod: true };
  await createJob(await server.signInThroughApi(company.allocator), company, { requires });
  const allocator = await openPhone(company.allocator);
  await allocator.tap('Jobs');
  await allocator.tap(/J-1001/);

  const driver = await openPhone(company.driver);
  for (const name of [/XQ41TR/, 'Yes', 'Yes', 'Continue', 'Start job', 'Arrive', 'Load'])
    await driver.tap(name);
  await driver.fill('Road base quantity', '20');
  await driver.fill('Docket number', 'NQ-48213');
  for (const name of ['Take a photo of the docket', 'Confirm load', 'Depart', 'Arrive'])
    await driver.tap(name);
  await expect(allocator.getText('At drop')).toBeVisible();

  await driver.setOffline(true);
  await driver.tap('Unload');
  await driver.tap('Take a photo of the load');
  await driver.fill('Received by', 'Site supervisor');
  await driver.tap('Get a signature');
  await driver.drawSignature();
  await driver.tap('Save signature');
  await driver.tap('Complete');
  await expect(driver.getText('Offline · 1 record waiting to sync')).toBeVisible();
  await driver.setOffline(false);

  await expect(allocator.getText('Site supervisor')).toBeVisible();
  for (const name of ['Proof of delivery photo 1', 'Signature']) {
    await expect(allocator.page.getByAltText(name, { exact: true })).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  }
});
