import { MS_PER_MINUTE } from '@/server/src/domain/time';
import { summariseRest } from '@/utils/fatigueFormat';
import { useFatigue } from './useFatigue';

/** Examples: "rest in 1 h 34 min", "rest overdue", "resting". Evaluated once a minute. */
export function useRestSummary(driverId: string): string | null {
  const fatigue = useFatigue(driverId, MS_PER_MINUTE);
  return summariseRest(fatigue, fatigue.now)?.text ?? null;
}
