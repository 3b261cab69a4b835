import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../support/testApp';
import { setUpCompany, signInThroughApi } from '../support/testCompany';
import { waitUntilSynced } from '../support/testRuntime';

async function openSettings() {
  const { company } = await setUpCompany();
  return {
    user: company.driver,
    app: await launchApp(company.driver, { url: '/driver/settings' }),
  };
}

async function submitPasswordChange(app, currentPassword) {
  await app.tap('Change password');
  await app.fill('Current password', currentPassword);
  await app.fill('New password', 'new-password');
  await app.tap('Save password');
}

test('syncs the navigation app and voice that were chosen offline', async () => {
  const { app, user } = await openSettings();
  app.device.setOffline(true);
  await app.tap('Waze');
  fireEvent(screen.getByLabelText('Voice'), 'valueChange', false);
  await screen.findByText('Offline · 2 records waiting');
  expect(screen.getByRole('radio', { name: 'Waze' })).toBeChecked();

  app.device.setOffline(false);
  await waitUntilSynced(app.session);

  expect((await signInThroughApi(user)).user).toMatchObject({ navPref: 'waze', voiceOn: false });
});

test("keeps an allocator's appearance across a restart", async () => {
  const { company } = await setUpCompany();
  const app = await launchApp(company.allocator, { url: '/allocator/settings' });
  await app.tap('Dark');
  await app.restart('/allocator/settings');
  expect(await screen.findByRole('radio', { name: 'Dark', checked: true })).toBeOnTheScreen();
});

test('changes the password', async () => {
  const { app, user } = await openSettings();
  await submitPasswordChange(app, user.password);
  await screen.findByText('Password changed');
  expect((await signInThroughApi({ ...user, password: 'new-password' })).user.id).toBe(user.id);
});

test('reports an incorrect current password', async () => {
  const { app } = await openSettings();
  await submitPasswordChange(app, 'incorrect');
  expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
});

test('signs out at once when everything is synced', async () => {
  const { app } = await openSettings();
  await app.tap('Sign out');
  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('asks before signing out with unsynced records', async () => {
  const { app } = await openSettings();
  app.device.setOffline(true);
  await app.tap('Waze');
  await screen.findByText('Offline · 1 record waiting');
  await app.tap('Sign out');
  await app.tap('Sign out anyway');
  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
