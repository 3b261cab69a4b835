import { useMemo } from 'react';
import { buildWorkIntervals } from '@/server/src/domain/fatigueIntervals';
import { addDays, getLocalDate } from '@/utils/dateFormat';
import { buildWorkDay, type WorkDay } from '@/utils/workDays';
import { useTimeZone } from '../session/useAccount';
import { useSession } from '../session/useSession';
import { useFatigue } from './useFatigue';

export const HISTORY_DAY_COUNT = 14;

/** Returns the signed-in driver's last `dayCount` days, today first. */
export function useWorkDays(dayCount = HISTORY_DAY_COUNT): WorkDay[] {
  const { events, now } = useFatigue(useSession().userId);
  const timeZone = useTimeZone();
  return useMemo(() => {
    const intervals = buildWorkIntervals(events, now);
    const today = getLocalDate(now, timeZone);
    return Array.from({ length: dayCount }, (_, daysAgo) =>
      buildWorkDay(intervals, addDays(today, -daysAgo), timeZone, now),
    );
  }, [events, now, timeZone, dayCount]);
}
