import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineCompanyForeignKey, instant } from './columns.ts';
import { users } from './users.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    refreshTokenHash: text().notNull().unique('sessions_refresh_token_hash_unique'),
    expiresAt: instant().notNull(),
  },
  (table) => [
    defineCompanyForeignKey(table, table.userId, users),
    index().on(table.companyId, table.userId),
  ],
);
