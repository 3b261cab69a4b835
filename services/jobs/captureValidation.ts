import { z } from 'zod';
import { NUMBER_ERROR_MESSAGES } from '@/constants/errorMessages';
import type { JobStop } from '@/server/src/domain/jobs';
import { MAX_QUANTITY } from '@/server/src/domain/limits';
import { parseTypedNumber } from '@/server/src/domain/numberParsing';
import { findInvalidProofFields, type ProofField } from '@/server/src/domain/proofs';
import {
  calculateLineVariance,
  type CaptureForm,
  type LineValues,
  type ProofValues,
} from './captureForm';

interface FieldError {
  field: string;
  message: string;
}

const EMPTY_QUANTITY_MESSAGES = {
  pickup: 'Enter the quantity you loaded',
  drop: 'Enter the quantity you delivered',
};

function describeQuantityError({ quantity, unit }: LineValues, stop: JobStop): string | null {
  const result = parseTypedNumber(quantity, unit);
  if (result.error === 'empty') return EMPTY_QUANTITY_MESSAGES[stop];
  if (result.error) return NUMBER_ERROR_MESSAGES[result.error];
  if (stop === 'pickup' && result.value === 0) return 'The quantity must be more than 0';
  return result.value > MAX_QUANTITY ? 'That quantity is too large' : null;
}

export function findLineError(line: LineValues, stop: JobStop): FieldError | null {
  const message = describeQuantityError(line, stop);
  if (message) return { field: 'quantity', message };
  const lacksReason = calculateLineVariance(line, stop)?.needsReason && !line.varianceReason.trim();
  return lacksReason
    ? { field: 'varianceReason', message: 'Give a reason for the difference' }
    : null;
}

function describeProofError(proof: ProofValues, field: ProofField): string {
  const messages: Record<ProofField, string> = {
    docketNo: proof.docketNo.trim() ? 'Use up to 20 letters and digits' : 'Enter the docket number',
    photoUrls: 'A photo is required',
    signerName: "Enter the signer's name",
    signatureUrl: 'Ask for a signature',
  };
  return messages[field];
}

export const captureFormSchema = z.custom<CaptureForm>().superRefine((form, context) => {
  function addError(
    section: keyof CaptureForm,
    index: number,
    { field, message }: FieldError,
  ): void {
    context.addIssue({ code: 'custom', path: [section, index, field], message });
  }

  for (const [index, line] of form.lines.entries()) {
    const error = findLineError(line, form.stop);
    if (error) addError('lines', index, error);
  }
  for (const [index, proof] of form.proofs.entries()) {
    for (const field of findInvalidProofFields(proof)) {
      addError('proofs', index, { field, message: describeProofError(proof, field) });
    }
  }
  for (const [index, { submission }] of form.checklists.entries()) {
    if (!submission)
      addError('checklists', index, { field: 'submission', message: 'Pass this checklist first' });
  }
});
