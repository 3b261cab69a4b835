import type { ReactNode } from 'react';
import { LoadingState } from '@/components/ui/LoadingState';
import { useSession } from '@/hooks/session/useSession';
import { useAreRecordsLoaded } from '@/hooks/sync/useRecords';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

/** Renders `children` once the first sync has arrived, so that "not loaded" never reads as "empty". */
export function FirstSyncState({ children }: { children?: ReactNode }): ReactNode {
  const { syncNow } = useSession();
  const isLoaded = useAreRecordsLoaded();
  const pullError = useSyncStatus('pullError');
  return isLoaded ? children : <LoadingState error={pullError} onRetry={syncNow} />;
}
