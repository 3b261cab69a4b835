import { is, sql, type SQL } from 'drizzle-orm';
import { PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

type Fields = Record<string, PgColumn | SQL>;

interface RowSource {
  from: PgTable;
  where: SQL | undefined;
  orderBy?: PgColumn;
}

function formatField(field: PgColumn | SQL): PgColumn | SQL {
  const isInstant = is(field, PgColumn) && field.getSQLType() === 'timestamp with time zone';
  return isInstant
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : field;
}

/**
 * A subquery whose value is its rows as a JSON array. Parsing one JSON value costs a fraction of
 * mapping the same rows column by column, and nesting these loads a whole tree in one round trip.
 */
export function selectJsonRows<Selected extends Fields>(
  fields: Selected,
  { from, where, orderBy }: RowSource,
): SQL<SelectResultFields<Selected>[]> {
  const selection = Object.entries(fields).map(
    ([name, field]) => sql`${formatField(field)} as ${sql.identifier(name)}`,
  );
  const order = orderBy && sql`order by ${orderBy}`;
  return sql`to_json(array(
    select item from (select ${sql.join(selection, sql`, `)} from ${from} where ${where} ${order}) item
  ))`;
}
