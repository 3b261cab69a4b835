import { z } from '@hono/zod-openapi';
import { JOB_STOPS } from '../../domain/jobs.ts';
import { WAIT_SOURCES } from '../../domain/waits.ts';
import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';

export const waitEventInputSchema = z
  .object({
    id: idSchema,
    stop: z.enum(JOB_STOPS),
    locationId: idSchema.nullable(),
    source: z.enum(WAIT_SOURCES).openapi('WaitSource'),
    enteredAt: instantSchema,
    leftAt: instantSchema.nullable(),
  })
  .openapi('WaitEventInput');

export const waitEventSchema = z
  .object({ ...waitEventInputSchema.shape, minutes: z.int().nullable() })
  .openapi('WaitEvent');

export const waitEventWriteSchema = z
  .object({ mutationId: idSchema, ...waitEventInputSchema.omit({ id: true }).shape })
  .openapi('WaitEventWrite');
