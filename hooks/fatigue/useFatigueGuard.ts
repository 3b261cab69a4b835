import { router } from 'expo-router';
import { evaluateOwnFatigue } from '@/services/fatigue/fatigueRecords';
import { useSession } from '../session/useSession';

/**
 * Returns the check that precedes Start job and Depart. While the driver is blocked, or has a rest
 * to end first, the check opens the rest notice and returns false.
 */
export function useFatigueGuard(): () => boolean {
  const session = useSession();
  return () => {
    const { blockedUntil, status } = evaluateOwnFatigue(session);
    if (!blockedUntil && status !== 'resting') return true;
    if (blockedUntil) session.services.haptics.signalError();
    router.push('/driver/fatigue/notice');
    return false;
  };
}
