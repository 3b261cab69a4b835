import {
  canDriverCorrect,
  listCorrectableValues,
  type CorrectableValue,
} from '@/server/src/domain/corrections';
import type { Job } from '@/services/api/generated/api.schemas';
import { useCurrentUser } from '../session/useAccount';
import { useActiveShift } from '../shifts/useActiveShift';

/** Returns the captured values of `job` that the signed-in user may correct now. */
export function useCorrectableValues(job: Job | undefined): CorrectableValue[] {
  const { role } = useCurrentUser();
  const shift = useActiveShift();
  if (!job) return [];
  return listCorrectableValues(job).filter(
    ({ stop }) => role === 'allocator' || (shift && canDriverCorrect(job.steps, stop, shift)),
  );
}
