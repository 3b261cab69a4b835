import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/testApp';
import { setUpCompany } from '../support/testCompany';
import { createTestDevice } from '../support/testDevice';

function ThrowingExtension() {
  throw new Error('Simulated render error');
}

async function launchWithBrokenSettings(url) {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { company } = await setUpCompany();
  const device = createTestDevice({ SettingsExtension: ThrowingExtension });
  return launchApp(company.allocator, { url, device });
}

test('returns home from a screen that throws on every render', async () => {
  const app = await launchWithBrokenSettings('/allocator/more');
  await app.tap(/^Settings/);
  await screen.findByText('Something went wrong');
  await app.tap('Reopen Tareline');
  expect(await screen.findByRole('tab', { name: 'Board', selected: true })).toBeOnTheScreen();
});

test('returns home when the link that launched the app throws', async () => {
  const app = await launchWithBrokenSettings('/allocator/settings');
  await screen.findByText('Something went wrong');
  await app.tap('Reopen Tareline');
  expect(await screen.findByRole('tab', { name: 'Board', selected: true })).toBeOnTheScreen();
});

test('returns home from an unknown route', async () => {
  const { company } = await setUpCompany();
  const app = await launchApp(company.allocator, { url: '/unknown' });
  await app.tap('Back to Tareline');
  expect(await screen.findByRole('tab', { name: 'Board', selected: true })).toBeOnTheScreen();
});
