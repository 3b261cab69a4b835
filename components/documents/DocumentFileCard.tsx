import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { RequirementCard } from '@/components/capture/RequirementCard';
import { FormTextField } from '@/components/ui/FormTextField';
import { FocusTarget } from '@/components/ui/ScrollArea';
import type { DocumentForm } from '@/hooks/documents/useDocumentForm';
import type { DocumentDraft } from '@/services/documents/documentDrafts';
import { DocumentDraftField } from './DocumentDraftField';

export function DocumentFileCard({ form }: { form: UseFormReturn<DocumentForm> }): ReactNode {
  const {
    field: { ref, value: files, onChange: setFiles },
    fieldState,
  } = useController({ control: form.control, name: 'files' });

  /** The title follows the file's name until the user has typed their own. */
  function changeFiles(newFiles: DocumentDraft[]): void {
    const isTitleSuggested = form.getValues('title') === (files[0]?.title ?? '');
    const suggestedTitle = newFiles[0]?.title ?? '';
    setFiles(newFiles);
    if (isTitleSuggested)
      form.setValue('title', suggestedTitle, { shouldValidate: suggestedTitle !== '' });
  }

  return (
    <RequirementCard icon="document-attach-outline" title="File" isDone={files.length > 0}>
      <FocusTarget ref={ref}>
        <DocumentDraftField
          maxCount={1}
          value={files}
          onChange={changeFiles}
          error={fieldState.error?.message}
        />
      </FocusTarget>
      <FormTextField control={form.control} name="title" label="Title" returnKeyType="done" />
    </RequirementCard>
  );
}
