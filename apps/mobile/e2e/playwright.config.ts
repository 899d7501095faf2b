import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');
const METRO_PORT = 18081;
const START_TIMEOUT_MS = 180_000;

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser'], {
      encoding: 'utf8',
    }).trim()
  );
}

const serverOptions = {
  cwd: REPOSITORY_DIRECTORY,
  timeout: START_TIMEOUT_MS,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
} as const;

// Playwright copies the named groups into the API_URL and STAND_IN_URL environment variables.
const backend = {
  ...serverOptions,
  command: 'scripts/python -m dev.stack --temporary',
  wait: { stdout: /API: (?<api_url>\S+) +Stand-ins: (?<stand_in_url>\S+)/ },
};

const metro = {
  ...serverOptions,
  command: `scripts/metro ${METRO_PORT}`,
  // Requesting the bundle builds it before the first test starts.
  url: `http://localhost:${METRO_PORT}/apps/mobile/dev/index.bundle?platform=web`,
};

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: path.join(REPOSITORY_DIRECTORY, 'test-results'),
  // The stand-in has one fault configuration, so tests cannot run in parallel.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // PREVIEW_URL selects a Metro server that is already running.
  webServer: process.env.PREVIEW_URL ? [backend] : [backend, metro],
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${METRO_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    colorScheme: 'dark',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required'],
    },
  },
});
