import { screen } from '@testing-library/react-native';
import { getWorkingSet } from '@/server/test/support/apiActions';
import { launchApp } from '../support/testApp';
import { setUpJob } from '../support/testCompany';
import { getOutboxItems, waitUntilSynced } from '../support/testRuntime';

async function openAddLoad() {
  const { company, allocator } = await setUpJob({ lastStepKind: 'complete' });
  const app = await launchApp(company.driver);
  await app.tap('Add load');
  return { app, allocator, company };
}

async function typeLocation(app, stopLabel, name) {
  await app.tap(stopLabel);
  await app.fill('Search, or type a new place', name);
}

test('syncs a load that was added at a typed location and started offline', async () => {
  const { app, allocator, company } = await openAddLoad();
  app.device.setOffline(true);

  await typeLocation(app, 'Pickup', 'Back paddock');
  await app.tap('Add it where I am now');
  for (const name of ['Drop', /Harbour Link/, 'Road base', 'Example Civil']) await app.tap(name);
  await app.fill('Quantity', '19,5');
  for (const name of ['Add to my run', 'Start job', 'Arrive']) await app.tap(name);
  await screen.findByRole('button', { name: 'Load' });
  app.device.setOffline(false);
  await waitUntilSynced(app.session);

  const { jobs, locations, companies } = await getWorkingSet(allocator);
  const typedLocation = locations.find(({ name }) => name === 'Back paddock');
  expect(typedLocation).toMatchObject({ lat: expect.any(Number), lng: expect.any(Number) });
  expect(jobs.find(({ source }) => source === 'driver')).toMatchObject({
    status: 'at_pickup',
    customer: 'Example Civil',
    originId: typedLocation.id,
    destinationId: company.destination.id,
    loadLines: [{ product: 'Road base', plannedQty: 19.5 }],
    requires: companies[0].defaultRequirements,
  });
});

test('adds a typed location by name when location permission is denied', async () => {
  const { app } = await openAddLoad();
  jest
    .spyOn(app.device.services.location, 'requestCurrentPosition')
    .mockResolvedValue({ status: 'denied' });

  await typeLocation(app, 'Pickup', 'Back paddock');
  await app.tap('Add it where I am now');
  await screen.findByText('Location is off');
  await app.tap('Add the name only');

  expect(await screen.findByLabelText('Pickup: Back paddock')).toBeOnTheScreen();
});

test('names each missing field and queues nothing', async () => {
  const { app } = await openAddLoad();

  for (const name of ['Pickup', /North Quarry/, 'Swap pickup and drop', 'Add to my run']) {
    await app.tap(name);
  }

  expect((await screen.findAllByRole('alert')).map(({ props }) => props.children)).toEqual([
    'Choose where you pick up',
    'Enter the product',
    'Enter a number',
    'Enter the customer',
  ]);
  expect(getOutboxItems(app.session)).toEqual([]);
});
