import { getStopQuantities, type JobCaptures } from './captures.ts';
import type { LoadLine } from './jobs.ts';
import { convertToKg, UNITS, type Measurement, type Unit } from './quantities.ts';
import { MS_PER_DAY } from './time.ts';

export const REPORT_NAMES = ['loads', 'waits', 'work-rest', 'mass', 'checklists'] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

export const MAX_REPORT_DAYS = 366;
/** In place of an id in a report's filter, selects the rows that have no such record. */
export const NO_RECORD_ID = 'none';
export const QUANTITY_BASES = ['delivered', 'loaded', 'planned'] as const;

export type UnitTotals = Partial<Record<Unit, number>>;

interface InvoiceLines {
  basis: (typeof QUANTITY_BASES)[number];
  lines: (Measurement & { loadLineId: string; product: string })[];
}

/** `from` and `to` are inclusive yyyy-MM-dd dates. */
export function countRangeDays({ from, to }: { from: string; to: string }): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY + 1;
}

export function isValidReportRange(range: { from: string; to: string }): boolean {
  const dayCount = countRangeDays(range);
  return dayCount >= 1 && dayCount <= MAX_REPORT_DAYS;
}

/** A load is invoiced as delivered. Without drop quantities it falls back to the pickup, then the plan. */
export function getInvoiceLines(job: JobCaptures & { loadLines: LoadLine[] }): InvoiceLines {
  const drops = getStopQuantities(job, 'drop');
  if (drops.length > 0) return { basis: 'delivered', lines: drops };
  const pickups = getStopQuantities(job, 'pickup');
  if (pickups.length > 0) return { basis: 'loaded', lines: pickups };
  const lines = job.loadLines.map(({ id, product, plannedQty, unit }) => ({
    loadLineId: id,
    product,
    quantity: plannedQty,
    unit,
  }));
  return { basis: 'planned', lines };
}

/** Returns one total for each unit that occurs. Sums integer thousandths, so no float error builds up. */
export function sumByUnit(measurements: Measurement[]): Measurement[] {
  return UNITS.flatMap((unit) => {
    const matches = measurements.filter((measurement) => measurement.unit === unit);
    const thousandths = matches.reduce((sum, { quantity }) => sum + Math.round(quantity * 1000), 0);
    return matches.length > 0 ? { unit, quantity: thousandths / 1000 } : [];
  });
}

export function calculateInvoiceTotals(job: JobCaptures & { loadLines: LoadLine[] }): UnitTotals {
  const totals = sumByUnit(getInvoiceLines(job).lines);
  return Object.fromEntries(totals.map(({ unit, quantity }) => [unit, quantity]));
}

/** Sums the measurements in t and kg, to the nearest kg. Other units have no mass. */
export function sumTonnes(measurements: Measurement[]): number {
  const totalKg = measurements.reduce(
    (sum, measurement) => sum + (convertToKg(measurement) ?? 0),
    0,
  );
  return Math.round(totalKg) / 1000;
}

/** The tonnes of completed jobs, counted as the invoicing report counts them. */
export function sumDeliveredTonnes(jobs: (JobCaptures & { loadLines: LoadLine[] })[]): number {
  return sumTonnes(jobs.flatMap((job) => getInvoiceLines(job).lines));
}
