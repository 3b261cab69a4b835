import { z } from 'zod';
import { INPUT_PROBLEM_MESSAGES } from '@/constants/adminLabels';
import type { FieldProblem, ParseResult } from '@/server/src/domain/inputProblems';
import {
  findNameConflict,
  getRecordName,
  type NamedRecord,
} from '@/server/src/domain/referenceData';

export function addFieldProblems(context: z.RefinementCtx, problems: FieldProblem[]): void {
  for (const { path, problem } of problems) {
    context.addIssue({ code: 'custom', path, message: INPUT_PROBLEM_MESSAGES[problem] });
  }
}

export function createRequiredTextSchema(message: string): z.ZodString {
  return z.string().trim().min(1, message);
}

/** A text field that a domain parser reads. */
export function createParsedTextSchema<Value>(
  parseText: (text: string) => ParseResult<Value>,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (!result.problem) return result.value;
    addFieldProblems(context, [{ path: [], problem: result.problem }]);
    return z.NEVER;
  });
}

/** Reads a blank field as null. */
export function allowBlankText<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

export type UniqueNameCheck = (name: string, context: z.RefinementCtx) => void;

/** A refinement that refuses the rego or name of another of `records`. */
export function createUniqueNameCheck(
  records: (NamedRecord & { id: string; archivedAt: string | null })[],
  recordId: string | undefined,
): UniqueNameCheck {
  return (name, context) => {
    const conflict = findNameConflict(records, recordId, name);
    if (!conflict) return;
    const state = conflict.archivedAt ? 'is archived. Restore it instead.' : 'already exists';
    context.addIssue({ code: 'custom', message: `${getRecordName(conflict)} ${state}` });
  };
}
