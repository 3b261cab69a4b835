const DAY_ONE_MS = Date.parse('2027-03-01T00:00:00Z');

export function convertMinuteToInstant(minute) {
  return new Date(DAY_ONE_MS + minute * 60_000).toISOString();
}

/** Parses "06:00" as a time on day 1, and "2/06:00" as a time on day 2. */
export function parseDayTime(text) {
  const [, day = 1, hours, minutes] = /^(?:(\d+)\/)?(\d\d):(\d\d)$/.exec(text);
  return convertMinuteToInstant((day - 1) * 1440 + hours * 60 + Number(minutes));
}

/** Builds one open shift from work spans such as "06:00-11:15". A last "11:30-" is still running. */
export function buildWorkEvents(spans) {
  return spans.flatMap((span, index) => {
    const [start, end] = span.split('-');
    const startEvent = { kind: index === 0 ? 'work_start' : 'rest_end', at: parseDayTime(start) };
    return end ? [startEvent, { kind: 'rest_start', at: parseDayTime(end) }] : [startEvent];
  });
}
