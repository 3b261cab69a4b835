import { z } from '@hono/zod-openapi';
import { MAX_JOBS_PER_RUN_CHANGE } from '../../domain/runOrder.ts';
import { dateSchema, idSchema, noteSchema } from '../../http/fieldSchemas.ts';

const jobIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_JOBS_PER_RUN_CHANGE)
  .refine((ids) => new Set(ids).size === ids.length, 'jobIds must not repeat an id');

export const runOrderSchema = z
  .object({
    mutationId: idSchema,
    driverId: idSchema.nullable().describe('Null orders the unassigned jobs'),
    serviceDate: dateSchema,
    jobIds: jobIdsSchema.describe("In the new order. The day's unlisted jobs go last"),
  })
  .openapi('RunOrderInput');

export const reassignmentSchema = z
  .object({
    mutationId: idSchema,
    driverId: idSchema.nullable().describe('Null leaves the jobs unassigned'),
    jobIds: jobIdsSchema.describe("Appended to the driver's run in this order"),
  })
  .openapi('JobReassignment');

export const cancellationSchema = z.object({ mutationId: idSchema }).openapi('JobCancellation');

export const withdrawalSchema = z
  .object({ mutationId: idSchema, reason: noteSchema.min(1) })
  .openapi('JobWithdrawal');
