import { count, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { jobs } from '../../db/schema/index.ts';
import { compareNames } from '../../domain/comparators.ts';
import { UNITS, type Unit } from '../../domain/quantities.ts';
import { NO_RECORD_ID, sumByUnit, sumTonnes } from '../../domain/reports.ts';
import { selectLocalDate, type ReportContext } from './context.ts';
import { customerKey, matchLoads } from './loads.ts';
import type { LoadFilter, LoadGroup, LoadSummary } from './schemas.ts';

interface Grouping {
  key: PgColumn | SQL | SQL.Aliased;
  id: SQL<string> | SQL.Aliased<string>;
  /** Without it, a group is named by its id. */
  getName?: (id: string) => string;
}

/** Each unit's sum, in exact decimal arithmetic. Null for a unit that does not occur. */
function selectUnitSums(): SQL<Record<Unit, number | null>> {
  const pairs = UNITS.map(
    (unit) => sql`${unit}::text, sum((${jobs.invoiceTotals} -> ${unit}::text)::numeric)`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

async function queryLoadGroups(
  context: ReportContext,
  filter: LoadFilter,
  grouping: Grouping,
): Promise<LoadGroup[]> {
  const rows = await context.db
    .select({ id: grouping.id, loadCount: count(), sums: selectUnitSums() })
    .from(jobs)
    .where(matchLoads(context, filter))
    .groupBy(grouping.key);
  return rows
    .map(({ id, loadCount, sums }) => ({
      id,
      name: grouping.getName?.(id) ?? id,
      loadCount,
      totals: UNITS.flatMap((unit) => (sums[unit] === null ? [] : { unit, quantity: sums[unit] })),
    }))
    .sort((first, second) => compareNames(first.name, second.name));
}

export async function summariseLoads(
  context: ReportContext,
  filter: LoadFilter,
): Promise<LoadSummary> {
  const date = selectLocalDate(context, jobs.completedAt).as('date');
  // In byte order, a capitalised spelling comes before a lower-case one.
  const customer = sql<string>`min(${jobs.customer} collate "C")`;
  const projectId = sql<string>`coalesce(${jobs.projectId}::text, ${NO_RECORD_ID})`;
  const [days, customers, projects] = await Promise.all([
    queryLoadGroups(context, filter, { key: date, id: date }),
    queryLoadGroups(context, filter, { key: customerKey, id: customer }),
    queryLoadGroups(context, filter, {
      key: jobs.projectId,
      id: projectId,
      getName: context.getName,
    }),
  ]);
  return {
    loadCount: days.reduce((sum, day) => sum + day.loadCount, 0),
    totals: sumByUnit(days.flatMap((day) => day.totals)),
    days: days.map(({ id, totals }) => ({ date: id, tonnes: sumTonnes(totals) })),
    customers,
    projects,
  };
}
