import { z } from '@hono/zod-openapi';
import { JOB_STOPS } from '../../domain/jobs.ts';
import { idSchema, instantSchema, noteSchema } from '../../http/fieldSchemas.ts';

export const correctionSchema = z
  .object({
    id: idSchema,
    stop: z.enum(JOB_STOPS),
    loadLineId: idSchema.nullable(),
    quantity: z.number().nullable(),
    docketNo: z.string().nullable(),
    reason: noteSchema.min(1),
    authorId: idSchema,
    createdAt: instantSchema,
  })
  .openapi('Correction');
