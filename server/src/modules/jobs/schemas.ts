import { z } from '@hono/zod-openapi';
import { MAX_BATCH_JOBS } from '../../domain/jobPlans.ts';
import { JOB_SOURCES, JOB_STATUSES, JOB_STOPS, VERSIONED_JOB_FIELDS } from '../../domain/jobs.ts';
import { MAX_JOB_CHECKLISTS, MAX_LOAD_LINES, MAX_QUANTITY } from '../../domain/limits.ts';
import { errorBodySchema } from '../../http/errors.ts';
import {
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
} from '../../http/fieldSchemas.ts';
import { correctionSchema } from '../corrections/schemas.ts';
import { documentSchema } from '../documents/schemas.ts';
import { jobStepSchema, unitSchema } from '../jobSteps/schemas.ts';
import { massRecordSchema } from '../mass/schemas.ts';
import { waitEventSchema } from '../waits/schemas.ts';

export const jobRequirementsSchema = z
  .object({
    quantities: z.boolean(),
    docket: z.boolean(),
    docketStop: z.enum(JOB_STOPS),
    pop: z.boolean(),
    pod: z.boolean(),
    mass: z.boolean(),
    checklistTemplateIds: z.array(idSchema).max(MAX_JOB_CHECKLISTS),
  })
  .openapi('JobRequirements');

const loadLineSchema = z
  .object({
    id: idSchema,
    product: nameSchema,
    plannedQty: z.number().positive().max(MAX_QUANTITY),
    unit: unitSchema,
  })
  .openapi('LoadLine');

export const jobPlanSchema = z
  .object({
    driverId: idSchema.nullable(),
    serviceDate: dateSchema,
    customer: nameSchema,
    projectId: idSchema.nullable(),
    originId: idSchema.nullable(),
    destinationId: idSchema.nullable(),
    windowStart: instantSchema.nullable(),
    windowEnd: instantSchema.nullable(),
    notes: noteSchema,
    loadLines: z.array(loadLineSchema).min(1).max(MAX_LOAD_LINES),
    requires: jobRequirementsSchema,
  })
  .openapi('JobPlan');

export const jobSchema = z
  .object({
    id: idSchema,
    ...jobPlanSchema.shape,
    jobNumber: z.int().nullable().describe('Null only on a phone, until the server assigns it'),
    source: z.enum(JOB_SOURCES),
    copiedFromJobId: idSchema.nullable(),
    status: z.enum(JOB_STATUSES).openapi('JobStatus'),
    runOrder: z.int(),
    version: z.int(),
    seenVersion: z.int().describe('The latest version that the driver has opened, or 0'),
    changedFields: z
      .array(z.enum(VERSIONED_JOB_FIELDS).openapi('VersionedJobField'))
      .describe('The fields changed since seenVersion'),
    completedAt: instantSchema.nullable(),
    cancelledAt: instantSchema.nullable(),
    withdrawnAt: instantSchema.nullable(),
    withdrawalReason: z.string().nullable(),
    updatedAt: instantSchema,
    steps: z.array(jobStepSchema),
    waitEvents: z.array(waitEventSchema),
    massRecords: z.array(massRecordSchema),
    corrections: z.array(correctionSchema),
    documents: z.array(documentSchema),
  })
  .openapi('Job');

export const jobEditSchema = z
  .object({
    mutationId: idSchema,
    baseVersion: z.int32().min(0).describe('The version that was edited; 0 creates the job'),
    precedingMutationIds: z
      .array(idSchema)
      .optional()
      .describe("The caller's own queued writes that the edit was made on top of"),
    plan: jobPlanSchema,
  })
  .openapi('JobEdit');

export const jobBatchSchema = z
  .object({
    jobIds: z.array(idSchema).min(1).max(MAX_BATCH_JOBS).describe('In run order'),
    plan: jobPlanSchema,
    copiedFromJobId: idSchema.nullable(),
  })
  .openapi('JobBatch');

export const jobConflictSchema = z
  .object({ ...errorBodySchema.shape, job: jobSchema })
  .openapi('JobConflict');

export const jobReceiptSchema = z
  .object({ mutationId: idSchema, version: z.int32().positive() })
  .openapi('JobReceipt');

export type Job = z.infer<typeof jobSchema>;
export type JobBatch = z.infer<typeof jobBatchSchema>;
export type JobEdit = z.infer<typeof jobEditSchema>;
