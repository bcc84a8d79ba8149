import assert from 'node:assert/strict';
import { afterEach, beforeEach, it } from 'node:test';

import sharp from 'sharp';

import { ImportError } from '../../src/catalogue/import/importReport';
import { selectIndex } from '../../src/visual/index/indexRepository';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { drawLooseGoods, importManifest } from './sampleCatalogue';

const GTIN = '03017620422003';
const LIME = { id: 'lime', name: 'Lime', references: ['first.jpg'] };
const FILES = {
  'first.jpg': await drawLooseGoods('Lime', 1),
  'second.jpg': await drawLooseGoods('Lime', 2),
  'text.jpg': Buffer.from('not an image'),
};

let target: TestDatabase & { modelDirectory: string };

beforeEach(async () => {
  target = { ...(await createTestDatabase()), modelDirectory: 'no-such-directory' };
});
afterEach(() => target.close());

async function countRows(table: 'products' | 'images' | 'reference_photos'): Promise<number> {
  return (await target.database.selectFrom(table).selectAll().execute()).length;
}

it('adds a product without a barcode and indexes it', async () => {
  const { addedCount } = await importManifest(target, [LIME], FILES);
  assert.equal(addedCount, 1);
  assert.deepEqual((await selectIndex(target.database))?.entries[0]?.words, ['lime']);
});

it('reports how many products are indexed', async () => {
  const messages: string[] = [];
  await importManifest({ ...target, onProgress: (text) => messages.push(text) }, [LIME], FILES);
  assert.match(messages.join('\n'), /Indexed 1 products/);
});

it('adds nothing when a directory is imported again', async () => {
  await importManifest(target, [LIME], FILES);
  await importManifest(target, [LIME], FILES);
  assert.deepEqual([await countRows('products'), await countRows('reference_photos')], [1, 1]);
});

it('deletes the photos that a later import replaces', async () => {
  await importManifest(target, [LIME], FILES);
  await importManifest(target, [{ ...LIME, references: ['second.jpg'] }], FILES);
  assert.equal(await countRows('images'), 1);
});

it('keeps the nutrition facts of a product with the same barcode', async () => {
  const row = { gtin: GTIN, name: 'Spread', folded_name: 'spread', energy_kcal: 539 };
  await target.database.insertInto('products').values(row).execute();
  await importManifest(target, [{ ...LIME, barcode: GTIN.slice(1) }], FILES);
  const products = await target.database.selectFrom('products').select('energy_kcal').execute();
  assert.deepEqual(products, [{ energy_kcal: 539 }]);
});

it('skips a product without a name and imports the rest', async () => {
  const summary = await importManifest(target, [{ id: 'nameless' }, LIME], FILES);
  assert.deepEqual([summary.addedCount, summary.skipReasons[0]?.reason], [1, 'no valid name']);
});

it('warns about a file that is not an image', async () => {
  const manifest = [{ ...LIME, references: ['first.jpg', 'text.jpg'] }];
  const { warnings } = await importManifest(target, manifest, FILES);
  assert.deepEqual(warnings[0]?.examples, ['text.jpg']);
});

it('does not read an image outside the directory', async () => {
  const { warnings } = await importManifest(target, [{ ...LIME, image: '../other.jpg' }], FILES);
  assert.equal(warnings[0]?.reason, 'the image is outside the directory');
});

it('keeps the earlier photos if none of the new ones is readable', async () => {
  await importManifest(target, [LIME], FILES);
  await assert.rejects(importManifest(target, [LIME], {}), ImportError);
  assert.equal(await countRows('reference_photos'), 1);
});

it('reads a manifest that starts with a byte order mark', async () => {
  const files = { ...FILES, 'catalogue.json': Buffer.from(`\ufeff${JSON.stringify([LIME])}`) };
  assert.equal((await importManifest(target, [], files)).addedCount, 1);
});

it('refuses a manifest that is not an array', async () => {
  await assert.rejects(importManifest(target, LIME), /JSON array of products/);
});

it('indexes a catalogue image that is entirely white', async () => {
  const white = sharp({ create: { width: 1, height: 300, channels: 3, background: 'white' } });
  const files = { 'white.png': await white.png().toBuffer() };
  await importManifest(target, [{ id: 'paper', name: 'Paper', image: 'white.png' }], files);
  assert.equal((await selectIndex(target.database))?.entries.length, 1);
});

it('indexes the products of two concurrent imports', async () => {
  const lemon = { id: 'lemon', name: 'Lemon', references: ['second.jpg'] };
  await Promise.all([LIME, lemon].map((product) => importManifest(target, [product], FILES)));
  assert.equal((await selectIndex(target.database))?.entries.length, 2);
});
