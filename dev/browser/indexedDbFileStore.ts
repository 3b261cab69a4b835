import type { FileStore } from '@/services/device/fileStore';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

export function createIndexedDbFileStore(name: string): FileStore {
  const store = createStore(`tareline-${name}`, 'files');

  async function copyFromUri(sourceUri: string, path: string): Promise<void> {
    const response = await fetch(sourceUri);
    await set(path, await response.blob(), store);
  }

  async function listPaths(directoryPath: string): Promise<string[]> {
    return (await keys<string>(store)).filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    copyFromUri,
    // A source is a data or object URL, which leaves no file behind.
    moveFromUri: copyFromUri,
    async getUri(path) {
      const blob = await get<Blob>(path, store);
      return blob ? URL.createObjectURL(blob) : null;
    },
    async appendToForm(form, field, path, mime) {
      const blob = await get<Blob>(path, store);
      if (!blob) throw new Error(`No file at path ${path}`);
      form.append(field, new File([blob], 'upload', { type: mime }));
    },
    writeBytes: (path, bytes) => set(path, new Blob([bytes]), store),
    writeBase64: (path, base64) =>
      copyFromUri(`data:application/octet-stream;base64,${base64}`, path),
    listFileNames: async (directoryPath) =>
      (await listPaths(directoryPath)).map((path) => path.slice(directoryPath.length + 1)),
    deleteFile: (path) => del(path, store),
    deleteDirectory: async (directoryPath) => delMany(await listPaths(directoryPath), store),
  };
}
