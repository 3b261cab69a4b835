import { describe, expect, vi } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { startDatabaseProxy } from '../support/databaseProxy.ts';
import { test } from '../support/fixtures.ts';
import { connectLive } from '../support/liveClient.ts';
import { spawnServer } from '../support/serverProcess.ts';

vi.setConfig({ testTimeout: 90_000 });

async function readStartupFailure(environment) {
  const { output, exitCode } = spawnServer(environment);
  return { exitCode: await exitCode, lines: output.stderr.trim().split('\n') };
}

function buildOneLineFailure(text) {
  return { exitCode: 1, lines: [expect.stringContaining(text)] };
}

describe('start-up', () => {
  test.for(['DATABASE_URL', 'TOKEN_SECRET'])('names a missing %s', async (name, { server }) => {
    expect(await readStartupFailure({ ...server.config, [name]: '' })).toEqual(
      buildOneLineFailure(`Set ${name}`),
    );
  });

  test('names an unreachable database', async ({ server }) => {
    const proxy = await startDatabaseProxy(server.config.DATABASE_URL);
    proxy.stop();
    expect(await readStartupFailure({ ...server.config, DATABASE_URL: proxy.url })).toEqual(
      buildOneLineFailure('correct DATABASE_URL'),
    );
  });

  test('names an unmigrated database', async ({ server }) => {
    const DATABASE_URL = new URL('/postgres', server.config.DATABASE_URL).href;
    expect(await readStartupFailure({ ...server.config, DATABASE_URL })).toEqual(
      buildOneLineFailure('npm run migrate'),
    );
  });

  test('names a port that is in use', async ({ server }) => {
    const PORT = new URL(server.url).port;
    expect(await readStartupFailure({ ...server.config, PORT })).toEqual(
      buildOneLineFailure(`PORT ${PORT}`),
    );
  });
});

describe('SIGTERM', () => {
  test('closes open sockets with code 1001 and exits with 0', async ({ server, driver }) => {
    const { child, exitCode, waitForUrl } = spawnServer(server.config);
    const live = await connectLive(await waitForUrl(), driver);
    child.kill('SIGTERM');
    expect([(await live.closed).code, await exitCode]).toEqual([1001, 0]);
  });

  test('exits with 0 when a socket never answers the close frame', async ({ server, driver }) => {
    const { child, exitCode, waitForUrl } = spawnServer(server.config);
    (await connectLive(await waitForUrl(), driver)).socket.pause();
    child.kill('SIGTERM');
    expect(await exitCode).toBe(0);
  });
});

test('logs failed requests without tokens, passwords or personal data', async ({
  server,
  company,
  driver,
}) => {
  const proxy = await startDatabaseProxy(server.config.DATABASE_URL);
  const { output, waitForUrl } = spawnServer({ ...server.config, DATABASE_URL: proxy.url });
  const client = createApiClient(await waitForUrl(), driver.accessToken);
  await client.post('/auth/login', company.driver);
  proxy.stop();

  await client.post('/auth/login', company.driver);
  await client.post('/auth/refresh', { refreshToken: driver.refreshToken });
  await client.get('/jobs?query=Private-Customer');
  await vi.waitUntil(() => output.stdout.includes('"path":"/jobs"'), { timeout: 10_000 });

  const secrets = [
    company.driver.email,
    company.driver.password,
    driver.accessToken,
    driver.refreshToken,
    'Private-Customer',
  ];
  expect(secrets.filter((secret) => JSON.stringify(output).includes(secret))).toEqual([]);
});
