import { and, eq } from 'drizzle-orm';
import { jobs } from '../../db/schema/index.ts';
import { UNIT_SYMBOLS } from '../../domain/quantities.ts';
import { NO_RECORD_ID, sumByUnit, sumTonnes } from '../../domain/reports.ts';
import { matchIdFilter, matchRange, type ReportContext } from './context.ts';
import { createCsvStream, formatJobCell, type CsvColumns, type CsvStream } from './csv.ts';
import { queryLoadRows } from './loadRows.ts';
import { readBatches, type RowLoader } from './paging.ts';
import type { LoadFilter, LoadGroup, LoadRow, LoadSummary } from './schemas.ts';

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

export function createLoadRowLoader(
  context: ReportContext,
  { customer, projectId }: LoadFilter,
): RowLoader<LoadRow> {
  const condition = and(
    matchRange(context, jobs, jobs.completedAt),
    customer === undefined ? undefined : eq(jobs.customer, customer),
    matchIdFilter(jobs.projectId, projectId),
  );
  return (page) => queryLoadRows(context, condition, page);
}

function addToGroup(groups: Map<string, LoadGroup>, load: LoadRow, id: string, name = id): void {
  const { loadCount, totals } = groups.get(id) ?? { loadCount: 0, totals: [] };
  groups.set(id, {
    id,
    name,
    loadCount: loadCount + 1,
    totals: sumByUnit([...totals, ...load.lines]),
  });
}

function sortByName(groups: Map<string, LoadGroup>): LoadGroup[] {
  return [...groups.values()].sort((first, second) => first.name.localeCompare(second.name));
}

/** Totals the rows that the export writes, so the two cannot disagree. */
export async function summariseLoads(
  context: ReportContext,
  filter: LoadFilter,
): Promise<LoadSummary> {
  const groupsByDate = new Map<string, LoadGroup>();
  const groupsByCustomer = new Map<string, LoadGroup>();
  const groupsByProject = new Map<string, LoadGroup>();
  for await (const loads of readBatches(createLoadRowLoader(context, filter))) {
    for (const load of loads) {
      addToGroup(groupsByDate, load, load.date);
      addToGroup(groupsByCustomer, load, load.customer);
      addToGroup(groupsByProject, load, load.projectId ?? NO_RECORD_ID, load.projectName);
    }
  }
  const days = sortByName(groupsByDate);
  return {
    loadCount: days.reduce((sum, day) => sum + day.loadCount, 0),
    totals: sumByUnit(days.flatMap((day) => day.totals)),
    days: days.map(({ id, totals }) => ({ date: id, tonnes: sumTonnes(totals) })),
    customers: sortByName(groupsByCustomer),
    projects: sortByName(groupsByProject),
  };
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
