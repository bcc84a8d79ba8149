import { SAMPLE_BARCODES } from '../../dev/sampleData/sampleProducts';
import { expect, test } from '../support/fixtures';

test('check 4: a barcode shows nutrition, and the lowest total is Best', async ({ app }) => {
  await app.openScanner('barcode-nutella.jpg');

  await expect(app.getText('81')).toBeVisible();
  await expect(app.getText('Carbohydrate')).toBeVisible();
  await expect(app.getBestOffer()).toHaveText(/Harbor Market.*\$4\.79/);
});

test("an offer opens the retailer's page", async ({ app, page, context }) => {
  await app.openScanner('barcode-nutella.jpg');
  const shopPage = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Pantry Lane' }).click();

  await expect(await shopPage).toHaveURL(/^https:\/\/pantry-lane\.example\.com\//);
});

test('check 6: offline, a product reopens from History with "Last updated"', async ({
  app,
  context,
}) => {
  await app.openScanner('barcode-nutella.jpg');
  await expect(app.getText('Best')).toBeVisible();
  await app.goBack();
  await context.setOffline(true);
  await app.getButton('History').click();
  await app.getHistoryRows().click();

  await expect(app.getText('81')).toBeVisible();
  await expect(app.getText(/^Last updated/)).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible();
});

test('returning to the same code after 10 s reopens nothing and adds no entry', async ({
  app,
  page,
}) => {
  await app.openScanner('barcode-nutella.jpg');
  await expect(app.getText('Best')).toBeVisible();
  await page.waitForTimeout(10_000);
  await app.goBack();
  await app.waitForCamera();
  await page.waitForTimeout(4000);
  await app.getButton('History').click();

  await expect(app.getHistoryRows()).toHaveCount(1);
});

test('an unknown product can be priced by name', async ({ app }) => {
  await app.openScanner();
  await app.typeBarcode(SAMPLE_BARCODES.unknown);
  await app.getField('Search prices by name').fill('barista oat drink');
  await app.getButton('Search').click();

  await expect(app.getBestOffer()).toHaveText(/Meadowlark Barista Oat Drink.*\$3\.29/);
});
