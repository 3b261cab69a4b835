import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { createCsvStream } from './csv.ts';

const COLUMNS = { Value: (value) => value };

async function writeCsv(batches) {
  const stream = createCsvStream(batches, COLUMNS, 'Australia/Sydney');
  return Buffer.from(await new Response(stream).arrayBuffer()).toString();
}

async function readCell(value) {
  return parse(await writeCsv([[value]]), { bom: true, columns: true })[0].Value;
}

test('starts with one byte order mark and ends every record with CRLF', async () => {
  expect(await writeCsv([['m³'], [-1.5]])).toBe(
    '\uFEFFValue,Time zone\r\nm³,Australia/Sydney\r\n-1.5,Australia/Sydney\r\n',
  );
});

test.each(['=1+1', '+61 Haulage', '-2+3', '@SUM(A1)', '\t=1+1', '＝1+1'])(
  'prefixes the formula %j with an apostrophe',
  async (text) => expect(await readCell(text)).toBe(`'${text}`),
);

test.each(['00123', '12E5', '123456789012345678', '3-4', '1/2', 'MAR1', '12DEC26', 'TRUE', '1P'])(
  'writes %j as a string literal, so that Excel does not convert it',
  async (text) => expect(await readCell(text)).toBe(`="${text}"`),
);

test.each([
  '48213',
  'NQ48213',
  '20 mm aggregate',
  'Marsden',
  'Smith, "Bluey" & Sons',
  'One\nTwo',
  '',
])('leaves %j unchanged', async (text) => expect(await readCell(text)).toBe(text));

test('quotes a line feed, at which Excel would otherwise end the record', async () => {
  expect(await writeCsv([['One\n=1+1']])).toContain('"One\n=1+1"');
});

test.each([
  ['2025-10-04T15:59:00Z', '2025-10-05 01:59'],
  ['2025-10-04T16:00:00Z', '2025-10-05 03:00'],
])('writes the instant %s as local time %s', async (instant, expected) => {
  expect(await readCell(new Date(instant))).toBe(expected);
});

test('reads at most one batch ahead of its consumer', async () => {
  let batchCount = 0;
  async function* generateBatches() {
    while (batchCount < 100) yield [++batchCount];
  }
  const reader = createCsvStream(generateBatches(), COLUMNS, 'UTC').getReader();
  await reader.read();
  await reader.read();
  await new Promise(setImmediate);
  expect(batchCount).toBe(2);
});

test('fails instead of ending early when a batch cannot be read', async () => {
  async function* generateBatches() {
    yield [1];
    throw new Error('Connection lost');
  }
  await expect(writeCsv(generateBatches())).rejects.toThrow('Connection lost');
});
