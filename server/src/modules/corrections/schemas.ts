import { z } from '@hono/zod-openapi';
import { isQuantityAllowedAtStop } from '../../domain/corrections.ts';
import { JOB_STOPS } from '../../domain/jobs.ts';
import { MAX_QUANTITY } from '../../domain/limits.ts';
import { idSchema, instantSchema, noteSchema } from '../../http/fieldSchemas.ts';
import { docketNoSchema } from '../jobSteps/schemas.ts';

const correctionFields = {
  stop: z.enum(JOB_STOPS),
  loadLineId: idSchema.nullable(),
  quantity: z.number().min(0).max(MAX_QUANTITY).nullable(),
  docketNo: docketNoSchema.nullable(),
  reason: noteSchema.min(1),
  createdAt: instantSchema,
};

export const correctionSchema = z
  .object({ id: idSchema, ...correctionFields, authorId: idSchema })
  .openapi('Correction');

export const correctionInputSchema = z
  .object({
    ...correctionFields,
    shiftId: idSchema.nullable().describe("The driver's shift; null for an allocator"),
  })
  .refine(
    ({ loadLineId, quantity, docketNo }) =>
      docketNo === null
        ? loadLineId !== null && quantity !== null
        : loadLineId === null && quantity === null,
    'must have either loadLineId and quantity, or docketNo',
  )
  .refine(({ quantity, stop }) => quantity === null || isQuantityAllowedAtStop(quantity, stop), {
    path: ['quantity'],
    error: 'must be greater than 0 when stop is pickup',
  })
  .openapi('CorrectionInput');

export type CorrectionInput = z.infer<typeof correctionInputSchema>;
