import type { FatigueLimit } from './fatigue.ts';
import type { FieldProblem, InputProblem } from './inputProblems.ts';
import { MINUTES_PER_DAY } from './time.ts';

export const MAX_FATIGUE_LIMITS = 12;
/** Half of the fatigue history that a phone keeps, so the rest that starts a period is in it. */
export const MAX_FATIGUE_PERIOD_DAYS = 14;

function findPeriodProblem(
  limit: FatigueLimit,
  earlierLimits: FatigueLimit[],
): InputProblem | null {
  const { periodMinutes, maxWorkMinutes, restMinutes } = limit;
  if (periodMinutes > MAX_FATIGUE_PERIOD_DAYS * MINUTES_PER_DAY) return 'period_too_long';
  if (periodMinutes < maxWorkMinutes + restMinutes) return 'period_too_short';
  const isRepeated = earlierLimits.some((other) => other.periodMinutes === periodMinutes);
  return isRepeated ? 'repeated_value' : null;
}

export function findFatigueLimitProblems(limits: FatigueLimit[]): FieldProblem[] {
  return limits.flatMap((limit, index) => {
    const problem = findPeriodProblem(limit, limits.slice(0, index));
    return problem ? [{ path: [index, 'periodMinutes'], problem }] : [];
  });
}
