import { z } from '@hono/zod-openapi';
import { findChecklistItemProblems } from '../../domain/checklistTemplates.ts';
import { findFatigueLimitProblems, MAX_FATIGUE_LIMITS } from '../../domain/companySettings.ts';
import type { FieldProblem } from '../../domain/inputProblems.ts';
import { REFERENCE_TYPES } from '../../domain/referenceData.ts';
import {
  findVehicleProblems,
  MAX_AXLE_GROUPS,
  MAX_VEHICLE_MASS_KG,
  MIN_VEHICLE_MASS_KG,
  normaliseRego,
  REGO_PATTERN,
} from '../../domain/vehicleDetails.ts';
import { idSchema, nameSchema } from '../../http/fieldSchemas.ts';
import { fatigueLimitSchema } from '../fatigue/schemas.ts';
import { jobRequirementsSchema } from '../jobs/schemas.ts';
import { checklistTemplateSchema, locationSchema } from '../referenceData/schemas.ts';

function addProblems(
  context: z.RefinementCtx,
  problems: FieldProblem[],
  basePath: FieldProblem['path'] = [],
): void {
  for (const { path, problem } of problems) {
    context.addIssue({ code: 'custom', path: [...basePath, ...path], message: problem });
  }
}

const vehicleMassSchema = z.int().min(MIN_VEHICLE_MASS_KG).max(MAX_VEHICLE_MASS_KG);

export const vehicleDetailsSchema = z
  .object({
    rego: z.string().overwrite(normaliseRego).regex(REGO_PATTERN),
    configuration: nameSchema,
    gmlKg: vehicleMassSchema,
    cmlKg: vehicleMassSchema,
    cmlEnrolled: z.boolean(),
    tareKg: vehicleMassSchema.nullable(),
    axleGroups: z
      .array(z.object({ name: nameSchema, gmlKg: vehicleMassSchema, cmlKg: vehicleMassSchema }))
      .max(MAX_AXLE_GROUPS),
  })
  .superRefine((vehicle, context) => addProblems(context, findVehicleProblems(vehicle)))
  .openapi('VehicleDetails');

export const locationDetailsSchema = locationSchema
  .omit({ id: true, archivedAt: true })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), 'lat and lng must be set together')
  .openapi('LocationDetails');

export const projectDetailsSchema = z.object({ name: nameSchema }).openapi('ProjectDetails');

export const templateDetailsSchema = checklistTemplateSchema
  .omit({ id: true, archivedAt: true })
  .refine(
    ({ items }) => new Set(items.map(({ id }) => id)).size === items.length,
    'items must have distinct ids',
  )
  .superRefine(({ items }, context) => {
    items.forEach((item, index) =>
      addProblems(context, findChecklistItemProblems(item), ['items', index]),
    );
  })
  .openapi('TemplateDetails');

export const companySettingsSchema = z
  .object({
    name: nameSchema,
    timeZone: nameSchema.describe('An IANA time zone name'),
    fatigueLimits: z
      .array(fatigueLimitSchema)
      .min(1)
      .max(MAX_FATIGUE_LIMITS)
      .superRefine((limits, context) => addProblems(context, findFatigueLimitProblems(limits))),
    defaultRequirements: jobRequirementsSchema,
  })
  .openapi('CompanySettings');

function defineSaveSchema<Schema extends z.ZodType>(
  details: Schema,
): z.ZodObject<{
  mutationId: typeof idSchema;
  details: Schema;
  baseDetails: z.ZodOptional<Schema>;
}> {
  return z
    .object({ mutationId: idSchema, details, baseDetails: details.optional() })
    .describe('With baseDetails, only the fields that differ from it are saved');
}

export const vehicleSaveSchema = defineSaveSchema(vehicleDetailsSchema);
export const locationSaveSchema = defineSaveSchema(locationDetailsSchema);
export const projectSaveSchema = defineSaveSchema(projectDetailsSchema);
export const templateSaveSchema = defineSaveSchema(templateDetailsSchema);
export const settingsSaveSchema = defineSaveSchema(companySettingsSchema);

export const referenceTypeSchema = z.enum(REFERENCE_TYPES).openapi('ReferenceType');
export const archiveChangeSchema = z.object({ mutationId: idSchema, isArchived: z.boolean() });

export type VehicleDetails = z.infer<typeof vehicleDetailsSchema>;
export type LocationDetails = z.infer<typeof locationDetailsSchema>;
export type ProjectDetails = z.infer<typeof projectDetailsSchema>;
export type TemplateDetails = z.infer<typeof templateDetailsSchema>;
export type CompanySettings = z.infer<typeof companySettingsSchema>;
