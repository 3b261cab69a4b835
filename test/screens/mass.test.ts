import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildQuantities, getJob, getWorkingSet } from '@/server/test/support/apiActions';
import { launchApp } from '../support/testApp';
import { saveRecord, setUpJob } from '../support/testCompany';
import { getRecords, waitUntilSynced } from '../support/testRuntime';

/** The vehicle has a tare of 15,000 kg, and carries 26 t. */
function setUpLoadedJob() {
  return setUpJob({
    plan: { requires: { quantities: true, mass: true } },
    lastStepKind: 'load',
    buildCaptures: (job) => ({ load: { quantities: buildQuantities(job, 26) } }),
  });
}

async function openMassScreen(company) {
  const app = await launchApp(company.driver);
  await app.tap('Depart');
  return app;
}

async function fillAxles(app, steer, drive, trailer) {
  await app.fill('Steer mass', steer);
  await app.fill('Drive mass', drive);
  await app.fill('Trailer mass', trailer);
}

async function waitUntilDepartureSynced(app) {
  await screen.findByRole('button', { name: 'Arrive' });
  app.device.setOffline(false);
  await waitUntilSynced(app.session);
}

test('a legal weighing departs with the same tap, offline', async () => {
  const { company, allocator, job } = await setUpLoadedJob();
  const app = await openMassScreen(company);
  app.device.setOffline(true);

  await fillAxles(app, '6000', '16,500', '18500');
  await app.tap('Save and depart');

  await waitUntilDepartureSynced(app);
  expect(await getJob(allocator, job)).toMatchObject({
    status: 'enroute_drop',
    massRecords: [{ grossKg: 41_000, axleKg: [6000, 16_500, 18_500], overLimit: false }],
  });
});

test('an overloaded axle group raises one alert and blocks Depart until reweighed', async () => {
  const { company, allocator, job } = await setUpLoadedJob();
  const app = await openMassScreen(company);

  await fillAxles(app, '6000', '16920', '18080');
  await screen.findByText('Drive group is 420 kg over');
  await app.tap('Save weights');
  await screen.findByText("Over the limit, so you can't depart");
  await app.tap('Back');
  await app.tap('Depart');
  await app.tap('Save weights');
  expect(getRecords(app.session).jobs[job.id].status).toBe('loaded');

  await fillAxles(app, '6000', '16400', '18600');
  await app.tap('Save and depart');
  await waitUntilDepartureSynced(app);
  expect((await getWorkingSet(allocator)).alerts).toMatchObject([{ kind: 'over_mass' }]);
});

test('axle masses are required unless the weighbridge gives gross only', async () => {
  const { company, allocator, job } = await setUpLoadedJob();
  const app = await openMassScreen(company);

  await app.tap('Save and depart');
  expect(await screen.findAllByText('Enter the weight')).toHaveLength(3);

  await app.tap('Weighbridge gives gross only');
  await app.tap('Save and depart');
  await waitUntilDepartureSynced(app);
  expect((await getJob(allocator, job)).massRecords).toMatchObject([{ axleKg: [] }]);
});

test('remembers that the weighbridge at a pickup gives gross only', async () => {
  const app = await openMassScreen((await setUpLoadedJob()).company);
  await app.tap('Weighbridge gives gross only');
  for (const name of [
    'Save and depart',
    'Arrive',
    'Unload',
    'Complete',
    'Same again',
    'Arrive',
    'Load',
  ])
    await app.tap(name);
  await app.fill('Road base quantity', '26');
  await app.tap('Confirm load');
  await app.tap('Depart');

  expect(
    await screen.findByRole('checkbox', { name: 'Weighbridge gives gross only' }),
  ).toBeChecked();
});

test('asks to check axle masses that differ from gross by more than 2%', async () => {
  const app = await openMassScreen((await setUpLoadedJob()).company);
  await fillAxles(app, '6000', '16000', '18000');
  await app.tap('Save and depart');
  expect(
    await screen.findByText('They add up to 40,000 kg, but gross is 41,000 kg.'),
  ).toBeOnTheScreen();
});

test('typed masses survive a restart', async () => {
  const app = await openMassScreen((await setUpLoadedJob()).company);
  await app.fill('Steer mass', '6120');
  await (await app.restart()).tap('Depart');
  expect(await screen.findByLabelText('Steer mass')).toHaveDisplayValue('6,120');
});

test('a failed CML checklist blocks an enrolled vehicle until a new one passes', async () => {
  const { company, allocator } = await setUpLoadedJob();
  await saveRecord(company, 'vehicles', { cmlEnrolled: true }, company.vehicle.id);
  await saveRecord(company, 'checklistTemplates', {
    name: 'Concessional mass',
    type: 'cml',
    items: [{ id: randomUUID(), prompt: 'Is the route approved?', kind: 'bool', critical: true }],
  });
  const app = await openMassScreen(company);

  await app.fill('Gross mass', '43500');
  await app.tap('Weighbridge gives gross only');
  for (const name of ['Save and continue', 'No', 'Fail and report', 'Not now', 'Back', 'Depart']) {
    await app.tap(name);
  }
  expect(await screen.findByText('The mass checklist failed')).toBeOnTheScreen();

  await app.tap('Save and continue');
  await app.tap('Yes');
  await waitUntilDepartureSynced(app);
  expect((await getWorkingSet(allocator)).alerts).toMatchObject([{ kind: 'failed_checklist' }]);
});

test('My vehicle shows a new limit and fault as they sync', async () => {
  const { company } = await setUpJob();
  await launchApp(company.driver, { url: '/driver/vehicle' });
  await screen.findByText('Pre-start passed');

  const fault = {
    checklistResultId: randomUUID(),
    prompt: 'Does the horn work?',
    critical: false,
    reportedAt: new Date().toISOString(),
  };
  await saveRecord(company, 'vehicles', { gmlKg: 43_000, faults: [fault] }, company.vehicle.id);

  expect(await screen.findByText('43,000 kg')).toBeOnTheScreen();
  expect(screen.getByText('Does the horn work?')).toBeOnTheScreen();
});
