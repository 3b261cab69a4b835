/** `npm run dev`: starts the server, then hands the terminal to Expo. */

import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

const SERVER_ADDRESS_PATTERN = /^Tareline server: http:\/\/localhost:(\d+)/;

const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
  cwd: 'server',
  stdio: ['ignore', 'pipe', 'inherit'],
});
server.on('exit', (code) => process.exit(code ?? 0));
process.on('exit', () => server.kill());
process.on('SIGTERM', () => process.exit());

function startExpo(apiPort: string): void {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Without a terminal, Expo has no reason to download its debugger.
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
        ...process.env,
        EXPO_PUBLIC_DEV_API_PORT: apiPort,
      },
    },
  );
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
}

createInterface(server.stdout).on('line', (line) => {
  console.log(line);
  const apiPort = SERVER_ADDRESS_PATTERN.exec(line)?.[1];
  if (apiPort) startExpo(apiPort);
});
