import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

export type CompanyRecordTable = PgTable & { companyId: PgColumn; id: PgColumn };

/** The WHERE condition for one record of one company. */
export function matchRecord(
  table: CompanyRecordTable,
  companyId: string,
  id: string,
): SQL | undefined {
  return and(eq(table.companyId, companyId), eq(table.id, id));
}

/** The columns of `table` as the API returns them: all but companyId and `internalNames`. */
export function getRecordColumns<
  Table extends CompanyRecordTable,
  Internal extends keyof Table['_']['columns'] = never,
>(
  table: Table,
  ...internalNames: Internal[]
): Omit<Table['_']['columns'], 'companyId' | NoInfer<Internal>> {
  const columns = { ...getTableColumns(table) };
  for (const name of ['companyId', ...internalNames]) delete columns[name];
  return columns;
}
