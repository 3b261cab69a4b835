import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { expoFileExporter } from './fileExporter';

const mockDisk = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    mockDisk.set('file:///cache/Print/random.pdf', `PDF of ${html}`);
    return { uri: 'file:///cache/Print/random.pdf' };
  }),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.parentDirectory = { create: () => undefined };
    }

    write(bytes) {
      mockDisk.set(this.uri, bytes);
    }

    async move(destination, options) {
      if (mockDisk.has(destination.uri) && !options?.overwrite)
        throw new Error('Destination exists');
      mockDisk.set(destination.uri, mockDisk.get(this.uri));
    }
  },
}));

test('prints on A4 instead of the default US Letter', async () => {
  await expoFileExporter.sharePdf('user/Delivery.pdf', 'Page');
  expect(printToFileAsync.mock.lastCall).toMatchObject([{ width: 595, height: 842 }]);
});

test('shares a PDF under its own name, replacing an earlier copy', async () => {
  await expoFileExporter.sharePdf('user/Delivery.pdf', 'Original');
  await expoFileExporter.sharePdf('user/Delivery.pdf', 'Corrected');
  const uri = 'file:///cache/user/Delivery.pdf';
  expect(shareAsync.mock.lastCall).toMatchObject([uri, { mimeType: 'application/pdf' }]);
  expect(mockDisk.get(uri)).toBe('PDF of Corrected');
});

test('shares the bytes of a CSV file unchanged', async () => {
  const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 0x41]);
  await expoFileExporter.shareCsv('user/Loads.csv', bytes);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe('text/csv');
  expect(mockDisk.get(uri)).toBe(bytes);
});
