import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { findChromium } from './environment';

export { expect };

export const test = baseTest.extend<{ app: AppDriver }, { cameraFeedPath: string }>({
  cameraFeedPath: [
    // Playwright reads a fixture's dependencies from this pattern, so it cannot be empty or absent.
    async ({ browserName }, provide) => {
      const directory = await mkdtemp(join(tmpdir(), `siskin-${browserName}-camera-`));
      await provide(join(directory, 'feed.mjpeg'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    async ({ cameraFeedPath }, provide) => {
      await provide({
        executablePath: findChromium(),
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraFeedPath}`,
          '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        ],
      });
    },
    { scope: 'worker' },
  ],

  app: async ({ page, context, cameraFeedPath }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await context.route(/^https:\/\/([\w-]+\.)?example\.com\//, (route) =>
      route.fulfill({ body: 'Example' }),
    );
    await provide(new AppDriver(page, cameraFeedPath));
    expect(pageErrors).toEqual([]);
  },
});
