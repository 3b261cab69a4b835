import { z } from '@hono/zod-openapi';
import { FATIGUE_EVENT_KINDS } from '../../domain/fatigue.ts';
import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';

export const fatigueLimitSchema = z
  .object({
    periodMinutes: z.int().positive(),
    maxWorkMinutes: z.int().positive(),
    restMinutes: z.int().positive(),
    action: z.enum(['warn', 'block']),
  })
  .openapi('FatigueLimit');

export const fatigueEventSchema = z
  .object({
    id: idSchema,
    driverId: idSchema,
    shiftId: idSchema,
    kind: z.enum(FATIGUE_EVENT_KINDS).openapi('FatigueEventKind'),
    at: instantSchema,
  })
  .openapi('FatigueEvent');

export type FatigueEvent = z.infer<typeof fatigueEventSchema>;
