import { z } from '@hono/zod-openapi';
import { MAX_MASS_KG } from '../../domain/mass.ts';
import { MAX_AXLE_GROUPS } from '../../domain/vehicleDetails.ts';
import { idSchema, instantSchema, nameSchema } from '../../http/fieldSchemas.ts';

export const massKgSchema = z.int().positive().max(MAX_MASS_KG);

const massLimitsSchema = z
  .object({
    scheme: z.enum(['gml', 'cml']),
    grossKg: massKgSchema,
    axleGroups: z.array(z.object({ name: nameSchema, limitKg: massKgSchema })).max(MAX_AXLE_GROUPS),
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

export const massRecordInputSchema = z
  .object({
    shiftId: idSchema,
    grossKg: massKgSchema,
    axleKg: z.array(massKgSchema).describe('Empty when the weighbridge gives gross only'),
    limits: massLimitsSchema,
    recordedAt: instantSchema,
  })
  .refine(({ axleKg, limits }) => [0, limits.axleGroups.length].includes(axleKg.length), {
    path: ['axleKg'],
    error: 'must be empty or hold one mass for each of limits.axleGroups',
  })
  .openapi('MassRecordInput');

export type MassRecordInput = z.infer<typeof massRecordInputSchema>;
