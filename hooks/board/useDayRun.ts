import { useMemo } from 'react';
import type { Run } from '@/server/src/domain/runs';
import type { Job, Shift } from '@/services/api/generated/api.schemas';
import { selectDayRun } from '@/services/board/board';
import { findOpenShift } from '@/services/sync/selectors';
import { useRecordList, useRecords } from '../sync/useRecords';
import { useToday } from '../useClock';

/** Returns a driver's run on `date`, with their open shift when that is today. */
export function useDayRun(
  driverId: string | null,
  date: string,
): { run: Run<Job>; shift: Shift | undefined } {
  const jobs = useRecordList('jobs');
  const today = useToday();
  const shift = useRecords((records) =>
    driverId && date === today ? findOpenShift(records, driverId) : undefined,
  );
  const run = useMemo(
    () => selectDayRun(jobs, { date, today }, driverId, shift),
    [jobs, date, today, driverId, shift],
  );
  return { run, shift };
}
