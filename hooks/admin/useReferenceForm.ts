import type { FieldErrors, FieldValues } from 'react-hook-form';
import { REFERENCE_LABELS } from '@/constants/adminLabels';
import { createUniqueNameCheck } from '@/services/admin/formFields';
import type { ReferenceFormDefinition, SavedDetails } from '@/services/admin/referenceForm';
import type { AdminSaveEntity } from '@/services/sync/operations/admin';
import { capitaliseFirstLetter } from '@/utils/textFormat';
import { useRecord, useRecordList } from '../sync/useRecords';
import { useAdminForm, type AdminForm } from './useAdminForm';

/** The form of a vehicle, location, project or checklist, with the props of its AdminFormScreen. */
export function useReferenceForm<Entity extends AdminSaveEntity, Values extends FieldValues>(
  definition: ReferenceFormDefinition<Entity, Values>,
  recordId: string | undefined,
  onInvalid?: (errors: FieldErrors<Values>) => void,
): AdminForm<Entity, Values> & { title: string; saveLabel: string } {
  const { entity, entityType, blankValues, convertToForm, createSchema } = definition;
  const { noun } = REFERENCE_LABELS[entityType];
  const record = useRecord(entityType, recordId) as SavedDetails<Entity> | undefined;
  const adminForm = useAdminForm({
    entity,
    recordId,
    record,
    storedValues: record ? convertToForm(record) : blankValues,
    convertToForm,
    schema: createSchema(createUniqueNameCheck(useRecordList(entityType), recordId)),
    savedMessage: capitaliseFirstLetter(`${noun} saved`),
    onInvalid,
  });
  return { ...adminForm, title: `${recordId ? 'Edit' : 'New'} ${noun}`, saveLabel: `Save ${noun}` };
}
