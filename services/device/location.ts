import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { lightColors } from '@/constants/theme';
import type { Coordinates, Geofence, LocationFix } from '@/server/src/domain/geofence';

/** Only `granted` allows tracking: precise location, at all times, with location services on. */
export type LocationAccess =
  'granted' | 'undetermined' | 'denied' | 'foreground_only' | 'approximate' | 'services_disabled';

export type CurrentPositionResult =
  ({ status: 'located' } & Coordinates) | { status: 'denied' | 'unavailable' };

/** A system geofence event passes no fixes. The system may suspend the app once this settles. */
export type LocationTask = (fixes: LocationFix[]) => Promise<void>;

export interface LocationProvider {
  /** Must be called while the entry module loads: the system unregisters an undefined task. */
  defineTask: (task: LocationTask) => void;
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's prompts for foreground and then background permission. */
  requestAccess: () => Promise<void>;
  /** Rejects in Expo Go, and on Android unless the app is visible. Outlives the process. */
  startUpdates: () => Promise<void>;
  /** Also removes the system geofences. */
  stopUpdates: () => Promise<void>;
  /** Replaces the system geofences, which only relaunch an app that the system has ended. */
  setGeofences: (geofences: Geofence[]) => Promise<void>;
  /** Asks for foreground permission and reads one position, with a timeout. Never rejects. */
  requestCurrentPosition: () => Promise<CurrentPositionResult>;
}

const UPDATES_TASK_NAME = 'location-updates';
const GEOFENCING_TASK_NAME = 'location-geofencing';
const FIX_INTERVAL_MS = 10_000;
const CURRENT_POSITION_TIMEOUT_MS = 10_000;
/** iOS monitors at most 20 regions, and neither system detects a small one reliably. */
const MAX_SYSTEM_GEOFENCES = 20;
const MIN_SYSTEM_GEOFENCE_RADIUS_M = 200;

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // A parked truck must keep reporting. By default iOS pauses, and Android filters by distance.
  pausesUpdatesAutomatically: false,
  distanceInterval: 0,
  // timeInterval is Android-only. iOS produces a fix a second, and batches them in the background.
  timeInterval: FIX_INTERVAL_MS,
  deferredUpdatesInterval: FIX_INTERVAL_MS,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'On shift',
    notificationBody: 'Your location is shared with your allocators until you end your shift.',
    notificationColor: lightColors.primary,
  },
};

function convertToFixes(locations: Location.LocationObject[]): LocationFix[] {
  return (
    locations
      // iOS marks invalid coordinates with a negative accuracy.
      .filter(({ coords }) => (coords.accuracy ?? 0) >= 0)
      .map(({ coords, timestamp }) => ({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        timestamp: new Date(timestamp).toISOString(),
      }))
  );
}

/** expo-location's stop functions reject for an unknown task, and after a permission is revoked. */
async function unregisterTask(taskName: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(taskName)) {
    await TaskManager.unregisterTaskAsync(taskName);
  }
}

/** getCurrentPositionAsync has no timeout of its own, and may never settle indoors. */
function readCurrentLocation(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix within ${CURRENT_POSITION_TIMEOUT_MS} ms`)),
      CURRENT_POSITION_TIMEOUT_MS,
    );
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const expoLocation: LocationProvider = {
  defineTask(task) {
    // `data` has no locations when the system reports an error, such as a lost signal.
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
      UPDATES_TASK_NAME,
      ({ data }) => task(convertToFixes(data?.locations ?? [])),
    );
    // System geofences have no dwell time and fire on registration, so their content is ignored.
    TaskManager.defineTask(GEOFENCING_TASK_NAME, () => task([]));
  },

  async getAccess() {
    if (!(await Location.hasServicesEnabledAsync())) return 'services_disabled';
    const foreground = await Location.getForegroundPermissionsAsync();
    if (foreground.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
    if (!foreground.granted) return 'denied';
    const background = await Location.getBackgroundPermissionsAsync();
    if (background.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
    if (!background.granted) return 'foreground_only';
    const isApproximate =
      foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse';
    return isApproximate ? 'approximate' : 'granted';
  },

  async requestAccess() {
    const foreground = await Location.requestForegroundPermissionsAsync();
    if (foreground.granted) await Location.requestBackgroundPermissionsAsync();
  },

  startUpdates: () => Location.startLocationUpdatesAsync(UPDATES_TASK_NAME, UPDATE_OPTIONS),

  async stopUpdates() {
    await unregisterTask(UPDATES_TASK_NAME);
    await unregisterTask(GEOFENCING_TASK_NAME);
  },

  setGeofences(geofences) {
    if (geofences.length === 0) return unregisterTask(GEOFENCING_TASK_NAME);
    const regions = geofences.slice(0, MAX_SYSTEM_GEOFENCES).map(({ lat, lng, radiusM }) => ({
      identifier: `${lat},${lng}`,
      latitude: lat,
      longitude: lng,
      radius: Math.max(radiusM, MIN_SYSTEM_GEOFENCE_RADIUS_M),
    }));
    return Location.startGeofencingAsync(GEOFENCING_TASK_NAME, regions);
  },

  async requestCurrentPosition() {
    try {
      const permission = await Location.requestForegroundPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
      const { coords } = await readCurrentLocation();
      return { status: 'located', lat: coords.latitude, lng: coords.longitude };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
