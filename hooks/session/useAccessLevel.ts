import { useCallback, useSyncExternalStore } from 'react';
import type { Account } from '@/store/accountStore';
import { useSessionState } from './useSession';

export type AccessLevel = 'signedOut' | 'suspended' | 'driver' | 'allocator' | 'admin';

function getAccessLevel(account: Account | undefined): AccessLevel {
  if (!account) return 'signedOut';
  if (account.licenceStatus === 'suspended') return 'suspended';
  return account.user.isAdmin ? 'admin' : account.user.role;
}

export function useAccessLevel(): AccessLevel {
  const accountStore = useSessionState().session?.accountStore;
  const subscribe = useCallback(
    (listener: () => void) => accountStore?.subscribe(listener) ?? ((): void => undefined),
    [accountStore],
  );
  return useSyncExternalStore(subscribe, () => getAccessLevel(accountStore?.getState()));
}
