import { SAMPLE_BARCODES } from '../../dev/sampleData/sampleProducts';
import { expect, test } from './captureFixture';

const DAY_MS = 24 * 60 * 60 * 1000;

test('history', async ({ app, page, capture, stubApi }) => {
  await page.clock.install({ time: Date.now() - DAY_MS });
  await app.openScanner();
  await app.getButton('History').click();
  await expect(app.getText('Nothing scanned yet')).toBeVisible();
  await capture('history-empty');
  await app.goBack();

  await app.choosePhoto('qr-link.jpg');
  await app.closeSheet();
  await app.typeBarcode(SAMPLE_BARCODES.withLongName);
  await expect(app.getText('Best')).toBeVisible();
  await app.goBack();
  await app.selectMode('Coins');
  await app.choosePhoto('coins.jpg');
  await app.getButton('Save').click();

  await page.clock.setSystemTime(Date.now());
  await app.selectMode('Text');
  await app.choosePhoto('text-page.jpg');
  await app.getButton('Save').click();
  await app.selectMode('Product photo');
  await stubApi('/visual', 'offline');
  await app.choosePhoto('product-photo.jpg');
  await app.goBack();
  await app.selectMode('Code');
  await app.choosePhoto('qr-wifi.jpg');
  await app.closeSheet();
  await app.typeBarcode(SAMPLE_BARCODES.featured);
  await expect(app.getText('Best')).toBeVisible();
  await app.getButton('Add to favourites').click();
  await app.goBack();

  await app.getButton('History').click();
  await expect(app.getText('Saved')).toBeHidden();
  await capture('history');
  await app.swipeLeft(app.getHistoryRows().nth(1), 110);
  await capture('history-swiped');
  await app.getField('Search your scans').fill('xylophone');
  await expect(app.getText('No matches')).toBeVisible();
  await capture('history-no-matches');
});

test('settings', async ({ app, capture }) => {
  await app.openScanner();
  await app.getButton('Settings').click();
  await capture('settings');
  await app.getButton(/^Translate to/).click();
  await capture('settings-language');
  await app.closeSheet();
  await app.getButton('Data sources and licences').click();
  await capture('settings-licences');
});

test('missing pages', async ({ app, page, capture }) => {
  await page.goto('/no-such-page');
  await expect(app.getText("That page doesn't exist")).toBeVisible();
  await capture('unknown-route');
  await page.goto('/scan/deleted');
  await expect(app.getText('This scan is gone')).toBeVisible();
  await capture('missing-scan');
});

test('rendering error', async ({ app, page, capture }) => {
  await app.openScanner();
  // Without this constructor, rendering a price throws.
  await page.evaluate(() => Reflect.deleteProperty(Intl, 'NumberFormat'));
  await app.typeBarcode(SAMPLE_BARCODES.featured);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.addStyleTag({ content: '#error-overlay { display: none !important; }' });
  await capture('recovery');
});
