import { z } from 'zod';
import { NUMBER_ERROR_MESSAGES } from '@/constants/errorMessages';
import type { Correction } from '@/server/src/domain/captures';
import { isQuantityAllowedAtStop, type CorrectableValue } from '@/server/src/domain/corrections';
import { MAX_QUANTITY } from '@/server/src/domain/limits';
import { parseTypedNumber } from '@/server/src/domain/numberParsing';
import { isValidDocketNo, normaliseDocketNo } from '@/server/src/domain/proofs';

export interface CorrectionForm {
  targetId: string;
  text: string;
  reason: string;
}

type CorrectionParseResult =
  { correction: Correction; error?: never } | { correction?: never; error: string };

export function getTargetId({ stop, line }: CorrectableValue): string {
  return `${stop}.${line?.loadLineId ?? 'docket'}`;
}

export function parseCorrection(target: CorrectableValue, text: string): CorrectionParseResult {
  const { stop, line } = target;
  if (!line) {
    const docketNo = normaliseDocketNo(text);
    if (docketNo === '') return { error: 'Enter the docket number' };
    if (!isValidDocketNo(docketNo)) return { error: 'Use up to 20 letters and digits' };
    if (docketNo === target.docketNo) return { error: 'That is the number already recorded' };
    return { correction: { stop, loadLineId: null, quantity: null, docketNo } };
  }

  const result = parseTypedNumber(text, line.unit);
  if (result.error) return { error: NUMBER_ERROR_MESSAGES[result.error] };
  const quantity = result.value;
  if (!isQuantityAllowedAtStop(quantity, stop))
    return { error: 'The quantity must be more than 0' };
  if (quantity > MAX_QUANTITY) return { error: 'That quantity is too large' };
  if (quantity === line.quantity) return { error: 'That is the quantity already recorded' };
  return { correction: { stop, loadLineId: line.loadLineId, quantity, docketNo: null } };
}

export function createCorrectionFormSchema(
  getTarget: (targetId: string) => CorrectableValue,
): z.ZodType<Correction & { reason: string }, CorrectionForm> {
  return z.custom<CorrectionForm>().transform((form, context) => {
    const { correction, error } = parseCorrection(getTarget(form.targetId), form.text);
    const reason = form.reason.trim();
    if (error) context.addIssue({ code: 'custom', path: ['text'], message: error });
    if (!reason) context.addIssue({ code: 'custom', path: ['reason'], message: 'Give a reason' });
    return correction ? { ...correction, reason } : z.NEVER;
  });
}
