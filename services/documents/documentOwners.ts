import { isJobUnfinished } from '@/server/src/domain/jobs';
import type { Document, DocumentOwnerType } from '@/services/api/generated/api.schemas';
import type { Records } from '@/services/sync/records';
import { formatJobNumber } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';

/** Examples: "North Quarry", "XQ41TR", "J-1043 · Example Civil". */
export function getDocumentOwnerName(
  records: Records,
  { ownerType, ownerId }: Pick<Document, 'ownerType' | 'ownerId'>,
): string {
  const job = records.jobs[ownerId];
  const names = {
    job: job && joinDetails(formatJobNumber(job), job.customer),
    project: records.projects[ownerId]?.name,
    location: records.locations[ownerId]?.name,
    driver: records.users[ownerId]?.name,
    vehicle: records.vehicles[ownerId]?.rego,
  };
  return names[ownerType] ?? '';
}

/** The ids of the records that a new document can be attached to. */
export function listDocumentOwnerIds(records: Records, ownerType: DocumentOwnerType): string[] {
  const owners: Record<DocumentOwnerType, { id: string; archivedAt?: string | null }[]> = {
    job: Object.values(records.jobs).filter(isJobUnfinished),
    project: Object.values(records.projects),
    location: Object.values(records.locations),
    driver: Object.values(records.users).filter((user) => user.role === 'driver'),
    vehicle: Object.values(records.vehicles),
  };
  return owners[ownerType].filter((owner) => !owner.archivedAt).map((owner) => owner.id);
}
