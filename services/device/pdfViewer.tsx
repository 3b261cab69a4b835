import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { PDF_MIME } from '@/server/src/domain/documents';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export interface PdfViewProps {
  /** A local file whose name ends in .pdf; iOS takes the type from the name. */
  uri: string;
  title: string;
}

export type PdfViewer =
  | { kind: 'embedded'; PdfView: ComponentType<PdfViewProps> }
  /** `openFile` resolves when the user returns, and rejects when no app opens PDFs. */
  | { kind: 'external'; openFile: (uri: string) => Promise<void> };

function PdfView({ uri, title }: PdfViewProps): ReactNode {
  // A link in the PDF is outside originWhitelist, so the system browser opens it.
  return <WebView aria-label={title} source={{ uri }} originWhitelist={['file://*']} />;
}

/** The other app gets temporary read access to this one file, and no copy. */
async function openFile(uri: string): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: PDF_MIME,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

/** Android's WebView cannot render a PDF. */
export const devicePdfViewer: PdfViewer =
  Platform.OS === 'android' ? { kind: 'external', openFile } : { kind: 'embedded', PdfView };
