import { stringify } from 'csv-stringify/sync';

/** A Date is written as local time. A `date` object holds a yyyy-MM-dd calendar date. */
type CsvValue = string | number | boolean | Date | { date: string } | null;

/** Maps each header to the function that reads its value. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;
export type CsvStream = ReadableStream<Buffer>;

export const CSV_HEADERS = { 'Content-Type': 'text/csv; charset=utf-8' };

const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;
/** Excel displays these digits unchanged. It switches to scientific notation at 12. */
const PLAIN_INTEGER = /^[1-9]\d{0,10}$/;
/** Text that Excel converts to a number, date, time or Boolean. No pattern matches a quote. */
const COERCED_TEXT_PATTERNS = [
  /^[\d .,:/%$()-]{1,40}(e[+-]?\d{1,20}|[ap]m?)?$/i,
  /^(?=.*\d)\d{0,4}[ /-]?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}[ /-]?\d{0,4}$/i,
  /^(true|false)$/i,
];

/** Keeps `text` as text in a spreadsheet: `=1+1` is not evaluated, and `00123` keeps its zeros. */
function protectText(text: string): string {
  if (FORMULA_START.test(text)) return `'${text}`;
  const isCoerced = COERCED_TEXT_PATTERNS.some((pattern) => pattern.test(text));
  return isCoerced && !PLAIN_INTEGER.test(text) ? `="${text}"` : text;
}

function formatValue(value: CsvValue, timeFormat: Intl.DateTimeFormat): string | number | null {
  if (value === null || typeof value === 'number') return value;
  if (typeof value === 'string') return protectText(value);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if ('date' in value) return value.date;
  return timeFormat.format(value);
}

function encodeRecords(records: unknown[][], bom: boolean): Buffer {
  return Buffer.from(
    stringify(records, { bom, record_delimiter: 'windows', quoted_match: /[\r\n;\t]/ }),
  );
}

export function formatJobCell({ jobNumber }: { jobNumber: number | null }): string | null {
  return jobNumber === null ? null : `J-${jobNumber}`;
}

/** The stream reads the next batch only after the client has taken the previous one. */
export function createCsvStream<Row>(
  batches: AsyncIterable<Row[]>,
  columns: CsvColumns<Row>,
  timeZone: string,
): CsvStream {
  const valueReaders = Object.values(columns);
  // The sv-SE pattern is yyyy-MM-dd HH:mm. Luxon takes several times as long for each value.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  async function* generateChunks(): AsyncGenerator<Buffer, void> {
    yield encodeRecords([[...Object.keys(columns), 'Time zone']], true);
    for await (const rows of batches) {
      const records = rows.map((row) => [
        ...valueReaders.map((readValue) => formatValue(readValue(row), timeFormat)),
        timeZone,
      ]);
      yield encodeRecords(records, false);
    }
  }

  const chunks = generateChunks();
  return new ReadableStream({
    async pull(controller) {
      const chunk = await chunks.next();
      if (chunk.done) controller.close();
      else controller.enqueue(chunk.value);
    },
  });
}
