import { expect } from '@playwright/test';
import { test } from '../support/browser/demoFixtures';

const FLEET_FILE = [
  'Fleet register',
  'Rego;Type;GML;CML;CML enrolled;Tare;Depot',
  'CK19PL;Truck and dog;50.500;51.500;Y;18.300;North',
  'XQ41TR;Semi tipper;42500;;N;;North',
  'DM77QA;Semi tipper;42,5;;maybe;;West',
  'BT05LW;Rigid tipper;23000;;N;10200;West',
].join('\r\n');

async function tapEach(phone, names) {
  for (const name of names) await phone.tap(name);
}

async function openRefusedSave(phone) {
  await tapEach(phone, [/not accepted/, 'Fix']);
  // A dismissed toast stays mounted above the viewport.
  await expect(phone.getText(/^Not accepted:/)).not.toBeInViewport();
}

async function chooseFile(phone, content) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap(/^Choose (a CSV|another) file/);
  await (
    await fileChooser
  ).setFiles({ name: 'fleet.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('vehicles', async ({ openPhone, getDemoUser }) => {
  const phone = await openPhone(getDemoUser('Admin One'));
  await tapEach(phone, ['More', /^Vehicles/]);
  await phone.captureScreen('admin-vehicles');
  await phone.tap(/Out of service|1 fault/);
  await phone.captureScreen('admin-vehicle');
  await phone.tap('Archive');
  await phone.captureScreen('admin-vehicle-archive');
  await tapEach(phone, ['Go back', 'Edit']);
  await phone.getText('Add axle group').scrollIntoViewIfNeeded();
  await phone.captureScreen('admin-vehicle-axle-groups');
  await phone.fill('Rego', 'xq 41 tr');
  await phone.fill('General limit (GML)', '42.5');
  await phone.tap('Save vehicle');
  await phone.getText('Rego').scrollIntoViewIfNeeded();
  await phone.captureScreen('admin-vehicle-errors');
});

test('checklists and company settings', async ({ openPhone, getDemoUser }) => {
  const phone = await openPhone(getDemoUser('Admin One'));
  await tapEach(phone, ['More', /^Checklists/]);
  await phone.captureScreen('admin-checklists');
  await phone.tap(/^Pre-start/);
  await phone.captureScreen('admin-checklist');
  await phone.tap(/oil, fuel or coolant/);
  await expect(phone.page.getByLabel('Question', { exact: true })).toBeFocused();
  await phone.tap(/odometer/);
  await phone.captureScreen('admin-checklist-item');
  await tapEach(phone, [
    'Back',
    'Back',
    'Add checklist',
    /^Type/,
    /Before every shift/,
    /starter items/,
  ]);
  await phone.captureScreen('admin-checklist-replace');
  await tapEach(phone, ['Back', 'Back', /^Company/]);
  await phone.captureScreen('admin-company');
  await phone.tap(/of work in 8 hours/);
  await phone.fill('Maximum work, hours', '9');
  await phone.tap('Save settings');
  await phone.captureScreen('admin-company-errors');
});

test('first run, locations and projects', async ({ openPhone, company, server }) => {
  const values = {
    name: 'Farm gate past the second cattle grid on the old stock route',
    address: '',
    radiusM: 200,
  };
  await server.postFixture('/records', { companyId: company.id, entityType: 'locations', values });
  const phone = await openPhone(company.admin);
  await expect(phone.getText('Get your first load moving')).toBeVisible();
  await phone.captureScreen('admin-first-run');
  await tapEach(phone, ['More', /^Projects/]);
  await phone.captureScreen('admin-projects-empty');
  await phone.setOffline(true);
  await phone.tap('Add project');
  await phone.fill('Name', 'Western Bypass, stage 2 bulk earthworks and drainage');
  await tapEach(phone, ['Save project', /^Western Bypass/]);
  await phone.captureScreen('admin-project-pending');
  await tapEach(phone, ['Back', 'Back', /^Locations/]);
  await phone.captureScreen('admin-locations');
  await phone.tap(/^North Quarry/);
  await phone.captureScreen('admin-location');
  await tapEach(phone, ['Back', /^Farm gate/]);
  await phone.captureScreen('admin-location-no-coordinates');
  await phone.tap('Edit');
  await phone.fill('Coordinates', `33°51'36"S 151°12'00"E`);
  await tapEach(phone, ['Back', 'Edit']);
  await phone.captureScreen('admin-location-draft');
});

test('a refused save', async ({ openPhone, company, server }) => {
  const phone = await openPhone(company.admin);
  await tapEach(phone, ['More', /^Locations/, 'Add location']);
  await phone.setOffline(true);
  await phone.fill('Name', 'River Sands');
  await phone.fill('Coordinates', '150.89, -33.72');
  await phone.tap('Save location');
  await phone.captureScreen('admin-location-errors');
  await tapEach(phone, ['Use my current position', 'Save location']);
  const values = { name: 'River Sands' };
  await server.postFixture('/records', {
    companyId: company.id,
    entityType: 'locations',
    id: company.origin.id,
    values,
  });
  await phone.setOffline(false);
  await openRefusedSave(phone);
  await phone.captureScreen('admin-location-refused');
});

test('a conflicting edit', async ({ openPhone, company, server }) => {
  const phone = await openPhone(company.admin);
  await tapEach(phone, [/^Vehicles/, /^XQ41TR/, 'Edit']);
  await phone.fill('Tare', '16000');
  await server.postFixture('/records', {
    companyId: company.id,
    entityType: 'vehicles',
    id: company.vehicle.id,
    values: { tareKg: 17_000 },
  });
  await phone.tap('Save vehicle');
  await openRefusedSave(phone);
  await phone.captureScreen('admin-vehicle-conflict');
});

test('CSV import', async ({ openPhone, company }) => {
  const phone = await openPhone(company.admin);
  await tapEach(phone, ['More', /^Vehicles/, 'Import CSV']);
  await phone.captureScreen('admin-import');
  await chooseFile(phone, 'Rego,Colour\nCK19PL,Red');
  await expect(phone.getText("This file can't be imported")).toBeVisible();
  await phone.captureScreen('admin-import-refused');
  await phone.setOffline(true);
  await chooseFile(phone, FLEET_FILE);
  await phone.captureScreen('admin-import-offline');
  await phone.setOffline(false);
  await phone.tap('Retry');
  await expect(phone.getText('Import 2 vehicles')).toBeVisible();
  await phone.captureScreen('admin-import-preview');
});
