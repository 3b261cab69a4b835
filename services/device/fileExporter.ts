import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { prepareFile } from './fileStore';

/** `path` is relative to the cache directory. The recipient sees its last segment as the file name. */
export interface FileExporter {
  readBase64: (uri: string) => Promise<string>;
  /** Prints `html` to an A4 PDF and opens the share sheet. iOS loads no local file URL in `html`. */
  sharePdf: (path: string, html: string) => Promise<void>;
  shareCsv: (path: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
}

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** iOS only. Android takes its margins from the page rule of the style sheet. */
const MARGIN_POINTS = { top: 34, right: 34, bottom: 34, left: 34 };

export const expoFileExporter: FileExporter = {
  readBase64: (uri) => new File(uri).base64(),

  async sharePdf(path, html) {
    const printed = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      margins: MARGIN_POINTS,
      // Android otherwise applies the phone's font scale to the page.
      textZoom: 100,
    });
    const file = prepareFile(Paths.cache, path);
    await new File(printed.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareCsv(path, bytes) {
    const file = prepareFile(Paths.cache, path);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
