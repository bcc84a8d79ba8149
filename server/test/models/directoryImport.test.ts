import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it, type TestContext } from 'node:test';
import { gzipSync } from 'node:zlib';

import { readModel } from '../../src/translation/bergamot/modelFiles';
import { probeModel } from '../../src/translation/bergamot/probeModel';
import { installModel } from '../../src/translation/import/installModel';
import { listDirectoryModels } from '../../src/translation/import/listDirectoryModels';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { acceptModel, COMPRESSED_FILES, MODEL_FILES, writeSourceFiles } from './modelFixtures';

async function createSource(context: TestContext, files?: Record<string, Buffer>) {
  const sourceDirectory = await createTemporaryDirectory(context);
  const modelDirectory = await createTemporaryDirectory(context);
  await writeSourceFiles(sourceDirectory, files);
  return {
    sourceDirectory,
    readInstalledModel: () => readModel(join(modelDirectory, 'translation/en-es')),
    async importModel(probe: typeof probeModel = acceptModel) {
      const [candidate] = await listDirectoryModels(sourceDirectory);
      assert.ok(candidate);
      await installModel(candidate, modelDirectory, probe);
    },
  };
}

it('installs the decompressed files with the precision that the probe selected', async (context) => {
  const { importModel, readInstalledModel } = await createSource(context);
  await importModel();
  assert.deepEqual(await readInstalledModel(), { ...MODEL_FILES, gemmPrecision: 'int8shiftAll' });
});

it('installs separate source and target vocabularies in order', async (context) => {
  const { importModel, readInstalledModel } = await createSource(context, {
    ...COMPRESSED_FILES,
    'en-es/trgvocab.enes.spm.gz': gzipSync('target'),
    'en-es/srcvocab.enes.spm.gz': gzipSync('source'),
  });
  await importModel();
  assert.deepEqual((await readInstalledModel()).vocabularies.map(String), ['source', 'target']);
});

it('refuses a file whose checksum differs', async (context) => {
  const { sourceDirectory, importModel } = await createSource(context);
  await writeFile(join(sourceDirectory, 'en-es/lex.enes.bin.gz'), gzipSync('altered'));
  await assert.rejects(importModel(), /SHA-256 of en-es\/lex/);
});

it('refuses a file that has no checksum', async (context) => {
  const { sourceDirectory, importModel } = await createSource(context);
  await writeFile(join(sourceDirectory, 'SHA256SUMS'), '');
  await assert.rejects(importModel(), /SHA256SUMS does not list en-es\/model/);
});

it('refuses a model that lacks a file', async (context) => {
  const { sourceDirectory, importModel } = await createSource(context);
  await rm(join(sourceDirectory, 'en-es/vocab.enes.spm.gz'));
  await assert.rejects(importModel(), /en-es has no vocab/);
});

it('keeps the installed model when Bergamot cannot load its replacement', async (context) => {
  const { sourceDirectory, importModel, readInstalledModel } = await createSource(context);
  await importModel();
  const replacement = { ...COMPRESSED_FILES, 'en-es/model.enes.bin.gz': gzipSync('replacement') };
  await writeSourceFiles(sourceDirectory, replacement);
  await assert.rejects(importModel(probeModel), /did not translate the probe sentence/);
  assert.deepEqual((await readInstalledModel()).weights, MODEL_FILES.weights);
});

it('ignores a model of an unsupported language', async (context) => {
  const { sourceDirectory } = await createSource(context, { 'en-ja/model.bin.gz': gzipSync('') });
  assert.deepEqual(await listDirectoryModels(sourceDirectory), []);
});
