import { randomUUID } from 'node:crypto';
import { matchRecord } from '../../db/companyRecords.ts';
import { alerts } from '../../db/schema/index.ts';
import { updateVehicleFaults } from '../referenceData/vehicleFaults.ts';
import type { Mutation } from '../sync/mutation.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';
import type { Alert } from './schemas.ts';

export type NewAlert = Pick<Alert, 'kind' | 'priority' | 'detail'> &
  Partial<Omit<Alert, 'resolvedAt' | 'resolvedById' | 'resolutionNote'>>;

/** Raises an alert about `driverId`, which defaults to the caller. */
export async function raiseAlert(mutation: Mutation, alert: NewAlert): Promise<void> {
  const { db, companyId, caller, now } = mutation;
  const id = alert.id ?? randomUUID();
  await db
    .insert(alerts)
    .values({ createdAt: now, driverId: caller.userId, ...alert, id, companyId });
  mutation.recordChange('alerts', id, []);
}

/**
 * Resolves an alert; the first resolution stands. Resolving a pre-start alert clears the faults
 * that the pre-start reported, which returns the vehicle to service.
 */
export async function resolveAlert(
  mutation: Mutation,
  alertId: string,
  note: string,
): Promise<void> {
  const { db, companyId, caller, now } = mutation;
  const alert = await loadVisibleRecord(mutation, 'alerts', alertId);
  mutation.recordChange('alerts', alertId, []);
  if (alert.resolvedAt) return;

  await db
    .update(alerts)
    .set({ resolvedAt: now, resolvedById: caller.userId, resolutionNote: note })
    .where(matchRecord(alerts, companyId, alertId));
  if (alert.vehicleId && alert.checklistResultId) {
    await updateVehicleFaults(mutation, alert.vehicleId, (faults) =>
      faults.filter((fault) => fault.checklistResultId !== alert.checklistResultId),
    );
  }
}
