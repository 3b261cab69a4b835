/** A test device with the real location adapter, over the mocked native modules. */

import { MS_PER_MINUTE } from '@/server/src/domain/time';
import { expoLocation } from '@/services/device/location';
import { deliverLocations, locationSystem, resetLocationSystem } from './fakes/locationSystem';
import { setUpJob } from './testCompany';
import { createTestDevice } from './testDevice';
import { getRecords, startSignedInRuntime } from './testRuntime';

jest.mock('expo-location', () => jest.requireActual('./fakes/locationSystem').expoLocationMock);
jest.mock(
  'expo-task-manager',
  () => jest.requireActual('./fakes/locationSystem').expoTaskManagerMock,
);

/** Kilometres from both of the test company's locations. */
export const ROAD_POSITION = { lat: -33.78, lng: 151.13 };

export function createTrackedDevice(systemOverrides = {}, serviceOverrides = {}) {
  const device = createTestDevice({ location: expoLocation, ...serviceOverrides });
  const { clock, lifecycle } = device.services;
  resetLocationSystem({ isAppVisible: lifecycle.isForeground, ...systemOverrides });

  /** Advances the clock by `durationMs`, and delivers that period's fixes as one batch. */
  function reportPosition({ lat, lng, accuracy = 8 }, durationMs, intervalMs = 30_000) {
    const startMs = clock.now().getTime();
    device.advanceClock(durationMs);
    return deliverLocations(
      Array.from({ length: durationMs / intervalMs }, (_, index) => ({
        coords: { latitude: lat, longitude: lng, accuracy },
        timestamp: startMs + (index + 1) * intervalMs,
      })),
    );
  }

  return {
    ...device,
    reportPosition,
    /** The last fix completes the 60 s dwell, so the wait starts at the current time. */
    enterGeofence: (location) => reportPosition(location, 1.5 * MS_PER_MINUTE),
    /** The first fix is 30 s from now, and the last completes the 120 s dwell. */
    exitGeofence: () => reportPosition(ROAD_POSITION, 2.5 * MS_PER_MINUTE),
  };
}

/** Signs in a driver who is on shift with one job, on a tracked device, with no view. */
export async function startTrackedJob({
  lastStepKind = 'start',
  plan,
  device = createTrackedDevice(),
} = {}) {
  const setup = await setUpJob({ lastStepKind, plan });
  const started = await startSignedInRuntime(setup.company.driver, device);
  await started.session.tracker.refreshRegistration();
  return { ...setup, ...started };
}

export function getWaitEvents(session, job) {
  return getRecords(session).jobs[job.id].waitEvents;
}

/** Ends the process as the system does: its task registrations remain, and its JavaScript is gone. */
export async function killProcess({ runtime, session, device }) {
  await session.tracker.refreshRegistration();
  const registrations = new Map(locationSystem.registrations);
  runtime.sessions.close();
  await session.tracker.refreshRegistration();
  Object.assign(locationSystem, { registrations, executors: new Map() });
  device.services.lifecycle.setForeground(false);
}
