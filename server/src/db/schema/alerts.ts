import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ALERT_KINDS, ALERT_PRIORITIES } from '../../domain/alerts.ts';
import {
  companyRecordColumns,
  defineCompanyForeignKey,
  defineCompanyPrimaryKey,
  instant,
} from './columns.ts';
import { jobs } from './jobs.ts';
import { vehicles } from './referenceData.ts';

export const alerts = pgTable(
  'alerts',
  {
    ...companyRecordColumns,
    kind: text({ enum: ALERT_KINDS }).notNull(),
    priority: text({ enum: ALERT_PRIORITIES }).notNull(),
    /** What happened, in the words that the allocator reads. */
    detail: text().notNull(),
    photoUrls: jsonb().$type<string[]>().notNull().default([]),
    driverId: uuid().notNull(),
    vehicleId: uuid(),
    jobId: uuid(),
    checklistResultId: uuid(),
    createdAt: instant().notNull(),
    resolvedAt: instant(),
    resolvedById: uuid(),
    resolutionNote: text(),
  },
  (table) => [
    defineCompanyPrimaryKey(table),
    defineCompanyForeignKey(table, table.vehicleId, vehicles),
    defineCompanyForeignKey(table, table.jobId, jobs),
    index().on(table.companyId, table.resolvedAt),
    index().on(table.companyId, table.jobId),
    index().on(table.companyId, table.checklistResultId),
  ],
);
