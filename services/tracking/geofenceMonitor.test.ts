import { randomUUID } from 'node:crypto';
import * as ExpoNotifications from 'expo-notifications';
import * as ExpoSpeech from 'expo-speech';
import { MS_PER_MINUTE } from '@/server/src/domain/time';
import { createJob, getJob } from '@/server/test/support/apiActions';
import { createExpoNotifications } from '@/services/device/notifications';
import { expoSpeech } from '@/services/device/speech';
import { executeTask, findRegistration } from '@/test/support/fakes/locationSystem';
import { queueStep } from '@/test/support/sessionActions';
import { getRecords, startRuntime, waitUntilSynced } from '@/test/support/testRuntime';
import {
  createTrackedDevice,
  getWaitEvents,
  killProcess,
  ROAD_POSITION,
  startTrackedJob,
} from '@/test/support/trackedDevice';
import { waitUntil } from '@/test/support/waitUntil';

// Like a locked or silenced iPhone, this speaks nothing and never calls back.
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(async () => undefined),
  cancelScheduledNotificationAsync: async () => undefined,
  dismissNotificationAsync: async () => undefined,
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

async function queueSteps(session, job, kinds) {
  for (const kind of kinds) await queueStep(session, job.id, kind);
}

test("starts a wait at the first planned job's origin", async () => {
  const { device, session, company, job } = await startTrackedJob({ lastStepKind: null });
  await device.enterGeofence(company.origin);
  expect(getWaitEvents(session, job)).toMatchObject([
    { stop: 'pickup', locationId: company.origin.id, source: 'gps', leftAt: null },
  ]);
});

test('starts no wait at a location that is not the next stop', async () => {
  const { device, session, company, job } = await startTrackedJob();
  await device.enterGeofence(company.destination);
  expect(getWaitEvents(session, job)).toEqual([]);
});

test('starts no wait when the truck drives through the fence in 58 s', async () => {
  const { device, session, company, job } = await startTrackedJob();
  await device.reportPosition(company.origin, 3 * 29_000, 29_000);
  await device.reportPosition(ROAD_POSITION, 5 * MS_PER_MINUTE);
  expect(getWaitEvents(session, job)).toEqual([]);
});

test('gives one announcement and one wait for repeated and unpaired system geofence events', async () => {
  const { device, session, company, job } = await startTrackedJob();
  const [region] = findRegistration('geofencing').options.regions;
  for (const eventType of [1, 1, 2]) await executeTask('geofencing', { eventType, region });
  expect(getWaitEvents(session, job)).toEqual([]);

  await device.enterGeofence(company.origin);
  for (const eventType of [2, 2, 1]) await executeTask('geofencing', { eventType, region });
  await device.reportPosition(company.origin, 5 * MS_PER_MINUTE);
  expect(getWaitEvents(session, job)).toMatchObject([{ leftAt: null }]);
  expect(device.services.speech.speak).toHaveBeenCalledTimes(1);
});

test('keeps one wait when a fix jumps 900 m', async () => {
  const { device, session, company, job } = await startTrackedJob();
  await device.enterGeofence(company.origin);
  await device.reportPosition({ ...company.origin, lat: company.origin.lat + 0.0081 }, 30_000);
  await device.reportPosition(company.origin, 9 * MS_PER_MINUTE);
  await device.exitGeofence();
  expect(getWaitEvents(session, job)).toMatchObject([{ minutes: 10 }]);
});

test('keeps one wait when the app restarts offline during it', async () => {
  const started = await startTrackedJob();
  const { device, company, allocator, job } = started;
  device.setOffline(true);
  await device.enterGeofence(company.origin);
  await killProcess(started);

  const { session } = await startRuntime(device);
  await device.reportPosition(company.origin, 9.5 * MS_PER_MINUTE);
  await device.exitGeofence();
  device.setOffline(false);
  await waitUntilSynced(session);
  expect((await getJob(allocator, job)).waitEvents).toMatchObject([{ minutes: 10 }]);
});

test('saves the wait and posts a notification when speech never calls back', async () => {
  const device = createTrackedDevice(
    {},
    { speech: expoSpeech, notifications: createExpoNotifications() },
  );
  const { session, company, job } = await startTrackedJob({ device });
  await device.enterGeofence(company.origin);

  expect(ExpoSpeech.speak).toHaveBeenCalledTimes(1);
  expect(getWaitEvents(session, job)).toHaveLength(1);
  expect(
    ExpoNotifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.content),
  ).toContainEqual(
    expect.objectContaining({
      title: 'Arrived at North Quarry',
      data: { href: `/driver/jobs/${job.id}` },
    }),
  );
});

test('offers Arrive in a notification until the driver has tapped it', async () => {
  const { device, session, company, job } = await startTrackedJob();
  const listBodies = () =>
    device.services.notifications.store.getState().posted.map(({ body }) => body);
  const expectedBody = "Waiting time started. Tap Arrive once you've stopped.";
  await device.enterGeofence(company.origin);
  expect(listBodies()).toContain(expectedBody);
  await queueStep(session, job.id, 'arrive_pickup');
  expect(listBodies()).not.toContain(expectedBody);
});

test('keeps a GPS wait open through Arrive and Depart, until the truck leaves', async () => {
  const { device, session, company, job } = await startTrackedJob();
  await device.enterGeofence(company.origin);
  await queueSteps(session, job, ['arrive_pickup', 'load', 'depart']);
  await device.reportPosition(company.origin, 4.5 * MS_PER_MINUTE);
  await device.exitGeofence();
  expect(getWaitEvents(session, job)).toMatchObject([{ source: 'gps', minutes: 5 }]);
});

test('keeps only the manual wait when Arrive precedes the fence entry', async () => {
  const { device, session, company, job } = await startTrackedJob();
  await queueStep(session, job.id, 'arrive_pickup');
  await device.reportPosition(company.origin, 10 * MS_PER_MINUTE);
  await queueSteps(session, job, ['load', 'depart']);
  await device.reportPosition(company.origin, 5 * MS_PER_MINUTE);
  expect(getWaitEvents(session, job)).toMatchObject([{ source: 'manual', minutes: 10 }]);
});

test('ends a GPS wait at Depart when the fixes have stopped', async () => {
  const { device, session, company, job } = await startTrackedJob();
  await device.enterGeofence(company.origin);
  device.advanceClock(20 * MS_PER_MINUTE);
  await queueSteps(session, job, ['arrive_pickup', 'load', 'depart']);
  expect(getWaitEvents(session, job)).toMatchObject([{ source: 'gps', minutes: 20 }]);
});

test('counts no minute twice when the next job starts at the same location', async () => {
  const { device, session, company, allocator, job } = await startTrackedJob({
    lastStepKind: 'depart',
  });
  const nextJob = await createJob(allocator, company, {
    originId: company.destination.id,
    destinationId: company.origin.id,
  });
  await waitUntil(() => getRecords(session).jobs[nextJob.id]);
  await device.enterGeofence(company.destination);
  await device.reportPosition(company.destination, 10 * MS_PER_MINUTE);
  await queueSteps(session, job, ['arrive_drop', 'complete']);
  await device.reportPosition(company.destination, 3 * MS_PER_MINUTE);
  expect(getWaitEvents(session, nextJob)).toEqual([]);

  await queueSteps(session, nextJob, ['start', 'arrive_pickup']);
  await device.reportPosition(company.destination, 7 * MS_PER_MINUTE);
  await queueSteps(session, nextJob, ['load', 'depart']);
  await device.exitGeofence();
  expect(getWaitEvents(session, job)).toMatchObject([{ minutes: 10 }]);
  expect(getWaitEvents(session, nextJob)).toMatchObject([{ minutes: 7 }]);
});

test('closes the open wait at End shift while offline', async () => {
  const { device, session, company, shift, job } = await startTrackedJob();
  device.setOffline(true);
  await device.enterGeofence(company.origin);
  device.advanceClock(15 * MS_PER_MINUTE);
  const endAt = device.services.clock.now().toISOString();
  await session.outbox.enqueue('shiftEnd', { id: randomUUID(), shiftId: shift.id, endAt });
  expect(getWaitEvents(session, job)).toMatchObject([{ minutes: 15 }]);
});

test('closes a wait that reaches the server after an allocator closed the shift', async () => {
  const { device, company, allocator, shift, job } = await startTrackedJob();
  device.setOffline(true);
  await device.enterGeofence(company.origin);
  await device.reportPosition(company.origin, 2 * MS_PER_MINUTE);
  const endAt = device.services.clock.now().toISOString();
  await allocator.put(`/shifts/${shift.id}/end`, { mutationId: randomUUID(), endAt });

  device.setOffline(false);
  const leftAt = await waitUntil(async () => (await getJob(allocator, job)).waitEvents[0]?.leftAt);
  expect(leftAt).toBe(endAt);
});
