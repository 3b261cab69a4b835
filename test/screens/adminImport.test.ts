import { screen } from '@testing-library/react-native';
import { launchAdminApp } from '../support/adminApp';

function offerFile(app, content) {
  const bytes = Uint8Array.from(Buffer.from(content));
  app.device.services.documentPicker.pickFile.mockResolvedValue({
    uri: 'file:///picked/fleet.csv',
    name: 'fleet.csv',
    mime: 'text/csv',
    sizeBytes: bytes.length,
    readBytes: async () => bytes.buffer,
  });
}

test('previews each row, imports the new one, and finds nothing new the second time', async () => {
  const { app, getSavedRecords } = await launchAdminApp(() => '/admin/vehicles');
  offerFile(
    app,
    '\ufeffFleet\r\nREGO;Type;GML\r\nab 12 cd;Semi;42.500\r\nXQ41TR;Semi;42500\r\nEF34GH;Semi;42,5\r\n',
  );

  for (const name of ['Import CSV', 'Choose a CSV file']) await app.tap(name);
  expect(await screen.findByText('Row 5 · EF34GH')).toBeOnTheScreen();
  expect(screen.getByText(/GML “42,5”: That looks like tonnes/)).toBeOnTheScreen();
  await app.tap('Import 1 vehicle');
  expect((await getSavedRecords('1 vehicle imported')).vehicles).toHaveLength(3);

  for (const name of ['Import CSV', 'Choose a CSV file']) await app.tap(name);
  expect(await screen.findAllByText('Already added')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('says how to save a file that is not UTF-8', async () => {
  const { app } = await launchAdminApp(() => '/admin/locations/import');
  offerFile(app, Buffer.from('Name\nCafé Pit', 'latin1'));

  await app.tap('Choose a CSV file');

  expect(await screen.findByText(/choose Save As, then CSV UTF-8/)).toBeOnTheScreen();
});

test('retries the preview of the same file after a connection failure', async () => {
  const { app } = await launchAdminApp(() => '/admin/locations/import');
  offerFile(app, 'Name,Lat,Lng\nRiver Sands,-33.72,150.89');
  app.device.setOffline(true);

  await app.tap('Choose a CSV file');
  await screen.findByText("Can't reach the server");
  app.device.setOffline(false);
  await app.tap('Retry');

  expect(await screen.findByText('200 m fence · 33.72° S, 150.89° E')).toBeOnTheScreen();
});
