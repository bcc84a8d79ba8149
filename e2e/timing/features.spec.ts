import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { SAMPLE_PAGE } from '../../dev/sampleData/drawTextPage';
import { SAMPLE_PRODUCTS } from '../../dev/sampleData/sampleProducts';
import { readPicture, type AppDriver, type Picture } from '../support/AppDriver';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';

// A benchmark, run by `npm run bench -- app`. It prints times and asserts none of them.

const RUN_COUNT = 3;
const PARAGRAPH = SAMPLE_PAGE.paragraphs.join(' ');

const results: Record<string, { 'app, ms': number; 'of which API, ms': number }> = {};
test.afterAll(() => console.table(results));

/** The total time during which at least one request to the backend was open. */
function readApiTime(page: Page): Promise<number> {
  return page.evaluate((apiUrl) => {
    const requests = performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.startsWith(apiUrl));
    let coveredUntil = 0;
    return requests.reduce((total, { startTime, duration }) => {
      const uncoveredMs = Math.max(startTime + duration - Math.max(startTime, coveredUntil), 0);
      coveredUntil = Math.max(coveredUntil, startTime + duration);
      return total + uncoveredMs;
    }, 0);
  }, API_URL);
}

interface Scenario {
  prepare?: (runIndex: number) => Promise<unknown>;
  act: (runIndex: number) => Promise<unknown>;
  /** The time runs from `act` until this is visible. */
  result: Locator;
}

async function measureScenario(name: string, { prepare, act, result }: Scenario) {
  const page = result.page();
  const runs = [];
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
    await prepare?.(runIndex);
    await page.evaluate(() => performance.clearResourceTimings());
    const startMs = performance.now();
    await act(runIndex);
    // `waitFor` backs off to 500 ms between checks, which would dominate the time.
    while (!(await result.first().isVisible())) await page.waitForTimeout(5);
    runs.push({ appMs: performance.now() - startMs, apiMs: await readApiTime(page) });
  }
  const median = runs.sort((left, right) => left.appMs - right.appMs)[Math.floor(RUN_COUNT / 2)]!;
  results[name] = {
    'app, ms': Math.round(median.appMs),
    'of which API, ms': Math.round(median.apiMs),
  };
}

/** A 12-megapixel photo that shows `picture` `columnCount` × `columnCount` times. */
async function createLargePhoto(picture: Picture, columnCount: number) {
  const tile = await sharp(await readPicture(picture))
    .resize(3024 / columnCount)
    .toBuffer();
  return sharp({ create: { width: 3024, height: 4032, channels: 3, background: 'white' } })
    .composite([{ input: tile, tile: true, gravity: 'northwest' }])
    .jpeg()
    .toBuffer();
}

async function openPastedText(app: AppDriver, text: string) {
  await app.openScanner();
  await app.selectMode('Text');
  await app.page.evaluate((content) => navigator.clipboard.writeText(content), text);
  await app.getButton('Paste text').click();
  await app.getField('Text').waitFor();
}

function repeatParagraph(length: number) {
  return `${PARAGRAPH}\n\n`
    .repeat(Math.ceil(length / PARAGRAPH.length))
    .slice(0, length)
    .trim();
}

test('start-up and codes', async ({ app }) => {
  await measureScenario('Cold start to the camera controls', {
    act: () => app.openScanner(),
    result: app.getButton('Type a barcode'),
  });
  await measureScenario('Cold start to Best, barcode in view', {
    prepare: () => app.page.evaluate(() => localStorage.clear()),
    act: () => app.openScanner('barcode-sample.jpg'),
    result: app.getText('Best'),
  });
  await measureScenario('Typed barcode to Best', {
    async prepare(runIndex) {
      await app.openScanner();
      await app.getButton('Type a barcode').click();
      await app.getField('Barcode number').fill(SAMPLE_PRODUCTS[runIndex]!.product.barcode);
    },
    act: () => app.getButton('Look up').click(),
    result: app.getText('Best'),
  });
});

test('photos', async ({ app }) => {
  const modes = [
    { mode: 'Code', picture: 'qr-link.jpg', columnCount: 1, result: app.getButton('Open') },
    {
      mode: 'Product photo',
      picture: 'product-photo.jpg',
      columnCount: 1,
      result: app.getText('Best'),
    },
    { mode: 'Text', picture: 'text-page.jpg', columnCount: 3, result: app.getField('Text') },
    { mode: 'Coins', picture: 'coins.jpg', columnCount: 4, result: app.getText(/^Total/) },
  ] as const;
  for (const { mode, picture, columnCount, result } of modes) {
    const photos = {
      '1.6 MP': picture,
      [`12 MP, ${columnCount ** 2}× the content`]: await createLargePhoto(picture, columnCount),
    };
    for (const [size, photo] of Object.entries(photos)) {
      await measureScenario(`${mode} from the gallery, ${size}`, {
        prepare: () => app.openScanner().then(() => app.selectMode(mode)),
        act: () => app.choosePhoto(photo),
        result,
      });
    }
  }
});

test('text tools', async ({ app, page }) => {
  for (const length of [300, 49_000]) {
    const prepare = () => openPastedText(app, repeatParagraph(length));
    await measureScenario(`Type 20 characters into ${length}`, {
      prepare: () => prepare().then(() => app.getField('Text').focus()),
      act: () => page.keyboard.type('abcdefghijklmnopqrst'),
      result: app.getField('Text'),
    });
    await measureScenario(`Translate ${length} characters`, {
      prepare: () => prepare().then(() => app.getButton('Translate').click()),
      act: () => app.selectOption('Spanish'),
      result: app.getField('Translation'),
    });
    await measureScenario(`PDF preview of ${length} characters`, {
      prepare,
      act: () => app.getButton('Save PDF').click(),
      result: app.getText(/\.pdf$/),
    });
  }
});
