import { expect, test } from 'vitest';
import { parseDayTime } from '../../test/support/workEvents.ts';
import { getWorkStatus, selectEffectiveEvents, sortFatigueEvents } from './fatigueEvents.ts';

const buildEvent = (shiftId, kind, time) => ({ shiftId, kind, at: parseDayTime(time) });

test.each(['10:00', '09:50'])('a shift from %s outlasts one that ended at 10:00', (startTime) => {
  const events = [
    buildEvent('second', 'work_start', startTime),
    buildEvent('first', 'work_end', '10:00'),
    buildEvent('first', 'work_start', '06:00'),
  ];
  expect(getWorkStatus(sortFatigueEvents(events))).toBe('working');
});

test('a rest that ends after its shift was closed does not resume work', () => {
  const events = [
    buildEvent('first', 'work_start', '06:00'),
    buildEvent('first', 'rest_start', '09:00'),
    buildEvent('first', 'work_end', '09:10'),
    buildEvent('first', 'rest_end', '09:30'),
  ];
  expect(getWorkStatus(events)).toBe('off_shift');
});

test('an earlier work_end supersedes the original', () => {
  const start = buildEvent('first', 'work_start', '06:00');
  const original = buildEvent('first', 'work_end', '2/06:00');
  const correction = buildEvent('first', 'work_end', '16:00');
  expect(selectEffectiveEvents(sortFatigueEvents([start, original, correction]))).toEqual([
    start,
    correction,
  ]);
});
