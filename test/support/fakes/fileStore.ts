/** A FileStore rooted at `rootUri`, over `disk`: a Map from URI to Buffer that stores can share. */
export function createFakeFileStore(disk, rootUri) {
  const buildUri = (path) => `${rootUri}/${path}`;
  const listUris = (directoryPath) =>
    [...disk.keys()].filter((uri) => uri.startsWith(`${buildUri(directoryPath)}/`));

  function readFile(uri) {
    if (!disk.has(uri)) throw new Error(`No file at ${uri}`);
    return disk.get(uri);
  }

  return {
    getUri: async (path) => (disk.has(buildUri(path)) ? buildUri(path) : null),
    copyFromUri: async (sourceUri, path) => disk.set(buildUri(path), readFile(sourceUri)),
    async moveFromUri(sourceUri, path) {
      disk.set(buildUri(path), readFile(sourceUri));
      disk.delete(sourceUri);
    },
    writeBytes: async (path, bytes) => disk.set(buildUri(path), Buffer.from(bytes)),
    writeBase64: async (path, base64) => disk.set(buildUri(path), Buffer.from(base64, 'base64')),
    appendToForm: async (form, field, path, mime) =>
      form.append(field, new Blob([readFile(buildUri(path))], { type: mime }), 'upload'),
    listFileNames: async (directoryPath) =>
      listUris(directoryPath).map((uri) => uri.split('/').at(-1)),
    deleteFile: async (path) => disk.delete(buildUri(path)),
    deleteDirectory: async (directoryPath) =>
      listUris(directoryPath).forEach((uri) => disk.delete(uri)),
  };
}
