export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  timestamp: string;
  accuracyM: number | null;
}

export interface Geofence extends Coordinates {
  radiusM: number;
}

export interface GeofenceState {
  /** True from an `entered` event until the `exited` event. */
  isInside: boolean;
  lastFixAt: string;
  /** The latest fix that agreed with `isInside`. */
  confirmedAt: string;
  /** The first of the consecutive fixes that contradict `isInside`. */
  crossedAt: string | null;
}

interface GeofenceUpdate {
  state: GeofenceState | null;
  event: { kind: 'entered' | 'exited'; timestamp: string } | null;
}

const ENTRY_DWELL_MS = 60_000;
const EXIT_DWELL_MS = 120_000;
const EXIT_MARGIN_M = 50;
const MAX_ACCURACY_M = 100;
const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A receiver without a position reports (0, 0). */
function hasZeroCoordinates({ lat, lng }: LocationFix): boolean {
  return lat === 0 && lng === 0;
}

function isInaccurate({ accuracyM }: LocationFix): boolean {
  return accuracyM !== null && accuracyM > MAX_ACCURACY_M;
}

function isOutOfOrder({ timestamp }: LocationFix, lastFixAt: string | undefined): boolean {
  return lastFixAt !== undefined && Date.parse(timestamp) <= Date.parse(lastFixAt);
}

export function isUsableFix(fix: LocationFix, lastFixAt: string | undefined): boolean {
  return !hasZeroCoordinates(fix) && !isInaccurate(fix) && !isOutOfOrder(fix, lastFixAt);
}

export function createGeofenceState(isInside: boolean, timestamp: string): GeofenceState {
  return { isInside, lastFixAt: timestamp, confirmedAt: timestamp, crossedAt: null };
}

/** Returns null for a location without coordinates. */
export function getGeofence(
  location: { lat: number | null; lng: number | null; radiusM: number } | undefined,
): Geofence | null {
  if (!location || location.lat === null || location.lng === null) return null;
  return { lat: location.lat, lng: location.lng, radiusM: location.radiusM };
}

/**
 * Entry takes fixes inside `radiusM` for 60 s, and is dated 60 s after the first of them.
 * Exit takes fixes beyond `radiusM` + 50 m for 120 s, and is dated at the first of them.
 */
export function updateGeofenceState(
  state: GeofenceState | null,
  locationFix: LocationFix,
  geofence: Geofence,
): GeofenceUpdate {
  if (!isUsableFix(locationFix, state?.lastFixAt)) return { state, event: null };

  const { timestamp } = locationFix;
  const previousState = state ?? createGeofenceState(false, timestamp);
  const { isInside } = previousState;
  const distanceM = calculateDistanceM(locationFix, geofence);
  const hasCrossed = isInside
    ? distanceM > geofence.radiusM + EXIT_MARGIN_M
    : distanceM <= geofence.radiusM;
  if (!hasCrossed) return { state: createGeofenceState(isInside, timestamp), event: null };

  const crossedAt = previousState.crossedAt ?? timestamp;
  const crossedAtMs = Date.parse(crossedAt);
  if (Date.parse(timestamp) - crossedAtMs < (isInside ? EXIT_DWELL_MS : ENTRY_DWELL_MS)) {
    return { state: { ...previousState, lastFixAt: timestamp, crossedAt }, event: null };
  }
  return {
    state: createGeofenceState(!isInside, timestamp),
    event: isInside
      ? { kind: 'exited', timestamp: new Date(crossedAtMs).toISOString() }
      : { kind: 'entered', timestamp: new Date(crossedAtMs + ENTRY_DWELL_MS).toISOString() },
  };
}
