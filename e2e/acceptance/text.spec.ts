import { extractText } from 'unpdf';

import { SAMPLE_PAGE } from '../../dev/sampleData/drawTextPage';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const PAGE_TEXT = [SAMPLE_PAGE.heading, ...SAMPLE_PAGE.paragraphs].join('\n\n');

async function capturePage(app: AppDriver) {
  await app.openScanner('text-page.jpg');
  await app.selectMode('Text');
  await app.takePhoto();
  await expect(app.getField('Text')).toHaveValue(PAGE_TEXT);
}

/** Prints the HTML that the app hands to the printer, and reads the resulting file. */
async function printPreview({ page }: AppDriver) {
  await expect(page.frameLocator('iframe').locator('section').first()).toBeVisible();
  const html = await page.locator('iframe').contentFrame().locator('html').innerHTML();
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  return extractText(new Uint8Array(await printPage.pdf({ preferCSSPageSize: true })), {
    mergePages: true,
  });
}

test('check 7: the PDF preview shows an edited word, and can be shared', async ({ app, page }) => {
  await capturePage(app);
  await app.getField('Text').fill(PAGE_TEXT.replace('forty', 'fifty'));
  await app.getButton('Save PDF').click();

  await expect(page.frameLocator('iframe').getByText('fifty minutes')).toBeVisible();
  const sharedFile = page.waitForEvent('popup');
  await app.getButton('Share').click();
  await expect((await sharedFile).getByText('fifty minutes')).toBeVisible();
});

test('the printed PDF has the edited word, accents and literal markup as text', async ({ app }) => {
  await capturePage(app);
  await app.getField('Text').fill('Crème brûlée for fifty señores, <b>not bold</b> & 5 €');
  await app.getButton('Save PDF').click();

  expect((await printPreview(app)).text).toBe(
    'Crème brûlée for fifty señores, <b>not bold</b> & 5 €',
  );
});

test('a long text continues over the pages of the PDF to its last word', async ({ app }) => {
  await capturePage(app);
  await app.getField('Text').fill(`${`${PAGE_TEXT}\n\n`.repeat(40)}Finis`);
  await app.getButton('Save PDF').click();

  const { totalPages, text } = await printPreview(app);
  expect(totalPages).toBeGreaterThan(3);
  expect(text).toMatch(/Finis$/);
});

test('check 8: a Spanish translation is still there after a restart', async ({ app, page }) => {
  await capturePage(app);
  await app.getButton('Translate').click();
  await app.selectOption('Spanish');
  await expect(app.getField('Translation')).toHaveValue(/miel/);
  await app.getButton('Save').click();
  await expect(app.getText('Saved')).toBeVisible();

  await page.reload();
  await app.getButton('History').click();
  await app.getHistoryRows().click();
  await expect(app.getField('Translation')).toHaveValue(/miel/);
});

test('Add page appends a second capture', async ({ app }) => {
  await capturePage(app);
  await app.getButton('Add page').click();
  await app.takePhoto();

  await expect(app.getField('Text')).toHaveValue(`${PAGE_TEXT}\n\n${PAGE_TEXT}`);
});

test('a photo without print says "No text found"', async ({ app }) => {
  await app.openScanner();
  await app.selectMode('Text');
  await app.takePhoto();

  await expect(app.getText('No text found')).toBeVisible();
});

test('check 11: swiping a text scan deletes its entry and its PDF', async ({ app }) => {
  await capturePage(app);
  await app.getButton('Save PDF').click();
  await expect(app.getText(`${SAMPLE_PAGE.heading}.pdf`)).toBeVisible();
  expect(await app.listStoredFiles()).toContainEqual(expect.stringMatching(/\.pdf$/));
  await app.goBack();
  await app.getButton('Save').click();
  await app.getButton('History').click();
  await app.swipeLeft(app.getHistoryRows(), 300);

  await expect(app.getText('Nothing scanned yet')).toBeVisible();
  await expect.poll(() => app.listStoredFiles()).toEqual([]);
});
