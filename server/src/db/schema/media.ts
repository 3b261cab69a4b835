import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companyRecordColumns, defineCompanyPrimaryKey, instant } from './columns.ts';

export const media = pgTable(
  'media',
  {
    ...companyRecordColumns,
    uploaderId: uuid().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    /** The record whose visibility the file shares. Null until a record references the file. */
    ownerType: text({ enum: ['jobs', 'checklistResults', 'alerts', 'documents'] }),
    ownerId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [defineCompanyPrimaryKey(table)],
);
