import { Platform, Text } from 'react-native';

/** Has the same kind as the real adapter of the platform under test. */
export function createFakePdfViewer(platform = Platform.OS) {
  return platform === 'android'
    ? { kind: 'external', openFile: jest.fn(async () => undefined) }
    : { kind: 'embedded', PdfView: ({ uri }) => <Text testID="pdf-view">{uri}</Text> };
}
