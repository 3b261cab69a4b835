import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  CHECKLIST_OUTCOMES,
  CHECKLIST_TYPES,
  type ChecklistAnswer,
} from '../../domain/checklists.ts';
import {
  companyRecordColumns,
  defineCompanyForeignKey,
  defineCompanyPrimaryKey,
  instant,
} from './columns.ts';
import { jobs } from './jobs.ts';
import { checklistTemplates, vehicles } from './referenceData.ts';
import { shifts } from './shifts.ts';
import { users } from './users.ts';

export const checklistResults = pgTable(
  'checklist_results',
  {
    ...companyRecordColumns,
    templateId: uuid().notNull(),
    type: text({ enum: CHECKLIST_TYPES }).notNull(),
    name: text().notNull(),
    driverId: uuid().notNull(),
    vehicleId: uuid().notNull(),
    /** Null for a failed pre-start, which opens no shift. */
    shiftId: uuid(),
    jobId: uuid(),
    answers: jsonb().$type<ChecklistAnswer[]>().notNull(),
    result: text({ enum: CHECKLIST_OUTCOMES }).notNull(),
    startedAt: instant().notNull(),
    completedAt: instant().notNull(),
  },
  (table) => [
    defineCompanyPrimaryKey(table),
    defineCompanyForeignKey(table, table.templateId, checklistTemplates),
    defineCompanyForeignKey(table, table.driverId, users),
    defineCompanyForeignKey(table, table.vehicleId, vehicles),
    defineCompanyForeignKey(table, table.shiftId, shifts),
    defineCompanyForeignKey(table, table.jobId, jobs),
    index().on(table.companyId, table.completedAt),
    index().on(table.companyId, table.jobId),
  ],
);
