import type { AxiosRequestConfig } from 'axios';
import type { ChangeSet, ImportPreview, ImportType } from '@/services/api/generated/api.schemas';
import { FILE_TRANSFER_TIMEOUT_MS } from '@/services/api/httpClient';
import type { PickedFile } from '@/services/device/documentPicker';
import type { Session } from '@/services/session/session';
import { generateId } from '@/utils/ids';

/** File providers disagree on the type of a CSV file. */
export const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

// The generated client takes a Blob, which React Native cannot build from bytes.
const CSV_REQUEST: AxiosRequestConfig = {
  headers: { 'Content-Type': 'text/csv' },
  timeout: FILE_TRANSFER_TIMEOUT_MS,
};

export async function previewCsvFile(
  { api }: Session,
  importType: ImportType,
  file: PickedFile,
): Promise<ImportPreview> {
  const bytes = await file.readBytes();
  return (await api.post<ImportPreview>(`/imports/${importType}/preview`, bytes, CSV_REQUEST)).data;
}

/** Returns the number of records that were added. */
export async function importCsvFile(
  { api, recordCache }: Session,
  importType: ImportType,
  file: PickedFile,
): Promise<number> {
  const { data } = await api.post<ChangeSet>(`/imports/${importType}`, await file.readBytes(), {
    ...CSV_REQUEST,
    params: { mutationId: generateId() },
  });
  await recordCache.applyWriteResult(data);
  return data.records[importType]?.length ?? 0;
}
