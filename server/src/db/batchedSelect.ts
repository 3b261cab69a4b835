import { sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { defineBatchedQuery } from './batchedQuery.ts';
import type { Database } from './client.ts';
import { definePreparedQuery } from './preparedQuery.ts';

interface BatchedSelect<Key extends string, Fields> {
  /** The name of the prepared statement. */
  name: string;
  /** The SQL type of each property of a request. The query reads them from the row `request`. */
  requestColumns: Record<Key, string>;
  fields: Fields;
  /** An aliased subquery of exactly one row, which `fields` may refer to. */
  lateral?: SQL;
}

/** A batched query that selects one row of `fields` per request. */
export function defineBatchedSelect<Key extends string, Fields extends Record<string, SQL>>({
  name,
  requestColumns,
  fields,
  lateral,
}: BatchedSelect<Key, Fields>): (
  db: Database,
  request: Record<Key, unknown>,
) => Promise<SelectResultFields<Fields>> {
  const columns = Object.entries<string>(requestColumns).map(([key, type]) => `"${key}" ${type}`);
  const requests = sql`
    rows from (json_to_recordset(${sql.placeholder('json')}) as (${sql.raw(columns.join())}))
    with ordinality request`;
  const getQuery = definePreparedQuery((db) =>
    db
      .select<Record<string, SQL>>(fields)
      .from(lateral ? sql`${requests}, lateral ${lateral}` : requests)
      .orderBy(sql`request.ordinality`)
      .prepare(name),
  );
  return defineBatchedQuery(async (db, batch: readonly object[]) => {
    const rows = await getQuery(db).execute({ json: JSON.stringify(batch) });
    return rows as SelectResultFields<Fields>[];
  });
}
