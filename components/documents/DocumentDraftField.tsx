import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { DOCUMENT_FILE_HINT } from '@/constants/documentLabels';
import { useDocumentPicker } from '@/hooks/documents/useDocumentPicker';
import type { DocumentDraft } from '@/services/documents/documentDrafts';
import { DocumentViewer } from './DocumentViewer';
import { FileCard } from './FileCard';

interface DocumentDraftFieldProps {
  value: DocumentDraft[];
  onChange: (drafts: DocumentDraft[]) => void;
  maxCount?: number;
  error?: string;
}

/** Collects files in a form. Pass its value to queueDocuments when the form is saved. */
export function DocumentDraftField({
  value,
  onChange,
  maxCount = Infinity,
  error,
}: DocumentDraftFieldProps): ReactNode {
  const [openDraft, setOpenDraft] = useState<DocumentDraft | null>(null);
  const { pickDocument, errorMessage } = useDocumentPicker((draft) => onChange([...value, draft]));
  const shownError = errorMessage ?? error;

  return (
    <Column>
      {value.map((draft) => (
        <FileCard
          key={draft.fileUrl}
          file={draft}
          onOpen={() => setOpenDraft(draft)}
          onRemove={() => onChange(value.filter(({ fileUrl }) => fileUrl !== draft.fileUrl))}
        >
          <Text variant="caption" color="muted">
            Uploads when you save
          </Text>
        </FileCard>
      ))}
      {value.length < maxCount && (
        <Column gap="xs">
          <Button
            size="compact"
            variant="outline"
            icon="attach-outline"
            label="Choose a file"
            onPress={pickDocument}
          />
          <FieldError message={shownError} />
          {!shownError && (
            <Text variant="caption" color="muted">
              {DOCUMENT_FILE_HINT}
            </Text>
          )}
        </Column>
      )}
      {openDraft && <DocumentViewer document={openDraft} onClose={() => setOpenDraft(null)} />}
    </Column>
  );
}
