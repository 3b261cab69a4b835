import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/shallow';
import { isUsableFix, type LocationFix } from '@/server/src/domain/geofence';
import { isFutureDated } from '@/server/src/domain/positions';
import type { Shift } from '@/services/api/generated/api.schemas';
import { openUserStorage } from '@/services/storage/userStorage';
import { evaluateGeofences, type GeofenceStates } from './geofenceMonitor';
import type { PositionBuffer } from './positionBuffer';
import { findTrackedShift, type TrackingSession } from './trackedShift';

export const POSITION_INTERVAL_MS = 30_000;
const RECENT_FIX_MAX_AGE_MS = 120_000;
const STATE_KEY = 'state';

interface RecorderState {
  latestFix: LocationFix | null;
  geofenceStates: GeofenceStates;
}

const INITIAL_STATE: RecorderState = { latestFix: null, geofenceStates: {} };

interface FixRecorder {
  /** Stores the waits and positions that `fixes` produce. Returns true if anything was stored. */
  recordFixes: (fixes: LocationFix[]) => Promise<boolean>;
  getRecentFix: () => LocationFix | null;
}

/** Fixed intervals keep the rate at one position per 30 s, whatever the rate and jitter of fixes. */
function getIntervalIndex(fix: LocationFix | null): number | null {
  return fix && Math.floor(Date.parse(fix.timestamp) / POSITION_INTERVAL_MS);
}

function listCrossings(states: GeofenceStates): string[] {
  return Object.values(states).flatMap((state) => state.crossedAt ?? []);
}

export async function loadFixRecorder(
  session: TrackingSession,
  positionBuffer: PositionBuffer,
): Promise<FixRecorder> {
  const { services, userId } = session;
  const storage = openUserStorage<RecorderState>(services.storage, userId, 'tracking');
  const mutex = new Mutex();
  let state = (await storage.read(STATE_KEY)) ?? INITIAL_STATE;

  function isDuringShift({ timestamp }: LocationFix, shift: Shift): boolean {
    return timestamp >= shift.startAt && !isFutureDated(timestamp, services.clock.now());
  }

  async function recordFix(fix: LocationFix): Promise<boolean> {
    const shift = findTrackedShift(session);
    if (!shift || !isDuringShift(fix, shift)) return false;
    // A state from an earlier shift, or from before the clock was set back, no longer applies.
    const previous =
      state.latestFix && isDuringShift(state.latestFix, shift) ? state : INITIAL_STATE;
    if (!isUsableFix(fix, previous.latestFix?.timestamp)) return false;

    const geofenceStates = await evaluateGeofences(session, previous.geofenceStates, fix);
    state = { latestFix: fix, geofenceStates };

    const isPositionDue = getIntervalIndex(fix) !== getIntervalIndex(previous.latestFix);
    if (isPositionDue)
      await positionBuffer.append({ lat: fix.lat, lng: fix.lng, at: fix.timestamp });
    return (
      isPositionDue ||
      !shallow(listCrossings(geofenceStates), listCrossings(previous.geofenceStates))
    );
  }

  async function recordFixes(fixes: LocationFix[]): Promise<boolean> {
    let hasChanges = false;
    for (const fix of fixes) if (await recordFix(fix)) hasChanges = true;
    // A visible iOS app gets a fix every second, which is too often to write each one.
    if (hasChanges) await storage.write({ [STATE_KEY]: state });
    return hasChanges;
  }

  return {
    recordFixes: (fixes) => mutex.runExclusive(() => recordFixes(fixes)),
    getRecentFix() {
      const { latestFix } = state;
      if (!latestFix) return null;
      const ageMs = services.clock.now().getTime() - Date.parse(latestFix.timestamp);
      return Math.abs(ageMs) <= RECENT_FIX_MAX_AGE_MS ? latestFix : null;
    },
  };
}
