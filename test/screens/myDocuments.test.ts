import { screen } from '@testing-library/react-native';
import { verifyPin } from '@/services/pin/pinStorage';
import { launchWithPersonalDocument, PERSONAL_TITLE, PIN, submitPin } from '../support/pinActions';
import { waitUntil } from '../support/waitUntil';

async function choosePin(app, pin, repeatedPin = pin) {
  await screen.findByText('Choose a PIN');
  await submitPin(app, pin, 'Next');
  await screen.findByText('Enter it again');
  await submitPin(app, repeatedPin, 'Save');
}

test('keeps a personal title out of the list and the search', async () => {
  const { app } = await launchWithPersonalDocument();
  await screen.findByText('No documents');
  await app.fill('Search documents', 'medical');
  await screen.findByText('No matching documents');
  expect(screen.queryByText(PERSONAL_TITLE)).toBeNull();
});

test('sets a first PIN only when it is long enough and entered twice', async () => {
  const { app } = await launchWithPersonalDocument(null);
  await app.tap('My documents');
  await submitPin(app, '123', 'Next');
  await screen.findByText('Enter 4 to 6 digits');
  await choosePin(app, '1357', '1358');
  await screen.findByText("Those didn't match. Start again.");
  await choosePin(app, '135790');
  expect(await screen.findByText(PERSONAL_TITLE)).toBeOnTheScreen();
});

test('locks again when the app goes to the background', async () => {
  const { app } = await launchWithPersonalDocument();
  await app.tap('My documents');
  await submitPin(app, PIN);
  await screen.findByText(PERSONAL_TITLE);
  app.device.services.lifecycle.setForeground(false);
  await waitUntil(() => !screen.queryByText(PERSONAL_TITLE));
  app.device.services.lifecycle.setForeground(true);
  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});

test('resets a forgotten PIN with the account password', async () => {
  const { app, company } = await launchWithPersonalDocument();
  await app.tap('My documents');
  await app.tap('Forgot your PIN?');
  await app.fill('Password', 'another password');
  await app.tap('Reset PIN');
  await screen.findByText("That isn't your current password.");
  await app.fill('Password', company.driver.password);
  await app.tap('Reset PIN');
  await choosePin(app, '1357');
  await screen.findByText(PERSONAL_TITLE);
  expect((await verifyPin(app.session, PIN)).isAccepted).toBe(false);
});

test('changes the PIN in Settings after the current one', async () => {
  const { app } = await launchWithPersonalDocument();
  await app.tap('Settings');
  await app.tap(/Change PIN/);
  await submitPin(app, PIN, 'Next');
  await choosePin(app, '1357');
  await screen.findByText('PIN saved');
  expect((await verifyPin(app.session, '1357')).isAccepted).toBe(true);
});
