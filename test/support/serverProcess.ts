import { fork } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

/** Starts the real server on a temporary database, in a child process. */
export async function startServerProcess(environment = {}) {
  const child = fork('test/support/serveForAppTests.ts', {
    cwd: resolve(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...environment },
  });
  const exited = once(child, 'exit');
  const [addresses] = await Promise.race([once(child, 'message'), exited]);
  if (!addresses?.apiUrl) throw new Error(`The test server exited with code ${child.exitCode}`);
  return {
    ...addresses,
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
