import { z } from '@hono/zod-openapi';
import { CHECKLIST_OUTCOMES } from '../../domain/checklists.ts';
import { JOB_STOPS } from '../../domain/jobs.ts';
import {
  isValidReportRange,
  MAX_REPORT_DAYS,
  NO_RECORD_ID,
  QUANTITY_BASES,
} from '../../domain/reports.ts';
import { WAIT_SOURCES } from '../../domain/waits.ts';
import { dateSchema, idSchema, instantSchema, nameSchema } from '../../http/fieldSchemas.ts';
import { errorResponse } from '../../http/openApi.ts';
import { unitSchema } from '../jobSteps/schemas.ts';
import { massRecordSchema } from '../mass/schemas.ts';

const reportDateSchema = dateSchema
  .regex(/^2/, 'must be in the years 2000 to 2999')
  .describe("Inclusive, in the company's time zone");
const idFilterSchema = z.union([idSchema, z.literal(NO_RECORD_ID)]).optional();
const rowKeyFields = { id: idSchema, at: instantSchema };
const measurementSchema = z
  .object({ quantity: z.number(), unit: unitSchema })
  .openapi('Measurement');

export const dateRangeSchema = z
  .object({ from: reportDateSchema, to: reportDateSchema })
  .refine(isValidReportRange, `from and to must span 1 to ${MAX_REPORT_DAYS} days`);

export const csvResponses = {
  200: {
    description: 'UTF-8 CSV with a byte order mark, oldest first',
    content: { 'text/csv': { schema: z.string() } },
  },
  default: errorResponse,
};

export const loadFilterSchema = dateRangeSchema.safeExtend({
  // An export has sent its status before PostgreSQL can refuse a NUL character.
  customer: nameSchema.refine((name) => !name.includes('\0'), 'must not contain NUL').optional(),
  projectId: idFilterSchema,
});

const loadTotalsFields = {
  loadCount: z.int(),
  totals: z.array(measurementSchema).describe('One for each unit'),
};
const loadGroupSchema = z
  .object({ id: z.string().describe('The filter value'), name: z.string(), ...loadTotalsFields })
  .openapi('LoadGroup');

export const loadSummarySchema = z
  .object({
    ...loadTotalsFields,
    days: z.array(z.object({ date: dateSchema, tonnes: z.number() })),
    customers: z.array(loadGroupSchema),
    projects: z.array(loadGroupSchema),
  })
  .openapi('LoadSummary');

export const loadRowSchema = z
  .object({
    ...rowKeyFields,
    date: dateSchema.describe('The local date of delivery'),
    serviceDate: dateSchema,
    jobNumber: z.int(),
    customer: z.string(),
    projectId: idSchema.nullable(),
    projectName: z.string(),
    originName: z.string(),
    destinationName: z.string(),
    driverName: z.string(),
    rego: z.string(),
    docketNo: z.string().nullable(),
    isCorrected: z.boolean(),
    basis: z.enum(QUANTITY_BASES),
    lines: z.array(
      z.object({
        product: z.string(),
        ...measurementSchema.shape,
        loaded: z.object(measurementSchema.shape).nullable(),
      }),
    ),
  })
  .openapi('LoadRow');

export const waitFilterSchema = dateRangeSchema.safeExtend({ locationId: idFilterSchema });

const waitTotalsFields = { waitCount: z.int(), totalMinutes: z.int() };

export const waitSummarySchema = z
  .object({
    ...waitTotalsFields,
    days: z.array(z.object({ date: dateSchema, ...waitTotalsFields })),
    locations: z
      .array(
        z
          .object({
            id: z.string().describe('The filter value'),
            name: z.string(),
            ...waitTotalsFields,
            longestMinutes: z.int(),
          })
          .openapi('WaitGroup'),
      )
      .describe('Most waiting first'),
  })
  .openapi('WaitSummary');

export const waitRowSchema = z
  .object({
    ...rowKeyFields,
    leftAt: instantSchema,
    minutes: z.int(),
    stop: z.enum(JOB_STOPS),
    source: z.enum(WAIT_SOURCES),
    locationName: z.string(),
    driverName: z.string(),
    jobId: idSchema,
    jobNumber: z.int(),
    customer: z.string(),
  })
  .openapi('WaitRow');

export const registerFilterSchema = dateRangeSchema.safeExtend({
  show: z
    .enum(['all', 'exceptions'])
    .default('all')
    .describe('Exceptions are masses over a limit, or checklists with a failed item'),
});

export const massSummarySchema = z
  .object({ recordCount: z.int(), overLimitCount: z.int() })
  .openapi('MassSummary');

const { grossKg, axleKg, limits, overLimit } = massRecordSchema.shape;

export const massRowSchema = z
  .object({
    ...rowKeyFields,
    grossKg,
    axleKg,
    limits,
    overLimit,
    rego: z.string(),
    driverName: z.string(),
    jobId: idSchema,
    jobNumber: z.int(),
    originName: z.string(),
    destinationName: z.string(),
  })
  .openapi('MassRow');

export const checklistSummarySchema = z
  .object({
    resultCount: z.int(),
    faultCount: z.int().describe('Results with a failed item, critical or not'),
    unclearedCount: z.int().describe('Those of them whose alert is unresolved'),
  })
  .openapi('ChecklistSummary');

export const checklistRowSchema = z
  .object({
    ...rowKeyFields,
    name: z.string(),
    result: z.enum(CHECKLIST_OUTCOMES),
    failedPrompts: z.array(z.string()),
    driverName: z.string(),
    rego: z.string(),
    jobNumber: z.int().nullable(),
    clearedAt: instantSchema.nullable(),
    clearedByName: z.string(),
    clearanceNote: z.string().nullable(),
  })
  .openapi('ChecklistRow');

export const shiftHistoryRowSchema = z
  .object({
    ...rowKeyFields,
    endAt: instantSchema.nullable(),
    rego: z.string(),
    loads: z.array(loadRowSchema).describe('Delivered in this shift, oldest first'),
  })
  .openapi('ShiftHistoryRow');

export type DateRange = z.infer<typeof dateRangeSchema>;
export type LoadFilter = z.infer<typeof loadFilterSchema>;
export type LoadGroup = z.infer<typeof loadGroupSchema>;
export type LoadSummary = z.infer<typeof loadSummarySchema>;
export type LoadRow = z.infer<typeof loadRowSchema>;
export type WaitFilter = z.infer<typeof waitFilterSchema>;
export type WaitSummary = z.infer<typeof waitSummarySchema>;
export type WaitRow = z.infer<typeof waitRowSchema>;
export type RegisterFilter = z.infer<typeof registerFilterSchema>;
export type MassSummary = z.infer<typeof massSummarySchema>;
export type MassRow = z.infer<typeof massRowSchema>;
export type ChecklistSummary = z.infer<typeof checklistSummarySchema>;
export type ChecklistRow = z.infer<typeof checklistRowSchema>;
export type ShiftHistoryRow = z.infer<typeof shiftHistoryRowSchema>;
