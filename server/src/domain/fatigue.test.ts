import { describe, expect, test } from 'vitest';
import { buildWorkEvents, parseDayTime } from '../../test/support/workEvents.ts';
import { DEFAULT_FATIGUE_LIMITS, evaluateFatigue, findFatigueBreaches } from './fatigue.ts';

const FULL_DAY = ['06:00-11:15', '11:30-13:45', '15:15-19:45'];

function buildInput(spans, now, limits = DEFAULT_FATIGUE_LIMITS) {
  return { events: buildWorkEvents(spans), limits, now: parseDayTime(now) };
}

const evaluateSpans = (...args) => evaluateFatigue(buildInput(...args));

describe('restDueAt', () => {
  test.each([
    ['after 5 h 15 min of work', ['06:00-'], '07:00', '11:15'],
    ['unchanged by a 14 min pause', ['06:00-09:00', '09:14-'], '10:00', '11:15'],
    ['unchanged 14 min into a rest', ['06:00-09:00'], '09:14', '11:15'],
    ['at the 8 h limit after a rest at 11:15', ['06:00-11:15', '11:30-'], '11:30', '13:45'],
    ['at the 8 h limit after an early rest', ['06:00-09:00', '09:15-'], '10:00', '13:45'],
    ['at the 11 h limit', ['06:00-11:15', '11:30-13:45', '14:00-'], '14:00', '16:30'],
    [
      'when a 7 h rest would no longer fit',
      ['06:00-08:00', '14:00-16:00', '22:00-'],
      '22:00',
      '23:00',
    ],
    [
      'when work would overfill the trailing 24 h',
      ['06:00-07:00', '13:00-23:00', '2/06:00-'],
      '2/06:00',
      '2/08:00',
    ],
    ['unchanged once it is overdue', ['06:00-'], '14:00', '11:15'],
  ])('is %s', (_title, spans, now, expected) => {
    expect(evaluateSpans(spans, now).restDueAt).toBe(parseDayTime(expected));
  });

  test('is at the 7 day limit after 72 h of work', () => {
    const sixDays = [1, 2, 3, 4, 5, 6].flatMap((day) => [
      `${day}/06:00-${day}/11:00`,
      `${day}/12:00-${day}/18:30`,
    ]);
    expect(evaluateSpans([...sixDays, '7/06:00-'], '7/06:00').restDueAt).toBe(
      parseDayTime('7/09:00'),
    );
  });

  test('is null once a rest has lasted 15 min', () => {
    expect(evaluateSpans(['06:00-09:00'], '09:15').restDueAt).toBeNull();
  });

  test("follows the company's limits", () => {
    const limits = [{ periodMinutes: 240, maxWorkMinutes: 210, restMinutes: 30, action: 'warn' }];
    expect(evaluateSpans(['06:00-'], '07:00', limits)).toMatchObject({
      restDueAt: parseDayTime('09:30'),
      restMinutes: 30,
    });
  });
});

describe('blockedUntil', () => {
  test('is null with 11 h 45 min in the first 24 h period', () => {
    const result = evaluateSpans(['06:30-11:00', '11:45-17:00', '2/04:30-'], '2/06:30');
    expect(result.blockedUntil).toBeNull();
  });

  test.each([
    ['the end of the period, not of the 7 h rest', FULL_DAY, '19:45', '2/06:00'],
    ['unchanged once the 7 h rest is complete', FULL_DAY, '2/02:45', '2/06:00'],
    [
      'the end of a 7 h rest that outlasts the period',
      ['06:00-12:00', '18:00-2/00:00'],
      '2/00:00',
      '2/07:00',
    ],
    ['later after an interrupted 7 h rest', [...FULL_DAY, '2/01:00-2/01:30'], '2/07:00', '2/08:30'],
    [
      'when the trailing 24 h is back at 12 h',
      ['06:00-07:00', '13:00-23:00', '2/06:00-'],
      '2/08:30',
      '2/13:30',
    ],
    ['when a pause that crossed the limit becomes a rest', ['06:00-17:55'], '18:05', '18:10'],
  ])('is %s', (_title, spans, now, expected) => {
    expect(evaluateSpans(spans, now).blockedUntil).toBe(parseDayTime(expected));
  });

  test.each([
    ['a minute before the limit', ['06:00-'], '17:59'],
    ['at the instant the block lifts', FULL_DAY, '2/06:00'],
    ['while the trailing 24 h holds exactly 12 h', [...FULL_DAY, '2/06:00-'], '2/09:00'],
    ['without events', [], '06:00'],
  ])('is null %s', (_title, spans, now) => {
    expect(evaluateSpans(spans, now).blockedUntil).toBeNull();
  });
});

describe('totals', () => {
  test('keep counting the first 24 h period after a later rest starts another', () => {
    const { totals } = evaluateSpans(['06:30-11:00', '11:45-17:00', '2/04:30-'], '2/06:29');
    expect(totals.map(({ workMinutes }) => workMinutes)).toEqual([119, 119, 119, 704, 704, 704]);
  });

  test('use the trailing window where no period is open', () => {
    expect(evaluateSpans(['06:00-'], '12:30').totals[0].workMinutes).toBe(330);
  });
});

describe('currentRest', () => {
  test.each([
    ['15 min when no limit is near', ['06:00-09:00'], '09:05', '09:15'],
    ['30 min at the 11 h limit', ['06:00-11:15', '11:30-13:45', '14:00-16:30'], '16:35', '17:00'],
    ['until a block lifts', FULL_DAY, '20:00', '2/06:00'],
  ])('lasts %s', (_title, spans, now, expected) => {
    expect(evaluateSpans(spans, now).currentRest.completeAt).toBe(parseDayTime(expected));
  });
});

describe('findFatigueBreaches', () => {
  test('finds none in a day that stops exactly at each limit', () => {
    expect(findFatigueBreaches(buildInput(FULL_DAY, '2/06:00'))).toEqual([]);
  });

  test('spans from the missed deadline to the start of the rest', () => {
    expect(findFatigueBreaches(buildInput(['06:00-11:45'], '13:00'))).toEqual([
      {
        limit: DEFAULT_FATIGUE_LIMITS[0],
        cause: 'max_work',
        startAt: parseDayTime('11:15'),
        endAt: parseDayTime('11:45'),
      },
    ]);
  });
});
