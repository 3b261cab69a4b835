import { z } from 'zod';
import { NUMBER_ERROR_MESSAGES } from '@/constants/errorMessages';
import { parseTypedNumber } from '@/server/src/domain/numberParsing';

/** A text field that holds a number as people type it. */
export function createTypedNumberSchema(unit?: string): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseTypedNumber(text, unit);
    if (!result.error) return result.value;
    context.addIssue({ code: 'custom', message: NUMBER_ERROR_MESSAGES[result.error] });
    return z.NEVER;
  });
}
