import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  /** A temporary copy. */
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
  readBytes: () => Promise<ArrayBuffer>;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickFile: (mimes: string[]) => Promise<PickedFile | null>;
}

export const expoDocumentPicker: DocumentPicker = {
  async pickFile(mimes) {
    const asset = (await getDocumentAsync({ type: mimes, copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      uri: asset.uri,
      name: asset.name,
      mime: asset.mimeType ?? file.type,
      sizeBytes: file.size,
      readBytes: () => file.arrayBuffer(),
    };
  },
};
