import { and, eq, gte, inArray, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/client.ts';
import type { CompanyRecordTable } from '../../db/companyRecords.ts';
import { MS_PER_DAY } from '../../domain/time.ts';
import type { RawJson } from '../../http/rawJson.ts';
import type { Caller } from '../access/caller.ts';

export interface ReadScope {
  db: Database;
  caller: Caller;
}

/** Specific records, or the working set that a phone keeps as of `workingSetAt`. */
export type Selection = { ids: string[] } | { workingSetAt: Date };

export interface RawRecords<SyncedRecord> {
  ids: string[];
  records: RawJson<SyncedRecord[]>;
}

/** Without `matchWorkingSet`, the working set is every record of the caller's company. */
export function matchSelection(
  table: CompanyRecordTable,
  caller: Caller,
  selection: Selection,
  matchWorkingSet?: (now: Date) => SQL | undefined,
): SQL | undefined {
  return and(
    eq(table.companyId, caller.companyId),
    'ids' in selection
      ? inArray(table.id, selection.ids)
      : matchWorkingSet?.(selection.workingSetAt),
  );
}

export function matchRecentDays(column: PgColumn, now: Date, dayCount: number): SQL {
  return gte(column, new Date(now.getTime() - dayCount * MS_PER_DAY).toISOString());
}

/** Applies `condition` to drivers only; allocators see the whole company. */
export function restrictDriver(caller: Caller, condition: SQL | undefined): SQL | undefined {
  return caller.role === 'driver' ? condition : undefined;
}
