import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';

/** Runs the production entry point in a child process until the test ends. */
export function spawnServer(environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: {
      PATH: process.env.PATH,
      ...environment,
      PORT: environment.PORT ?? '0',
      LOG_LEVEL: 'debug',
    },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'])
    child[name].on('data', (chunk) => (output[name] += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(() => child.kill('SIGKILL'));

  async function waitForUrl() {
    const [, port] = await vi.waitUntil(() => /"port":(\d+)/.exec(output.stdout), {
      timeout: 60_000,
    });
    return `http://127.0.0.1:${port}`;
  }
  return { child, output, exitCode, waitForUrl };
}
