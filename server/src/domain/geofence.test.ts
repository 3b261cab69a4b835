import fc from 'fast-check';
import { expect, test } from 'vitest';
import { updateGeofenceState } from './geofence.ts';

const GEOFENCE = { lat: -33.7, lng: 151.08, radiusM: 200 };
const START_MS = Date.parse('2027-03-01T00:00:00Z');
const METRES_PER_DEGREE = 111_195;

function buildFix([seconds, distanceM, overrides]) {
  return {
    lat: GEOFENCE.lat + distanceM / METRES_PER_DEGREE,
    lng: GEOFENCE.lng,
    timestamp: new Date(START_MS + seconds * 1000).toISOString(),
    accuracyM: null,
    ...overrides,
  };
}

/** Replays [seconds, distanceM, overrides] rows, with the state stored as JSON between them. */
function replayTrace(...rows) {
  const events = [];
  let stateJson = 'null';
  for (const fix of rows.map(buildFix)) {
    const { state, event } = updateGeofenceState(JSON.parse(stateJson), fix, GEOFENCE);
    stateJson = JSON.stringify(state);
    if (event) events.push([event.kind, (Date.parse(event.timestamp) - START_MS) / 1000]);
  }
  return events;
}

function replayAfterEntry(...rows) {
  return replayTrace([0, 0], [60, 0], ...rows).slice(1);
}

test('dates the entry 60 s after the first inside fix', () => {
  expect(replayTrace([0, 500], [30, 199], [70, 10], [125, 0])).toEqual([['entered', 90]]);
});

test('enters after exactly 60 s', () => {
  expect(replayTrace([0, 0], [60, 0])).toEqual([['entered', 60]]);
});

test('does not enter on a 58 s drive-through', () => {
  expect(replayTrace([0, 190], [58, 190], [61, 260], [300, 3000])).toEqual([]);
});

test('restarts the entry dwell after a fix outside the radius', () => {
  expect(replayTrace([0, 0], [30, 201], [60, 0], [120, 0])).toEqual([['entered', 120]]);
});

test('dates the exit at the first of 120 s of outside fixes', () => {
  expect(replayAfterEntry([600, 251], [660, 900], [720, 2000])).toEqual([['exited', 600]]);
});

test('does not exit before 120 s', () => {
  expect(replayAfterEntry([600, 900], [719, 900])).toEqual([]);
});

test('does not exit within 50 m of the radius', () => {
  expect(replayAfterEntry([600, 249], [900, 249])).toEqual([]);
});

test('restarts the exit dwell after a fix within the margin', () => {
  expect(replayAfterEntry([100, 900], [130, 240], [220, 900], [340, 900])).toEqual([
    ['exited', 220],
  ]);
});

test('reports a second visit', () => {
  expect(replayAfterEntry([100, 900], [220, 900], [300, 0], [360, 0])).toEqual([
    ['exited', 100],
    ['entered', 360],
  ]);
});

test.each([
  ['at (0, 0)', [30, 0, { lat: 0, lng: 0 }]],
  ['with accuracy worse than 100 m', [30, 900, { accuracyM: 101 }]],
  ['that is out of order', [-10, 900]],
  ['that repeats a timestamp', [0, 900]],
])('ignores a fix %s', (_description, row) => {
  expect(replayTrace([0, 0], row, [60, 0])).toEqual([['entered', 60]]);
});

test('uses a fix with an accuracy of exactly 100 m', () => {
  expect(replayTrace([0, 0], [60, 0, { accuracyM: 100 }])).toEqual([['entered', 60]]);
});

test('alternates entries and exits in time order for any trace', () => {
  const step = fc.tuple(fc.integer({ min: -60, max: 180 }), fc.constantFrom(0, 190, 230, 260, 900));
  const property = fc.property(fc.array(step, { minLength: 50, maxLength: 200 }), (steps) => {
    let seconds = 0;
    const events = replayTrace(
      ...steps.map(([interval, distanceM]) => [(seconds += interval), distanceM]),
    );
    for (const [index, [kind, eventSeconds]] of events.entries()) {
      expect(kind).toBe(index % 2 === 0 ? 'entered' : 'exited');
      expect(eventSeconds).toBeGreaterThan(events[index - 1]?.[1] ?? -Infinity);
    }
  });
  fc.assert(property, { seed: 1 });
});
