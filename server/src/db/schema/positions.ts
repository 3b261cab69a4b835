import { doublePrecision, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.ts';

/** The key makes a replayed batch harmless, and finds a driver's latest position. */
export const positions = pgTable(
  'positions',
  {
    companyId: uuid().notNull(),
    driverId: uuid().notNull(),
    at: instant().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.driverId, table.at] })],
);
