import { z } from '@hono/zod-openapi';
import { ALERT_KINDS, ALERT_PRIORITIES } from '../../domain/alerts.ts';
import { MAX_PROOF_PHOTOS } from '../../domain/limits.ts';
import { hasRequiredProblemNote, PROBLEM_REASONS } from '../../domain/problems.ts';
import { idSchema, instantSchema, mediaUrlSchema, noteSchema } from '../../http/fieldSchemas.ts';

export const alertSchema = z
  .object({
    id: idSchema,
    kind: z.enum(ALERT_KINDS).openapi('AlertKind'),
    priority: z.enum(ALERT_PRIORITIES).openapi('AlertPriority'),
    detail: z.string(),
    photoUrls: z.array(mediaUrlSchema),
    driverId: idSchema,
    vehicleId: idSchema.nullable(),
    jobId: idSchema.nullable(),
    checklistResultId: idSchema.nullable(),
    createdAt: instantSchema,
    resolvedAt: instantSchema.nullable(),
    resolvedById: idSchema.nullable(),
    resolutionNote: z.string().nullable(),
  })
  .openapi('Alert');

export const alertResolutionSchema = z
  .object({ mutationId: idSchema, note: noteSchema.min(1) })
  .openapi('AlertResolution');

export const problemReportSchema = z
  .object({
    reason: z.enum(PROBLEM_REASONS).openapi('ProblemReason'),
    note: noteSchema,
    photoUrls: z.array(mediaUrlSchema).max(MAX_PROOF_PHOTOS),
    jobId: idSchema.nullable(),
    vehicleId: idSchema.nullable(),
    reportedAt: instantSchema,
  })
  .refine(hasRequiredProblemNote, { path: ['note'], message: 'is required when reason is other' })
  .openapi('ProblemReport');

export type Alert = z.infer<typeof alertSchema>;
export type ProblemReport = z.infer<typeof problemReportSchema>;
