import { z } from '@hono/zod-openapi';
import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';
import { checklistSubmissionSchema } from '../checklistResults/schemas.ts';

export const shiftSchema = z
  .object({
    id: idSchema,
    driverId: idSchema,
    vehicleId: idSchema,
    prestartId: idSchema,
    status: z.enum(['open', 'closed']),
    startAt: instantSchema,
    endAt: instantSchema.nullable(),
  })
  .openapi('Shift');

export const shiftStartSchema = z
  .object({ vehicleId: idSchema, prestart: checklistSubmissionSchema })
  .openapi('ShiftStart');

export const shiftEndSchema = z
  .object({ mutationId: idSchema, endAt: instantSchema })
  .openapi('ShiftEnd');

export type Shift = z.infer<typeof shiftSchema>;
export type ShiftStart = z.infer<typeof shiftStartSchema>;
