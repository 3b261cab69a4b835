import { checklistResults } from '../../db/schema/index.ts';
import { getChecklistOutcome, getChecklistPhotoUrls } from '../../domain/checklists.ts';
import { addPrestartFaults } from '../../domain/vehicles.ts';
import { raiseAlert } from '../alerts/service.ts';
import { loadJobForCapture } from '../jobs/captureAccess.ts';
import { attachMedia } from '../media/service.ts';
import { updateVehicleFaults } from '../referenceData/vehicleFaults.ts';
import { loadOwnShift } from '../shifts/records.ts';
import type { Mutation } from '../sync/mutation.ts';
import type { ChecklistResultInput } from './schemas.ts';

/** Stores a result whose shift and job the caller is known to have, and reports its failed items. */
export async function insertChecklistResult(
  mutation: Mutation,
  input: ChecklistResultInput,
): Promise<void> {
  const { db, companyId, caller } = mutation;
  const result = getChecklistOutcome(input.answers);
  await db
    .insert(checklistResults)
    .values({ ...input, companyId, driverId: caller.userId, result });
  await attachMedia(mutation, getChecklistPhotoUrls(input), 'checklistResults', input.id);
  mutation.recordChange('checklistResults', input.id, [caller.userId]);

  const failedPrompts = input.answers.filter(({ passed }) => !passed).map(({ prompt }) => prompt);
  if (failedPrompts.length === 0) return;
  await raiseAlert(mutation, {
    kind: 'failed_checklist',
    priority: result === 'failed' ? 'high' : 'low',
    detail: `${input.name}: ${failedPrompts.join(' · ')}`,
    vehicleId: input.vehicleId,
    jobId: input.jobId,
    checklistResultId: input.id,
  });
  if (input.type === 'prestart') {
    await updateVehicleFaults(mutation, input.vehicleId, (faults) =>
      addPrestartFaults(faults, input),
    );
  }
}

export async function submitChecklistResult(
  mutation: Mutation,
  input: ChecklistResultInput,
): Promise<void> {
  if (input.shiftId) await loadOwnShift(mutation, input.shiftId);
  if (input.jobId) await loadJobForCapture(mutation, input.jobId);
  await insertChecklistResult(mutation, input);
}
