import { randomUUID } from 'node:crypto';
import { MS_PER_MINUTE } from '@/server/src/domain/time';
import { editJob, getJob } from '@/server/test/support/apiActions';
import { createRuntime } from '@/services/runtime';
import { findRegistration, locationSystem } from '../support/fakes/locationSystem';
import { installFakeTimers } from '../support/networkFaults';
import { queuePod } from '../support/sessionActions';
import { getRecords, startRuntime } from '../support/testRuntime';
import { killProcess, ROAD_POSITION, startTrackedJob } from '../support/trackedDevice';
import { waitUntil } from '../support/waitUntil';

const TRACKING_END_CASES = [
  [
    'the shift',
    ({ session, shift }) =>
      session.outbox.enqueue('shiftEnd', {
        id: randomUUID(),
        shiftId: shift.id,
        endAt: new Date().toISOString(),
      }),
  ],
  ['the sign-in', ({ runtime }) => runtime.sessions.signOut()],
];

test('a background cold start with frozen timers saves the wait and syncs before it resolves', async () => {
  const started = await startTrackedJob();
  const { device, company, allocator, job } = started;
  await device.reportPosition(company.origin, MS_PER_MINUTE);
  await killProcess(started);
  await editJob(allocator, job, { notes: 'Use gate 4' });

  installFakeTimers();
  const runtime = createRuntime(device.services);
  await device.reportPosition(company.origin, 30_000);
  const { session } = runtime.sessions.store.getState();
  const { status } = session.tracker.statusStore.getState();
  runtime.sessions.close();
  jest.useRealTimers();

  expect(status).toBe('granted');
  expect(getRecords(session).jobs[job.id].notes).toBe('Use gate 4');
  expect((await getJob(allocator, job)).waitEvents).toMatchObject([{ source: 'gps' }]);
});

test.each(TRACKING_END_CASES)('tracking stops with %s', async (_description, endTracking) => {
  const started = await startTrackedJob();
  expect(locationSystem.registrations.size).toBe(2);
  await endTracking(started);
  await waitUntil(() => !findRegistration('geofencing'));
  expect(locationSystem.registrations.size).toBe(0);
});

test.each(TRACKING_END_CASES)(
  'a registration that outlives %s stores nothing and stops itself',
  async (_description, endTracking) => {
    const started = await startTrackedJob();
    const { device, company, allocator, job } = started;
    const staleRegistrations = new Map(locationSystem.registrations);
    await endTracking(started);
    await killProcess(started);
    locationSystem.registrations = staleRegistrations;

    await Promise.all([startRuntime(device), device.enterGeofence(company.origin)]);

    expect(locationSystem.registrations.size).toBe(0);
    expect([...device.services.storage.entries.keys()].join()).not.toMatch(
      /\.(positions|tracking)\./,
    );
    expect(device.network.requests).not.toContain('POST /positions');
    expect((await getJob(allocator, job)).waitEvents).toEqual([]);
  },
);

test('the registration survives a launch during which secure storage is locked', async () => {
  const started = await startTrackedJob();
  const { device } = started;
  await killProcess(started);
  jest
    .spyOn(device.services.secureStore, 'getItem')
    .mockRejectedValue(new Error('Keychain is locked'));

  await Promise.all([startRuntime(device), device.reportPosition(ROAD_POSITION, 30_000)]);
  expect(findRegistration('location')).toBeDefined();
});

test('the registration survives an offline launch without the record cache', async () => {
  const started = await startTrackedJob();
  const { device, session } = started;
  await killProcess(started);
  await session.recordCache.clear();
  device.setOffline(true);

  await Promise.all([startRuntime(device), device.reportPosition(ROAD_POSITION, 30_000)]);
  expect(findRegistration('location')).toBeDefined();
});

test.each([
  ['a recent fix', MS_PER_MINUTE, ROAD_POSITION],
  ['null coordinates when the last fix is old', 3 * MS_PER_MINUTE, { lat: null, lng: null }],
])(
  'a proof saves without reading the current position, with %s',
  async (_description, fixAgeMs, expected) => {
    const { device, session, job } = await startTrackedJob({ lastStepKind: 'arrive_drop' });
    await device.reportPosition(ROAD_POSITION, 30_000);
    device.advanceClock(fixAgeMs);
    await queuePod(session, job.id);
    expect(getRecords(session).jobs[job.id].steps.at(-1).proofs).toMatchObject([expected]);
  },
);
