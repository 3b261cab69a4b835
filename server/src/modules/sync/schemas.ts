import { z } from '@hono/zod-openapi';
import { ENTITY_TYPES, type EntityType } from '../../domain/sync.ts';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeResponses } from '../../http/openApi.ts';
import { alertSchema } from '../alerts/schemas.ts';
import { checklistResultSchema } from '../checklistResults/schemas.ts';
import { companySchema } from '../companies/schemas.ts';
import { documentSchema } from '../documents/schemas.ts';
import { fatigueEventSchema } from '../fatigue/schemas.ts';
import { jobSchema } from '../jobs/schemas.ts';
import { messageSchema } from '../messages/schemas.ts';
import {
  checklistTemplateSchema,
  locationSchema,
  projectSchema,
  vehicleSchema,
} from '../referenceData/schemas.ts';
import { shiftSchema } from '../shifts/schemas.ts';
import { userSchema } from '../users/schemas.ts';

const recordSetSchema = z
  .object({
    companies: z.array(companySchema),
    users: z.array(userSchema),
    vehicles: z.array(vehicleSchema),
    locations: z.array(locationSchema),
    projects: z.array(projectSchema),
    checklistTemplates: z.array(checklistTemplateSchema),
    shifts: z.array(shiftSchema),
    checklistResults: z.array(checklistResultSchema),
    fatigueEvents: z.array(fatigueEventSchema),
    jobs: z.array(jobSchema),
    alerts: z.array(alertSchema),
    messages: z.array(messageSchema),
    documents: z.array(documentSchema),
  })
  .partial()
  .openapi('RecordSet');

const recordReferenceSchema = z
  .object({ entityType: z.enum(ENTITY_TYPES).openapi('EntityType'), entityId: idSchema })
  .openapi('RecordReference');

const changeSetSchema = z
  .object({
    sequenceNumber: z.int().describe('The records reflect every change up to this number'),
    records: recordSetSchema,
    removed: z.array(recordReferenceSchema).describe('Records that the caller may no longer see'),
  })
  .openapi('ChangeSet');

export const syncPageSchema = z
  .object({
    ...changeSetSchema.shape,
    fromCursor: z.string().nullable(),
    cursor: z.string(),
    isWorkingSet: z.boolean().describe('The records replace the cache'),
    hasMore: z.boolean(),
  })
  .openapi('SyncPage');

export const mutationResponses = describeResponses(
  changeSetSchema,
  'The records that the write changed',
);

export type RecordSet = z.infer<typeof recordSetSchema>;
export type SyncedRecord<Type extends EntityType> = Required<RecordSet>[Type][number];
export type ChangeSet = z.infer<typeof changeSetSchema>;
export type SyncPage = z.infer<typeof syncPageSchema>;
