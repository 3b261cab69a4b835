import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  companyRecordColumns,
  defineCompanyForeignKey,
  defineCompanyPrimaryKey,
  instant,
} from './columns.ts';
import { users } from './users.ts';

export const messages = pgTable(
  'messages',
  {
    ...companyRecordColumns,
    threadDriverId: uuid().notNull(),
    senderId: uuid().notNull(),
    body: text().notNull(),
    /** By the sender's clock. Threads are ordered by receivedAt. */
    sentAt: instant().notNull(),
    receivedAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    defineCompanyPrimaryKey(table),
    defineCompanyForeignKey(table, table.threadDriverId, users),
    index().on(table.companyId, table.threadDriverId, table.receivedAt),
    index().on(table.companyId, table.receivedAt),
    index().on(table.companyId, table.readAt),
  ],
);
