import { date, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LICENCE_STATUSES } from '../../domain/accounts.ts';
import type { FatigueLimit } from '../../domain/fatigue.ts';
import type { JobRequirements } from '../../domain/jobs.ts';

export const companies = pgTable('companies', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  timeZone: text().notNull(),
  licenceStatus: text({ enum: LICENCE_STATUSES }).notNull().default('active'),
  /** Last valid day, in the company's time zone. */
  licenceExpiry: date().notNull(),
  fatigueLimits: jsonb().$type<FatigueLimit[]>().notNull(),
  defaultRequirements: jsonb().$type<JobRequirements>().notNull(),
});
