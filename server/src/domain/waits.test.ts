import { expect, test } from 'vitest';
import {
  buildStepWaitEvents,
  calculateWaitMinutes,
  closeWait,
  closeWaitOnExit,
  getMonitoredStop,
  mergeWaitEvent,
} from './waits.ts';

function buildInstant(time) {
  return new Date(`2027-03-01T${time}Z`).toISOString();
}

function buildWait(overrides = {}) {
  return {
    id: 'wait',
    stop: 'pickup',
    locationId: 'quarry',
    source: 'gps',
    enteredAt: buildInstant('09:00'),
    leftAt: null,
    ...overrides,
  };
}

function buildStep(kind, isTracking = true) {
  return {
    id: 'step',
    kind,
    stop: 'pickup',
    locationId: 'quarry',
    occurredAt: buildInstant('09:20'),
    isTracking,
  };
}

test.each([
  ['09:30:29', 30],
  ['09:30:30', 31],
])('rounds a wait from 09:00 to %s to %d minutes', (time, expectedMinutes) => {
  expect(calculateWaitMinutes(buildInstant('09:00'), buildInstant(time))).toBe(expectedMinutes);
});

test('never ends a wait before it began', () => {
  expect(closeWait(buildWait(), buildInstant('08:00')).leftAt).toBe(buildInstant('09:00'));
});

test('keeps the first end of a wait', () => {
  const inputs = ['09:10', '09:40'].map((time) => closeWait(buildWait(), buildInstant(time)));
  expect(inputs.reduce(mergeWaitEvent, [])).toMatchObject([{ minutes: 10 }]);
});

test('Arrive starts a manual wait when no fence has started one', () => {
  expect(buildStepWaitEvents([], buildStep('arrive_pickup'))).toMatchObject([
    { source: 'manual', enteredAt: buildInstant('09:20'), leftAt: null },
  ]);
});

test('Arrive adds nothing to an open GPS wait', () => {
  expect(buildStepWaitEvents([buildWait()], buildStep('arrive_pickup'))).toEqual([]);
});

test.each([
  { source: 'manual', isTracking: true, expectedCount: 1 },
  { source: 'gps', isTracking: true, expectedCount: 0 },
  { source: 'gps', isTracking: false, expectedCount: 1 },
])(
  'Depart closes $expectedCount $source waits when isTracking is $isTracking',
  ({ source, isTracking, expectedCount }) => {
    const closedWaits = buildStepWaitEvents(
      [buildWait({ source })],
      buildStep('depart', isTracking),
    );
    expect(closedWaits).toHaveLength(expectedCount);
  },
);

test.each([
  ['the exit when fixes were continuous', [buildStep('depart')], '10:59', '11:00'],
  ['Depart when the fixes stopped before it', [buildStep('depart')], '09:10', '09:20'],
  [
    'the last inside fix when the fixes stopped after Depart',
    [buildStep('depart')],
    '09:25',
    '09:25',
  ],
  ['the exit when there is a gap but no Depart', [], '09:10', '11:00'],
])('ends a GPS wait at %s', (_description, steps, lastInsideTime, expectedTime) => {
  const exit = { lastInsideAt: buildInstant(lastInsideTime), exitedAt: buildInstant('11:00') };
  expect(closeWaitOnExit({ steps }, buildWait(), exit).leftAt).toBe(buildInstant(expectedTime));
});

test.each([
  ['planned', null, 'pickup'],
  ['at_pickup', 'pickup', null],
  ['at_pickup', null, 'pickup'],
  ['loaded', 'pickup', null],
  ['loaded', null, 'drop'],
  ['enroute_drop', 'pickup', 'drop'],
  ['at_drop', 'drop', null],
])('for status %s and an open wait at %s, monitors %s', (status, stop, expectedStop) => {
  const waitEvents = stop ? [buildWait({ stop })] : [];
  expect(getMonitoredStop({ status, waitEvents })).toBe(expectedStop);
});
