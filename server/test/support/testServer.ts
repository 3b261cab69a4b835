import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseConfig } from '../../src/config.ts';
import { createDependencies } from '../../src/dependencies.ts';
import { startServer } from '../../src/server.ts';

function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceMinutes: (minutes) => (offsetMs += minutes * 60_000),
    reset: () => (offsetMs = 0),
  };
}

/** Starts the real server on a free port, with a temporary media directory. */
export async function startTestServer(databaseUrl, environment = {}) {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'tareline-media-'));
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    TOKEN_SECRET: 'test-only-token-secret-0123456789abcdef',
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: 'error',
    ...environment,
  });
  const dependencies = await createDependencies(config, createTestClock());
  const server = await startServer(dependencies);
  return {
    ...dependencies,
    url: `http://127.0.0.1:${server.port}`,
    async close() {
      await server.close();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
