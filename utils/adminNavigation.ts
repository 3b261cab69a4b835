import { REFERENCE_LABELS } from '@/constants/adminLabels';
import type { ReferenceType } from '@/server/src/domain/referenceData';

export function buildEditHref(entityType: ReferenceType, recordId: string): string {
  return `${REFERENCE_LABELS[entityType].listPath}/${recordId}/edit`;
}
