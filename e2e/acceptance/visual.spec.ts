import { SAMPLE_BARCODES } from '../../dev/sampleData/sampleProducts';
import type { AppDriver, Picture } from '../support/AppDriver';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

const BEST_OFFER = /Harbor Market.*\$3\.29/;

async function openPhotoMode(app: AppDriver, picture: Picture = 'product-photo.jpg') {
  await app.openScanner(picture);
  await app.selectMode('Product photo');
  await app.waitForCamera();
}

test('a photographed pack is identified and priced', async ({ app }) => {
  await openPhotoMode(app);
  await app.takePhoto();

  await expect(app.getText('Barista Oat Drink')).toBeVisible();
  await expect(app.getBestOffer()).toHaveText(BEST_OFFER);
});

test('Nutrition opens Product Detail', async ({ app }) => {
  await openPhotoMode(app);
  await app.choosePhoto('product-photo.jpg');
  await app.getButton('Nutrition').click();

  await expect(app.getText('calories')).toBeVisible();
});

test('Adjust searches the cropped photo', async ({ app }) => {
  await openPhotoMode(app);
  await app.takePhoto();
  await app.getButton('Adjust').click();
  await app.getButton('Search this area').click();

  await expect
    .poll(() => app.apiRequests.filter((line) => line === 'POST /visual'))
    .toHaveLength(2);
  await expect(app.getBestOffer()).toHaveText(BEST_OFFER);
});

test('a photo of no product is not identified, and Retake replaces it', async ({ app }) => {
  await openPhotoMode(app, 'empty-table.jpg');
  await app.takePhoto();
  await expect(app.getText("Couldn't identify")).toBeVisible();
  await app.setCameraPicture('product-photo.jpg');
  await app.getButton('Retake').click();
  await app.takePhoto();

  await expect(app.getText('Barista Oat Drink')).toBeVisible();
  await expect.poll(() => app.listStoredFiles()).toHaveLength(1);
});

test('a typed name without offers says "No prices found"', async ({ app }) => {
  await openPhotoMode(app, 'empty-table.jpg');
  await app.takePhoto();
  await app.getField('Search prices by name').fill('theodolite');
  await app.getButton('Search').click();

  await expect(app.getText('No prices found')).toBeVisible();
});

test('an unknown barcode leads to visual search', async ({ app }) => {
  await app.openScanner('product-photo.jpg');
  await app.typeBarcode(SAMPLE_BARCODES.unknown);
  await app.getButton('Photograph the item').click();
  await app.takePhoto();

  await expect(app.getText('Barista Oat Drink')).toBeVisible();
});

test('offline, the photo is kept and is searched when the connection returns', async ({
  app,
  context,
}) => {
  await openPhotoMode(app);
  await context.setOffline(true);
  await app.takePhoto();
  await expect(app.getText('Needs a connection')).toBeVisible();
  await context.setOffline(false);

  await expect(app.getText('Barista Oat Drink')).toBeVisible();
});

test('offline, cached offers show "Last updated"', async ({ app, context }) => {
  await openPhotoMode(app);
  await app.takePhoto();
  await expect(app.getBestOffer()).toHaveText(BEST_OFFER);
  await context.setOffline(true);

  await expect(app.getButton('Retry')).toBeVisible();
  await expect(app.getText(/^Last updated/)).toBeVisible();
});

test('a request without an answer times out, and Retry repeats it', async ({ app, page }) => {
  await openPhotoMode(app);
  await page.route(`${API_URL}/visual`, () => {}, { times: 1 });
  await app.takePhoto();
  await expect(app.getText('That took too long')).toBeVisible();
  await app.getButton('Retry').click();

  await expect(app.getText('Barista Oat Drink')).toBeVisible();
});

test('a refusal shows "Service unavailable"', async ({ app, page }) => {
  await openPhotoMode(app);
  await page.route(`${API_URL}/visual`, (route) => route.fulfill({ status: 429 }));
  await app.takePhoto();

  await expect(app.getText('Service unavailable')).toBeVisible();
});
