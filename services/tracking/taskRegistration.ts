import { createStore, type StoreApi } from 'zustand';
import type { Geofence } from '@/server/src/domain/geofence';
import type { LocationAccess } from '@/services/device/location';
import { coalesceCalls } from '@/utils/coalesceCalls';
import { listMonitoredStops } from './monitoredStops';
import { findTrackedShift, type TrackingSession } from './trackedShift';

/** `granted` means that tracking runs whenever a shift is open. */
export type TrackingStatus = LocationAccess | 'start_failed';

export interface TaskRegistration {
  /** `status` is null until the system has first answered. */
  statusStore: StoreApi<{ status: TrackingStatus | null }>;
  /** Reads the permissions again, and starts or stops the location task. Never rejects. */
  refreshRegistration: () => Promise<void>;
}

/** Keeps the system's location task registered for as long as a shift is open and access is granted. */
export function startTaskRegistration(session: TrackingSession): TaskRegistration {
  const { services, signal, recordsStore, accountStore } = session;
  const { location, lifecycle } = services;
  const statusStore = createStore<{ status: TrackingStatus | null }>(() => ({ status: null }));
  const listGeofences = (): Geofence[] => listMonitoredStops(session).map((stop) => stop.geofence);
  let registeredInputsJson = '';

  async function updateRegistration(): Promise<TrackingStatus> {
    if (!findTrackedShift(session)) {
      // Without the record cache the shift is unknown, so the task stays until the first sync.
      if (signal.aborted || recordsStore.getState().isLoaded) await location.stopUpdates();
      return location.getAccess();
    }
    const access = await location.getAccess();
    if (access === 'granted') {
      // Android starts a foreground service only while the app is visible. A background launch
      // comes from a registration that still exists.
      if (lifecycle.isForeground()) await location.startUpdates();
      await location.setGeofences(listGeofences());
    } else if (access !== 'services_disabled') {
      // With services disabled the registration stays, so fixes resume when they are enabled.
      await location.stopUpdates();
    }
    return access;
  }

  const refreshRegistration = coalesceCalls(async () => {
    const status = await updateRegistration().catch((): TrackingStatus => 'start_failed');
    statusStore.setState({ status });
  });

  function refreshIfInputsChanged(): void {
    const { isLoaded } = recordsStore.getState();
    const inputsJson = JSON.stringify([isLoaded, findTrackedShift(session)?.id, listGeofences()]);
    if (inputsJson === registeredInputsJson) return;
    registeredInputsJson = inputsJson;
    void refreshRegistration();
  }

  recordsStore.subscribe(refreshIfInputsChanged);
  accountStore.subscribe(refreshIfInputsChanged);
  // The user may be returning from the system's settings.
  const unsubscribeLifecycle = lifecycle.subscribe((isForeground) => {
    if (isForeground) void refreshRegistration();
  });
  signal.addEventListener('abort', () => {
    unsubscribeLifecycle();
    void refreshRegistration();
  });
  refreshIfInputsChanged();
  return { statusStore, refreshRegistration };
}
