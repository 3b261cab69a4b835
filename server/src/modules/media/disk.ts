import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { Config } from '../../config.ts';

export async function createMediaDisk(config: Config): Promise<Disk> {
  if (!config.S3_BUCKET) {
    return new Disk(new FSDriver({ location: config.MEDIA_DIRECTORY, visibility: 'private' }));
  }
  // The AWS SDK is large, so it is loaded only when used. It reads its credentials itself.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      bucket: config.S3_BUCKET,
      region: config.S3_REGION,
      endpoint: config.S3_ENDPOINT,
      forcePathStyle: config.S3_ENDPOINT !== undefined,
      supportsACL: false,
      visibility: 'private',
    }),
  );
}

export function buildMediaKey(companyId: string, mediaId: string): string {
  return `${companyId}/${mediaId}`;
}
