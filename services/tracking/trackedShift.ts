import type { Shift } from '@/services/api/generated/api.schemas';
import type { Session } from '@/services/session/session';
import { findOpenShift } from '@/services/sync/selectors';

export type TrackingSession = Pick<
  Session,
  | 'services'
  | 'userId'
  | 'signal'
  | 'api'
  | 'accountStore'
  | 'syncStatusStore'
  | 'recordsStore'
  | 'outbox'
  | 'syncNow'
>;

/** Tracking runs only during an open shift. A suspended licence hides End shift, so it stops too. */
export function findTrackedShift(session: TrackingSession): Shift | undefined {
  const { signal, accountStore, recordsStore, userId } = session;
  if (signal.aborted || accountStore.getState().licenceStatus === 'suspended') return undefined;
  return findOpenShift(recordsStore.getState().records, userId);
}
