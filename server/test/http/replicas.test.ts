import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, it } from 'node:test';

import { productSchema, visualResultSchema } from '@siskin/contract';

import { importCatalogue } from '../../src/catalogue/importCatalogue';
import { buildImageUpload } from '../support/imageUpload';
import { createTestServer } from '../support/testServer';
import { encodeJpeg, renderTransparentText } from './sampleImages';
import { BARCODE } from './stubApp';

const PRODUCT_NAME = 'Hazelnut Cocoa Spread';

const firstReplica = await createTestServer();
const secondReplica = await createTestServer({ databaseUrl: firstReplica.databaseUrl });
const directory = await mkdtemp(join(tmpdir(), 'siskin-replicas-'));
after(async () => {
  await secondReplica.close();
  await firstReplica.close();
  await rm(directory, { recursive: true });
});

// Imported after both replicas have started, so that neither can have read it at start-up.
const path = join(directory, 'products.jsonl');
await writeFile(path, JSON.stringify({ code: BARCODE, product_name: PRODUCT_NAME }));
const { database, modelDirectory } = firstReplica;
await importCatalogue({ database, format: 'off-jsonl', path, modelDirectory });

function requestFromBoth(url: string, options?: RequestInit): Promise<unknown[]> {
  return Promise.all(
    [firstReplica, secondReplica].map(async ({ app }) => (await app.request(url, options)).json()),
  );
}

it('serves a newly imported product from both replicas', async () => {
  const [first, second] = await requestFromBoth(`/product/${BARCODE}`);
  assert.equal(productSchema.parse(first).name, PRODUCT_NAME);
  assert.deepEqual(second, first);
});

it('identifies a photo identically on both replicas', async () => {
  const photo = await encodeJpeg(await renderTransparentText(PRODUCT_NAME));
  const [first, second] = await requestFromBoth('/visual', buildImageUpload(photo));
  assert.deepEqual(second, visualResultSchema.parse(first));
});
