import type { Disk } from 'flydrive';
import { pino, type Logger } from 'pino';
import type { Config } from './config.ts';
import { createDatabasePool, type DatabasePool } from './db/client.ts';
import { createAccessTokens, type AccessTokens } from './modules/access/accessTokens.ts';
import { createMediaDisk } from './modules/media/disk.ts';

export interface Clock {
  now: () => Date;
}

export interface Dependencies {
  config: Config;
  db: DatabasePool;
  clock: Clock;
  logger: Logger;
  mediaDisk: Disk;
  accessTokens: AccessTokens;
}

const systemClock: Clock = { now: () => new Date() };

export async function createDependencies(
  config: Config,
  clock: Clock = systemClock,
): Promise<Dependencies> {
  const logger = pino({ level: config.LOG_LEVEL });
  return {
    config,
    db: createDatabasePool(config.DATABASE_URL, logger),
    clock,
    logger,
    mediaDisk: await createMediaDisk(config),
    accessTokens: createAccessTokens(config.TOKEN_SECRET, clock),
  };
}
