import { screen } from '@testing-library/react-native';
import { launchAdminApp } from '../support/adminApp';
import { saveRecord } from '../support/testCompany';

test('explains swapped coordinates, then saves a pasted link', async () => {
  const { app, getSavedRecords } = await launchAdminApp(() => '/admin/locations');
  await app.tap('Add location');
  await app.fill('Name', 'River Sands');
  await app.fill('Coordinates', '150.89, -33.72');
  await app.fill('Radius', '20');
  await app.tap('Save location');
  expect(await screen.findByText(/These look swapped/)).toBeOnTheScreen();
  expect(screen.getByText('Use whole metres from 50 to 2,000')).toBeOnTheScreen();

  await app.fill('Coordinates', 'https://www.google.com/maps/@-33.72,150.89,15z');
  await app.fill('Radius', '1,500');
  await app.tap('Save location');

  const { locations } = await getSavedRecords('Location saved');
  expect(locations.find(({ name }) => name === 'River Sands')).toMatchObject({
    lat: -33.72,
    lng: 150.89,
    radiusM: 1500,
  });
});

test('gives a location without coordinates the current position', async () => {
  const { app, company, getSavedRecords } = await launchAdminApp(() => '/admin/locations');
  jest
    .spyOn(app.device.services.location, 'requestCurrentPosition')
    .mockResolvedValue({ status: 'located', lat: -33.5, lng: 150.25 });
  await saveRecord(company, 'locations', { name: 'Farm gate', address: '', radiusM: 200 });

  for (const name of ['No coordinates', /No coordinates yet/, 'Use my current position'])
    await app.tap(name);
  await screen.findByText('Read as 33.5° S, 150.25° E');
  await app.tap('Save location');

  const { locations } = await getSavedRecords('Location saved');
  expect(locations.find(({ name }) => name === 'Farm gate')).toMatchObject({
    lat: -33.5,
    lng: 150.25,
  });
});

test('offers Settings when location permission is denied', async () => {
  const { app } = await launchAdminApp(() => '/admin/locations/create');
  const { location, lifecycle } = app.device.services;
  jest.spyOn(location, 'requestCurrentPosition').mockResolvedValue({ status: 'denied' });

  await app.tap('Use my current position');
  await app.tap(/Location access is off/);

  expect(lifecycle.openSystemSettings).toHaveBeenCalled();
});
