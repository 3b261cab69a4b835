import { z } from '@hono/zod-openapi';
import { isRestLongEnough } from '../../domain/fatigueCorrections.ts';
import { FATIGUE_EVENT_KINDS } from '../../domain/fatigueEvents.ts';
import { MIN_REST_MINUTES } from '../../domain/fatigueIntervals.ts';
import { idSchema, instantSchema, noteSchema } from '../../http/fieldSchemas.ts';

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
    correctionReason: z.string().nullable().describe('Set when the driver added it afterwards'),
    correctedAt: instantSchema.nullable(),
  })
  .openapi('FatigueEvent');

export const restEventSchema = z
  .object({ shiftId: idSchema, kind: z.enum(['rest_start', 'rest_end']), at: instantSchema })
  .openapi('RestEvent');

const forgottenRestSchema = z
  .object({ kind: z.literal('rest'), at: instantSchema, endAt: instantSchema })
  .refine(isRestLongEnough, {
    path: ['endAt'],
    error: `must be at least ${MIN_REST_MINUTES} minutes after at`,
  });

const forgottenEndSchema = z.object({ kind: z.enum(['rest_end', 'work_end']), at: instantSchema });

export const fatigueCorrectionSchema = z
  .object({
    id: idSchema.describe('Becomes the id of the rest_end or work_end event'),
    restStartId: idSchema.describe('Becomes the id of the rest_start event of a forgotten rest'),
    shiftId: idSchema,
    entry: z.discriminatedUnion('kind', [forgottenRestSchema, forgottenEndSchema]),
    reason: noteSchema.min(1),
    correctedAt: instantSchema,
  })
  .openapi('FatigueCorrection');

export type FatigueEvent = z.infer<typeof fatigueEventSchema>;
export type RestEvent = z.infer<typeof restEventSchema>;
