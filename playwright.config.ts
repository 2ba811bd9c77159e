import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  APP_URL,
  DATABASE_URL,
  findChromium,
  SERVER_LOG_PATH,
} from './e2e/support/environment';

const SERVER_START_TIMEOUT_MS = 600_000;

const apiServer = {
  command: `npm run dev --prefix server > "${SERVER_LOG_PATH}"`,
  url: `${API_URL}/health`,
  env: { PORT: API_PORT, DATABASE_URL, AI_PROVIDER: 'none', LOG_LEVEL: 'warn' },
  timeout: SERVER_START_TIMEOUT_MS,
};

// Expo caches the app config in the bundle, so a changed API port needs `--clear`.
const previewServer = {
  command: [
    `expo export --clear --platform web --output-dir dist/${API_PORT}`,
    `cross-env PORT=${new URL(APP_URL).port} sirv dist/${API_PORT} --single --quiet --etag`,
  ].join(' && '),
  cwd: 'dev',
  url: APP_URL,
  env: { PORT: API_PORT, EXPO_OFFLINE: '1' },
  timeout: SERVER_START_TIMEOUT_MS,
};

export default defineConfig({
  outputDir: `test-results/${API_PORT}`,
  globalTeardown: './e2e/support/dropDatabase.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: process.env.E2E_APP_URL ? [apiServer] : [apiServer, previewServer],
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/specs' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'e2e/benchmark' },
  ],
});
