const MEDIA_URL_PREFIX = '/media/';

/** Media ids are client-generated, so a record can hold the URL before the file is uploaded. */
export function buildMediaUrl(mediaId: string): string {
  return `${MEDIA_URL_PREFIX}${mediaId}`;
}

export function getMediaId(mediaUrl: string): string {
  return mediaUrl.slice(MEDIA_URL_PREFIX.length);
}
