import { getGeofence, type Coordinates } from '@/server/src/domain/geofence';
import type { Location, User } from '@/services/api/generated/api.schemas';
import type { Session } from '@/services/session/session';
import { showToast } from '@/utils/toast';

interface NavigationApp {
  name: string;
  /** A universal link: it opens the app where that is installed, and its website otherwise. */
  buildUrl: (destination: Coordinates) => string;
}

const NAVIGATION_APPS: Record<User['navPref'], NavigationApp> = {
  google: {
    name: 'Google Maps',
    buildUrl: ({ lat, lng }) =>
      `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=driving&dir_action=navigate`,
  },
  waze: {
    name: 'Waze',
    buildUrl: ({ lat, lng }) => `https://waze.com/ul?ll=${lat}%2C${lng}&navigate=yes`,
  },
};

/** Opens the driver's navigation app, or shows why it cannot. Never rejects. */
export async function navigateToLocation(
  { services, accountStore }: Session,
  location: Location | undefined,
): Promise<void> {
  if (!location) {
    return showToast('info', 'This stop has no location yet', 'Ask your allocator where to go.');
  }
  const destination = getGeofence(location);
  if (!destination) {
    const advice = location.address
      ? `Its address is ${location.address}.`
      : 'Ask your allocator for directions.';
    return showToast('info', "This stop isn't on the map", advice);
  }
  const app = NAVIGATION_APPS[accountStore.getState().user.navPref];
  try {
    await services.links.openUrl(app.buildUrl(destination));
  } catch {
    showToast(
      'danger',
      `Couldn't open ${app.name}`,
      'Install it, or choose the other app in Settings.',
    );
  }
}
