import { PDF_MIME } from '@/server/src/domain/documents';
import type { PdfViewer, PdfViewProps } from '@/services/device/pdfViewer';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

const FRAME_STYLE = { flex: 1, border: 0 };

/** A stored blob has no MIME type, and the browser chooses its viewer by type. */
async function createPdfUrl(uri: string): Promise<string> {
  const response = await fetch(uri);
  return URL.createObjectURL(new Blob([await response.blob()], { type: PDF_MIME }));
}

function PdfView({ uri, title }: PdfViewProps): ReactNode {
  const { data: url } = useQuery({ queryKey: ['pdfUrl', uri], queryFn: () => createPdfUrl(uri) });
  if (!url) return null;
  return <iframe title={title} src={`${url}#toolbar=0&view=FitH`} style={FRAME_STYLE} />;
}

export const browserPdfViewer: PdfViewer = { kind: 'embedded', PdfView };
