import { z } from '@hono/zod-openapi';
import { idSchema, instantSchema, nameSchema } from '../../http/fieldSchemas.ts';

export const massKgSchema = z.int().positive().max(1_000_000);

const massLimitsSchema = z
  .object({
    scheme: z.enum(['gml', 'cml']),
    grossKg: massKgSchema,
    axleGroups: z.array(z.object({ name: nameSchema, limitKg: massKgSchema })),
  })
  .openapi('MassLimits');

export const massRecordSchema = z
  .object({
    id: idSchema,
    driverId: idSchema,
    vehicleId: idSchema,
    grossKg: massKgSchema,
    axleKg: z.array(massKgSchema),
    limits: massLimitsSchema,
    overLimit: z.boolean(),
    recordedAt: instantSchema,
  })
  .openapi('MassRecord');
