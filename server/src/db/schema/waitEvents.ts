import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { JOB_STOPS } from '../../domain/jobs.ts';
import { WAIT_SOURCES } from '../../domain/waits.ts';
import {
  companyRecordColumns,
  defineCompanyForeignKey,
  defineCompanyPrimaryKey,
  instant,
} from './columns.ts';
import { jobs } from './jobs.ts';
import { locations } from './referenceData.ts';

export const waitEvents = pgTable(
  'wait_events',
  {
    ...companyRecordColumns,
    jobId: uuid().notNull(),
    driverId: uuid().notNull(),
    stop: text({ enum: JOB_STOPS }).notNull(),
    locationId: uuid(),
    source: text({ enum: WAIT_SOURCES }).notNull(),
    enteredAt: instant().notNull(),
    leftAt: instant(),
    minutes: integer(),
  },
  (table) => [
    defineCompanyPrimaryKey(table),
    defineCompanyForeignKey(table, table.jobId, jobs),
    defineCompanyForeignKey(table, table.locationId, locations),
    index().on(table.companyId, table.jobId),
    index().on(table.companyId, table.enteredAt),
    index().on(table.companyId, table.driverId, table.leftAt),
  ],
);
