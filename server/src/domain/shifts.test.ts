import { expect, test } from 'vitest';
import { buildWorkEvents, parseDayTime } from '../../test/support/workEvents.ts';
import { summariseShift } from './shifts.ts';

function buildDeliveredJob(shiftId, enteredTime, leftTime) {
  return {
    corrections: [],
    steps: [{ kind: 'complete', shiftId, quantities: [{ quantity: 30.5, unit: 't' }] }],
    waitEvents: [
      { enteredAt: parseDayTime(enteredTime), leftAt: leftTime && parseDayTime(leftTime) },
    ],
  };
}

test('summariseShift counts only the given shift, including its open wait', () => {
  const summary = summariseShift({
    shift: { id: 'current', startAt: parseDayTime('06:00'), endAt: null },
    jobs: [
      buildDeliveredJob('earlier', '01:00', '01:30'),
      buildDeliveredJob('current', '07:00', '07:20'),
      buildDeliveredJob('current', '11:55', null),
    ],
    events: buildWorkEvents(['00:30-02:00', '06:00-08:00', '08:10-10:00', '10:30-']),
    now: parseDayTime('12:00'),
  });
  expect(summary).toEqual({
    loadCount: 2,
    deliveredTonnes: 61,
    workMinutes: 330,
    restMinutes: 30,
    waitMinutes: 25,
  });
});
