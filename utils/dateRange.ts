import { addDays, formatDay, parseInZone } from './dateFormat';

/** Inclusive yyyy-MM-dd dates in the company's time zone. */
export interface DateRange {
  from: string;
  to: string;
}

export function listDateRangePresets(today: string): (DateRange & { label: string })[] {
  const getMonthStart = (date: string): string => parseInZone(date, 'utc').toFormat('yyyy-MM-01');
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  return [
    { label: 'Today', from: today, to: today },
    { label: 'Yesterday', from: addDays(today, -1), to: addDays(today, -1) },
    { label: 'Last 7 days', from: addDays(today, -6), to: today },
    { label: 'This month', from: getMonthStart(today), to: today },
    { label: 'Last month', from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
  ];
}

/** Returns the preset's label, or else the dates, such as "Mon 4 Jan – Today". */
export function formatDateRange({ from, to }: DateRange, today: string): string {
  const preset = listDateRangePresets(today).find(
    (range) => range.from === from && range.to === to,
  );
  if (preset) return preset.label;
  return from === to
    ? formatDay(from, today)
    : `${formatDay(from, today)} – ${formatDay(to, today)}`;
}
