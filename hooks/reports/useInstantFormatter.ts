import { formatDayAndTime } from '@/utils/dateFormat';
import { useTimeZone } from '../session/useAccount';
import { useToday } from '../useClock';

/** Returns formatDayAndTime, bound to the company's time zone and today's date. */
export function useInstantFormatter(): (instant: string) => string {
  const timeZone = useTimeZone();
  const today = useToday();
  return (instant) => formatDayAndTime(instant, timeZone, today);
}
