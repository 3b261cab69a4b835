import { and, eq, inArray } from 'drizzle-orm';
import { jobs, jobSteps, shifts } from '../../db/schema/index.ts';
import type { ReadScope } from '../sync/selection.ts';
import { loadNameLookup } from './context.ts';
import { queryLoadRows } from './loadRows.ts';
import { buildKeyset, type PageRequest } from './paging.ts';
import type { ShiftHistoryRow } from './schemas.ts';

/** Maps each job completed in `shiftIds` to the shift of its first received `complete` step. */
async function loadDeliveryShiftIds(
  { db, caller }: ReadScope,
  shiftIds: string[],
): Promise<Map<string, string>> {
  const { companyId, jobId, shiftId, kind, receivedOrder } = jobSteps;
  const isDelivery = and(eq(companyId, caller.companyId), eq(kind, 'complete'));
  const deliveredJobIds = db
    .select({ jobId })
    .from(jobSteps)
    .where(and(isDelivery, inArray(shiftId, shiftIds)));
  const steps = await db
    .selectDistinctOn([jobId], { jobId, shiftId })
    .from(jobSteps)
    .where(and(isDelivery, inArray(jobId, deliveredJobIds)))
    .orderBy(jobId, receivedOrder);
  return new Map(steps.map((step) => [step.jobId, step.shiftId]));
}

/** Loads the calling driver's shifts, each with the loads that it delivered. */
export async function loadShiftHistory(
  scope: ReadScope,
  page: PageRequest,
): Promise<ShiftHistoryRow[]> {
  const { db, caller } = scope;
  const { companyId, driverId, id, startAt: at, endAt, vehicleId } = shifts;
  const keyset = buildKeyset({ at, id }, page);
  const rows = await db
    .select({ id, at, endAt, vehicleId })
    .from(shifts)
    .where(and(eq(companyId, caller.companyId), eq(driverId, caller.userId), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(page.limit);

  const shiftIds = rows.map((shift) => shift.id);
  const shiftIdsByJobId = await loadDeliveryShiftIds(scope, shiftIds);
  const getName = await loadNameLookup(scope);
  const loads = await queryLoadRows(
    { db, caller, getName },
    inArray(jobs.id, [...shiftIdsByJobId.keys()]),
    { after: undefined, limit: shiftIdsByJobId.size, order: 'asc' },
  );
  return rows.map((shift) => ({
    id: shift.id,
    at: shift.at,
    endAt: shift.endAt,
    rego: getName(shift.vehicleId),
    loads: loads.filter((load) => shiftIdsByJobId.get(load.id) === shift.id),
  }));
}
