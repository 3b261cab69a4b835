import { getGeofence, type Geofence } from '@/server/src/domain/geofence';
import type { JobStop } from '@/server/src/domain/jobs';
import { getStopLocationId } from '@/server/src/domain/jobSteps';
import { selectRun } from '@/server/src/domain/runs';
import { getMonitoredStop, type WaitEventInput } from '@/server/src/domain/waits';
import type { Job, Location } from '@/services/api/generated/api.schemas';
import { getLocalDate } from '@/utils/dateFormat';
import { listOpenWaits, type OpenWait } from './openWaits';
import { findTrackedShift, type TrackingSession } from './trackedShift';

interface StopReference {
  job: Job;
  stop: JobStop;
  locationId: string | null;
  /** The GPS wait that an exit closes. Without one, an entry opens a wait. */
  wait?: WaitEventInput;
}

export interface MonitoredStop extends StopReference {
  location: Location;
  geofence: Geofence;
}

function findCurrentJob({
  services,
  userId,
  accountStore,
  recordsStore,
}: TrackingSession): Job | null {
  const { timeZone } = accountStore.getState().company;
  return selectRun(Object.values(recordsStore.getState().records.jobs), {
    driverId: userId,
    today: getLocalDate(services.clock.now().toISOString(), timeZone),
    openShiftId: null,
  }).currentJob;
}

function findNextStop(session: TrackingSession, openWaits: OpenWait[]): StopReference | null {
  const job = findCurrentJob(session);
  const stop = job && getMonitoredStop(job);
  if (!job || !stop) return null;
  const locationId = getStopLocationId(job, stop);
  // On a turnaround, the previous job's wait already covers this visit.
  const isWaitingThere = openWaits.some(({ wait }) => wait.locationId === locationId);
  return isWaitingThere ? null : { job, stop, locationId };
}

/** Returns the stops of the open GPS waits and then the next stop, where they have coordinates. */
export function listMonitoredStops(session: TrackingSession): MonitoredStop[] {
  if (!findTrackedShift(session)) return [];
  const { records } = session.recordsStore.getState();
  const openWaits = listOpenWaits(records, session.userId);
  const waitingStops: StopReference[] = openWaits
    .filter(({ wait }) => wait.source === 'gps')
    .map(({ job, wait }) => ({ job, wait, stop: wait.stop, locationId: wait.locationId }));

  return waitingStops.concat(findNextStop(session, openWaits) ?? []).flatMap((reference) => {
    const location = reference.locationId ? records.locations[reference.locationId] : undefined;
    const geofence = getGeofence(location);
    return location && geofence ? { ...reference, location, geofence } : [];
  });
}
