import type { UserSettings } from '@/services/api/generated/api.schemas';
import { generateId } from '@/utils/ids';
import { showSaveFailure } from '@/utils/toast';
import { useSession } from './useSession';

/**
 * Returns a handler that changes the signed-in user's settings. It has no double-tap guard,
 * because a switch may be turned off and straight back on.
 */
export function useUpdateSettings(): (settings: UserSettings) => void {
  const { outbox } = useSession();
  return (settings) => {
    outbox.enqueue('userSettings', { id: generateId(), settings }).catch(showSaveFailure);
  };
}
