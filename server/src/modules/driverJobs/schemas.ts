import { z } from '@hono/zod-openapi';
import { JOB_STOPS } from '../../domain/jobs.ts';
import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';
import { jobPlanSchema } from '../jobs/schemas.ts';
import { locationSchema } from '../referenceData/schemas.ts';

const { id, name, lat, lng, radiusM } = locationSchema.shape;

const typedLocationSchema = z
  .object({ id, name, lat, lng, radiusM })
  .refine(
    (location) => (location.lat === null) === (location.lng === null),
    'lat and lng must both be set or both be null',
  )
  .openapi('TypedLocation');

export const driverJobInputSchema = z
  .object({
    plan: jobPlanSchema,
    copiedFromJobId: idSchema.nullable(),
    newLocations: z
      .array(typedLocationSchema)
      .max(JOB_STOPS.length)
      .describe('The stops that the driver typed'),
    startStep: z
      .object({ id: idSchema, shiftId: idSchema, occurredAt: instantSchema })
      .optional()
      .describe('Starts the job in the same transaction'),
  })
  .openapi('DriverJobInput');

export type DriverJobInput = z.infer<typeof driverJobInputSchema>;
