import { z } from '@hono/zod-openapi';
import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';

const PAGE_SIZE = 30;
const BATCH_SIZE = 500;

/** Rows are ordered by `at`, then `id`. */
interface RowKey {
  at: string;
  id: string;
}

export interface PageRequest {
  after: RowKey | undefined;
  limit: number;
  order: 'asc' | 'desc';
}

export type RowLoader<Row> = (page: PageRequest) => Promise<Row[]>;

export const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([instantSchema, idSchema]))
  .transform(([at, id]): RowKey => ({ at, id }))
  .openapi({ type: 'string', description: 'The nextCursor of the previous page' })
  .optional();

export function createPageSchema<Row extends z.ZodType>(
  rowSchema: Row,
): z.ZodObject<{ rows: z.ZodArray<Row>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ rows: z.array(rowSchema), nextCursor: z.string().nullable() });
}

/** Returns the WHERE condition and the ORDER BY terms of a keyset query. */
export function buildKeyset(
  { at, id }: { at: PgColumn; id: PgColumn },
  { after, order }: PageRequest,
): { condition: SQL | undefined; orderBy: SQL[] } {
  const operator = order === 'asc' ? sql`>` : sql`<`;
  return {
    condition: after && sql`(${at}, ${id}) ${operator} (${after.at}, ${after.id})`,
    orderBy: [at, id].map(order === 'asc' ? asc : desc),
  };
}

/** Reads one page, newest first. */
export async function readPage<Row extends RowKey>(
  loadRows: RowLoader<Row>,
  after: RowKey | undefined,
): Promise<{ rows: Row[]; nextCursor: string | null }> {
  const rows = await loadRows({ after, limit: PAGE_SIZE + 1, order: 'desc' });
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    rows: rows.slice(0, PAGE_SIZE),
    nextCursor: lastRow ? `${lastRow.at}_${lastRow.id}` : null,
  };
}

/** Reads every row, oldest first. Holds one batch at a time, and no connection between batches. */
export async function* readBatches<Row extends RowKey>(
  loadRows: RowLoader<Row>,
): AsyncGenerator<Row[]> {
  let rows: Row[] = [];
  do {
    rows = await loadRows({ after: rows.at(-1), limit: BATCH_SIZE, order: 'asc' });
    yield rows;
  } while (rows.length === BATCH_SIZE);
}
