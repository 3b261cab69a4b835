/**
 * The fatigue rules as a simulation that advances one minute at a time. It shares no code with the
 * domain's interval arithmetic, which the property tests compare against it.
 */

const MIN_REST_MINUTES = 15;

function createLimitTracker({ periodMinutes, maxWorkMinutes, restMinutes, action }) {
  const history = [];
  let periods = [];
  let restStreak = Infinity;
  let trailingWork = 0;
  let owesLongRest = false;

  const hasFullPeriod = () => periods.some(({ work }) => work >= maxWorkMinutes);
  const getOldestTrailingWork = () => history.at(-periodMinutes) ?? 0;

  return {
    advanceMinute(work) {
      if (work && restStreak >= restMinutes) periods.push({ age: 0, work: 0, hasLongRest: false });
      restStreak = work ? 0 : restStreak + 1;
      trailingWork += work - getOldestTrailingWork();
      history.push(work);
      for (const period of periods) {
        period.age += 1;
        period.work += work;
        period.hasLongRest ||= restStreak >= restMinutes;
        if (work && period.work === maxWorkMinutes && period.age < periodMinutes) {
          owesLongRest = true;
        }
      }
      if (restStreak >= restMinutes) owesLongRest = false;
      periods = periods.filter(({ age }) => age < periodMinutes);
    },

    isBlocked: () =>
      action === 'block' && (hasFullPeriod() || owesLongRest || trailingWork > maxWorkMinutes),

    isRestDue() {
      const wouldOverfillTrailing = trailingWork + 1 - getOldestTrailingWork() > maxWorkMinutes;
      if (hasFullPeriod()) return true;
      if (action === 'warn') return periods.length === 0 && wouldOverfillTrailing;
      return (
        wouldOverfillTrailing ||
        periods.some(({ age, hasLongRest }) => !hasLongRest && periodMinutes - age <= restMinutes)
      );
    },
  };
}

function createSimulation(limits, durations, isLastRestUnlimited) {
  const trackers = limits.map(createLimitTracker);
  const simulation = {
    minute: 0,
    isBlocked: () => trackers.some((tracker) => tracker.isBlocked()),
    isRestDue: () => trackers.some((tracker) => tracker.isRestDue()),
    advanceMinutes(minuteCount, isWork) {
      for (let index = 0; index < minuteCount; index++) {
        for (const tracker of trackers) tracker.advanceMinute(Number(isWork));
        simulation.minute += 1;
      }
    },
  };
  for (const [index, minuteCount] of durations.entries()) {
    const isUnlimited = isLastRestUnlimited && index === durations.length - 1;
    const isShortPause = minuteCount < MIN_REST_MINUTES && !isUnlimited;
    simulation.advanceMinutes(minuteCount, index % 2 === 0 || isShortPause);
  }
  return simulation;
}

const getCurrentRestMinutes = (durations) => (durations.length % 2 === 0 ? durations.at(-1) : 0);

/** `durations` alternate between minutes of work and minutes of rest, starting with work. */
export function simulateRestDueMinute(limits, durations) {
  if (getCurrentRestMinutes(durations) >= MIN_REST_MINUTES) return null;
  const simulation = createSimulation(limits, durations, false);
  while (!simulation.isRestDue()) simulation.advanceMinutes(1, true);
  return simulation.minute;
}

export function simulateBlockEndMinute(limits, durations) {
  const blockingLimits = limits.filter(({ action }) => action === 'block');
  if (!createSimulation(blockingLimits, durations, false).isBlocked()) return null;
  const simulation = createSimulation(blockingLimits, durations, true);
  simulation.advanceMinutes(MIN_REST_MINUTES - getCurrentRestMinutes(durations), false);
  while (simulation.isBlocked()) simulation.advanceMinutes(1, false);
  return simulation.minute;
}
