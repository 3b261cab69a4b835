import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { isValidReportRange, MAX_REPORT_DAYS } from '@/server/src/domain/reports';
import { addDays } from '@/utils/dateFormat';
import type { DateRange } from '@/utils/dateRange';
import { showToast } from '@/utils/toast';
import { useToday } from '../useClock';

/** Starts with the route's `from` and `to`, or the last 7 days. */
export function useReportRange(): [DateRange, (range: DateRange) => void] {
  const today = useToday();
  const { from = addDays(today, -6), to = today } = useLocalSearchParams<Partial<DateRange>>();
  const [range, setRange] = useState({ from, to });

  /** A range over MAX_REPORT_DAYS keeps the end that the user has just set, and moves the other. */
  function changeRange(next: DateRange): void {
    if (isValidReportRange(next)) return setRange(next);
    showToast('info', 'A report covers up to one year');
    setRange(
      next.from === range.from
        ? { from: addDays(next.to, 1 - MAX_REPORT_DAYS), to: next.to }
        : { from: next.from, to: addDays(next.from, MAX_REPORT_DAYS - 1) },
    );
  }

  return [range, changeRange];
}
