import { isDeepStrictEqual } from 'node:util';
import { matchRecord } from '../../db/companyRecords.ts';
import { vehicles } from '../../db/schema/index.ts';
import type { VehicleFault } from '../../domain/vehicles.ts';
import type { Mutation } from '../sync/mutation.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';

export async function updateVehicleFaults(
  mutation: Mutation,
  vehicleId: string,
  updateFaults: (faults: VehicleFault[]) => VehicleFault[],
): Promise<void> {
  const vehicle = await loadVisibleRecord(mutation, 'vehicles', vehicleId);
  const faults = updateFaults(vehicle.faults);
  if (isDeepStrictEqual(faults, vehicle.faults)) return;
  await mutation.db
    .update(vehicles)
    .set({ faults })
    .where(matchRecord(vehicles, mutation.companyId, vehicleId));
  mutation.recordChange('vehicles', vehicleId, 'allDrivers');
}
