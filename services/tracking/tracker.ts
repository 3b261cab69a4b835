import type { LocationFix } from '@/server/src/domain/geofence';
import type { LocationTask } from '@/services/device/location';
import { coalesceCalls } from '@/utils/coalesceCalls';
import { showSaveFailure } from '@/utils/toast';
import { loadFixRecorder, POSITION_INTERVAL_MS } from './fixRecorder';
import { closeOffShiftWaits } from './openWaits';
import { loadPositionBuffer } from './positionBuffer';
import { startTaskRegistration, type TaskRegistration } from './taskRegistration';
import { findTrackedShift, type TrackingSession } from './trackedShift';

export interface Tracker extends TaskRegistration {
  /** Saves waits and positions, then syncs. Uses no timers, which a background launch may freeze. */
  handleFixes: LocationTask;
  /** Returns the latest usable fix from memory, or null if it is more than two minutes old. */
  getRecentFix: () => LocationFix | null;
  /** Asks for foreground location, background location and notifications, in that order. */
  requestPermissions: () => Promise<void>;
}

export async function startTracker(session: TrackingSession): Promise<Tracker> {
  const { location, notifications, clock } = session.services;
  const positionBuffer = await loadPositionBuffer(session);
  const { recordFixes, getRecentFix } = await loadFixRecorder(session, positionBuffer);
  const registration = startTaskRegistration(session);
  let lastSyncMs = 0;

  async function handleFixes(fixes: LocationFix[]): Promise<void> {
    if (!findTrackedShift(session)) return registration.refreshRegistration();
    const hasChanges = await recordFixes(fixes);

    const nowMs = clock.now().getTime();
    if (!hasChanges && nowMs - lastSyncMs < POSITION_INTERVAL_MS) return;
    lastSyncMs = nowMs;
    await session.syncNow();
    await positionBuffer.flush();
  }

  async function requestPermissions(): Promise<void> {
    try {
      await location.requestAccess();
      await notifications.requestPermission();
      await registration.refreshRegistration();
    } catch {
      // Expo Go rejects the request, because its manifest lacks background location.
      registration.statusStore.setState({ status: 'start_failed' });
    }
  }

  const closeWaits = coalesceCalls(() => closeOffShiftWaits(session).catch(showSaveFailure));
  session.recordsStore.subscribe(() => void closeWaits());

  return { ...registration, handleFixes, getRecentFix, requestPermissions };
}
