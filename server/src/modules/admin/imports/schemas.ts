import { z } from '@hono/zod-openapi';
import { IMPORT_TYPES } from '../../../domain/importColumns.ts';
import { INPUT_PROBLEMS } from '../../../domain/inputProblems.ts';
import { locationDetailsSchema, vehicleDetailsSchema } from '../schemas.ts';

export const importTypeSchema = z.enum(IMPORT_TYPES).openapi('ImportType');

const fileProblemSchema = z
  .object({
    code: z.enum([
      'not_utf8',
      'invalid_quote',
      'missing_columns',
      'repeated_columns',
      'no_rows',
      'too_many_rows',
    ]),
    rowNumber: z.int().optional(),
    headings: z.array(z.string()).optional(),
  })
  .openapi('ImportFileProblem');

const cellProblemSchema = z
  .object({ heading: z.string(), text: z.string(), problem: z.enum(INPUT_PROBLEMS) })
  .openapi('ImportCellProblem');

const importRowSchema = z
  .object({
    rowNumber: z.int().describe('As a spreadsheet numbers it'),
    name: z.string(),
    status: z
      .enum(['new', 'existing', 'archived', 'repeated', 'misaligned', 'invalid'])
      .describe('Only new rows are imported. A misaligned row has too few or too many cells.'),
    details: z.union([vehicleDetailsSchema, locationDetailsSchema]).optional(),
    problems: z.array(cellProblemSchema),
  })
  .openapi('ImportRow');

export const importPreviewSchema = z
  .object({
    fileProblem: fileProblemSchema.optional(),
    ignoredHeadings: z.array(z.string()),
    rows: z.array(importRowSchema),
  })
  .openapi('ImportPreview');

export type ImportFileProblem = z.infer<typeof fileProblemSchema>;
export type ImportCellProblem = z.infer<typeof cellProblemSchema>;
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
