import type { Shift } from '@/services/api/generated/api.schemas';
import { findOpenShift } from '@/services/sync/selectors';
import { useSession } from '../session/useSession';
import { useRecords } from '../sync/useRecords';

export function useActiveShift(): Shift | undefined {
  const { userId } = useSession();
  return useRecords((records) => findOpenShift(records, userId));
}
