import { and, sql, type SQL } from 'drizzle-orm';
import { jobs } from '../../db/schema/index.ts';
import { UNIT_SYMBOLS } from '../../domain/quantities.ts';
import { matchIdFilter, matchRange, type ReportContext } from './context.ts';
import { createCsvStream, formatJobCell, type CsvColumns, type CsvStream } from './csv.ts';
import { queryLoadRows } from './loadRows.ts';
import { readBatches, type RowLoader } from './paging.ts';
import type { LoadFilter, LoadRow } from './schemas.ts';

interface InvoiceRow {
  load: LoadRow;
  line: LoadRow['lines'][number];
}

const CSV_COLUMNS: CsvColumns<InvoiceRow> = {
  Delivered: ({ load }) => new Date(load.at),
  'Job date': ({ load }) => ({ date: load.serviceDate }),
  Job: ({ load }) => formatJobCell(load),
  Customer: ({ load }) => load.customer,
  Project: ({ load }) => load.projectName,
  Pickup: ({ load }) => load.originName,
  Drop: ({ load }) => load.destinationName,
  Docket: ({ load }) => load.docketNo,
  Product: ({ line }) => line.product,
  Quantity: ({ line }) => line.quantity,
  Unit: ({ line }) => UNIT_SYMBOLS[line.unit],
  'Quantity as': ({ load }) => load.basis,
  'Loaded quantity': ({ line }) => line.loaded?.quantity ?? null,
  'Loaded unit': ({ line }) => line.loaded && UNIT_SYMBOLS[line.loaded.unit],
  Corrected: ({ load }) => load.isCorrected,
  Driver: ({ load }) => load.driverName,
  Rego: ({ load }) => load.rego,
};

/** Customers are typed by hand, so spellings that differ only in letter case are one customer. */
export const customerKey = sql`lower(${jobs.customer})`;

export function matchLoads(
  context: ReportContext,
  { customer, projectId }: LoadFilter,
): SQL | undefined {
  return and(
    matchRange(context, jobs, jobs.completedAt),
    customer === undefined ? undefined : sql`${customerKey} = lower(${customer})`,
    matchIdFilter(jobs.projectId, projectId),
  );
}

export function createLoadRowLoader(
  context: ReportContext,
  filter: LoadFilter,
): RowLoader<LoadRow> {
  return (page) => queryLoadRows(context, matchLoads(context, filter), page);
}

/** Writes one CSV row for each load line. */
export function exportLoads(context: ReportContext, filter: LoadFilter): CsvStream {
  async function* readInvoiceRows(): AsyncGenerator<InvoiceRow[]> {
    for await (const loads of readBatches(createLoadRowLoader(context, filter))) {
      yield loads.flatMap((load) => load.lines.map((line) => ({ load, line })));
    }
  }
  return createCsvStream(readInvoiceRows(), CSV_COLUMNS, context.caller.timeZone);
}
