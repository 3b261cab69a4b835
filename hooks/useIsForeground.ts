import { useSyncExternalStore } from 'react';
import { useServices } from './useRuntime';

export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
}
