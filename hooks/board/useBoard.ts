import { useMemo } from 'react';
import { buildBoard, type Board } from '@/services/board/board';
import { useRecords } from '../sync/useRecords';
import { useToday } from '../useClock';

export function useBoard(date: string): Board {
  const today = useToday();
  const records = useRecords(({ jobs, users, shifts, vehicles, alerts }) => ({
    jobs,
    users,
    shifts,
    vehicles,
    alerts,
  }));
  return useMemo(() => buildBoard(records, { date, today }), [records, date, today]);
}
