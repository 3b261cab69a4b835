import { randomUUID } from 'node:crypto';
import { uploadMedia } from './apiActions.ts';
import { requireSuccess } from './apiClient.ts';

export const PDF_CONTENT = Buffer.from('%PDF-1.4\n%%EOF\n');

export async function uploadDocumentFile(client, content = PDF_CONTENT) {
  return requireSuccess(await uploadMedia(client, content, { purpose: 'document' })).url;
}

export async function buildDocument(client, ownerType, owner, overrides = {}) {
  return {
    id: randomUUID(),
    ownerType,
    ownerId: owner.id,
    title: 'Site rules',
    personal: false,
    fileUrl: overrides.fileUrl ?? (await uploadDocumentFile(client)),
    ...overrides,
  };
}

export function putDocument(client, document) {
  return client.put(`/documents/${document.id}`, document);
}

export async function addDocument(client, ownerType, owner, overrides = {}) {
  const document = await buildDocument(client, ownerType, owner, overrides);
  requireSuccess(await putDocument(client, document));
  return document;
}

export function removeDocument(client, document) {
  return client.put(`/documents/${document.id}/removal`, { mutationId: randomUUID() });
}
