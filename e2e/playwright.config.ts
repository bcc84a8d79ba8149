import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  METRO_PORT,
  OUTPUT_DIRECTORY,
  PREVIEW_URL,
  ROOT_DIRECTORY,
  SERVER_PORT,
} from './support/environment';

export default defineConfig({
  outputDir: join(OUTPUT_DIRECTORY, 'test-results'),
  globalSetup: './support/waitForPreview.ts',
  workers: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    locale: 'en-US',
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: './acceptance' },
    { name: 'timing', testDir: './timing', timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: './screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: 1.5, reducedMotion: 'reduce' },
    },
  ],
  webServer: {
    command: 'node --import tsx dev/scripts/startForTests.ts',
    cwd: ROOT_DIRECTORY,
    url: PREVIEW_URL,
    // The tests run as on a fresh clone, without imported models.
    env: { METRO_PORT, PORT: SERVER_PORT, MODEL_DIRECTORY: join(OUTPUT_DIRECTORY, 'no-models') },
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
  },
});
