import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { selectJsonRows } from '../../db/jsonRows.ts';
import { corrections, jobs, jobSteps } from '../../db/schema/index.ts';
import {
  getDocketNo,
  getStopQuantities,
  type CapturedValues,
  type Correction,
} from '../../domain/captures.ts';
import { CAPTURE_STEP_KINDS, findStep } from '../../domain/jobSteps.ts';
import { getInvoiceLines } from '../../domain/reports.ts';
import { matchParentJob } from '../jobs/records.ts';
import { selectLocalDate, type ReportContext } from './context.ts';
import { buildKeyset, type PageRequest } from './paging.ts';
import type { LoadRow } from './schemas.ts';

type CaptureStep = CapturedValues & {
  driverId: string;
  vehicleId: string;
  locationId: string | null;
};

function selectCaptureSteps(): SQL<CaptureStep[]> {
  const { kind, driverId, vehicleId, locationId, quantities, docketNo } = jobSteps;
  // The stored proofs are most of a step's size, and a report needs only their docket number.
  const proofs = sql<
    CaptureStep['proofs']
  >`json_build_array(json_build_object('kind', 'docket', 'docketNo', ${docketNo}))`;
  return selectJsonRows(
    { kind, driverId, vehicleId, locationId, quantities, proofs },
    {
      from: jobSteps,
      where: and(matchParentJob(jobSteps), inArray(kind, Object.values(CAPTURE_STEP_KINDS))),
      orderBy: jobSteps.receivedOrder,
    },
  );
}

function selectCorrections(): SQL<Correction[]> {
  const { stop, loadLineId, quantity, docketNo } = corrections;
  return selectJsonRows(
    { stop, loadLineId, quantity, docketNo },
    { from: corrections, where: matchParentJob(corrections), orderBy: corrections.receivedOrder },
  );
}

/** Loads the completed jobs that match `condition`, by time of delivery, with corrections applied. */
export async function queryLoadRows(
  context: Pick<ReportContext, 'db' | 'caller' | 'getName'>,
  condition: SQL | undefined,
  page: PageRequest,
): Promise<LoadRow[]> {
  const { db, caller, getName } = context;
  const { id, jobNumber, serviceDate, customer, projectId, loadLines, completedAt } = jobs;
  const keyset = buildKeyset({ at: completedAt, id }, page);
  const isCompleted = and(eq(jobs.companyId, caller.companyId), eq(jobs.status, 'completed'));
  const rows = await db
    .select({
      id,
      jobNumber,
      serviceDate,
      customer,
      projectId,
      at: sql<string>`${completedAt}`.mapWith(completedAt),
      date: selectLocalDate(context, completedAt),
      originId: jobs.originId,
      destinationId: jobs.destinationId,
      loadLines,
      steps: selectCaptureSteps(),
      corrections: selectCorrections(),
    })
    .from(jobs)
    .where(and(isCompleted, condition, keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(page.limit);

  return rows.map((row) => {
    const deliveryStep = findStep(row.steps, 'complete');
    const pickups = getStopQuantities(row, 'pickup');
    const { basis, lines } = getInvoiceLines(row);
    return {
      id: row.id,
      jobNumber: row.jobNumber,
      serviceDate: row.serviceDate,
      customer: row.customer,
      projectId: row.projectId,
      at: row.at,
      date: row.date,
      projectName: getName(row.projectId),
      originName: getName(findStep(row.steps, 'load')?.locationId ?? row.originId),
      destinationName: getName(deliveryStep?.locationId ?? row.destinationId),
      driverName: getName(deliveryStep?.driverId),
      rego: getName(deliveryStep?.vehicleId),
      docketNo: getDocketNo(row),
      isCorrected: row.corrections.length > 0,
      basis,
      lines: lines.map(({ loadLineId, product, quantity, unit }) => {
        const pickup = pickups.find((line) => line.loadLineId === loadLineId);
        const loaded = pickup ? { quantity: pickup.quantity, unit: pickup.unit } : null;
        return { product, quantity, unit, loaded };
      }),
    };
  });
}
