import { MS_PER_MINUTE } from '@/server/src/domain/time';
import type { BoardDriver } from '@/services/board/board';
import { useFatigue } from '../fatigue/useFatigue';

/** Returns a badge label when a driver with an open shift cannot take work, and null otherwise. */
export function useDriverWarning({ id, shift, hasUrgentProblem }: BoardDriver): string | null {
  const { blockedUntil } = useFatigue(id, MS_PER_MINUTE);
  if (!shift) return null;
  if (hasUrgentProblem) return 'Problem';
  return blockedUntil ? 'Must rest' : null;
}
