import { z } from '@hono/zod-openapi';
import { CHECKLIST_ITEM_KINDS, CHECKLIST_TYPES } from '../../domain/checklists.ts';
import {
  MAX_CHECKLIST_ITEMS,
  MAX_FENCE_RADIUS_M,
  MAX_NAME_LENGTH,
  MIN_FENCE_RADIUS_M,
} from '../../domain/limits.ts';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from '../../http/fieldSchemas.ts';
import { massKgSchema } from '../mass/schemas.ts';

const axleGroupSchema = z
  .object({ name: nameSchema, gmlKg: massKgSchema, cmlKg: massKgSchema })
  .openapi('AxleGroup');

const vehicleFaultSchema = z
  .object({
    checklistResultId: idSchema,
    prompt: z.string(),
    critical: z.boolean(),
    reportedAt: instantSchema,
  })
  .openapi('VehicleFault');

export const vehicleSchema = z
  .object({
    id: idSchema,
    rego: nameSchema,
    configuration: nameSchema,
    gmlKg: massKgSchema,
    cmlKg: massKgSchema,
    cmlEnrolled: z.boolean(),
    tareKg: massKgSchema.nullable(),
    axleGroups: z.array(axleGroupSchema),
    faults: z.array(vehicleFaultSchema),
    archivedAt: instantSchema.nullable(),
  })
  .openapi('Vehicle');

export const locationSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    address: z.string().trim().max(MAX_NAME_LENGTH),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    radiusM: z.int().min(MIN_FENCE_RADIUS_M).max(MAX_FENCE_RADIUS_M),
    archivedAt: instantSchema.nullable(),
  })
  .openapi('Location');

export const projectSchema = z
  .object({ id: idSchema, name: nameSchema, archivedAt: instantSchema.nullable() })
  .openapi('Project');

export const checklistTypeSchema = z.enum(CHECKLIST_TYPES).openapi('ChecklistType');

export const checklistItemSchema = z
  .object({
    id: idSchema,
    prompt: nameSchema,
    kind: z.enum(CHECKLIST_ITEM_KINDS).openapi('ChecklistItemKind'),
    critical: z.boolean(),
    expectedValue: z.boolean().optional(),
    min: z.number().optional(),
    max: z.number().optional(),
    unit: nameSchema.optional(),
  })
  .openapi('ChecklistItem');

export const checklistTemplateSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    type: checklistTypeSchema,
    items: z.array(checklistItemSchema).min(1).max(MAX_CHECKLIST_ITEMS),
    archivedAt: instantSchema.nullable(),
  })
  .openapi('ChecklistTemplate');

export type Vehicle = z.infer<typeof vehicleSchema>;
export type Location = z.infer<typeof locationSchema>;
export type Project = z.infer<typeof projectSchema>;
export type ChecklistTemplate = z.infer<typeof checklistTemplateSchema>;
