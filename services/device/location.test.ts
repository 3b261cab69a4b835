import { MS_PER_MINUTE } from '@/server/src/domain/time';
import {
  deliverLocations,
  executeTask,
  expoLocationMock,
  findRegistration,
  locationSystem,
} from '@/test/support/fakes/locationSystem';
import { installFakeTimers } from '@/test/support/networkFaults';
import { createTrackedDevice, ROAD_POSITION } from '@/test/support/trackedDevice';

async function startUpdates() {
  const device = createTrackedDevice();
  const { location } = device.services;
  const task = jest.fn(async () => undefined);
  location.defineTask(task);
  await location.startUpdates();
  return { device, location, task };
}

function createLocationProvider(systemOverrides) {
  return createTrackedDevice(systemOverrides).services.location;
}

test('keeps delivering fixes while the truck is parked', async () => {
  const { device, task } = await startUpdates();
  await device.reportPosition(ROAD_POSITION, 10 * MS_PER_MINUTE);
  expect(task.mock.calls[0][0]).toHaveLength(20);
});

test('passes no fixes when the system reports an error', async () => {
  const { task } = await startUpdates();
  await executeTask('location', null, { code: 0, message: 'kCLErrorLocationUnknown' });
  expect(task.mock.calls).toEqual([[[]]]);
});

test('drops a fix with a negative accuracy', async () => {
  const { task } = await startUpdates();
  await deliverLocations([{ coords: { latitude: 1, longitude: 1, accuracy: -1 }, timestamp: 0 }]);
  expect(task.mock.calls).toEqual([[[]]]);
});

test('registers at most 20 system geofences, of at least 200 m', async () => {
  const { location } = await startUpdates();
  await location.setGeofences(
    Array.from({ length: 25 }, (_, lat) => ({ lat, lng: 151, radiusM: 50 })),
  );
  const radii = findRegistration('geofencing').options.regions.map((region) => region.radius);
  expect(radii).toEqual(Array(20).fill(200));
});

test('removes the system geofences when given none', async () => {
  const { location } = await startUpdates();
  await location.setGeofences([{ ...ROAD_POSITION, radiusM: 500 }]);
  await location.setGeofences([]);
  expect(findRegistration('geofencing')).toBeUndefined();
});

test('stops without an error when nothing is registered', async () => {
  await expect(createLocationProvider().stopUpdates()).resolves.toBeUndefined();
});

test.each([
  ['granted', ['foreground', 'background']],
  ['denied', ['foreground']],
])('when foreground permission is %s, prompts for %j', async (foreground, expectedPrompts) => {
  await createLocationProvider({
    permissions: { foreground: 'undetermined', background: 'undetermined' },
    promptAnswers: { foreground, background: 'granted' },
  }).requestAccess();
  expect(locationSystem.shownPrompts).toEqual(expectedPrompts);
});

test.each([
  ['granted', {}],
  ['undetermined', { permissions: { foreground: 'granted', background: 'undetermined' } }],
  ['denied', { permissions: { foreground: 'denied', background: 'undetermined' } }],
  ['foreground_only', { permissions: { foreground: 'granted', background: 'denied' } }],
  ['approximate', { isPrecise: false }],
  ['services_disabled', { areServicesEnabled: false }],
])('reports access as %s', async (expectedAccess, systemOverrides) => {
  expect(await createLocationProvider(systemOverrides).getAccess()).toBe(expectedAccess);
});

test('returns the current position', async () => {
  expoLocationMock.getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { latitude: -33, longitude: 151 },
  });
  const result = await createLocationProvider().requestCurrentPosition();
  expect(result).toEqual({ status: 'located', lat: -33, lng: 151 });
});

test('reports a denied request for the current position', async () => {
  const location = createLocationProvider({ permissions: { foreground: 'denied' } });
  expect(await location.requestCurrentPosition()).toEqual({ status: 'denied' });
});

test('times out when the current position never arrives', async () => {
  installFakeTimers();
  const result = createLocationProvider().requestCurrentPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ status: 'unavailable' });
});
