export const UNITS = ['t', 'kg', 'm3', 'l', 'pallet', 'each'] as const;
export type Unit = (typeof UNITS)[number];

export interface Measurement {
  quantity: number;
  unit: Unit;
}

export interface Variance {
  /** Drop minus pickup, in the pickup's unit. */
  difference: Measurement;
  /** Absolute difference as a percentage of the pickup. */
  percent: number;
  needsReason: boolean;
}

const VARIANCE_TOLERANCE_PERCENT = 2;
const PLAN_TOLERANCE_PERCENT = 50;
const KG_PER_UNIT: Partial<Record<Unit, number>> = { t: 1000, kg: 1 };

export const UNIT_SYMBOLS: Record<Unit, string> = {
  t: 't',
  kg: 'kg',
  m3: 'm³',
  l: 'L',
  pallet: 'pallets',
  each: 'each',
};

const quantityFormat = new Intl.NumberFormat('en-AU', { maximumFractionDigits: 3 });

export function areUnitsConvertible(first: Unit, second: Unit): boolean {
  return first === second || (first in KG_PER_UNIT && second in KG_PER_UNIT);
}

/** Returns null for a unit that is not a mass. */
export function convertToKg({ quantity, unit }: Measurement): number | null {
  return unit in KG_PER_UNIT ? convertToThousandths({ quantity, unit }) / 1000 : null;
}

/** Integer thousandths of the unit (of a kg for masses) keep comparisons free of float error. */
function convertToThousandths({ quantity, unit }: Measurement): number {
  return Math.round(quantity * 1000) * (KG_PER_UNIT[unit] ?? 1);
}

function exceedsTolerance(base: Measurement, actual: Measurement, percent: number): boolean {
  const baseThousandths = convertToThousandths(base);
  return Math.abs(convertToThousandths(actual) - baseThousandths) * 100 > baseThousandths * percent;
}

/** Returns null when the units do not convert or the pickup is 0. */
export function calculateVariance(pickup: Measurement, drop: Measurement): Variance | null {
  const pickupThousandths = convertToThousandths(pickup);
  if (!areUnitsConvertible(pickup.unit, drop.unit) || pickupThousandths === 0) return null;
  const differenceThousandths = convertToThousandths(drop) - pickupThousandths;
  return {
    difference: {
      quantity: differenceThousandths / convertToThousandths({ quantity: 1, unit: pickup.unit }),
      unit: pickup.unit,
    },
    percent: (Math.abs(differenceThousandths) * 100) / pickupThousandths,
    needsReason: exceedsTolerance(pickup, drop, VARIANCE_TOLERANCE_PERCENT),
  };
}

export function isFarFromPlan(planned: Measurement, pickup: Measurement): boolean {
  return (
    areUnitsConvertible(planned.unit, pickup.unit) &&
    exceedsTolerance(planned, pickup, PLAN_TOLERANCE_PERCENT)
  );
}

export function formatMeasurement({ quantity, unit }: Measurement): string {
  const symbol = unit === 'pallet' && quantity === 1 ? 'pallet' : UNIT_SYMBOLS[unit];
  return `${quantityFormat.format(quantity)} ${symbol}`;
}

/** Example: "1.24 t short (3.9%)". */
export function formatVariance({ difference, percent }: Variance): string {
  const amount = formatMeasurement({ ...difference, quantity: Math.abs(difference.quantity) });
  return `${amount} ${difference.quantity < 0 ? 'short' : 'over'} (${percent.toFixed(1)}%)`;
}
