import { render, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { devicePdfViewer } from './pdfViewer';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ contentUri: uri.replace('file://', 'content://provider') })),
}));

const FILE_URI = 'file:///cache/Permit.pdf';

if (Platform.OS === 'android') {
  test('gives another app read access through a content URI', async () => {
    await devicePdfViewer.openFile(FILE_URI);
    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://provider/cache/Permit.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });
} else {
  test('allows the WebView to load a local file', () => {
    render(<devicePdfViewer.PdfView uri={FILE_URI} title="Permit" />);
    expect(screen.getByLabelText('Permit').props).toMatchObject({
      source: { uri: FILE_URI },
      originWhitelist: ['file://*'],
    });
  });
}
