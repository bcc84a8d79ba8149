import { CANNED_VISUAL_RESULT } from '../../dev/fakeServices/cannedResults';
import { SAMPLE_BARCODES } from '../../dev/sampleData/sampleProducts';
import { API_URL } from '../support/environment';
import { PHOTO_FAILURES, expect, test } from './captureFixture';

const FORTY_OFFERS = Array.from({ length: 40 }, (_, index) => ({
  id: String(index),
  retailer:
    index % 3 === 0 ? 'The Extraordinarily Long Wholesale Company' : `Example Shop ${index}`,
  title: 'Example item',
  priceMinor: 1_234_500 + index * 1999,
  shippingMinor: [0, 12_999, null][index % 3],
  currency: index < 38 ? 'USD' : 'EUR',
  url: 'https://example.com/item',
  inStock: index % 5 !== 0,
}));

test('products', async ({ app, context, capture }) => {
  await app.openScanner();
  const { featured, withoutNutrition, withoutOffers, withoutImage, withLongName } = SAMPLE_BARCODES;
  const barcodes = {
    product: featured,
    'product-no-nutrition': withoutNutrition,
    'product-no-prices': withoutOffers,
    'product-no-image': withoutImage,
    'product-long-name': withLongName,
  };
  for (const [name, barcode] of Object.entries(barcodes)) {
    await app.typeBarcode(barcode);
    await expect(app.getText(/^(Best|No prices found)$/)).toBeVisible();
    await capture(name);
    await app.goBack();
  }

  await app.typeBarcode(SAMPLE_BARCODES.unknown);
  await expect(app.getText('Unknown product')).toBeVisible();
  await capture('product-unknown');
  await app.getField('Search prices by name').fill('oat drink');
  await app.getButton('Search').click();
  await expect(app.getText('Best')).toBeVisible();
  await capture('product-name-search');
  await app.goBack();

  await app.typeBarcode(SAMPLE_BARCODES.nutella);
  await expect(app.getText('Best')).toBeVisible();
  await context.setOffline(true);
  await capture('product-cached');
});

test('product states', async ({ app, capture, stubApi }) => {
  await app.openScanner();
  await stubApi('/offers', { json: FORTY_OFFERS });
  await app.typeBarcode(SAMPLE_BARCODES.withoutNutrition);
  await expect(app.getText('Best')).toBeVisible();
  await capture('product-40-offers');
  await app.goBack();

  await stubApi('/offers', { status: 503 });
  await app.typeBarcode(SAMPLE_BARCODES.cola);
  await expect(app.getText('Service unavailable')).toBeVisible();
  await capture('product-prices-failed');
  await app.goBack();

  const responses = {
    offline: 'offline',
    timeout: { status: 504 },
    unavailable: { status: 429 },
    loading: 'pending',
  } as const;
  for (const [name, response] of Object.entries(responses)) {
    await stubApi('/product/', response);
    await stubApi('/offers', response);
    await app.typeBarcode(SAMPLE_BARCODES.nutella);
    await expect(app.getText(/^(Retry|Comparing prices…)$/)).toBeVisible();
    await capture(`product-${name}`);
    await app.goBack();
  }
});

test('visual search', async ({ app, page, capture, stubApi }) => {
  const candidates = await Promise.all(
    CANNED_VISUAL_RESULT.candidates.map(async (candidate) => {
      const response = await page.request.get(`${API_URL}/product/${candidate.barcode}`);
      return { ...candidate, imageUrl: (await response.json()).imageUrl };
    }),
  );
  await app.openScanner('product-photo.jpg');
  await app.selectMode('Product photo');
  await stubApi('/visual', 'pending');
  await app.takePhoto();
  await expect(app.getText('Identifying…')).toBeVisible();
  await capture('visual-loading');
  await app.goBack();

  for (const { name, response, title } of PHOTO_FAILURES) {
    await stubApi('/visual', response);
    await app.takePhoto();
    await expect(app.getText(title)).toBeVisible();
    await capture(`visual-${name}`);
    await app.goBack();
  }

  await stubApi('/visual', { json: { ...CANNED_VISUAL_RESULT, confidence: 0.2, candidates } });
  await app.takePhoto();
  await expect(app.getText("Couldn't identify")).toBeVisible();
  await capture('visual-unidentified');
  await app.getButton('Adjust').click();
  await capture('visual-adjust');
  await app.getButton('Cancel').click();
  await app.goBack();

  await stubApi('/visual', { json: { ...CANNED_VISUAL_RESULT, candidates } });
  await app.takePhoto();
  await expect(app.getText('Best')).toBeVisible();
  await capture('visual');
});
