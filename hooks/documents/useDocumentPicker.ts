import { useState } from 'react';
import { pickDocumentDraft, type DocumentDraft } from '@/services/documents/documentDrafts';
import { useSession } from '../session/useSession';
import { useSaveAction } from '../useSaveAction';

interface DocumentPickerState {
  pickDocument: () => void;
  /** Why the last chosen file cannot be used. */
  errorMessage: string | undefined;
}

export function useDocumentPicker(onPick: (draft: DocumentDraft) => void): DocumentPickerState {
  const session = useSession();
  const [errorMessage, setErrorMessage] = useState<string>();
  const pickDocument = useSaveAction(async () => {
    const result = await pickDocumentDraft(session);
    setErrorMessage(result.errorMessage);
    if (result.draft) onPick(result.draft);
  });
  return { pickDocument, errorMessage };
}
