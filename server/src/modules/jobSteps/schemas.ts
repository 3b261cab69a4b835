import { z } from '@hono/zod-openapi';
import { JOB_STEP_KINDS } from '../../domain/jobSteps.ts';
import {
  MAX_JOB_CHECKLISTS,
  MAX_LOAD_LINES,
  MAX_PROOF_PHOTOS,
  MAX_QUANTITY,
} from '../../domain/limits.ts';
import { isValidDocketNo, normaliseDocketNo, PROOF_KINDS } from '../../domain/proofs.ts';
import { UNITS } from '../../domain/quantities.ts';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  mediaUrlSchema,
  nameSchema,
  noteSchema,
} from '../../http/fieldSchemas.ts';
import { checklistSubmissionSchema } from '../checklistResults/schemas.ts';
import { waitEventInputSchema } from '../waits/schemas.ts';

export const unitSchema = z.enum(UNITS).openapi('Unit');

export const docketNoSchema = z
  .string()
  .overwrite(normaliseDocketNo)
  .refine(isValidDocketNo, 'must be 1 to 20 letters and digits');

const stepQuantitySchema = z
  .object({
    loadLineId: idSchema,
    product: nameSchema,
    quantity: z.number().min(0).max(MAX_QUANTITY),
    unit: unitSchema,
    varianceReason: noteSchema.nullable(),
  })
  .openapi('StepQuantity');

const proofSchema = z
  .object({
    id: idSchema,
    kind: z.enum(PROOF_KINDS).openapi('ProofKind'),
    photoUrls: z.array(mediaUrlSchema).max(MAX_PROOF_PHOTOS),
    signatureUrl: mediaUrlSchema.nullable(),
    signerName: nameSchema.nullable(),
    noSignerAvailable: z.boolean(),
    docketNo: docketNoSchema.nullable(),
    capturedAt: instantSchema,
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
  })
  .openapi('Proof');

const capturedFields = {
  kind: z.enum(JOB_STEP_KINDS).openapi('JobStepKind'),
  shiftId: idSchema,
  jobVersion: z.int32().positive().describe('The version of the job that the driver saw'),
  occurredAt: instantSchema,
  quantities: z.array(stepQuantitySchema).max(MAX_LOAD_LINES),
  proofs: z.array(proofSchema).max(PROOF_KINDS.length),
};

export const jobStepInputSchema = z
  .object({
    ...capturedFields,
    checklists: z.array(checklistSubmissionSchema).max(MAX_JOB_CHECKLISTS),
    waitEvents: z
      .array(waitEventInputSchema)
      .max(10)
      .describe('The waits that the step opens or closes'),
  })
  .openapi('JobStepInput');

export const jobStepSchema = z
  .object({
    id: idSchema,
    ...capturedFields,
    driverId: idSchema,
    vehicleId: idSchema,
    locationId: idSchema.nullable().describe("The stop's location at jobVersion"),
    receivedAt: instantSchema
      .nullable()
      .describe('Null only on a phone, until the step has synced'),
  })
  .openapi('JobStep');

export type JobStepInput = z.infer<typeof jobStepInputSchema>;
export type JobStep = z.infer<typeof jobStepSchema>;
