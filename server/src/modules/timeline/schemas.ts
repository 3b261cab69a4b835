import { z } from '@hono/zod-openapi';
import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';
import { checklistResultSchema } from '../checklistResults/schemas.ts';
import { jobPlanSchema, jobSchema } from '../jobs/schemas.ts';

const jobVersionSchema = z
  .object({
    version: z.int(),
    plan: jobPlanSchema,
    changedFields: z.array(jobSchema.shape.changedFields.element),
    authorId: idSchema,
    createdAt: instantSchema,
  })
  .openapi('JobVersion');

export const jobTimelineSchema = z
  .object({
    versions: z.array(jobVersionSchema).describe('Oldest first'),
    checklistResults: z.array(checklistResultSchema).describe('Every attempt, oldest first'),
  })
  .openapi('JobTimeline');

export type JobTimeline = z.infer<typeof jobTimelineSchema>;
