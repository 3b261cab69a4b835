import { DOCUMENT_OWNER_TYPES, type DocumentFileError } from '@/server/src/domain/documents';
import { MAX_DOCUMENT_BYTES } from '@/server/src/domain/limits';
import type { DocumentOwnerType } from '@/services/api/generated/api.schemas';
import type { IconName } from './icons';

const MAX_SIZE_TEXT = `${MAX_DOCUMENT_BYTES / 1024 / 1024} MB`;

export const DOCUMENT_FILE_HINT = `PDF, JPEG or PNG, up to ${MAX_SIZE_TEXT}`;

export const DOCUMENT_FILE_ERROR_MESSAGES: Record<DocumentFileError | 'unreadable', string> = {
  unsupported_type: 'Choose a PDF, JPEG or PNG file.',
  empty: 'That file is empty. Choose another.',
  too_large: `That file is over ${MAX_SIZE_TEXT}. Choose a smaller one.`,
  unreadable: "Couldn't copy that file. Check that it's downloaded and the phone has free storage.",
};

export const DOCUMENT_OWNER_LABELS: Record<DocumentOwnerType, { label: string; icon: IconName }> = {
  job: { label: 'Job', icon: 'cube-outline' },
  project: { label: 'Project', icon: 'briefcase-outline' },
  location: { label: 'Location', icon: 'location-outline' },
  driver: { label: 'Driver', icon: 'person-outline' },
  vehicle: { label: 'Vehicle', icon: 'bus-outline' },
};

export const DOCUMENT_OWNER_OPTIONS = DOCUMENT_OWNER_TYPES.map((value) => ({
  value,
  label: DOCUMENT_OWNER_LABELS[value].label,
}));
