import { Directory, File } from 'expo-file-system';

/** Paths are relative to the store's root, whose absolute path changes with iOS updates. */
export interface FileStore {
  /** Returns null when the file does not exist. */
  getUri: (path: string) => Promise<string | null>;
  copyFromUri: (sourceUri: string, path: string) => Promise<void>;
  moveFromUri: (sourceUri: string, path: string) => Promise<void>;
  writeBytes: (path: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  writeBase64: (path: string, base64: string) => Promise<void>;
  appendToForm: (form: FormData, field: string, path: string, mime: string) => Promise<void>;
  listFileNames: (directoryPath: string) => Promise<string[]>;
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (directoryPath: string) => Promise<void>;
}

declare global {
  interface FormData {
    /** React Native's file part, which the DOM typings omit. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

/** Creates the parent directories of `path`, and returns its file. */
export function prepareFile(root: Directory, path: string): File {
  const file = new File(root, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createExpoFileStore(root: Directory): FileStore {
  return {
    async getUri(path) {
      const file = new File(root, path);
      return file.exists ? file.uri : null;
    },
    async listFileNames(directoryPath) {
      const directory = new Directory(root, directoryPath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async appendToForm(form, field, path, mime) {
      const { uri, name } = new File(root, path);
      form.append(field, { uri, name, type: mime });
    },
    copyFromUri: async (sourceUri, path) =>
      new File(sourceUri).copy(prepareFile(root, path), { overwrite: true }),
    moveFromUri: async (sourceUri, path) =>
      new File(sourceUri).move(prepareFile(root, path), { overwrite: true }),
    writeBytes: async (path, bytes) => prepareFile(root, path).write(bytes),
    writeBase64: async (path, base64) =>
      prepareFile(root, path).write(base64, { encoding: 'base64' }),
    deleteFile: async (path) => deleteIfPresent(new File(root, path)),
    deleteDirectory: async (directoryPath) => deleteIfPresent(new Directory(root, directoryPath)),
  };
}
