import { canArchiveTemplate, listReplacedTemplates } from '../../domain/checklistTemplates.ts';
import type { ReferenceType } from '../../domain/referenceData.ts';
import { ApiError } from '../../http/errors.ts';
import { loadChecklistTemplates } from '../referenceData/records.ts';
import type { ChecklistTemplate } from '../referenceData/schemas.ts';
import type { Mutation } from '../sync/mutation.ts';
import { loadVisibleRecord } from '../sync/recordLoaders.ts';
import type { DetailsSave } from './mergeDetails.ts';
import { saveReferenceRecord, updateArchivedAt } from './referenceRecords.ts';
import type { TemplateDetails } from './schemas.ts';

async function archiveReplacedTemplates(
  mutation: Mutation,
  template: Pick<ChecklistTemplate, 'id' | 'type'>,
): Promise<void> {
  const templates = await loadChecklistTemplates(mutation, {
    workingSetAt: new Date(mutation.now),
  });
  for (const { id } of listReplacedTemplates(templates, template)) {
    await updateArchivedAt(mutation, 'checklistTemplates', id, mutation.now);
  }
}

/** A new pre-start, fatigue or CML template archives the one in use. */
export async function saveChecklistTemplate(
  mutation: Mutation,
  id: string,
  save: DetailsSave<TemplateDetails>,
): Promise<void> {
  const { type } = save.details;
  const [stored] = await loadChecklistTemplates(mutation, { ids: [id] });
  if (stored && stored.type !== type) {
    throw new ApiError('invalid_request', `type must stay ${stored.type}, received ${type}`);
  }
  await saveReferenceRecord(mutation, 'checklistTemplates', id, save);
  if (!stored) await archiveReplacedTemplates(mutation, { id, type });
}

/** Restoring a pre-start, fatigue or CML template archives the one in use. */
export async function setArchived(
  mutation: Mutation,
  entityType: ReferenceType,
  id: string,
  isArchived: boolean,
): Promise<void> {
  const record = await loadVisibleRecord(mutation, entityType, id);
  const isTemplate = 'items' in record;
  if (isTemplate && isArchived && !record.archivedAt && !canArchiveTemplate(record)) {
    throw new ApiError('last_prestart', `Template ${id} is the pre-start template in use`);
  }
  await updateArchivedAt(
    mutation,
    entityType,
    id,
    isArchived ? (record.archivedAt ?? mutation.now) : null,
  );
  if (isTemplate && !isArchived) await archiveReplacedTemplates(mutation, record);
}
