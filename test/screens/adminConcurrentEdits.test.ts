import { screen } from '@testing-library/react-native';
import { launchAdminApp } from '../support/adminApp';
import { saveRecord } from '../support/testCompany';

/** Opens a vehicle's form with a new tare typed in, and not yet saved. */
async function startTareEdit() {
  const { app, company, getSavedRecords } = await launchAdminApp(
    ({ vehicle }) => `/admin/vehicles/${vehicle.id}`,
  );
  const { id: vehicleId } = company.vehicle;
  await app.tap('Edit');
  await app.fill('Tare', '16000');
  return {
    app,
    editAsOtherAdmin: (values) => saveRecord(company, 'vehicles', values, vehicleId),
    getSavedVehicle: async () =>
      (await getSavedRecords('Vehicle saved')).vehicles.find(({ id }) => id === vehicleId),
  };
}

test("keeps another admin's edit of a different field", async () => {
  const { app, editAsOtherAdmin, getSavedVehicle } = await startTareEdit();
  await editAsOtherAdmin({ configuration: 'B-double' });

  await app.tap('Save vehicle');

  expect(await getSavedVehicle()).toMatchObject({ configuration: 'B-double', tareKg: 16_000 });
});

test('restores only the edited fields of a draft', async () => {
  const { app, editAsOtherAdmin } = await startTareEdit();
  await app.tap('Back');
  await editAsOtherAdmin({ configuration: 'B-double' });
  await screen.findByText('B-double');

  await app.tap('Edit');

  expect(await screen.findByLabelText('Configuration')).toHaveDisplayValue('B-double');
  expect(screen.getByLabelText('Tare')).toHaveDisplayValue('16000');
});

test('reports a conflict on one field, and a second save replaces only that field', async () => {
  const { app, editAsOtherAdmin, getSavedVehicle } = await startTareEdit();
  await editAsOtherAdmin({ configuration: 'B-double', tareKg: 17_000 });
  await app.tap('Save vehicle');
  await screen.findByText('B-double');

  for (const name of ['1 record not accepted', 'Fix']) await app.tap(name);
  await screen.findByText(/Saving again replaces theirs/);
  await app.tap('Save vehicle');

  expect(await getSavedVehicle()).toMatchObject({ configuration: 'B-double', tareKg: 16_000 });
});
