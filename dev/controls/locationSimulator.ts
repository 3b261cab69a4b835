import type { Coordinates } from '@/server/src/domain/geofence';
import type { AppServices } from '@/services/device/appServices';
import type { LocationAccess, LocationTask } from '@/services/device/location';
import { createStore, type StoreApi } from 'zustand';
import type { DevStore } from './devState';

const FIX_INTERVAL_MS = 5000;
const FIX_ACCURACY_M = 5;

interface LocationSimulation {
  /** While set, it replaces the device's own fixes. */
  truck: (Coordinates & { description: string }) | null;
  /** While set, it replaces the device's own permission. */
  access: LocationAccess | null;
  lastOpenedUrl: string | null;
}

export type LocationSimulationStore = StoreApi<LocationSimulation>;

interface LocationSimulator extends Pick<AppServices, 'location' | 'links'> {
  store: LocationSimulationStore;
}

/** Wraps a real or stand-in location provider, so that the dev panel can move the truck. */
export function createLocationSimulator(
  { location, links }: AppServices,
  devStore: DevStore,
): LocationSimulator {
  const store = createStore<LocationSimulation>(() => ({
    truck: null,
    access: null,
    lastOpenedUrl: null,
  }));
  let locationTask: LocationTask | undefined;
  let fixTimer: ReturnType<typeof setTimeout> | undefined;

  function emitFix(): void {
    clearTimeout(fixTimer);
    const { truck, access } = store.getState();
    if (!truck || access) return;
    const timestamp = new Date(Date.now() + devStore.getState().clockOffsetMs).toISOString();
    void locationTask?.([{ lat: truck.lat, lng: truck.lng, timestamp, accuracyM: FIX_ACCURACY_M }]);
    fixTimer = setTimeout(emitFix, FIX_INTERVAL_MS);
  }
  store.subscribe(emitFix);
  devStore.subscribe((state, previous) => {
    if (state.clockOffsetMs !== previous.clockOffsetMs) emitFix();
  });

  return {
    store,
    location: {
      ...location,
      defineTask(task) {
        locationTask = task;
        location.defineTask((fixes) => task(store.getState().truck ? [] : fixes));
      },
      getAccess: async () => store.getState().access ?? location.getAccess(),
      requestAccess() {
        store.setState({ access: null });
        return location.requestAccess();
      },
      async requestCurrentPosition() {
        const { truck, access } = store.getState();
        if (access === 'denied') return { status: 'denied' };
        if (!truck) return location.requestCurrentPosition();
        return { status: 'located', lat: truck.lat, lng: truck.lng };
      },
    },
    links: {
      openUrl(url) {
        store.setState({ lastOpenedUrl: url });
        return links.openUrl(url);
      },
    },
  };
}
