import { expect, test } from 'vitest';
import { buildWorkEvents, parseDayTime } from '../../test/support/workEvents.ts';
import { findForgottenEntryError } from './fatigueCorrections.ts';

const events = buildWorkEvents(['06:00-10:00', '10:30-']);

test.each([
  ['rest', '08:00', '08:15', null],
  ['rest', '09:30', '10:00', null],
  ['rest', '08:00', '08:14', 'too_short'],
  ['rest', '13:50', '14:10', 'in_future'],
  ['rest', '05:00', '06:30', 'off_shift'],
  ['rest', '09:45', '10:15', 'overlaps_rest'],
  ['rest', '10:15', '11:00', 'overlaps_rest'],
  ['rest_end', '10:20', null, null],
  ['rest_end', '11:00', null, 'not_resting'],
  ['work_end', '10:15', null, null],
  ['work_end', '05:59', null, 'off_shift'],
])('a forgotten %s from %s to %s gives error %s', (kind, time, endTime, expected) => {
  const entry = { kind, at: parseDayTime(time), endAt: endTime && parseDayTime(endTime) };
  expect(findForgottenEntryError(entry, events, parseDayTime('14:00'))).toBe(expected);
});
