import { DOCUMENT_FILE_ERROR_MESSAGES } from '@/constants/documentLabels';
import {
  DOCUMENT_MIMES,
  suggestDocumentTitle,
  validateDocumentFile,
} from '@/server/src/domain/documents';
import type { Document, DocumentOwnerType } from '@/services/api/generated/api.schemas';
import type { Session } from '@/services/session/session';
import { generateId } from '@/utils/ids';

/** A file in the upload queue that has no owner yet. It is plain JSON, so a form draft can hold it. */
export interface DocumentDraft extends Pick<Document, 'title' | 'fileUrl' | 'mime'> {
  personal?: boolean;
}

/** Both fields are absent when the user cancels. */
interface PickResult {
  draft?: DocumentDraft;
  errorMessage?: string;
}

export async function pickDocumentDraft({ services, media }: Session): Promise<PickResult> {
  try {
    const file = await services.documentPicker.pickFile(DOCUMENT_MIMES);
    if (!file) return {};
    const fileError = validateDocumentFile(file);
    if (fileError) return { errorMessage: DOCUMENT_FILE_ERROR_MESSAGES[fileError] };
    const fileUrl = await media.queueFile(file.uri);
    return { draft: { title: suggestDocumentTitle(file.name), fileUrl, mime: file.mime } };
  } catch {
    return { errorMessage: DOCUMENT_FILE_ERROR_MESSAGES.unreadable };
  }
}

/** The same `drafts` may be queued for several owners; each file is uploaded once. */
export async function queueDocuments(
  { outbox, services }: Session,
  ownerType: DocumentOwnerType,
  ownerId: string,
  drafts: DocumentDraft[],
): Promise<void> {
  for (const { personal = false, ...draft } of drafts) {
    await outbox.enqueue('documentUpload', {
      ...draft,
      id: generateId(),
      ownerType,
      ownerId,
      personal,
      createdAt: services.clock.now().toISOString(),
    });
  }
}
