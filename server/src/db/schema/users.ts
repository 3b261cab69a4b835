import { boolean, foreignKey, pgTable, text } from 'drizzle-orm/pg-core';
import { NAVIGATION_APPS, USER_ROLES } from '../../domain/accounts.ts';
import { companyRecordColumns, defineCompanyPrimaryKey, instant } from './columns.ts';
import { companies } from './companies.ts';

export const users = pgTable(
  'users',
  {
    ...companyRecordColumns,
    name: text().notNull(),
    /** Normalised by normaliseEmail. */
    email: text().notNull().unique(),
    /** Null until the user accepts the invite. */
    passwordHash: text(),
    role: text({ enum: USER_ROLES }).notNull(),
    isAdmin: boolean().notNull().default(false),
    navPref: text({ enum: NAVIGATION_APPS }).notNull().default('google'),
    voiceOn: boolean().notNull().default(true),
    joinedAt: instant(),
    archivedAt: instant(),
  },
  (table) => [
    defineCompanyPrimaryKey(table),
    foreignKey({ columns: [table.companyId], foreignColumns: [companies.id] }),
  ],
);
