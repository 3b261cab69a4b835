import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { FATIGUE_EVENT_KINDS } from '../../domain/fatigueEvents.ts';
import {
  companyRecordColumns,
  defineCompanyForeignKey,
  defineCompanyPrimaryKey,
  instant,
} from './columns.ts';
import { shifts } from './shifts.ts';
import { users } from './users.ts';

export const fatigueEvents = pgTable(
  'fatigue_events',
  {
    ...companyRecordColumns,
    driverId: uuid().notNull(),
    shiftId: uuid().notNull(),
    kind: text({ enum: FATIGUE_EVENT_KINDS }).notNull(),
    at: instant().notNull(),
    /** Both are set on an event that the driver added afterwards. */
    correctionReason: text(),
    correctedAt: instant(),
  },
  (table) => [
    defineCompanyPrimaryKey(table),
    defineCompanyForeignKey(table, table.driverId, users),
    defineCompanyForeignKey(table, table.shiftId, shifts),
    index().on(table.companyId, table.driverId, table.at),
    index().on(table.companyId, table.at),
  ],
);
