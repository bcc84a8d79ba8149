import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it, type TestContext } from 'node:test';

import { MIN_VISUAL_CONFIDENCE } from '@siskin/contract';

import { createVisualSearch } from '../../src/visual/createVisualSearch';
import { GENERIC_NAMES } from '../../src/visual/networks/genericNames';
import { updateVisualIndex } from '../../src/visual/updateVisualIndex';
import { inProcessPool } from '../support/inProcessPool';
import { createMemoryLogger } from '../support/memoryLogger';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { createTestDatabase } from '../support/testDatabase';
import { createNetworkSource, installNetworks } from './miniatureNetworks';
import { drawLooseGoods, importLooseGoods } from './sampleCatalogue';

async function createNetworkDirectory(context: TestContext, classIndex?: number): Promise<string> {
  const modelDirectory = await createTemporaryDirectory(context);
  await installNetworks(modelDirectory, createNetworkSource(classIndex));
  return modelDirectory;
}

async function createSearch(context: TestContext, modelDirectory: string) {
  const { database, close } = await createTestDatabase();
  const { logger, lines } = createMemoryLogger();
  const search = await createVisualSearch({
    pool: inProcessPool,
    database,
    modelDirectory,
    logger,
  });
  context.after(() => search.close().then(close));
  return {
    database,
    listWarnings: () => lines.filter((line) => line.includes('visual:index')),
    identifyLimes: async () =>
      search.identifyItem(await drawLooseGoods('Lime', 5), new AbortController().signal),
  };
}

it('gives an empty label when the catalogue is empty', async (context) => {
  const { identifyLimes } = await createSearch(context, await createTemporaryDirectory(context));
  const expected = { label: '', confidence: 0, alternatives: [], candidates: [] };
  assert.deepEqual(await identifyLimes(), expected);
});

it('identifies loose goods from their reference photos', async (context) => {
  const modelDirectory = await createNetworkDirectory(context);
  const { database, identifyLimes } = await createSearch(context, modelDirectory);
  await importLooseGoods({ database, modelDirectory });
  const { label, confidence } = await identifyLimes();
  assert.equal(label, 'Lime');
  assert.ok(confidence >= MIN_VISUAL_CONFIDENCE);
});

it('gives a generic name to an item that the catalogue lacks', async (context) => {
  const modelDirectory = await createNetworkDirectory(context, GENERIC_NAMES.Backpack?.[0]);
  const { identifyLimes } = await createSearch(context, modelDirectory);
  const { candidates } = await identifyLimes();
  assert.deepEqual(candidates, [{ label: 'Backpack', barcode: null, imageUrl: null }]);
});

it('searches without the networks if their files are damaged', async (context) => {
  const modelDirectory = await createNetworkDirectory(context, GENERIC_NAMES.Backpack?.[0]);
  await writeFile(join(modelDirectory, 'visual', 'mobilenet-v2.onnx'), 'damaged');
  const { identifyLimes } = await createSearch(context, modelDirectory);
  assert.equal((await identifyLimes()).label, '');
});

it('ignores the appearance in an index that other networks built', async (context) => {
  const { database, identifyLimes } = await createSearch(
    context,
    await createNetworkDirectory(context),
  );
  await importLooseGoods({ database, modelDirectory: await createNetworkDirectory(context, 0) });
  assert.equal((await identifyLimes()).label, '');
});

it('warns once about an index that needs networks which the server lacks', async (context) => {
  const search = await createSearch(context, await createTemporaryDirectory(context));
  const modelDirectory = await createNetworkDirectory(context);
  await importLooseGoods({ database: search.database, modelDirectory });
  await search.identifyLimes();
  await search.identifyLimes();
  assert.equal(search.listWarnings().length, 1);
});

it('compares colours with an index that was built without networks', async (context) => {
  const { database, identifyLimes } = await createSearch(
    context,
    await createNetworkDirectory(context),
  );
  await importLooseGoods({ database, modelDirectory: await createTemporaryDirectory(context) });
  assert.equal((await identifyLimes()).label, 'Lime');
});

it("re-indexes the stored photos with the server's networks", async (context) => {
  const modelDirectory = await createNetworkDirectory(context);
  const { database, identifyLimes } = await createSearch(context, modelDirectory);
  await importLooseGoods({ database, modelDirectory: await createNetworkDirectory(context, 0) });
  await updateVisualIndex({ database, modelDirectory });
  assert.equal((await identifyLimes()).label, 'Lime');
});
