import { z } from '@hono/zod-openapi';
import { ALERT_KINDS, ALERT_PRIORITIES } from '../../domain/alerts.ts';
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

export type Alert = z.infer<typeof alertSchema>;
