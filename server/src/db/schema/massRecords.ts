import { bigint, boolean, index, integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { MassLimits } from '../../domain/mass.ts';
import {
  companyRecordColumns,
  defineCompanyForeignKey,
  defineCompanyPrimaryKey,
  instant,
} from './columns.ts';
import { jobs } from './jobs.ts';
import { vehicles } from './referenceData.ts';

export const massRecords = pgTable(
  'mass_records',
  {
    ...companyRecordColumns,
    jobId: uuid().notNull(),
    receivedOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    driverId: uuid().notNull(),
    vehicleId: uuid().notNull(),
    grossKg: integer().notNull(),
    /** Empty when the weighbridge gives gross only. */
    axleKg: jsonb().$type<number[]>().notNull(),
    limits: jsonb().$type<MassLimits>().notNull(),
    overLimit: boolean().notNull(),
    recordedAt: instant().notNull(),
  },
  (table) => [
    defineCompanyPrimaryKey(table),
    defineCompanyForeignKey(table, table.jobId, jobs),
    defineCompanyForeignKey(table, table.vehicleId, vehicles),
    index().on(table.companyId, table.jobId),
    index().on(table.companyId, table.recordedAt),
  ],
);
