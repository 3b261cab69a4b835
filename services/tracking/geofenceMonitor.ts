import {
  createGeofenceState,
  updateGeofenceState,
  type GeofenceState,
  type LocationFix,
} from '@/server/src/domain/geofence';
import { closeWaitOnExit } from '@/server/src/domain/waits';
import { speakText } from '@/services/session/voice';
import { generateId } from '@/utils/ids';
import { describeArrivalAction } from '@/utils/waitFormat';
import { listMonitoredStops, type MonitoredStop } from './monitoredStops';
import { closePreviousWaits, queueWaitEvent } from './openWaits';
import type { TrackingSession } from './trackedShift';

/** By wait id for a stop with an open wait, and by location id for the next stop. */
export type GeofenceStates = Record<string, GeofenceState>;

async function announceArrival(
  session: TrackingSession,
  { job, stop, location }: MonitoredStop,
): Promise<void> {
  speakText(session, `Arrived at ${location.name}, waiting time started`);
  await session.services.notifications
    .post({
      id: 'arrival',
      title: `Arrived at ${location.name}`,
      body: `Waiting time started. ${describeArrivalAction(job, stop) ?? ''}`.trim(),
      href: `/driver/jobs/${job.id}`,
    })
    // iOS rejects without notification permission. The wait is saved, and the screens show it.
    .catch(() => undefined);
}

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
    if (wait) {
      const previousState = states[wait.id] ?? createGeofenceState(true, wait.enteredAt);
      const { state, event } = updateGeofenceState(previousState, fix, geofence);
      if (event) {
        const exit = { lastInsideAt: previousState.confirmedAt, exitedAt: event.timestamp };
        await queueWaitEvent(session, job, closeWaitOnExit(job, wait, exit));
      } else if (state) nextStates[wait.id] = state;
    } else {
      const { state, event } = updateGeofenceState(states[location.id] ?? null, fix, geofence);
      if (event) await openWait(session, monitoredStop, event.timestamp);
      else if (state) nextStates[location.id] = state;
    }
  }
  return nextStates;
}
