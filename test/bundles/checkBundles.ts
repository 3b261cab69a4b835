/** Exports the production bundles for both phones, and fails if one contains non-production code. */

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|server\/(?!src\/domain\/))/;

const outputDirectory = mkdtempSync(join(tmpdir(), 'tareline-bundles-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));

function readJson(path) {
  return JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...platformFlags,
    ...bytecodeFlags,
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  },
);

const { fileMetadata } = readJson('metadata.json');
for (const platform of PLATFORMS) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  assert(
    sources.includes('/registerApp.tsx'),
    `The ${platform} source map does not list /registerApp.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
