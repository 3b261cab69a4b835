import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { createJobFormSchema, type JobForm, type JobFormRules } from '@/services/jobs/jobForm';
import { isDeepEqual, listChangedFields, pickChangedFields } from '@/utils/fieldChanges';
import { useTimeZone } from '../session/useAccount';
import { useSession } from '../session/useSession';
import { useSaveAction } from '../useSaveAction';

/** What the user typed, with the values that it was typed over. */
interface JobDraft {
  base: JobForm;
  values: JobForm;
}

interface JobFormOptions extends JobFormRules {
  draftKey: string;
  /** The values of the fields that the user has not edited. It may change while the form is open. */
  base: JobForm;
  /** An edit that the server refused, to restore beneath any draft. */
  refusedEdit?: JobDraft;
  onSave: (values: JobForm) => Promise<void>;
}

export interface JobFormController {
  form: UseFormReturn<JobForm>;
  draftKey: string;
  isDraftRestored: boolean;
  /** The fields of `base` that have changed since the user began the edit. */
  remoteChanges: (keyof JobForm)[];
  submit: () => void;
}

/** A job form that keeps a draft, and merges the user's edits over `base` field by field. */
export function useJobForm({
  draftKey,
  base,
  refusedEdit,
  onSave,
  ...rules
}: JobFormOptions): JobFormController {
  const { drafts } = useSession();
  const [draft] = useState(() => drafts.read<JobDraft>(draftKey));
  const [initialBase] = useState(refusedEdit?.base ?? draft?.base ?? base);
  const mergedBaseRef = useRef(base);
  const form = useForm<JobForm>({
    defaultValues: {
      ...base,
      ...(refusedEdit && pickChangedFields(refusedEdit.base, refusedEdit.values)),
      ...(draft && pickChangedFields(draft.base, draft.values)),
    },
    resolver: zodResolver(createJobFormSchema(useTimeZone(), rules)),
  });
  const { getValues, setValue, subscribe } = form;
  // The user's own save changes `base` too, which must be neither merged nor reported.
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const isEditing = !isSubmitting && !isSubmitSuccessful;

  useEffect(() => {
    if (!isEditing) return;
    return subscribe({
      formState: { values: true },
      callback: () => {
        const values = getValues();
        if (isDeepEqual(values, mergedBaseRef.current)) void drafts.remove(draftKey);
        else void drafts.save(draftKey, { base: mergedBaseRef.current, values });
      },
    });
  }, [isEditing, drafts, draftKey, subscribe, getValues]);

  useEffect(() => {
    if (!isEditing) return;
    const previousBase = mergedBaseRef.current;
    mergedBaseRef.current = base;
    for (const field of listChangedFields(previousBase, base)) {
      if (isDeepEqual(getValues(field), previousBase[field])) setValue(field, base[field]);
    }
  }, [isEditing, base, getValues, setValue]);

  const submit = useSaveAction(async () => {
    if (isSubmitSuccessful) return;
    await form.handleSubmit(async (values) => {
      await onSave(values);
      void drafts.remove(draftKey);
    })();
  });

  return {
    form,
    draftKey,
    isDraftRestored: draft !== undefined,
    remoteChanges: isEditing ? listChangedFields(initialBase, base) : [],
    submit,
  };
}
