import type { DocumentPicker } from '@/services/device/documentPicker';
import { getDocumentAsync } from 'expo-document-picker';

export const browserDocumentPicker: DocumentPicker = {
  async pickFile(mimes) {
    const file = (await getDocumentAsync({ type: mimes })).assets?.[0]?.file;
    if (!file) return null;
    return {
      uri: URL.createObjectURL(file),
      name: file.name,
      mime: file.type,
      sizeBytes: file.size,
      readBytes: () => file.arrayBuffer(),
    };
  },
};
