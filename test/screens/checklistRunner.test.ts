import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { getWorkingSet } from '@/server/test/support/apiActions';
import { launchApp } from '../support/testApp';
import { saveRecord, setUpCompany } from '../support/testCompany';
import { waitUntilSynced } from '../support/testRuntime';

async function openPrestart(itemOverrides) {
  const { company, driver } = await setUpCompany();
  const items = itemOverrides.map((item, index) => ({
    id: randomUUID(),
    prompt: `Prompt ${index + 1}`,
    kind: 'bool',
    critical: false,
    ...item,
  }));
  await saveRecord(company, 'checklistTemplates', { items }, company.prestartTemplate.id);
  const url = `/driver/shift/prestart?vehicleId=${company.vehicle.id}`;
  return { driver, url, app: await launchApp(company.driver, { url }) };
}

test.each([
  ['number', (app) => app.fill('Reading', '284,310'), '284310'],
  ['text', (app) => app.fill('Your answer', ' Worn wiper '), 'Worn wiper'],
  ['photo', (app) => app.takePhoto('Take a photo'), expect.stringMatching(/^\/media\//)],
])('stores the answer to a %s item', async (kind, enterAnswer, expectedValue) => {
  const { app, driver } = await openPrestart([{ kind }]);
  await enterAnswer(app);
  await app.tap('Next');
  await screen.findByText('Pre-start passed');
  await waitUntilSynced(app.session);
  expect((await getWorkingSet(driver)).checklistResults[0].answers).toMatchObject([
    { value: expectedValue },
  ]);
});

test('passes with a failed non-critical item, and lists it', async () => {
  const { app } = await openPrestart([{}]);
  await app.tap('No');
  await screen.findByText('Pre-start passed');
  expect(screen.getByText('Prompt 1')).toBeOnTheScreen();
});

test('returns to the previous item on Change', async () => {
  const { app } = await openPrestart([{}, {}]);
  await app.tap('Yes');
  await app.tap('Change');
  expect(await screen.findByText('Item 1 of 2')).toBeOnTheScreen();
});

test('resumes at the same item after a restart', async () => {
  const { app, url } = await openPrestart([{}, {}]);
  await app.tap('Yes');
  await screen.findByText('Item 2 of 2');
  await app.restart(url);
  expect(await screen.findByText('Item 2 of 2')).toBeOnTheScreen();
});
