import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';

import { MIN_VISUAL_CONFIDENCE, visualResultSchema, type VisualResult } from '@siskin/contract';
import sharp from 'sharp';

import { drawCodePicture } from '../../../dev/sampleData/drawCodePicture';
import { renderOnTable } from '../../../dev/sampleData/drawing/table';
import { drawProductPhoto } from '../../../dev/sampleData/drawProductPhoto';
import { buildImageUpload } from '../support/imageUpload';
import { createTestServer, type TestServer } from '../support/testServer';
import { findSampleProduct, importSampleProducts } from './sampleCatalogue';

const BLANK_CARD = {
  heading: '',
  title: '',
  footer: '',
  backgroundColour: '#fff',
  textColour: '#000',
};

let server: TestServer;

before(async () => {
  server = await createTestServer();
  await importSampleProducts(server, [
    'Barista Oat Drink',
    'Unsweetened Almond Drink',
    'Strawberry Preserve',
    'Wild Blueberry Jam',
    'Pressed Orange Juice',
    'Lemon Dish Soap',
  ]);
  await importSampleProducts(server, ['Honey Oat Granola'], { hasImages: false });
});
after(() => server.close());

async function identifyImage(imageBytes: Uint8Array): Promise<VisualResult> {
  const response = await server.app.request('/visual', buildImageUpload(imageBytes));
  assert.equal(response.status, 200);
  return visualResultSchema.parse(await response.json());
}

async function identifyProduct(name: string): Promise<VisualResult> {
  return identifyImage(await drawProductPhoto(findSampleProduct(name)));
}

function assertIdentified({ label, confidence }: VisualResult, expectedLabel: string): void {
  assert.equal(label, expectedLabel);
  assert.ok(confidence >= MIN_VISUAL_CONFIDENCE, `The confidence is ${confidence}.`);
}

it('identifies a pack in perspective on a cluttered background', async () => {
  assertIdentified(await identifyProduct('Barista Oat Drink'), 'Barista Oat Drink');
});

it('tells two products of one brand apart', async () => {
  assertIdentified(await identifyProduct('Wild Blueberry Jam'), 'Wild Blueberry Jam');
});

it('identifies a pack that is upside down', async () => {
  const photo = await drawProductPhoto(findSampleProduct('Barista Oat Drink'));
  const result = await identifyImage(await sharp(photo).rotate(180).toBuffer());
  assert.equal(result.label, 'Barista Oat Drink');
});

it('identifies a product that has no image by its package text', async () => {
  assertIdentified(await identifyProduct('Honey Oat Granola'), 'Honey Oat Granola');
});

it('gives the barcode and a served image of the answer', async () => {
  const [candidate] = (await identifyProduct('Lemon Dish Soap')).candidates;
  assert.equal(candidate?.barcode, findSampleProduct('Lemon Dish Soap').barcode.padStart(14, '0'));
  assert.equal((await server.app.request(String(candidate.imageUrl))).status, 200);
});

it('identifies a product by a barcode in the photo', async () => {
  const raw = findSampleProduct('Pressed Orange Juice').barcode;
  const photo = await drawCodePicture({ symbology: 'ean13', raw }, BLANK_CARD);
  assertIdentified(await identifyImage(photo), 'Pressed Orange Juice');
});

it('does not accept a barcode that the catalogue lacks', async () => {
  const raw = findSampleProduct('Whole Milk').barcode;
  const photo = await drawCodePicture({ symbology: 'ean13', raw }, BLANK_CARD);
  assert.ok((await identifyImage(photo)).confidence < MIN_VISUAL_CONFIDENCE);
});

it('does not accept a look-alike of the same brand that the catalogue lacks', async () => {
  const { confidence } = await identifyProduct('Bitter Orange Marmalade');
  assert.ok(confidence < MIN_VISUAL_CONFIDENCE, `The confidence is ${confidence}.`);
});

it('does not accept a photo of no product', async () => {
  const { confidence } = await identifyImage(await renderOnTable('').jpeg().toBuffer());
  assert.ok(confidence < MIN_VISUAL_CONFIDENCE);
});

it('answers for an image that is one pixel high', async () => {
  const line = sharp({ create: { width: 2000, height: 1, channels: 3, background: 'red' } });
  assert.ok((await identifyImage(await line.png().toBuffer())).confidence < MIN_VISUAL_CONFIDENCE);
});

it('stores nothing from a photo', async () => {
  const countImages = async (): Promise<number> =>
    (await server.database.selectFrom('images').select('id').execute()).length;
  const previousCount = await countImages();
  await identifyProduct('Strawberry Preserve');
  assert.equal(await countImages(), previousCount);
});

it('finds a product that is imported while the server runs', async () => {
  await identifyProduct('Laundry Powder');
  await importSampleProducts(server, ['Laundry Powder']);
  const photo = await drawProductPhoto(findSampleProduct('Laundry Powder'));
  // Upside-down text is not read, so only the new index can find the product.
  const result = await identifyImage(await sharp(photo).rotate(180).toBuffer());
  assert.equal(result.label, 'Laundry Powder');
});
