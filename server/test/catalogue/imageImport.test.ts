import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import sharp from 'sharp';

import { BARCODE, drawImage, listReasons, OTHER_BARCODE, setUpCatalogue } from './catalogueFixture';

const { catalogue, importDirectory, importDump, findProduct } = await setUpCatalogue();

async function findImageId(): Promise<string> {
  return (await findProduct())?.imageUrl?.replace('/images/', '') ?? '';
}

async function importImage(colour: string, width?: number) {
  return importDirectory('product-images', { [`${BARCODE}.png`]: await drawImage(colour, width) });
}

describe('product-images', () => {
  it("serves the product's image resized", async () => {
    await importDump([{}]);
    await importImage('red', 2000);

    const image = await catalogue.findImage(await findImageId());

    const { format, width, height } = await sharp(image?.bytes).metadata();
    assert.deepEqual([image?.contentType, format, width, height], ['image/webp', 'webp', 640, 320]);
  });

  it('gives a changed image a new URL', async () => {
    await importDump([{}]);
    await importImage('red');
    const previousId = await findImageId();

    await importImage('blue');

    assert.notEqual(await findImageId(), previousId);
  });

  it('counts a repeated import as unchanged', async () => {
    await importDump([{}]);
    await importImage('red');
    assert.equal((await importImage('red')).unchangedCount, 1);
  });

  it('keeps an image until its product is imported', async () => {
    await importImage('red');
    await importDump([{}]);
    assert.notEqual(await catalogue.findImage(await findImageId()), null);
  });

  it('skips a file that is not an image', async () => {
    const { skipReasons } = await importDirectory('product-images', {
      [`${BARCODE}.png`]: await drawImage('red'),
      [`${OTHER_BARCODE}.jpg`]: 'Not found',
    });
    assert.deepEqual(listReasons(skipReasons), ['the file is not a complete image']);
  });

  it('refuses a directory without images', async () => {
    await assert.rejects(importDirectory('product-images', { 'notes.txt': '' }), /no valid rows/);
  });
});
