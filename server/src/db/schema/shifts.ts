import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  companyRecordColumns,
  defineCompanyForeignKey,
  defineCompanyPrimaryKey,
  instant,
} from './columns.ts';
import { vehicles } from './referenceData.ts';
import { users } from './users.ts';

export const shifts = pgTable(
  'shifts',
  {
    ...companyRecordColumns,
    driverId: uuid().notNull(),
    vehicleId: uuid().notNull(),
    prestartId: uuid().notNull(),
    status: text({ enum: ['open', 'closed'] }).notNull(),
    startAt: instant().notNull(),
    endAt: instant(),
  },
  (table) => [
    defineCompanyPrimaryKey(table),
    defineCompanyForeignKey(table, table.driverId, users),
    defineCompanyForeignKey(table, table.vehicleId, vehicles),
    index().on(table.companyId, table.driverId, table.startAt),
    index().on(table.companyId, table.endAt),
  ],
);
