import { z } from '@hono/zod-openapi';
import { CHECKLIST_OUTCOMES } from '../../domain/checklists.ts';
import { MAX_CHECKLIST_ITEMS } from '../../domain/limits.ts';
import {
  idSchema,
  instantSchema,
  mediaUrlSchema,
  nameSchema,
  noteSchema,
} from '../../http/fieldSchemas.ts';
import { checklistItemSchema, checklistTypeSchema } from '../referenceData/schemas.ts';

const { prompt, kind, critical, unit } = checklistItemSchema.shape;

const checklistAnswerSchema = z
  .object({
    itemId: idSchema,
    prompt,
    kind,
    critical,
    unit,
    value: noteSchema,
    passed: z.boolean(),
  })
  .refine(
    (answer) =>
      answer.kind !== 'photo' ||
      answer.value === '' ||
      mediaUrlSchema.safeParse(answer.value).success,
    { path: ['value'], error: 'must be a media URL or empty when kind is photo' },
  )
  .openapi('ChecklistAnswer');

export const checklistSubmissionSchema = z
  .object({
    id: idSchema,
    templateId: idSchema,
    type: checklistTypeSchema,
    name: nameSchema,
    answers: z.array(checklistAnswerSchema).min(1).max(MAX_CHECKLIST_ITEMS),
    startedAt: instantSchema,
    completedAt: instantSchema,
  })
  .openapi('ChecklistSubmission');

export const checklistResultInputSchema = z
  .object({
    ...checklistSubmissionSchema.shape,
    vehicleId: idSchema,
    shiftId: idSchema.nullable(),
    jobId: idSchema.nullable(),
  })
  .openapi('ChecklistResultInput');

export const checklistResultSchema = z
  .object({
    ...checklistResultInputSchema.shape,
    driverId: idSchema,
    result: z.enum(CHECKLIST_OUTCOMES),
  })
  .openapi('ChecklistResult');

export type ChecklistResultInput = z.infer<typeof checklistResultInputSchema>;
export type ChecklistResult = z.infer<typeof checklistResultSchema>;
