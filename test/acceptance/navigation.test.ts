import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { expoLinks } from '@/services/device/links';
import { launchApp } from '../support/testApp';
import { saveRecord, setUpJob } from '../support/testCompany';
import { createTestDevice } from '../support/testDevice';

function openJob({ company, job }) {
  const device = createTestDevice({ links: expoLinks });
  return launchApp(company.driver, { url: `/driver/jobs/${job.id}`, device });
}

beforeEach(() => {
  // A phone answers false for a working link that the app's manifest does not list.
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
});

test('acceptance check 11: Navigate opens the second app with the destination coordinates', async () => {
  const setup = await setUpJob({ lastStepKind: 'depart' });
  await saveRecord(setup.company, 'users', { navPref: 'waze' }, setup.company.driver.id);
  const app = await openJob(setup);
  await app.tap('Navigate');
  expect(Linking.openURL.mock.calls).toEqual([
    ['https://waze.com/ul?ll=-33.87%2C151.18&navigate=yes'],
  ]);
});

test('opens Google Maps at the next stop, or at the chosen stop', async () => {
  const app = await openJob(await setUpJob({ lastStepKind: 'start' }));
  await app.tap('Navigate');
  await app.tap('Navigate to the drop');
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=-33.7%2C151.08&travelmode=driving&dir_action=navigate',
    'https://www.google.com/maps/dir/?api=1&destination=-33.87%2C151.18&travelmode=driving&dir_action=navigate',
  ]);
});

test('shows a notice when the phone rejects the link', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found to handle the intent'));
  const app = await openJob(await setUpJob({ lastStepKind: 'start' }));
  await app.tap('Navigate');
  expect(await screen.findByText("Couldn't open Google Maps")).toBeOnTheScreen();
});

test('shows the address of a location without coordinates', async () => {
  const setup = await setUpJob({ lastStepKind: 'start' });
  await saveRecord(setup.company, 'locations', { lat: null, lng: null }, setup.company.origin.id);
  const app = await openJob(setup);
  await app.tap('Navigate');
  expect(await screen.findByText('Its address is 120 Quarry Rd.')).toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();
});
