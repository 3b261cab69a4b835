import { useMemo } from 'react';
import { selectRun, type Run } from '@/server/src/domain/runs';
import type { Job } from '@/services/api/generated/api.schemas';
import { findOpenShift } from '@/services/sync/selectors';
import { useRecordList, useRecords } from '../sync/useRecords';
import { useToday } from '../useClock';

export function useDriverRun(driverId: string): Run<Job> {
  const jobs = useRecordList('jobs');
  const today = useToday();
  const openShiftId = useRecords((records) => findOpenShift(records, driverId)?.id ?? null);
  return useMemo(
    () => selectRun(jobs, { driverId, today, openShiftId }),
    [jobs, driverId, today, openShiftId],
  );
}
