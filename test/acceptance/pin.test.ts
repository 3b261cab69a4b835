import { screen } from '@testing-library/react-native';
import { launchWithPersonalDocument, PERSONAL_TITLE, PIN, submitPin } from '../support/pinActions';

const LOCKED_MESSAGE = 'My documents is locked for 5 minutes after 5 wrong PINs.';

test('acceptance check 10: five wrong PINs lock My documents for 5 minutes, across a restart', async () => {
  const { app } = await launchWithPersonalDocument();
  await app.tap('My documents');
  for (const remainingText of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await submitPin(app, '1111');
    await screen.findByText(`Wrong PIN. ${remainingText} left.`);
  }
  await submitPin(app, '1111');
  await screen.findByText(LOCKED_MESSAGE);
  expect(screen.getByText(/^Try again in (5:00|4:\d\d)$/)).toBeOnTheScreen();

  const restartedApp = await app.restart('/driver/documents');
  await restartedApp.tap('My documents');
  await screen.findByText(LOCKED_MESSAGE);
  app.device.advanceClock(4 * 60_000);
  await screen.findByText(/^Try again in 0:\d\d$/);
  expect(screen.queryByRole('button', { name: 'Unlock' })).toBeNull();
  expect(screen.queryByText(PERSONAL_TITLE)).toBeNull();

  app.device.advanceClock(60_000);
  await submitPin(restartedApp, PIN);
  expect(await screen.findByText(PERSONAL_TITLE)).toBeOnTheScreen();
});
