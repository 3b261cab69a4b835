import { findMassBlock, type DepartureContext, type MassBlock } from '../../domain/mass.ts';
import { raiseAlert } from '../alerts/service.ts';
import { loadChecklistResults } from '../checklistResults/records.ts';
import type { JobStep } from '../jobSteps/schemas.ts';
import { loadChecklistTemplates } from '../referenceData/records.ts';
import type { Mutation } from '../sync/mutation.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';

const BREACH_DETAILS: Record<MassBlock, string> = {
  unweighed: 'Departed without weighing',
  over_limit: 'Departed over the mass limit',
  cml_unchecked: 'Departed without the concessional mass checklist',
  cml_failed: 'Departed after failing the concessional mass checklist',
};

/** Raises an alert when mass should have stopped the calling driver's Depart step. */
export async function reportMassBreach(
  mutation: Mutation,
  job: DepartureContext['job'],
  { occurredAt, vehicleId }: JobStep,
): Promise<void> {
  const vehicle = await loadVisibleRecord(mutation, 'vehicles', vehicleId);
  const selection = { workingSetAt: new Date(occurredAt) };
  const templates = vehicle.cmlEnrolled ? await loadChecklistTemplates(mutation, selection) : [];
  const hasCmlTemplate = templates.some(({ type, archivedAt }) => type === 'cml' && !archivedAt);
  const checklistResults = hasCmlTemplate ? await loadChecklistResults(mutation, selection) : [];

  const block = findMassBlock({ job, vehicle, hasCmlTemplate, checklistResults });
  if (!block) return;
  await raiseAlert(mutation, {
    kind: 'over_mass',
    priority: 'high',
    detail: BREACH_DETAILS[block],
    jobId: job.id,
    vehicleId,
  });
}
