import { screen } from '@testing-library/react-native';
import { MS_PER_MINUTE } from '@/server/src/domain/time';
import { getJob } from '@/server/test/support/apiActions';
import { findRegistration, locationSystem } from '../support/fakes/locationSystem';
import { launchApp } from '../support/testApp';
import { setUpCompany, setUpJob } from '../support/testCompany';
import { waitUntilSynced } from '../support/testRuntime';
import { createTrackedDevice, getWaitEvents } from '../support/trackedDevice';

async function launchOnShift(systemOverrides) {
  const setup = await setUpJob({ lastStepKind: 'start' });
  const device = createTrackedDevice(systemOverrides);
  const app = await launchApp(setup.company.driver, { url: '/driver/run', device });
  return { ...setup, device, app };
}

test('acceptance check 8: 60 s inside a 200 m fence and leaving 30 min later speaks and saves 30 minutes', async () => {
  const { app, device, company, allocator, job } = await launchOnShift();
  await screen.findByText('Your run');

  await device.enterGeofence(company.origin);
  expect(device.services.speech.speak.mock.calls).toEqual([
    ['Arrived at North Quarry, waiting time started'],
  ]);
  expect(await screen.findByText(/At North Quarry since .* Tap Arrive/)).toBeOnTheScreen();

  await device.reportPosition(company.origin, 12 * MS_PER_MINUTE);
  expect(await screen.findByText('Waiting 12 min')).toBeOnTheScreen();
  await device.reportPosition(company.origin, 17.5 * MS_PER_MINUTE);
  await device.exitGeofence();

  await waitUntilSynced(app.session);
  expect((await getJob(allocator, job)).waitEvents).toMatchObject([
    { locationId: company.origin.id, source: 'gps', minutes: 30 },
  ]);
});

test("opens Location sharing after a new driver's pre-start", async () => {
  const { company } = await setUpCompany();
  const device = createTrackedDevice({
    permissions: { foreground: 'undetermined', background: 'undetermined' },
  });
  const app = await launchApp(company.driver, { device });
  await app.tap(/XQ41TR/);
  await app.tap('Yes');
  await screen.findByText('Are the mirrors clean?');
  await app.tap('Yes');
  await app.tap('Continue');

  expect(await screen.findByRole('heading', { name: 'Location sharing' })).toBeOnTheScreen();
  await app.tap('Not now');
  expect(await screen.findByRole('heading', { name: 'Your run' })).toBeOnTheScreen();
});

test('explains what is shared, then asks for foreground, background and notifications', async () => {
  const { app, device } = await launchOnShift({
    permissions: { foreground: 'undetermined', background: 'undetermined' },
  });

  await app.tap(/Turn on location/);
  expect(await screen.findByText('Allocators and admins at Test Haulage.')).toBeOnTheScreen();
  expect(locationSystem.shownPrompts).toEqual([]);

  device.services.notifications.requestPermission = async () =>
    locationSystem.shownPrompts.push('notifications');
  await app.tap('Continue');
  expect(await screen.findByText('Sharing your location')).toBeOnTheScreen();
  expect(locationSystem.shownPrompts).toEqual(['foreground', 'background', 'notifications']);
  expect(findRegistration('location')).toBeDefined();
});

test.each([
  [
    'background permission is denied',
    { permissions: { foreground: 'granted', background: 'denied' } },
    'Background location is off',
  ],
  ['tracking fails to start', { isExpoGo: true }, "Location couldn't start"],
])(
  'gives manual Arrive with a notice when %s',
  async (_description, systemOverrides, expectedNotice) => {
    const { app, job } = await launchOnShift(systemOverrides);
    expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();

    await app.tap('Arrive');
    expect(await screen.findByText('Waiting 0 min')).toBeOnTheScreen();
    expect(getWaitEvents(app.session, job)).toMatchObject([{ source: 'manual' }]);
  },
);

test('starts tracking on return from granting permission in Settings', async () => {
  const { app, device } = await launchOnShift({
    permissions: { foreground: 'denied', background: 'denied' },
  });
  const { lifecycle } = device.services;
  await app.tap(/Location is not allowed/);
  await app.tap('Open Settings');
  expect(lifecycle.openSystemSettings).toHaveBeenCalled();

  lifecycle.setForeground(false);
  locationSystem.permissions = { foreground: 'granted', background: 'granted' };
  lifecycle.setForeground(true);
  expect(await screen.findByText('Sharing your location')).toBeOnTheScreen();
  expect(findRegistration('location')).toBeDefined();
});
