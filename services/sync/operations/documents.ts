import { addDocument, removeDocument } from '@/services/api/generated/api';
import type { Document, RecordSet } from '@/services/api/generated/api.schemas';
import type { Records } from '../records';
import type { OutboxOperation } from './operation';

/** A job holds its own documents; all others are records of their own. */
function applyDocument(document: Document, records: Records): RecordSet {
  if (document.ownerType !== 'job') return { documents: [document] };
  const job = records.jobs[document.ownerId];
  if (!job) return {};
  const otherDocuments = job.documents.filter(({ id }) => id !== document.id);
  const documents = document.archivedAt ? otherDocuments : [...otherDocuments, document];
  return { jobs: [{ ...job, documents }] };
}

const documentUpload: OutboxOperation<Omit<Document, 'archivedAt'>> = {
  kind: 'edit',
  send: ({ id, mime, createdAt, ...input }, api) => addDocument(id, input, api),
  apply: (document, records) => applyDocument({ ...document, archivedAt: null }, records),
  getRecordIds: ({ id, ownerId }) => ({ writes: [id], reads: [ownerId] }),
  getMedia: ({ fileUrl, mime }) => [{ url: fileUrl, mime, purpose: 'document' }],
  describe: ({ title }) => ({ icon: 'attach-outline', title: 'Document added', detail: title }),
};

const documentRemoval: OutboxOperation<{ id: string; document: Document; archivedAt: string }> = {
  kind: 'edit',
  send: ({ id, document }, api) => removeDocument(document.id, { mutationId: id }, api),
  apply: ({ document, archivedAt }, records) => applyDocument({ ...document, archivedAt }, records),
  getRecordIds: ({ document }) => ({ writes: [document.id] }),
  describe: ({ document }) => ({
    icon: 'trash-outline',
    title: 'Document removed',
    detail: document.title,
  }),
};

export const documentOperations = { documentUpload, documentRemoval };
