import type { LocationProvider } from '@/services/device/location';

const CURRENT_POSITION = { lat: -33.8151, lng: 151.0011 };

/** A receiver that has every permission and delivers no fixes, for the browser and for tests. */
export function createFakeLocation(): LocationProvider {
  return {
    defineTask: () => undefined,
    getAccess: async () => 'granted',
    requestAccess: async () => undefined,
    startUpdates: async () => undefined,
    stopUpdates: async () => undefined,
    setGeofences: async () => undefined,
    requestCurrentPosition: async () => ({ status: 'located', ...CURRENT_POSITION }),
  };
}
