import { resolve } from 'node:path';
import { screen } from '@testing-library/react-native';
import { STARTER_TEMPLATES } from '@/server/src/domain/starterTemplates';
import { getWorkingSet } from '@/server/test/support/apiActions';
import { signInClient } from '@/server/test/support/apiClient';
import { runOperatorCommand } from '@/server/test/support/operatorCommands';
import { addCleanup } from '../support/cleanups';
import { startServerProcess } from '../support/serverProcess';
import { launchSignedOutApp } from '../support/testApp';
import { createTestDevice } from '../support/testDevice';
import { waitUntilSynced } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const TEST_TIMEOUT_MS = 240_000;
const ADMIN_EMAIL = 'first.admin@example.com';
const PASSWORD = 'first-password';

/** Returns the output of the operator command. */
async function createCompany({ databaseUrl }) {
  const target = { databaseUrl, serverDirectory: resolve(__dirname, '../../server') };
  const result = await runOperatorCommand(target, 'createCompany', {
    name: 'New Haulage',
    'time-zone': 'Australia/Perth',
    'licence-expiry': '2099-12-31',
    'admin-name': 'First Admin',
    'admin-email': ADMIN_EMAIL,
  });
  expect(result).toMatchObject({ exitCode: 0 });
  return result.stdout;
}

/** Opens the app on a new phone, and accepts the link in `message`. */
async function joinCompany({ apiUrl }, message) {
  const app = await launchSignedOutApp({ device: createTestDevice({ apiUrl }) });
  await app.tap('I have an invite');
  await submitForm(app, { Link: message }, 'Continue');
  await submitForm(app, { 'New password': PASSWORD }, 'Save and sign in');
  return app;
}

async function submitForm(app, valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) await app.fill(label, value);
  await app.tap(buttonName);
}

async function waitUntilAppSynced(app) {
  await waitUntilSynced(app.runtime.sessions.store.getState().session);
}

async function followFirstRunGuide(app) {
  await app.tap('Add your first vehicle');
  const vehicle = {
    Rego: 'AB12CD',
    Configuration: 'Rigid tipper',
    'General limit (GML)': '22500',
    Tare: '10000',
  };
  await submitForm(app, vehicle, 'Save vehicle');

  await app.tap('Add your first location');
  await submitForm(app, { Name: 'East Quarry', Coordinates: '-31.95, 116.05' }, 'Save location');

  await app.tap('Invite your first driver');
  await submitForm(
    app,
    { Name: 'First Driver', Email: 'first.driver@example.com' },
    'Create invite',
  );
  for (const name of ['Share link', 'Done', 'Create your first job']) await app.tap(name);

  for (const name of [/^Pickup:/, /^East Quarry/]) await app.tap(name);
  await submitForm(
    app,
    { Customer: 'Metro Paving', Product: 'Sand', Quantity: '12' },
    'Create job',
  );
  await waitUntil(() => app.getPathname() !== '/allocator/jobs/create');
}

async function passChecklist(app, type) {
  for (const { prompt, kind, expectedValue } of STARTER_TEMPLATES[type].items) {
    await screen.findByRole('heading', { name: prompt });
    if (kind === 'bool') await app.tap(expectedValue ? 'Yes' : 'No');
    else if (kind === 'number') await submitForm(app, { Reading: '120500' }, 'Next');
    else await app.tap('Skip');
  }
}

async function startShift(app) {
  await app.tap(/AB12CD/);
  await passChecklist(app, 'prestart');
  await app.tap('Continue');
  await passChecklist(app, 'fatigue');
}

async function captureProof(app, signerLabel, checklistType) {
  await app.takePhoto('Take a photo of the load');
  await app.fill(signerLabel, 'Site supervisor');
  await app.drawSignature();
  await app.tap(/^Check \d+ items/);
  await passChecklist(app, checklistType);
  await waitUntil(() => screen.queryByRole('button', { name: /^Check \d+ items/ }) === null);
}

async function deliverLoad(app) {
  for (const name of ['Start job', 'Arrive', 'Load']) await app.tap(name);
  await app.fill('Sand quantity', '12');
  await app.fill('Docket number', 'EQ-1');
  await app.takePhoto('Take a photo of the docket');
  await captureProof(app, 'Loaded by', 'load_restraint');
  for (const name of ['Confirm load', 'Depart', 'Save and depart', 'Arrive', 'Unload'])
    await app.tap(name);
  await captureProof(app, 'Received by', 'risk');
  await app.tap('Complete');
  await screen.findByText('Job completed');
}

test(
  'a new company goes from an empty database to a completed job',
  async () => {
    const server = await startServerProcess();
    addCleanup(server.stop);

    const adminApp = await joinCompany(server, await createCompany(server));
    await followFirstRunGuide(adminApp);
    await waitUntilAppSynced(adminApp);
    screen.unmount();

    const [sharedMessage] = adminApp.device.services.textSharing.shareText.mock.lastCall;
    const driverApp = await joinCompany(server, sharedMessage);
    await startShift(driverApp);
    await deliverLoad(driverApp);
    await waitUntilAppSynced(driverApp);

    const admin = await signInClient(server.apiUrl, { email: ADMIN_EMAIL, password: PASSWORD });
    const { jobs, alerts } = await getWorkingSet(admin);
    expect(jobs).toMatchObject([{ status: 'completed', massRecords: [{ grossKg: 22_000 }] }]);
    expect(alerts).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
