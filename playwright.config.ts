import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const APP_PORT = 8091;
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const path = execSync('command -v chromium || command -v chromium-browser || true')
    .toString()
    .trim();
  if (!path) throw new Error('Put chromium on PATH, or set CHROMIUM_PATH');
  return path;
}

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: PHONE,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'test/e2e' },
    // This project also captures each screen in dark.
    { name: 'screenshots-light', testDir: 'test/screenshots' },
    { name: 'screenshots-small', testDir: 'test/screenshots', use: { viewport: SMALL_PHONE } },
  ],
  webServer: {
    command: `npx expo start dev --port ${APP_PORT}`,
    port: APP_PORT,
    reuseExistingServer: true,
    timeout: 180_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
