import { join } from 'node:path';

import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { API_URL, OUTPUT_DIRECTORY } from '../support/environment';
import { test as appTest, expect } from '../support/fixtures';

export { expect };

const PHONE = { width: 390, height: 844 };

const VARIANTS = [
  { name: 'dark', viewport: PHONE, colorScheme: 'dark' },
  { name: '320', viewport: { width: 320, height: 640 }, colorScheme: 'light' },
  { name: '430', viewport: { width: 430, height: 932 }, colorScheme: 'dark' },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, colorScheme: 'light' },
  { name: 'large-text', viewport: { width: 390, height: 845 }, colorScheme: 'light', fontScale: 2 },
  { name: 'light', viewport: PHONE, colorScheme: 'light' },
] as const;

/** `SCREENSHOT_VARIANTS=light,dark` limits the run to those variants. */
const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
const selectedVariants = VARIANTS.filter(({ name }) => selectedNames?.includes(name) ?? true);

/** A phone's preview is not mirrored, and a browser ignores the limits on font scaling. */
const PHONE_STYLES = `
  video { transform: none !important; }
  [role='tablist'] { text-size-adjust: min(var(--text-size), 130%); }
  [aria-hidden='true'], [aria-label^='Coin '], div:has(> div > a[aria-label$='back']) h1 { text-size-adjust: 100%; }
  #error-toast, .__expo_fast_refresh { display: none !important; }
`;

const LAYOUT_SETTLE_MS = 450;

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
      iframes: false,
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      // These concern the preview's web page, which the phone app does not have.
      rules: Object.fromEntries(
        ['document-title', 'meta-viewport', 'video-caption', 'scrollable-region-focusable'].map(
          (id) => [id, { enabled: false }],
        ),
      ),
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
    );
  });
}

/** Scrolls every vertical list to one end. Returns whether any of them moved. */
function scrollLists(page: Page, top: number): Promise<boolean> {
  return page.evaluate((scrollTop) => {
    const lists = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' &&
        element.scrollHeight > element.clientHeight + 40,
    );
    lists.forEach((list) => (list.scrollTop = scrollTop));
    return lists.length > 0;
  }, top);
}

type Capture = (name: string, options?: { maxFontScale: number }) => Promise<void>;

interface ScreenshotFixtures {
  /** Saves the screen in every variant, and checks its accessibility in light and dark. */
  capture: Capture;
  /** Makes the backend's `path` answer with JSON, fail with a status, fail to connect, or hang. */
  stubApi: (
    path: string,
    response: { json: unknown } | { status: number } | 'offline' | 'pending',
  ) => Promise<void>;
}

export const test = appTest.extend<ScreenshotFixtures>({
  capture: async ({ page, context }, provide) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } });

    await provide(async (name, options) => {
      await page.addStyleTag({ content: PHONE_STYLES });
      // The preview can miss a colour scheme change that occurs while a screen is mounting.
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      for (const variant of selectedVariants) {
        const fontScale = Math.min(
          'fontScale' in variant ? variant.fontScale : 1,
          options?.maxFontScale ?? 2,
        );
        await page.evaluate(
          (percentage) => {
            document.documentElement.style.setProperty('text-size-adjust', percentage);
            document.documentElement.style.setProperty('--text-size', percentage);
          },
          `${fontScale * 100}%`,
        );
        await page.emulateMedia({ colorScheme: variant.colorScheme });
        await page.setViewportSize(variant.viewport);
        await page.waitForTimeout(LAYOUT_SETTLE_MS);

        const pathPrefix = join(OUTPUT_DIRECTORY, 'screenshots', variant.name, name);
        await scrollLists(page, 0);
        await page.screenshot({ path: `${pathPrefix}.png` });
        if (variant.viewport === PHONE) {
          expect
            .soft(await findAccessibilityViolations(page), `${name}, ${variant.name}`)
            .toEqual([]);
        }
        if (await scrollLists(page, Number.MAX_SAFE_INTEGER)) {
          await page.screenshot({ path: `${pathPrefix}-end.png` });
          await scrollLists(page, 0);
        }
      }
    });
  },

  stubApi: async ({ page }, provide) => {
    await provide(async (path, response) => {
      await page.route(`${API_URL}${path}*`, async (route) => {
        if (response === 'offline') await route.abort();
        else if (response !== 'pending') await route.fulfill(response);
      });
    });
  },
});

/** The title of each failure of a photo request, with the response that causes it. */
export const PHOTO_FAILURES = [
  { name: 'offline', response: 'offline', title: 'Needs a connection' },
  { name: 'timeout', response: { status: 504 }, title: 'That took too long' },
  { name: 'unavailable', response: { status: 429 }, title: 'Service unavailable' },
] as const;
