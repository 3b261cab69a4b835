import { MAX_DOCUMENT_BYTES, MAX_NAME_LENGTH } from './limits.ts';

export const DOCUMENT_OWNER_TYPES = ['job', 'project', 'location', 'driver', 'vehicle'] as const;

export const PDF_MIME = 'application/pdf';
export const DOCUMENT_MIMES = [PDF_MIME, 'image/jpeg', 'image/png'];

export type DocumentFileError = 'unsupported_type' | 'empty' | 'too_large';

/** The phone's check before it queues a file. The server checks the bytes themselves. */
export function validateDocumentFile(file: {
  mime: string;
  sizeBytes: number;
}): DocumentFileError | null {
  if (!DOCUMENT_MIMES.includes(file.mime)) return 'unsupported_type';
  if (file.sizeBytes === 0) return 'empty';
  return file.sizeBytes > MAX_DOCUMENT_BYTES ? 'too_large' : null;
}

/** Example: "Site traffic plan" for "Site_traffic_plan.pdf". */
export function suggestDocumentTitle(fileName: string): string {
  const baseName = fileName.replace(/\.(pdf|jpe?g|png)$/i, '').replace(/[_\s]+/g, ' ');
  return baseName.trim().slice(0, MAX_NAME_LENGTH) || 'Document';
}
