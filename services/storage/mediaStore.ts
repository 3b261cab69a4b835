import type { AxiosInstance } from 'axios';
import { buildMediaUrl, getMediaId } from '@/server/src/domain/media';
import type { MediaUpload } from '@/services/api/generated/api.schemas';
import { FILE_TRANSFER_TIMEOUT_MS } from '@/services/api/httpClient';
import type { AppServices } from '@/services/device/appServices';
import { generateId } from '@/utils/ids';

/** Where Expo's camera and file picker put their temporary files, in the cache directory. */
const PICKER_DIRECTORIES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

export interface QueuedMedia extends Pick<MediaUpload, 'purpose'> {
  url: string;
  mime: string;
}

/** One user's files, addressed by media URL: those awaiting upload, and those downloaded. */
export interface MediaStore {
  /** Moves a temporary file into the upload queue and returns the media URL that it will have. */
  queueFile: (sourceUri: string) => Promise<string>;
  queueBase64: (base64: string) => Promise<string>;
  upload: (media: QueuedMedia) => Promise<void>;
  /** Moves an acknowledged file from the queue to the cache. */
  release: (url: string) => Promise<void>;
  /** Returns null when the file is not on the phone. */
  findLocalUri: (url: string) => Promise<string | null>;
  /** Returns a local URI, downloading the file first if need be. */
  getLocalUri: (url: string) => Promise<string>;
  deleteQueuedFiles: (shouldDelete: (url: string) => boolean) => Promise<void>;
  clearCache: () => Promise<void>;
}

export function createMediaStore(
  { documentFiles, cacheFiles }: AppServices,
  userId: string,
  api: AxiosInstance,
): MediaStore {
  const directory = `${userId}/media`;
  const getPath = (url: string): string => `${directory}/${getMediaId(url)}`;

  async function findLocalUri(url: string): Promise<string | null> {
    return (await documentFiles.getUri(getPath(url))) ?? (await cacheFiles.getUri(getPath(url)));
  }

  return {
    findLocalUri,

    async queueFile(sourceUri) {
      const url = buildMediaUrl(generateId());
      await documentFiles.moveFromUri(sourceUri, getPath(url));
      return url;
    },

    async queueBase64(base64) {
      const url = buildMediaUrl(generateId());
      await documentFiles.writeBase64(getPath(url), base64);
      return url;
    },

    async upload({ url, mime, purpose = 'photo' }) {
      // A file that has left the queue was uploaded with an earlier record.
      if (!(await documentFiles.getUri(getPath(url)))) return;
      const form = new FormData();
      form.append('id', getMediaId(url));
      form.append('purpose', purpose);
      await documentFiles.appendToForm(form, 'file', getPath(url), mime);
      await api.postForm('/media', form, { timeout: FILE_TRANSFER_TIMEOUT_MS });
    },

    async release(url) {
      const path = getPath(url);
      const queuedUri = await documentFiles.getUri(path);
      if (!queuedUri) return;
      await cacheFiles.copyFromUri(queuedUri, path);
      await documentFiles.deleteFile(path);
    },

    async getLocalUri(url) {
      const path = getPath(url);
      const storedUri = await findLocalUri(url);
      if (storedUri) return storedUri;

      const { data } = await api.get<ArrayBuffer>(url, {
        responseType: 'arraybuffer',
        timeout: FILE_TRANSFER_TIMEOUT_MS,
      });
      await cacheFiles.writeBytes(path, new Uint8Array(data));
      const downloadedUri = await cacheFiles.getUri(path);
      if (!downloadedUri) throw new Error(`The downloaded file at path ${path} does not exist`);
      return downloadedUri;
    },

    async deleteQueuedFiles(shouldDelete) {
      const urls = (await documentFiles.listFileNames(directory)).map(buildMediaUrl);
      for (const url of urls.filter(shouldDelete)) await documentFiles.deleteFile(getPath(url));
    },

    async clearCache() {
      for (const path of [userId, ...PICKER_DIRECTORIES]) await cacheFiles.deleteDirectory(path);
    },
  };
}
