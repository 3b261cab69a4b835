import { bigint, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { JOB_STOPS } from '../../domain/jobs.ts';
import {
  companyRecordColumns,
  defineCompanyForeignKey,
  defineCompanyPrimaryKey,
  instant,
} from './columns.ts';
import { buildDocketSerial, jobs } from './jobs.ts';

export const corrections = pgTable(
  'corrections',
  {
    ...companyRecordColumns,
    jobId: uuid().notNull(),
    receivedOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    stop: text({ enum: JOB_STOPS }).notNull(),
    loadLineId: uuid(),
    quantity: doublePrecision(),
    docketNo: text(),
    reason: text().notNull(),
    authorId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    defineCompanyPrimaryKey(table),
    defineCompanyForeignKey(table, table.jobId, jobs),
    index().on(table.companyId, table.jobId),
    index().on(table.companyId, table.docketNo),
    index('corrections_docket_serial_index').on(table.companyId, buildDocketSerial(table.docketNo)),
  ],
);
