import {
  customType,
  foreignKey,
  primaryKey,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
  type PrimaryKeyBuilder,
} from 'drizzle-orm/pg-core';

/** A timestamptz column that is read and written as an ISO 8601 string, like the API. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Ids are client-generated, so they are unique only within a company. */
export const companyRecordColumns = {
  companyId: uuid().notNull(),
  id: uuid().notNull(),
};

interface CompanyRecordTable {
  companyId: AnyPgColumn;
  id: AnyPgColumn;
}

export function defineCompanyPrimaryKey(table: CompanyRecordTable): PrimaryKeyBuilder {
  return primaryKey({ columns: [table.companyId, table.id] });
}

/** A foreign key that includes companyId, so no row can reference another company's record. */
export function defineCompanyForeignKey(
  table: { companyId: AnyPgColumn },
  column: AnyPgColumn,
  target: CompanyRecordTable,
): ForeignKeyBuilder {
  return foreignKey({
    columns: [table.companyId, column],
    foreignColumns: [target.companyId, target.id],
  });
}
