import fc from 'fast-check';
import { expect, test } from 'vitest';
import { simulateBlockEndMinute, simulateRestDueMinute } from '../../test/support/fatigueModel.ts';
import { convertMinuteToInstant } from '../../test/support/workEvents.ts';
import { DEFAULT_FATIGUE_LIMITS, evaluateFatigue, findFatigueBreaches } from './fatigue.ts';

const RUN_OPTIONS = { seed: 247, numRuns: 300 };
const limits = DEFAULT_FATIGUE_LIMITS;

/** Quarter hours often land exactly on a limit, which arbitrary minutes rarely do. */
function generateMinutes(maxHours) {
  return fc.oneof(
    { weight: 3, arbitrary: fc.integer({ min: 1, max: maxHours * 4 }).map((count) => count * 15) },
    { weight: 1, arbitrary: fc.integer({ min: 1, max: maxHours * 60 }) },
  );
}

const restArbitrary = fc.oneof(
  fc.constantFrom(1, 14, 15, 419, 420, 1440),
  generateMinutes(1),
  generateMinutes(12),
);

/** Alternating minutes of work and rest, ending in either. */
const durationsArbitrary = fc
  .tuple(
    fc.array(fc.tuple(generateMinutes(8), restArbitrary), {
      minLength: 1,
      maxLength: 45,
      size: 'max',
    }),
    fc.boolean(),
  )
  .map(([pairs, endsInRest]) => pairs.flat().slice(0, endsInRest ? undefined : -1));

function buildInput(durations) {
  let minute = 0;
  const events = durations.map((minuteCount, index) => {
    const workKind = index === 0 ? 'work_start' : 'rest_end';
    const at = convertMinuteToInstant(minute);
    minute += minuteCount;
    return { kind: index % 2 === 0 ? workKind : 'rest_start', at };
  });
  return { events, limits, now: convertMinuteToInstant(minute) };
}

function addMinutes(instant, minuteCount) {
  return new Date(Date.parse(instant) + minuteCount * 60_000).toISOString();
}

function assertProperty(checkHistory) {
  fc.assert(
    fc.property(durationsArbitrary, (durations) => checkHistory(buildInput(durations), durations)),
    RUN_OPTIONS,
  );
}

test('restDueAt agrees with the minute-by-minute model', () => {
  assertProperty((input, durations) => {
    const { restDueAt } = evaluateFatigue(input);
    const expectedMinute = simulateRestDueMinute(limits, durations);
    // The model only looks forward, so it reports an overdue rest as due now.
    expect(restDueAt && restDueAt < input.now ? input.now : restDueAt).toBe(
      expectedMinute && convertMinuteToInstant(expectedMinute),
    );
  });
});

test('blockedUntil agrees with the minute-by-minute model', () => {
  assertProperty((input, durations) => {
    const expectedMinute = simulateBlockEndMinute(limits, durations);
    expect(evaluateFatigue(input).blockedUntil).toBe(
      expectedMinute && convertMinuteToInstant(expectedMinute),
    );
  });
});

test.each(['rest_start', 'work_end'])('a block lifts exactly at blockedUntil after %s', (kind) => {
  assertProperty((input) => {
    const { status, blockedUntil } = evaluateFatigue(input);
    fc.pre(status === 'working' && blockedUntil !== null);
    const events = [...input.events, { kind, at: input.now }];
    const getBlockAt = (now) => evaluateFatigue({ events, limits, now }).blockedUntil;
    expect([getBlockAt(addMinutes(blockedUntil, -1)), getBlockAt(blockedUntil)]).toEqual([
      blockedUntil,
      null,
    ]);
  });
});

test('work becomes a breach only after restDueAt', () => {
  assertProperty((input) => {
    const { status, restDueAt } = evaluateFatigue(input);
    const listCurrentBreaches = (now) =>
      findFatigueBreaches({ ...input, now }).filter(({ endAt }) => endAt === now);
    fc.pre(status === 'working' && listCurrentBreaches(input.now).length === 0);
    expect(listCurrentBreaches(restDueAt)).toEqual([]);
    expect(listCurrentBreaches(addMinutes(restDueAt, 1))[0].startAt).toBe(restDueAt);
  });
});
