import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { MediaImage } from '@/components/media/MediaImage';
import { ZoomView } from '@/components/media/ZoomView';
import { EmptyState } from '@/components/ui/EmptyState';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { StackHeader } from '@/components/ui/Headers';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useIsFileSaved } from '@/hooks/documents/useIsFileSaved';
import { useSession } from '@/hooks/session/useSession';
import { PDF_MIME } from '@/server/src/domain/documents';
import type { DocumentDraft } from '@/services/documents/documentDrafts';
import { createNamedPdfCopy, saveDocumentFile } from '@/services/documents/documentFiles';
import { ExternalPdf } from './ExternalPdf';

interface DocumentViewerProps {
  document: DocumentDraft;
  onClose: () => void;
}

function DocumentContent({ document, onClose }: DocumentViewerProps): ReactNode {
  const session = useSession();
  const { pdfViewer } = session.services;
  const { title, fileUrl, mime } = document;
  const isSaved = useIsFileSaved(fileUrl);
  const {
    data: uri,
    error,
    refetch,
  } = useQuery({
    queryKey: ['documentUri', fileUrl],
    queryFn: () =>
      mime === PDF_MIME
        ? createNamedPdfCopy(session, document)
        : saveDocumentFile(session, fileUrl),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (error) return <LoadingState error={error} onRetry={refetch} />;
  if (!uri) return !isSaved && <EmptyState icon="cloud-download-outline" title="Downloading…" />;
  if (mime !== PDF_MIME) {
    return (
      <ZoomView>
        <MediaImage url={fileUrl} label={title} fit="contain" />
      </ZoomView>
    );
  }
  if (pdfViewer.kind === 'embedded') return <pdfViewer.PdfView uri={uri} title={title} />;
  return <ExternalPdf openFile={() => pdfViewer.openFile(uri)} onReturn={onClose} />;
}

export function DocumentViewer({ document, onClose }: DocumentViewerProps): ReactNode {
  return (
    <FullScreenModal label={document.title} onClose={onClose}>
      <Screen scrollable={false} header={<StackHeader title={document.title} onClose={onClose} />}>
        <DocumentContent document={document} onClose={onClose} />
      </Screen>
    </FullScreenModal>
  );
}
