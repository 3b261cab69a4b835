import { and, eq, gte, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { unionAll, type PgColumn } from 'drizzle-orm/pg-core';
import { DateTime } from 'luxon';
import { locations, projects, users, vehicles } from '../../db/schema/index.ts';
import { NO_RECORD_ID } from '../../domain/reports.ts';
import type { RequestScope } from '../../http/router.ts';
import type { ReadScope } from '../sync/selection.ts';
import type { DateRange } from './schemas.ts';

/** Returns the name of a user, location or project, or a vehicle's rego. Empty for a null id. */
type NameLookup = (id: string | null | undefined) => string;

export interface ReportContext extends ReadScope {
  /** The instants at which the range begins (inclusive) and ends (exclusive). */
  startAt: string;
  endAt: string;
  now: string;
  getName: NameLookup;
}

export async function loadNameLookup({ db, caller }: ReadScope): Promise<NameLookup> {
  const matchCompany = (table: { companyId: PgColumn }): SQL =>
    eq(table.companyId, caller.companyId);
  const rows = await unionAll(
    db.select({ id: users.id, name: users.name }).from(users).where(matchCompany(users)),
    db
      .select({ id: vehicles.id, name: vehicles.rego })
      .from(vehicles)
      .where(matchCompany(vehicles)),
    db
      .select({ id: projects.id, name: projects.name })
      .from(projects)
      .where(matchCompany(projects)),
    db
      .select({ id: locations.id, name: locations.name })
      .from(locations)
      .where(matchCompany(locations)),
  );
  const namesById = new Map(rows.map(({ id, name }) => [id, name]));
  return (id) => namesById.get(id ?? '') ?? '';
}

export async function createReportContext(
  scope: RequestScope,
  { from, to }: DateRange,
): Promise<ReportContext> {
  const { db, caller } = scope;
  const zone = caller.timeZone;
  return {
    db,
    caller,
    startAt: DateTime.fromISO(from, { zone }).toJSDate().toISOString(),
    endAt: DateTime.fromISO(to, { zone }).plus({ days: 1 }).startOf('day').toJSDate().toISOString(),
    now: scope.clock.now().toISOString(),
    getName: await loadNameLookup(scope),
  };
}

/** Matches the company's rows of `table` whose `instantColumn` is in the report's range. */
export function matchRange(
  { caller, startAt, endAt }: ReportContext,
  table: { companyId: PgColumn },
  instantColumn: PgColumn,
): SQL | undefined {
  return and(
    eq(table.companyId, caller.companyId),
    gte(instantColumn, startAt),
    lt(instantColumn, endAt),
  );
}

export function matchIdFilter(column: PgColumn, id: string | undefined): SQL | undefined {
  if (id === undefined) return undefined;
  return id === NO_RECORD_ID ? isNull(column) : eq(column, id);
}

/** The yyyy-MM-dd date of `instantColumn` in the company's time zone. */
export function selectLocalDate({ caller }: ReadScope, instantColumn: PgColumn): SQL<string> {
  return sql`(${instantColumn} at time zone ${caller.timeZone})::date`;
}

export function countWhere(condition: SQL | PgColumn | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}
