import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { Config } from '../../config.ts';

export function createMediaDisk(config: Config): Disk {
  return new Disk(new FSDriver({ location: config.MEDIA_DIRECTORY, visibility: 'private' }));
}

export function buildMediaKey(companyId: string, mediaId: string): string {
  return `${companyId}/${mediaId}`;
}
