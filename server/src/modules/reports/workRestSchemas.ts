import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema, instantSchema } from '../../http/fieldSchemas.ts';
import { dateRangeSchema } from './schemas.ts';

export const workRestFilterSchema = dateRangeSchema.safeExtend({ driverId: idSchema.optional() });

const workTotalsSchema = z.object({
  workMinutes: z.int(),
  restMinutes: z.int().describe('Rest taken during shifts'),
  regos: z.array(z.string()),
  breachCount: z.int(),
});

const workBreachSchema = z
  .object({
    cause: z.enum(['max_work', 'long_rest']),
    limit: z.object({ periodMinutes: z.int(), maxWorkMinutes: z.int(), restMinutes: z.int() }),
    startAt: instantSchema.describe('When the rest was due'),
    endAt: instantSchema.describe('When the driver stopped'),
  })
  .openapi('WorkBreach');

const workDaySchema = z
  .object({
    date: dateSchema,
    ...workTotalsSchema.shape,
    breaches: z.array(workBreachSchema),
    correctionReasons: z.array(z.string()).describe('For times that the driver added afterwards'),
  })
  .openapi('WorkDay');

export const workWeekSchema = z
  .object({
    from: dateSchema.describe('Monday, or the start of the range'),
    to: dateSchema.describe('Sunday, or the end of the range'),
    ...workTotalsSchema.shape,
    days: z.array(workDaySchema),
  })
  .openapi('WorkWeek');

export const driverWorkSchema = z
  .object({ id: idSchema, name: z.string(), dayCount: z.int(), ...workTotalsSchema.shape })
  .openapi('DriverWork');

export type WorkRestFilter = z.infer<typeof workRestFilterSchema>;
export type WorkTotals = z.infer<typeof workTotalsSchema>;
export type WorkBreach = z.infer<typeof workBreachSchema>;
export type WorkDay = z.infer<typeof workDaySchema>;
export type WorkWeek = z.infer<typeof workWeekSchema>;
export type DriverWork = z.infer<typeof driverWorkSchema>;
