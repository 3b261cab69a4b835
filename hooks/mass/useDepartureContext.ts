import type { DepartureContext } from '@/server/src/domain/mass';
import type { Job } from '@/services/api/generated/api.schemas';
import { useActiveTemplate } from '../checklists/useActiveTemplate';
import { useRecord, useRecordList } from '../sync/useRecords';

/** Returns what the mass rules need to decide whether `job` may depart in a vehicle. */
export function useDepartureContext(job: Job, vehicleId: string): DepartureContext {
  const cmlEnrolled = useRecord('vehicles', vehicleId)?.cmlEnrolled ?? false;
  return {
    job,
    vehicle: { id: vehicleId, cmlEnrolled },
    hasCmlTemplate: useActiveTemplate('cml') !== undefined,
    checklistResults: useRecordList('checklistResults'),
  };
}
