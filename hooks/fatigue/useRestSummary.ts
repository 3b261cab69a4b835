import { summariseRest } from '@/utils/fatigueFormat';
import { useFatigue } from './useFatigue';
import { MS_PER_MINUTE } from '@/server/src/domain/time';

/** Examples: "rest in 1 h 34 min", "rest overdue", "resting". Evaluated once a minute. */
export function useRestSummary(driverId: string): string | null {
  const fatigue = useFatigue(driverId, MS_PER_MINUTE);
  return summariseRest(fatigue, fatigue.now)?.text ?? null;
}
