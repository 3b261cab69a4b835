import { is, sql, type SQL } from 'drizzle-orm';
import { PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

type Fields = Record<string, PgColumn | SQL>;

interface RowSource {
  from: PgTable | SQL;
  where: SQL | undefined;
  orderBy?: PgColumn;
}

function formatField(field: PgColumn | SQL): PgColumn | SQL {
  const isInstant = is(field, PgColumn) && field.getSQLType() === 'timestamp with time zone';
  return isInstant
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : field;
}

/** A subquery whose rows, converted to JSON, are records as the API returns them. */
export function selectRows(fields: Fields, { from, where, orderBy }: RowSource): SQL {
  const selection = Object.entries(fields).map(
    ([name, field]) => sql`${formatField(field)} as ${sql.identifier(name)}`,
  );
  const order = orderBy && sql`order by ${orderBy}`;
  return sql`(select ${sql.join(selection, sql`, `)} from ${from} where ${where} ${order})`;
}

/**
 * A subquery whose value is its rows as a JSON array. Parsing one JSON value costs a fraction of
 * mapping the same rows column by column, and nesting these loads a whole tree in one round trip.
 */
export function selectJsonRows<Selected extends Fields>(
  fields: Selected,
  source: RowSource,
): SQL<SelectResultFields<Selected>[]> {
  return sql`to_json(array(select item from ${selectRows(fields, source)} item))`;
}
