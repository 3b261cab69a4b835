import { z } from 'zod';
import { getStopQuantities } from '@/server/src/domain/captures';
import { findLatestMassRecord, MAX_MASS_KG, suggestGrossKg } from '@/server/src/domain/mass';
import { parseTypedNumber } from '@/server/src/domain/numberParsing';
import type { Job, Vehicle } from '@/services/api/generated/api.schemas';
import { formatNumber } from '@/utils/textFormat';

/** No truck or axle group is this light, so a smaller number was typed in tonnes. */
const MIN_PLAUSIBLE_KG = 200;
const MAX_PLAUSIBLE_LIMIT_RATIO = 1.5;

export interface MassForm {
  grossKg: string;
  axleKg: string[];
  isGrossOnly: boolean;
}

/** Returns null unless `text` is a plausible whole number of kilograms. */
export function parseMassKg(text: string): number | null {
  const result = parseTypedNumber(text, 'kg');
  if (result.error || !Number.isInteger(result.value)) return null;
  return result.value >= MIN_PLAUSIBLE_KG && result.value <= MAX_MASS_KG ? result.value : null;
}

/** True when one more digit would make the mass implausible for `limitKg`. */
export function isMassFullyTyped(text: string, limitKg: number): boolean {
  return (parseMassKg(text) ?? 0) * 10 > limitKg * MAX_PLAUSIBLE_LIMIT_RATIO;
}

const massTextSchema = z.string().transform((text, context) => {
  const massKg = parseMassKg(text);
  if (massKg !== null) return massKg;
  const message = text.trim() === '' ? 'Enter the weight' : 'Use whole kilograms, like 16,500';
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
});

export const massFormSchema = z
  .object({ grossKg: z.string(), axleKg: z.array(z.string()), isGrossOnly: z.boolean() })
  .transform(({ grossKg, axleKg, isGrossOnly }) => ({ grossKg, axleKg: isGrossOnly ? [] : axleKg }))
  .pipe(z.object({ grossKg: massTextSchema, axleKg: z.array(massTextSchema) }));

export function getSuggestedGrossKg(job: Job, vehicle: Vehicle): number | null {
  return suggestGrossKg(vehicle.tareKg, getStopQuantities(job, 'pickup'));
}

function formatMassText(massKg: number | null | undefined): string {
  return massKg ? formatNumber(massKg) : '';
}

interface MassFormSources {
  job: Job;
  vehicle: Vehicle;
  draft: MassForm | undefined;
  /** True when the driver's last weighing at this pickup had no axle masses. */
  wasGrossOnly: boolean;
}

/** Starts from the draft, or else the vehicle's latest record, or else the suggested gross. */
export function buildMassForm({ job, vehicle, draft, wasGrossOnly }: MassFormSources): MassForm {
  const record = findLatestMassRecord(job.massRecords, vehicle.id);
  return {
    grossKg: draft?.grossKg ?? formatMassText(record?.grossKg ?? getSuggestedGrossKg(job, vehicle)),
    axleKg: vehicle.axleGroups.map(
      (_, index) => draft?.axleKg[index] ?? formatMassText(record?.axleKg[index]),
    ),
    isGrossOnly: draft?.isGrossOnly ?? (record ? record.axleKg.length === 0 : wasGrossOnly),
  };
}
