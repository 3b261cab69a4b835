import { screen } from '@testing-library/react-native';
import { launchApp, launchSignedOutApp, submitSignIn } from '../support/testApp';
import { saveRecord, setUpCompany, setUpJob } from '../support/testCompany';

test('leads a driver without a shift to vehicle select', async () => {
  const { company } = await setUpCompany();
  await submitSignIn(await launchSignedOutApp(), company.driver);
  expect(await screen.findByText('Choose your vehicle')).toBeOnTheScreen();
});

test('reports an incorrect password', async () => {
  const { company } = await setUpCompany();
  await submitSignIn(await launchSignedOutApp(), { ...company.driver, password: 'incorrect' });
  expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
});

test('reports an unreachable server', async () => {
  const { company } = await setUpCompany();
  const app = await launchSignedOutApp();
  app.device.setOffline(true);
  await submitSignIn(app, company.driver);
  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
});

test('blocks the app after sign-in when the licence is suspended', async () => {
  const { company } = await setUpCompany({ licenceStatus: 'suspended' });
  await submitSignIn(await launchSignedOutApp(), company.driver);
  expect(await screen.findByText('Licence suspended')).toBeOnTheScreen();
});

test('unblocks the app when a suspended licence is renewed', async () => {
  const { company } = await setUpJob();
  const app = await launchApp(company.driver);
  await saveRecord(company, 'companies', { licenceStatus: 'suspended' }, company.id);
  await screen.findByText('Licence suspended');

  await saveRecord(company, 'companies', { licenceStatus: 'active' }, company.id);
  await app.tap('Check again');

  expect(await screen.findByText('North Quarry')).toBeOnTheScreen();
});

test('shows the run from the cache when the app starts offline', async () => {
  const { company } = await setUpJob();
  const app = await launchApp(company.driver);
  app.device.setOffline(true);
  await app.restart();
  expect(await screen.findByText('North Quarry')).toBeOnTheScreen();
});

test('offers a way back from an unknown route', async () => {
  const app = await launchSignedOutApp({ url: '/no-such-route' });
  await app.tap('Back to Tareline');
  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
