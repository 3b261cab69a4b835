import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { DOCUMENT_OWNER_TYPES } from '../../domain/documents.ts';
import { companyRecordColumns, defineCompanyPrimaryKey, instant } from './columns.ts';

export const documents = pgTable(
  'documents',
  {
    ...companyRecordColumns,
    ownerType: text({ enum: DOCUMENT_OWNER_TYPES }).notNull(),
    ownerId: uuid().notNull(),
    title: text().notNull(),
    fileUrl: text().notNull(),
    mime: text().notNull(),
    personal: boolean().notNull(),
    createdAt: instant().notNull(),
    archivedAt: instant(),
  },
  (table) => [
    defineCompanyPrimaryKey(table),
    index().on(table.companyId, table.ownerType, table.ownerId),
    index().on(table.companyId, table.fileUrl),
  ],
);
