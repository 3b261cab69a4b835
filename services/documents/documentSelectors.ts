import { compareNames } from '@/server/src/domain/comparators';
import { isJobUnfinished } from '@/server/src/domain/jobs';
import { compareRunOrder } from '@/server/src/domain/runs';
import type { Document, DocumentOwnerType, Job } from '@/services/api/generated/api.schemas';
import type { Records } from '@/services/sync/records';
import { findOpenShift } from '@/services/sync/selectors';

function compareTitles(first: Document, second: Document): number {
  return compareNames(first.title, second.title);
}

/** Loads that were created together share their files; a driver needs each file listed once. */
function removeDuplicateFiles(documents: Document[]): Document[] {
  const documentsByFileUrl = new Map<string, Document>();
  for (const document of documents) {
    if (!documentsByFileUrl.has(document.fileUrl))
      documentsByFileUrl.set(document.fileUrl, document);
  }
  return [...documentsByFileUrl.values()];
}

/** Every document on the phone, personal ones included, by title. */
export function listDocuments(records: Records): Document[] {
  return [
    ...Object.values(records.documents).filter((document) => !document.archivedAt),
    ...Object.values(records.jobs).flatMap((job) => job.documents),
  ].sort(compareTitles);
}

export function listOwnerDocuments(
  records: Records,
  ownerType: Exclude<DocumentOwnerType, 'job'>,
  ownerId: string | null | undefined,
): Document[] {
  return Object.values(records.documents)
    .filter((document) => document.ownerType === ownerType && document.ownerId === ownerId)
    .filter((document) => !document.archivedAt)
    .sort(compareTitles);
}

/** The documents of the job, its project and its locations. */
export function listJobDocuments(records: Records, job: Job): Document[] {
  return removeDuplicateFiles([
    ...job.documents,
    ...listOwnerDocuments(records, 'project', job.projectId),
    ...listOwnerDocuments(records, 'location', job.originId),
    ...listOwnerDocuments(records, 'location', job.destinationId),
  ]);
}

/** What a driver needs offline: the documents of their unfinished jobs, their vehicle and their own. */
export function listRunDocuments(records: Records, driverId: string): Document[] {
  const runJobs = Object.values(records.jobs)
    .filter((job) => job.driverId === driverId && isJobUnfinished(job))
    .sort(compareRunOrder);
  return removeDuplicateFiles([
    ...runJobs.flatMap((job) => listJobDocuments(records, job)),
    ...listOwnerDocuments(records, 'vehicle', findOpenShift(records, driverId)?.vehicleId),
    ...listOwnerDocuments(records, 'driver', driverId),
  ]);
}

/** What a driver sees without the PIN, the run's documents first. */
export function listSharedDocuments(records: Records, driverId: string): Document[] {
  return removeDuplicateFiles([
    ...listRunDocuments(records, driverId),
    ...listDocuments(records),
  ]).filter((document) => !document.personal);
}
