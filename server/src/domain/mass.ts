import type { ChecklistOutcome, ChecklistType } from './checklists.ts';
import { compareStrings } from './comparators.ts';
import { convertToKg, formatMeasurement, type Measurement } from './quantities.ts';
import type { AxleGroup } from './vehicles.ts';

export const MAX_MASS_KG = 1_000_000;
const AXLE_TOLERANCE_PERCENT = 2;

/** The limits that applied to a vehicle when it was weighed. */
export interface MassLimits {
  scheme: 'gml' | 'cml';
  grossKg: number;
  axleGroups: { name: string; limitKg: number }[];
}

export interface Weights {
  grossKg: number;
  /** In the order of the axle groups. Empty when the weighbridge gives gross only. */
  axleKg: number[];
}

interface Overload {
  /** Null for the gross mass. */
  axleGroupName: string | null;
  excessKg: number;
}

interface RatedVehicle {
  gmlKg: number;
  cmlKg: number;
  cmlEnrolled: boolean;
  axleGroups: AxleGroup[];
}

export function getMassLimits(vehicle: RatedVehicle): MassLimits {
  const scheme = vehicle.cmlEnrolled ? 'cml' : 'gml';
  const field = `${scheme}Kg` as const;
  return {
    scheme,
    grossKg: vehicle[field],
    axleGroups: vehicle.axleGroups.map((group) => ({ name: group.name, limitKg: group[field] })),
  };
}

/** A mass exactly at its limit is not an overload. */
export function findOverloads({ grossKg, axleKg }: Weights, limits: MassLimits): Overload[] {
  return [
    { axleGroupName: null, excessKg: grossKg - limits.grossKg },
    ...limits.axleGroups.map(({ name, limitKg }, index) => ({
      axleGroupName: name,
      excessKg: (axleKg[index] ?? 0) - limitKg,
    })),
  ].filter(({ excessKg }) => excessKg > 0);
}

export function isOverLimit(weights: Weights, limits: MassLimits): boolean {
  return findOverloads(weights, limits).length > 0;
}

export function sumAxleKg({ axleKg }: Weights): number {
  return axleKg.reduce((totalKg, massKg) => totalKg + massKg, 0);
}

/** True when the axle masses differ from gross by more than 2% in total. */
export function hasAxleMismatch(weights: Weights): boolean {
  const differenceKg = Math.abs(sumAxleKg(weights) - weights.grossKg);
  return weights.axleKg.length > 0 && differenceKg * 100 > weights.grossKg * AXLE_TOLERANCE_PERCENT;
}

/** Returns tare plus load, or null when the tare or the mass of any line is unknown. */
export function suggestGrossKg(tareKg: number | null, load: Measurement[]): number | null {
  const massesKg = load.map(convertToKg).filter((massKg) => massKg !== null);
  if (tareKg === null || load.length === 0 || massesKg.length < load.length) return null;
  return Math.round(massesKg.reduce((totalKg, massKg) => totalKg + massKg, tareKg));
}

/** `massRecords` are in the order received. */
export function findLatestMassRecord<MassRecord extends { vehicleId: string }>(
  massRecords: MassRecord[],
  vehicleId: string,
): MassRecord | undefined {
  return massRecords.findLast((record) => record.vehicleId === vehicleId);
}

export interface DepartureContext {
  job: {
    id: string;
    requires: { mass: boolean };
    massRecords: { vehicleId: string; overLimit: boolean }[];
  };
  vehicle: { id: string; cmlEnrolled: boolean };
  hasCmlTemplate: boolean;
  checklistResults: {
    type: ChecklistType;
    jobId: string | null;
    vehicleId: string;
    result: ChecklistOutcome;
    completedAt: string;
  }[];
}

type CmlBlock = 'cml_unchecked' | 'cml_failed';
export type MassBlock = 'unweighed' | 'over_limit' | CmlBlock;

export function findCmlBlock(context: DepartureContext): CmlBlock | null {
  const { job, vehicle, hasCmlTemplate, checklistResults } = context;
  if (!vehicle.cmlEnrolled || !hasCmlTemplate) return null;
  const latestResult = checklistResults
    .filter(({ type, jobId }) => type === 'cml' && jobId === job.id)
    .sort((first, second) => compareStrings(first.completedAt, second.completedAt))
    .findLast(({ vehicleId }) => vehicleId === vehicle.id);
  if (latestResult) return latestResult.result === 'failed' ? 'cml_failed' : null;
  return job.requires.mass ? 'cml_unchecked' : null;
}

/** Returns what stops Depart. The latest record for the current vehicle decides. */
export function findMassBlock(context: DepartureContext): MassBlock | null {
  const record = findLatestMassRecord(context.job.massRecords, context.vehicle.id);
  if (record?.overLimit) return 'over_limit';
  if (!record && context.job.requires.mass) return 'unweighed';
  return findCmlBlock(context);
}

/** Example: "50,140 kg". */
export function formatKg(massKg: number): string {
  return formatMeasurement({ quantity: massKg, unit: 'kg' });
}

/** Example: "Drive group is 420 kg over". */
export function formatOverload({ axleGroupName, excessKg }: Overload): string {
  const subject = axleGroupName ? `${axleGroupName.replace(/ group$/i, '')} group` : 'Gross';
  return `${subject} is ${formatKg(excessKg)} over`;
}
