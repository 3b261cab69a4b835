import { getMediaId } from '@/server/src/domain/media';
import type { Session } from '@/services/session/session';
import { coalesceCalls } from '@/utils/coalesceCalls';
import type { DocumentDraft } from './documentDrafts';
import { listRunDocuments } from './documentSelectors';

const MAX_FILE_NAME_LENGTH = 60;

export function buildSavedFileQueryKey(fileUrl: string): string[] {
  return ['isFileSaved', fileUrl];
}

/** Returns a local URI, downloading the file first if need be. */
export async function saveDocumentFile(
  { media, queryClient }: Session,
  fileUrl: string,
): Promise<string> {
  const uri = await media.getLocalUri(fileUrl);
  await queryClient.invalidateQueries({ queryKey: buildSavedFileQueryKey(fileUrl) });
  return uri;
}

/** Copies a PDF to a name that viewers recognise, in the directory that sign-out deletes. */
export async function createNamedPdfCopy(
  session: Session,
  { title, fileUrl }: DocumentDraft,
): Promise<string> {
  const { cacheFiles } = session.services;
  const baseName = title.replace(/[^a-z0-9]+/gi, '-').slice(0, MAX_FILE_NAME_LENGTH);
  const path = `${session.userId}/documents/${getMediaId(fileUrl)}/${baseName}.pdf`;
  await cacheFiles.copyFromUri(await saveDocumentFile(session, fileUrl), path);
  const uri = await cacheFiles.getUri(path);
  if (!uri) throw new Error(`The copied file at path ${path} does not exist`);
  return uri;
}

/** After each sync, downloads the documents that a driver needs offline and does not have yet. */
export function startDocumentPrefetch(session: Session): void {
  const { recordsStore, syncStatusStore, accountStore, media, userId } = session;
  const prefetchDocuments = coalesceCalls(async () => {
    for (const { fileUrl } of listRunDocuments(recordsStore.getState().records, userId)) {
      if (await media.findLocalUri(fileUrl)) continue;
      // The card says that the file is not saved, and the next sync tries again.
      await saveDocumentFile(session, fileUrl).catch(() => undefined);
    }
  });
  syncStatusStore.subscribe(({ lastSyncedAt }, previous) => {
    const isDriver = accountStore.getState().user.role === 'driver';
    if (isDriver && lastSyncedAt !== previous.lastSyncedAt) void prefetchDocuments();
  });
}
