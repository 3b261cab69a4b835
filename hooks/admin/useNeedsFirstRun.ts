import { MS_PER_DAY, MS_PER_HOUR } from '@/server/src/domain/time';
import type { Records } from '@/services/sync/records';
import { useCurrentUser } from '../session/useAccount';
import { useAreRecordsLoaded, useRecords } from '../sync/useRecords';
import { useNow } from '../useClock';

/**
 * Finished jobs and shifts leave the phone after a few days. A vehicle and a driver who joined over
 * a day ago therefore also count: their work may be too old to be in `records`.
 */
function isCompanyEstablished({ jobs, shifts, vehicles, users }: Records, now: string): boolean {
  if (Object.keys(jobs).length > 0 || Object.keys(shifts).length > 0) return true;
  const hasEstablishedDriver = Object.values(users).some(
    ({ role, joinedAt }) =>
      role === 'driver' && joinedAt !== null && Date.parse(now) - Date.parse(joinedAt) > MS_PER_DAY,
  );
  return hasEstablishedDriver && Object.keys(vehicles).length > 0;
}

export function useNeedsFirstRun(): boolean {
  const { isAdmin } = useCurrentUser();
  const isLoaded = useAreRecordsLoaded();
  const now = useNow(MS_PER_HOUR);
  const isEstablished = useRecords((records) => isCompanyEstablished(records, now));
  return isAdmin && isLoaded && !isEstablished;
}
