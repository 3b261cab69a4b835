import { and, eq } from 'drizzle-orm';
import { matchRecord } from '../../db/companyRecords.ts';
import { documents, jobs, locations, projects, users, vehicles } from '../../db/schema/index.ts';
import { getMediaId } from '../../domain/media.ts';
import { ApiError } from '../../http/errors.ts';
import { attachMedia, loadMediaRow } from '../media/service.ts';
import type { Mutation } from '../sync/mutation.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';
import type { Document, DocumentInput } from './schemas.ts';

type DocumentOwner = Pick<Document, 'ownerType' | 'ownerId'>;

const OWNER_TABLES = {
  job: jobs,
  project: projects,
  location: locations,
  driver: users,
  vehicle: vehicles,
};

async function assertOwnerExists(
  { db, companyId }: Mutation,
  { ownerType, ownerId }: DocumentOwner,
): Promise<void> {
  const table = OWNER_TABLES[ownerType];
  const hasOwnerRole = ownerType === 'driver' ? eq(users.role, 'driver') : undefined;
  if ((await db.$count(table, and(matchRecord(table, companyId, ownerId), hasOwnerRole))) === 0) {
    throw new ApiError('invalid_reference', `ownerId ${ownerId} is not a ${ownerType}`);
  }
}

/** Any document of a file gives access to it, so a personal document must be its only one. */
async function assertFileShareable(
  { db, companyId }: Mutation,
  { fileUrl, personal }: DocumentInput,
): Promise<void> {
  const conflictCount = await db.$count(
    documents,
    and(
      eq(documents.companyId, companyId),
      eq(documents.fileUrl, fileUrl),
      personal ? undefined : eq(documents.personal, true),
    ),
  );
  if (conflictCount > 0) {
    throw new ApiError('duplicate_record', `A personal document cannot share fileUrl ${fileUrl}`);
  }
}

async function recordDocumentChange(
  mutation: Mutation,
  documentId: string,
  { ownerType, ownerId }: DocumentOwner,
): Promise<void> {
  if (ownerType === 'job') {
    const job = await loadVisibleRecord(mutation, 'jobs', ownerId);
    mutation.recordChange('jobs', job.id, [job.driverId]);
    return;
  }
  mutation.recordChange('documents', documentId, ownerType === 'driver' ? [ownerId] : 'allDrivers');
}

export async function addDocument(
  mutation: Mutation,
  documentId: string,
  input: DocumentInput,
): Promise<void> {
  const { db, companyId, caller, now } = mutation;
  if (input.personal && !caller.isAdmin) {
    throw new ApiError('forbidden', 'A personal document requires access level admin');
  }
  await assertOwnerExists(mutation, input);
  await attachMedia(mutation, [input.fileUrl], 'documents', documentId);
  await assertFileShareable(mutation, input);
  const { mime } = await loadMediaRow(mutation, getMediaId(input.fileUrl));
  await db.insert(documents).values({ ...input, companyId, id: documentId, mime, createdAt: now });
  await recordDocumentChange(mutation, documentId, input);
}

/** Archives a document, which also ends access to its file. The first removal stands. */
export async function removeDocument(mutation: Mutation, documentId: string): Promise<void> {
  const { db, companyId, caller, now } = mutation;
  const isDocument = matchRecord(documents, companyId, documentId);
  const document = await db.query.documents.findFirst({ where: isDocument });
  if (!document || (document.personal && !caller.isAdmin)) {
    throw new ApiError('not_found', `No document has documentId ${documentId}`);
  }
  await db
    .update(documents)
    .set({ archivedAt: document.archivedAt ?? now })
    .where(isDocument);
  await recordDocumentChange(mutation, documentId, document);
}
