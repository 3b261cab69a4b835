import { STOP_QUANTITY_LABELS } from '@/constants/reportLabels';
import type { Correction, JobCaptures } from '@/server/src/domain/captures';
import { findCorrectableValue, type CorrectableValue } from '@/server/src/domain/corrections';
import { formatMeasurement } from '@/server/src/domain/quantities';

export function getCorrectableLabel({ stop, line }: CorrectableValue): string {
  return line ? STOP_QUANTITY_LABELS[stop] : 'Docket';
}

export function formatCorrectableValue(value: CorrectableValue): string {
  return value.line ? formatMeasurement(value.line) : value.docketNo;
}

/** `correction` is one of `job.corrections`. Example: "Delivered Road base: 31.48 t → 31.84 t". */
export function describeCorrection(job: JobCaptures, correction: Correction): string {
  const index = job.corrections.indexOf(correction);
  const [before, after] = [index, index + 1].map((count) =>
    findCorrectableValue({ ...job, corrections: job.corrections.slice(0, count) }, correction),
  );
  if (!before || !after) return '';
  const subject = [getCorrectableLabel(before), before.line?.product].filter(Boolean).join(' ');
  return `${subject}: ${formatCorrectableValue(before)} → ${formatCorrectableValue(after)}`;
}
