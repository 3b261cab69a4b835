import { boolean, doublePrecision, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { CHECKLIST_TYPES, type ChecklistItem } from '../../domain/checklists.ts';
import type { AxleGroup, VehicleFault } from '../../domain/vehicles.ts';
import { companyRecordColumns, defineCompanyPrimaryKey, instant } from './columns.ts';

export const vehicles = pgTable(
  'vehicles',
  {
    ...companyRecordColumns,
    rego: text().notNull(),
    configuration: text().notNull(),
    gmlKg: integer().notNull(),
    cmlKg: integer().notNull(),
    cmlEnrolled: boolean().notNull().default(false),
    tareKg: integer(),
    axleGroups: jsonb().$type<AxleGroup[]>().notNull().default([]),
    faults: jsonb().$type<VehicleFault[]>().notNull().default([]),
    archivedAt: instant(),
  },
  (table) => [defineCompanyPrimaryKey(table)],
);

export const locations = pgTable(
  'locations',
  {
    ...companyRecordColumns,
    name: text().notNull(),
    address: text().notNull(),
    /** Null for a location that a driver typed without a position. */
    lat: doublePrecision(),
    lng: doublePrecision(),
    radiusM: integer().notNull(),
    archivedAt: instant(),
  },
  (table) => [defineCompanyPrimaryKey(table)],
);

export const projects = pgTable(
  'projects',
  { ...companyRecordColumns, name: text().notNull(), archivedAt: instant() },
  (table) => [defineCompanyPrimaryKey(table)],
);

export const checklistTemplates = pgTable(
  'checklist_templates',
  {
    ...companyRecordColumns,
    name: text().notNull(),
    type: text({ enum: CHECKLIST_TYPES }).notNull(),
    items: jsonb().$type<ChecklistItem[]>().notNull(),
    archivedAt: instant(),
  },
  (table) => [defineCompanyPrimaryKey(table)],
);
