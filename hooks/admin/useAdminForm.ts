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
import { listRefusedSaves } from '@/services/admin/refusedSaves';
import type { ErrorCode } from '@/services/api/generated/api.schemas';
import type { OutboxPayloads } from '@/services/sync/operations';
import type { AdminSaveEntity } from '@/services/sync/operations/admin';
import { generateId } from '@/utils/ids';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { useSession } from '../session/useSession';
import { useUnsyncedItems } from '../sync/useSyncStatus';
import { useDraftAutosave } from '../useDraft';
import { useSaveAction } from '../useSaveAction';

interface AdminFormOptions<Entity, Values extends FieldValues, Details> {
  entity: Entity;
  /** Undefined creates a record. */
  recordId: string | undefined;
  /** The record as it is stored, or the blank form. */
  storedValues: Values;
  convertToForm: (details: Details) => Values;
  schema: z.ZodType<Details, Values>;
  savedMessage: string;
  onInvalid?: (errors: FieldErrors<Values>) => void;
}

export interface AdminFormActions {
  saveForm: () => void;
  /** Null unless the form opened with a draft. */
  discardDraft: (() => void) | null;
  refusalCode: ErrorCode | undefined;
}

/** react-hook-form revalidates only the edited field, but editing the GML can fix the CML's error. */
function useFormRevalidation<Values extends FieldValues, Output>({
  subscribe,
  trigger,
  formState: { isSubmitted },
}: UseFormReturn<Values, unknown, Output>): void {
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => {
        if (type === 'change') void trigger();
      },
    });
  }, [isSubmitted, subscribe, trigger]);
}

/**
 * A form that saves one record through the outbox. It opens with the draft, else with the values of
 * a refused save, else with `storedValues`. Saving replaces the refused save.
 */
export function useAdminForm<Entity extends AdminSaveEntity, Values extends FieldValues>(
  options: AdminFormOptions<Entity, Values, OutboxPayloads[Entity]['details']>,
): AdminFormActions & { form: UseFormReturn<Values, unknown, OutboxPayloads[Entity]['details']> } {
  const { entity, recordId, storedValues, convertToForm, schema, savedMessage, onInvalid } =
    options;
  const { outbox, drafts, services } = useSession();
  const refusedSaves = listRefusedSaves(useUnsyncedItems(), entity, recordId);
  const [refusedSave, ...heldSaves] = refusedSaves;
  const refusedDetails = refusedSaves.at(-1)?.payload.details;
  const baseValues = refusedDetails ? convertToForm(refusedDetails) : storedValues;

  const draftKey = `${entity}.${recordId ?? 'new'}`;
  const [restoredDraft, setRestoredDraft] = useState(() => drafts.read<Values>(draftKey));
  const form = useForm({
    defaultValues: (restoredDraft ?? baseValues) as DefaultValues<Values>,
    resolver: zodResolver(schema),
  });
  useDraftAutosave(draftKey, form);
  useFormRevalidation(form);

  async function saveDetails(details: OutboxPayloads[Entity]['details']): Promise<void> {
    await outbox.enqueue(entity, {
      id: refusedSave?.id ?? generateId(),
      recordId: recordId ?? generateId(),
      details,
      savedAt: services.clock.now().toISOString(),
    } as OutboxPayloads[Entity]);
    await Promise.all(heldSaves.map(({ id }) => outbox.remove(id)));
    void drafts.remove(draftKey);
    showToast('success', savedMessage);
    goBack();
  }

  function discardDraft(): void {
    form.reset(baseValues);
    setRestoredDraft(undefined);
    void drafts.remove(draftKey);
  }

  return {
    form,
    saveForm: useSaveAction(form.handleSubmit(saveDetails, onInvalid)),
    discardDraft: restoredDraft ? discardDraft : null,
    refusalCode: refusedSave?.failure?.code,
  };
}
