import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchAdminApp } from '../support/adminApp';
import { launchApp } from '../support/testApp';
import { saveRecord, setUpCompany } from '../support/testCompany';
import { getOutboxItems } from '../support/testRuntime';

async function fillVehicle(app, rego, gml = '42,500') {
  await app.tap('Add vehicle');
  await app.fill('Rego', rego);
  await app.fill('Configuration', 'Truck and dog');
  await app.fill('General limit (GML)', gml);
}

test('saves a vehicle with its limits and axle groups', async () => {
  const { app, getSavedRecords } = await launchAdminApp(() => '/admin/vehicles');

  await fillVehicle(app, 'ab-12 cd');
  fireEvent(screen.getByLabelText('Enrolled in CML'), 'valueChange', true);
  await app.tap('Add axle group');
  await app.fill('Group 1 name', 'Steer');
  await app.fill('Group 1 GML', '6500');
  await app.tap('Save vehicle');

  const { vehicles } = await getSavedRecords('Vehicle saved');
  expect(vehicles.find(({ rego }) => rego === 'AB12CD')).toMatchObject({
    gmlKg: 42_500,
    cmlKg: 42_500,
    cmlEnrolled: true,
    axleGroups: [{ name: 'Steer', gmlKg: 6500, cmlKg: 6500 }],
  });
});

test('names a duplicate rego and a mass in tonnes, and queues nothing', async () => {
  const { app } = await launchAdminApp(() => '/admin/vehicles');

  await fillVehicle(app, 'xq 41 tr', '42.5');
  await app.tap('Save vehicle');

  expect(await screen.findByText('XQ41TR already exists')).toBeOnTheScreen();
  expect(screen.getByText(/That looks like tonnes/)).toBeOnTheScreen();
  expect(getOutboxItems(app.session)).toEqual([]);
});

test("clears the CML's error when the GML is corrected", async () => {
  const { app } = await launchAdminApp(() => '/admin/vehicles');
  await fillVehicle(app, 'AB12CD', '52500');
  await app.fill('Concessional limit (CML)', '43500');
  await app.tap('Save vehicle');
  await screen.findByText("The CML can't be less than the GML");

  await app.fill('General limit (GML)', '42500');

  await waitFor(() => expect(screen.queryAllByRole('alert').length).toBe(0));
});

test('restores a draft after a restart, and discards it on request', async () => {
  const { app } = await launchAdminApp(() => '/admin/vehicles/create');
  await app.fill('Rego', 'AB12CD');

  const restartedApp = await app.restart('/admin/vehicles/create');
  expect(await screen.findByLabelText('Rego')).toHaveDisplayValue('AB12CD');

  await restartedApp.tap('Discard changes');
  expect(screen.getByLabelText('Rego')).toHaveDisplayValue('');
});

test('reopens a refused vehicle with its latest edit, and saves the correction', async () => {
  const { app, company, getSavedRecords } = await launchAdminApp(() => '/admin/vehicles');
  app.device.setOffline(true);
  await fillVehicle(app, 'AB12CD');
  await app.tap('Save vehicle');
  for (const name of ['AB12CD', 'Edit']) await app.tap(name);
  await app.fill('Configuration', 'Semi tipper');
  await app.tap('Save vehicle');
  await screen.findByText('Offline · 2 records waiting to sync');
  await saveRecord(company, 'vehicles', { rego: 'AB12CD' }, company.vehicle.id);
  app.device.setOffline(false);

  await app.tap('1 record not accepted');
  await app.tap('Fix');
  expect(await screen.findByLabelText('Configuration')).toHaveDisplayValue('Semi tipper');
  await app.fill('Rego', 'AB13CD');
  await app.tap('Save vehicle');

  const { vehicles } = await getSavedRecords('Vehicle saved');
  expect(vehicles.map(({ rego }) => rego).sort()).toEqual(['AB12CD', 'AB13CD', 'XN08RG']);
});

test('finds a vehicle, archives it and restores it', async () => {
  const { app, company, getSavedRecords } = await launchAdminApp(() => '/admin/vehicles');
  const getArchivedAt = ({ vehicles }) =>
    vehicles.find(({ id }) => id === company.vehicle.id).archivedAt;

  await app.fill('Search vehicles', 'xq 41');
  expect(screen.queryByText('XN08RG')).toBeNull();
  for (const name of [/XQ41TR/, 'Archive', 'Archive vehicle']) await app.tap(name);
  expect(getArchivedAt(await getSavedRecords('XQ41TR archived'))).not.toBeNull();

  await app.tap('Restore');
  expect(getArchivedAt(await getSavedRecords('XQ41TR restored'))).toBeNull();
});

test("shows a vehicle's open faults", async () => {
  const { company } = await launchAdminApp(({ vehicle }) => `/admin/vehicles/${vehicle.id}`);
  const fault = {
    checklistResultId: company.id,
    prompt: 'Do the brakes work?',
    critical: true,
    reportedAt: new Date().toISOString(),
  };

  await saveRecord(company, 'vehicles', { faults: [fault] }, company.vehicle.id);

  expect(await screen.findByText('Failed: Do the brakes work?')).toBeOnTheScreen();
});

test('sends an allocator who is not an admin away from an admin screen', async () => {
  const { company } = await setUpCompany();
  const app = await launchApp(company.allocator, { url: '/admin/vehicles' });

  await screen.findByRole('tab', { name: 'More' });

  expect(app.getPathname()).toMatch(/^\/allocator\//);
});
