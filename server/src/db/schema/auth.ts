import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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

/** Invite and password-reset links. */
export const accountLinks = pgTable(
  'account_links',
  {
    tokenHash: text().primaryKey(),
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    /** The admin who issued the link. Null for an operator command. */
    issuerId: uuid(),
    expiresAt: instant().notNull(),
    usedAt: instant(),
  },
  (table) => [
    defineCompanyForeignKey(table, table.userId, users),
    index().on(table.companyId, table.userId),
  ],
);

/** rate-limiter-flexible requires these column names, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  /** Epoch milliseconds. */
  expire: bigint({ mode: 'number' }),
});
