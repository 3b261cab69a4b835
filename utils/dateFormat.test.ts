import { formatDay, formatDuration, formatTimeRange, getLocalDate } from './dateFormat';

const TIME_ZONE = 'Australia/Sydney';

test("uses the company's time zone for the date", () => {
  expect(getLocalDate('2027-01-09T14:00:00Z', TIME_ZONE)).toBe('2027-01-10');
});

test.each([
  ['2027-01-09T22:30:00Z', '2027-01-09T23:15:00Z', '9:30–10:15 am'],
  ['2027-01-10T00:30:00Z', '2027-01-10T01:15:00Z', '11:30 am–12:15 pm'],
])('formats %s to %s as %s', (start, end, expected) => {
  expect(formatTimeRange(start, end, TIME_ZONE)).toBe(expected);
});

test.each([
  ['2027-01-08', 'Yesterday'],
  ['2027-01-04', 'Mon 4 Jan'],
  ['2026-12-31', 'Thu 31 Dec 2026'],
])('formats %s as %s on 9 January 2027', (date, expected) => {
  expect(formatDay(date, '2027-01-09')).toBe(expected);
});

test.each([
  [25, '25 min'],
  [119.6, '2 h'],
  [94, '1 h 34 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
