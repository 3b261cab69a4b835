import type { FileExporter } from '@/services/device/fileExporter';

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** A PDF opens in the browser's print dialog, and a CSV file is downloaded. */
export const browserFileExporter: FileExporter = {
  async readBase64(uri) {
    const response = await fetch(uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

  async sharePdf(path, html) {
    document.getElementById('print-frame')?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, {
      id: 'print-frame',
      title: getFileName(path),
      hidden: true,
      srcdoc: html,
    });
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
  },

  async shareCsv(path, bytes) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
    link.download = getFileName(path);
    link.click();
  },
};
