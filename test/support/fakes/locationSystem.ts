/** The phone behind expo-location and expo-task-manager, with the limits of their native code. */

import { Platform } from 'react-native';

const IOS_REGION_LIMIT = 20;
const ANDROID_DEFAULT_DISTANCE_INTERVAL_M = 50;

export const locationSystem = {};

export function resetLocationSystem(overrides = {}) {
  Object.assign(locationSystem, {
    permissions: { foreground: 'granted', background: 'granted' },
    promptAnswers: { foreground: 'granted', background: 'granted' },
    shownPrompts: [],
    isPrecise: true,
    areServicesEnabled: true,
    isExpoGo: false,
    isAppVisible: () => true,
    /** Defined by JavaScript, and lost with the process. */
    executors: new Map(),
    /** Kept by the system across launches. */
    registrations: new Map(),
    lastLocation: null,
    ...overrides,
  });
}

export function findRegistration(type) {
  return [...locationSystem.registrations.values()].find(
    (registration) => registration.type === type,
  );
}

export async function executeTask(type, data, error = null) {
  const registration = findRegistration(type);
  if (!registration) return;
  const executor = locationSystem.executors.get(registration.taskName);
  if (executor) await executor({ data, error });
  else locationSystem.registrations.delete(registration.taskName);
}

function isFilteredOut(location, options) {
  const { lastLocation } = locationSystem;
  if (!lastLocation) return false;
  const isParked = location.coords.latitude === lastLocation.coords.latitude;
  if (Platform.OS === 'ios') {
    return (
      isParked && (options.pausesUpdatesAutomatically !== false || options.distanceInterval > 0)
    );
  }
  const { distanceInterval = ANDROID_DEFAULT_DISTANCE_INTERVAL_M, timeInterval = 0 } = options;
  const intervalMs = Math.abs(location.timestamp - lastLocation.timestamp);
  return (isParked && distanceInterval > 0) || intervalMs < timeInterval;
}

/** Runs the location task with the locations that its registered options let through. */
export async function deliverLocations(candidates) {
  const { options = {} } = findRegistration('location') ?? {};
  const locations = [];
  for (const location of candidates) {
    if (isFilteredOut(location, options)) continue;
    locationSystem.lastLocation = location;
    locations.push(location);
  }
  if (locations.length > 0) await executeTask('location', { locations });
}

async function getPermission(scope) {
  const { permissions, isPrecise } = locationSystem;
  const accuracies = isPrecise
    ? { ios: 'full', android: 'fine' }
    : { ios: 'reduced', android: 'coarse' };
  const status = permissions[scope];
  return {
    status,
    granted: status === 'granted',
    [Platform.OS]: { accuracy: accuracies[Platform.OS] },
  };
}

function requestPermission(scope) {
  const { permissions, promptAnswers, shownPrompts } = locationSystem;
  const isInOrder = scope === 'foreground' || permissions.foreground === 'granted';
  if (isInOrder && permissions[scope] === 'undetermined') {
    shownPrompts.push(scope);
    permissions[scope] = promptAnswers[scope];
  }
  return getPermission(scope);
}

function registerTask(taskName, type, options, scope) {
  if (locationSystem.isExpoGo) throw new Error('Background location is unavailable in Expo Go');
  if (locationSystem.permissions[scope] !== 'granted')
    throw new Error(`Missing ${scope} permission`);
  locationSystem.registrations.set(taskName, { taskName, type, options });
}

export const expoLocationMock = {
  Accuracy: { High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: async () => locationSystem.areServicesEnabled,
  getForegroundPermissionsAsync: () => getPermission('foreground'),
  getBackgroundPermissionsAsync: () => getPermission('background'),
  requestForegroundPermissionsAsync: () => requestPermission('foreground'),
  requestBackgroundPermissionsAsync: () => requestPermission('background'),
  getCurrentPositionAsync: jest.fn(() => new Promise(() => undefined)),
  async startLocationUpdatesAsync(taskName, options) {
    if (Platform.OS === 'android' && options.foregroundService && !locationSystem.isAppVisible()) {
      throw new Error('A foreground service cannot be started from the background');
    }
    registerTask(taskName, 'location', options, 'foreground');
  },
  async startGeofencingAsync(taskName, regions) {
    if (regions.length === 0 || (Platform.OS === 'ios' && regions.length > IOS_REGION_LIMIT)) {
      throw new Error(`Cannot monitor ${regions.length} regions`);
    }
    registerTask(taskName, 'geofencing', { regions }, 'background');
    for (const region of regions) void executeTask('geofencing', { eventType: 1, region });
  },
};

export const expoTaskManagerMock = {
  defineTask: (taskName, executor) => locationSystem.executors.set(taskName, executor),
  isTaskRegisteredAsync: async (taskName) => locationSystem.registrations.has(taskName),
  async unregisterTaskAsync(taskName) {
    if (!locationSystem.registrations.delete(taskName))
      throw new Error(`Task ${taskName} not found`);
  },
};
