import {
  createGeofenceState,
  updateGeofenceState,
  type GeofenceState,
  type LocationFix,
} from '@/server/src/domain/geofence';
import { closeWaitOnExit } from '@/server/src/domain/waits';
import { generateId } from '@/utils/ids';
import { announceArrival, dismissArrivalNotification } from './arrivalAnnouncement';
import { listMonitoredStops, type MonitoredStop } from './monitoredStops';
import { closePreviousWaits, queueWaitEvent } from './openWaits';
import type { TrackingSession } from './trackedShift';

/** By wait id for a stop with an open wait, and by location id for the next stop. */
export type GeofenceStates = Record<string, GeofenceState>;

async function openWait(
  session: TrackingSession,
  monitoredStop: MonitoredStop,
  enteredAt: string,
): Promise<void> {
  const { job, stop, locationId } = monitoredStop;
  await closePreviousWaits(session, enteredAt);
  await queueWaitEvent(session, job, {
    id: generateId(),
    stop,
    locationId,
    source: 'gps',
    enteredAt,
    leftAt: null,
  });
  await announceArrival(session, monitoredStop);
}

/**
 * Applies one fix to every monitored stop, saves the waits that it opens or closes, and returns
 * the new states. The records decide whether a wait is open, so a lost state cannot duplicate one.
 */
export async function evaluateGeofences(
  session: TrackingSession,
  states: GeofenceStates,
  fix: LocationFix,
): Promise<GeofenceStates> {
  const nextStates: GeofenceStates = {};
  for (const monitoredStop of listMonitoredStops(session)) {
    const { job, wait, location, geofence } = monitoredStop;
    const key = wait?.id ?? location.id;
    const previousState = states[key] ?? (wait ? createGeofenceState(true, wait.enteredAt) : null);
    const { state, event } = updateGeofenceState(previousState, fix, geofence);

    if (event?.kind === 'entered') {
      await openWait(session, monitoredStop, event.timestamp);
    } else if (event && wait && previousState) {
      const exit = { lastInsideAt: previousState.confirmedAt, exitedAt: event.timestamp };
      await queueWaitEvent(session, job, closeWaitOnExit(job, wait, exit));
      dismissArrivalNotification(session);
    } else if (state) {
      nextStates[key] = state;
    }
  }
  return nextStates;
}
