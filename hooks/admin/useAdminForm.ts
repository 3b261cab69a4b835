import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import type { SavedDetails } from '@/services/admin/referenceForm';
import { listRefusedSaves } from '@/services/admin/refusedSaves';
import type { ErrorCode } from '@/services/api/generated/api.schemas';
import type { OutboxPayloads } from '@/services/sync/operations';
import type { AdminSaveEntity } from '@/services/sync/operations/admin';
import { pickChangedFields } from '@/utils/fieldChanges';
import { generateId } from '@/utils/ids';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { useSession } from '../session/useSession';
import { useUnsyncedItems } from '../sync/useSyncStatus';
import { useSaveAction } from '../useSaveAction';
import { useFormRevalidation } from './useFormRevalidation';

interface AdminFormOptions<Entity extends AdminSaveEntity, Values extends FieldValues> {
  entity: Entity;
  /** Undefined creates a record. */
  recordId: string | undefined;
  record: SavedDetails<Entity> | undefined;
  /** `record` as form values, or the blank form. */
  storedValues: Values;
  convertToForm: (details: SavedDetails<Entity>) => Values;
  schema: z.ZodType<SavedDetails<Entity>, Values>;
  savedMessage: string;
  onInvalid?: (errors: FieldErrors<Values>) => void;
}

/** What the user typed, and the record that it was typed over. */
interface UnsavedEdit<Entity extends AdminSaveEntity, Values> {
  values: Values;
  base: SavedDetails<Entity> | undefined;
}

export interface AdminFormActions {
  saveForm: () => void;
  /** Null unless the form opened with a draft. */
  discardDraft: (() => void) | null;
  refusalCode: ErrorCode | undefined;
}

export interface AdminForm<
  Entity extends AdminSaveEntity,
  Values extends FieldValues,
> extends AdminFormActions {
  form: UseFormReturn<Values, unknown, SavedDetails<Entity>>;
}

/**
 * A form that saves one record through the outbox. It opens with the edited fields of the draft, or
 * else of a refused save, over `storedValues`. Saving replaces the refused save.
 */
export function useAdminForm<Entity extends AdminSaveEntity, Values extends FieldValues>(
  options: AdminFormOptions<Entity, Values>,
): AdminForm<Entity, Values> {
  const { entity, recordId, record, storedValues, convertToForm } = options;
  const { outbox, drafts, services } = useSession();
  const [refusedSave, ...heldSaves] = listRefusedSaves(useUnsyncedItems(), entity, recordId);

  function applyEdit({ base, values }: UnsavedEdit<Entity, Values>): Values {
    if (!record || !base) return values;
    return { ...storedValues, ...pickChangedFields(convertToForm(base), values) };
  }

  const savedValues = refusedSave
    ? applyEdit({
        base: refusedSave.payload.baseDetails,
        values: convertToForm((heldSaves.at(-1) ?? refusedSave).payload.details),
      })
    : storedValues;
  const draftKey = `${entity}.${recordId ?? 'new'}`;
  const [draft, setDraft] = useState(() => drafts.read<UnsavedEdit<Entity, Values>>(draftKey));
  const [base, setBase] = useState(draft?.base ?? record);
  const form = useForm({
    defaultValues: (draft ? applyEdit(draft) : savedValues) as DefaultValues<Values>,
    resolver: zodResolver(options.schema),
  });
  useFormRevalidation(form);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          if (name) void drafts.save(draftKey, { base, values });
        },
      }),
    [base, drafts, draftKey, subscribe],
  );

  async function saveDetails(details: SavedDetails<Entity>): Promise<void> {
    await outbox.enqueue(entity, {
      id: refusedSave?.id ?? generateId(),
      recordId: recordId ?? generateId(),
      details,
      // The form has shown the refusal over the current record, so this save overrides a conflict.
      baseDetails: refusedSave ? undefined : base,
      savedAt: services.clock.now().toISOString(),
    } as OutboxPayloads[Entity]);
    await Promise.all(heldSaves.map(({ id }) => outbox.remove(id)));
    void drafts.remove(draftKey);
    showToast('success', options.savedMessage);
    goBack();
  }

  function discardDraft(): void {
    form.reset(savedValues);
    setDraft(undefined);
    setBase(record);
    void drafts.remove(draftKey);
  }

  return {
    form,
    saveForm: useSaveAction(form.handleSubmit(saveDetails, options.onInvalid)),
    discardDraft: draft ? discardDraft : null,
    refusalCode: refusedSave?.failure?.code,
  };
}
