import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ENTITY_TYPES, type RecordReference } from '../../domain/sync.ts';
import { companies } from './companies.ts';

/** One row per company. Every write locks it, so sequence numbers follow commit order. */
export const syncCounters = pgTable('sync_counters', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  sequenceNumber: bigint({ mode: 'number' }).notNull().default(0),
  /** Change rows up to this sequence number have been deleted. */
  prunedSequenceNumber: bigint({ mode: 'number' }).notNull().default(0),
  /** Replaced after a restore, which invalidates every cursor. */
  syncEpoch: uuid().notNull().defaultRandom(),
});

export const changes = pgTable(
  'changes',
  {
    companyId: uuid().notNull(),
    sequenceNumber: bigint({ mode: 'number' }).notNull(),
    entityType: text({ enum: ENTITY_TYPES }).notNull(),
    entityId: uuid().notNull(),
    /** Allocators receive every change; a driver receives their own and the broadcast ones. */
    driverId: uuid(),
    isBroadcast: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.sequenceNumber] }),
    index().on(table.companyId, table.driverId, table.sequenceNumber),
    index().on(table.companyId, table.isBroadcast, table.sequenceNumber),
  ],
);

/** Committed writes, by client-generated id, with the records that a replay returns. */
export const mutations = pgTable(
  'mutations',
  {
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    id: uuid().notNull(),
    records: jsonb().$type<RecordReference[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.userId, table.id] })],
);
