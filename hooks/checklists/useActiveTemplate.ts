import type { ChecklistTemplate, ChecklistType } from '@/services/api/generated/api.schemas';
import { useRecords } from '../sync/useRecords';

/** Returns the company's template of a type that has only one in use: pre-start, fatigue or CML. */
export function useActiveTemplate(type: ChecklistType): ChecklistTemplate | undefined {
  return useRecords((records) =>
    Object.values(records.checklistTemplates).find(
      (template) => template.type === type && !template.archivedAt,
    ),
  );
}
