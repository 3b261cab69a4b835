import { useCurrentUser } from '../session/useAccount';
import { useAreRecordsLoaded, useRecords } from '../sync/useRecords';

/** True for an admin whose Board has no job and no shift to show. */
export function useNeedsFirstRun(): boolean {
  const { isAdmin } = useCurrentUser();
  const isLoaded = useAreRecordsLoaded();
  const hasActivity = useRecords(
    ({ jobs, shifts }) => Object.keys(shifts).length > 0 || Object.keys(jobs).length > 0,
  );
  return isAdmin && isLoaded && !hasActivity;
}
