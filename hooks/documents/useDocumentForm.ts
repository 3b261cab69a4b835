import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { DOCUMENT_OWNER_TYPES } from '@/server/src/domain/documents';
import { queueDocuments, type DocumentDraft } from '@/services/documents/documentDrafts';
import { useCurrentUser } from '../session/useAccount';
import { useSession } from '../session/useSession';
import { useDraftAutosave } from '../useDraft';
import { useSaveAction } from '../useSaveAction';

export const documentOwnerSchema = z.object({
  ownerType: z.enum(DOCUMENT_OWNER_TYPES),
  ownerId: z.uuid('Choose what it belongs to'),
});

const documentFormSchema = documentOwnerSchema.extend({
  files: z.array(z.custom<DocumentDraft>()).min(1, 'Choose the file to upload'),
  title: z.string().trim().min(1, 'Enter a title'),
  personal: z.boolean(),
});

export type DocumentForm = z.infer<typeof documentFormSchema>;

const EMPTY_FORM: DocumentForm = {
  files: [],
  title: '',
  ownerType: 'location',
  ownerId: '',
  personal: true,
};

export function useDocumentForm(
  fixedOwner: z.infer<typeof documentOwnerSchema> | undefined,
  onSaved: () => void,
): { form: UseFormReturn<DocumentForm>; saveDocument: () => void } {
  const session = useSession();
  const { isAdmin } = useCurrentUser();
  const draftKey = `documentForm.${fixedOwner?.ownerId ?? 'new'}`;
  const form = useForm({
    defaultValues: session.drafts.read<DocumentForm>(draftKey) ?? { ...EMPTY_FORM, ...fixedOwner },
    resolver: zodResolver(documentFormSchema),
  });
  useDraftAutosave(draftKey, form);

  const saveDocument = useSaveAction(
    form.handleSubmit(async ({ files, title, ownerType, ownerId, ...values }) => {
      const personal = values.personal && isAdmin && ownerType === 'driver';
      const drafts = files.map((file) => ({ ...file, title, personal }));
      await queueDocuments(session, ownerType, ownerId, drafts);
      void session.drafts.remove(draftKey);
      onSaved();
    }),
  );
  return { form, saveDocument };
}
