/** A FileExporter over `disk`, the Map from URI to Buffer that the fake file stores share. */
export function createFakeFileExporter(disk) {
  return {
    readBase64: async (uri) => disk.get(uri).toString('base64'),
    sharePdf: jest.fn(async () => undefined),
    shareCsv: jest.fn(async () => undefined),
  };
}
