import { screen } from '@testing-library/react-native';
import { launchAdminApp } from '../support/adminApp';

test('a project that is created and renamed offline arrives once', async () => {
  const { app, getSavedRecords } = await launchAdminApp(() => '/admin/projects');
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  app.device.setOffline(true);

  await app.tap('Add project');
  await app.fill('Name', 'Bypass');
  for (const name of ['Save project', /Bypass/, 'Edit']) await app.tap(name);
  await app.fill('Name', 'West Bypass');
  await app.tap('Save project');
  expect(await screen.findByText('West Bypass')).toBeOnTheScreen();
  app.device.setOffline(false);

  expect((await getSavedRecords('Project saved')).projects).toMatchObject([
    { name: 'West Bypass' },
  ]);
});
