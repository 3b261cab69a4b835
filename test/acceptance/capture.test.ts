import { screen } from '@testing-library/react-native';
import { buildQuantities, getWorkingSet } from '@/server/test/support/apiActions';
import { launchApp } from '../support/testApp';
import { setUpJob } from '../support/testCompany';
import { getRecords, waitUntilSynced } from '../support/testRuntime';

test('acceptance check 3: an empty quantity gives a validation error and keeps at_pickup', async () => {
  const { company, job } = await setUpJob({
    plan: { requires: { quantities: true } },
    lastStepKind: 'arrive_pickup',
  });
  const app = await launchApp(company.driver);

  await app.tap('Load');
  await app.tap('Confirm load');

  expect(await screen.findByText('Enter the quantity you loaded')).toBeOnTheScreen();
  expect(getRecords(app.session).jobs[job.id].status).toBe('at_pickup');
});

test('acceptance check 4: a drop of 19 t after a pickup of 20 t needs a reason and raises an alert', async () => {
  const { company, allocator } = await setUpJob({
    plan: { requires: { quantities: true } },
    lastStepKind: 'arrive_drop',
    buildCaptures: (job) => ({ load: { quantities: buildQuantities(job, 20) } }),
  });
  const app = await launchApp(company.driver);

  await app.tap('Unload');
  await app.fill('Road base quantity', '19');
  await app.tap('Complete');
  expect(await screen.findByText('Give a reason for the difference')).toBeOnTheScreen();

  await app.tap('Spillage');
  await app.tap('Complete');
  await screen.findByText('Job completed');
  await waitUntilSynced(app.session);
  expect((await getWorkingSet(allocator)).alerts).toMatchObject([
    { kind: 'quantity_variance', detail: 'Road base 1 t short (5.0%): Spillage' },
  ]);
});

test('acceptance check 5: docket "AB-12" without a photo is blocked for the photo', async () => {
  const { company, job } = await setUpJob({
    plan: { requires: { docket: true } },
    lastStepKind: 'arrive_pickup',
  });
  const app = await launchApp(company.driver);

  await app.tap('Load');
  await app.fill('Docket number', 'AB-12');
  await app.tap('Confirm load');

  expect(await screen.findByRole('alert')).toHaveTextContent('A photo is required');
  expect(getRecords(app.session).jobs[job.id].status).toBe('at_pickup');
});

test('acceptance check 6: an offline POD shows 1 pending, then reaches Proof review', async () => {
  const { company, job } = await setUpJob({
    plan: { requires: { pod: true } },
    lastStepKind: 'arrive_drop',
  });
  const app = await launchApp(company.driver);
  app.device.setOffline(true);

  await app.tap(/J-1001/);
  await app.tap('Unload');
  await app.takePhoto('Take a photo of the load');
  await app.fill('Received by', 'Site supervisor');
  await app.drawSignature();
  await app.tap('Complete');
  expect(await screen.findByText('Job completed')).toBeOnTheScreen();
  expect(screen.getByText('Offline · 1 record waiting to sync')).toBeOnTheScreen();

  app.device.setOffline(false);
  await waitUntilSynced(app.session);
  screen.unmount();
  await launchApp(company.allocator, { url: `/allocator/jobs/${job.id}` });
  expect(await screen.findByText('Site supervisor')).toBeOnTheScreen();
});
