import { useState, type ReactElement, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useCurrentUser } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useSaveAction } from '@/hooks/useSaveAction';
import type { Document } from '@/services/api/generated/api.schemas';
import { generateId } from '@/utils/ids';
import { DocumentDetails } from './DocumentDetails';
import { DocumentViewer } from './DocumentViewer';
import { FileCard } from './FileCard';

interface DocumentCardsProps {
  children: (renderCard: (document: Document) => ReactElement) => ReactNode;
}

/** Holds the viewer and the removal dialog for a set of cards, because list rows keep no state. */
export function DocumentCards({ children }: DocumentCardsProps): ReactNode {
  const { outbox, services } = useSession();
  const { role, isAdmin } = useCurrentUser();
  const [openDocument, setOpenDocument] = useState<Document | null>(null);
  const [documentToRemove, setDocumentToRemove] = useState<Document | null>(null);

  const removeDocument = useSaveAction((document: Document) =>
    outbox.enqueue('documentRemoval', {
      id: generateId(),
      document,
      archivedAt: services.clock.now().toISOString(),
    }),
  );

  function renderCard(document: Document): ReactElement {
    const canRemove = document.personal ? isAdmin : role === 'allocator';
    return (
      <FileCard
        key={document.id}
        file={document}
        onOpen={() => setOpenDocument(document)}
        onRemove={canRemove ? (): void => setDocumentToRemove(document) : undefined}
      >
        <DocumentDetails document={document} />
      </FileCard>
    );
  }

  return (
    <>
      {children(renderCard)}
      {openDocument && (
        <DocumentViewer document={openDocument} onClose={() => setOpenDocument(null)} />
      )}
      {documentToRemove && (
        <ConfirmDialog
          title="Remove this document?"
          message={`Drivers will no longer see “${documentToRemove.title}”.`}
          confirmLabel="Remove document"
          onConfirm={() => removeDocument(documentToRemove)}
          onClose={() => setDocumentToRemove(null)}
        />
      )}
    </>
  );
}
